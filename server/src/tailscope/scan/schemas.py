from tailscope.aircraft.schemas import RegistrationSummary
from tailscope.datasets.schemas import DatasetStatus
from tailscope.schemas import ApiModel


class ScanCandidate(ApiModel):
    tail_number: str
    registration: RegistrationSummary | None
    """Null if the registry has no record of the tail number."""


class ScanResult(ApiModel):
    candidates: list[ScanCandidate]
    """At most three, best first."""
    dataset: DatasetStatus
