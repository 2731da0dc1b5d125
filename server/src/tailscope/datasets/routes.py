from typing import get_args

from fastapi import APIRouter

from tailscope.datasets import service
from tailscope.datasets.models import DatasetName
from tailscope.datasets.schemas import DatasetStatus
from tailscope.dependencies import CurrentTime, DatabaseSession

router = APIRouter(tags=["datasets"])


@router.get("/datasets")
def list_datasets(session: DatabaseSession, now: CurrentTime) -> list[DatasetStatus]:
    return [service.get_dataset_status(session, name, now=now) for name in get_args(DatasetName)]
