"""Collects the footprints, zones and car parks of an extract from ways and relations."""

import numpy as np
import shapely
from osmium import InvalidLocationError, osm
from osmium.geom import ALL, WKBFactory
from shapely.geometry.base import BaseGeometry

from largo.importer.extract import Bounds, Extract, Zone
from largo.importer.osm_source import OsmSource, read_tags
from largo.importer.tags.areas import (
    is_footprint,
    is_public_car_park,
    is_zone,
    parse_car_park_rules,
    parse_zone_rule,
)
from largo.importer.tags.syntax import Tags
from largo.road_graph.network import CarPark

_MIN_RING_SIZE = 4
_FOOTPRINT_BATCH_SIZE = 20_000
_FOOTPRINT_KEYS = ("building", "min_height", "location")


class AreaReader:
    """Appends to extract. Call complete_areas after the last element."""

    def __init__(self, extract: Extract, bounds: Bounds) -> None:
        self._extract = extract
        self._bounds = bounds
        self._wkb_factory = WKBFactory()
        self._footprint_outlines: list[str] = []
        self._relations: list[tuple[Tags, list[int]]] = []

    def add_node(self, node: osm.Node) -> None:
        if node.tags.get("amenity") == "parking" and node.location.valid():
            self._add_car_park(read_tags(node), shapely.Point(node.lon, node.lat))

    def add_way(self, way: osm.Way) -> None:
        if len(way.nodes) < _MIN_RING_SIZE or not way.is_closed():
            return
        tags = way.tags
        if is_footprint({key: tags[key] for key in _FOOTPRINT_KEYS if key in tags}):
            self._add_footprint_outline(way)
        if "boundary" in tags or tags.get("amenity") == "parking":
            self._add_zone_or_car_park(read_tags(way), [read_line(way)])

    def add_relation(self, tags: Tags, relation: osm.Relation) -> None:
        is_area = tags.get("type") in {"multipolygon", "boundary"}
        if is_area and (is_footprint(tags) or is_zone(tags) or is_public_car_park(tags)):
            way_ids = [member.ref for member in relation.members if member.type == "w"]
            self._relations.append((tags, way_ids))

    def complete_areas(self, source: OsmSource) -> None:
        self._flush_footprints()
        member_ids = {way_id for _, way_ids in self._relations for way_id in way_ids}
        if not member_ids:
            return
        lines_by_id = {way.id: read_line(way) for way in source.iterate_ways_by_id(member_ids)}
        for tags, way_ids in self._relations:
            lines = [lines_by_id[way_id] for way_id in way_ids if way_id in lines_by_id]
            if is_footprint(tags):
                self._extract.footprints.extend(shapely.get_parts(assemble_area(lines)))
            self._add_zone_or_car_park(tags, lines)

    def _add_footprint_outline(self, way: osm.Way) -> None:
        try:
            self._footprint_outlines.append(self._wkb_factory.create_linestring(way, ALL))
        except InvalidLocationError:
            self._extract.incomplete_way_count += 1
        if len(self._footprint_outlines) == _FOOTPRINT_BATCH_SIZE:
            self._flush_footprints()

    def _flush_footprints(self) -> None:
        if not self._footprint_outlines:
            return
        outlines = shapely.from_wkb(self._footprint_outlines)
        coordinates, indices = shapely.get_coordinates(outlines, return_index=True)
        rings = shapely.linearrings(coordinates, indices=indices)
        self._extract.footprints.extend(np.asarray(shapely.polygons(rings)))
        self._footprint_outlines.clear()

    def _add_zone_or_car_park(self, tags: Tags, lines: list[shapely.LineString]) -> None:
        outline = shapely.line_merge(shapely.GeometryCollection(lines))
        if outline.is_empty:
            return
        if is_zone(tags):
            # The edge of an extract may cut the outline. Closing it keeps the zone's known part.
            chains = [chain.coords for chain in shapely.get_parts(outline)]
            rings = [shapely.LineString([*chain, chain[0]]) for chain in chains]
            self._extract.zones.append(Zone(assemble_area(rings), parse_zone_rule(tags)))
        self._add_car_park(tags, outline.centroid)

    def _add_car_park(self, tags: Tags, centre: shapely.Point) -> None:
        if is_public_car_park(tags) and self._bounds.contains_point(centre.x, centre.y):
            lat, lng = round(centre.y, 6), round(centre.x, 6)
            car_park = CarPark(tags.get("name"), lat, lng, parse_car_park_rules(tags))
            self._extract.car_parks.append(car_park)


def read_line(way: osm.Way) -> shapely.LineString:
    coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    return shapely.LineString(coordinates if len(coordinates) > 1 else [])


def assemble_area(lines: list[shapely.LineString]) -> BaseGeometry:
    """Return the area that lines enclose. A ring inside another is a hole, whatever its role."""
    return shapely.build_area(shapely.union_all(lines))
