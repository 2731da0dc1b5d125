from tailscope.aircraft.schemas import ModelSummary, RegistrationSummary
from tailscope.datasets.schemas import DatasetStatus
from tailscope.schemas import ApiModel


class SearchResults(ApiModel):
    models: list[ModelSummary]
    model_count: int
    """All matching models, including those past the limit."""
    registrations: list[RegistrationSummary]
    registration_count: int
    """All matching registrations, including those past the limit."""
    dataset: DatasetStatus


class PopularModels(ApiModel):
    models: list[ModelSummary]
    dataset: DatasetStatus
