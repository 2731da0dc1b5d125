"""Installs the package into a new virtual environment outside the checkout."""

import os
import subprocess
import venv

import pytest

from benchmarks.harness import SERVER_DIRECTORY
from tests.aircraft.archive_builder import build_files, write_archive
from tests.directives.factories import build_document, write_pages
from tests.images import encode_image
from tests.scan.factories import draw_aircraft

pytestmark = pytest.mark.installation

LIST_FILES_SCRIPT = "from importlib.metadata import files; print(*files('tailscope'), sep='\\n')"


def build_wheel(output_directory):
    command = ["poetry", "build", "--format", "wheel", "--output", output_directory]
    subprocess.run(command, cwd=SERVER_DIRECTORY, check=True)
    return next(output_directory.glob("*.whl"))


@pytest.fixture(scope="module", params=["wheel", "git"])
def bin_directory(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp(request.param)
    git_url = f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"
    requirement = build_wheel(directory) if request.param == "wheel" else git_url
    venv.create(directory / "venv", with_pip=True)
    result = directory / "venv" / "bin"
    subprocess.run([result / "pip", "install", "--no-compile", requirement], check=True)
    return result


def test_package_has_every_source_and_data_file_and_nothing_else(bin_directory, tmp_path):
    expected = subprocess.check_output(["git", "ls-files"], cwd=SERVER_DIRECTORY / "src", text=True)

    installed = subprocess.check_output(
        [bin_directory / "python", "-c", LIST_FILES_SCRIPT], cwd=tmp_path, text=True
    )

    paths = {path for path in installed.splitlines() if ".dist-info/" not in path}
    assert paths == {*expected.splitlines(), "../../../bin/tailscope"}


def test_package_migrates_imports_and_serves(bin_directory, run_server, settings, tmp_path):
    settings.data_directory = tmp_path / "new data"
    environment = os.environ | {
        "TAILSCOPE_DATA_DIRECTORY": str(settings.data_directory),
        "TAILSCOPE_REGISTRY_MIN_ROW_COUNT": "1",
        "TAILSCOPE_DIRECTIVES_MIN_ROW_COUNT": "1",
    }
    archive_path = write_archive(tmp_path / "registry.zip", build_files())
    pages_directory = write_pages(tmp_path / "pages", [build_document("2011-10-09")])
    for arguments in (
        ["migrate"],
        ["import-registry", "--archive", archive_path],
        ["import-directives", "--directory", pages_directory],
    ):
        command = [bin_directory / "tailscope", *arguments]
        subprocess.run(command, cwd=tmp_path, env=environment, check=True)

    with run_server(settings, bin_directory / "python") as server:
        aircraft = server.client.get("/aircraft/N734AB").json()
        directives = server.client.get("/aircraft/N734AB/directives").json()["items"]
        scan = server.client.post("/scan", files={"image": encode_image(draw_aircraft("N734AB"))})

    assert aircraft["grossWeightLb"] == 2300
    assert [directive["number"] for directive in directives] == ["2011-10-09"]
    assert scan.json()["candidates"][0]["tailNumber"] == "N734AB"
