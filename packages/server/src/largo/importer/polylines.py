"""Many polylines in one array, with vectorised measurement along them."""

from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import cached_property
from typing import NamedTuple, TypeVar

import numpy as np
import shapely
from numpy.typing import NDArray

from largo.arrays import FloatArray, IntArray
from largo.road_graph.ranges import compute_offsets, expand_ranges

_GAP_BETWEEN_LINES_M = 1.0
# Bounds the memory for the geometries and walls of one batch.
_BATCH_SIZE = 5_000
_BATCH_CELL_SIZE_M = 1_000.0
_THREAD_COUNT = 3

Result = TypeVar("Result")


def split_into_batches(indices: IntArray, points: FloatArray) -> list[IntArray]:
    """Split indices of points into batches of neighbours, which share their nearby footprints."""
    ordered = indices[np.lexsort(points[indices].T // _BATCH_CELL_SIZE_M)]
    return [ordered[start : start + _BATCH_SIZE] for start in range(0, len(ordered), _BATCH_SIZE)]


class Samples(NamedTuple):
    """Positions along polylines. Line `i` has the rows offsets[i] : offsets[i + 1]."""

    line: IntArray
    # From the start of the line.
    distance_m: FloatArray
    offsets: IntArray

    def compute_line_means(self, values: FloatArray) -> FloatArray:
        means: FloatArray = np.add.reduceat(values, self.offsets[:-1]) / np.diff(self.offsets)
        return means


class Polylines:
    """Line `i` is points[offsets[i] : offsets[i + 1]], in metres.

    A chainage is a position on one increasing scale that runs through all the lines in turn.
    """

    def __init__(self, points: FloatArray, offsets: IntArray) -> None:
        self.points = points
        self.offsets = offsets
        steps_m = np.hypot(*np.diff(points, axis=0, prepend=points[:1]).T)
        steps_m[offsets[:-1]] = _GAP_BETWEEN_LINES_M
        self.chainages_m: FloatArray = np.cumsum(steps_m)
        self.start_chainages_m: FloatArray = self.chainages_m[offsets[:-1]]
        self.lengths_m: FloatArray = self.chainages_m[offsets[1:] - 1] - self.start_chainages_m

    def get_chainages_m(self, line: IntArray, distance_m: FloatArray) -> FloatArray:
        """Return the chainage at distance_m along each line, clamped to the ends of the line."""
        return self.start_chainages_m[line] + np.clip(distance_m, 0, self.lengths_m[line])

    def interpolate_points(self, line: IntArray, distance_m: FloatArray) -> FloatArray:
        chainages_m = self.get_chainages_m(line, distance_m)
        # As complex numbers, both axes share one binary search.
        points = np.interp(chainages_m, self.chainages_m, self.points.view(complex).ravel())
        return np.column_stack([points.real, points.imag])

    def compute_midpoints(self, line: IntArray) -> FloatArray:
        return self.interpolate_points(line, self.lengths_m[line] / 2)

    def compute_chords(self, line: IntArray, from_m: FloatArray, to_m: FloatArray) -> FloatArray:
        """Return the vector between the points at from_m and to_m along each line."""
        return self.interpolate_points(line, to_m) - self.interpolate_points(line, from_m)

    def sample_vertices(self) -> Samples:
        line, _ = expand_ranges(self.offsets[:-1], self.offsets[1:])
        return Samples(line, self.chainages_m - self.start_chainages_m[line], self.offsets)

    def sample_evenly(self, max_spacing_m: float) -> Samples:
        """Divide each line into equal intervals, and return their midpoints."""
        counts = np.ceil(self.lengths_m / max_spacing_m).astype(np.int64)
        line, rank = expand_ranges(np.zeros_like(counts), counts)
        distance_m = (rank + 0.5) * (self.lengths_m / counts)[line]
        return Samples(line, distance_m, compute_offsets(line, len(counts)))

    def build_geometries(self, lines: IntArray) -> NDArray[np.object_]:
        """Return a Shapely LineString for each index in lines."""
        indices, vertices = expand_ranges(self.offsets[lines], self.offsets[lines + 1])
        return np.asarray(shapely.linestrings(self.points[vertices], indices=indices))

    def map_batches(
        self, compute: Callable[[IntArray], Result], lines: IntArray
    ) -> Iterator[tuple[IntArray, Result]]:
        """Yield each batch of lines with its result. compute runs in several threads at once."""
        batches = split_into_batches(lines, self.points[self.offsets[:-1]])
        with ThreadPoolExecutor(_THREAD_COUNT) as executor:
            yield from zip(batches, executor.map(compute, batches), strict=True)

    def find_in_box(self, west: float, south: float, east: float, north: float) -> IntArray:
        """Return the lines whose bounding box intersects the box."""
        minima, maxima = self.boxes
        return np.flatnonzero(((minima <= (east, north)) & (maxima >= (west, south))).all(axis=1))

    @cached_property
    def boxes(self) -> tuple[FloatArray, FloatArray]:
        """The south-west and the north-east corner of each line's bounding box."""
        starts = self.offsets[:-1]
        return np.minimum.reduceat(self.points, starts), np.maximum.reduceat(self.points, starts)
