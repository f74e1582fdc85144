"""Collects the footprints, zones, city gates and car parks of an extract."""

from dataclasses import replace

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from largo.arrays import FloatArray
from largo.importer.extract import Bounds, Extract, Zone
from largo.importer.footprints import pack_footprints
from largo.importer.osm_elements import OsmNode, OsmRelation, OsmWay
from largo.importer.tags.areas import (
    is_city_gate,
    is_footprint,
    is_public_car_park,
    is_zone,
    parse_area_limits,
    parse_zone_rule,
)
from largo.importer.tags.syntax import Tags
from largo.road_graph.network import CarPark

_MIN_RING_SIZE = 4
_FOOTPRINT_BATCH_SIZE = 20_000


class AreaReader:
    """Appends to extract. Call flush_footprints after the last element."""

    def __init__(self, extract: Extract, bounds: Bounds) -> None:
        self._extract = extract
        self._bounds = bounds
        self._footprint_outlines: list[FloatArray] = []
        self._relation_footprints: list[BaseGeometry] = []

    def add_node(self, node: OsmNode) -> None:
        if is_public_car_park(node.tags):
            self._add_car_park(node.tags, node.lng, node.lat)

    def add_way(self, way: OsmWay) -> None:
        if len(way.nodes) < _MIN_RING_SIZE or way.nodes[0, 0] != way.nodes[-1, 0]:
            return
        if is_footprint(way.tags):
            self._footprint_outlines.append(way.nodes[:, 1:])
            if len(self._footprint_outlines) == _FOOTPRINT_BATCH_SIZE:
                self.flush_footprints()
        if _has_rules(way.tags):
            self._add_area_with_rules(way.tags, [read_line(way)])

    def add_relation(self, relation: OsmRelation, lines: list[shapely.LineString]) -> None:
        if is_footprint(relation.tags):
            self._relation_footprints.append(assemble_area(lines))
        if _has_rules(relation.tags):
            self._add_area_with_rules(relation.tags, lines)

    def flush_footprints(self) -> None:
        polygons = _build_complete_polygons(self._footprint_outlines)
        self._extract.incomplete_way_count += len(self._footprint_outlines) - len(polygons)
        polygons.extend(shapely.get_parts(self._relation_footprints))
        self._extract.footprint_batches.append(pack_footprints(polygons))
        self._footprint_outlines, self._relation_footprints = [], []

    def _add_area_with_rules(self, tags: Tags, lines: list[shapely.LineString]) -> None:
        outline = shapely.line_merge(shapely.GeometryCollection(lines))
        if outline.is_empty:
            return
        if is_zone(tags):
            # The edge of an extract may cut the outline. Closing it keeps the zone's known part.
            chains = [chain.coords for chain in shapely.get_parts(outline)]
            rings = [shapely.LineString([*chain, chain[0]]) for chain in chains]
            self._extract.zones.append(Zone(assemble_area(rings), parse_zone_rule(tags)))
        if is_city_gate(tags):
            rules = [replace(rule, name=tags.get("name")) for rule in parse_area_limits(tags)]
            self._extract.city_gates += [Zone(assemble_area(lines), rule) for rule in rules]
        if is_public_car_park(tags):
            centre = outline.centroid
            self._add_car_park(tags, centre.x, centre.y)

    def _add_car_park(self, tags: Tags, lng: float, lat: float) -> None:
        if self._bounds.contains_point(lng, lat):
            rules = parse_area_limits(tags)
            car_park = CarPark(tags.get("name"), round(lat, 6), round(lng, 6), rules)
            self._extract.car_parks.append(car_park)


def is_area_of_interest(tags: Tags) -> bool:
    return is_footprint(tags) or _has_rules(tags)


def read_line(way: OsmWay) -> shapely.LineString:
    positions = way.positions
    return shapely.LineString(positions if len(positions) > 1 else [])


def assemble_area(lines: list[shapely.LineString]) -> BaseGeometry:
    """Return the area that lines enclose. A ring inside another is a hole, whatever its role."""
    return shapely.build_area(shapely.union_all(lines))


def _has_rules(tags: Tags) -> bool:
    return is_zone(tags) or is_city_gate(tags) or is_public_car_park(tags)


def _build_complete_polygons(outlines: list[FloatArray]) -> list[BaseGeometry]:
    """Return a polygon for each of outlines that has no missing node."""
    if not outlines:
        return []
    corners = np.concatenate(outlines)
    corner_outline = np.repeat(np.arange(len(outlines)), [len(outline) for outline in outlines])
    is_complete = ~np.isin(corner_outline, corner_outline[np.isnan(corners[:, 0])])
    indices = np.unique_inverse(corner_outline[is_complete]).inverse_indices
    rings = shapely.linearrings(corners[is_complete], indices=indices)
    return list(np.asarray(shapely.polygons(rings)))
