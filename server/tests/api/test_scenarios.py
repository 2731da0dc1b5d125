"""Runs the benchmark's scenarios, as they are and with one extreme value in each valid request."""

import json
from random import Random
from urllib.parse import urlencode

import pytest
from fastapi.testclient import TestClient

from benchmarks.operations import LatencyRecorder
from benchmarks.scenarios import SCENARIOS
from benchmarks.scenarios.context import ScenarioContext, load_inputs
from dev.logins import router as logins_router
from tailscope.clock import get_system_time

# Schemathesis generates no lone surrogate or NaN, and the others rarely.
EXTREME_VALUES = [
    "Cessna 172N with a \x00 character",
    "Cessna 172N with a \ud800 character",
    "N1²³ 2011-①-٠٩",
    '" * ( % _ \\',
    " ",
    "9" * 60,
    10**30,
    float("nan"),
    None,
]


@pytest.fixture
def context(app, client, clock, data_directory):
    clock.now = get_system_time()
    app.include_router(logins_router)
    inputs = load_inputs(data_directory, photo_size_px=(600, 400))
    return ScenarioContext(client=client, inputs=inputs, random=Random(1))


def list_variants(request):
    """Yield the URL and body of `request` with one query parameter or JSON field replaced."""
    is_json = request.headers.get("Content-Type") == "application/json"
    body = json.loads(request.content) if is_json else {}
    parameters = dict(request.url.params)
    for value in EXTREME_VALUES:
        for name in parameters:
            query = urlencode(parameters | {name: value}, errors="surrogatepass")
            yield request.url.copy_with(query=query.encode()), None
        for name, valid_value in body.items():
            replacement = [value] if isinstance(valid_value, list) else value
            yield request.url, json.dumps(body | {name: replacement})


def test_scenarios_call_every_operation_successfully(context):
    recorder = LatencyRecorder()
    context.client.event_hooks["response"].append(recorder.record_response)

    for scenario in SCENARIOS:
        context.run_scenario(scenario)

    assert recorder.list_uncovered_operations() == []


def test_no_extreme_value_causes_a_server_error(app, context):
    variant_client = TestClient(app, raise_server_exceptions=False)
    failures = []

    def send_variants(response):
        request = response.request
        headers = {key: value for key, value in request.headers.items() if key != "content-length"}
        for url, body in list_variants(request):
            result = variant_client.request(request.method, url, content=body, headers=headers)
            if result.is_server_error:
                failures.append((request.method, str(url), body))

    context.client.event_hooks["response"].append(send_variants)
    with variant_client:
        for scenario in SCENARIOS:
            context.run_scenario(scenario)

    assert failures == []
