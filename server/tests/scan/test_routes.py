"""Runs the real engine on drawn images."""

import tempfile
from concurrent.futures import ThreadPoolExecutor, as_completed
from datetime import timedelta
from unittest.mock import Mock

import pytest
from PIL import ExifTags, Image, ImageFilter

from tailscope.images import MAX_IMAGE_BODY_BYTES, MAX_IMAGE_BYTES
from tailscope.scan.queue import ScanQueue
from tailscope.scan.routes import SCANS_PER_CLIENT
from tests.aircraft.factories import create_model, create_registration
from tests.images import encode_image
from tests.scan.factories import draw_aircraft


def post_scan(client, image_data):
    return client.post("/scan", files={"image": ("scan.jpg", image_data, "image/jpeg")})


def scan_tail_numbers(client, image, **options):
    response = post_scan(client, encode_image(image, **options))
    return [candidate["tailNumber"] for candidate in response.json()["candidates"]]


@pytest.fixture
def _registered_n12345(session):
    create_registration(session, "N12345")
    session.commit()


def test_each_candidate_has_its_year_make_and_model(client, session):
    create_registration(session, "N4058J", year=1966, model=create_model(session, "Cessna", "150G"))
    create_registration(session, "N405BJ", year=2004, model=create_model(session, "Cirrus", "SR22"))
    session.commit()

    candidates = post_scan(client, encode_image(draw_aircraft("N4058J"))).json()["candidates"]

    assert [
        (item["tailNumber"], item["year"], item["model"]["make"], item["model"]["model"])
        for item in (candidate["registration"] for candidate in candidates)
    ] == [("N4058J", 1966, "Cessna", "150G"), ("N405BJ", 2004, "Cirrus", "SR22")]


def test_a_candidate_has_the_same_summary_as_its_search_result(client, session, clock):
    create_registration(session, "N12345", expiration_date=clock().date() - timedelta(days=1))
    session.commit()

    [candidate] = post_scan(client, encode_image(draw_aircraft("N12345"))).json()["candidates"]

    assert candidate["registration"]["status"] == "past_expiration"
    assert [candidate["registration"]] == client.get("/search?q=N12345").json()["registrations"]


def test_a_number_is_read_before_the_registry_is_imported(client):
    result = post_scan(client, encode_image(draw_aircraft("N738PM"))).json()

    assert result["candidates"] == [{"tailNumber": "N738PM", "registration": None}]
    assert result["dataset"]["state"] == "not_loaded"


@pytest.mark.usefixtures("_registered_n12345")
@pytest.mark.parametrize(
    "image",
    [
        pytest.param(draw_aircraft("N12345").rotate(12), id="tilted"),
        pytest.param(draw_aircraft("N12345").resize((500, 800)), id="foreshortened"),
        pytest.param(draw_aircraft("N12345").filter(ImageFilter.GaussianBlur(3)), id="blurred"),
        pytest.param(draw_aircraft("N12345", font_size=20), id="distant"),
    ],
)
def test_a_degraded_photograph_is_read(client, image):
    assert scan_tail_numbers(client, image) == ["N12345"]


@pytest.mark.usefixtures("_registered_n12345")
@pytest.mark.parametrize(("orientation", "rotation_deg"), [(3, 180), (6, 90), (8, 270)])
def test_exif_orientation_is_applied(client, orientation, rotation_deg):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    image = draw_aircraft("N12345").rotate(rotation_deg, expand=True)

    assert scan_tail_numbers(client, image, exif=exif) == ["N12345"]


def test_a_foreign_registration_gives_no_candidate(client):
    assert scan_tail_numbers(client, draw_aircraft("G-ROMT")) == []


@pytest.mark.parametrize("size", [(1, 1), (5000, 1), (1, 5000)])
def test_an_extreme_image_size_gives_no_candidate(client, size):
    assert scan_tail_numbers(client, Image.new("RGB", size)) == []


@pytest.mark.usefixtures("_registered_n12345")
def test_the_largest_upload_is_not_spooled_to_disk(client, monkeypatch):
    create_temporary_file = Mock(wraps=tempfile.TemporaryFile)
    monkeypatch.setattr(tempfile, "TemporaryFile", create_temporary_file)

    response = post_scan(client, encode_image(draw_aircraft("N12345")).ljust(MAX_IMAGE_BYTES))

    assert response.status_code == 200
    create_temporary_file.assert_not_called()


@pytest.mark.parametrize(
    "request_options",
    [
        pytest.param({}, id="no body"),
        pytest.param({"json": {"image": "N12345"}}, id="JSON"),
        pytest.param({"files": {"photo": b"data"}}, id="other field"),
        pytest.param({"files": {"image": (None, "text")}}, id="text field"),
        pytest.param({"files": [("image", b"1"), ("image", b"2")]}, id="two files"),
        pytest.param({"files": {"image": b""}}, id="empty file"),
        pytest.param({"files": {"image": encode_image(draw_aircraft("N1"))[:900]}}, id="truncated"),
        pytest.param(
            {"content": b"data", "headers": {"Content-Type": "multipart/form-data; boundary=x"}},
            id="malformed multipart",
        ),
    ],
)
def test_a_request_without_a_readable_image_is_rejected(client, request_options):
    response = client.post("/scan", **request_options)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_image")


def test_an_image_over_the_pixel_limit_is_rejected(client):
    response = post_scan(client, encode_image(Image.new("1", (9000, 9000)), "PNG"))

    assert response.status_code == 422
    assert "megapixels" in response.json()["message"]


def test_a_body_over_the_byte_limit_is_rejected(client):
    assert post_scan(client, bytes(MAX_IMAGE_BODY_BYTES)).status_code == 413


def test_a_scan_over_the_rate_limit_is_rejected(app, client):
    for _ in range(SCANS_PER_CLIENT.rate.amount - 1):
        app.state.rate_limiter.enforce_limit(SCANS_PER_CLIENT, "testclient")

    assert [post_scan(client, b"").status_code for _ in range(2)] == [422, 429]


def test_a_full_queue_rejects_scans_while_other_routes_answer(app, client):
    app.state.scan_queue = ScanQueue(capacity=2)

    with ThreadPoolExecutor() as executor, app.state.scan_queue.lock_engine():
        scans = as_completed([executor.submit(post_scan, client, b"") for _ in range(2)])
        rejected_response = next(scans).result()
        health_response = client.get("/health")

    assert rejected_response.status_code == 503
    assert rejected_response.json()["code"] == "scanner_busy"
    assert health_response.status_code == 200
    assert next(scans).result().status_code == 422


def test_a_failed_scan_releases_its_queue_slot(app, client):
    app.state.scan_queue = ScanQueue(capacity=1)

    assert [post_scan(client, b"").status_code for _ in range(2)] == [422, 422]
