"""The search graph, the scorer and one vehicle: what every stage of planning works with."""

from dataclasses import dataclass

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.routing.costs import STRICT, CostFunction, Profile
from largo.routing.reachability import (
    compute_enclave_limit,
    count_reachable_states,
    find_leavable_states,
)
from largo.routing.search import Path, Seeds, search_path
from largo.routing.search_graph import SearchGraph
from largo.routing.snapping import EdgePoints
from largo.routing.turn_table import TurnTable, list_edge_states
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext


@dataclass(frozen=True)
class Router:
    search_graph: SearchGraph
    context: ScoringContext
    vehicle: VehicleDimensions
    profile: Profile

    @property
    def graph(self) -> RoadGraph:
        return self.search_graph.graph

    @property
    def table(self) -> TurnTable:
        return self.search_graph.table

    def find_path(self, cost_function: CostFunction, sources: Seeds, targets: Seeds) -> Path | None:
        if not len(sources.states) or not len(targets.states):
            return None
        landmarks = self.search_graph.landmarks
        with self.search_graph.label_pool.acquire_labels() as labels:
            path = search_path(
                self.table, landmarks, self.profile, cost_function, sources, targets, labels
            )
        return path if path.cost < np.inf else None

    def count_onward_states(self, state: int) -> int:
        """Count the states that unrestricted roads reach from state, up to a fixed limit."""
        with self.search_graph.label_pool.acquire_labels() as labels:
            count, _ = count_reachable_states(
                self.table, self.profile, STRICT, state, labels, False
            )
        return count

    def find_leavable_states(
        self, cost_function: CostFunction, states: IntArray, sources: Seeds, component: int
    ) -> BoolArray:
        # A later trip may end within a local limit, so no state is end-only.
        onward = cost_function._replace(end_only_flags=0)
        limit = self.get_enclave_limit(component)
        with self.search_graph.label_pool.acquire_labels() as labels:
            return find_leavable_states(
                self.table, self.profile, onward, states, sources.states, limit, labels
            )

    def build_seeds(self, points: EdgePoints, row_costs: FloatArray) -> tuple[Seeds, IntArray]:
        """Return a seed for each state of the points' edges, and the row of each seed."""
        positions, states = list_edge_states(self.table, points.edges)
        rows = points.rows[positions]
        return Seeds(states, points.fractions[positions], row_costs[rows]), rows

    def get_enclave_limit(self, component: int) -> int:
        return compute_enclave_limit(int(self.search_graph.component_state_counts[component]))
