"""Describes a failure for an HTML page, where the API would answer with JSON."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from http import HTTPStatus

import structlog
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from firstchai.errors import ApiError

DATABASE_ERROR_TYPES = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
EXPECTED_ERROR_TYPES = (ApiError, HTTPException, RequestValidationError, *DATABASE_ERROR_TYPES)

TITLES_BY_STATUS: dict[int, str] = {
    HTTPStatus.UNAUTHORIZED: "You’re signed out",
    HTTPStatus.FORBIDDEN: "That page has expired",
    HTTPStatus.NOT_FOUND: "We can’t find that page",
    HTTPStatus.CONFLICT: "That can’t be done now",
    HTTPStatus.GONE: "That link no longer works",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "That is too large to send",
    HTTPStatus.TOO_MANY_REQUESTS: "Take a short break",
    HTTPStatus.INTERNAL_SERVER_ERROR: "Something went wrong",
    HTTPStatus.SERVICE_UNAVAILABLE: "We’ll be right back",
}

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class ErrorPage:
    status_code: int
    message: str
    headers: Mapping[str, str] = field(default_factory=dict)

    @property
    def title(self) -> str:
        return TITLES_BY_STATUS.get(self.status_code, "We couldn’t read that request")


NOT_FOUND_PAGE = ErrorPage(HTTPStatus.NOT_FOUND, "Check the link. It may be incomplete or old.")


def describe_error(error: Exception) -> ErrorPage:
    if isinstance(error, ApiError):
        return ErrorPage(error.status_code, f"{error.message.rstrip('.')}.", error.headers or {})
    # Pages declare only URL parameters, so an invalid one means a wrong link.
    if isinstance(error, RequestValidationError):
        return NOT_FOUND_PAGE
    if isinstance(error, HTTPException):
        if error.status_code == HTTPStatus.NOT_FOUND:
            return NOT_FOUND_PAGE
        return ErrorPage(error.status_code, error.detail, error.headers or {})
    if isinstance(error, DATABASE_ERROR_TYPES):
        logger.error("database_unavailable", error=str(error).partition("\n")[0])
        message = "First Chai is busy right now. Try again in a moment."
        return ErrorPage(HTTPStatus.SERVICE_UNAVAILABLE, message, {"Retry-After": "2"})
    return ErrorPage(HTTPStatus.INTERNAL_SERVER_ERROR, "The fault is on our side. Try again.")
