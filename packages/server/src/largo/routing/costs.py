"""The properties of states and turns for one vehicle, and the cost functions over them."""

from typing import NamedTuple

import numpy as np
from numba.extending import register_jitable

from largo.arrays import FloatArray, IntArray

# State flags. The first five are the scorer's fit of the edge.
BLOCKED = 1
BARRIER = 2
CLOSED = 4
MARGINAL = 8
DESTINATION_ONLY = 16
AVOIDED = 32
MINOR_ROAD = 64
# Too narrow to reverse along.
CONFINED = 128
# Destination-only because of a size limit, which never admits traffic to the roads behind it.
LOCAL_LIMIT = 256
# A closed driveway, track or pedestrian street, which no driver would take for a through road.
PRIVATE_WAY = 512
# Marginal, and no wider than the vehicle at one point. Only the sole way out passes it.
PINCHED = 1024
IMPASSABLE = BLOCKED | BARRIER | PINCHED | AVOIDED

# Turn kinds, in the order of the fields of TurnCosts.
PLAIN_TURN, TIGHT_TURN, U_TURN, CARRIAGEWAY_REVERSAL, MARGINAL_TURN, IMPOSSIBLE_TURN = range(6)

# A state with one of penalised_flags costs this much, plus a multiple of its usual cost.
PENALTY_S = 600.0
PENALTY_FACTOR = 10.0


class Profile(NamedTuple):
    """The search graph as one vehicle with one set of preferences meets it."""

    # Per state.
    flags: IntArray
    durations_s: FloatArray
    # The length, weighted by how far the score is below 100.
    discomforts_m: FloatArray
    # Per turn.
    turn_kinds: IntArray
    turn_delays_s: IntArray


class TurnCosts(NamedTuple):
    """Seconds that are added to the delay of a turn, indexed by its kind."""

    plain: float = 0.0
    tight: float = 45.0
    u_turn: float = 120.0
    carriageway_reversal: float = 400.0
    marginal: float = np.inf
    impossible: float = np.inf


class CostFunction(NamedTuple):
    """Costs are in seconds, and never less than the duration, as the landmarks require."""

    forbidden_flags: int
    penalised_flags: int = 0
    # States with these flags may form only an unbroken run at the start or the end of a path.
    end_only_flags: int = LOCAL_LIMIT
    # For leaving destination-only roads, so that a path crosses them only if an end lies behind.
    transit_cost_s: float = 100_000.0
    discomfort_weight_s_per_m: float = 0.0
    minor_road_factor: float = 1.0
    turn_costs: TurnCosts = TurnCosts()


STRICT = CostFunction(IMPASSABLE | CLOSED | MARGINAL)
RELAXED = CostFunction(IMPASSABLE | CLOSED, MARGINAL, turn_costs=TurnCosts(marginal=PENALTY_S))


@register_jitable
def compute_state_cost(
    cost_function: CostFunction, flags: int, duration_s: float, discomfort_m: float
) -> float:
    """The result is finite: the caller applies forbidden_flags."""
    factor = cost_function.minor_road_factor if flags & MINOR_ROAD else 1.0
    cost = factor * duration_s + cost_function.discomfort_weight_s_per_m * discomfort_m
    if flags & cost_function.penalised_flags:
        return PENALTY_S + PENALTY_FACTOR * cost
    return cost


@register_jitable
def get_forbidden_flags(cost_function: CostFunction, current_flags: int) -> int:
    """Return the flags that bar a search from a state, coming from one with current_flags."""
    return cost_function.forbidden_flags | (cost_function.end_only_flags & ~current_flags)
