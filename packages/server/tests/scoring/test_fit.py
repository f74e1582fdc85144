from dataclasses import asdict

import numpy as np
import pytest

from largo.scoring.fit import compute_edge_fit
from largo.scoring.restrictions import list_edge_rules
from tests.builders import MOTORHOME, SUV, build_vehicle
from tests.scoring.builders import add_walls, build_context, build_street


def list_fit_flags(document, vehicle):
    fit = compute_edge_fit(build_context(document), vehicle)
    return [name for name, flags in asdict(fit).items() if flags.any()]


@pytest.mark.parametrize("tags", [{"maxwidth": "2.7"}, {"maxheight": "3.1"}, {"maxweight": "3.5"}])
def test_vehicle_at_a_legal_limit_passes(tags):
    assert list_fit_flags(build_street(tags), MOTORHOME) == []


@pytest.mark.parametrize(
    "tags", [{"maxwidth": "2.69"}, {"maxheight": "3.09"}, {"maxweight": "3.49"}]
)
def test_vehicle_over_a_legal_limit_is_blocked(tags):
    assert list_fit_flags(build_street(tags), MOTORHOME) == ["is_blocked"]


@pytest.mark.parametrize(
    ("width", "expected_flags"),
    [
        ("2.2", ["is_blocked", "is_marginal"]),
        ("2.21", ["is_marginal"]),
        ("2.5", ["is_marginal"]),
        ("2.51", []),
    ],
)
def test_mapped_width_sets_the_fit(width, expected_flags):
    assert list_fit_flags(build_street(width=width), SUV) == expected_flags


def test_measured_gap_blocks_despite_a_wider_tag():
    document = add_walls(build_street(width="6"), gap_m=2.5)

    assert "is_blocked" in list_fit_flags(document, MOTORHOME)


def test_pinch_too_short_to_block_is_marginal():
    document = add_walls(add_walls(build_street(), gap_m=3.6), gap_m=2.5, west=50, east=51.4)

    assert list_fit_flags(document, MOTORHOME) == ["is_marginal"]


def test_estimated_width_never_restricts():
    assert list_fit_flags(build_street(lanes="1"), build_vehicle(width_mirrors_m=3.0)) == []


@pytest.mark.parametrize(("height_m", "expected_flags"), [(2.5, []), (2.6, ["is_marginal"])])
def test_motorhome_ban_binds_a_vehicle_over_250_cm(height_m, expected_flags):
    document = build_street(motorhome="no")

    assert list_fit_flags(document, build_vehicle(height_m=height_m)) == expected_flags


def test_private_road_is_closed():
    assert list_fit_flags(build_street(access="private"), SUV) == ["is_closed"]


def test_bollard_is_a_barrier():
    document = build_street(points=[(0, 0), (50, 0), (100, 0)])
    document.add_node((50, 0), {"barrier": "bollard"})

    assert list_fit_flags(document, SUV) == ["has_barrier"]


@pytest.mark.parametrize(("weight_t", "expected_flags"), [(3.5, []), (5, ["is_destination_only"])])
def test_limit_that_exempts_destinations_restricts_only_heavier_vehicles(weight_t, expected_flags):
    document = build_street({"maxweight": "3.5", "maxweight:conditional": "none @ destination"})

    assert list_fit_flags(document, build_vehicle(weight_t=weight_t)) == expected_flags


def test_fit_of_selected_edges_follows_their_order():
    context = build_context(build_street({"maxheight:forward": "2.8"}))

    fit = compute_edge_fit(context, MOTORHOME, np.array([1, 0, 0]))

    assert fit.is_blocked.tolist() == [False, True, True]


def test_rules_are_listed_by_severity():
    context = build_context(
        build_street(width="2.9", access="private", maxheight="3", maxweight="7")
    )

    edge_rules = list_edge_rules(context, MOTORHOME, np.array([0]))

    assert [entry.rule.kind for entry in edge_rules] == ["height", "access", "width", "weight"]
