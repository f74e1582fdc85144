"""The mapped or measured difficulties of a route, which guidance announces."""

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import RestrictionKind
from largo.routing import costs
from largo.routing.path import RoutePath
from largo.routing.router import Router
from largo.routing.schemas import Hazard, HazardKind
from largo.scoring.fit import Fit
from largo.scoring.restrictions import list_edge_rules
from largo.scoring.segment_score import find_reasons


def find_hazards(
    router: Router, path: RoutePath, flags: IntArray, turn_kinds: IntArray
) -> list[Hazard]:
    """flags has one element per edge of path, and turn_kinds one per turn between them."""
    reasons = find_reasons(router.context, router.vehicle, path.edges >> 1)
    marginal_widths_m = _find_marginal_widths_m(router, path.edges, flags)
    edges_by_kind: dict[HazardKind, BoolArray] = {
        "narrow": np.isfinite(marginal_widths_m) | (flags & costs.CONFINED != 0),
        "hairpin": reasons["hairpin"],
        "tight_bend": reasons["tight_bend"] & ~reasons["hairpin"],
        "steep": reasons["steep"],
    }
    hazards = [
        _describe_run(router, path, kind, run, marginal_widths_m[run])
        for kind, has_hazard in edges_by_kind.items()
        for run in _find_runs(has_hazard)
    ]
    corners = np.flatnonzero(turn_kinds == costs.MARGINAL_TURN) + 1
    hazards += [_describe_corner(router, path, position) for position in corners.tolist()]
    return sorted(hazards, key=lambda hazard: hazard.from_idx)


def _find_marginal_widths_m(router: Router, edges: IntArray, flags: IntArray) -> FloatArray:
    """Return, per edge, the width of the road or gateway that makes it marginal, or infinity."""
    widths_m = np.full(len(edges), np.inf)
    if (flags & costs.MARGINAL).any():
        for position, rule, fit in list_edge_rules(router.context, router.vehicle, edges):
            if fit is Fit.MARGINAL and rule.kind is RestrictionKind.WIDTH and rule.value:
                widths_m[position] = min(widths_m[position], rule.value)
    return widths_m


def _find_runs(is_set: BoolArray) -> list[slice]:
    runs: list[slice] = []
    for position in is_set.nonzero()[0].tolist():
        start = runs.pop().start if runs and runs[-1].stop == position else position
        runs.append(slice(start, position + 1))
    return runs


def _describe_run(
    router: Router, path: RoutePath, kind: HazardKind, run: slice, marginal_widths_m: FloatArray
) -> Hazard:
    table, segments = router.graph.segments, path.edges[run] >> 1
    width_m = gradient_percent = None
    if kind == "narrow":
        columns = (table.mapped_width_m, table.clearance_m, table.pinch_width_m)
        widths_m = np.concatenate([marginal_widths_m, *(column[segments] for column in columns)])
        width_m = round(float(np.fmin.reduce(widths_m)), 2)
    elif kind == "steep":
        gradient_percent = round(float(table.gradient_percent[segments].max()))
    return Hazard(
        kind=kind,
        from_idx=int(path.vertex_indices[run.start]),
        to_idx=int(path.vertex_indices[run.stop]),
        street_name=table.street_name[segments[0]],
        width_m=width_m,
        gradient_percent=gradient_percent,
        is_marginal=kind == "narrow" and bool(np.isfinite(marginal_widths_m).any()),
    )


def _describe_corner(router: Router, path: RoutePath, position: int) -> Hazard:
    """position is that of the edge after the corner."""
    index = int(path.vertex_indices[position])
    return Hazard(
        kind="tight_bend",
        from_idx=index,
        to_idx=index + 1,
        street_name=router.graph.segments.street_name[path.edges[position] >> 1],
        width_m=None,
        gradient_percent=None,
        is_marginal=True,
    )
