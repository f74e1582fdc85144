import pytest

from largo.road_graph.network import RoadClass
from tests.builders import add_road, build_network
from tests.importer.builders import build_street_with_node, get_restricted_segments
from tests.scoring.builders import build_street

BOLLARD = {"barrier": "bollard"}


def test_node_rule_binds_one_short_segment():
    network = build_network(build_street_with_node(BOLLARD))

    lengths_m = network.segments.length_m[get_restricted_segments(network)]

    assert lengths_m == pytest.approx([2], abs=0.1)


def test_node_between_two_ways_binds_one_segment():
    document = build_street()
    add_road(document, [(200, 0), (100, 0)])
    document.add_node((100, 0), BOLLARD)

    assert len(get_restricted_segments(build_network(document))) == 1


def test_barrier_on_a_junction_leaves_no_path_through_it():
    document = build_street_with_node(BOLLARD)
    add_road(document, [(50, 0), (50, 80)])

    assert len(get_restricted_segments(build_network(document))) == 2


def test_barrier_on_a_major_road_junction_binds_the_side_road():
    document = build_street_with_node({"barrier": "gate", "access": "private"}, highway="primary")
    driveway_id = add_road(document, [(50, 0), (50, 80)], highway="service")

    network = build_network(document)

    assert network.segments.way_id[get_restricted_segments(network)].tolist() == [driveway_id]


def test_signed_barrier_on_a_junction_binds_the_major_road_too():
    document = build_street_with_node({"barrier": "arch", "maxheight": "2.8"}, highway="tertiary")
    add_road(document, [(50, 0), (50, 80)])

    network = build_network(document)

    assert RoadClass.TERTIARY in network.segments.road_class[get_restricted_segments(network)]


def test_node_without_a_rule_does_not_split_the_road():
    network = build_network(build_street_with_node({"barrier": "cattle_grid"}))

    assert len(network.segments.way_id) == 1
