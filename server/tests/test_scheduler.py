from tailscope.scheduler import create_scheduler, run_import_command
from tailscope.settings import Settings


def list_job_ids(settings):
    return [job.id for job in create_scheduler(settings).get_jobs()]


def test_both_imports_are_scheduled_with_a_drs_key():
    assert list_job_ids(Settings(drs_api_key="key")) == ["import-registry", "import-directives"]


def test_directive_import_is_not_scheduled_without_a_drs_key(caplog):
    assert list_job_ids(Settings()) == ["import-registry"]
    assert "TAILSCOPE_DRS_API_KEY" in caplog.text


def test_failed_command_is_logged_with_its_error(caplog):
    run_import_command("import-unknown")

    assert "import-unknown exited with status 2" in caplog.text
    assert "No such command" in caplog.text
