import json

import pytest

from dev.processes import wait_until
from tests.service_builders import (
    ROADS_BODY,
    ROUTES_BODY,
    SEGMENT_ID,
    VEHICLE_BODY,
    activate_town,
    build_score_body,
    request_route_score,
    run_transaction,
)

JSON_HEADERS = {"Content-Type": "application/json"}


def test_planned_route_is_scored(client):
    score = request_route_score(client)

    assert (score["score"], score["confidence"], score["modelVersion"]) == (100, "high", "1")
    assert [segment["segmentId"] for segment in score["segments"]] == [SEGMENT_ID]


def test_search_finds_an_imported_street(client):
    response = client.post("/geocode", json={"query": "via roma"})

    assert response.json()["places"][0]["label"] == "Via Roma"


def test_overlay_lists_covered_roads(client):
    response = client.post("/roads", json=ROADS_BODY)

    assert {road["band"] for road in response.json()["roads"]} == {"good"}


def test_coverage_tells_which_areas_have_data(client):
    areas = client.get("/coverage").json()["areas"]

    assert [area["name"] for area in areas if area["hasData"]] == ["Mazzarino"]


def test_reply_is_compressed(client):
    assert client.post("/routes", json=ROUTES_BODY).headers["Content-Encoding"] == "gzip"


def test_destination_at_sea_is_outside_the_region(client):
    response = client.post("/routes", json={**ROUTES_BODY, "destination": {"lat": 36, "lng": 13}})

    assert response.json()["noRouteReason"] == "destination_outside_region"


def test_route_from_a_point_to_itself_can_be_scored(client):
    body = {**ROUTES_BODY, "destination": ROUTES_BODY["origin"]}
    geometry = client.post("/routes", json=body).json()["candidates"][0]["geometry"]

    assert client.post("/score", json=build_score_body(geometry)).status_code == 200


@pytest.mark.parametrize(
    ("path", "body", "expected_field"),
    [
        ("/routes", {**ROUTES_BODY, "origin": {"lat": float("nan"), "lng": 14}}, "lat"),
        ("/routes", {**ROUTES_BODY, "origin": {"lat": 37, "lng": 10**400}}, "lng"),
        ("/routes", {**ROUTES_BODY, "vehicle": {**VEHICLE_BODY, "heightM": 9}}, "heightM"),
        ("/routes", {**ROUTES_BODY, "language": "\ud800"}, "language"),
        ("/geocode", {"query": "via \ud83d"}, "query"),
        ("/geocode", {"query": "a" * 201}, "query"),
        ("/score", build_score_body("_p~iF~ps|U_"), "geometry"),
        ("/score", build_score_body("\ud800\0"), "geometry"),
        ("/roads", {**ROADS_BODY, "bounds": {**ROADS_BODY["bounds"], "east": 20}}, "bounds"),
    ],
)
def test_invalid_input_gets_a_422_that_names_the_field(client, path, body, expected_field):
    response = client.post(path, content=json.dumps(body), headers=JSON_HEADERS)

    assert response.status_code == 422
    assert response.json()["detail"][0]["loc"][-1] == expected_field


def test_server_without_a_dataset_says_how_to_import_one(start_client):
    response = start_client().post("/routes", json=ROUTES_BODY)

    assert response.status_code == 503
    assert "roads:import" in response.json()["detail"]


def test_server_becomes_healthy_after_the_first_import(start_client, engine):
    client = start_client()
    assert client.get("/health").status_code == 503

    run_transaction(engine, activate_town)

    assert wait_until(lambda: client.get("/health").is_success)
