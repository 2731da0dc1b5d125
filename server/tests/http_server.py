from contextlib import contextmanager
from http.server import HTTPServer
from threading import Thread


@contextmanager
def run_http_server(handler_class):
    """Serve on a free port of the loopback interface."""
    with HTTPServer(("127.0.0.1", 0), handler_class) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
