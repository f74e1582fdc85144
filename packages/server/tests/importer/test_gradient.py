import zipfile

import numpy as np
import pytest
import rasterio
from pyproj import Transformer
from rasterio.transform import Affine

from dev.osm_document import OsmDocument
from largo.importer.errors import SourceError
from largo.importer.pipeline import import_network
from tests.builders import add_road, build_network
from tests.scoring.builders import build_street

NO_DATA = -32768
PIXEL_COUNT = 200


@pytest.fixture
def write_raster(tmp_path):
    """Return a function that writes compute_height_m(east, north) around the origin."""

    def write_file(compute_height_m, crs="EPSG:32633", pixel_size=10):
        to_local = Transformer.from_crs(crs, OsmDocument().projection.crs, always_xy=True)
        x, y = to_local.transform(0, 0, direction="INVERSE")
        half_size = pixel_size * PIXEL_COUNT / 2
        transform = Affine(pixel_size, 0, x - half_size, 0, -pixel_size, y + half_size)
        rows, columns = np.indices((PIXEL_COUNT, PIXEL_COUNT)) + 0.5
        heights_m = compute_height_m(*to_local.transform(*(transform @ (columns, rows))))
        path = tmp_path / f"terrain-{pixel_size}.tif"
        profile = {"crs": crs, "transform": transform, "dtype": "float32", "nodata": NO_DATA}
        with rasterio.open(path, "w", "GTiff", PIXEL_COUNT, PIXEL_COUNT, 1, **profile) as dataset:
            dataset.write(heights_m, 1)
        return path

    return write_file


def compute_slope_height_m(east, north):
    return 500 + 0.15 * east


def measure_gradients(document, *raster_paths):
    return build_network(document, raster_paths).segments.gradient_percent


def build_crossing(key):
    document = build_street(points=[(-400, 0), (-150, 0)])
    add_road(document, [(east, 0) for east in range(-150, 151, 75)], {key: "yes"})
    add_road(document, [(400, 0), (150, 0)])
    return document


def test_gradient_is_unknown_without_a_raster():
    assert np.isnan(measure_gradients(build_street())).all()


@pytest.mark.parametrize(
    ("crs", "pixel_size"), [("EPSG:32633", 10), ("EPSG:4326", 0.0003), ("EPSG:3035", 25)]
)
def test_gradient_comes_from_a_raster_in_any_crs(write_raster, crs, pixel_size):
    path = write_raster(compute_slope_height_m, crs, pixel_size)

    assert measure_gradients(build_street(), path) == pytest.approx([15], abs=0.2)


def test_road_along_a_contour_is_level(write_raster):
    document = build_street(points=[(0, 0), (0, 200)])

    assert measure_gradients(document, write_raster(compute_slope_height_m)) == pytest.approx([0])


def test_incline_tag_overrides_the_raster(write_raster):
    path = write_raster(compute_slope_height_m)

    assert measure_gradients(build_street(incline="-22%"), path).tolist() == [22]


@pytest.mark.parametrize(("key", "relief_m"), [("tunnel", 300), ("bridge", -100)])
def test_level_crossing_ignores_the_terrain(write_raster, key, relief_m):
    path = write_raster(lambda east, north: 500 + np.interp(abs(east), [0, 150], [relief_m, 0]))

    assert measure_gradients(build_crossing(key), path).max() < 1


def test_wrong_height_at_an_abutment_does_not_make_the_approach_steep(write_raster):
    path = write_raster(lambda east, north: np.interp(east, [130, 150, 170], [500, 485, 500]))

    assert measure_gradients(build_crossing("bridge"), path).max() < 1


def test_tunnel_takes_the_slope_between_its_portals(write_raster):
    gradients = measure_gradients(build_crossing("tunnel"), write_raster(compute_slope_height_m))

    assert gradients == pytest.approx(15, abs=0.2)


@pytest.mark.parametrize("has_approaches", [True, False])
def test_noise_on_a_short_segment_is_not_steep(write_raster, has_approaches):
    document = build_street(points=[(0, 0), (20, 0)])
    if has_approaches:
        add_road(document, [(-200, 0), (0, 0)])
        add_road(document, [(20, 0), (200, 0)])
    path = write_raster(lambda east, north: np.interp(east, [0, 20, 40], [500, 503, 500]))

    assert measure_gradients(document, path).max() < 8


def test_coarse_raster_fills_the_voids_of_a_fine_one(write_raster):
    void_path = write_raster(lambda east, north: np.full_like(east, NO_DATA))
    coarse_path = write_raster(compute_slope_height_m, pixel_size=30)

    assert measure_gradients(build_street(), void_path, coarse_path) == pytest.approx([15], abs=0.2)


def test_raster_of_another_region_provides_no_elevation(write_raster, tmp_path):
    extract_path = build_street(points=[(5000, 0), (5100, 0)]).write_file(tmp_path / "far.osm")

    result = import_network([extract_path], [write_raster(compute_slope_height_m)])

    assert not result.summary.has_elevation


def test_zipped_srtm_tile_is_read(tmp_path):
    # 11 m per 3 arc-seconds, which span 73.9 m at this latitude.
    heights_m = np.tile(11 * np.arange(1201), (1201, 1)).astype(">i2")
    path = tmp_path / "N37E014.SRTMGL3.hgt.zip"
    with zipfile.ZipFile(path, "w") as archive:
        archive.writestr("N37E014.hgt", heights_m.tobytes())

    gradients = measure_gradients(build_street(points=[(0, 0), (250, 0)]), path)

    assert gradients == pytest.approx([14.9], abs=0.1)


@pytest.mark.parametrize("size_bytes", [0, 20, 5000])
def test_truncated_raster_is_refused(write_raster, size_bytes):
    path = write_raster(compute_slope_height_m)
    path.write_bytes(path.read_bytes()[:size_bytes])

    with pytest.raises(SourceError, match=f"{path.name} is not a readable elevation raster"):
        measure_gradients(build_street(), path)


def test_archive_without_a_raster_is_refused(tmp_path):
    with zipfile.ZipFile(tmp_path / "tiles.zip", "w") as archive:
        archive.writestr("readme.txt", "")

    with pytest.raises(SourceError, match="contains no elevation raster"):
        measure_gradients(build_street(), tmp_path / "tiles.zip")


def test_raster_without_a_crs_is_refused(tmp_path):
    path = tmp_path / "grid.asc"
    path.write_text("ncols 2\nnrows 2\nxllcorner 0\nyllcorner 0\ncellsize 10\n1 2\n3 4\n")

    with pytest.raises(SourceError, match="no coordinate reference system"):
        measure_gradients(build_street(), path)
