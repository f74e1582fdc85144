"""Valid polylines and points near roads, which a generator that reads OpenAPI never finds."""

import hypothesis
import polyline
from hypothesis import strategies

from tests.builders import build_position
from tests.service_builders import VEHICLE_BODY, build_score_body

OFFSETS_M = strategies.integers(-100, 700)
TOWN_POSITIONS = strategies.tuples(OFFSETS_M, OFFSETS_M).map(build_position)
TOWN_POINTS = TOWN_POSITIONS.map(lambda position: (position.lat, position.lng))
WORLD_POINTS = strategies.tuples(strategies.floats(-90, 90), strategies.floats(-180, 180))

limit_examples = hypothesis.settings(max_examples=40)


@limit_examples
@hypothesis.given(points=strategies.lists(TOWN_POINTS | WORLD_POINTS, min_size=2, max_size=6))
def test_any_well_formed_polyline_is_scored(shared_deployment, points):
    body = build_score_body(polyline.encode(points, precision=6))

    assert shared_deployment.client.post("/score", json=body).status_code == 200


@limit_examples
@hypothesis.given(origin=TOWN_POSITIONS, destination=TOWN_POSITIONS)
def test_any_trip_in_the_town_is_answered(shared_deployment, origin, destination):
    body = {"origin": dict(origin), "destination": dict(destination), "vehicle": VEHICLE_BODY}

    assert shared_deployment.client.post("/routes", json=body).status_code == 200
