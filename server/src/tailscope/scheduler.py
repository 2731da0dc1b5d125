"""The daily imports of `tailscope serve`."""

import logging
import subprocess
import sys

from apscheduler.schedulers.background import BackgroundScheduler

from tailscope.settings import Settings

logger = logging.getLogger(__name__)

# The FAA publishes the registry at 23:30 US Central, which is 05:30 UTC at the latest.
REGISTRY_IMPORT_HOUR_UTC = 7
DIRECTIVES_IMPORT_HOUR_UTC = 8


def run_import_command(command: str) -> None:
    """Run `tailscope <command>` in a child process, where it does not hold this process's GIL."""
    result = subprocess.run(
        [sys.executable, "-m", "tailscope", command], capture_output=True, text=True, check=False
    )
    if result.returncode == 0:
        logger.info("%s succeeded", command)
    else:
        logger.error("%s exited with status %d: %s", command, result.returncode, result.stderr)


def create_scheduler(settings: Settings) -> BackgroundScheduler:
    hours_by_command = {"import-registry": REGISTRY_IMPORT_HOUR_UTC}
    if settings.drs_api_key is None:
        logger.warning("TAILSCOPE_DRS_API_KEY is not set, so directives are not updated daily")
    else:
        hours_by_command["import-directives"] = DIRECTIVES_IMPORT_HOUR_UTC

    # misfire_grace_time=None runs a late job instead of skipping it.
    scheduler = BackgroundScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    for command, hour in hours_by_command.items():
        scheduler.add_job(run_import_command, "cron", args=[command], id=command, hour=hour)
    return scheduler
