"""The room that a vehicle needs to take a corner between walls without reversing.

The vehicle enters along the outer wall and turns at full lock until its front outer corner
meets the outer wall of the exit street, which that corner then follows. The inner rear wheel
cuts the corner. At the point where it leaves the entry street it must be inside the exit street.
"""

import math

import numpy as np

from largo.arrays import FloatArray
from largo.schemas import VehicleDimensions

# A vehicle has no length, so its wheelbase is derived from its turning circle. Cars and vans of
# all sizes steer the outer front wheel by about this angle and have about this overhang.
FULL_LOCK_RAD = math.radians(30)
FRONT_OVERHANG_M = 0.9
HEADING_STEP_COUNT = 90


def compute_exit_widths_m(
    vehicle: VehicleDimensions, angles_deg: FloatArray, entry_widths_m: FloatArray
) -> FloatArray:
    """Return the smallest exit width, with one row per angle and one column per entry width."""
    entry_offsets_m, exit_offsets_m = _trace_inner_rear_wheel(vehicle, np.radians(angles_deg))
    return np.array(
        [
            np.interp(entry_widths_m, entry_row, exit_row)
            for entry_row, exit_row in zip(entry_offsets_m, exit_offsets_m, strict=True)
        ]
    )


def _trace_inner_rear_wheel(
    vehicle: VehicleDimensions, angles_rad: FloatArray
) -> tuple[FloatArray, FloatArray]:
    """Return the wheel's distances from the two outer walls, per angle and heading step."""
    turning_radius_m = vehicle.turning_circle_m / 2
    axle_to_front_m = turning_radius_m * math.sin(FULL_LOCK_RAD) + FRONT_OVERHANG_M
    full_lock_radius_m = turning_radius_m * math.cos(FULL_LOCK_RAD)

    step_rad = angles_rad[:, None] / HEADING_STEP_COUNT
    turned_rad = step_rad * (np.arange(HEADING_STEP_COUNT) + 0.5)
    remaining_rad = turned_rad[:, ::-1]
    # A rear wheel whose front corner follows a straight wall traces a tractrix.
    outer_radius_m = np.maximum(axle_to_front_m / np.tan(remaining_rad), full_lock_radius_m)
    step_m = (outer_radius_m - vehicle.width_mirrors_m) * step_rad

    from_entry_wall_m = np.cumsum(step_m * np.sin(turned_rad), axis=1)
    towards_exit_wall_m = np.cumsum(step_m * np.sin(remaining_rad), axis=1)
    return (
        vehicle.width_mirrors_m + from_entry_wall_m,
        vehicle.width_mirrors_m + towards_exit_wall_m[:, -1:] - towards_exit_wall_m,
    )
