"""How long a vehicle takes for segments and turns."""

import numpy as np

from largo.arrays import FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.network import RoadClass, Segments
from largo.routing.costs import CARRIAGEWAY_REVERSAL, IMPOSSIBLE_TURN, PLAIN_TURN, TurnCosts
from largo.routing.turn_table import count_junction_arms
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext

KMH_PER_M_PER_S = 3.6
# Speed falls in proportion to the margin beside the vehicle, to a share of the segment's speed.
FULL_SPEED_MARGIN_M = 1.5
MIN_SPEED_SHARE = 0.5
# A vehicle above either size is driven more slowly on fast roads.
LARGE_VEHICLE_HEIGHT_M = 2.5
LARGE_VEHICLE_WEIGHT_T = 3.5
LARGE_VEHICLE_SPEED_KMH = 100

MIN_DELAYED_ANGLE_DEG = 30
RIGHT_ANGLE_DELAY_S = 5
GIVE_WAY_DELAY_S = 2
# The turn from one carriageway back into the other, where they merge.
MIN_REVERSAL_ANGLE_DEG = 140
# The part of a turn's cost that counts as travel time.
MANEUVER_DURATIONS_S = np.array(
    TurnCosts(tight=15, u_turn=25, carriageway_reversal=15, marginal=45)
)


def compute_min_durations_s(segments: Segments) -> FloatArray:
    """Return, per segment, a duration that no vehicle beats."""
    return (segments.length_m * KMH_PER_M_PER_S / segments.speed_kmh).astype(np.float32)


def compute_speed_shares(context: ScoringContext, vehicle: VehicleDimensions) -> FloatArray:
    """Return the vehicle's speed on each segment as a share, at most 1, of the segment's speed."""
    margins_m = context.width_m - vehicle.width_mirrors_m
    shares = MIN_SPEED_SHARE + margins_m * ((1 - MIN_SPEED_SHARE) / FULL_SPEED_MARGIN_M)
    if vehicle.height_m > LARGE_VEHICLE_HEIGHT_M or vehicle.weight_t > LARGE_VEHICLE_WEIGHT_T:
        shares = np.minimum(shares, LARGE_VEHICLE_SPEED_KMH / context.graph.segments.speed_kmh)
    return np.asarray(shares.clip(MIN_SPEED_SHARE, 1), dtype=np.float32)


def classify_turns(
    graph: RoadGraph, from_edges: IntArray, to_edges: IntArray
) -> tuple[IntArray, IntArray]:
    """Return each turn's kind and delay in seconds. A vehicle's profile permits the U-turns."""
    segments = graph.segments
    angles_deg = np.abs(graph.compute_turn_angles_deg(from_edges, to_edges))
    is_junction = count_junction_arms(graph)[graph.edge_end_junction[from_edges]] > 2
    is_one_way = ~graph.is_edge_allowed[from_edges ^ 1] & ~graph.is_edge_allowed[to_edges ^ 1]

    kinds = np.full(len(from_edges), PLAIN_TURN, dtype=np.uint8)
    kinds[is_junction & is_one_way & (angles_deg >= MIN_REVERSAL_ANGLE_DEG)] = CARRIAGEWAY_REVERSAL
    kinds[to_edges == from_edges ^ 1] = IMPOSSIBLE_TURN

    is_minor = segments.road_class > RoadClass.TERTIARY
    is_turning = (angles_deg >= MIN_DELAYED_ANGLE_DEG) & ~segments.is_roundabout[from_edges >> 1]
    gives_way = is_minor[from_edges >> 1] & ~is_minor[to_edges >> 1]
    delays_s = np.rint(is_turning * angles_deg * (RIGHT_ANGLE_DELAY_S / 90)).astype(np.uint8)
    delays_s[gives_way] += GIVE_WAY_DELAY_S
    return kinds, delays_s * is_junction
