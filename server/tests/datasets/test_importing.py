from tailscope.database import REFERENCE_DATABASE_NAME
from tailscope.datasets.importing import open_import
from tests.aircraft.factories import create_registration


def test_import_beside_a_running_server_leaves_an_empty_wal_file(client, settings, data_directory):
    client.get("/datasets")

    with open_import(settings) as (session, _progress):
        create_registration(session)

    assert (data_directory / f"{REFERENCE_DATABASE_NAME}-wal").stat().st_size == 0
