"""Descriptions of the limits, gaps and closures on an edge."""

from typing import NamedTuple

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.network import RestrictionBasis, RestrictionKind, RestrictionRule
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.fit import Fit, check_segment_widths, classify_rule, find_edge_rules
from largo.scoring.schemas import Restriction


class EdgeRule(NamedTuple):
    # The index in the list of edges that was examined.
    position: int
    rule: RestrictionRule
    fit: Fit


def list_edge_rules(
    context: ScoringContext, vehicle: VehicleDimensions, edges: IntArray
) -> list[EdgeRule]:
    """Return the rules and narrow gaps on edges, by position and then the most severe first."""
    restrictions = context.graph.network.restrictions
    positions, rule_indices = find_edge_rules(restrictions, edges)
    rules = [restrictions.rules[index] for index in rule_indices.tolist()]
    edge_rules = [
        EdgeRule(position, rule, classify_rule(rule, vehicle, context.model))
        for position, rule in zip(positions.tolist(), rules, strict=True)
    ]
    edge_rules += _list_narrow_gaps(context, vehicle, edges >> 1)
    return sorted(edge_rules, key=lambda edge_rule: (edge_rule.position, -edge_rule.fit))


def describe_rule(graph: RoadGraph, edge: int, rule: RestrictionRule) -> Restriction:
    vertices = graph.get_edge_vertices(edge)
    middle = (vertices[(len(vertices) - 1) // 2] + vertices[len(vertices) // 2]) // 2
    lng, lat = (middle / MICRODEGREES_PER_DEGREE).tolist()
    return Restriction(
        kind=rule.kind,
        basis=rule.basis,
        value=None if rule.value is None else round(rule.value, 2),
        raw_value=rule.raw_value,
        condition=rule.condition,
        name=rule.name,
        street_name=graph.segments.street_name[edge >> 1],
        segment_id=graph.format_segment_ids(np.array([edge >> 1]))[0],
        location=(lng, lat),
    )


def _list_narrow_gaps(
    context: ScoringContext, vehicle: VehicleDimensions, indices: IntArray
) -> list[EdgeRule]:
    """Return one gap for each segment that is blocked or marginal by its width."""
    segments = context.graph.segments
    is_blocked, is_marginal = check_segment_widths(context, vehicle, indices)
    gaps = []
    for position in np.flatnonzero(is_marginal).tolist():
        segment = indices[position]
        measured_m = segments.clearance_m[segment]
        if not is_blocked[position]:
            measured_m = np.fmin(measured_m, segments.pinch_width_m[segment])
        gap_m = np.fmin(segments.mapped_width_m[segment], measured_m)
        basis = RestrictionBasis.MEASURED if gap_m == measured_m else RestrictionBasis.MAPPED
        rule = RestrictionRule(RestrictionKind.WIDTH, basis, float(gap_m))
        gaps.append(EdgeRule(position, rule, Fit.BLOCKED if is_blocked[position] else Fit.MARGINAL))
    return gaps
