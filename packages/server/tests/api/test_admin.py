from uuid import uuid4

import pytest
from pydantic import SecretStr

from largo.jobs.runner import run_queued_jobs
from tests.service_builders import (
    ADMIN_HEADERS,
    ADMIN_TOKEN,
    build_coverage_file,
    request_route_score,
    upload_file,
    wait_for_version,
    write_town_extract,
)


@pytest.fixture
def apply_upload(client, settings, engine):
    def apply_upload(response):
        """Run the accepted job, and wait until the API serves its result."""
        job_id = response.raise_for_status().json()["id"]
        run_queued_jobs(settings, engine)
        job = client.get(f"/admin/jobs/{job_id}", headers=ADMIN_HEADERS).json()
        assert job["state"] == "succeeded", job["message"]
        wait_for_version(client, job["modelVersion"])

    return apply_upload


def list_area_names(client):
    return [area["name"] for area in client.get("/coverage").json()["areas"]]


def test_admin_is_absent_without_a_token(start_client):
    client = start_client(admin_token=SecretStr(""))

    assert client.post("/admin/rollback", headers={"Authorization": "Bearer"}).status_code == 404


@pytest.mark.parametrize(
    "authorization", [b"", b"Bearer", b"Bearer \xe8", f"Basic {ADMIN_TOKEN}".encode()]
)
def test_wrong_token_gets_a_401(client, authorization):
    assert client.get("/admin/jobs", headers={"Authorization": authorization}).status_code == 401


def test_upload_without_a_token_is_not_read(client):
    chunks = iter([b"--boundary"])
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = client.post("/admin/roads", content=chunks, headers=headers)

    assert response.status_code == 401
    assert list(chunks) == [b"--boundary"]


def test_uploaded_extract_is_activated_with_its_coverage(client, apply_upload, tmp_path):
    files = {
        "extract": write_town_extract(tmp_path).read_bytes(),
        "coverage": build_coverage_file("Gangi"),
    }

    apply_upload(client.post("/admin/roads", files=files, headers=ADMIN_HEADERS))

    assert list_area_names(client) == ["Gangi"]


def test_uploaded_coverage_turns_a_low_route_high(client, apply_upload):
    apply_upload(upload_file(client, "/admin/coverage", build_coverage_file("Erice", west=12.5)))
    assert request_route_score(client)["confidence"] == "low"
    windows_file = b"\xef\xbb\xbf" + build_coverage_file("Gangi") + b"\r\n"

    apply_upload(upload_file(client, "/admin/coverage", windows_file))

    assert request_route_score(client)["confidence"] == "high"


def test_uploaded_scoring_model_changes_the_scores(client, apply_upload):
    model_file = b'{"narrowMarginM": 2, "oncomingWidthM": 3}'

    apply_upload(upload_file(client, "/admin/scoring", model_file))

    assert request_route_score(client)["score"] == 75


@pytest.mark.parametrize("path", ["/admin/coverage", "/admin/scoring"])
def test_exported_file_can_be_uploaded_unchanged(client, apply_upload, path):
    content = client.get(path, headers=ADMIN_HEADERS).content

    apply_upload(upload_file(client, path, content))

    assert client.get(path, headers=ADMIN_HEADERS).content == content


def test_rollback_restores_the_previous_coverage(client, apply_upload):
    expected_names = list_area_names(client)
    apply_upload(upload_file(client, "/admin/coverage", build_coverage_file("Gangi")))

    response = client.post("/admin/rollback", headers=ADMIN_HEADERS)

    wait_for_version(client, response.json()["modelVersion"])
    assert list_area_names(client) == expected_names


def test_rollback_of_the_first_release_gets_a_409(client):
    assert client.post("/admin/rollback", headers=ADMIN_HEADERS).status_code == 409


def test_jobs_are_listed_newest_first(client):
    job_ids = [upload_file(client, "/admin/scoring", b"{}").json()["id"] for _ in range(2)]

    jobs = client.get("/admin/jobs", headers=ADMIN_HEADERS).json()

    assert [job["id"] for job in jobs] == job_ids[::-1]


def test_unknown_job_gets_a_404(client):
    assert client.get(f"/admin/jobs/{uuid4()}", headers=ADMIN_HEADERS).status_code == 404
