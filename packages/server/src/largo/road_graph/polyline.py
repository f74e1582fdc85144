"""Encoded polylines of precision 6.

Unlike the polyline package, this is compiled, works in integers and rejects corrupt input.
"""

import numpy as np
from numba import njit

from largo.arrays import IntArray
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

_CHARACTER_OFFSET = 63
_CONTINUATION_BIT = 0x20
_CHUNK_MASK = 0x1F
_BITS_PER_CHUNK = 5
_MAX_CHUNKS_PER_VALUE = 7


def encode_polyline(vertices: IntArray) -> str:
    """vertices has shape (n, 2): longitude and latitude in microdegrees."""
    coordinates = vertices[:, ::-1].astype(np.int64).ravel()
    return _encode_coordinates(coordinates).tobytes().decode()


def decode_polyline(encoded: str) -> IntArray:
    """The inverse of encode_polyline. Raise ValueError if encoded is empty or corrupt."""
    characters = np.frombuffer(encoded.encode(errors="surrogatepass"), dtype=np.uint8)
    coordinates = _decode_coordinates(characters)
    if len(coordinates) % 2:
        raise ValueError("polyline ends with a latitude that has no longitude")
    return np.column_stack([coordinates[1::2], coordinates[::2]])


@njit(nogil=True, cache=True)
def _encode_coordinates(coordinates: IntArray) -> IntArray:
    """Return the characters for alternating latitudes and longitudes."""
    characters = np.empty(len(coordinates) * _MAX_CHUNKS_PER_VALUE, dtype=np.uint8)
    count = 0
    for index in range(len(coordinates)):
        delta = coordinates[index] - (coordinates[index - 2] if index >= 2 else 0)
        value = ~(delta << 1) if delta < 0 else delta << 1
        for _ in range(_MAX_CHUNKS_PER_VALUE):
            chunk, value = value & _CHUNK_MASK, value >> _BITS_PER_CHUNK
            characters[count] = _CHARACTER_OFFSET + chunk + (_CONTINUATION_BIT if value else 0)
            count += 1
            if not value:
                break
    return characters[:count]


@njit(nogil=True, cache=True)
def _decode_coordinates(characters: IntArray) -> IntArray:
    coordinates = np.empty(len(characters), dtype=np.int64)
    count = value = shift = 0
    for character in characters:
        chunk = int(np.int64(character)) - _CHARACTER_OFFSET
        if not 0 <= chunk <= _CONTINUATION_BIT | _CHUNK_MASK:
            raise ValueError("polyline has a character outside the range '?' to '~'")
        if shift == _MAX_CHUNKS_PER_VALUE * _BITS_PER_CHUNK:
            raise ValueError("polyline has a value that is too long")
        value |= (chunk & _CHUNK_MASK) << shift
        shift += _BITS_PER_CHUNK
        if not chunk & _CONTINUATION_BIT:
            delta = ~(value >> 1) if value & 1 else value >> 1
            coordinates[count] = delta + (coordinates[count - 2] if count >= 2 else 0)
            if abs(coordinates[count]) > (180 if count % 2 else 90) * MICRODEGREES_PER_DEGREE:
                raise ValueError("polyline has a longitude or latitude out of range")
            count, value, shift = count + 1, 0, 0
    if count == 0 or shift:
        raise ValueError("polyline is empty or truncated")
    return coordinates[:count]
