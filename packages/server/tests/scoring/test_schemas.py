import polyline
import pytest
from pydantic import ValidationError

from largo.scoring.schemas import MAX_POINT_COUNT, RoadsRequest, ScoreRequest
from tests.builders import SUV


def get_first_error(request_class, **fields):
    with pytest.raises(ValidationError) as raised:
        request_class(vehicle=SUV, **fields)
    return raised.value.errors()[0]


@pytest.mark.parametrize(
    "geometry",
    ["", "??", "not a polyline", "????_", "??" * (MAX_POINT_COUNT + 1)],
    ids=["empty", "one point", "text", "truncated", "too many points"],
)
def test_invalid_geometry_is_refused_by_field(geometry):
    error = get_first_error(ScoreRequest, routes=[{"id": "a", "geometry": geometry}])

    assert error["loc"] == ("routes", 0, "geometry")


@pytest.mark.parametrize(("route_count", "step_count"), [(1, 1000), (5, 800)])
def test_routes_over_a_length_limit_are_refused(route_count, step_count):
    geometry = polyline.encode([(37.3, 14.2), (37.34, 14.2)] * (step_count // 2), precision=6)

    error = get_first_error(ScoreRequest, routes=[{"id": "a", "geometry": geometry}] * route_count)

    assert "routes must be at most" in error["msg"]


@pytest.mark.parametrize("change", [{"east": 14.3}, {"east": 13.9}, {"north": 38}, {"north": 36}])
def test_oversized_or_inverted_bounds_are_refused(change):
    bounds = {"west": 14, "south": 37, "east": 14.1, "north": 37.1} | change

    assert get_first_error(RoadsRequest, bounds=bounds)["loc"] == ("bounds",)
