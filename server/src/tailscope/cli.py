"""The `tailscope` command."""

from pathlib import Path
from typing import Annotated

import typer

from tailscope.console import exit_with_error, load_settings
from tailscope.logs import configure_logging
from tailscope.migrations import upgrade_database
from tailscope.settings import ServerSettings, Settings

cli = typer.Typer(
    help="Run and maintain the Tailscope server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("migrate")
def run_migrations() -> None:
    """Create the database, or upgrade it to this version."""
    settings = load_settings(Settings)
    upgrade_database(settings.data_directory)
    typer.echo(f"The database in {settings.data_directory} is up to date.")


@cli.command("serve")
def start_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(help="Port to listen on.")] = 8000,
) -> None:
    """Serve the API and run the daily imports."""
    # Imported here so that the other commands do not load the web framework.
    from tailscope.app import create_app, serve_app
    from tailscope.mail import list_smtp_errors
    from tailscope.scheduler import create_scheduler
    from tailscope.services import create_production_services

    settings = load_settings(ServerSettings)
    if smtp_errors := list_smtp_errors(settings):
        exit_with_error("\n".join(smtp_errors))
    if settings.smtp_host is None:
        typer.secho(
            "TAILSCOPE_SMTP_HOST and TAILSCOPE_SMTP_SENDER are not set, so nobody can sign in.",
            fg=typer.colors.YELLOW,
            err=True,
        )
    configure_logging()
    upgrade_database(settings.data_directory)
    app = create_app(settings, create_production_services(settings))
    scheduler = create_scheduler(settings)
    scheduler.start()
    try:
        serve_app(app, host=host, port=port)
    finally:
        scheduler.shutdown(wait=False)


@cli.command("grant-entitlement")
def grant_entitlement(
    email: Annotated[str, typer.Argument(help="The address of an existing account.")],
    days: Annotated[int, typer.Option(min=0, max=36_500, help="Days from now. 0 ends a grant.")],
) -> None:
    """Give an account the paid tier without a purchase."""
    from tailscope.entitlements.commands import run_grant_command

    run_grant_command(load_settings(Settings), email, day_count=days)


@cli.command("import-directives")
def run_directives_import(
    directory: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="Read saved reply pages, not the API."),
    ] = None,
) -> None:
    """Import airworthiness directives from the FAA's DRS API."""
    from tailscope.clock import get_system_time
    from tailscope.datasets.importing import open_import
    from tailscope.directives.importer import import_directives

    settings = load_settings(Settings)
    with open_import(settings) as (session, progress):
        result = import_directives(
            session, settings, progress, directory=directory, now=get_system_time()
        )
    typer.echo(f"Imported {result.read_count:,} directives. {result.row_count:,} are in service.")


@cli.command("import-registry")
def run_registry_import(
    archive: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="Read a saved ReleasableAircraft.zip."),
    ] = None,
) -> None:
    """Download and import the FAA's aircraft registry."""
    from tailscope.aircraft.importer.service import import_registry
    from tailscope.clock import get_system_time
    from tailscope.datasets.importing import open_import

    settings = load_settings(Settings)
    with open_import(settings) as (session, progress):
        row_count = import_registry(
            session, settings, progress, archive_path=archive, now=get_system_time()
        )
    typer.echo(f"Imported {row_count:,} registrations.")
