"""Coverage: the named areas in which a road can count as known."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Annotated, Literal, TypeAlias

import numpy as np
import shapely
from pydantic import AfterValidator, AliasChoices, BaseModel, Field, field_validator
from shapely.geometry.base import BaseGeometry

from largo.scoring.operator_file import parse_operator_file
from largo.scoring.route_line import ELLIPSOID

MAX_FEATURE_COUNT = 2000
DEFAULT_RADIUS_M = 3000
DEFAULT_VERTEX_COUNT = 64
# Latitude and longitude.
DEFAULT_TOWN_CENTERS = {
    "Taormina": (37.852, 15.285),
    "Erice": (38.038, 12.587),
    "Ragusa Ibla": (36.927, 14.743),
    "Modica": (36.859, 14.761),
    "Noto": (36.892, 15.070),
    "Enna": (37.567, 14.279),
    "Caltagirone": (37.238, 14.513),
    "Monreale": (38.082, 13.289),
    "Mazzarino": (37.305, 14.216),
}


def _validate_position(position: list[float]) -> list[float]:
    """Drop the altitude, if any."""
    lng, lat = position[:2]
    if not (abs(lng) <= 180 and abs(lat) <= 90):
        raise ValueError(f"position must be WGS 84 longitude and latitude, got {lng}, {lat}")
    return [lng, lat]


def _validate_name(text: str) -> str:
    name = " ".join(text.split())
    if not name or not name.isprintable():
        raise ValueError(f"name must be printable text, got {text!r}")
    return name


RingPosition: TypeAlias = Annotated[
    list[float], Field(min_length=2), AfterValidator(_validate_position)
]
Ring: TypeAlias = Annotated[list[RingPosition], Field(min_length=3, fail_fast=True)]
Rings: TypeAlias = Annotated[list[Ring], Field(min_length=1)]
AreaName: TypeAlias = Annotated[str, Field(max_length=100), AfterValidator(_validate_name)]


class PolygonGeometry(BaseModel):
    type: Literal["Polygon"] = "Polygon"
    coordinates: Rings

    def build_polygons(self) -> list[shapely.Polygon]:
        return [shapely.Polygon(self.coordinates[0], self.coordinates[1:])]


class MultiPolygonGeometry(BaseModel):
    type: Literal["MultiPolygon"] = "MultiPolygon"
    coordinates: list[Rings] = Field(min_length=1)

    def build_polygons(self) -> list[shapely.Polygon]:
        return [shapely.Polygon(rings[0], rings[1:]) for rings in self.coordinates]


AreaGeometry: TypeAlias = PolygonGeometry | MultiPolygonGeometry


class AreaProperties(BaseModel):
    # Conversions from KML and from shapefiles capitalise the property.
    name: Annotated[AreaName, Field(validation_alias=AliasChoices("name", "Name", "NAME"))]


class AreaFeature(BaseModel):
    type: Literal["Feature"] = "Feature"
    properties: AreaProperties
    geometry: AreaGeometry = Field(discriminator="type")

    @field_validator("geometry")
    @classmethod
    def check_polygons(cls, geometry: AreaGeometry) -> AreaGeometry:
        for polygon in geometry.build_polygons():
            if not polygon.is_valid:
                raise ValueError(f"polygon is invalid: {shapely.is_valid_reason(polygon)}")
        return geometry


class Coverage(BaseModel):
    """A GeoJSON FeatureCollection of named polygons. Other members are dropped."""

    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[AreaFeature] = Field(min_length=1, max_length=MAX_FEATURE_COUNT)


@dataclass(frozen=True)
class Area:
    name: str
    # In degrees of longitude and latitude.
    shape: BaseGeometry


def parse_coverage(content: bytes) -> Coverage:
    """Raise InvalidFileError for invalid content."""
    return parse_operator_file(content, Coverage)


def build_default_coverage() -> Coverage:
    return Coverage(
        features=[_build_circle(name, *center) for name, center in DEFAULT_TOWN_CENTERS.items()]
    )


def build_areas(coverage: Coverage) -> list[Area]:
    """Features that share a name form one area."""
    polygons_by_name = defaultdict(list)
    for feature in coverage.features:
        polygons_by_name[feature.properties.name].extend(feature.geometry.build_polygons())
    return [Area(name, shapely.union_all(polygons)) for name, polygons in polygons_by_name.items()]


def _build_circle(name: str, lat: float, lng: float) -> AreaFeature:
    ring = [
        list(ELLIPSOID.fwd(lng, lat, azimuth_deg, DEFAULT_RADIUS_M)[:2])
        for azimuth_deg in np.linspace(360, 0, DEFAULT_VERTEX_COUNT, endpoint=False).tolist()
    ]
    return AreaFeature(
        properties=AreaProperties(name=name),
        geometry=PolygonGeometry(coordinates=[[*ring, ring[0]]]),
    )
