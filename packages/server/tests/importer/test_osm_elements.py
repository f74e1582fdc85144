import numpy as np
import pytest

from largo.importer.osm_elements import parse_way


@pytest.mark.parametrize(
    "coordinate", ["0", "14", "37.3", "-0.0000001", "-179.9999999", "2.1700471"]
)
def test_coordinate_equals_the_float_of_its_text(coordinate):
    way = parse_way(f"w7 dV t T Nn5000000000001x{coordinate}y1.5,n2x3y{coordinate}\n")

    assert way.nodes.tolist() == [
        [5000000000001, float(coordinate), 1.5],
        [2, 3, float(coordinate)],
    ]


def test_missing_node_keeps_its_id_and_has_no_position():
    way = parse_way("w7 dV t T Nn1xy,n2x14.2y37.3,n3xy\n")

    np.testing.assert_array_equal(way.nodes[:, 0], [1, 2, 3])
    assert way.positions.tolist() == [[14.2, 37.3]]


def test_way_without_nodes_has_no_position():
    assert parse_way("w7 dV t T N\n").positions.shape == (0, 2)
