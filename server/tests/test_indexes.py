from concurrent.futures import ThreadPoolExecutor
from threading import Event

from tenacity import retry, stop_after_delay, wait_fixed

from tailscope.aircraft.search import service
from tailscope.aircraft.search.model_index import ModelIndex
from tailscope.indexes import maintain_indexes
from tests.aircraft.factories import create_model

TIMEOUT_SECONDS = 20


def list_indexed_models(session):
    return sorted(
        item.model for item in service.model_index_cache.find_current_value(session).models
    )


wait_for_indexed_models = retry(stop=stop_after_delay(TIMEOUT_SECONDS), wait=wait_fixed(0.1))(
    list_indexed_models
)


def test_index_is_built_before_the_first_request(app, session):
    create_model(session, model="172N")
    session.commit()

    with maintain_indexes(app.state.session_factory):
        assert list_indexed_models(session) == ["172N"]


def test_index_is_rebuilt_after_an_import_without_a_request(app, session):
    with maintain_indexes(app.state.session_factory):
        create_model(session, model="182P")
        session.commit()

        assert wait_for_indexed_models(session) == ["182P"]


def test_search_that_builds_the_index_does_not_block_the_event_loop(client, monkeypatch):
    build_started, health_checked = Event(), Event()

    def build_after_health_check(*arguments):
        build_started.set()
        assert health_checked.wait(TIMEOUT_SECONDS)
        return ModelIndex(*arguments)

    monkeypatch.setattr(service, "ModelIndex", build_after_health_check)
    with ThreadPoolExecutor() as executor:
        search = executor.submit(client.get, "/search?q=cessna")
        build_started.wait(TIMEOUT_SECONDS)
        client.get("/health")
        health_checked.set()

    assert search.result().status_code == 200
