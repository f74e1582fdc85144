"""Leads a vehicle out of a closed zone, a marginal or avoided road, or the streets within one."""

from heapq import heappop, heappush

import numpy as np

from largo.routing import costs
from largo.routing.router import Router
from largo.routing.turn_table import FORWARD, NO_STATE

EXIT_FUNCTION = costs.RELAXED._replace(
    forbidden_flags=costs.BLOCKED | costs.BARRIER, end_only_flags=costs.LOCAL_LIMIT | costs.AVOIDED
)


def find_exit(
    router: Router, start: int, enclave_limit: int, trapped_states: set[int]
) -> tuple[float, list[int]]:
    """Return the cost and the states of the shortest way from start to the open network.

    The way begins with start, which its cost omits. It ends with the first state from which
    unrestricted roads reach enclave_limit states, and is empty if there is no such state.
    A failed search adds its states to trapped_states, which later searches skip.
    """
    parents: dict[int, int] = {}
    queue = [(0.0, start, NO_STATE)]
    while queue:
        cost, state, parent = heappop(queue)
        if state in parents or state in trapped_states:
            continue
        parents[state] = parent
        if router.count_onward_states(state) >= enclave_limit:
            states = [state]
            while states[-1] != start:
                states.append(parents[states[-1]])
            return cost, states[::-1]
        for step_cost, next_state in _list_steps(router, state):
            heappush(queue, (cost + step_cost, next_state, state))
    trapped_states.update(parents)
    return np.inf, []


def _list_steps(router: Router, state: int) -> list[tuple[float, int]]:
    """Return the cost and the next state of each turn that EXIT_FUNCTION permits from state."""
    table = router.table
    flags, durations_s, discomforts_m, turn_kinds, _ = router.profile
    forbidden_flags = costs.get_forbidden_flags(EXIT_FUNCTION, int(flags[state]))
    steps = []
    for turn in range(table.offsets[FORWARD, state], table.offsets[FORWARD, state + 1]):
        after = int(table.neighbours[FORWARD, turn])
        cost = EXIT_FUNCTION.turn_costs[turn_kinds[turn]]
        if cost < np.inf and not flags[after] & forbidden_flags:
            cost += costs.compute_state_cost(
                EXIT_FUNCTION, flags[after], durations_s[after], discomforts_m[after]
            )
            steps.append((float(cost), after))
    return steps
