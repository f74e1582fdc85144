import pytest
from fastapi.testclient import TestClient

from dev import preview_router
from largo.api.app import create_app
from largo.updates.roads import RoadSources, import_roads
from tests.service_builders import ROADS_BODY, run_transaction, write_town_extract


@pytest.fixture
def extract_path(engine, tmp_path):
    path = write_town_extract(tmp_path)
    run_transaction(engine, import_roads, RoadSources([path]))
    return path


def request_layers(settings):
    app = create_app(settings)
    app.include_router(preview_router.router)
    with TestClient(app) as client:
        response = client.post("/dev/base-map", json={**ROADS_BODY["bounds"], "zoom": 16})
    return {feature["properties"]["layer"] for feature in response.json()["features"]}


def test_extract_without_buildings_has_a_base_map(settings, extract_path):
    assert request_layers(settings) == {"place", "road"}


def test_base_map_of_a_deleted_extract_has_only_town_labels(settings, extract_path):
    extract_path.unlink()

    assert request_layers(settings) == {"place"}
