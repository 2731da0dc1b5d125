"""Each request is left unfinished, so a reply proves that the server did not wait for its end."""

from contextlib import closing
from http.client import HTTPConnection
from uuid import UUID

import pytest

from tailscope.app import MAX_BODY_BYTES
from tailscope.images import MAX_IMAGE_BODY_BYTES

MULTIPART_TYPE = "multipart/form-data; boundary=part"
PART_HEADER = b'--part\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n'

pytestmark = pytest.mark.parametrize(
    ("method", "path", "content_type", "limit_bytes"),
    [
        ("POST", "/auth/code", "application/json", MAX_BODY_BYTES),
        ("POST", "/scan", MULTIPART_TYPE, MAX_IMAGE_BODY_BYTES),
        ("PUT", f"/listings/1/photos/{UUID(int=1)}", MULTIPART_TYPE, MAX_IMAGE_BODY_BYTES),
    ],
)


@pytest.fixture
def connection(server, method, path, content_type):
    with closing(HTTPConnection("127.0.0.1", server.client.base_url.port, timeout=30)) as result:
        result.putrequest(method, path)
        result.putheader("Content-Type", content_type)
        yield result


def test_oversized_content_length_is_refused_before_the_body(connection, limit_bytes):
    connection.putheader("Content-Length", limit_bytes + 1)
    connection.endheaders()

    assert connection.getresponse().status == 413


def test_chunked_body_is_refused_at_the_limit(connection, limit_bytes):
    chunk = PART_HEADER.ljust(limit_bytes + 1)
    connection.putheader("Transfer-Encoding", "chunked")
    connection.endheaders(b"%x\r\n%b\r\n" % (len(chunk), chunk))

    assert connection.getresponse().status == 413
