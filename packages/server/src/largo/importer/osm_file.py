"""Opens OSM files by content, since downloads and exports often lack the right suffix."""

from pathlib import Path

import osmium

from largo.importer.errors import SourceError

_SIGNATURE_SIZE_BYTES = 4096


def open_osm_file(path: Path) -> osmium.io.File:
    """Return a handle for osmium's readers. Raise SourceError unless path is PBF or OSM XML."""
    try:
        with path.open("rb") as stream:
            signature = stream.read(_SIGNATURE_SIZE_BYTES)
    except OSError as error:
        raise SourceError(f"{path} cannot be read: {error.strerror}") from error
    if not signature:
        raise SourceError(f"{path.name} is empty")
    file_format = _detect_format(signature)
    if file_format is None:
        raise SourceError(f"{path.name} is not an OpenStreetMap file (.osm.pbf or .osm)")
    # libosmium treats a relative name such as "-" or "http:x" as a stream or a URL.
    return osmium.io.File(str(path.absolute()), file_format)


def _detect_format(signature: bytes) -> str | None:
    if b"OSMHeader" in signature[:32]:
        return "pbf"
    if signature.startswith(b"\x1f\x8b"):
        return "osm.gz"
    if signature.startswith(b"BZh"):
        return "osm.bz2"
    return "osm" if b"<osm" in signature else None
