import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from largo.road_graph.graph import RoadGraph
from tests.builders import add_road, build_network
from tests.importer.builders import build_segments
from tests.scoring.builders import build_street

STREET_WITH_MIDPOINT = [(0, 0), (50, 0), (100, 0)]

coordinates = st.sampled_from([0, 0.02, 0.2, 1, 6, 50, 700])
points = st.tuples(coordinates, coordinates)


def list_segment_ids(network):
    graph = RoadGraph(network)
    return graph.format_segment_ids(np.arange(graph.segment_count))


def test_way_is_split_at_a_junction():
    document = build_street(points=STREET_WITH_MIDPOINT)
    add_road(document, [(50, 0), (50, 80)])

    segments = build_network(document).segments

    assert segments.end_junction[0] == segments.start_junction[1] == segments.start_junction[2]


def test_bridge_does_not_join_the_road_below():
    document = build_street()
    add_road(document, [(50, -40), (50, 40)], bridge="yes")

    assert len(build_network(document).segments.way_id) == 2


def test_long_road_is_split_into_parts_of_about_200_m():
    assert build_segments([(0, 0), (1050, 0)]).length_m == pytest.approx([210] * 5, abs=0.2)


def test_segment_ids_survive_an_unrelated_edit():
    document = build_street(points=[(0, 0), (600, 0)])
    original_ids = list_segment_ids(build_network(document))
    add_road(document, [(600, 0), (9000, 4000)])

    assert set(original_ids) < set(list_segment_ids(build_network(document)))


def test_steps_are_a_segment_that_is_not_drivable():
    document = build_street()
    add_road(document, [(100, 0), (100, 30)], highway="steps")

    segments = build_network(document).segments

    assert (segments.allows_forward | segments.allows_backward).tolist() == [True, False]


def test_crossing_does_not_split_the_road():
    document = build_street(points=STREET_WITH_MIDPOINT)
    add_road(document, [(50, -5), (50, 0), (50, 5)], highway="footway", footway="crossing")

    assert len(build_network(document).segments.way_id) == 1


def test_sidewalk_is_kept_only_where_it_connects_steps_to_the_road():
    document = build_street()
    sidewalk = [(0, 0), (0, 5), (90, 5), (100, 5), (100, 0)]
    sidewalk_id = add_road(document, sidewalk, highway="footway", footway="sidewalk")
    add_road(document, [(90, 5), (90, 40)], highway="steps")

    segments = build_network(document).segments

    assert segments.length_m[segments.way_id == sidewalk_id] == pytest.approx([15], abs=0.2)


@settings(derandomize=True, deadline=None, database=None, max_examples=60)
@given(st.lists(st.lists(points, min_size=1, max_size=7), max_size=5), st.lists(points, max_size=3))
def test_degenerate_ways_give_valid_segments(ways, bollards):
    document = build_street()
    for way_points in ways:
        add_road(document, way_points)
    for point in bollards:
        document.add_node(point, {"barrier": "bollard"})

    network = build_network(document)

    geometries = np.split(network.vertices, network.vertex_offsets[1:-1])
    assert all(len(line) > 1 and np.diff(line, axis=0).any(axis=1).all() for line in geometries)
    assert (network.segments.start_junction != network.segments.end_junction).all()
    assert (network.segments.speed_kmh > 0).all()
    assert len(set(list_segment_ids(network))) == len(geometries)
