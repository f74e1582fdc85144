"""Vectorised operations on index ranges, as used by compressed sparse row (CSR) tables."""

import numpy as np

from largo.arrays import IntArray


def expand_ranges(starts: IntArray, ends: IntArray) -> tuple[IntArray, IntArray]:
    """Return, for every index in each range [start, end), the range's number and the index."""
    counts = ends - starts
    range_numbers = np.repeat(np.arange(len(counts)), counts)
    shifts = ends - np.cumsum(counts)
    return range_numbers, np.arange(len(range_numbers)) + shifts[range_numbers]


def compute_offsets(rows: IntArray, row_count: int) -> IntArray:
    """Return offsets such that, with rows sorted, row `i` spans offsets[i] : offsets[i + 1]."""
    offsets = np.zeros(row_count + 1, dtype=np.int32)
    np.cumsum(np.bincount(rows, minlength=row_count), out=offsets[1:])
    return offsets
