"""Keeps Numba from loading machine code that was compiled from older source.

Numba invalidates a cached function only when its own file changes, although the machine code
also contains the functions and constants that the file imports.
"""

import os
import re
from hashlib import blake2b
from pathlib import Path

from numba import config

NUMBA_IMPORT_PATTERN = re.compile(rb"^(?:from|import) numba\b", re.MULTILINE)
PACKAGE_IMPORT_PATTERN = re.compile(rb"^from largo\.([\w.]+) import", re.MULTILINE)


def configure_numba_cache() -> None:
    """Use one cache directory per version of the source. Call it before any njit decorator runs."""
    package_directory = Path(__file__).parent
    parent_directory = Path(os.environ.get("NUMBA_CACHE_DIR") or package_directory / "__pycache__")
    cache_directory = parent_directory / f"numba-{hash_compiled_source(package_directory)}"
    config.CACHE_DIR = str(cache_directory)  # type: ignore[attr-defined]


def hash_compiled_source(package_directory: Path) -> str:
    """Hash the modules that import Numba, and the modules that those import from."""
    sources = {
        ".".join(path.relative_to(package_directory).with_suffix("").parts): path.read_bytes()
        for path in sorted(package_directory.rglob("*.py"))
    }
    module_names = set()
    for module_name, source in sources.items():
        if NUMBA_IMPORT_PATTERN.search(source):
            module_names.add(module_name)
            module_names.update(name.decode() for name in PACKAGE_IMPORT_PATTERN.findall(source))
    content = b"".join(source for name, source in sources.items() if name in module_names)
    return blake2b(content, digest_size=8).hexdigest()
