"""The graph that the search runs on: its nodes are states, and its arcs are legal turns.

A state is an edge that one-way rules allow. A via edge of a turn restriction has one more state
for each restricted approach, so the search needs no memory of earlier edges.
"""

from collections import Counter
from typing import NamedTuple

import numpy as np
from numba import njit

from largo.arrays import BoolArray, IntArray
from largo.road_graph.graph import RoadGraph
from largo.road_graph.network import RoadClass
from largo.road_graph.ranges import compute_offsets, expand_ranges
from largo.routing.turn_restrictions import EdgeSequence, TurnRules

FORWARD = 0
BACKWARD = 1
NO_STATE = -1
# States are numbered tile by tile, so that a search reads neighbouring memory.
TILE_SIZE_M = 512


class TurnTable(NamedTuple):
    state_edges: IntArray
    # The states of an edge are consecutive. The first is the one with no restricted approach.
    edge_first_states: IntArray
    edge_state_counts: IntArray
    # CSR tables of the next states (row FORWARD) and of the previous states (row BACKWARD).
    offsets: IntArray
    neighbours: IntArray
    # A turn is a slot of the FORWARD table. This is the turn of each slot of the BACKWARD table.
    backward_turns: IntArray


def build_turn_table(graph: RoadGraph) -> TurnTable:
    rules = TurnRules(
        restriction
        for restriction in graph.network.turn_restrictions
        if graph.is_edge_allowed[list(restriction.edges)].all()
    )
    copy_numbers = _number_via_copies(rules)
    state_counts = graph.is_edge_allowed.astype(np.int16)
    for prefix in copy_numbers:
        state_counts[prefix[-1]] += 1

    edges = _sort_edges_by_tile(graph)
    state_edges = np.repeat(edges, state_counts[edges])
    first_states = np.full(graph.edge_count, NO_STATE, dtype=np.int32)
    first_states[edges] = np.cumsum(state_counts[edges]) - state_counts[edges]

    from_states, to_edges = _list_turns(graph, state_edges)
    to_states = first_states[to_edges]
    offsets = compute_offsets(from_states, len(state_edges))
    for prefix in rules.prefixes:
        state = first_states[prefix[-1]] + copy_numbers.get(prefix, 0)
        for turn in range(offsets[state], offsets[state + 1]):
            next_edge = int(to_edges[turn])
            if rules.is_forbidden(prefix, next_edge):
                to_states[turn] = NO_STATE
            else:
                to_states[turn] += copy_numbers.get(rules.extend_sequence(prefix, next_edge), 0)

    is_legal = to_states != NO_STATE
    adjacency = _index_turns(from_states[is_legal], to_states[is_legal], len(state_edges))
    return TurnTable(state_edges, first_states, state_counts, *adjacency)


def find_drivable_segments(graph: RoadGraph) -> BoolArray:
    return graph.segments.allows_forward | graph.segments.allows_backward


def count_junction_arms(graph: RoadGraph) -> IntArray:
    """Return the number of drivable segment ends at each junction."""
    junctions = graph.edge_start_junction[np.repeat(find_drivable_segments(graph), 2)]
    return np.bincount(junctions, minlength=graph.junction_count).astype(np.int16)


def list_edge_states(table: TurnTable, edges: IntArray) -> tuple[IntArray, IntArray]:
    """Return one row per state of edges: the position in edges, and the state."""
    first_states = table.edge_first_states[edges]
    return expand_ranges(first_states, first_states + table.edge_state_counts[edges])


def list_turn_edges(table: TurnTable) -> tuple[IntArray, IntArray]:
    """Return the edge before and the edge after every turn."""
    from_edges = np.repeat(table.state_edges, np.diff(table.offsets[FORWARD]))
    return from_edges, table.state_edges[table.neighbours[FORWARD]]


@njit(nogil=True, cache=True)
def find_turns(table: TurnTable, states: IntArray) -> IntArray:
    """Return the turn between each two consecutive states of a path."""
    turns = np.empty(len(states) - 1, dtype=np.int64)
    for index in range(len(turns)):
        turns[index] = table.offsets[FORWARD, states[index]]
        while table.neighbours[FORWARD, turns[index]] != states[index + 1]:
            turns[index] += 1
    return turns


def _number_via_copies(rules: TurnRules) -> dict[EdgeSequence, int]:
    """Number, from 1 for each via edge, the restricted approaches that end on it."""
    counts: Counter[int] = Counter()
    numbers = {}
    for prefix in sorted(prefix for prefix in rules.prefixes if len(prefix) > 1):
        counts[prefix[-1]] += 1
        numbers[prefix] = counts[prefix[-1]]
    return numbers


def _sort_edges_by_tile(graph: RoadGraph) -> IntArray:
    """Return the allowed edges, ordered by the tile and then the junction where they start."""
    edges = np.flatnonzero(graph.is_edge_allowed).astype(np.int32)
    columns, rows = (graph.get_start_points(edges) / TILE_SIZE_M).astype(np.int16).T
    return edges[np.lexsort((graph.edge_start_junction[edges], columns, rows))]


def _list_turns(graph: RoadGraph, state_edges: IntArray) -> tuple[IntArray, IntArray]:
    """Return the state before and the edge after every turn, ignoring turn restrictions."""
    junctions = graph.edge_end_junction[state_edges]
    offsets = graph.outgoing_offsets
    from_states, slots = expand_ranges(offsets[junctions], offsets[junctions + 1])
    to_edges = graph.outgoing_edges[slots]
    # A U-turn needs a side road or a dead end, and is never made on a motorway or trunk road.
    allows_u_turn = (count_junction_arms(graph)[junctions] != 2) & (
        graph.segments.road_class[state_edges >> 1] > RoadClass.TRUNK
    )
    is_u_turn = to_edges == state_edges[from_states] ^ 1
    is_turn = graph.is_edge_allowed[to_edges] & (~is_u_turn | allows_u_turn[from_states])
    return from_states[is_turn].astype(np.int32), to_edges[is_turn]


def _index_turns(
    from_states: IntArray, to_states: IntArray, state_count: int
) -> tuple[IntArray, IntArray, IntArray]:
    """Return the offsets, neighbours and backward_turns for turns sorted by from_states."""
    backward_turns = np.argsort(to_states, kind="stable").astype(np.int32)
    offsets = [compute_offsets(states, state_count) for states in (from_states, to_states)]
    return np.stack(offsets), np.stack([to_states, from_states[backward_turns]]), backward_turns
