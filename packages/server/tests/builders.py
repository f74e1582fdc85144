"""Builders that tests of every package share. Points are metres from Mazzarino's centre."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.osm_document import OsmDocument
from largo.importer.pipeline import import_network
from largo.schemas import Position, VehicleDimensions

CITY_CAR = VehicleDimensions(width_mirrors_m=1.9, height_m=1.5, weight_t=1.4, turning_circle_m=9.5)
SUV = VehicleDimensions(width_mirrors_m=2.2, height_m=1.85, weight_t=3.2, turning_circle_m=12)
MOTORHOME = VehicleDimensions(
    width_mirrors_m=2.7, height_m=3.1, weight_t=3.5, turning_circle_m=14.5
)


def build_vehicle(**dimensions):
    return SUV.model_copy(update=dimensions)


def build_network(document, elevation_paths=()):
    with TemporaryDirectory() as directory:
        extract_path = document.write_file(Path(directory) / "network.osm.pbf")
        return import_network([extract_path], elevation_paths).network


def build_position(point):
    lng, lat = OsmDocument().get_lng_lat(point)
    return Position(lat=lat, lng=lng)


def add_road(document, points, tags=None, **keyword_tags):
    return document.add_way(points, {"highway": "residential", **(tags or {}), **keyword_tags})


def add_building(document, west, south, east, north):
    corners = [(west, south), (east, south), (east, north), (west, north)]
    return document.add_area(corners, {"building": "yes"})
