"""Builds OpenStreetMap files in code, for the sample dataset and for tests."""

from collections.abc import Iterable, Mapping
from pathlib import Path
from typing import Literal, TypeAlias

import osmium
from osmium.osm import mutable
from pyproj import Proj

# Metres east and north of the document's origin.
Point: TypeAlias = tuple[float, float]
Tags: TypeAlias = Mapping[str, str]
# Element type, element id and role.
Member: TypeAlias = tuple[Literal["n", "w"], int, str]


class OsmDocument:
    """OSM elements in a local metric frame. Ways that share a point share its node."""

    def __init__(self, origin_lat: float = 37.305, origin_lng: float = 14.216) -> None:
        self.projection = Proj(proj="aeqd", lat_0=origin_lat, lon_0=origin_lng, datum="WGS84")
        self._node_ids: dict[Point, int] = {}
        self._node_tags: dict[int, Tags] = {}
        self._ways: list[mutable.Way] = []
        self._relations: list[mutable.Relation] = []

    def get_lng_lat(self, point: Point) -> tuple[float, float]:
        lng, lat = self.projection(*point, inverse=True)
        return lng, lat

    def add_node(self, point: Point, tags: Tags | None = None) -> int:
        """Return the id of the node at point, creating it if absent. Tags replace earlier ones."""
        key = (round(point[0], 2), round(point[1], 2))
        node_id = self._node_ids.setdefault(key, len(self._node_ids) + 1)
        if tags:
            self._node_tags[node_id] = tags
        return node_id

    def add_way(self, points: Iterable[Point], tags: Tags) -> int:
        way_id = len(self._ways) + 1
        node_ids = [self.add_node(point) for point in points]
        self._ways.append(mutable.Way(id=way_id, nodes=node_ids, tags=tags))
        return way_id

    def add_area(self, corners: list[Point], tags: Tags) -> int:
        return self.add_way([*corners, corners[0]], tags)

    def add_relation(self, members: list[Member], tags: Tags) -> int:
        relation_id = len(self._relations) + 1
        self._relations.append(mutable.Relation(id=relation_id, members=members, tags=tags))
        return relation_id

    def write_file(self, path: Path) -> Path:
        """Write the format that the suffix of path names: .osm or .osm.pbf."""
        with osmium.SimpleWriter(path, overwrite=True) as writer:
            for point, node_id in self._node_ids.items():
                tags = self._node_tags.get(node_id, {})
                location = self.get_lng_lat(point)
                writer.add_node(mutable.Node(id=node_id, location=location, tags=tags))
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
        return path
