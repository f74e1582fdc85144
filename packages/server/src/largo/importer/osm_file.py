"""Opens OSM files by content, since downloads and exports often lack the right suffix."""

import re
from datetime import date
from mmap import ACCESS_READ, mmap
from pathlib import Path

import osmium

from largo.importer.errors import SourceError

_EXCERPT_SIZE_BYTES = 4096
# The parser of libosmium rejects what Overpass adds for "out center" and for members in "out geom".
_OVERPASS_GEOMETRY = re.compile(rb"<center [^>]*>|(<member [^>]*>)(?:\s*<nd[^>]*>)+")
# Editors give new elements negative ids, which osmium's location index cannot hold.
_NEGATIVE_ID = re.compile(rb"""( (?:id|ref)=["'])-(\d+)""")
# Far above every id of the OSM database.
_RENUMBERED_ID_OFFSET = 5 * 10**12
_OVERPASS_DATE = re.compile(rb'osm_base="(\d{4}-\d\d-\d\d)')
_OVERPASS_ERROR = re.compile(rb"<remark>\s*runtime error:([^<]*)")


def open_osm_file(path: Path) -> osmium.io.File | osmium.io.FileBuffer:
    """Return an input for osmium's readers. Raise SourceError unless path is PBF or OSM XML."""
    head, tail = _read_excerpts(path)
    file_format = _detect_format(head)
    if file_format is None:
        raise SourceError(f"{path.name} is not an OpenStreetMap file (.osm.pbf or .osm)")
    if error := _OVERPASS_ERROR.search(tail):
        cause = error[1].decode(errors="replace").strip()
        raise SourceError(f"{path.name} is an incomplete Overpass export: {cause}")
    if file_format == "osm" and _needs_normalization(path):
        content = _NEGATIVE_ID.sub(_renumber_id, _OVERPASS_GEOMETRY.sub(rb"\1", path.read_bytes()))
        return osmium.io.FileBuffer(content, file_format)
    # libosmium treats a relative name such as "-" or "http:x" as a stream or a URL.
    return osmium.io.File(str(path.absolute()), file_format)


def read_header_date(path: Path) -> date | None:
    """Return the date of the data as a replication header or an Overpass export states it."""
    head, _ = _read_excerpts(path)
    if match := _OVERPASS_DATE.search(head):
        return date.fromisoformat(match[1].decode())
    header = osmium.FileProcessor(open_osm_file(path)).header
    day = header.get("osmosis_replication_timestamp").partition("T")[0]
    return date.fromisoformat(day) if day else None


def _read_excerpts(path: Path) -> tuple[bytes, bytes]:
    """Return the first and the last bytes of the file."""
    try:
        with path.open("rb") as stream:
            head = stream.read(_EXCERPT_SIZE_BYTES)
            stream.seek(max(path.stat().st_size - _EXCERPT_SIZE_BYTES, 0))
            tail = stream.read(_EXCERPT_SIZE_BYTES)
    except OSError as error:
        raise SourceError(f"{path} cannot be read: {error.strerror}") from error
    if not head:
        raise SourceError(f"{path.name} is empty")
    return head, tail


def _detect_format(head: bytes) -> str | None:
    if b"OSMHeader" in head[:32]:
        return "pbf"
    if head.startswith(b"\x1f\x8b"):
        return "osm.gz"
    if head.startswith(b"BZh"):
        return "osm.bz2"
    return "osm" if re.search(rb"<osm[\s>]", head) else None


def _needs_normalization(path: Path) -> bool:
    with path.open("rb") as stream, mmap(stream.fileno(), 0, access=ACCESS_READ) as content:
        return any(pattern.search(content) for pattern in (_OVERPASS_GEOMETRY, _NEGATIVE_ID))


def _renumber_id(match: re.Match[bytes]) -> bytes:
    return b"%s%d" % (match[1], _RENUMBERED_ID_OFFSET + int(match[2]))
