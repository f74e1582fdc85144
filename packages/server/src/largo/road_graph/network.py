"""The content of a dataset: the importer's output and the road graph's input.

Tables are stored by column. NaN in a float column means that there is no value. An edge is a
segment in one direction: edge `2 * i` follows the vertices of segment `i`, and `2 * i + 1`
runs against them.
"""

from dataclasses import dataclass
from enum import IntEnum, StrEnum, auto

from largo.arrays import BoolArray, FloatArray, IntArray, TextArray


class RoadClass(IntEnum):
    """Ordered from the most to the least important. The major classes end at TERTIARY."""

    MOTORWAY = 0
    TRUNK = 1
    PRIMARY = 2
    SECONDARY = 3
    TERTIARY = 4
    UNCLASSIFIED = 5
    RESIDENTIAL = 6
    LIVING_STREET = 7
    SERVICE = 8
    TRACK = 9
    PEDESTRIAN = 10
    FOOTWAY = 11


@dataclass(frozen=True)
class Segments:
    """One row per segment. A footway is drivable in neither direction."""

    # The segment id is "{way_id}-{start_node_id}-{part_number}".
    way_id: IntArray
    start_node_id: IntArray
    part_number: IntArray
    # Dense indices, from 0, of the points where segments meet.
    start_junction: IntArray
    end_junction: IntArray
    street_name: TextArray
    road_class: IntArray
    length_m: FloatArray
    # Before any vehicle-specific reduction; includes the limit, surface, bends and width.
    speed_kmh: FloatArray
    # One-way rules only. Closures are restrictions.
    allows_forward: BoolArray
    allows_backward: BoolArray
    is_link: BoolArray
    is_roundabout: BoolArray
    is_bridge: BoolArray
    is_tunnel: BoolArray
    is_unpaved: BoolArray
    mapped_width_m: FloatArray
    # The smallest gap between building footprints that holds for 3 m.
    clearance_m: FloatArray
    # The smallest gap at any one point, such as between two corners.
    pinch_width_m: FloatArray
    estimated_width_m: FloatArray
    # The width available for turning near each end, where it is mapped or measured.
    start_width_m: FloatArray
    end_width_m: FloatArray
    has_width_evidence: BoolArray
    alley_probability: FloatArray
    bend_radius_m: FloatArray
    has_hairpin: BoolArray
    # Unsigned.
    gradient_percent: FloatArray


class RestrictionKind(StrEnum):
    WIDTH = auto()
    HEIGHT = auto()
    WEIGHT = auto()
    LENGTH = auto()
    ACCESS = auto()
    ZONE = auto()
    BARRIER = auto()
    MOTORHOME = auto()


class RestrictionBasis(StrEnum):
    LEGAL = auto()
    MAPPED = auto()
    MEASURED = auto()
    ASSUMED = auto()
    UNREADABLE = auto()


@dataclass(frozen=True, slots=True)
class RestrictionRule:
    """A limit on one dimension, or a closure to every vehicle."""

    kind: RestrictionKind
    basis: RestrictionBasis = RestrictionBasis.LEGAL
    # Metres, or tonnes for a weight. None for a closure or an unreadable value.
    value: float | None = None
    raw_value: str | None = None
    # The hours or season of a timed rule. A timed rule always counts as in force.
    condition: str | None = None
    name: str | None = None
    # A vehicle that the rule binds may still start or end a route on the edge.
    exempts_destination: bool = False


@dataclass(frozen=True)
class Restrictions:
    """Row `i` applies `rules[rule_index[i]]` to `edge[i]`. Rows are sorted by edge."""

    rules: list[RestrictionRule]
    edge: IntArray
    rule_index: IntArray


@dataclass(frozen=True, slots=True)
class TurnRestriction:
    # Consecutive edges: the approach, any via edges, then the exit.
    edges: tuple[int, ...]
    # True for only_*: every other exit is forbidden.
    is_mandatory: bool


class PlaceKind(StrEnum):
    TOWN = auto()
    STREET = auto()
    ADDRESS = auto()
    HOTEL = auto()
    CAMPSITE = auto()
    SIGHT = auto()
    STATION = auto()
    RESTAURANT = auto()
    AMENITY = auto()
    CAR_PARK = auto()
    COORDINATES = auto()


@dataclass(frozen=True, slots=True)
class Place:
    id: str
    label: str
    kind: PlaceKind
    lat: float
    lng: float
    town: str | None = None
    # Further searchable text: other names of the place, its village or its municipality.
    aliases: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class CarPark:
    """A car park that is open to the public."""

    name: str | None
    lat: float
    lng: float
    rules: tuple[RestrictionRule, ...] = ()


@dataclass(frozen=True)
class RoadNetwork:
    segments: Segments
    # Shape (n, 2): longitude and latitude in integer microdegrees, the precision of the API.
    vertices: IntArray
    # Segment `i` has vertices[vertex_offsets[i] : vertex_offsets[i + 1]], both ends included.
    vertex_offsets: IntArray
    restrictions: Restrictions
    turn_restrictions: list[TurnRestriction]
    places: list[Place]
    car_parks: list[CarPark]
