"""Reusable search memory, so that the work of a search does not grow with the dataset."""

from collections.abc import Iterator
from contextlib import contextmanager
from threading import BoundedSemaphore
from typing import NamedTuple

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray

# Bounds the memory of the pool, whatever the number of request threads.
MAX_CONCURRENT_SEARCHES = 3


class Labels(NamedTuple):
    # One row per search direction, and one column per state. Costs are infinite between searches.
    costs: FloatArray
    # The preceding state of the search, or the bitwise complement of the index of a seed.
    parents: IntArray
    is_settled: BoolArray
    # One heap per direction.
    queue_keys: FloatArray
    queue_states: IntArray
    # The states to reset.
    queued_states: IntArray


class LabelPool:
    def __init__(self, state_count: int, turn_count: int) -> None:
        self._state_count = state_count
        # A direction queues each seed state and each turn at most once.
        self._queue_capacity = state_count + turn_count
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_SEARCHES)
        self._idle: list[Labels] = []

    @contextmanager
    def acquire_labels(self) -> Iterator[Labels]:
        """After an exception, the labels may not be reset, so they are discarded."""
        with self._semaphore:
            try:
                labels = self._idle.pop()
            except IndexError:
                labels = self._allocate_labels()
            yield labels
            self._idle.append(labels)

    def _allocate_labels(self) -> Labels:
        """Most of each queue is never written, and so takes no physical memory."""
        return Labels(
            costs=np.full((2, self._state_count), np.inf),
            parents=np.empty((2, self._state_count), dtype=np.int32),
            is_settled=np.zeros((2, self._state_count), dtype=np.bool_),
            queue_keys=np.empty((2, self._queue_capacity)),
            queue_states=np.empty((2, self._queue_capacity), dtype=np.int32),
            queued_states=np.empty(2 * self._queue_capacity, dtype=np.int32),
        )
