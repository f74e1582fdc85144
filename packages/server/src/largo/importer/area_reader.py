"""Collects the footprints, zones and car parks of an extract from ways and relations."""

import math

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from largo.arrays import FloatArray
from largo.importer.extract import Bounds, Extract, Zone
from largo.importer.osm_elements import OsmNode, OsmRelation, OsmWay
from largo.importer.osm_source import OsmSource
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


class AreaReader:
    """Appends to extract. Call complete_areas after the last element."""

    def __init__(self, extract: Extract, bounds: Bounds) -> None:
        self._extract = extract
        self._bounds = bounds
        self._footprint_outlines: list[FloatArray] = []
        self._relations: list[tuple[Tags, list[int]]] = []

    def add_node(self, node: OsmNode) -> None:
        if is_public_car_park(node.tags):
            self._add_car_park(node.tags, node.lng, node.lat)

    def add_way(self, way: OsmWay) -> None:
        if len(way.nodes) < _MIN_RING_SIZE or way.nodes[0, 0] != way.nodes[-1, 0]:
            return
        if is_footprint(way.tags):
            self._footprint_outlines.append(way.nodes[:, 1:])
            if len(self._footprint_outlines) == _FOOTPRINT_BATCH_SIZE:
                self._flush_footprints()
        if is_zone(way.tags) or is_public_car_park(way.tags):
            self._add_zone_or_car_park(way.tags, [read_line(way)])

    def add_relation(self, relation: OsmRelation) -> None:
        tags = relation.tags
        is_area = tags.get("type") in {"multipolygon", "boundary"}
        if is_area and (is_footprint(tags) or is_zone(tags) or is_public_car_park(tags)):
            self._relations.append((tags, relation.find_member_ids("w")))

    def complete_areas(self, source: OsmSource) -> None:
        self._flush_footprints()
        member_ids = {way_id for _, way_ids in self._relations for way_id in way_ids}
        lines_by_id = {way.id: read_line(way) for way in source.iterate_ways_by_id(member_ids)}
        for tags, way_ids in self._relations:
            lines = [lines_by_id[way_id] for way_id in way_ids if way_id in lines_by_id]
            if is_footprint(tags):
                self._extract.footprints.extend(shapely.get_parts(assemble_area(lines)))
            self._add_zone_or_car_park(tags, lines)

    def _flush_footprints(self) -> None:
        outlines, self._footprint_outlines = self._footprint_outlines, []
        complete = [outline for outline in outlines if not math.isnan(outline.sum())]
        self._extract.incomplete_way_count += len(outlines) - len(complete)
        if complete:
            indices = np.repeat(np.arange(len(complete)), [len(outline) for outline in complete])
            rings = shapely.linearrings(np.concatenate(complete), indices=indices)
            self._extract.footprints.extend(np.asarray(shapely.polygons(rings)))

    def _add_zone_or_car_park(self, tags: Tags, lines: list[shapely.LineString]) -> None:
        outline = shapely.line_merge(shapely.GeometryCollection(lines))
        if outline.is_empty:
            return
        if is_zone(tags):
            # The edge of an extract may cut the outline. Closing it keeps the zone's known part.
            chains = [chain.coords for chain in shapely.get_parts(outline)]
            rings = [shapely.LineString([*chain, chain[0]]) for chain in chains]
            self._extract.zones.append(Zone(assemble_area(rings), parse_zone_rule(tags)))
        if is_public_car_park(tags):
            centre = outline.centroid
            self._add_car_park(tags, centre.x, centre.y)

    def _add_car_park(self, tags: Tags, lng: float, lat: float) -> None:
        if self._bounds.contains_point(lng, lat):
            rules = parse_car_park_rules(tags)
            car_park = CarPark(tags.get("name"), round(lat, 6), round(lng, 6), rules)
            self._extract.car_parks.append(car_park)


def read_line(way: OsmWay) -> shapely.LineString:
    positions = way.positions
    return shapely.LineString(positions if len(positions) > 1 else [])


def assemble_area(lines: list[shapely.LineString]) -> BaseGeometry:
    """Return the area that lines enclose. A ring inside another is a hole, whatever its role."""
    return shapely.build_area(shapely.union_all(lines))
