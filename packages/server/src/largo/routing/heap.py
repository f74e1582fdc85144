"""A min-heap in preallocated arrays. Numba's heapq makes a search take twice as long."""

import numpy as np
from numba import njit

from largo.arrays import FloatArray, IntArray


@njit(nogil=True, cache=True)
def push_entry(keys: FloatArray, values: IntArray, size: int, key: float, value: int) -> None:
    """size is the number of entries before the call."""
    position = size
    while position and keys[(position - 1) >> 1] > key:
        parent = (position - 1) >> 1
        keys[position], values[position] = keys[parent], values[parent]
        position = parent
    keys[position], values[position] = key, value


@njit(nogil=True, cache=True)
def pop_entry(keys: FloatArray, values: IntArray, size: int) -> int:
    """Remove the entry at index 0, which has the smallest key, and return its value."""
    value, last = np.int64(values[0]), size - 1
    position, child = 0, 1
    while child < last:
        child += keys[child + 1] < keys[child]
        if keys[child] >= keys[last]:
            break
        keys[position], values[position] = keys[child], values[child]
        position, child = child, 2 * child + 1
    keys[position], values[position] = keys[last], values[last]
    return int(value)
