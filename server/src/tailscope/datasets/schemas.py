from datetime import date
from typing import Literal

from tailscope.datasets.models import DatasetName
from tailscope.schemas import ApiModel

DatasetState = Literal["not_loaded", "sample", "outdated", "current"]


class DatasetStatus(ApiModel):
    name: DatasetName
    state: DatasetState
    source_date: date | None
    row_count: int
