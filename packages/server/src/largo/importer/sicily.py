"""The public sources of Sicily's roads and terrain."""

from largo.importer.extract import Bounds

# Geofabrik's extract of Sicily and Sardinia.
EXTRACT_URL = "https://download.geofabrik.de/europe/italy/isole-latest.osm.pbf"

# Sicily with its minor islands, from Pantelleria and Lampedusa to Stromboli.
BOUNDS = Bounds(west=11.8, south=35.4, east=15.7, north=38.9)

# The south-west corners of the one-degree tiles that hold land of the main island.
_TILE_LONGITUDES_BY_LATITUDE = {36: (14, 15), 37: (12, 13, 14, 15), 38: (12, 13, 14, 15)}
_TILE_NAMES = [
    f"Copernicus_DSM_COG_10_N{lat:02}_00_E{lng:03}_00_DEM"
    for lat, longitudes in _TILE_LONGITUDES_BY_LATITUDE.items()
    for lng in longitudes
]

# Copernicus GLO-30.
ELEVATION_URLS = [
    f"https://copernicus-dem-30m.s3.amazonaws.com/{name}/{name}.tif" for name in _TILE_NAMES
]
