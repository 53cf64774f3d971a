"""Keeps uploaded exchange files, as the source of their figures."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import aiofiles
import aiofiles.os

from firstchai.pipeline.markets.formats import FileFormat
from firstchai.settings import Settings

UPLOAD_NAME_PATTERN = r"^[0-9a-f]{32}\.(csv|json|zip)$"
FILE_EXTENSIONS = {
    FileFormat.BSE_INDICES: "csv",
    FileFormat.NSE_INDICES: "csv",
    FileFormat.NSE_BUNDLE: "zip",
    FileFormat.CBOE_QUOTE: "json",
    FileFormat.NASDAQ_100: "json",
}


def get_upload_path(settings: Settings, file_name: str) -> Path:
    return settings.media_directory / "uploads" / file_name


@asynccontextmanager
async def store_upload(
    settings: Settings, *, file_format: FileFormat, content: bytes
) -> AsyncIterator[str]:
    """Yield the URL at which editors download the file. It is deleted if the block raises."""
    path = get_upload_path(settings, f"{uuid4().hex}.{FILE_EXTENSIONS[file_format]}")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(content)
    try:
        yield f"{settings.public_base_url}/console/uploads/{path.name}"
    except Exception:
        await aiofiles.os.remove(path)
        raise
