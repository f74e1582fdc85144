"""Collects the rules of ways, nodes and zones into the restriction table."""

from collections.abc import Iterator
from itertools import chain

import numpy as np

from largo.importer.extract import Zone
from largo.importer.footprints import FootprintIndex
from largo.importer.node_restrictions import iterate_node_rules
from largo.importer.passages import iterate_passage_rules
from largo.importer.segment_graph import SegmentGraph
from largo.importer.zones import iterate_zone_rules
from largo.road_graph.network import RestrictionRule, Restrictions


def build_restrictions(
    graph: SegmentGraph, zones: list[Zone], city_gates: list[Zone], footprints: FootprintIndex
) -> Restrictions:
    rule_indices: dict[RestrictionRule, int] = {}
    segment_rules = chain(
        iterate_zone_rules(graph, zones), iterate_passage_rules(graph, footprints, city_gates)
    )
    edge_rules = chain(
        _iterate_way_rules(graph),
        iterate_node_rules(graph),
        (
            (edge, rule)
            for segment, rule in segment_rules
            for edge in (2 * segment, 2 * segment + 1)
        ),
    )
    rows = {(edge, rule_indices.setdefault(rule, len(rule_indices))) for edge, rule in edge_rules}
    edge, rule_index = np.array(sorted(rows), dtype=np.int32).reshape(-1, 2).T.copy()
    return Restrictions(list(rule_indices), edge, rule_index)


def _iterate_way_rules(graph: SegmentGraph) -> Iterator[tuple[int, RestrictionRule]]:
    for segment, way_index in enumerate(graph.way_index.tolist()):
        profile = graph.ways[way_index].profile
        for rule in profile.forward_rules:
            yield 2 * segment, rule
        for rule in profile.backward_rules:
            yield 2 * segment + 1, rule
