"""Drawing operations in the coordinates of one town."""

from dataclasses import dataclass

import numpy as np
import shapely
from scipy.interpolate import make_interp_spline

from dev.osm_document import OsmDocument, Point, Tags

BUILDING_AREA_M2 = 420


@dataclass(frozen=True)
class TownFrame:
    """Adds elements to a document. Points are metres east and north of the town's centre."""

    document: OsmDocument
    name: str
    center: Point
    random: np.random.Generator

    def translate_point(self, point: Point) -> Point:
        return self.center[0] + point[0], self.center[1] + point[1]

    def add_node(self, point: Point, tags: Tags) -> None:
        self.document.add_node(self.translate_point(point), tags)

    def add_road(self, points: list[Point], **tags: str) -> None:
        self.document.add_way(map(self.translate_point, points), tags)

    def add_polygon(self, polygon: shapely.Geometry, tags: Tags) -> None:
        outline = shapely.get_coordinates(shapely.get_exterior_ring(polygon)).tolist()
        self.document.add_way([self.translate_point((x, y)) for x, y in outline], tags)

    def add_buildings(self, area: shapely.Geometry, built_share: float) -> None:
        """Divide area into plots and put a building on built_share of them."""
        west, south, east, north = shapely.bounds(area)
        spacing_m = BUILDING_AREA_M2**0.5
        grid = np.mgrid[west:east:spacing_m, south:north:spacing_m].reshape(2, -1).T
        seeds = shapely.multipoints(grid + self.random.normal(0, 2.5, grid.shape))
        cells = shapely.get_parts(shapely.voronoi_polygons(seeds, extend_to=area))
        blocks = shapely.get_parts(area)
        cell_indices, block_indices = shapely.STRtree(blocks).query(cells, "intersects")
        plots = shapely.get_parts(shapely.intersection(cells[cell_indices], blocks[block_indices]))
        for plot in plots[shapely.area(plots) > 12]:
            if self.random.random() < built_share:
                self.add_polygon(plot, {"building": "yes"})


def interpolate_curve(control_points: list[Point], points_per_span: int = 8) -> list[Point]:
    """Return a smooth line that contains each of at least three control_points."""
    span_count = len(control_points) - 1
    spline = make_interp_spline(range(span_count + 1), control_points, bc_type="natural")
    return [(x, y) for x, y in spline(np.linspace(0, span_count, span_count * points_per_span + 1))]
