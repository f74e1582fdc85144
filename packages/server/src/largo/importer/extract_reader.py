"""Reads one OSM file. Node references resolve within that file only."""

from datetime import UTC, datetime
from itertools import groupby
from pathlib import Path

import numpy as np
from osmium import InvalidLocationError, osm

from largo.importer.area_reader import AreaReader
from largo.importer.errors import SourceError
from largo.importer.extract import WORLD_BOUNDS, Bounds, Extract, TurnRelation, Way
from largo.importer.osm_source import OsmSource
from largo.importer.tags.nodes import NODE_RULE_KEYS, has_node_rules
from largo.importer.tags.road_classes import HIGHWAY_CLASSES
from largo.importer.tags.syntax import Tags
from largo.importer.tags.turns import parse_turn_value
from largo.importer.tags.ways import parse_way_profile

# The timestamp of an element that has no metadata.
_EPOCH = datetime.fromtimestamp(0, UTC)
_OSM_UNITS_PER_MICRODEGREE = 10


def read_extract(path: Path, bounds: Bounds = WORLD_BOUNDS) -> Extract:
    """Read the ways that have a node within bounds. Raise SourceError for an invalid file."""
    source = OsmSource(path)
    try:
        return _ExtractReader(source, bounds).read_elements()
    except (RuntimeError, ValueError, InvalidLocationError) as error:
        raise SourceError(f"{path.name} is truncated or corrupt: {error}") from error


class _ExtractReader:
    def __init__(self, source: OsmSource, bounds: Bounds) -> None:
        self._source = source
        self._bounds = bounds
        self._extract = Extract()
        self._area_reader = AreaReader(self._extract, bounds)
        self._node_tags: dict[int, Tags] = {}
        self._last_edit = _EPOCH

    def read_elements(self) -> Extract:
        for node in self._source.iterate_nodes([*NODE_RULE_KEYS, "amenity"]):
            self._read_node(node)
        for way in self._source.iterate_ways(["highway", "building", "amenity", "boundary"]):
            if self._is_within_bounds(way):
                self._read_road(way)
                self._area_reader.add_way(way)
        for relation in self._source.iterate_relations():
            self._read_relation(relation)
        self._area_reader.complete_areas(self._source)
        last_edit_date = self._last_edit.date() if self._last_edit > _EPOCH else None
        self._extract.data_date = self._source.read_header_date() or last_edit_date
        return self._extract

    def _read_node(self, node: osm.Node) -> None:
        tags = dict(node.tags)
        if has_node_rules(tags):
            self._node_tags[node.id] = tags
        self._area_reader.add_node(node)

    def _is_within_bounds(self, way: osm.Way) -> bool:
        return self._bounds == WORLD_BOUNDS or any(
            node.location.valid() and self._bounds.contains_point(node.lon, node.lat)
            for node in way.nodes
        )

    def _read_road(self, way: osm.Way) -> None:
        if way.tags.get("highway") not in HIGHWAY_CLASSES:
            return
        tags = dict(way.tags)
        name = tags.get("name") or tags.get("ref")
        profile = parse_way_profile(tags)
        self._last_edit = max(self._last_edit, way.timestamp)
        runs = _read_located_runs(way)
        self._extract.incomplete_way_count += sum(map(len, runs)) < len(way.nodes)
        for run in runs:
            node_tags = {
                row: self._node_tags[node[0]]
                for row, node in enumerate(run)
                if node[0] in self._node_tags
            }
            self._extract.ways.append(Way(way.id, name, profile, np.array(run), node_tags))

    def _read_relation(self, relation: osm.Relation) -> None:
        tags = dict(relation.tags)
        self._area_reader.add_relation(tags, relation)
        value = parse_turn_value(tags)
        if value is not None:
            member_ids = [
                [member.ref for member in relation.members if (member.type, member.role) == key]
                for key in (("w", "from"), ("n", "via"), ("w", "via"), ("w", "to"))
            ]
            self._extract.turn_relations.append(TurnRelation(value, *member_ids))


def _read_located_runs(way: osm.Way) -> list[list[tuple[int, int, int]]]:
    """Split way at its missing nodes, since a line across them would not follow the road."""
    return [
        [(node.ref, _round_coordinate(node.x), _round_coordinate(node.y)) for node in nodes]
        for is_located, nodes in groupby(way.nodes, lambda node: node.location.valid())
        if is_located
    ]


def _round_coordinate(coordinate: int) -> int:
    return round(coordinate / _OSM_UNITS_PER_MICRODEGREE)
