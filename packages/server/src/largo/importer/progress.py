"""Progress reporting of downloads and imports."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeAlias

# Receives the name of a stage and the completed fraction of that stage, in [0, 1].
ProgressCallback: TypeAlias = Callable[[str, float], None]


def ignore_progress(stage: str, fraction: float) -> None:
    """The default ProgressCallback."""


@contextmanager
def report_stage(on_progress: ProgressCallback, stage: str) -> Iterator[None]:
    on_progress(stage, 0.0)
    yield
    on_progress(stage, 1.0)
