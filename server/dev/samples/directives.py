"""Real directives for the sample aircraft and their engines, propellers and appliances.

Numbers, dates, amendments, links and relations are the FAA's. Subjects, summaries and applicability
are model-written paraphrases, and the model lists are cut down to the sample products. A
directive has a summary only if the available text says more than its subject.
"""

from datetime import date
from hashlib import sha256
from pathlib import Path
from typing import Any

from sqlalchemy.orm import Session

from tailscope.clock import get_system_time
from tailscope.datasets.models import Dataset
from tailscope.datasets.service import record_import
from tailscope.directives.importer import rebuild_derived_data
from tailscope.directives.models import Directive
from tailscope.directives.numbers import get_sort_key
from tailscope.settings import Settings
from tailscope.toml_files import read_toml

DATA_DIRECTORY = Path(__file__).parent / "directive_data"
SOURCE_DATE = date(2026, 8, 30)


def build_directive(columns: dict[str, Any]) -> Directive:
    return Directive(
        id=f"sample-{columns['number'].replace(' ', '-')}",
        sort_key=get_sort_key(columns["number"]),
        source_hash=sha256(repr(columns).encode()).hexdigest(),
        **columns,
    )


def load_sample_directives(session: Session, _settings: Settings) -> None:
    if session.get(Dataset, "directives"):
        return
    directives = [
        build_directive(columns)
        for path in sorted(DATA_DIRECTORY.glob("*.toml"))
        for columns in read_toml(path)["directives"]
    ]
    session.add_all(directives)
    rebuild_derived_data(session)
    record_import(
        session,
        "directives",
        source_date=SOURCE_DATE,
        row_count=len(directives),
        now=get_system_time(),
        is_sample=True,
    )
