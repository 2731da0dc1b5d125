"""Sample data. Each loader does nothing if its tables already hold data."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from tailscope.database import create_database_engine
from tailscope.datasets.importing import IMPORT_BUSY_TIMEOUT_SECONDS
from tailscope.datasets.service import lock_datasets
from tailscope.settings import Settings

from .directives import load_sample_directives
from .listings import load_sample_listings
from .messages import load_sample_thread
from .registry import load_sample_registry

# In dependency order.
SAMPLE_LOADERS: list[Callable[[Session, Settings], None]] = [
    load_sample_registry,
    load_sample_directives,
    load_sample_listings,
    load_sample_thread,
]


def load_sample_data(settings: Settings) -> None:
    engine = create_database_engine(
        settings.data_directory, busy_timeout_seconds=IMPORT_BUSY_TIMEOUT_SECONDS
    )
    for load_samples in SAMPLE_LOADERS:
        with Session(engine) as session, session.begin():
            # Waits for a running import, whose rows would otherwise be mixed with the samples.
            lock_datasets(session)
            load_samples(session, settings)
    engine.dispose()
