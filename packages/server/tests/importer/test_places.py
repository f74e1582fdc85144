import pytest

from dev.osm_document import OsmDocument
from largo.importer.extract_reader import read_extract
from largo.importer.places.assembly import build_places
from largo.road_graph.network import PlaceKind
from tests.builders import add_road, build_position

STREET = [(0, 0), (100, 0)]
SQUARE = [(-500, -500), (500, -500), (500, 500), (-500, 500)]
MUNICIPALITY_TAGS = {"type": "boundary", "boundary": "administrative", "admin_level": "8"}


@pytest.fixture
def document():
    return OsmDocument()


@pytest.fixture
def list_places(document, tmp_path):
    def read_document(kind=None):
        places = build_places([read_extract(document.write_file(tmp_path / "places.osm.pbf"))])
        return [place for place in places if kind in (None, place.kind)]

    return read_document


def assert_position(place, point):
    expected = build_position(point)
    assert (place.lat, place.lng) == pytest.approx((expected.lat, expected.lng), abs=1e-5)


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"place": "town"}, [PlaceKind.TOWN]),
        ({"tourism": "guest_house"}, [PlaceKind.HOTEL]),
        ({"tourism": "caravan_site"}, [PlaceKind.CAMPSITE]),
        ({"historic": "castle"}, [PlaceKind.SIGHT]),
        ({"railway": "station"}, [PlaceKind.STATION]),
        ({"amenity": "restaurant"}, [PlaceKind.RESTAURANT]),
        ({"amenity": "parking"}, [PlaceKind.CAR_PARK]),
        ({"shop": "supermarket"}, [PlaceKind.AMENITY]),
        ({"amenity": "parking", "access": "private"}, []),
        ({"highway": "bus_stop"}, []),
        ({"highway": "footway", "public_transport": "platform"}, []),
    ],
)
def test_tags_give_the_kind(document, list_places, tags, expected_kinds):
    document.add_node((0, 0), {"name": "Belvedere", **tags})

    assert [place.kind for place in list_places()] == expected_kinds


def test_ways_of_a_street_form_one_place_at_its_middle(document, list_places):
    for west in (0, 100, 200):
        add_road(document, [(west, 0), (west + 100, 0)], name="Via Roma")

    [street] = list_places()

    assert_position(street, (150, 0))


def test_street_is_placed_on_its_drivable_part(document, list_places):
    add_road(document, STREET, name="Via Roma")
    add_road(document, [(100, 0), (200, 0)], name="Via Roma", highway="steps")
    add_road(document, [(200, 0), (300, 0)], name="Via Roma", tunnel="yes")

    [street] = list_places()

    assert_position(street, (50, 0))


def test_distant_streets_of_one_name_stay_apart(document, list_places):
    add_road(document, STREET, name="Via Roma")
    add_road(document, [(9000, 0), (9100, 0)], name="Via Roma")

    assert len(list_places()) == 2


def test_multipolygon_is_placed_at_its_centre(document, list_places):
    tags = {"type": "multipolygon", "tourism": "camp_site", "name": "Oasi"}
    document.add_relation([("w", document.add_area(SQUARE, {}), "outer")], tags)

    [campsite] = list_places()

    assert_position(campsite, (0, 0))


def test_named_building_with_an_address_gives_both(document, list_places):
    address = {"addr:street": "Via Roma", "addr:housenumber": "69 A"}
    document.add_area(SQUARE, {"tourism": "hotel", "name": "Belvedere", **address})

    assert [place.label for place in list_places()] == ["Belvedere", "Via Roma 69A"]


def test_municipality_boundary_beats_a_nearer_town(document, list_places):
    halves = [document.add_way(points, {}) for points in (SQUARE[:3], [*SQUARE[2:], SQUARE[0]])]
    members = [("w", way_id, "outer") for way_id in halves]
    document.add_relation(members, {**MUNICIPALITY_TAGS, "name": "Enna"})
    document.add_node((600, 0), {"place": "town", "name": "Calascibetta"})
    add_road(document, STREET, name="Via Roma")

    assert list_places(PlaceKind.STREET)[0].town == "Enna"


def test_nearest_town_serves_without_a_boundary(document, list_places):
    document.add_node((900, 0), {"place": "town", "name": "Noto"})
    document.add_node((-4000, 0), {"place": "town", "name": "Avola"})
    add_road(document, STREET, name="Via Roma")

    assert list_places(PlaceKind.STREET)[0].town == "Noto"


@pytest.mark.parametrize(("city", "expected_town"), [("AVOLA", "Avola"), ("96017", "Noto")])
def test_address_city_counts_if_it_names_a_town(document, list_places, city, expected_town):
    document.add_node((900, 0), {"place": "town", "name": "Noto"})
    document.add_node((-4000, 0), {"place": "town", "name": "Avola"})
    document.add_node((0, 0), {"tourism": "hotel", "name": "Belvedere", "addr:city": city})

    assert list_places(PlaceKind.HOTEL)[0].town == expected_town


def test_aliases_hold_other_names_and_the_district(document, list_places):
    document.add_node((200, 0), {"place": "suburb", "name": "Ibla"})
    document.add_node((0, 0), {"historic": "castle", "name": "Castello", "name:en": "Castle"})

    assert list_places(PlaceKind.SIGHT)[0].aliases == ("Castle", "Ibla")


def test_ids_stay_unique_across_extracts(tmp_path):
    paths = []
    for name in ("Via Roma", "Via Milano"):
        document = OsmDocument()
        add_road(document, STREET, name=name)
        paths.append(document.write_file(tmp_path / f"{name}.osm"))

    places = build_places([read_extract(path) for path in paths])

    assert len({place.id for place in places}) == 2
