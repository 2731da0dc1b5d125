"""Sends generated valid and invalid requests to every operation, as a paying seller.

For a longer run: FUZZ_EXAMPLE_COUNT=500 poetry -C server run pytest tests/api/test_schemathesis.py
"""

import os

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from sqlalchemy import select

from dev.write_openapi import OPENAPI_PATH
from tailscope.directives.models import Directive
from tailscope.messages.models import Thread

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict(
        {
            "seed": 1,
            "base-url": "http://testserver",
            # On a busy machine, a scan can exceed the default of 10 seconds.
            "request-timeout": 120,
            "suppress-health-check": ["all"],
            "generation": {"max-examples": EXAMPLE_COUNT, "database": "none"},
            # This phase has no example limit, so only the longer run includes it.
            "phases": {"coverage": {"enabled": "FUZZ_EXAMPLE_COUNT" in os.environ}},
        }
    ),
)


@pytest.fixture
def thread(session):
    return session.scalars(select(Thread)).first()


@pytest.fixture
def headers(sign_in, paid_headers, thread):
    return sign_in(thread.seller.email) | paid_headers


@pytest.fixture
def existing_ids(session, thread):
    return {
        "aircraft_id": "N12345",
        "directive_id": session.scalar(select(Directive.id)),
        "listing_id": thread.listing_id,
        "photo_id": thread.listing.photos[0].id,
        "thread_id": thread.id,
    }


@schema.parametrize()
def test_no_request_causes_a_server_error(case, app, headers, existing_ids):
    case.call_and_validate(app=app, headers=headers, checks=[not_a_server_error])

    # A generated id names nothing, so the first request ended before most of the route's code.
    if case.path_parameters:
        case.path_parameters = {name: existing_ids[name] for name in case.path_parameters}
        case.call_and_validate(app=app, headers=headers, checks=[not_a_server_error])
