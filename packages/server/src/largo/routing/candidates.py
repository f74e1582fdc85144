"""Describes a drive as a candidate route: geometry, steps, segments and hazards."""

from hashlib import blake2b
from itertools import starmap

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.polyline import encode_polyline
from largo.routing import costs
from largo.routing.alternatives import Drive
from largo.routing.geometry import trace_edges
from largo.routing.hazards import find_hazards
from largo.routing.path import RoutePath
from largo.routing.router import Router
from largo.routing.schemas import CandidateRoute, CandidateSegment, RouteKind, RouteWarning
from largo.routing.steps.builder import build_steps
from largo.schemas import Language


def build_candidate(
    router: Router, kind: RouteKind, drive: Drive, language: Language
) -> CandidateRoute:
    path, driven = _build_path(router, drive)
    flags = router.profile.flags[drive.states[driven]]
    turn_kinds = drive.turn_kinds[driven.start : driven.stop - 1]
    geometry = encode_polyline(path.vertices)
    steps = build_steps(router.graph, path, language)
    length_m = path.lengths_m.sum()
    major_length_m = path.lengths_m[flags & costs.MINOR_ROAD == 0].sum()
    return CandidateRoute(
        id=f"{kind}-{blake2b(geometry.encode(), digest_size=6).hexdigest()}",
        kind=kind,
        duration_s=sum(step.duration_s for step in steps),
        distance_m=sum(step.distance_m for step in steps),
        geometry=geometry,
        steps=steps,
        major_road_share=round(float(major_length_m / length_m), 4) if length_m else 0,
        segments=_list_segments(router.graph, path),
        hazards=find_hazards(router, path, flags, turn_kinds),
        warnings=_list_warnings(flags, turn_kinds),
    )


def _build_path(router: Router, drive: Drive) -> tuple[RoutePath, slice]:
    """Return the path and its range in drive. It omits an end edge of which nothing is driven."""
    edges = router.table.state_edges[drive.states].astype(np.int64)
    vertices, indices = trace_edges(router.graph, edges, drive.start_fraction, drive.end_fraction)
    if len(vertices) == 1:
        # A line needs two vertices, also when the origin is the destination.
        vertices = vertices.repeat(2, axis=0)
        indices[1:] = 1
    driven = slice(int(indices.searchsorted(1)) - 1, int(indices.searchsorted(indices[-1])))
    path = RoutePath(
        edges=edges[driven],
        lengths_m=(router.graph.segments.length_m[edges >> 1] * drive.shares)[driven],
        durations_s=drive.durations_s[driven],
        vertices=vertices,
        vertex_indices=indices[driven.start : driven.stop + 1],
    )
    return path, driven


def _list_segments(graph: RoadGraph, path: RoutePath) -> list[CandidateSegment]:
    segments, indices = path.edges >> 1, path.vertex_indices.tolist()
    rows = zip(
        graph.format_segment_ids(segments),
        indices[:-1],
        indices[1:],
        graph.segments.street_name[segments].tolist(),
        graph.segments.is_tunnel[segments].tolist(),
        strict=True,
    )
    return list(starmap(CandidateSegment, rows))


def _list_warnings(flags: IntArray, turn_kinds: IntArray) -> list[RouteWarning]:
    warnings: list[RouteWarning] = []
    route_flags = np.bitwise_or.reduce(flags)
    if route_flags & costs.MARGINAL or costs.MARGINAL_TURN in turn_kinds:
        warnings.append("marginal_road")
    if route_flags & costs.CLOSED:
        warnings.append("leaves_closed_zone")
    return warnings
