"""Resolves turn restriction relations to sequences of edges."""

from collections import defaultdict
from collections.abc import Iterator
from typing import TypeAlias

import numpy as np

from largo.importer.extract import Extract, TurnRelation
from largo.importer.segment_graph import SegmentGraph
from largo.road_graph.network import TurnRestriction

_EdgePath: TypeAlias = tuple[int, ...]


def build_turn_restrictions(graph: SegmentGraph, extracts: list[Extract]) -> list[TurnRestriction]:
    """A relation whose members are missing or do not connect restricts nothing."""
    restrictions = []
    for extract in extracts:
        resolver = _RelationResolver(graph, extract)
        for relation in extract.turn_relations:
            restrictions += resolver.resolve_relation(relation)
    return list(dict.fromkeys(restrictions))


class _RelationResolver:
    """Matches members by id and by location, since ids may collide between extracts."""

    def __init__(self, graph: SegmentGraph, extract: Extract) -> None:
        self._graph = graph
        member_ids = {
            way_id
            for relation in extract.turn_relations
            for way_id in (*relation.from_way_ids, *relation.via_way_ids, *relation.to_way_ids)
        }
        self._node_locations = {
            node_id: (lng, lat)
            for way in extract.ways
            if way.id in member_ids
            for node_id, lng, lat in way.nodes.tolist()
        }
        self._member_locations = set(self._node_locations.values())
        edge_way_ids = np.repeat(graph.way_id, 2)
        is_member = np.isin(edge_way_ids, list(member_ids)) & graph.is_edge_allowed
        self._way_edges: dict[int, list[int]] = defaultdict(list)
        for edge in np.flatnonzero(is_member).tolist():
            self._way_edges[edge_way_ids[edge]].append(edge)

    def resolve_relation(self, relation: TurnRelation) -> list[TurnRestriction]:
        paths: list[_EdgePath] = [(edge,) for edge in self._find_approaches(relation)]
        for way_id in relation.via_way_ids:
            paths = [longer for path in paths for longer in self._follow_way(path, way_id)]
        is_mandatory = relation.value.startswith("only_")
        restrictions = []
        for path in paths:
            exits = self._find_exits(path, relation)
            if len(exits) == 1 or not is_mandatory:
                restrictions += [TurnRestriction((*path, edge), is_mandatory) for edge in exits]
        return restrictions

    def _find_approaches(self, relation: TurnRelation) -> list[int]:
        via_locations = {self._node_locations.get(node_id) for node_id in relation.via_node_ids}
        return [
            edge
            for way_id in relation.from_way_ids
            for edge in self._way_edges[way_id]
            if self._get_end_location(edge)
            in (self._member_locations if relation.via_way_ids else via_locations)
        ]

    def _follow_way(self, path: _EdgePath, way_id: int) -> Iterator[_EdgePath]:
        """Yield every extension of path along a way that repeats no segment."""
        pending = [path]
        while pending:
            path = pending.pop()
            for edge in self._find_next_edges(path, way_id):
                if edge not in path and edge ^ 1 not in path:
                    pending.append((*path, edge))
                    yield pending[-1]

    def _find_exits(self, path: _EdgePath, relation: TurnRelation) -> list[int]:
        exits = [
            edge for way_id in relation.to_way_ids for edge in self._find_next_edges(path, way_id)
        ]
        u_turn = path[-1] ^ 1
        if relation.value.endswith("u_turn") and u_turn in exits:
            return [u_turn]
        return [edge for edge in exits if edge != u_turn]

    def _find_next_edges(self, path: _EdgePath, way_id: int) -> list[int]:
        start_nodes = self._graph.edge_start_node
        junction = start_nodes[path[-1] ^ 1]
        return [edge for edge in self._way_edges[way_id] if start_nodes[edge] == junction]

    def _get_end_location(self, edge: int) -> tuple[int, int]:
        lng, lat = self._graph.nodes.vertices[self._graph.edge_start_node[edge ^ 1]].tolist()
        return lng, lat
