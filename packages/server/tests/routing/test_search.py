"""Compares the search with SciPy's Dijkstra on an explicit graph of the same costs."""

import numpy as np
import pytest
from scipy.sparse import coo_array
from scipy.sparse.csgraph import dijkstra

from largo.routing import costs
from largo.routing.search import Seeds
from largo.routing.turn_table import FORWARD, find_turns
from tests.routing.random_town import build_random_planner, generate_requests

COST_FUNCTIONS = {
    "strict": costs.STRICT,
    "relaxed": costs.RELAXED,
    "comfort": costs.STRICT._replace(discomfort_weight_s_per_m=1.0),
    "main": costs.RELAXED._replace(minor_road_factor=6.0),
    "many end-only states": costs.STRICT._replace(end_only_flags=costs.MINOR_ROAD),
}


class ReferenceGraph:
    """Has a second copy of each state, which stands for the final run of end-only states."""

    def __init__(self, router, cost_function):
        table, profile = router.table, router.profile
        flags, size = profile.flags, len(profile.flags)
        states = zip(
            flags, profile.durations_s.tolist(), profile.discomforts_m.tolist(), strict=True
        )
        self.state_costs = np.array(
            [costs.compute_state_cost(cost_function, *row) for row in states]
        )

        before = np.repeat(np.arange(size), np.diff(table.offsets[FORWARD]))
        after = table.neighbours[FORWARD]
        is_transit = flags[before] & ~flags[after] & costs.DESTINATION_ONLY != 0
        self.turn_costs = (
            profile.turn_delays_s
            + np.array(cost_function.turn_costs)[profile.turn_kinds]
            + is_transit * cost_function.transit_cost_s
            + np.where(
                flags[after] & cost_function.forbidden_flags, np.inf, self.state_costs[after]
            )
        )
        is_end_only = flags & cost_function.end_only_flags != 0
        enters_run = is_end_only[after] & ~is_end_only[before]
        in_run = is_end_only[after]
        rows = np.concatenate([before, size + before[in_run]])
        columns = np.concatenate([after + size * enters_run, size + after[in_run]])
        weights = np.concatenate([self.turn_costs, self.turn_costs[in_run]])
        self._matrix = coo_array((weights, (rows, columns)), (2 * size, 2 * size)).tocsr()

    def find_cost(self, sources, targets):
        distances = dijkstra(self._matrix, indices=sources.states).reshape(
            len(sources.states), 2, -1
        )
        start_costs = sources.costs + self.state_costs[sources.states]
        return (
            start_costs[:, None] + distances.min(axis=1)[:, targets.states] + targets.costs
        ).min()


def run_searches(seed, cost_function):
    planner, random = build_random_planner(seed), np.random.default_rng(seed)
    for request in generate_requests(seed, 4):
        router = planner.build_router(request)
        reference = ReferenceGraph(router, cost_function)
        usable = np.flatnonzero(router.profile.flags & cost_function.forbidden_flags == 0)
        for count in [1, 3] * 15:
            sources, targets = (
                Seeds(
                    random.choice(usable, count),
                    np.full(count, fraction),
                    100 * random.random(count),
                )
                for fraction in (0.0, 1.0)
            )
            yield (
                router,
                reference,
                sources,
                targets,
                router.find_path(cost_function, sources, targets),
            )


@pytest.mark.parametrize("seed", [1, 2, 3])
@pytest.mark.parametrize("name", COST_FUNCTIONS)
def test_search_cost_equals_dijkstra(seed, name):
    for _, reference, sources, targets, path in run_searches(seed, COST_FUNCTIONS[name]):
        cost = path.cost if path else np.inf

        assert cost == pytest.approx(reference.find_cost(sources, targets), abs=1e-4)


def test_returned_states_add_up_to_the_returned_cost():
    searches = [search for search in run_searches(1, costs.RELAXED) if search[-1]]

    assert len(searches) > 60
    for router, reference, sources, targets, path in searches:
        seed_costs = sources.costs[path.source_index] + targets.costs[path.target_index]
        turn_costs = reference.turn_costs[find_turns(router.table, path.states)]
        assert path.cost == pytest.approx(
            seed_costs + reference.state_costs[path.states[0]] + turn_costs.sum()
        )
