"""Searches the distinct paths from which the app selects Fastest, Comfort and Main roads."""

from typing import NamedTuple

import numpy as np

from largo.arrays import FloatArray, IntArray
from largo.routing.arrival import Arrival
from largo.routing.costs import CostFunction, TurnCosts
from largo.routing.departure import Departure
from largo.routing.durations import MANEUVER_DURATIONS_S
from largo.routing.router import Router
from largo.routing.schemas import RouteKind
from largo.routing.search import Path
from largo.routing.turn_table import find_turns

# At this weight, 100 m of a road that scores 75 is worth a detour of 50 s.
COMFORT_WEIGHT_S_PER_M = 2.0
# The discomfort of driving a town street. It converts a weight to a factor on turn costs.
TYPICAL_DISCOMFORT_M_PER_S = 1.5
MINOR_ROAD_FACTOR = 3.0
MAX_WEIGHT_REFINEMENTS = 4
MAX_CANDIDATE_COUNT = 5


class Drive(NamedTuple):
    """A path from the departure to the arrival, the way out of an enclave included."""

    states: IntArray
    start_fraction: float
    end_fraction: float
    # Per state: the part of it that is driven, and the duration with the turn that follows.
    shares: FloatArray
    durations_s: FloatArray
    # Between each two states.
    turn_kinds: IntArray
    duration_s: float


def find_alternatives(
    router: Router, departure: Departure, arrival: Arrival, max_extra_s: float
) -> list[tuple[RouteKind, Drive]]:
    """Return distinct drives. The fastest is first, and the most comfortable in time follows."""
    fastest = _build_drive(router, departure, arrival, arrival.fastest_path)
    comfort, *other_comforts = _find_comfort_drives(
        router, departure, arrival, fastest, max_extra_s
    )
    main_function = _scale_turn_costs(arrival.cost_function, MINOR_ROAD_FACTOR)
    main_function = main_function._replace(minor_road_factor=MINOR_ROAD_FACTOR)
    main = find_drive(router, departure, arrival, main_function)

    drives: list[tuple[RouteKind, Drive]] = [("fastest", fastest), ("comfort", comfort)]
    drives.append(("main", main))
    drives.extend(("comfort", drive) for drive in other_comforts)
    distinct: dict[bytes, tuple[RouteKind, Drive]] = {}
    for kind, drive in drives:
        distinct.setdefault(drive.states[drive.shares > 0].tobytes(), (kind, drive))
    return list(distinct.values())[:MAX_CANDIDATE_COUNT]


def find_drive(
    router: Router, departure: Departure, arrival: Arrival, cost_function: CostFunction
) -> Drive:
    """cost_function must permit every path that the cost function of arrival permits."""
    path = router.find_path(cost_function, departure.seeds, arrival.seeds)
    if path is None:
        raise ValueError(f"{cost_function} forbids the path of {arrival.cost_function}")
    return _build_drive(router, departure, arrival, path)


def _find_comfort_drives(
    router: Router, departure: Departure, arrival: Arrival, fastest: Drive, max_extra_s: float
) -> list[Drive]:
    """Return the most comfortable drive within max_extra_s, then the others that were found.

    If the full weight takes too long, the next weight is the one at which the best drive in time
    and the quickest drive over time cost the same. That finds a drive between them, if any is.
    """

    def find_weighted_drive(weight: float) -> Drive:
        factor = 1 + weight * TYPICAL_DISCOMFORT_M_PER_S
        cost_function = _scale_turn_costs(arrival.cost_function, factor)
        cost_function = cost_function._replace(discomfort_weight_s_per_m=weight)
        return find_drive(router, departure, arrival, cost_function)

    max_duration_s = round(fastest.duration_s) + max_extra_s
    in_time, over_time = fastest, find_weighted_drive(COMFORT_WEIGHT_S_PER_M)
    if round(over_time.duration_s) <= max_duration_s:
        return [over_time]
    found = [over_time]
    for _ in range(MAX_WEIGHT_REFINEMENTS):
        gain_m = _measure_discomfort_m(router, in_time) - _measure_discomfort_m(router, over_time)
        if gain_m <= 0:
            break
        drive = find_weighted_drive((over_time.duration_s - in_time.duration_s) / gain_m)
        if not in_time.duration_s < drive.duration_s < over_time.duration_s:
            break
        found.append(drive)
        if round(drive.duration_s) <= max_duration_s:
            in_time = drive
        else:
            over_time = drive
    return [in_time, *found]


def _scale_turn_costs(cost_function: CostFunction, factor: float) -> CostFunction:
    """Where roads cost more, a U-turn or a tight corner must not become the cheap option."""
    turn_costs = TurnCosts._make(cost * factor for cost in cost_function.turn_costs)
    return cost_function._replace(turn_costs=turn_costs)


def _measure_discomfort_m(router: Router, drive: Drive) -> float:
    return float(router.profile.discomforts_m[drive.states] @ drive.shares)


def _build_drive(router: Router, departure: Departure, arrival: Arrival, path: Path) -> Drive:
    start = departure.starts[path.source_index]
    end_fraction = float(arrival.seeds.fractions[path.target_index])
    states = np.concatenate([start.states, path.states[1:]])
    shares = np.ones(len(states))
    shares[-1] = end_fraction
    shares[0] -= start.fraction

    profile = router.profile
    turns = find_turns(router.table, states)
    turn_kinds = profile.turn_kinds[turns]
    durations_s = profile.durations_s[states] * shares
    durations_s[:-1] += profile.turn_delays_s[turns] + MANEUVER_DURATIONS_S[turn_kinds]
    duration_s = float(durations_s.sum())
    return Drive(states, start.fraction, end_fraction, shares, durations_s, turn_kinds, duration_s)
