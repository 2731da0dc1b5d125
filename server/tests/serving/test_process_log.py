import pytest
from websockets.exceptions import InvalidStatus
from websockets.sync.client import connect


def test_log_has_neither_the_position_nor_the_feed_url(server, mock_source_url):
    response = server.client.get("/traffic?lat=37.6189&lon=-122.3750")

    log = server.log_path.read_text()
    assert response.json()["feedStatus"] == "live"
    assert "GET /traffic 200" in log
    assert "37.6189" not in log
    assert mock_source_url not in log


def test_log_has_no_websocket_url(server):
    url = server.client.base_url.copy_with(scheme="ws", raw_path=b"/missing?lat=51.4775")

    with pytest.raises(InvalidStatus), connect(str(url), proxy=None):
        pass

    assert "51.4775" not in server.log_path.read_text()
