from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev.processes import START_TIMEOUT_S, build_largo_process, wait_until
from largo.db.engine import begin_session
from largo.db.models import Report, SegmentRow, Trip
from largo.updates.releases import lock_active_release
from tests.service_builders import (
    ADMIN_HEADERS,
    activate_town,
    build_report_body,
    build_trip_body,
    count_rows,
    request_route_score,
    run_transaction,
    upload_file,
    wait_for_report_count,
    wait_for_version,
    write_town_extract,
)


@contextmanager
def stop_temporarily(process):
    process.stop()
    try:
        yield
    finally:
        process.start()


def wait_for_job(client, upload_response):
    path = f"/admin/jobs/{upload_response.raise_for_status().json()['id']}"
    wait_until(lambda: client.get(path, headers=ADMIN_HEADERS).json()["finishedAt"])
    return client.get(path, headers=ADMIN_HEADERS).json()


def has_uncommitted_places(session):
    query = "SELECT 1 FROM pg_locks WHERE relation = 'places'::regclass AND mode = :mode"
    return session.scalar(text(query), {"mode": "RowExclusiveLock"})


def test_reports_and_releases_take_effect_without_redis(deployment, client):
    with stop_temporarily(deployment.redis):
        client.post("/reports", json=build_report_body()).raise_for_status()
        release = run_transaction(deployment.engine, activate_town)

        wait_for_version(client, release.version)
        assert request_route_score(client)["score"] == 95


@pytest.mark.parametrize("process_name", ["redis", "worker"])
def test_work_accepted_during_an_outage_is_done_afterwards(
    deployment, client, install_id, process_name
):
    with stop_temporarily(getattr(deployment, process_name)):
        client.delete(f"/installs/{install_id}").raise_for_status()
        upload_response = upload_file(client, "/admin/scoring", b"{}")

    wait_until(lambda: count_rows(deployment.engine, Report) == 0)
    assert count_rows(deployment.engine, Trip) == 0
    assert wait_for_job(client, upload_response)["state"] == "succeeded"


def test_routing_and_scoring_work_without_postgres(deployment, client, install_id):
    with stop_temporarily(deployment.postgres):
        wait_until(lambda: "DATABASE_URL" in deployment.api.log_path.read_text())

        assert request_route_score(client)["score"] == 95


def test_writes_get_a_503_without_postgres(deployment, client):
    with stop_temporarily(deployment.postgres):
        responses = [
            client.post("/reports", json=build_report_body()),
            client.post("/trips", json=build_trip_body()),
            client.delete(f"/installs/{uuid4()}"),
            upload_file(client, "/admin/scoring", b"{}"),
        ]

    assert [response.status_code for response in responses] == [503] * 4


def test_api_and_worker_recover_from_a_postgres_crash(deployment, client, install_id):
    deployment.postgres.stop()
    deployment.postgres.start()

    client.post("/reports", json=build_report_body()).raise_for_status()
    wait_for_report_count(client, 2)
    client.delete(f"/installs/{install_id}").raise_for_status()

    wait_for_report_count(client, 1)
    assert wait_until(lambda: count_rows(deployment.engine, Report) == 1)


def test_killed_import_changes_nothing_and_the_next_import_works(deployment, client, tmp_path):
    extract_path = write_town_extract(tmp_path)
    importer = build_largo_process(
        deployment.settings, tmp_path / "import.log", "roads", "import", str(extract_path)
    )
    # The lock holds the import after it has written its rows and before it activates them.
    with begin_session(deployment.engine) as session:
        release = lock_active_release(session)
        segment_count = count_rows(deployment.engine, SegmentRow)
        with importer:
            wait_until(lambda: has_uncommitted_places(session), START_TIMEOUT_S)
        assert count_rows(deployment.engine, SegmentRow) == segment_count

    job = wait_for_job(
        client, upload_file(client, "/admin/roads", extract_path.read_bytes(), "extract")
    )

    assert job["modelVersion"] == str(release.version + 1)
