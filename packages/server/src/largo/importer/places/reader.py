"""Collects the named elements, addresses and municipalities of an extract."""

from statistics import fmean

import shapely

from largo.importer.area_reader import assemble_area, read_line
from largo.importer.extract import Bounds, Extract, Feature, Municipality
from largo.importer.osm_elements import OsmNode, OsmRelation, OsmWay
from largo.importer.places.tags import (
    classify_place,
    format_address,
    is_municipality,
    is_surface_road,
    list_names,
)
from largo.importer.tags.syntax import Tags
from largo.road_graph.network import PlaceKind

# An element with neither key is not a place.
PLACE_KEYS = ("name", "addr:housenumber")


class PlaceReader:
    """Appends to extract."""

    def __init__(self, extract: Extract, bounds: Bounds) -> None:
        self._extract = extract
        self._bounds = bounds

    def add_node(self, node: OsmNode) -> None:
        self._add_features(f"n{node.id}", node.tags, node.lng, node.lat)

    def add_way(self, way: OsmWay) -> None:
        tags = way.tags
        if tags.keys().isdisjoint(PLACE_KEYS):
            return
        if is_municipality(tags):
            self._add_municipality(tags, [read_line(way)])
        position = _locate_way(way, is_road="highway" in tags and tags.get("area") != "yes")
        if position is not None:
            self._add_features(f"w{way.id}", tags, *position)

    def add_relation(self, relation: OsmRelation, lines: list[shapely.LineString]) -> None:
        if is_municipality(relation.tags):
            self._add_municipality(relation.tags, lines)
        elif is_place_area(relation.tags):
            center = shapely.GeometryCollection(lines).centroid
            if not center.is_empty:
                self._add_features(f"r{relation.id}", relation.tags, center.x, center.y)

    def _add_municipality(self, tags: Tags, lines: list[shapely.LineString]) -> None:
        """A boundary that the edge of the extract cuts encloses nothing, and is skipped."""
        shape = assemble_area(lines)
        if not shape.is_empty:
            self._extract.municipalities.append(Municipality(tags["name"], shape))

    def _add_features(self, element_id: str, tags: Tags, lng: float, lat: float) -> None:
        if not self._bounds.contains_point(lng, lat):
            return
        features, city = self._extract.features, tags.get("addr:city")
        if "name" in tags and (kind := classify_place(tags)) and (names := list_names(tags)):
            place_type, is_road = tags.get("place"), is_surface_road(tags)
            features.append(Feature(element_id, kind, names, lng, lat, city, place_type, is_road))
        if address := format_address(tags):
            features.append(
                Feature(f"{element_id}a", PlaceKind.ADDRESS, (address,), lng, lat, city)
            )


def is_place_area(tags: Tags) -> bool:
    is_named_place = "name" in tags and classify_place(tags) is not None
    return is_named_place or is_municipality(tags) or format_address(tags) is not None


def _locate_way(way: OsmWay, is_road: bool) -> tuple[float, float] | None:
    """Return a point on a road, or near the centre of an outline. None if no node is located."""
    positions = way.positions.tolist()
    if not positions:
        return None
    if is_road:
        positions = positions[(len(positions) - 1) // 2 : len(positions) // 2 + 1]
    elif len(positions) > 1 and positions[0] == positions[-1]:
        positions.pop()
    lngs, lats = zip(*positions, strict=True)
    return fmean(lngs), fmean(lats)
