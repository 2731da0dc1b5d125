"""Serves a directory of saved readsb replies as a live feed on the loopback interface."""

import json
import time
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path
from typing import Any

import typer

from tailscope.traffic.readsb_format import convert_to_seconds

LAST_CAPTURE_SECONDS = 10


class ReplayServer(HTTPServer):
    """Repeats `captures` at their recorded pace, with their times shifted to the present."""

    def __init__(self, captures: list[dict[str, Any]], port: int = 0) -> None:
        super().__init__(("127.0.0.1", port), ReplayHandler)
        first_time = min(convert_to_seconds(capture["now"]) for capture in captures)
        self._captures_by_offset = {
            convert_to_seconds(capture["now"]) - first_time: capture for capture in captures
        }
        self._start_time = time.time()
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.request_count = 0

    def build_reply(self) -> bytes:
        now = time.time()
        cycle_seconds = max(self._captures_by_offset) + LAST_CAPTURE_SECONDS
        elapsed_seconds = (now - self._start_time) % cycle_seconds
        offset = max(offset for offset in self._captures_by_offset if offset <= elapsed_seconds)
        capture_time = now - (elapsed_seconds - offset)
        return json.dumps(self._captures_by_offset[offset] | {"now": capture_time}).encode()


class ReplayHandler(BaseHTTPRequestHandler):
    server: ReplayServer

    def do_GET(self) -> None:
        self.server.request_count += 1
        self.send_response_only(HTTPStatus.OK)
        self.end_headers()
        self.wfile.write(self.server.build_reply())


def load_captures(directory: Path) -> list[dict[str, Any]]:
    paths = list(directory.glob("*.json"))
    if not paths:
        raise typer.BadParameter(f"directory must contain .json files, got {directory}")
    return [json.loads(path.read_bytes()) for path in paths]


def replay_captures(directory: Path, port: int = 8090) -> None:
    with ReplayServer(load_captures(directory), port) as server:
        print(f"TAILSCOPE_TRAFFIC_FEED_URL={server.url}", flush=True)
        server.serve_forever()


if __name__ == "__main__":
    typer.run(replay_captures)
