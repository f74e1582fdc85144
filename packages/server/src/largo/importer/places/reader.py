"""Reads the named elements, addresses and municipalities of OSM files."""

from dataclasses import dataclass, field
from pathlib import Path
from statistics import fmean
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from largo.importer.area_reader import assemble_area, read_line
from largo.importer.osm_elements import OsmWay
from largo.importer.osm_source import OsmSource
from largo.importer.places.tags import (
    classify_place,
    format_address,
    is_municipality,
    is_surface_road,
    list_names,
)
from largo.importer.tags.syntax import Tags
from largo.road_graph.network import PlaceKind

_PLACE_KEYS = ("name", "addr:housenumber")


class Feature(NamedTuple):
    """A place as one OSM element gives it. A street has one per way."""

    id: str
    kind: PlaceKind
    names: list[str]
    lng: float
    lat: float
    address_city: str | None
    # The value of the place tag.
    settlement_type: str | None
    is_surface_road: bool


class Municipality(NamedTuple):
    name: str
    shape: BaseGeometry


@dataclass
class PlaceReader:
    features: list[Feature] = field(default_factory=list)
    municipalities: list[Municipality] = field(default_factory=list)

    def read_file(self, path: Path) -> None:
        source = OsmSource(path)
        for node in source.iterate_nodes(_PLACE_KEYS):
            self._add_features(f"n{node.id}", node.tags, node.lng, node.lat)
        for way in source.iterate_ways(_PLACE_KEYS):
            self._read_way(way)
        self._read_relations(source)

    def _read_way(self, way: OsmWay) -> None:
        tags = way.tags
        if is_municipality(tags):
            self._add_municipality(tags, [read_line(way)])
        position = _locate_way(way, is_road="highway" in tags and tags.get("area") != "yes")
        if position is not None:
            self._add_features(f"w{way.id}", tags, *position)

    def _read_relations(self, source: OsmSource) -> None:
        areas = []
        for relation in source.iterate_relations():
            if relation.tags.get("type") in {"multipolygon", "boundary"}:
                tags = relation.tags
                is_place = "name" in tags and classify_place(tags)
                if is_place or is_municipality(tags) or format_address(tags):
                    areas.append((f"r{relation.id}", tags, relation.find_member_ids("w")))
        member_ids = {way_id for _, _, way_ids in areas for way_id in way_ids}
        lines_by_id = {way.id: read_line(way) for way in source.iterate_ways_by_id(member_ids)}
        for element_id, tags, way_ids in areas:
            lines = [lines_by_id[way_id] for way_id in way_ids if way_id in lines_by_id]
            if is_municipality(tags):
                self._add_municipality(tags, lines)
            elif not (center := shapely.GeometryCollection(lines).centroid).is_empty:
                self._add_features(element_id, tags, center.x, center.y)

    def _add_municipality(self, tags: Tags, lines: list[shapely.LineString]) -> None:
        """A boundary that the edge of the extract cuts encloses nothing, and is skipped."""
        shape = assemble_area(lines)
        if not shape.is_empty:
            self.municipalities.append(Municipality(tags["name"], shape))

    def _add_features(self, element_id: str, tags: Tags, lng: float, lat: float) -> None:
        names, address, city = list_names(tags), format_address(tags), tags.get("addr:city")
        lng, lat = round(lng, 6), round(lat, 6)
        if names and (kind := classify_place(tags)):
            settlement_type, is_road = tags.get("place"), is_surface_road(tags)
            self.features.append(
                Feature(element_id, kind, names, lng, lat, city, settlement_type, is_road)
            )
        if address:
            self.features.append(
                Feature(f"{element_id}a", PlaceKind.ADDRESS, [address], lng, lat, city, None, False)
            )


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
