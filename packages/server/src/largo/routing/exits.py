"""Leads a vehicle out of a closed zone, a marginal or avoided road, or the streets within one."""

from dataclasses import dataclass, field
from heapq import heappop, heappush
from typing import NamedTuple

import numpy as np

from largo.routing import costs
from largo.routing.router import Router
from largo.routing.turn_table import FORWARD, NO_STATE

RESTRICTED = costs.CLOSED | costs.MARGINAL | costs.AVOIDED
FLAGS_BY_DESCENDING_SEVERITY = (costs.PINCHED, costs.AVOIDED, costs.CLOSED, costs.MARGINAL)
EXIT_FUNCTION = costs.RELAXED._replace(
    forbidden_flags=costs.BLOCKED | costs.BARRIER, end_only_flags=costs.LOCAL_LIMIT | costs.AVOIDED
)
# Weighs the way out against the rest of a trip, so that a longer way out is never a shortcut.
EXIT_COST_FACTOR = 100.0


class Start(NamedTuple):
    """Fixed first states of a route. There are several only on the way out of an enclave."""

    states: list[int]
    # The position on the first state.
    fraction: float
    # Up to where the search takes over.
    cost: float


class _ExitCost(NamedTuple):
    """Compared field by field, so no saving of seconds justifies a pinch or a closed road."""

    pinch_count: int = 0
    closed_entry_count: int = 0
    seconds: float = 0.0


@dataclass(frozen=True)
class ExitFinder:
    """Serves one request. A trapped state stays trapped, whatever a later may_pass_pinch."""

    router: Router
    enclave_limit: int
    # The states of failed searches, which later searches skip.
    _trapped_states: set[int] = field(default_factory=set)

    def add_exits(self, starts: list[Start], may_pass_pinch: bool) -> list[Start]:
        """Add the shortest ways out of an enclave. Return no start if the vehicle is trapped."""
        router = self.router
        starts = [start for start in starts if start.states[0] not in self._trapped_states]
        is_restricted = any(self._has_flags(start, RESTRICTED) for start in starts)
        onward_counts = (router.count_onward_states(start.states[0]) for start in starts)
        if not is_restricted and any(count >= self.enclave_limit for count in onward_counts):
            return starts
        exits = [found for start in starts if (found := self._find_exit(start, may_pass_pinch))]
        if self.enclave_limit and not exits:
            return []
        return starts + [start for start in exits if len(start.states) > 1]

    def select_least_restricted(self, starts: list[Start]) -> list[Start]:
        """Drop each start with a restriction that another way to the open network is free of."""
        for flag in FLAGS_BY_DESCENDING_SEVERITY:
            unflagged = [start for start in starts if not self._has_flags(start, flag)]
            if unflagged != starts and any(self._is_exit(start.states[-1]) for start in unflagged):
                starts = unflagged
        return starts

    def _has_flags(self, start: Start, flags: int) -> bool:
        return any(self.router.profile.flags[state] & flags for state in start.states)

    def _is_exit(self, state: int) -> bool:
        """Return whether unrestricted roads lead from state to the open network."""
        return self.router.count_onward_states(state) >= max(self.enclave_limit, 1)

    def _find_exit(self, start: Start, may_pass_pinch: bool) -> Start | None:
        """Return start, extended by Dijkstra's algorithm to the nearest exit."""
        parents: dict[int, int] = {}
        queue = [(_ExitCost(), start.states[0], NO_STATE)]
        while queue:
            cost, state, parent = heappop(queue)
            if cost.pinch_count and not may_pass_pinch:
                break
            if state in parents or state in self._trapped_states:
                continue
            parents[state] = parent
            if self._is_exit(state):
                total_cost = start.cost + EXIT_COST_FACTOR * cost.seconds
                return Start(_trace_parents(parents, state), start.fraction, total_cost)
            for next_cost, next_state in _list_successors(self.router, state, cost):
                heappush(queue, (next_cost, next_state, state))
        self._trapped_states.update(parents)
        return None


def _list_successors(router: Router, state: int, cost: _ExitCost) -> list[tuple[_ExitCost, int]]:
    """Return the total cost and the next state of each turn that EXIT_FUNCTION permits."""
    table = router.table
    flags, durations_s, discomforts_m, turn_kinds, _ = router.profile
    forbidden_flags = costs.get_forbidden_flags(EXIT_FUNCTION, int(flags[state]))
    successors = []
    for turn in range(table.offsets[FORWARD, state], table.offsets[FORWARD, state + 1]):
        after = int(table.neighbours[FORWARD, turn])
        turn_cost_s = EXIT_FUNCTION.turn_costs[turn_kinds[turn]]
        if turn_cost_s == np.inf or flags[after] & forbidden_flags:
            continue
        state_cost_s = costs.compute_state_cost(
            EXIT_FUNCTION, flags[after], durations_s[after], discomforts_m[after]
        )
        next_cost = _ExitCost(
            cost.pinch_count + bool(flags[after] & costs.PINCHED),
            cost.closed_entry_count + bool(flags[after] & ~flags[state] & costs.CLOSED),
            cost.seconds + turn_cost_s + float(state_cost_s),
        )
        successors.append((next_cost, after))
    return successors


def _trace_parents(parents: dict[int, int], last_state: int) -> list[int]:
    states = [last_state]
    while parents[states[-1]] != NO_STATE:
        states.append(parents[states[-1]])
    return states[::-1]
