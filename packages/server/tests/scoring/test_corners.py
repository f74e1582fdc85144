import math

import numpy as np
import pytest

from largo.scoring.corners import build_corners, compute_corner_fit, find_u_turn_edges
from largo.scoring.swept_path import compute_exit_widths_m
from tests.builders import CITY_CAR, MOTORHOME, SUV, add_road, build_vehicle
from tests.scoring.builders import STREET, build_context, build_street, score_route


def build_corner(angle_deg, entry_tags, exit_tags):
    angle_rad = math.radians(angle_deg)
    exit_point = (100 + 100 * math.cos(angle_rad), 100 * math.sin(angle_rad))
    document = build_street(entry_tags)
    add_road(document, [STREET[-1], exit_point], exit_tags)
    # A straight continuation makes the corner a junction rather than a bend of one road.
    add_road(document, [STREET[-1], (200, 0)])
    return document, [*STREET, exit_point]


def check_corner(vehicle, angle_deg, entry_tags, exit_tags):
    document, _ = build_corner(angle_deg, entry_tags, exit_tags)
    corners = build_corners(build_context(document), np.array([0]), np.array([2]))
    fit = compute_corner_fit(corners, vehicle)
    return "marginal" if fit.is_marginal[0] else "tight" if fit.is_tight[0] else "fits"


@pytest.mark.parametrize(
    ("vehicle", "angle_deg", "entry_width", "exit_width", "expected"),
    [
        (CITY_CAR, 90, "3.5", "3.5", "fits"),
        (MOTORHOME, 90, "3.5", "3.5", "marginal"),
        (MOTORHOME, -90, "3.5", "3.5", "marginal"),
        (MOTORHOME, 90, "5", "5", "fits"),
        (MOTORHOME, 90, "9", "3.5", "fits"),
        (MOTORHOME, 20, "3.1", "3.1", "fits"),
        (build_vehicle(turning_circle_m=14), 160, "3.5", "3.5", "marginal"),
        (build_vehicle(turning_circle_m=14), 160, "8", "8", "fits"),
    ],
)
def test_corner_depends_on_both_widths_the_angle_and_the_vehicle(
    vehicle, angle_deg, entry_width, exit_width, expected
):
    assert (
        check_corner(vehicle, angle_deg, {"width": entry_width}, {"width": exit_width}) == expected
    )


@pytest.mark.parametrize("tags", [{}, {"oneway": "yes"}, {"highway": "service"}])
def test_motorhome_takes_a_right_angle_between_untagged_streets(tags):
    assert check_corner(MOTORHOME, 90, tags, tags) == "fits"


def test_estimated_width_makes_a_corner_tight_but_not_marginal():
    assert check_corner(MOTORHOME, 160, {"width": "3.5"}, {}) == "tight"


def test_tight_corner_is_reported_on_the_exit_segment():
    document, points = build_corner(160, {"width": "3.5"}, {"width": "3.5"})

    entry, exit_segment = score_route(document, points, build_vehicle(turning_circle_m=14)).segments

    assert exit_segment.reasons == [*entry.reasons, "tight_bend"]
    assert exit_segment.score == entry.score - 30


@pytest.mark.parametrize(
    ("vehicle", "width", "expected"),
    [
        (CITY_CAR, "4", False),
        (CITY_CAR, "7", True),
        (MOTORHOME, "7", False),
        (MOTORHOME, "10", True),
    ],
)
def test_u_turn_needs_room_for_a_three_point_turn(vehicle, width, expected):
    context = build_context(build_street(width=width))

    assert find_u_turn_edges(context, vehicle).tolist() == [expected, expected]


def test_swept_path_agrees_with_the_standard_parking_bay():
    """A compact car's body enters a bay of about 2.5 m from a 6 m aisle in one sweep."""
    body = build_vehicle(width_mirrors_m=1.8, turning_circle_m=10.9)

    [[exit_width_m]] = compute_exit_widths_m(body, np.array([90.0]), np.array([6.0]))

    assert exit_width_m == pytest.approx(2.5, abs=0.1)


@pytest.mark.parametrize("dimensions", [{"width_mirrors_m": 2.5}, {"turning_circle_m": 16}])
def test_larger_vehicle_never_needs_a_narrower_exit(dimensions):
    angles_deg, entry_widths_m = np.arange(30.0, 181, 10), np.arange(3.0, 12, 0.5)

    smaller_m = compute_exit_widths_m(SUV, angles_deg, entry_widths_m)
    larger_m = compute_exit_widths_m(build_vehicle(**dimensions), angles_deg, entry_widths_m)

    assert (larger_m >= smaller_m - 1e-3).all()
