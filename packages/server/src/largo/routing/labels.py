"""Reusable search memory, so that the work of a search does not grow with the dataset."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from typing import NamedTuple

import numpy as np

from largo.arrays import FloatArray, IntArray

# Bounds the memory of the pool, whatever the number of request threads.
MAX_CONCURRENT_SEARCHES = 3


class Labels(NamedTuple):
    """One row per search direction, and one column per state."""

    # Infinite between searches.
    costs: FloatArray
    # The preceding state of the search, or the bitwise complement of the index of a seed.
    parents: IntArray


class LabelPool:
    def __init__(self, state_count: int) -> None:
        self._shape = (2, state_count)
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_SEARCHES)
        self._idle: list[Labels] = []

    @contextmanager
    def acquire_labels(self) -> Iterator[Labels]:
        """After an exception, the labels may not be reset, so they are discarded."""
        with self._semaphore:
            try:
                labels = self._idle.pop()
            except IndexError:
                labels = Labels(np.full(self._shape, np.inf), np.empty(self._shape, np.int32))
            yield labels
            self._idle.append(labels)
