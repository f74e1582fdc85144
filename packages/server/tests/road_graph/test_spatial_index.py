import numpy as np
import pytest
import shapely

from largo.road_graph.spatial_index import SpatialIndex

RANDOM = np.random.default_rng(1)
# 300 lines of four vertices each.
POINTS = RANDOM.uniform(-1000, 1000, (300, 1, 2)) + RANDOM.uniform(-150, 150, (300, 4, 2))
QUERIES = RANDOM.uniform(-1200, 1200, (50, 2))
LINES = shapely.linestrings(POINTS)


@pytest.fixture(scope="module")
def index():
    return SpatialIndex(POINTS.reshape(-1, 2), np.arange(0, 1201, 4, dtype=np.int32))


def test_nearby_segments_are_those_that_shapely_finds(index):
    nearby = index.find_nearby_points(QUERIES, 120)

    expected = shapely.STRtree(LINES).query(shapely.points(QUERIES), "dwithin", 120)
    assert sorted(np.column_stack(nearby[:2]).tolist()) == sorted(expected.T.tolist())


def test_fraction_locates_the_nearest_point(index):
    nearby = index.find_nearby_points(QUERIES, 120)

    queries = shapely.points(QUERIES[nearby.query_index])
    expected = shapely.line_locate_point(LINES[nearby.segment], queries, normalized=True)
    assert nearby.fraction == pytest.approx(expected)


@pytest.mark.parametrize("box", [(-300, -200, 400, 90), (-1e9, -1e9, 1e9, 1e9)])
def test_box_query_returns_each_segment_once(index, box):
    expected = shapely.STRtree(LINES).query(shapely.box(*box))

    assert sorted(index.find_segments_in_box(*box)) == sorted(expected)


def test_point_that_cannot_be_projected_has_no_nearby_segment(index):
    assert len(index.find_nearby_points(np.array([np.inf, np.inf]), 1500).segment) == 0
