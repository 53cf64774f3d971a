"""HTTP GET with limits on size and total time, for feeds, pages and exchange files."""

import time
from collections.abc import Mapping
from contextlib import closing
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
    )


def download_url(
    client: httpx2.Client,
    url: str,
    *,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = MAX_DOWNLOAD_BYTES,
) -> Download:
    """max_bytes applies after decompression, which httpx2 does at most 1 MiB at a time."""
    deadline = time.monotonic() + MAX_TOTAL_SECONDS
    content = bytearray()
    try:
        request = client.build_request("GET", url, headers=headers)
        with closing(_follow_redirects(client, request, deadline)) as response:
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > max_bytes:
                    raise DownloadError(f"response exceeds max_bytes={max_bytes}")
                _check_deadline(deadline)
    # httpx2 accepts any port number, and the socket module raises OverflowError for a huge one.
    except (httpx2.HTTPError, httpx2.InvalidURL, UnicodeError, OverflowError) as error:
        raise DownloadError(f"{type(error).__name__}: {error}") from error
    return Download(str(response.url), response.status_code, response.headers, bytes(content))


def _follow_redirects(
    client: httpx2.Client, request: httpx2.Request, deadline: float
) -> httpx2.Response:
    # With follow_redirects=True, httpx2 reads the body of each redirect without a size limit.
    for _ in range(MAX_REDIRECT_COUNT + 1):
        response = client.send(request, stream=True, follow_redirects=False)
        if response.next_request is None:
            return response
        response.close()
        _check_deadline(deadline)
        request = response.next_request
    raise DownloadError(f"more than {MAX_REDIRECT_COUNT} redirects")


def _check_deadline(deadline: float) -> None:
    if time.monotonic() > deadline:
        raise DownloadError(f"response took more than {MAX_TOTAL_SECONDS} s")
