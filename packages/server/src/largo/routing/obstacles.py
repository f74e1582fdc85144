"""Names the restrictions that lengthen a route, or keep a vehicle from its destination."""

from dataclasses import replace

import numpy as np

from largo.arrays import IntArray
from largo.routing import costs
from largo.routing.alternatives import Drive, find_drive
from largo.routing.arrival import Arrival
from largo.routing.costs import CostFunction, TurnCosts
from largo.routing.departure import Departure
from largo.routing.router import Router
from largo.routing.schemas import AvoidedRestriction
from largo.routing.search import Seeds
from largo.scoring.restrictions import describe_rule, list_edge_rules
from largo.scoring.schemas import Restriction

OBSTACLES = costs.BLOCKED | costs.BARRIER | costs.CLOSED | costs.MARGINAL | costs.DESTINATION_ONLY
# A car to which no limit or closure of a through road applies.
UNRESTRICTED = CostFunction(
    forbidden_flags=costs.BARRIER | costs.PRIVATE_WAY | costs.AVOIDED,
    end_only_flags=0,
    transit_cost_s=0.0,
    turn_costs=TurnCosts(marginal=TurnCosts().tight),
)
# Passes as few obstacles as it can, so those that it passes are what is in the way.
FEWEST_OBSTACLES = CostFunction(
    forbidden_flags=costs.AVOIDED,
    penalised_flags=OBSTACLES,
    end_only_flags=0,
    transit_cost_s=0.0,
    turn_costs=costs.RELAXED.turn_costs._replace(impossible=100 * costs.PENALTY_S),
)
MAX_AVOIDED_COUNT = 8


def find_avoided_restrictions(
    router: Router, departure: Departure, arrival: Arrival, fastest: Drive
) -> list[AvoidedRestriction]:
    """Return what an unrestricted car meets between the same ends, once per kind and street."""
    car_profile = router.profile._replace(durations_s=router.search_graph.min_durations_s)
    drive = find_drive(replace(router, profile=car_profile), departure, arrival, UNRESTRICTED)
    states = drive.states[router.profile.flags[drive.states] & OBSTACLES != 0]
    if not len(states):
        return []
    edges = router.table.state_edges[states[~np.isin(states, fastest.states)]]
    edge_rules = list_edge_rules(router.context, router.vehicle, edges)
    edge_rules.sort(key=lambda edge_rule: (-edge_rule.fit, edge_rule.rule.value or 0))

    # The vehicle's lower speed is no part of the cost of a detour.
    delays_s = router.profile.durations_s[fastest.states] - car_profile.durations_s[fastest.states]
    detour_s = fastest.duration_s - float(delays_s @ fastest.shares) - drive.duration_s
    extra_min = max(0, round(detour_s / 60))
    avoided: dict[tuple[str, str | None], AvoidedRestriction] = {}
    for position, rule, _ in edge_rules:
        edge = int(edges[position])
        key = (rule.kind, rule.name or router.graph.segments.street_name[edge >> 1])
        if key not in avoided and len(avoided) < MAX_AVOIDED_COUNT:
            restriction = describe_rule(router.graph, edge, rule)
            avoided[key] = AvoidedRestriction(**dict(restriction), extra_min=extra_min)
    return list(avoided.values())


def find_blocking_restriction(router: Router, sources: Seeds, targets: Seeds) -> Restriction | None:
    """Return the first of the most severe restrictions that lie between sources and targets."""
    path = router.find_path(FEWEST_OBSTACLES, sources, targets)
    if path is None:
        return None
    return _describe_worst_obstacle(router, path.states)


def _describe_worst_obstacle(router: Router, states: IntArray) -> Restriction | None:
    flags = router.profile.flags[states]
    # The scorer ranks a pinch with the marginal roads, but only the pinch stops every pass.
    mask = costs.RELAXED.forbidden_flags if (flags & costs.PINCHED).any() else OBSTACLES
    edges = router.table.state_edges[states[flags & mask != 0]]
    if not len(edges):
        return None
    edge_rules = list_edge_rules(router.context, router.vehicle, edges)
    position, rule, _ = max(edge_rules, key=lambda edge_rule: edge_rule.fit)
    return describe_rule(router.graph, int(edges[position]), rule)
