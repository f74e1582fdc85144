"""Assignment of many points to the polygons that hold them."""

from collections.abc import Sequence

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from largo.arrays import FloatArray, IntArray

NO_SHAPE = -1


def find_enclosing_shapes(
    shapes: Sequence[BaseGeometry], lngs: FloatArray, lats: FloatArray
) -> IntArray:
    """Return, per point, the index of the smallest of shapes that holds it, or NO_SHAPE."""
    indices = np.full(len(lngs), NO_SHAPE, dtype=np.int32)
    for index, shape in sorted(enumerate(shapes), key=lambda item: -item[1].area):
        west, south, east, north = shape.bounds
        in_box = np.flatnonzero((lngs >= west) & (lngs <= east) & (lats >= south) & (lats <= north))
        indices[in_box[shapely.contains_xy(shape, lngs[in_box], lats[in_box])]] = index
    return indices
