import numpy as np
import pytest

from dev.osm_document import OsmDocument
from largo.road_graph.graph import RoadGraph
from tests.builders import add_road, build_network


def build_graph(*lines):
    document = OsmDocument()
    for line in lines:
        add_road(document, line)
    return RoadGraph(build_network(document))


def test_bearing_ignores_a_stub_vertex_at_the_junction():
    graph = build_graph([(0, 0), (0, 0.5), (100, 0.5)])

    assert graph.edge_start_bearing_deg[0] == pytest.approx(90, abs=3)


def test_right_turn_is_positive():
    graph = build_graph([(0, 0), (100, 0)], [(100, 0), (100, -100)])

    angles_deg = graph.compute_turn_angles_deg(np.array([0, 3]), np.array([2, 1]))

    assert angles_deg == pytest.approx([90, -90], abs=0.5)


def test_segment_id_leads_back_to_its_segment():
    graph = build_graph([(0, 0), (900, 0)], [(0, 0), (0, 100)])
    indices = np.arange(graph.segment_count)

    assert list(map(graph.find_segment, graph.format_segment_ids(indices))) == indices.tolist()


@pytest.mark.parametrize("segment_id", ["", "1-1", "1-1-7", "9" * 30 + "-1-0", "a-b-c"])
def test_absent_or_malformed_segment_id_is_not_found(segment_id):
    assert build_graph([(0, 0), (100, 0)]).find_segment(segment_id) is None
