from pathlib import Path

import pytest

import largo
from largo.numba_cache import hash_compiled_source
from largo.routing.search import search_path

SOURCES = {
    "search.py": "from numba import njit\nfrom largo.routing.flags import BLOCKED\n",
    "routing/heap.py": "from numba.extending import register_jitable\n",
    "routing/flags.py": "BLOCKED = 1\n",
    "routing/planner.py": "from largo.search import search_path\n",
}


@pytest.mark.parametrize(
    ("file_name", "is_invalidated"),
    [
        ("search.py", True),
        ("routing/heap.py", True),
        ("routing/flags.py", True),
        ("routing/planner.py", False),
    ],
)
def test_hash_changes_only_with_source_that_is_compiled(tmp_path, file_name, is_invalidated):
    (tmp_path / "routing").mkdir()
    for name, source in SOURCES.items():
        (tmp_path / name).write_text(source)
    original_hash = hash_compiled_source(tmp_path)

    (tmp_path / file_name).write_text(SOURCES[file_name] + "CLOSED = 2\n")

    assert (hash_compiled_source(tmp_path) != original_hash) == is_invalidated


def test_compiled_function_is_cached_under_the_hash_of_the_source():
    assert hash_compiled_source(Path(largo.__file__).parent) in search_path.stats.cache_path
