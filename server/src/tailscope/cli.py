"""The `tailscope` command. Each subcommand imports its own modules, so the others start fast."""

from pathlib import Path
from typing import Annotated

import typer

from tailscope.console import (
    exit_with_error,
    load_settings,
    prepare_database,
    report_storage_errors,
)
from tailscope.settings import ServerSettings, Settings

cli = typer.Typer(
    help="Run and maintain the Tailscope server.",
    epilog="Settings are environment variables. TAILSCOPE_DATA_DIRECTORY (default: ./data) holds "
    "the databases and photos. docs/deployment.md lists the others.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


@cli.command("serve")
def start_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
) -> None:
    """Serve the API and run the daily imports.

    Migrates the database first. Requires TAILSCOPE_SECRET_KEY.
    """
    settings = load_settings(ServerSettings)

    from tailscope.serving import run_serve_command

    run_serve_command(settings, host=host, port=port)


@cli.command("migrate")
def run_migrations() -> None:
    """Create the database, or upgrade it to this version."""
    settings = load_settings(Settings)
    prepare_database(settings)
    typer.echo(f"The database in {settings.data_directory} is up to date.")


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


@cli.command("import-directives")
def run_directives_import(
    directory: Annotated[
        Path | None,
        typer.Option(exists=True, file_okay=False, help="Read saved reply pages, not the API."),
    ] = None,
) -> None:
    """Import airworthiness directives from the FAA's DRS API.

    Requires TAILSCOPE_DRS_API_KEY, unless --directory is given.
    """
    from tailscope.clock import get_system_time
    from tailscope.datasets.importing import open_import
    from tailscope.directives.importer import import_directives

    settings = load_settings(Settings)
    with open_import(settings) as (session, progress):
        result = import_directives(
            session, settings, progress, directory=directory, now=get_system_time()
        )
    typer.echo(f"Imported {result.read_count:,} directives. {result.row_count:,} are in service.")


@cli.command("create-backup")
def run_backup(
    path: Annotated[Path, typer.Argument(help="The directory to create. It must not exist.")],
) -> None:
    """Copy the databases and photos to a new directory.

    The server can keep running. To restore, use the copy as the data directory.
    """
    from tailscope.backup import create_backup

    data_directory = load_settings(Settings).data_directory
    with report_storage_errors("Backup failed"):
        result = create_backup(data_directory, path)
    typer.echo(f"Backed up both databases and {result.photo_count:,} photos to {path}.")
    if result.missing_paths:
        exit_with_error(
            f"{len(result.missing_paths):,} photo files are missing from {data_directory} and "
            f"therefore from the backup. The first is {result.missing_paths[0]}."
        )


@cli.command("grant-entitlement")
def grant_entitlement(
    email: Annotated[str, typer.Argument(help="The address of an existing account.")],
    days: Annotated[int, typer.Option(min=0, max=36_500, help="Days from now. 0 ends a grant.")],
) -> None:
    """Give an account the paid tier without a purchase."""
    from tailscope.entitlements.commands import run_grant_command

    run_grant_command(load_settings(Settings), email, day_count=days)
