"""Encoded polylines of precision 6.

Unlike the polyline package, this is vectorised, works in integers and rejects corrupt input.
"""

import numpy as np

from largo.arrays import IntArray
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

_CHARACTER_OFFSET = 63
_CONTINUATION_BIT = 0x20
_BITS_PER_CHUNK = 5
_MAX_CHUNKS_PER_VALUE = 7
_CHUNK_SHIFTS = _BITS_PER_CHUNK * np.arange(_MAX_CHUNKS_PER_VALUE)


def encode_polyline(vertices: IntArray) -> str:
    """vertices has shape (n, 2): longitude and latitude in microdegrees."""
    deltas = vertices[:, ::-1].astype(np.int64).ravel()
    deltas[2:] -= deltas[:-2].copy()
    remainders = ((deltas << 1) ^ (deltas >> 63))[:, None] >> _CHUNK_SHIFTS
    is_used = remainders > 0
    is_used[:, 0] = True
    used = remainders[is_used]
    chunks = used & (_CONTINUATION_BIT - 1) | _CONTINUATION_BIT * (used >= _CONTINUATION_BIT)
    return bytes((chunks + _CHARACTER_OFFSET).astype(np.uint8)).decode()


def decode_polyline(encoded: str) -> IntArray:
    """The inverse of encode_polyline. Raise ValueError if encoded is empty or corrupt."""
    deltas = _decode_values(encoded)
    if len(deltas) % 2:
        raise ValueError("polyline ends with a latitude that has no longitude")
    vertices = np.cumsum(deltas.reshape(-1, 2)[:, ::-1], axis=0)
    if (np.abs(vertices) > np.array([180, 90]) * MICRODEGREES_PER_DEGREE).any():
        raise ValueError("polyline has a longitude or latitude out of range")
    return np.ascontiguousarray(vertices)


def _decode_values(encoded: str) -> IntArray:
    characters = np.frombuffer(encoded.encode(errors="surrogatepass"), dtype=np.uint8)
    chunks = characters.astype(np.int64) - _CHARACTER_OFFSET
    if ((chunks < 0) | (chunks >= 2 * _CONTINUATION_BIT)).any():
        raise ValueError("polyline has a character outside the range '?' to '~'")
    if len(chunks) == 0 or chunks[-1] & _CONTINUATION_BIT:
        raise ValueError("polyline is empty or truncated")
    ends = np.flatnonzero(chunks < _CONTINUATION_BIT) + 1
    chunk_counts = np.diff(ends, prepend=0)
    if chunk_counts.max() > _MAX_CHUNKS_PER_VALUE:
        raise ValueError(f"polyline has a value of more than {_MAX_CHUNKS_PER_VALUE} characters")
    starts = ends - chunk_counts
    shifts = _BITS_PER_CHUNK * (np.arange(len(chunks)) - np.repeat(starts, chunk_counts))
    zigzag_values = np.add.reduceat((chunks & (_CONTINUATION_BIT - 1)) << shifts, starts)
    values: IntArray = (zigzag_values >> 1) ^ -(zigzag_values & 1)
    return values
