from datetime import timedelta

import pytest

from tailscope.datasets.service import record_import


def get_states(client):
    return {dataset["name"]: dataset["state"] for dataset in client.get("/datasets").json()}


def test_dataset_without_an_import_is_not_loaded(client):
    assert get_states(client) == {"registry": "not_loaded", "directives": "not_loaded"}


@pytest.mark.parametrize(("age_days", "expected_state"), [(7, "current"), (8, "outdated")])
def test_state_follows_the_source_date(client, session, clock, age_days, expected_state):
    source_date = clock.now.date() - timedelta(days=age_days)
    record_import(session, "registry", source_date=source_date, row_count=1, now=clock.now)
    session.commit()

    assert get_states(client)["registry"] == expected_state


def test_sample_state_is_per_dataset(client, session, clock):
    common_fields = {"source_date": clock.now.date(), "row_count": 1, "now": clock.now}
    record_import(session, "registry", **common_fields)
    record_import(session, "directives", is_sample=True, **common_fields)
    session.commit()

    assert get_states(client) == {"registry": "current", "directives": "sample"}
