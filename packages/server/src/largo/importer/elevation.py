"""Reads heights from elevation rasters in any coordinate reference system."""

import math
import warnings
import zipfile
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import rasterio
from pyproj import Geod, Transformer
from pyproj.exceptions import ProjError
from rasterio.errors import NotGeoreferencedWarning, RasterioError
from rasterio.io import DatasetReader
from rasterio.windows import Window
from scipy.ndimage import map_coordinates

from largo.arrays import FloatArray
from largo.importer.errors import SourceError

# Other GDAL formats, such as VRT, can refer to further files and URLs.
_DRIVERS = ["GTiff", "SRTMHGT", "AAIGrid"]
_RASTER_SUFFIXES = (".tif", ".tiff", ".hgt", ".asc")
_WINDOW_SIZE_PIXELS = 2048
# A lower value is a no-data marker, such as -9999, that the raster does not declare.
_MIN_HEIGHT_M = -500


@dataclass(frozen=True)
class ElevationRaster:
    gdal_path: str
    pixel_size_m: float

    def sample_heights_m(self, positions: FloatArray) -> FloatArray:
        """Interpolate the height at each longitude and latitude. NaN means no data."""
        heights_m = np.full(len(positions), np.nan)
        with _open_dataset(self.gdal_path) as dataset:
            transformer = Transformer.from_crs("EPSG:4326", dataset.crs, always_xy=True)
            with np.errstate(invalid="ignore"):
                columns, rows = ~dataset.transform @ transformer.transform(*positions.T)
            pixels = np.column_stack([rows, columns])
            inside = np.flatnonzero(((pixels >= 0) & (pixels <= dataset.shape)).all(axis=1))
            windows = (pixels[inside] // _WINDOW_SIZE_PIXELS) @ (dataset.width, 1)
            for window in np.unique(windows):
                selected = inside[windows == window]
                heights_m[selected] = _interpolate_pixels(dataset, pixels[selected])
        return heights_m


def open_rasters(paths: Sequence[Path]) -> list[ElevationRaster]:
    """Return the rasters in paths, finest first. Raise SourceError for an unusable file."""
    rasters = []
    for gdal_path in (gdal_path for path in paths for gdal_path in _list_gdal_paths(path)):
        with _open_dataset(gdal_path) as dataset:
            rasters.append(ElevationRaster(gdal_path, _measure_pixel_size_m(dataset)))
    return sorted(rasters, key=lambda raster: raster.pixel_size_m)


def _list_gdal_paths(path: Path) -> list[str]:
    if not zipfile.is_zipfile(path):
        return [str(path.absolute())]
    try:
        with zipfile.ZipFile(path) as archive:
            names = [name for name in archive.namelist() if not name.startswith("__MACOSX/")]
    except zipfile.BadZipFile as error:
        raise SourceError(f"{path.name} is truncated or corrupt: {error}") from error
    rasters = [name for name in names if name.lower().endswith(_RASTER_SUFFIXES)]
    if not rasters:
        raise SourceError(f"{path.name} contains no elevation raster (.tif, .hgt or .asc)")
    return [f"/vsizip/{{{path.absolute()}}}/{name}" for name in rasters]


@contextmanager
def _open_dataset(gdal_path: str) -> Iterator[DatasetReader]:
    name = Path(gdal_path).name
    try:
        with (
            rasterio.Env(),
            warnings.catch_warnings(action="ignore", category=NotGeoreferencedWarning),
            DatasetReader(gdal_path, driver=_DRIVERS) as dataset,
        ):
            if not dataset.crs:
                raise SourceError(f"{name} has no coordinate reference system")
            yield dataset
    except (RasterioError, ProjError) as error:
        cause = error.__cause__ or error
        raise SourceError(f"{name} is not a readable elevation raster: {cause}") from error


def _measure_pixel_size_m(dataset: DatasetReader) -> float:
    row, column = dataset.height // 2, dataset.width // 2
    transformer = Transformer.from_crs(dataset.crs, "EPSG:4326", always_xy=True)
    diagonal = transformer.transform(*dataset.xy([row, row + 1], [column, column + 1]))
    return Geod(ellps="WGS84").line_length(*diagonal) / math.sqrt(2)


def _interpolate_pixels(dataset: DatasetReader, pixels: FloatArray) -> FloatArray:
    """pixels are fractional rows and columns, with (0.5, 0.5) at the centre of the first pixel."""
    start = np.maximum(pixels.min(axis=0) - 1, 0).astype(int)
    stop = np.minimum(pixels.max(axis=0) + 2, dataset.shape).astype(int)
    window = Window.from_slices(*zip(start.tolist(), stop.tolist(), strict=True))
    values = dataset.read(1, window=window, masked=True).astype(float).filled(np.nan)
    grid_m = values * dataset.scales[0] + dataset.offsets[0]
    grid_m[grid_m < _MIN_HEIGHT_M] = np.nan
    coordinates = (pixels - start - 0.5).T
    heights_m: FloatArray = map_coordinates(grid_m, coordinates, order=1, mode="nearest")
    return heights_m
