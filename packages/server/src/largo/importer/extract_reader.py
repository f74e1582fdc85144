"""Reads one OSM file. Node references resolve within that file only."""

from dataclasses import replace
from datetime import datetime
from pathlib import Path

import numpy as np
from osmium import InvalidLocationError

from largo.arrays import FloatArray
from largo.importer.area_reader import AreaReader, is_area_of_interest, read_line
from largo.importer.errors import SourceError
from largo.importer.extract import WORLD_BOUNDS, Bounds, Extract, TurnRelation, Way
from largo.importer.osm_elements import OsmRelation, OsmWay
from largo.importer.osm_file import read_header_date
from largo.importer.osm_source import OsmSource
from largo.importer.places.reader import PLACE_KEYS, PlaceReader, is_place_area
from largo.importer.tags.nodes import NODE_RULE_KEYS, has_node_rules
from largo.importer.tags.road_classes import HIGHWAY_CLASSES
from largo.importer.tags.syntax import Tags
from largo.importer.tags.turns import parse_turn_value
from largo.importer.tags.ways import parse_way_profile
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

_NODE_KEYS = (*NODE_RULE_KEYS, "amenity", *PLACE_KEYS)
_WAY_KEYS = ("highway", "building", "amenity", "boundary", "historic", *PLACE_KEYS)
_NODE_ROW_SCALE = np.array([1.0, MICRODEGREES_PER_DEGREE, MICRODEGREES_PER_DEGREE])


def read_extract(path: Path, bounds: Bounds = WORLD_BOUNDS) -> Extract:
    """Read the ways that have a node within bounds. Raise SourceError for an invalid file."""
    source = OsmSource(path)
    try:
        extract = _ExtractReader(source, bounds).read_elements()
        return replace(extract, data_date=read_header_date(path) or extract.data_date)
    except (RuntimeError, ValueError, InvalidLocationError) as error:
        raise SourceError(f"{path.name} is truncated or corrupt: {error}") from error


class _ExtractReader:
    def __init__(self, source: OsmSource, bounds: Bounds) -> None:
        self._source = source
        self._bounds = bounds
        self._extract = Extract()
        self._area_reader = AreaReader(self._extract, bounds)
        self._place_reader = PlaceReader(self._extract, bounds)
        self._node_tags: dict[int, Tags] = {}

    def read_elements(self) -> Extract:
        self._read_nodes()
        self._read_ways()
        self._read_relations()
        self._area_reader.flush_footprints()
        return self._extract

    def _read_nodes(self) -> None:
        for node in self._source.iterate_nodes(_NODE_KEYS):
            if has_node_rules(node.tags):
                self._node_tags[node.id] = node.tags
            self._area_reader.add_node(node)
            self._place_reader.add_node(node)

    def _read_ways(self) -> None:
        last_edit = ""
        for way in filter(self._is_within_bounds, self._source.iterate_ways(_WAY_KEYS)):
            self._read_road(way)
            self._area_reader.add_way(way)
            self._place_reader.add_way(way)
            last_edit = max(last_edit, way.timestamp)
        self._extract.data_date = datetime.fromisoformat(last_edit).date() if last_edit else None

    def _read_relations(self) -> None:
        areas = []
        for relation in self._source.iterate_relations():
            self._read_turn_relation(relation)
            is_area = relation.tags.get("type") in {"multipolygon", "boundary"}
            if is_area and (is_area_of_interest(relation.tags) or is_place_area(relation.tags)):
                areas.append((relation, relation.find_member_ids("w")))
        members = self._source.iterate_ways_by_id({way_id for _, ids in areas for way_id in ids})
        lines_by_id = {way.id: read_line(way) for way in members}
        for relation, way_ids in areas:
            lines = [lines_by_id[way_id] for way_id in way_ids if way_id in lines_by_id]
            self._area_reader.add_relation(relation, lines)
            self._place_reader.add_relation(relation, lines)

    def _is_within_bounds(self, way: OsmWay) -> bool:
        return self._bounds == WORLD_BOUNDS or any(
            self._bounds.contains_point(lng, lat) for _, lng, lat in way.nodes.tolist()
        )

    def _read_road(self, way: OsmWay) -> None:
        if way.tags.get("highway") not in HIGHWAY_CLASSES:
            return
        name = way.tags.get("name") or way.tags.get("ref")
        profile = parse_way_profile(way.tags)
        for run in self._split_at_missing_nodes(way):
            nodes = np.rint(run * _NODE_ROW_SCALE).astype(np.int64)
            node_tags = {
                row: self._node_tags[node_id]
                for row, node_id in enumerate(nodes[:, 0].tolist())
                if node_id in self._node_tags
            }
            self._extract.ways.append(Way(way.id, name, profile, nodes, node_tags))

    def _split_at_missing_nodes(self, way: OsmWay) -> list[FloatArray]:
        if not way.has_missing_node:
            return [way.nodes]
        located = np.flatnonzero(way.is_located)
        self._extract.incomplete_way_count += 1
        return np.split(way.nodes[located], np.flatnonzero(np.diff(located) > 1) + 1)

    def _read_turn_relation(self, relation: OsmRelation) -> None:
        value = parse_turn_value(relation.tags)
        if value is not None:
            turn_relation = TurnRelation(
                value,
                from_way_ids=relation.find_member_ids("w", "from"),
                via_node_ids=relation.find_member_ids("n", "via"),
                via_way_ids=relation.find_member_ids("w", "via"),
                to_way_ids=relation.find_member_ids("w", "to"),
            )
            self._extract.turn_relations.append(turn_relation)
