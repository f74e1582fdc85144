"""Place search."""

from largo.geocoding.coordinates import parse_coordinates
from largo.geocoding.place_index import PlaceIndex
from largo.geocoding.query import Term, list_readings
from largo.geocoding.ranking import rank_entries
from largo.geocoding.schemas import MAX_RESULT_COUNT, GeocodedPlace, GeocodeRequest, GeocodeResponse
from largo.geocoding.words import split_words
from largo.road_graph.network import PlaceKind
from largo.schemas import Position

# These are often named after their town or street, and are different destinations from it.
DISTINCT_KINDS = (PlaceKind.STATION, PlaceKind.CAR_PARK, PlaceKind.HOTEL, PlaceKind.RESTAURANT)


def search_places(index: PlaceIndex, request: GeocodeRequest) -> GeocodeResponse:
    """Return the best matches, with one result per name and town."""
    position = parse_coordinates(request.query)
    if position is not None:
        return GeocodeResponse(places=[_describe_position(position)])
    for terms in list_readings(request.query):
        if places := _find_places(index, terms, request.bias_location):
            return GeocodeResponse(places=places)
    return GeocodeResponse(places=[])


def _find_places(
    index: PlaceIndex, terms: list[Term], bias: Position | None
) -> list[GeocodedPlace]:
    results: dict[object, GeocodedPlace] = {}
    for entry in rank_entries(index, terms, bias):
        place = _describe_entry(index, entry)
        kind = place.kind if place.kind in DISTINCT_KINDS else None
        results.setdefault((*split_words(place.label), place.town, kind), place)
        if len(results) == MAX_RESULT_COUNT:
            break
    return list(results.values())


def _describe_entry(index: PlaceIndex, entry: int) -> GeocodedPlace:
    place = index.places[entry]
    return GeocodedPlace(
        id=place.id,
        label=place.label,
        kind=place.kind,
        lat=place.lat,
        lng=place.lng,
        town=index.get_town(entry),
    )


def _describe_position(position: Position) -> GeocodedPlace:
    return GeocodedPlace(
        id=f"coordinates:{position.lat:.6f},{position.lng:.6f}",
        label=f"{position.lat:.5f}, {position.lng:.5f}",
        kind=PlaceKind.COORDINATES,
        lat=position.lat,
        lng=position.lng,
        town=None,
    )
