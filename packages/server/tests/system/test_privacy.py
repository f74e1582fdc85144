from uuid import UUID

import redis
from sqlalchemy import select
from websockets.sync.client import connect

from dev.processes import wait_until
from largo.db.models import Base, Report
from largo.sharing.installs import hash_install_id
from tests.service_builders import (
    ROADS_BODY,
    ROUTES_BODY,
    build_report_body,
    count_rows,
    request_route_score,
)


def list_tables_holding(engine, value):
    with engine.connect() as connection:
        return [
            table.name
            for table in Base.metadata.sorted_tables
            if any(value in tuple(row) for row in connection.execute(select(table)))
        ]


def test_deletion_leaves_only_the_tombstone_in_the_database(deployment, client, install_id):
    client.delete(f"/installs/{install_id}").raise_for_status()

    wait_until(lambda: count_rows(deployment.engine, Report) == 0)
    install_hash = hash_install_id(UUID(install_id))
    assert list_tables_holding(deployment.engine, install_hash) == ["tombstones"]


def test_deletion_removes_the_rate_counter_from_redis(deployment, client, install_id):
    key_pattern = f"*{hash_install_id(UUID(install_id)).hex()}*"
    with redis.Redis.from_url(deployment.settings.redis_url) as redis_client:
        assert redis_client.keys(key_pattern)

        client.delete(f"/installs/{install_id}")

        assert wait_until(lambda: not redis_client.keys(key_pattern))


def test_no_table_holds_an_install_id(deployment, install_id):
    assert list_tables_holding(deployment.engine, install_id) == []
    assert list_tables_holding(deployment.engine, UUID(install_id)) == []


def test_no_redis_key_holds_an_install_id_or_an_address(deployment, install_id):
    with redis.Redis.from_url(deployment.settings.redis_url) as redis_client:
        assert redis_client.keys(f"*{install_id}*") == []
        assert redis_client.keys("*127.0.0.1*") == []


def test_reply_may_not_be_cached(client):
    assert client.post("/routes", json=ROUTES_BODY).headers["Cache-Control"] == "no-store"


def test_logs_hold_no_position_search_text_address_or_install_id(deployment, client, install_id):
    request_route_score(client)
    client.post("/roads", json=ROADS_BODY)
    client.post("/routes", json={**ROUTES_BODY, "vehicle": None})
    client.post("/geocode", json={"query": "Via Roma"}, headers={"X-Forwarded-For": "192.0.2.7"})
    client.get(f"/unknown/{install_id}?query=Roma")
    client.get(f"/installs/{install_id}")
    with connect(f"ws://127.0.0.1:{client.base_url.port}/updates", proxy=None) as socket:
        socket.recv()
    client.delete(f"/installs/{install_id}")
    client.post("/reports", json=build_report_body(installId=install_id))
    wait_until(lambda: count_rows(deployment.engine, Report) == 0)

    log_text = deployment.api.log_path.read_text() + deployment.worker.log_path.read_text()

    origin = ROUTES_BODY["origin"]
    assert "DELETE /installs/{installId} 202" in log_text
    private_values = [install_id, "Roma", "Rosalia", "192.0.2.7", "127.0.0.1", *origin.values()]
    assert [value for value in private_values if str(value)[:9] in log_text] == []
