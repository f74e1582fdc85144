from uuid import uuid4

import pytest
import redis

from dev.processes import wait_until
from largo.db.models import Report, Trip
from largo.sharing.installs import hash_install_id
from tests.service_builders import (
    build_report_body,
    build_trip_body,
    count_rows,
    request_route_score,
    wait_for_report_count,
)


@pytest.mark.parametrize(("install_count", "expected_score"), [(1, 95), (5, 80)])
def test_reports_lower_the_score_on_another_process(
    client, start_client, install_count, expected_score
):
    other_client = start_client()

    for _ in range(install_count):
        client.post("/reports", json=build_report_body()).raise_for_status()

    wait_for_report_count(other_client, install_count)
    assert request_route_score(other_client)["score"] == expected_score


@pytest.mark.parametrize("segment_id", ["999-1-0", "road", "9" * 40 + "-1-0", "1-1-0-0", "--"])
def test_report_on_an_unknown_segment_does_not_delay_others(client, segment_id):
    client.post("/reports", json=build_report_body(segmentId=segment_id)).raise_for_status()

    client.post("/reports", json=build_report_body())

    assert wait_until(lambda: request_route_score(client)["score"] == 95)


@pytest.mark.parametrize(
    ("note", "expected_status"),
    [("🚐" * 200, 204), ("🚐" * 201, 422), ("a\0b", 422)],
    ids=["200 emoji", "201 emoji", "NUL"],
)
def test_note_holds_up_to_200_code_points_and_no_nul(client, note, expected_status):
    assert client.post("/reports", json=build_report_body(note=note)).status_code == expected_status


def test_timestamp_at_the_limit_of_the_calendar_is_refused(client):
    body = build_report_body(createdAt="0001-01-01T00:00:00+23:59")

    assert client.post("/reports", json=body).json()["detail"][0]["loc"] == ["body", "createdAt"]


def test_repeated_trip_is_accepted_and_stored_once(client, engine):
    body = build_trip_body()

    statuses = [client.post("/trips", json=body).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert count_rows(engine, Trip) == 1


def test_repeated_deletion_is_accepted(client):
    path = f"/installs/{uuid4()}"

    assert [client.delete(path).status_code for _ in range(2)] == [202, 202]


@pytest.mark.parametrize(
    ("path", "build_body", "model"),
    [("/reports", build_report_body, Report), ("/trips", build_trip_body, Trip)],
)
def test_record_of_a_deleted_install_is_refused(client, engine, path, build_body, model):
    body = build_body()
    client.delete(f"/installs/{body['installId'].upper()}")

    assert client.post(path, json=body).status_code == 410
    assert count_rows(engine, model) == 0


def test_reports_of_a_deleted_install_stop_counting_without_a_worker(client):
    body = build_report_body()
    client.post("/reports", json=body)
    wait_for_report_count(client, 1)

    client.delete(f"/installs/{body['installId']}")

    assert wait_until(lambda: request_route_score(client)["score"] == 100)


def test_late_report_of_a_deleted_install_leaves_no_rate_counter(client, settings):
    install_id = uuid4()
    client.delete(f"/installs/{install_id}")

    client.post("/reports", json=build_report_body(installId=str(install_id)))

    with redis.Redis.from_url(settings.redis_url) as redis_client:
        assert redis_client.keys(f"*{hash_install_id(install_id).hex()}*") == []
