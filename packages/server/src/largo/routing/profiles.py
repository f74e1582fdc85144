"""Applies the scorer's rules for one vehicle to every state and turn."""

from threading import Lock

import numpy as np
from cachetools import LRUCache

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.network import RoadClass
from largo.routing import costs
from largo.routing.costs import Profile
from largo.routing.durations import compute_speed_shares
from largo.routing.search_graph import SearchGraph
from largo.routing.turn_table import list_edge_states
from largo.schemas import Preferences, VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.corners import Corners, compute_corner_fit, find_u_turn_edges
from largo.scoring.fit import compute_edge_fit
from largo.scoring.segment_score import MAX_SCORE, compute_search_scores
from largo.scoring.widths import is_at_most

MAX_CACHED_PROFILE_COUNT = 16
# A profile takes about 13 bytes per state, so a large dataset caches fewer.
MAX_CACHED_STATE_COUNT = 6_000_000
# With less than this beside the vehicle, by a mapped or measured width, a road is confined.
CONFINED_MARGIN_M = 1.0
# A route's mean score hides a short tight section, so the search weighs one more heavily.
TIGHT_DISCOMFORT_FACTOR = 4


class ProfileCache:
    """Thread-safe. Holds the most recently used profiles of one scoring context."""

    def __init__(
        self, search_graph: SearchGraph, context: ScoringContext, corners: Corners
    ) -> None:
        self._search_graph = search_graph
        self._context = context
        self._corners = corners
        self._profiles: LRUCache[tuple[VehicleDimensions, Preferences], Profile]
        capacity = MAX_CACHED_STATE_COUNT // len(search_graph.table.state_edges)
        self._profiles = LRUCache(min(max(capacity, 2), MAX_CACHED_PROFILE_COUNT))
        self._lock = Lock()

    def get_profile(self, vehicle: VehicleDimensions, preferences: Preferences) -> Profile:
        key = (vehicle, preferences.model_copy(update={"max_extra_min": 0}))
        with self._lock:
            profile = self._profiles.get(key)
        if profile is None:
            profile = self._build_profile(vehicle, preferences)
            with self._lock:
                self._profiles[key] = profile
        return profile

    def _build_profile(self, vehicle: VehicleDimensions, preferences: Preferences) -> Profile:
        search_graph, context = self._search_graph, self._context
        edges = search_graph.table.state_edges.astype(np.intp)
        segments = edges >> 1
        speed_shares = compute_speed_shares(context, vehicle).take(segments)
        flags = _compute_edge_flags(context, vehicle).take(edges)
        flags |= search_graph.road_class_flags
        limited = search_graph.local_limit_states
        flags[limited[flags[limited] & costs.DESTINATION_ONLY != 0]] |= costs.LOCAL_LIMIT
        return Profile(
            flags=flags,
            durations_s=search_graph.min_durations_s / speed_shares,
            discomforts_m=_compute_discomforts_m(context, vehicle, preferences).take(segments),
            turn_kinds=self._classify_turns(vehicle),
            turn_delays_s=search_graph.turn_delays_s,
        )

    def _classify_turns(self, vehicle: VehicleDimensions) -> IntArray:
        search_graph = self._search_graph
        corner_fit = compute_corner_fit(self._corners, vehicle)
        kinds: IntArray = np.maximum(
            search_graph.turn_kinds, corner_fit.is_tight * np.uint8(costs.TIGHT_TURN)
        )
        np.maximum(kinds, corner_fit.is_marginal * np.uint8(costs.MARGINAL_TURN), out=kinds)
        can_turn = find_u_turn_edges(self._context, vehicle).take(search_graph.u_turn_edges)
        kinds.put(search_graph.u_turns.compress(can_turn), costs.U_TURN)
        return kinds


def avoid_segments(search_graph: SearchGraph, profile: Profile, segment_ids: list[str]) -> Profile:
    """Return profile with the segments marked AVOIDED. An unknown id is ignored."""
    found = map(search_graph.graph.find_segment, segment_ids)
    edges = [2 * segment + side for segment in found if segment is not None for side in (0, 1)]
    if not edges:
        return profile
    _, states = list_edge_states(search_graph.table, np.array(edges))
    flags = profile.flags.copy()
    flags[states] |= costs.AVOIDED
    return profile._replace(flags=flags)


def _compute_edge_flags(context: ScoringContext, vehicle: VehicleDimensions) -> IntArray:
    """Every flag is sparse, so setting it by index is faster than by mask."""
    segments, width_m = context.graph.segments, vehicle.width_mirrors_m
    fit = compute_edge_fit(context, vehicle)
    gaps_m = np.fmin(segments.mapped_width_m, segments.clearance_m)
    closed_edges = np.flatnonzero(fit.is_closed)
    is_private_way = segments.road_class[closed_edges >> 1] >= RoadClass.SERVICE
    flags = np.zeros(context.graph.edge_count, dtype=np.uint16)
    for flag, edges in (
        (costs.BLOCKED, np.flatnonzero(fit.is_blocked)),
        (costs.BARRIER, np.flatnonzero(fit.has_barrier)),
        (costs.CLOSED, closed_edges),
        (costs.MARGINAL, np.flatnonzero(fit.is_marginal)),
        (costs.DESTINATION_ONLY, np.flatnonzero(fit.is_destination_only)),
        (costs.CONFINED, _list_segment_edges(gaps_m < width_m + CONFINED_MARGIN_M)),
        (costs.PRIVATE_WAY, closed_edges[is_private_way]),
        (costs.PINCHED, _list_segment_edges(is_at_most(segments.pinch_width_m, width_m))),
    ):
        flags[edges] |= flag
    return flags


def _list_segment_edges(is_included: BoolArray) -> IntArray:
    forward_edges = 2 * np.flatnonzero(is_included)
    return np.concatenate([forward_edges, forward_edges + 1])


def _compute_discomforts_m(
    context: ScoringContext, vehicle: VehicleDimensions, preferences: Preferences
) -> FloatArray:
    scores = compute_search_scores(context, vehicle, preferences)
    lengths_m = context.graph.segments.length_m.astype(np.float32)
    discomforts_m = lengths_m * (1 - scores / MAX_SCORE)
    discomforts_m[np.flatnonzero(scores < context.model.tight_score)] *= TIGHT_DISCOMFORT_FACTOR
    return discomforts_m
