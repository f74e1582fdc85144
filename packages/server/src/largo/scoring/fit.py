"""Whether a vehicle may use an edge. One-way rules and corners are not part of it."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import (
    RestrictionBasis,
    RestrictionKind,
    RestrictionRule,
    Restrictions,
)
from largo.road_graph.ranges import expand_ranges
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.model import ScoringModel
from largo.scoring.widths import ALL_SEGMENTS, TOLERANCE, SegmentSelection, is_at_most

CLOSURE_KINDS = (RestrictionKind.ACCESS, RestrictionKind.ZONE)
PHYSICAL_BASES = (RestrictionBasis.MAPPED, RestrictionBasis.MEASURED)


class Fit(IntEnum):
    """The effect of one restriction on a vehicle, from the least to the most severe."""

    OPEN = 0
    DESTINATION_ONLY = 1
    MARGINAL = 2
    CLOSED = 3
    BARRIER = 4
    BLOCKED = 5


@dataclass(frozen=True)
class EdgeFit:
    """One element per edge. Several flags can hold at once."""

    # The vehicle exceeds a limit or a gap. No route uses the edge.
    is_blocked: BoolArray
    has_barrier: BoolArray
    # An access rule or a zone keeps every visitor out.
    is_closed: BoolArray
    is_destination_only: BoolArray
    # A last resort: too little margin, a pinch, or a ban on motorhomes.
    is_marginal: BoolArray


def compute_edge_fit(
    context: ScoringContext, vehicle: VehicleDimensions, edges: IntArray | None = None
) -> EdgeFit:
    """Return the fit of edges, or of every edge of the graph if edges is None."""
    restrictions = context.graph.network.restrictions
    if edges is None:
        by_segment = check_segment_widths(context, vehicle, ALL_SEGMENTS)
        is_blocked, is_marginal = (np.column_stack([flags, flags]).ravel() for flags in by_segment)
        positions, rule_indices = restrictions.edge, restrictions.rule_index
    else:
        is_blocked, is_marginal = check_segment_widths(context, vehicle, edges >> 1)
        positions, rule_indices = find_edge_rules(restrictions, edges)

    fits = _classify_rules(context, vehicle, rule_indices)
    has_barrier, is_closed, is_destination_only = np.zeros((3, len(is_blocked)), dtype=np.bool_)
    is_blocked[positions[fits == Fit.BLOCKED]] = True
    has_barrier[positions[fits == Fit.BARRIER]] = True
    is_closed[positions[fits == Fit.CLOSED]] = True
    is_destination_only[positions[fits == Fit.DESTINATION_ONLY]] = True
    is_marginal[positions[fits == Fit.MARGINAL]] = True
    return EdgeFit(is_blocked, has_barrier, is_closed, is_destination_only, is_marginal)


def find_edge_rules(restrictions: Restrictions, edges: IntArray) -> tuple[IntArray, IntArray]:
    """Return one row per rule on edges: the position in edges, and the index of the rule."""
    # With another dtype, searchsorted would convert the whole column.
    keys = edges.astype(restrictions.edge.dtype)
    positions, rows = expand_ranges(
        restrictions.edge.searchsorted(keys), restrictions.edge.searchsorted(keys, side="right")
    )
    return positions, restrictions.rule_index[rows]


def classify_rule(rule: RestrictionRule, vehicle: VehicleDimensions, model: ScoringModel) -> Fit:
    if rule.kind is RestrictionKind.WIDTH and rule.basis in PHYSICAL_BASES:
        is_blocked, is_marginal = _check_gaps(np.array(rule.value, dtype=float), vehicle, model)
        return Fit.BLOCKED if is_blocked else Fit.MARGINAL if is_marginal else Fit.OPEN
    if rule.kind in CLOSURE_KINDS:
        fit = Fit.CLOSED
    elif rule.kind is RestrictionKind.BARRIER:
        fit = Fit.BARRIER
    elif rule.kind is RestrictionKind.MOTORHOME and vehicle.height_m > model.motorhome_height_m:
        fit = Fit.MARGINAL
    elif _exceeds_limit(rule, vehicle):
        fit = Fit.BLOCKED
    else:
        return Fit.OPEN
    return Fit.DESTINATION_ONLY if rule.exempts_destination else fit


def check_segment_widths(
    context: ScoringContext, vehicle: VehicleDimensions, selection: SegmentSelection
) -> tuple[BoolArray, BoolArray]:
    """Return which segments are blocked by their width, and which are marginal or blocked."""
    segments = context.graph.segments
    gaps_m = np.fmin(segments.mapped_width_m[selection], segments.clearance_m[selection])
    is_blocked, is_marginal = _check_gaps(gaps_m, vehicle, context.model)
    _, is_pinched = _check_gaps(segments.pinch_width_m[selection], vehicle, context.model)
    return is_blocked, is_marginal | is_pinched


def _check_gaps(
    gaps_m: FloatArray, vehicle: VehicleDimensions, model: ScoringModel
) -> tuple[BoolArray, BoolArray]:
    """Return which mapped or measured gaps block the vehicle, and which leave too little margin."""
    return (
        is_at_most(gaps_m, vehicle.width_mirrors_m),
        is_at_most(gaps_m, vehicle.width_mirrors_m + model.narrow_margin_m),
    )


def _classify_rules(
    context: ScoringContext, vehicle: VehicleDimensions, rule_indices: IntArray
) -> IntArray:
    rules = context.graph.network.restrictions.rules
    fit_by_rule = np.zeros(len(rules), dtype=np.uint8)
    for index in np.flatnonzero(np.bincount(rule_indices)).tolist():
        fit_by_rule[index] = classify_rule(rules[index], vehicle, context.model)
    return fit_by_rule[rule_indices]


def _exceeds_limit(rule: RestrictionRule, vehicle: VehicleDimensions) -> bool:
    """False for a length limit, since a vehicle has no length, and for an unreadable value."""
    size = {
        RestrictionKind.WIDTH: vehicle.width_mirrors_m,
        RestrictionKind.HEIGHT: vehicle.height_m,
        RestrictionKind.WEIGHT: vehicle.weight_t,
    }.get(rule.kind)
    return size is not None and rule.value is not None and size > rule.value + TOLERANCE
