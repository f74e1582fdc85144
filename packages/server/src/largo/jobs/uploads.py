"""The files of a job, stored as SOURCES_DIRECTORY/JOB_ID/ROLE/INDEX/FILE_NAME."""

import re
from enum import StrEnum, auto
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from fastapi import UploadFile

from largo.settings import Settings

CHUNK_BYTE_COUNT = 2**20
MAX_FILE_NAME_LENGTH = 100


class FileRole(StrEnum):
    EXTRACT = auto()
    ELEVATION = auto()
    COVERAGE = auto()
    SCORING_MODEL = auto()


class JobFiles:
    def __init__(self, settings: Settings, job_id: UUID) -> None:
        self.directory = settings.sources_directory / str(job_id)

    async def save_uploads(self, role: FileRole, uploads: list[UploadFile]) -> None:
        for index, upload in enumerate(uploads):
            path = self.directory / role / f"{index:04}" / _sanitize_file_name(upload.filename)
            await aiofiles.os.makedirs(path.parent)
            async with aiofiles.open(path, "wb") as file:
                while chunk := await upload.read(CHUNK_BYTE_COUNT):
                    await file.write(chunk)

    def list_paths(self, role: FileRole) -> list[Path]:
        return sorted(self.directory.glob(f"{role}/*/*"))


def _sanitize_file_name(name: str | None) -> str:
    """Keep the end of the name, because the position of an SRTM tile is read from it."""
    base_name = re.split(r"[/\\]", name or "")[-1]
    safe_name = re.sub(r"[^A-Za-z0-9._-]", "_", base_name)[-MAX_FILE_NAME_LENGTH:]
    return safe_name.lstrip(".") or "upload"
