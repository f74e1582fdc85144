from concurrent.futures import ThreadPoolExecutor, as_completed
from threading import Event

import pytest
from starlette.testclient import WebSocketDenialResponse

from largo.api.compute_pool import THREAD_COUNT
from largo.api.rate_limits import compute_address_bucket
from largo.geocoding import search
from largo.geocoding.schemas import GeocodeResponse
from tests.service_builders import build_report_body, build_trip_body, upload_file

pytestmark = pytest.mark.usefixtures("town_release")


@pytest.mark.parametrize("content", [b" " * 101, [b" " * 101]], ids=["with length", "chunked"])
def test_oversized_body_gets_a_413(start_client, content):
    assert start_client(max_body_bytes=100).post("/score", content=content).status_code == 413


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1000, 202), (3000, 413)])
def test_upload_has_its_own_size_limit(start_client, byte_count, expected_status):
    client = start_client(max_body_bytes=100, max_upload_bytes=2000)

    response = upload_file(client, "/admin/roads", b" " * byte_count, field_name="extract")

    assert response.status_code == expected_status


def test_requests_beyond_the_rate_get_a_429(start_client):
    client = start_client(requests_per_address_per_minute=2)

    responses = [client.get("/coverage") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[-1].headers["Retry-After"] == "60"


def test_health_has_no_rate_limit(start_client):
    client = start_client(requests_per_address_per_minute=1)

    assert all(client.get("/health").is_success for _ in range(3))


def test_processes_share_the_limit_on_the_records_of_an_install(start_client):
    first_client, second_client = (start_client(records_per_install_per_hour=1) for _ in range(2))
    report = build_report_body()
    first_client.post("/reports", json=report).raise_for_status()

    response = second_client.post("/trips", json=build_trip_body(installId=report["installId"]))

    assert response.status_code == 429


def test_installs_at_one_address_share_a_limit(start_client):
    client = start_client(records_per_address_per_hour=2)

    statuses = [client.post("/reports", json=build_report_body()).status_code for _ in range(3)]

    assert statuses == [204, 204, 429]


def test_ipv6_addresses_share_a_bucket_per_subscriber():
    bucket = compute_address_bucket("2001:db8:0:1::1")

    assert compute_address_bucket("2001:db8:0:1::2") == bucket
    assert compute_address_bucket("2001:db8:0:2::1") != bucket


def test_request_beyond_the_queue_gets_a_429(start_client, monkeypatch):
    may_finish = Event()
    monkeypatch.setattr(
        search, "search_places", lambda *_: may_finish.wait(60) and GeocodeResponse(places=[])
    )
    client = start_client(max_queued_requests=1)

    with ThreadPoolExecutor(THREAD_COUNT + 2) as executor:
        requests = [
            executor.submit(client.post, "/geocode", json={"query": "a"})
            for _ in range(THREAD_COUNT + 2)
        ]
        first_response = next(as_completed(requests)).result()
        may_finish.set()

    assert first_response.status_code == 429


def test_socket_beyond_the_limit_gets_a_429(start_client):
    client = start_client(max_sockets=1)

    with (
        client.websocket_connect("/updates"),
        pytest.raises(WebSocketDenialResponse) as caught,
        client.websocket_connect("/updates"),
    ):
        pass

    assert caught.value.status_code == 429


def test_closed_socket_frees_its_slot(start_client):
    client = start_client(max_sockets=1)
    with client.websocket_connect("/updates"):
        pass

    with client.websocket_connect("/updates") as socket:
        assert socket.receive_json() == {"modelVersion": "1"}
