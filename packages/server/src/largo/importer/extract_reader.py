"""Reads one OSM file. Node references resolve within that file only."""

from dataclasses import replace
from datetime import UTC, datetime
from pathlib import Path

import numpy as np
from osmium import InvalidLocationError, osm
from osmium.geom import ALL, WKBFactory

from largo.arrays import FloatArray, IntArray
from largo.importer.area_reader import AreaReader
from largo.importer.errors import SourceError
from largo.importer.extract import WORLD_BOUNDS, Bounds, Extract, TurnRelation, Way
from largo.importer.osm_file import read_header_date
from largo.importer.osm_source import OsmSource, read_tags
from largo.importer.tags.nodes import NODE_RULE_KEYS, has_node_rules
from largo.importer.tags.road_classes import HIGHWAY_CLASSES
from largo.importer.tags.syntax import Tags
from largo.importer.tags.turns import parse_turn_value
from largo.importer.tags.ways import parse_way_profile
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

# The timestamp of an element that has no metadata.
_EPOCH = datetime.fromtimestamp(0, UTC)
_WKB_HEADER_SIZE_BYTES = 9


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
        self._node_tags: dict[int, Tags] = {}
        self._last_edit = _EPOCH
        self._wkb_factory = WKBFactory()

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
        self._extract.data_date = self._last_edit.date() if self._last_edit > _EPOCH else None
        return self._extract

    def _read_node(self, node: osm.Node) -> None:
        tags = read_tags(node)
        if has_node_rules(tags):
            self._node_tags[node.id] = tags
        self._area_reader.add_node(node)

    def _is_within_bounds(self, way: osm.Way) -> bool:
        return self._bounds == WORLD_BOUNDS or any(
            node.location.valid() and self._bounds.contains_point(node.lon, node.lat)
            for node in way.nodes
        )

    def _read_road(self, way: osm.Way) -> None:
        if way.tags.get("highway") not in HIGHWAY_CLASSES or len(way.nodes) < 2:
            return
        tags = read_tags(way)
        name = tags.get("name") or tags.get("ref")
        profile = parse_way_profile(tags)
        self._last_edit = max(self._last_edit, way.timestamp)
        runs = _read_located_runs(way, self._wkb_factory)
        self._extract.incomplete_way_count += sum(map(len, runs)) < len(way.nodes)
        for run in runs:
            node_tags = {
                row: self._node_tags[node_id]
                for row, node_id in enumerate(run[:, 0].tolist())
                if node_id in self._node_tags
            }
            self._extract.ways.append(Way(way.id, name, profile, run, node_tags))

    def _read_relation(self, relation: osm.Relation) -> None:
        tags = read_tags(relation)
        self._area_reader.add_relation(tags, relation)
        value = parse_turn_value(tags)
        if value is not None:
            member_ids = [
                [member.ref for member in relation.members if (member.type, member.role) == key]
                for key in (("w", "from"), ("n", "via"), ("w", "via"), ("w", "to"))
            ]
            self._extract.turn_relations.append(TurnRelation(value, *member_ids))


def _read_located_runs(way: osm.Way, wkb_factory: WKBFactory) -> list[IntArray]:
    """Return the node rows of way, split where nodes are missing from the file."""
    rows = np.empty((len(way.nodes), 3), dtype=np.int64)
    rows[:, 0] = [node.ref for node in way.nodes]
    try:
        # One call for all locations is several times faster than reading each node's.
        wkb = bytes.fromhex(wkb_factory.create_linestring(way, ALL))
    except InvalidLocationError:
        located = np.flatnonzero([node.location.valid() for node in way.nodes])
        degrees = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
        rows[located, 1:] = _round_to_microdegrees(np.array(degrees))
        return np.split(rows[located], np.flatnonzero(np.diff(located) > 1) + 1)
    rows[:, 1:] = _round_to_microdegrees(np.frombuffer(wkb, offset=_WKB_HEADER_SIZE_BYTES))
    return [rows]


def _round_to_microdegrees(degrees: FloatArray) -> FloatArray:
    return np.rint(degrees * MICRODEGREES_PER_DEGREE).reshape(-1, 2)
