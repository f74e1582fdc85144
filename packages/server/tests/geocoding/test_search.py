import pytest
import shapely

from largo.geocoding.covered_towns import CoveredTown
from largo.geocoding.place_index import PlaceIndex
from largo.geocoding.query import list_readings
from largo.geocoding.schemas import GeocodeRequest
from largo.geocoding.search import search_places
from largo.road_graph.network import Place, PlaceKind
from largo.schemas import Position

TOWN_POSITIONS = {
    "Enna": Position(lat=37.567, lng=14.279),
    "Noto": Position(lat=36.892, lng=15.070),
    None: Position(lat=37.305, lng=14.216),
}
MAZZARINO = CoveredTown("Mazzarino", shapely.box(14.1, 37.2, 14.3, 37.4), TOWN_POSITIONS[None])


def build_place(label, town, kind=PlaceKind.STREET, aliases=()):
    position = TOWN_POSITIONS[town]
    town = None if label == town else town
    return Place(f"{label}/{town}", label, kind, position.lat, position.lng, town, aliases)


INDEX = PlaceIndex(
    [
        build_place("Enna", "Enna", PlaceKind.TOWN),
        build_place("Pergusa", "Enna", PlaceKind.TOWN),
        build_place("Borgo Cascino", "Enna", PlaceKind.TOWN),
        build_place("Via dei Miti", "Enna", aliases=("Pergusa",)),
        build_place("Via Roma", "Enna"),
        build_place("Via Roma 69/2", "Enna", PlaceKind.ADDRESS),
        build_place("Via Roma 69", "Enna", PlaceKind.ADDRESS),
        build_place("Via Roma 69/A", "Enna", PlaceKind.ADDRESS),
        build_place("Via Roma 3-5", "Enna", PlaceKind.ADDRESS),
        build_place("Via Rosa 8", "Enna", PlaceKind.ADDRESS),
        build_place("Via Noto", "Enna"),
        build_place("Piazza Municipio", "Enna"),
        build_place("Piazza Italia", "Enna"),
        build_place("Via della Stazione", "Enna"),
        build_place("Via Giuseppe Garibaldi", "Enna"),
        build_place("Via Verga", "Enna"),
        build_place("Palazzo Pollicarini", "Enna", PlaceKind.SIGHT),
        build_place("Palazzo della Provincia di Enna", "Enna", PlaceKind.SIGHT),
        build_place("Castello di Lombardia", "Enna", PlaceKind.SIGHT, ("Lombard Fortress",)),
        build_place("Noto", "Noto", PlaceKind.TOWN),
        build_place("Via Roma", "Noto"),
        build_place("Piazza Municipio", "Noto"),
        build_place("Via Giuseppe Garibaldi", "Noto"),
        build_place("Corso Garibaldi", "Noto"),
        build_place("Via della Libertà", "Noto"),
        build_place("Via Sant'Agata", "Noto"),
        build_place("Via S. Corrado", "Noto"),
        build_place("Via XX Settembre", "Noto"),
        build_place("Via XX Settembre 20", "Noto", PlaceKind.ADDRESS),
        build_place("Strada Statale 115", "Noto"),
        build_place("Cattedrale di San Nicolò", "Noto", PlaceKind.SIGHT),
        build_place("Belvedere", "Noto", PlaceKind.HOTEL),
        build_place("Falconara", "Noto", PlaceKind.STATION),
        build_place("Oasi", "Noto", PlaceKind.CAMPSITE),
        build_place("Stadio", "Noto", PlaceKind.CAR_PARK),
    ]
)


def list_results(query, index=INDEX, near="Enna"):
    request = GeocodeRequest(query=query, bias_location=TOWN_POSITIONS[near])
    return [(place.label, place.town) for place in search_places(index, request).places]


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("VIA DELLA LIBERTA'", "Via della Libertà"),
        ("  via   liberta\u0300 ", "Via della Libertà"),
        ("via sant’agata", "Via Sant'Agata"),
        ("via santagata", "Via Sant'Agata"),
        ("Via S.Agata", "Via Sant'Agata"),
        ("via san corrado", "Via S. Corrado"),
        ("P.zza Municipio", "Piazza Municipio"),
        ("c.so garibaldi noto", "Corso Garibaldi"),
        ("via 20 settembre", "Via XX Settembre"),
        ("via venti settembre", "Via XX Settembre"),
        ("SS115", "Strada Statale 115"),
        ("viaroma", "Via Roma"),
        ("Via Giovanni Verga", "Via Verga"),
        ("piazza italia enna", "Piazza Italia"),
        ("via della stazione enna", "Via della Stazione"),
        ("palazzo della provincia di enna", "Palazzo della Provincia di Enna"),
        ("duomo di noto", "Cattedrale di San Nicolò"),
        ("noto cathedral", "Cattedrale di San Nicolò"),
        ("lombard fortress", "Castello di Lombardia"),
    ],
)
def test_other_spelling_finds_the_place(query, expected_label):
    assert list_results(query)[0][0] == expected_label


@pytest.mark.parametrize("word", ["Munciipio", "Municpio", "Municippio", "Nunicipio", "Munci"])
def test_one_typo_is_tolerated_with_the_town_first(word):
    assert list_results(f"Noto, Piazza {word}") == [("Piazza Municipio", "Noto")]


@pytest.mark.parametrize("query", ["via g", "via gar", "garib", "via garibaldi e", "via g. garib"])
def test_prefix_finds_the_street_while_typing(query):
    assert list_results(query)[0] == ("Via Giuseppe Garibaldi", "Enna")


def test_misspelt_town_is_found_beside_a_place_with_that_spelling():
    hotel = build_place("Villa Ena", "Enna", PlaceKind.HOTEL)
    index = PlaceIndex([build_place("Enna", "Enna", PlaceKind.TOWN), hotel])

    assert ("Enna", None) in list_results("ena", index)


def test_surname_finds_the_street_in_the_named_town():
    assert list_results("Via Garibaldi, Noto")[0] == ("Via Giuseppe Garibaldi", "Noto")


@pytest.mark.parametrize(
    "query",
    [
        "Via Roma 69 Enna",
        "Via Roma, 69, Enna",
        "69 Via Roma, Enna",
        "Enna via Roma n. 69",
        "Via Roma, 69, 94100 Enna EN, Italia",
        "Casa Rossi, Via Roma, 69, 94100 Enna EN",
    ],
)
def test_house_number_finds_the_address(query):
    assert list_results(query)[0] == ("Via Roma 69", "Enna")


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("via roma 69a", "Via Roma 69/A"),
        ("via roma 69/A", "Via Roma 69/A"),
        ("via roma 69/2", "Via Roma 69/2"),
        ("via roma 5", "Via Roma 3-5"),
        ("via 20 settembre 20", "Via XX Settembre 20"),
    ],
)
def test_compound_house_number_finds_the_address(query, expected_label):
    assert list_results(query)[0][0] == expected_label


def test_address_ranks_above_its_street_under_a_short_name():
    street = build_place("Corso Pietro Vannucci", "Enna", aliases=("Corso Vannucci",))
    index = PlaceIndex([street, build_place("Corso Pietro Vannucci 19", "Enna", PlaceKind.ADDRESS)])

    assert list_results("Corso Vannucci 19, Enna", index)[0][0] == "Corso Pietro Vannucci 19"


def test_unmapped_house_number_gives_the_street_rather_than_a_similar_address():
    assert list_results("via roma 8 enna")[0] == ("Via Roma", "Enna")


@pytest.mark.parametrize(("near", "far"), [("Enna", "Noto"), ("Noto", "Enna")])
def test_nearer_of_equal_streets_is_first(near, far):
    assert list_results("via roma", near=near) == [("Via Roma", near), ("Via Roma", far)]


@pytest.mark.parametrize(
    "query",
    [
        "noto",
        "Noto (SR)",
        "Noto, Siracusa",
        "Noto, Sicily, Italy",
        "noto centro",
        "centro storico di Noto",
        "Noto old town",
        "Noto city centre",
        "comune di Noto",
    ],
)
def test_town_ranks_above_a_nearer_street_of_its_name(query):
    assert list_results(query)[0] == ("Noto", None)


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("hotel noto", "Belvedere"),
        ("campeggio noto", "Oasi"),
        ("car park in Noto", "Stadio"),
        ("area sosta camper noto", "Oasi"),
        ("camper stop", "Oasi"),
        ("Noto train station", "Falconara"),
        ("stazione ferroviaria di Noto", "Falconara"),
    ],
)
def test_kind_and_town_find_places_of_that_kind(query, expected_label):
    assert list_results(query)[0] == (expected_label, "Noto")


@pytest.mark.parametrize("village", ["Pergusa", "Borgo Cascino"])
def test_street_is_found_under_every_village_of_its_municipality(village):
    assert list_results(f"Via dei Miti, {village}") == [("Via dei Miti", "Enna")]


@pytest.mark.parametrize(
    "query",
    [
        "Via Roma, Noto, Siracusa",
        "via roma noto provincia di siracusa",
        "Via Roma, 7, 96017 Noto, Free municipal consortium of Syracuse, Italy",
    ],
)
def test_province_after_the_town_is_ignored(query):
    assert list_results(query) == [("Via Roma", "Noto")]


def test_pasted_name_and_address_find_the_named_place():
    assert list_results("Hotel Belvedere, Via Roma 4, 96017 Noto SR") == [("Belvedere", "Noto")]


def test_short_words_beyond_the_limit_are_ignored():
    [terms] = list_readings("a b c d e f g h roma")

    assert {term.word for term in terms} == {"roma", *"abcde"}


@pytest.mark.parametrize("query", ["Via Verga, Noto", "Via Verga, Noto, Enna", "Via Libertà, Enna"])
def test_street_of_another_town_is_not_offered(query):
    assert list_results(query) == []


def test_street_appears_once_per_town():
    index = PlaceIndex([build_place("Via Roma", "Enna"), build_place("via ROMA", "Enna")])

    assert list_results("via roma", index) == [("Via Roma", "Enna")]


def test_results_are_limited_to_five():
    assert len(list_results("v")) == 5


@pytest.mark.parametrize("query", ["zzzzz", " ", "...", "\0", "😀", "%' OR 1=1 --", "zz " * 66])
def test_meaningless_query_finds_nothing(query):
    assert list_results(query) == []


def test_empty_index_finds_nothing():
    assert list_results("via roma 5", PlaceIndex([])) == []


def test_coverage_area_is_the_town_of_a_place_without_one():
    index = PlaceIndex([build_place("Via Roma", None)], [MAZZARINO])

    assert list_results("via roma mazzarino", index) == [("Via Roma", "Mazzarino")]


def test_place_with_no_town_is_found_beside_an_unknown_town_name():
    index = PlaceIndex([build_place("Via Roma", None)])

    assert list_results("via roma palermo", index) == [("Via Roma", None)]


def test_covered_town_without_a_place_node_is_found():
    assert list_results("mazzarino", PlaceIndex([], [MAZZARINO])) == [("Mazzarino", None)]


def test_coordinates_are_their_own_result():
    [place] = search_places(INDEX, GeocodeRequest(query="37.305, 14.216")).places

    assert (place.kind, place.lat, place.lng) == (PlaceKind.COORDINATES, 37.305, 14.216)
