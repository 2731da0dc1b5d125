from typing import Annotated, cast

from fastapi import APIRouter, Depends, Request
from limits import parse

from tailscope.datasets.service import get_dataset_status
from tailscope.dependencies import AppRateLimiter, ClientAddress, CurrentTime, DatabaseSession
from tailscope.images import MAX_IMAGE_BODY_BYTES, decode_image
from tailscope.rate_limits import RateLimit
from tailscope.scan.ocr import MAX_SIDE_PX, run_ocr_passes
from tailscope.scan.queue import ScanQueue
from tailscope.scan.schemas import ScanCandidate, ScanResult
from tailscope.scan.service import find_candidates
from tailscope.scan.upload import OPENAPI_REQUEST_BODY, read_image_data

# The visitors of an air show can share one address.
SCAN_RATE_LIMIT = RateLimit(
    name="scan",
    rate=parse("600 per 10 minutes"),
    message="Too many scans from this network. Try again in a few minutes.",
)

router = APIRouter(tags=["scan"])


async def enforce_scan_rate_limit(rate_limiter: AppRateLimiter, address: ClientAddress) -> None:
    rate_limiter.enforce_limit(SCAN_RATE_LIMIT, address)


async def get_scan_queue(request: Request) -> ScanQueue:
    return cast(ScanQueue, request.app.state.scan_queue)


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
        candidates=[ScanCandidate.model_validate(candidate) for candidate in candidates],
        dataset=get_dataset_status(session, "registry", now=now),
    )
