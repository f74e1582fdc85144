import numpy as np
import polyline
import pytest

from largo.road_graph.polyline import decode_polyline, encode_polyline

VERTICES = np.array(
    [
        [14_216_000, 37_305_000],
        [14_216_000, 37_305_016],
        [14_215_999, 37_305_000],
        [-180_000_000, -90_000_000],
        [180_000_000, 90_000_000],
    ]
)
ENCODED = polyline.encode((VERTICES / 1e6).tolist(), precision=6, geojson=True)


def test_encoding_equals_that_of_the_polyline_package():
    assert encode_polyline(VERTICES) == ENCODED


def test_decoding_restores_the_vertices():
    assert decode_polyline(ENCODED).tolist() == VERTICES.tolist()


@pytest.mark.parametrize(
    ("encoded", "expected_message"),
    [
        ("", "empty or truncated"),
        (ENCODED[:-1], "empty or truncated"),
        ("???", "no longitude"),
        ("??\0?", "character outside"),
        ("??è?", "character outside"),
        ("~" * 20 + "??", "too long"),
        (polyline.encode([(91, 0)], precision=6), "out of range"),
    ],
)
def test_corrupt_polyline_is_refused_with_its_cause(encoded, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        decode_polyline(encoded)
