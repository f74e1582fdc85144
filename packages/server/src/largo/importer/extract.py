"""The elements of one OSM file that the importer uses."""

from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from largo.arrays import FloatArray, IntArray
from largo.importer.tags.syntax import Tags
from largo.importer.tags.ways import WayProfile
from largo.road_graph.network import CarPark, PlaceKind, RestrictionRule


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains_point(self, lng: float, lat: float) -> bool:
        return self.west <= lng <= self.east and self.south <= lat <= self.north


WORLD_BOUNDS = Bounds(-180, -90, 180, 90)


@dataclass(frozen=True, slots=True)
class Way:
    """A road or footway. A way with missing nodes becomes one Way per unbroken run of nodes."""

    id: int
    name: str | None
    profile: WayProfile
    # Shape (n, 3): the node id, then longitude and latitude in microdegrees.
    nodes: IntArray
    # The tags of the nodes that may carry a rule, by row of `nodes`.
    node_tags: dict[int, Tags]


@dataclass(frozen=True, slots=True)
class TurnRelation:
    value: str
    from_way_ids: list[int]
    via_node_ids: list[int]
    via_way_ids: list[int]
    to_way_ids: list[int]


class Zone(NamedTuple):
    """An area whose rule binds the roads inside it."""

    area: BaseGeometry
    rule: RestrictionRule


class FootprintBatch(NamedTuple):
    """Polygons as flat arrays, which take a fraction of the memory of Shapely objects."""

    # The corners of every ring in turn, with the interior of the polygon on their left.
    corners: FloatArray
    # Per ring.
    corner_counts: IntArray
    # Per polygon.
    ring_counts: IntArray


class Feature(NamedTuple):
    """A place as one OSM element gives it. A street has one per way."""

    id: str
    kind: PlaceKind
    names: tuple[str, ...]
    lng: float
    lat: float
    address_city: str | None
    # The value of the place tag.
    settlement_type: str | None = None
    is_surface_road: bool = False


class Municipality(NamedTuple):
    name: str
    shape: BaseGeometry


@dataclass
class Extract:
    """Geometries are in degrees. Ids are unique within one extract only."""

    data_date: date | None = None
    ways: list[Way] = field(default_factory=list)
    footprint_batches: list[FootprintBatch] = field(default_factory=list)
    zones: list[Zone] = field(default_factory=list)
    city_gates: list[Zone] = field(default_factory=list)
    car_parks: list[CarPark] = field(default_factory=list)
    turn_relations: list[TurnRelation] = field(default_factory=list)
    features: list[Feature] = field(default_factory=list)
    municipalities: list[Municipality] = field(default_factory=list)
    incomplete_way_count: int = 0
