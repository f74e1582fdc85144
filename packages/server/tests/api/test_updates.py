from unittest.mock import Mock

from dev.processes import wait_until
from largo.notifications import publish_release
from largo.snapshot import loading
from tests.service_builders import (
    activate_town,
    request_route_score,
    run_transaction,
    wait_for_version,
)


def test_every_process_pushes_a_published_version(town_release, start_client, settings, engine):
    first_client, second_client = (start_client(poll_interval_s=3600) for _ in range(2))

    with (
        first_client.websocket_connect("/updates") as first_socket,
        second_client.websocket_connect("/updates") as second_socket,
    ):
        sockets = (first_socket, second_socket)
        assert [socket.receive_json() for socket in sockets] == [{"modelVersion": "1"}] * 2

        run_transaction(engine, activate_town)
        publish_release(settings)

        wait_for_version(first_client, 2)
        assert [socket.receive_json() for socket in sockets] == [{"modelVersion": "2"}] * 2


def test_unpublished_version_is_found_by_polling(client, engine):
    run_transaction(engine, activate_town)

    assert wait_until(lambda: request_route_score(client)["modelVersion"] == "2")


def test_previous_version_keeps_serving_when_the_new_one_cannot_load(client, engine, monkeypatch):
    load_network = Mock(side_effect=MemoryError)
    monkeypatch.setattr(loading, "load_network", load_network)

    run_transaction(engine, activate_town)

    wait_until(lambda: load_network.call_count > 1)
    assert request_route_score(client)["modelVersion"] == "1"
