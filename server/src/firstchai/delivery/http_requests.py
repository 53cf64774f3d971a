"""Sends one request, and interprets the failures that all transports share."""

import ssl
from collections.abc import AsyncIterator, Callable, Iterator
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from itertools import cycle

import httpx2
from pydantic import ValidationError

from firstchai.delivery.outcomes import Outcome, OutcomeKind

REQUEST_TIMEOUT = httpx2.Timeout(10)
MAX_RETRY_AFTER = timedelta(days=1)
ROTATED_CLIENT_COUNT = 10

# These are raised before any byte of the request is written.
UNSENT_ERRORS = (httpx2.ConnectError, httpx2.ConnectTimeout, httpx2.PoolTimeout, httpx2.ProxyError)

DEFAULT_KIND_BY_STATUS: dict[int, OutcomeKind] = {
    HTTPStatus.UNAUTHORIZED: OutcomeKind.STOPPED,
    HTTPStatus.FORBIDDEN: OutcomeKind.STOPPED,
    HTTPStatus.NOT_FOUND: OutcomeKind.STOPPED,
    HTTPStatus.TOO_MANY_REQUESTS: OutcomeKind.THROTTLED,
    HTTPStatus.INTERNAL_SERVER_ERROR: OutcomeKind.RETRYABLE,
    HTTPStatus.SERVICE_UNAVAILABLE: OutcomeKind.RETRYABLE,
    # The service behind the gateway may have processed the request.
    HTTPStatus.BAD_GATEWAY: OutcomeKind.UNKNOWN,
    HTTPStatus.GATEWAY_TIMEOUT: OutcomeKind.UNKNOWN,
}


def create_http_client(ssl_context: ssl.SSLContext | None = None) -> httpx2.AsyncClient:
    # APNs accepts only HTTP/2. The dispatcher limits concurrency, so the pool needs no limit.
    return httpx2.AsyncClient(
        verify=ssl_context or True, http2=True, timeout=REQUEST_TIMEOUT, limits=httpx2.Limits()
    )


@asynccontextmanager
async def open_client_rotation() -> AsyncIterator[Iterator[httpx2.AsyncClient]]:
    """Yield an endless rotation of clients, each with its own connection pool.

    A pool's cost per request grows with its open requests, and a dropped HTTP/2 connection leaves
    the outcome of all its requests unknown. Several small pools limit both.
    """
    ssl_context = httpx2.create_ssl_context()  # Shared, because loading certificates is slow.
    async with AsyncExitStack() as stack:
        clients = [create_http_client(ssl_context) for _ in range(ROTATED_CLIENT_COUNT)]
        yield cycle([await stack.enter_async_context(client) for client in clients])


async def send_request(
    client: httpx2.AsyncClient,
    request: httpx2.Request,
    *,
    parse_response: Callable[[httpx2.Response], Outcome],
) -> Outcome:
    """parse_response may raise ValidationError for a body that is not in the documented shape."""
    try:
        response = await client.send(request)
    except UNSENT_ERRORS as error:
        return Outcome(OutcomeKind.THROTTLED, error=type(error).__name__)
    except httpx2.RequestError as error:
        return Outcome(OutcomeKind.UNKNOWN, error=type(error).__name__)
    try:
        return parse_response(response)
    except ValidationError:
        kind = OutcomeKind.UNKNOWN if response.is_success else None
        return build_error_outcome(response, reason="unreadable response", kind=kind)


def build_error_outcome(
    response: httpx2.Response, *, reason: str, kind: OutcomeKind | None
) -> Outcome:
    """When kind is None, the HTTP status decides it."""
    return Outcome(
        kind or DEFAULT_KIND_BY_STATUS.get(response.status_code, OutcomeKind.FAILED),
        error=f"{response.status_code} {reason}",
        retry_after=_parse_retry_after(response.headers),
    )


def _parse_retry_after(headers: httpx2.Headers) -> timedelta | None:
    """Retry-After holds a number of seconds or an HTTP date."""
    value = headers.get("Retry-After", "")
    if value.isdecimal():
        return timedelta(seconds=min(float(value), MAX_RETRY_AFTER.total_seconds()))
    try:
        retry_at: datetime = parsedate_to_datetime(value)
        return min(retry_at - parsedate_to_datetime(headers.get("Date", "")), MAX_RETRY_AFTER)
    except (TypeError, ValueError):
        return None
