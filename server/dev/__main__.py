"""Migrates, loads sample data into an empty database and starts the development server."""

import logging

import typer

from tailscope.console import load_settings
from tailscope.logs import configure_logging
from tailscope.migrations import upgrade_database
from tailscope.serving import serve_app

from .app import DevelopmentSettings, create_development_app
from .samples import load_sample_data


# The default host is every interface, so that a phone on the same network can connect.
def start_development_server(host: str = "0.0.0.0", port: int = 8000) -> None:
    settings = load_settings(DevelopmentSettings)
    # Request lines would scroll Expo's QR code and the sign-in codes out of the shared terminal.
    configure_logging(logging.WARNING)
    upgrade_database(settings.data_directory)
    load_sample_data(settings)
    print(f"Tailscope development server: http://localhost:{port}/docs", flush=True)
    serve_app(create_development_app(settings), host=host, port=port)


typer.run(start_development_server)
