"""Whether a vehicle can turn from one edge into the next, or turn round."""

from dataclasses import dataclass
from functools import lru_cache

import numpy as np

from largo.arrays import BoolArray, FloatArray, IntArray
from largo.schemas import VehicleDimensions
from largo.scoring.context import ScoringContext
from largo.scoring.swept_path import compute_exit_widths_m

# The table of exit widths has one row per angle step and one column per entry width step.
ANGLE_STEP_DEG = 5
WIDTH_STEP_M = 0.1
WIDTH_STEP_COUNT = 256


@dataclass(frozen=True)
class Corners:
    """The geometry of turns, quantised so that testing a vehicle takes one lookup per turn."""

    table_index: IntArray
    exit_width_steps: IntArray
    # Both widths are mapped or measured.
    is_measured: BoolArray


@dataclass(frozen=True)
class CornerFit:
    # The vehicle cannot take the corner without reversing.
    is_tight: BoolArray
    # Tight, and neither width is an estimate.
    is_marginal: BoolArray


def build_corners(context: ScoringContext, from_edges: IntArray, to_edges: IntArray) -> Corners:
    """A U-turn is never a tight corner: find_u_turn_edges judges it."""
    angles_deg = np.abs(context.graph.compute_turn_angles_deg(from_edges, to_edges))
    is_corner = (angles_deg >= context.model.min_corner_angle_deg) & (to_edges != from_edges ^ 1)
    rows = np.rint(angles_deg * is_corner / ANGLE_STEP_DEG).astype(np.uint16)
    # The turning width at the start of an edge is the one at the end of its reverse.
    widths = context.turning_widths
    return Corners(
        table_index=rows * WIDTH_STEP_COUNT + _quantise_widths(widths.width_m[from_edges]),
        exit_width_steps=_quantise_widths(widths.width_m[to_edges ^ 1]),
        is_measured=widths.is_measured[from_edges] & widths.is_measured[to_edges ^ 1],
    )


def compute_corner_fit(corners: Corners, vehicle: VehicleDimensions) -> CornerFit:
    is_tight = corners.exit_width_steps < _build_exit_width_table(vehicle)[corners.table_index]
    return CornerFit(is_tight, is_tight & corners.is_measured)


def find_u_turn_edges(context: ScoringContext, vehicle: VehicleDimensions) -> BoolArray:
    """Return, per edge, whether its end is wide enough for a three-point turn."""
    required_m = vehicle.turning_circle_m * context.model.u_turn_width_share
    return context.turning_widths.width_m >= required_m


@lru_cache(maxsize=64)
def _build_exit_width_table(vehicle: VehicleDimensions) -> IntArray:
    """Return the flattened table. Row 0 stands for no corner, and requires no width."""
    angles_deg = np.arange(ANGLE_STEP_DEG, 181, ANGLE_STEP_DEG, dtype=float)
    entry_widths_m = np.arange(WIDTH_STEP_COUNT, dtype=float) * WIDTH_STEP_M
    exit_widths_m = compute_exit_widths_m(vehicle, angles_deg, entry_widths_m)
    return _quantise_widths(np.append(np.zeros(WIDTH_STEP_COUNT), exit_widths_m))


def _quantise_widths(widths_m: FloatArray) -> IntArray:
    steps: IntArray = np.rint(widths_m / WIDTH_STEP_M).clip(0, WIDTH_STEP_COUNT - 1)
    return steps.astype(np.uint8)
