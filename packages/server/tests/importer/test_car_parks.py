import pytest

from tests.builders import build_network, build_position
from tests.scoring.builders import build_street


def import_car_parks(**tags):
    document = build_street()
    document.add_area([(0, 10), (40, 10), (40, 30), (0, 30)], {"amenity": "parking", **tags})
    return build_network(document).car_parks


def test_car_park_area_is_located_at_its_centre():
    (car_park,) = import_car_parks()

    centre = build_position((20, 20))
    assert (car_park.lat, car_park.lng) == pytest.approx((centre.lat, centre.lng), abs=2e-6)


def test_car_park_node_is_imported():
    document = build_street()
    document.add_node((20, 20), {"amenity": "parking", "name": "Porta Catania"})

    assert [car_park.name for car_park in build_network(document).car_parks] == ["Porta Catania"]


@pytest.mark.parametrize(
    "tags", [{"access": "private"}, {"access": "customers"}, {"parking": "garage_boxes"}], ids=str
)
def test_car_park_that_is_not_public_is_left_out(tags):
    assert import_car_parks(**tags) == []


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"parking": "multi-storey"}, [("assumed", 2.0)]),
        ({"parking": "underground", "maxheight": "2,3"}, [("legal", 2.3)]),
        ({"parking": "surface"}, []),
    ],
    ids=str,
)
def test_car_park_keeps_its_height_limit(tags, expected):
    (car_park,) = import_car_parks(**tags)

    assert [(rule.basis, rule.value) for rule in car_park.rules] == expected
