"""The preview's base map, read from the extracts of the active dataset."""

import json
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import osmium
import shapely
from osmium.osm import Area, Node, TagList, Way

from largo.importer.osm_file import open_osm_file
from largo.scoring.schemas import Bounds

AREA_KEYS = ("landuse", "leisure", "natural")
GREEN_VALUES = {"forest", "garden", "grass", "orchard", "park", "pitch", "scrub", "wood"}
PLACE_MIN_ZOOMS = {"city": 0, "town": 0, "village": 11, "suburb": 13, "hamlet": 14}
ROAD_MIN_ZOOMS = {
    "motorway": 0,
    "trunk": 0,
    "primary": 0,
    "secondary": 10,
    "tertiary": 11,
    "unclassified": 12.5,
    "residential": 12.5,
}
MINOR_ROAD_MIN_ZOOM = 14.5
BUILDING_MIN_ZOOM = 14
LAND_COVER_MIN_ZOOM = 11
TOWN_CELL_SIZE_DEG = 0.0005


@dataclass(frozen=True, slots=True)
class Feature:
    geometry: shapely.Geometry
    layer: str
    min_zoom: float
    feature_class: str | None = None
    name: str | None = None


class BaseMap:
    def __init__(self, features: list[Feature]) -> None:
        self._features = features
        self._tree = shapely.STRtree([feature.geometry for feature in features])

    def build_geojson(self, bounds: Bounds, zoom: float) -> dict[str, Any]:
        box = shapely.box(bounds.west, bounds.south, bounds.east, bounds.north)
        features = (self._features[index] for index in self._tree.query(box))
        return {
            "type": "FeatureCollection",
            "features": [
                format_feature(feature) for feature in features if feature.min_zoom <= zoom
            ],
        }


def format_feature(feature: Feature) -> dict[str, Any]:
    return {
        "type": "Feature",
        "geometry": json.loads(shapely.to_geojson(feature.geometry)),
        "properties": {
            "layer": feature.layer,
            "class": feature.feature_class,
            "name": feature.name,
        },
    }


def read_features(extract_paths: Sequence[Path]) -> list[Feature]:
    features: list[Feature] = []
    for path in extract_paths:
        key_filter = osmium.filter.KeyFilter("highway", "building", "place", *AREA_KEYS)
        for element in (
            osmium.FileProcessor(open_osm_file(path)).with_areas().with_filter(key_filter)
        ):
            if isinstance(element, Node):
                features.extend(read_place(element))
            elif isinstance(element, Way):
                features.extend(read_road(element))
            elif isinstance(element, Area):
                features.extend(read_area(element))
    return [*features, *build_town_areas(features)]


def read_place(node: Node) -> Iterator[Feature]:
    place = node.tags.get("place")
    if place in PLACE_MIN_ZOOMS:
        point = shapely.Point(node.lon, node.lat)
        yield Feature(point, "place", PLACE_MIN_ZOOMS[place], place, node.tags.get("name"))


def read_road(way: Way) -> Iterator[Feature]:
    highway = way.tags.get("highway")
    if highway is None or way.tags.get("area") == "yes":
        return
    coordinates = [(node.lon, node.lat) for node in way.nodes if node.location.valid()]
    if len(coordinates) > 1:
        min_zoom = ROAD_MIN_ZOOMS.get(highway.removesuffix("_link"), MINOR_ROAD_MIN_ZOOM)
        line = shapely.LineString(coordinates)
        yield Feature(line, "road", min_zoom, highway, way.tags.get("name"))


def read_area(area: Area) -> Iterator[Feature]:
    layer = get_area_layer(area.tags)
    outer_ring_count, _ = area.num_rings()
    if layer and outer_ring_count:
        polygon = shapely.from_wkb(osmium.geom.WKBFactory().create_multipolygon(area))
        min_zoom = BUILDING_MIN_ZOOM if layer == "building" else LAND_COVER_MIN_ZOOM
        yield Feature(polygon, layer, min_zoom)


def get_area_layer(tags: TagList) -> str | None:
    values = {tags.get(key) for key in AREA_KEYS}
    if "building" in tags:
        return "building"
    if "water" in values:
        return "water"
    return "green" if values & GREEN_VALUES else None


def build_town_areas(features: list[Feature]) -> list[Feature]:
    """Outline the built-up land, which many extracts do not tag."""
    buildings = [feature.geometry for feature in features if feature.layer == "building"]
    centers = shapely.get_coordinates(shapely.centroid(buildings))
    x, y = np.unique(centers // TOWN_CELL_SIZE_DEG, axis=0).T
    cells = shapely.union_all(shapely.box(x, y, x + 1, y + 1))
    outline = cells.buffer(1.5).buffer(-2.1).buffer(0.9).simplify(0.03)
    towns = shapely.transform(outline, lambda points: points * TOWN_CELL_SIZE_DEG)
    return [Feature(town, "town", min_zoom=0) for town in shapely.get_parts(towns)]
