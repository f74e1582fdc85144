"""A start and destinations for the preview's developer panel."""

from threading import Condition

from cachetools import LRUCache, cached
from pyproj import Geod

from largo.geocoding.schemas import GeocodedPlace, GeocodeRequest
from largo.geocoding.search import search_places
from largo.road_graph.network import Place, PlaceKind
from largo.routing.schemas import Origin, RoutesRequest
from largo.schemas import ApiModel, Position, VehicleDimensions
from largo.snapshot.loading import Snapshot

SAMPLE_START_QUERY = "Via Stazione, Mazzarino"
SAMPLE_DESTINATION_NOTES = {
    "Teatro Antico, Mazzarino": "Three different routes",
    "Castello, Mazzarino": "Park and walk",
    "Duomo, Mazzarino": "A low arch on the direct road",
    "Campeggio degli Ulivi, Mazzarino": "A weak bridge on the direct road",
    "Duomo, Piazza Armerina": "Outside coverage",
}
LARGE_CAR = VehicleDimensions(width_mirrors_m=2.2, height_m=1.8, weight_t=3.2, turning_circle_m=13)
CENTRAL_STREET_COUNT = 200
DESTINATION_COUNT = 5


class Suggestion(Position):
    label: str
    town: str | None
    note: str


class Suggestions(ApiModel):
    start: Suggestion
    destinations: list[Suggestion]


@cached(LRUCache(1), key=lambda snapshot: snapshot.version, condition=Condition())
def build_suggestions(snapshot: Snapshot) -> Suggestions:
    if snapshot.dataset.is_sample:
        return Suggestions(
            start=search_suggestion(snapshot, SAMPLE_START_QUERY, note=""),
            destinations=[
                search_suggestion(snapshot, query, note)
                for query, note in SAMPLE_DESTINATION_NOTES.items()
            ],
        )
    start, *streets = list_central_streets(snapshot)
    route_counts = {street: count_routes(snapshot, start, street) for street in streets}
    streets.sort(key=lambda street: -route_counts[street])
    return Suggestions(
        start=build_suggestion(start, note=""),
        destinations=[
            build_suggestion(street, f"Different routes: {route_counts[street]}")
            for street in streets[:DESTINATION_COUNT]
        ],
    )


def search_suggestion(snapshot: Snapshot, query: str, note: str) -> Suggestion:
    place = search_places(snapshot.place_index, GeocodeRequest(query=query)).places[0]
    return build_suggestion(place, note)


def build_suggestion(place: Place | GeocodedPlace, note: str) -> Suggestion:
    return Suggestion(label=place.label, town=place.town, lat=place.lat, lng=place.lng, note=note)


def list_central_streets(snapshot: Snapshot) -> list[Place]:
    """Return the streets around the centre of the first covered town, outermost first."""
    places = snapshot.dataset.graph.network.places
    streets = [place for place in places if place.kind is PlaceKind.STREET]
    center = next((area.center for area in snapshot.coverage_areas if area.has_data), streets[0])
    ellipsoid = Geod(ellps="WGS84")
    streets.sort(
        key=lambda street: ellipsoid.inv(center.lng, center.lat, street.lng, street.lat)[2]
    )
    return streets[:CENTRAL_STREET_COUNT][::-1]


def count_routes(snapshot: Snapshot, start: Place, destination: Place) -> int:
    request = RoutesRequest(
        origin=Origin(lat=start.lat, lng=start.lng),
        destination=Position(lat=destination.lat, lng=destination.lng),
        vehicle=LARGE_CAR,
    )
    return len(snapshot.planner.plan_routes(request).candidates)
