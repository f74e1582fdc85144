import pytest

from largo.geocoding.coordinates import parse_coordinates
from largo.schemas import Position


@pytest.mark.parametrize(
    "query",
    [
        "37.305, 14.216",
        "37.305,14.216",
        " (37.305  14.216) ",
        "37,305 14,216",
        "37,305, 14,216",
        "37.305; 14.216",
        "37.305° N, 14.216° E",
        "N37.305 E14.216",
        "14.216E 37.305N",
        "lat: 37.305, long: 14.216",
        "37°18'18.0\"N 14°12'57.6\"E",
        "37° 18′ 18″ N, 14° 12′ 57,6″ E",
        "N 37°18.3' E 14°12.96'",
        "geo:37.305,14.216?z=17",
        "geo:0,0?q=37.305,14.216",
        "https://maps.example/?ll=37.305%2C14.216",
        "https://maps.example/place/@37.1,14.1,15z/data=!3d37.305!4d14.216",
        "https://maps.example/#map=17/37.305/14.216",
    ],
)
def test_pasted_position_is_read(query):
    assert parse_coordinates(query) == Position(lat=37.305, lng=14.216)


@pytest.mark.parametrize("query", ["-33.5, -70.25", "33.5S 70.25W", "33°30'S 70°15'O"])
def test_south_and_west_are_negative(query):
    assert parse_coordinates(query) == Position(lat=-33.5, lng=-70.25)


@pytest.mark.parametrize(
    "query", ["Via Roma 37, 14", "37 14", "37,305", "97.3, 14.2", "37.3, 214.2"]
)
def test_other_text_is_not_a_position(query):
    assert parse_coordinates(query) is None
