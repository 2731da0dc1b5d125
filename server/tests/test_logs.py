import logging


def test_request_log_has_the_route_and_no_query_string(client, caplog):
    with caplog.at_level(logging.INFO, logger="tailscope"):
        client.get("/health?lat=37.6189")

    assert "GET /health 200" in caplog.text
    assert "37.6189" not in caplog.text
