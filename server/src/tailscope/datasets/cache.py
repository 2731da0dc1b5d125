"""In-memory values that are derived from an imported dataset."""

from collections.abc import Callable
from threading import Lock
from typing import Generic, TypeVar

from sqlalchemy import select
from sqlalchemy.orm import Session

from tailscope.datasets.models import Dataset, DatasetName

ValueT = TypeVar("ValueT")


class DatasetCache(Generic[ValueT]):
    """Holds the result of `build_value` until any process imports the dataset again."""

    def __init__(self, name: DatasetName, build_value: Callable[[Session], ValueT]) -> None:
        self._import_id_query = select(Dataset.import_id).where(Dataset.name == name)
        self._build_value = build_value
        self._build_lock = Lock()
        self._values_by_import_id: dict[str | None, ValueT] = {}

    def find_current_value(self, session: Session) -> ValueT | None:
        """Return None if the value of the latest import is not built yet. Never waits for it."""
        import_id = session.connection().scalar(self._import_id_query)
        return None if import_id is None else self._values_by_import_id.get(import_id)

    def get_value(self, session: Session) -> ValueT:
        """Wait for the value of the latest import. The previous one would miss new directives."""
        if (value := self.find_current_value(session)) is not None:
            return value
        with self._build_lock:
            import_id = session.connection().scalar(self._import_id_query)
            if import_id is None or import_id not in self._values_by_import_id:
                self._values_by_import_id = {import_id: self._build_value(session)}
            return self._values_by_import_id[import_id]
