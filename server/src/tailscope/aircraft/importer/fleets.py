"""Groups registrations by model while they are converted."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from tailscope.aircraft.importer.identification import UNKNOWN_MODEL, ModelVariant, identify_model
from tailscope.aircraft.importer.records import ModelRecord


@dataclass(slots=True)
class Fleet:
    """The registrations that share a variant and a model code."""

    variant: ModelVariant
    # Empty if the code names an individual builder.
    model_code: str
    # Each list has one item for each registration, which is "" if the value is unknown.
    years: list[str] = field(default_factory=list)
    engine_codes: list[str] = field(default_factory=list)
    # Excludes deregistered aircraft.
    registration_count: int = 0

    @property
    def record_count(self) -> int:
        return len(self.years)


class FleetIndex:
    def __init__(self, models: Iterable[ModelRecord]) -> None:
        # As single strings, the 94,000 records take a third of the memory of tuples.
        self._model_texts = {record.code: "\n".join(record) for record in models}
        self._fleets: dict[tuple[ModelVariant, str], Fleet] = {}

    def get_model_record(self, code: str) -> ModelRecord:
        return ModelRecord._make(self._model_texts[code].split("\n"))

    def identify_fleet(
        self, code: str, airworthiness: str, kit_make: str, kit_model: str
    ) -> tuple[Fleet, list[str]]:
        """Return the fleet of a registration, and the words of its individual builder's name."""
        code = code.strip()
        variant, model_code, builder_words = (
            identify_model(self.get_model_record(code), airworthiness.strip(), kit_make, kit_model)
            if code in self._model_texts
            else UNKNOWN_MODEL
        )
        fleet = self._fleets.get((variant, model_code))
        if fleet is None:
            fleet = self._fleets[variant, model_code] = Fleet(variant, model_code)
        return fleet, builder_words

    def list_fleets(self) -> list[Fleet]:
        return list(self._fleets.values())
