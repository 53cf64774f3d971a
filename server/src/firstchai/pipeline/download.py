"""HTTP GET with limits on size and total time, for feeds, pages and exchange files."""

import time
from collections.abc import Mapping
from dataclasses import dataclass

import httpx2

from firstchai.settings import Settings

READ_TIMEOUT_SECONDS = 10
MAX_TOTAL_SECONDS = 30
MAX_DOWNLOAD_BYTES = 10 * 1024 * 1024
MAX_REDIRECT_COUNT = 5


class DownloadError(Exception):
    """The request failed or exceeded a limit. An HTTP error status is not a DownloadError."""


@dataclass(frozen=True)
class Download:
    url: str
    """The URL after redirects."""
    status_code: int
    headers: httpx2.Headers
    content: bytes


def create_source_client(
    settings: Settings, transport: httpx2.BaseTransport | None = None
) -> httpx2.Client:
    return httpx2.Client(
        transport=transport,
        headers={"User-Agent": settings.source_user_agent},
        timeout=READ_TIMEOUT_SECONDS,
        follow_redirects=True,
        max_redirects=MAX_REDIRECT_COUNT,
    )


def download_url(
    client: httpx2.Client,
    url: str,
    *,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = MAX_DOWNLOAD_BYTES,
) -> Download:
    deadline = time.monotonic() + MAX_TOTAL_SECONDS
    content = bytearray()
    try:
        with client.stream("GET", url, headers=headers) as response:
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > max_bytes:
                    raise DownloadError(f"response exceeds max_bytes={max_bytes}")
                if time.monotonic() > deadline:
                    raise DownloadError(f"response took more than {MAX_TOTAL_SECONDS} s")
    except (httpx2.HTTPError, httpx2.InvalidURL) as error:
        raise DownloadError(f"{type(error).__name__}: {error}") from error
    return Download(str(response.url), response.status_code, response.headers, bytes(content))
