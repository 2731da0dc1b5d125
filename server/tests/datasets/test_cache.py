from itertools import count

import pytest

from tailscope.datasets.cache import DatasetCache
from tailscope.datasets.service import record_import


@pytest.mark.parametrize(("imported_name", "expected_build"), [("registry", 2), ("directives", 1)])
def test_value_is_rebuilt_only_after_its_own_import(session, clock, imported_name, expected_build):
    build_numbers = count(1)
    cache = DatasetCache("registry", lambda _session: next(build_numbers))
    import_fields = {"source_date": clock.now.date(), "row_count": 1, "now": clock.now}
    record_import(session, "registry", **import_fields)
    cache.get_value(session)

    record_import(session, imported_name, **import_fields)

    assert cache.get_value(session) == expected_build
