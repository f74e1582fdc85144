"""The elements of one OSM file that the importer uses."""

from dataclasses import dataclass, field
from datetime import date
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from largo.arrays import IntArray
from largo.importer.tags.syntax import Tags
from largo.importer.tags.ways import WayProfile
from largo.road_graph.network import CarPark, RestrictionRule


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
    area: BaseGeometry
    rule: RestrictionRule


@dataclass
class Extract:
    """Geometries are in degrees. Ids are unique within one extract only."""

    data_date: date | None = None
    ways: list[Way] = field(default_factory=list)
    footprints: list[BaseGeometry] = field(default_factory=list)
    zones: list[Zone] = field(default_factory=list)
    car_parks: list[CarPark] = field(default_factory=list)
    turn_relations: list[TurnRelation] = field(default_factory=list)
    incomplete_way_count: int = 0
