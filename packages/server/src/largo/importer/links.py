"""The ways of all extracts as one graph of straight links between shared nodes."""

from dataclasses import dataclass, replace
from typing import Self

import numpy as np
from scipy.sparse import csr_matrix
from scipy.sparse.csgraph import connected_components, dijkstra

from largo.arrays import BoolArray, IntArray
from largo.importer.extract import Way
from largo.importer.tags.syntax import Tags


@dataclass(frozen=True)
class Nodes:
    # 0 for a node that the importer inserted.
    osm_id: IntArray
    # Shape (n, 2): longitude and latitude in microdegrees.
    vertices: IntArray
    tags: dict[int, Tags]


@dataclass(frozen=True)
class Links:
    """In the order of their ways. `way` indexes the list of ways; `start` and `end`, the nodes."""

    way: IntArray
    start: IntArray
    end: IntArray

    def select_rows(self, rows: BoolArray | IntArray) -> Self:
        return replace(self, way=self.way[rows], start=self.start[rows], end=self.end[rows])

    def count_node_links(self, node_count: int) -> IntArray:
        return np.bincount(np.concatenate([self.start, self.end]), minlength=node_count)


def build_links(ways: list[Way]) -> tuple[Nodes, Links]:
    """Return links of non-zero length, each once even if several extracts contain it."""
    node_rows = np.concatenate([way.nodes for way in ways])
    way_sizes = np.array([len(way.nodes) for way in ways])
    row_way = np.repeat(np.arange(len(ways)), way_sizes)
    link_rows = np.flatnonzero(row_way[:-1] == row_way[1:])
    node_first_row, row_node = _identify_nodes(node_rows, link_rows)
    tags = {
        int(row_node[first_row + row]): node_tags
        for way, first_row in zip(ways, np.cumsum(way_sizes) - way_sizes, strict=True)
        for row, node_tags in way.node_tags.items()
        if way.profile.is_drivable
    }
    nodes = Nodes(node_rows[node_first_row, 0], node_rows[node_first_row, 1:], tags)

    links = Links(row_way[link_rows], row_node[link_rows], row_node[link_rows + 1])
    links = links.select_rows(links.start != links.end)
    way_ids = np.array([way.id for way in ways])
    first_rows, _ = _find_unique_rows(np.column_stack([way_ids[links.way], links.start, links.end]))
    return nodes, _prune_sidepaths(ways, nodes, links.select_rows(np.sort(first_rows)))


def _identify_nodes(node_rows: IntArray, link_rows: IntArray) -> tuple[IntArray, IntArray]:
    """Return one row of each node, and the node of each row.

    Rows are one node if they have the same id and location, since ids may collide between
    extracts, or if a link of zero length joins them.
    """
    first_rows, labels = _find_unique_rows(node_rows)
    rows = link_rows[(node_rows[link_rows, 1:] == node_rows[link_rows + 1, 1:]).all(axis=1)]
    shape = (len(first_rows), len(first_rows))
    graph = csr_matrix((np.ones(len(rows)), (labels[rows], labels[rows + 1])), shape=shape)
    _, components = connected_components(graph, directed=False)
    _, first_labels = np.unique(components, return_index=True)
    return first_rows[first_labels], components[labels]


def _find_unique_rows(table: IntArray) -> tuple[IntArray, IntArray]:
    """Return the index and inverse of np.unique(table, axis=0), which is several times slower."""
    order = np.lexsort(table.T[::-1])
    is_first = np.ones(len(table), dtype=bool)
    is_first[1:] = np.diff(table[order], axis=0).any(axis=1)
    inverse = np.empty_like(order)
    inverse[order] = np.cumsum(is_first) - 1
    return order[is_first], inverse


def _prune_sidepaths(ways: list[Way], nodes: Nodes, links: Links) -> Links:
    """Keep only the sidepath links that connect another footway to its nearest road.

    People can walk along roads, and each crossing would split a road and slow every search.
    """
    is_sidepath = np.array([way.profile.is_sidepath for way in ways])[links.way]
    is_drivable = np.array([way.profile.is_drivable for way in ways])[links.way]
    node_count = len(nodes.osm_id)
    sidepaths = links.select_rows(is_sidepath)
    lengths = np.hypot(*(nodes.vertices[sidepaths.end] - nodes.vertices[sidepaths.start]).T)
    graph = csr_matrix((lengths, (sidepaths.start, sidepaths.end)), shape=(node_count, node_count))
    road_nodes = np.flatnonzero(links.select_rows(is_drivable).count_node_links(node_count))
    _, predecessors, _ = dijkstra(
        graph, directed=False, indices=road_nodes, return_predecessors=True, min_only=True
    )

    footways = links.select_rows(~is_drivable & ~is_sidepath)
    frontier = np.flatnonzero(footways.count_node_links(node_count))
    is_on_path = np.zeros(node_count, dtype=bool)
    while len(frontier := frontier[(predecessors[frontier] >= 0) & ~is_on_path[frontier]]):
        is_on_path[frontier] = True
        frontier = predecessors[frontier]
    next_nodes = np.where(is_on_path, predecessors, -1)
    is_connector = (next_nodes[links.start] == links.end) | (next_nodes[links.end] == links.start)
    return links.select_rows(~is_sidepath | is_connector)
