from typing import Annotated

import pytest
from fastapi.testclient import TestClient
from pydantic import Field
from sqlalchemy import event

from tailscope.app import MAX_BODY_BYTES
from tailscope.dependencies import DatabaseSession
from tailscope.schemas import ApiModel


class ProbeRequest(ApiModel):
    row_count: Annotated[int, Field(ge=1)]


@pytest.fixture
def client(app):
    @app.post("/probe")
    def create_probe(body: ProbeRequest, session: DatabaseSession) -> int:
        return body.row_count

    with TestClient(app, raise_server_exceptions=False) as client:
        yield client


@pytest.fixture
def failing_commit(app):
    @event.listens_for(app.state.session_factory, "before_commit")
    def fail_commit(_session):
        raise OSError("disk full at /private/path")


def test_unknown_route_has_the_error_shape(client):
    expected = {"code": "not_found", "message": "Not Found", "fieldErrors": {}}

    assert client.get("/missing").json() == expected


def test_validation_error_names_the_field_in_camel_case(client):
    response = client.post("/probe", json={"rowCount": 0})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["rowCount"])


def test_oversized_body_is_refused(client):
    assert client.post("/probe", content=bytes(MAX_BODY_BYTES + 1)).status_code == 413


@pytest.mark.usefixtures("failing_commit")
def test_failed_commit_is_not_reported_as_success(client):
    assert client.post("/probe", json={"rowCount": 1}).status_code == 500


@pytest.mark.usefixtures("failing_commit")
def test_unexpected_error_omits_the_exception_text(client):
    response = client.post("/probe", json={"rowCount": 1})

    assert response.json()["message"] == "Something went wrong on our side. Try again."
