import numpy as np
import pytest

from largo.scoring.corners import build_corners, compute_corner_fit
from tests.builders import CITY_CAR, MOTORHOME, add_building, build_network
from tests.scoring.builders import build_context, build_street

SHARP_CORNER = [(0, 0), (50, 0), (50, 50)]
ROUNDED_CORNER = [(0, 0), (49, 0), (49.7, 0.3), (50, 1), (50, 50)]


def build_walled_street(points):
    """The walls are 3.5 m apart on both sides of the corner."""
    document = build_street(points=points)
    add_building(document, 0, 1.75, 48.25, 50)
    add_building(document, 0, -10, 60, -1.75)
    add_building(document, 51.75, -1.75, 60, 50)
    return document


@pytest.mark.parametrize("points", [SHARP_CORNER, ROUNDED_CORNER], ids=["sharp", "rounded"])
@pytest.mark.parametrize(("vehicle", "expected"), [(MOTORHOME, True), (CITY_CAR, False)])
def test_corner_inside_a_walled_way_is_marginal_for_a_large_vehicle(points, vehicle, expected):
    context = build_context(build_walled_street(points))

    corners = build_corners(context, np.array([0]), np.array([2]))

    assert compute_corner_fit(corners, vehicle).is_marginal.tolist() == [expected]


def test_corner_without_a_wall_does_not_split_the_way():
    assert len(build_network(build_street(points=SHARP_CORNER)).segments.way_id) == 1


def test_misplaced_vertex_does_not_split_the_way():
    document = build_walled_street([(0, 0), (20, 0), (20.1, 0.5), (40, 0)])

    assert len(build_network(document).segments.way_id) == 1
