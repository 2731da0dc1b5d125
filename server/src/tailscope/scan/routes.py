from datetime import date
from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from limits import RateLimitItemPerMinute

from tailscope.aircraft.responses import summarize_registration
from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import AppRateLimiter, ClientAddress, CurrentTime, DatabaseSession
from tailscope.images import MAX_IMAGE_BODY_BYTES, decode_image
from tailscope.rate_limits import RateLimit
from tailscope.scan.ocr import MAX_SIDE_PX, run_ocr_passes
from tailscope.scan.queue import ScanQueue
from tailscope.scan.ranking import Candidate
from tailscope.scan.schemas import ScanCandidate, ScanResult
from tailscope.scan.service import find_candidates
from tailscope.scan.upload import OPENAPI_REQUEST_BODY, read_image_data

# The visitors of an air show can share one address.
SCANS_PER_CLIENT = RateLimit(
    name="scans_per_client",
    rate=RateLimitItemPerMinute(600, multiples=10),
    message="Too many scans from this network. Try again in a few minutes.",
)

router = APIRouter(tags=["scan"])


async def enforce_scan_rate_limit(rate_limiter: AppRateLimiter, address: ClientAddress) -> None:
    rate_limiter.enforce_limit(SCANS_PER_CLIENT, address)


async def get_scan_queue(request: Request) -> ScanQueue:
    return cast(ScanQueue, request.app.state.scan_queue)


def describe_candidate(candidate: Candidate, *, today: date) -> ScanCandidate:
    registration = candidate.registration
    return ScanCandidate(
        tail_number=candidate.tail_number,
        registration=summarize_registration(registration, today=today) if registration else None,
    )


@router.post(
    "/scan",
    max_body_size=MAX_IMAGE_BODY_BYTES,
    dependencies=[Depends(enforce_scan_rate_limit)],
    openapi_extra={"requestBody": OPENAPI_REQUEST_BODY},
)
def scan_image(
    image_data: Annotated[bytes, Depends(read_image_data)],
    queue: Annotated[ScanQueue, Depends(get_scan_queue)],
    session: DatabaseSession,
    now: CurrentTime,
) -> ScanResult:
    """Read tail numbers from a photograph. The image is not stored."""
    with queue.lock_engine():
        image = decode_image(image_data, max_side_px=MAX_SIDE_PX)
        candidates = find_candidates(session, run_ocr_passes(image))
    return ScanResult(
        candidates=[describe_candidate(candidate, today=now.date()) for candidate in candidates],
        dataset=get_dataset_status(session, "registry", now=now),
    )
