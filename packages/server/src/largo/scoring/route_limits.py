"""The limits along a route, and which of them exclude it."""

from dataclasses import dataclass
from typing import Literal, cast

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.network import RestrictionBasis, RestrictionKind
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.fit import Fit
from largo.scoring.restrictions import EdgeRule, describe_rule, list_edge_rules
from largo.scoring.schemas import AppliedLimit, Dimension

DIMENSION_KINDS = (RestrictionKind.WIDTH, RestrictionKind.HEIGHT, RestrictionKind.WEIGHT)
UNCERTAIN_BASES = (RestrictionBasis.ASSUMED, RestrictionBasis.UNREADABLE)


@dataclass(frozen=True)
class RouteLimits:
    # In driving order. A limit that repeats along a street appears once.
    limits: list[AppliedLimit]
    # By position in the route's edges.
    exceeded_dimensions: dict[int, Dimension]


def find_route_limits(
    context: ScoringContext, vehicle: VehicleDimensions, edges: IntArray
) -> RouteLimits:
    edge_rules = list_edge_rules(context, vehicle, edges)
    transit_positions = _find_transit_positions(edge_rules, len(edges))
    limits = {}
    exceeded_dimensions: dict[int, Dimension] = {}
    for edge_rule in edge_rules:
        position, rule, fit = edge_rule
        if rule.kind is RestrictionKind.MOTORHOME and fit is Fit.OPEN:
            continue
        status = _get_status(edge_rule, is_in_transit=position in transit_positions)
        if status == "exceeded":
            exceeded_dimensions.setdefault(position, cast(Dimension, rule.kind.value))
        edge = int(edges[position])
        key = (rule, status, context.graph.segments.street_name[edge >> 1])
        if key not in limits:
            restriction = describe_rule(context.graph, edge, rule)
            limits[key] = AppliedLimit(**dict(restriction), status=status)
    return RouteLimits(list(limits.values()), exceeded_dimensions)


def _find_transit_positions(edge_rules: list[EdgeRule], edge_count: int) -> range:
    """Return the positions from the first unrestricted edge of the route to the last."""
    is_open = np.ones(edge_count, dtype=np.bool_)
    is_open[[position for position, _, fit in edge_rules if fit is not Fit.OPEN]] = False
    open_positions = np.flatnonzero(is_open)
    return range(open_positions[0], open_positions[-1]) if len(open_positions) else range(0)


def _get_status(edge_rule: EdgeRule, is_in_transit: bool) -> Literal["passed", "exceeded", "check"]:
    _, rule, fit = edge_rule
    if rule.kind not in DIMENSION_KINDS:
        return "check"
    if fit is Fit.BLOCKED or (fit is Fit.DESTINATION_ONLY and is_in_transit):
        return "exceeded"
    return "passed" if fit is Fit.OPEN and rule.basis not in UNCERTAIN_BASES else "check"
