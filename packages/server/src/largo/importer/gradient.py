"""The gradient of each segment, from its incline tag or else from elevation rasters."""

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.importer.elevation import ElevationRaster
from largo.importer.polylines import Samples
from largo.importer.segment_graph import SegmentGraph
from largo.importer.strokes import Strokes
from largo.road_graph.projection import MICRODEGREES_PER_DEGREE

SAMPLE_SPACING_M = 15.0
MIN_WINDOW_M = 60.0
WINDOW_PIXELS = 4
# A raster resolves no slope over less than this distance, nor a road from a portal or an abutment.
MIN_RESOLUTION_M = 30.0
RESOLUTION_PIXELS = 1.5


def estimate_gradients_percent(
    graph: SegmentGraph, strokes: Strokes, rasters: list[ElevationRaster]
) -> FloatArray:
    """Return the unsigned mean gradient of each segment, or NaN where no raster covers it."""
    if not rasters:
        return np.full(len(graph.way_index), np.nan)
    samples = graph.lines.sample_evenly(SAMPLE_SPACING_M)
    heights_m, pixel_sizes_m = _sample_rasters(graph, samples, rasters)
    stroke, distance_m = strokes.locate_samples(samples)
    chainages_m = strokes.lines.get_chainages_m(stroke, distance_m)
    order = np.argsort(chainages_m)
    profile = _Profile(stroke[order], chainages_m[order])
    slopes = np.empty(len(order))
    slopes[order] = _compute_slopes(
        profile, heights_m[order], pixel_sizes_m[order], graph.is_off_ground[samples.line[order]]
    )
    covered_shares = samples.compute_line_means(np.isfinite(heights_m).astype(float))
    covered_shares[covered_shares == 0] = np.nan
    slopes[np.isnan(heights_m)] = 0
    return (100 * samples.compute_line_means(slopes) / covered_shares).round(1)


class _Profile:
    """Samples sorted along their strokes."""

    def __init__(self, stroke: IntArray, chainages_m: FloatArray) -> None:
        self.chainages_m = chainages_m
        self._stroke_first = np.searchsorted(stroke, stroke, side="left")
        self._stroke_last = np.searchsorted(stroke, stroke, side="right") - 1
        self.distances_m = chainages_m - chainages_m[self._stroke_first]

    def compute_end_distances_m(self) -> FloatArray:
        remaining_m = self.chainages_m[self._stroke_last] - self.chainages_m
        end_distances_m: FloatArray = np.minimum(self.distances_m, remaining_m)
        return end_distances_m

    def find_windows(self, radius_m: FloatArray) -> tuple[IntArray, IntArray]:
        """Return the first and last sample of the same stroke within radius_m of each sample."""
        first = np.searchsorted(self.chainages_m, self.chainages_m - radius_m, side="left")
        last = np.searchsorted(self.chainages_m, self.chainages_m + radius_m, side="right") - 1
        return np.maximum(first, self._stroke_first), np.minimum(last, self._stroke_last)

    def compute_moving_means(self, values: FloatArray, radius_m: FloatArray) -> FloatArray:
        first, last = self.find_windows(radius_m)
        totals = np.concatenate([[0], np.cumsum(values)])
        means: FloatArray = (totals[last + 1] - totals[first]) / (last + 1 - first)
        return means

    def interpolate_gaps(self, values: FloatArray, is_valid: BoolArray) -> FloatArray:
        """Replace invalid values within each stroke. A stroke with no valid value is level."""
        indices = np.arange(len(values))
        before = np.maximum.accumulate(np.where(is_valid, indices, -1))
        after = np.minimum.accumulate(np.where(is_valid, indices, len(values))[::-1])[::-1]
        has_before, has_after = before >= self._stroke_first, after <= self._stroke_last
        # Beyond the last valid sample of a stroke, the value of that sample continues.
        sources = np.select([has_before == has_after, has_before], [indices, before], after)
        is_anchor = is_valid | ~(has_before | has_after)
        anchors = np.where(is_valid, values, 0)[is_anchor]
        chainages_m = self.chainages_m
        filled: FloatArray = np.interp(chainages_m[sources], chainages_m[is_anchor], anchors)
        return filled


def _compute_slopes(
    profile: _Profile, heights_m: FloatArray, pixel_sizes_m: FloatArray, is_off_ground: BoolArray
) -> FloatArray:
    window_m = np.maximum(WINDOW_PIXELS * pixel_sizes_m, MIN_WINDOW_M)
    resolution_m = np.maximum(RESOLUTION_PIXELS * pixel_sizes_m, MIN_RESOLUTION_M)
    is_on_ground = profile.compute_moving_means(is_off_ground.astype(float), resolution_m) == 0
    road_heights_m = profile.interpolate_gaps(heights_m, is_on_ground & np.isfinite(heights_m))
    # A window that the end of a stroke cuts on one side would flatten a short, steep street.
    smoothing_radius_m = np.minimum(window_m / 4, profile.compute_end_distances_m())
    smoothed_m = profile.compute_moving_means(road_heights_m, smoothing_radius_m)
    positions_m = profile.compute_moving_means(profile.distances_m, smoothing_radius_m)
    first, last = profile.find_windows(window_m / 2)
    # The lower bound keeps noise on a very short stroke from becoming a steep slope.
    run_m = np.maximum(positions_m[last] - positions_m[first], resolution_m)
    slopes: FloatArray = np.abs(smoothed_m[last] - smoothed_m[first]) / run_m
    return slopes


def _sample_rasters(
    graph: SegmentGraph, samples: Samples, rasters: list[ElevationRaster]
) -> tuple[FloatArray, FloatArray]:
    """Return each sample's height, from the first raster that has one, and that pixel size."""
    chainages_m = graph.lines.get_chainages_m(samples.line, samples.distance_m)
    degrees = graph.vertices / MICRODEGREES_PER_DEGREE
    axes = [np.interp(chainages_m, graph.lines.chainages_m, axis) for axis in degrees.T]
    positions = np.column_stack(axes)
    heights_m = np.full(len(positions), np.nan)
    pixel_sizes_m = np.zeros(len(positions))
    for raster in rasters:
        is_missing = np.isnan(heights_m)
        heights_m[is_missing] = raster.sample_heights_m(positions[is_missing])
        pixel_sizes_m[is_missing] = raster.pixel_size_m
    return heights_m, pixel_sizes_m
