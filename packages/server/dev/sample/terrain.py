"""The elevation raster of a sample town: a terrace on a slope that faces south."""

from pathlib import Path

import numpy as np
import rasterio

from dev.sample.town_frame import TownFrame

HALF_EXTENT_M = 3200
PIXEL_SIZE_M = 20
HILL_WIDTH_M = 750
# Distance south of the town's centre, and the elevation there.
PROFILE_DISTANCES_M = [-400, 480, 620, 780]
PROFILE_ELEVATIONS_M = [70, 34, 8, 0]


def write_terrain(frame: TownFrame, path: Path) -> Path:
    offsets_m = np.arange(-HALF_EXTENT_M, HALF_EXTENT_M, PIXEL_SIZE_M) + PIXEL_SIZE_M / 2
    east_m, south_m = np.meshgrid(offsets_m, offsets_m)
    # The hill is steepest on the town's axis and flattens to either side.
    relief = np.exp(-((east_m / HILL_WIDTH_M) ** 2))
    elevations_m = relief * np.interp(south_m, PROFILE_DISTANCES_M, PROFILE_ELEVATIONS_M)
    west, north = frame.translate_point((-HALF_EXTENT_M, HALF_EXTENT_M))
    with rasterio.open(
        path,
        "w",
        width=len(offsets_m),
        height=len(offsets_m),
        count=1,
        dtype="float32",
        crs=frame.document.projection.crs,
        transform=rasterio.Affine(PIXEL_SIZE_M, 0, west, 0, -PIXEL_SIZE_M, north),
    ) as raster:
        raster.write(elevations_m, 1)
    return path
