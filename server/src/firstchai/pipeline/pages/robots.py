"""Reads a site's robots.txt, with the status code rules of RFC 9309."""

from http import HTTPStatus

import httpx2
from protego import Protego

from firstchai.pipeline.download import DownloadError, download_url

MAX_ROBOTS_BYTES = 512 * 1024


def check_robots_permission(client: httpx2.Client, request: httpx2.Request) -> None:
    """Raise DownloadError unless the site's robots.txt, fetched with client, permits request."""
    robots_url = str(request.url.join("/robots.txt"))
    download = download_url(client, robots_url, max_bytes=MAX_ROBOTS_BYTES)
    status_code = download.status_code
    if httpx2.codes.is_client_error(status_code) and status_code != HTTPStatus.TOO_MANY_REQUESTS:
        return
    if not httpx2.codes.is_success(status_code):
        raise DownloadError(f"robots.txt is unavailable: HTTP status {status_code}")
    rules = Protego.parse(download.content.decode("utf-8-sig", errors="replace"))
    # Protego would match a group against any word of the whole header.
    product_token = request.headers["User-Agent"].partition("/")[0]
    if not rules.can_fetch(str(request.url), product_token):
        raise DownloadError(f"robots.txt disallows {request.url}")
