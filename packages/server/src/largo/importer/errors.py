class SourceError(ValueError):
    """An extract, raster or URL cannot be imported. The message names the source and the cause."""
