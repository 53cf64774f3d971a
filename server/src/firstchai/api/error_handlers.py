"""Converts every failure to a {code, message} response."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from firstchai.errors import ApiError

logger = structlog.get_logger(__name__)


def _create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def register_error_handlers(application: FastAPI) -> None:
    @application.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return _create_error_response(error.status_code, error.code, error.message, error.headers)

    @application.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name
        return _create_error_response(error.status_code, code, error.detail, error.headers)

    @application.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return _create_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, "INVALID_REQUEST", f"{location}: {first_error['msg']}"
        )

    @application.exception_handler(exc.OperationalError)
    @application.exception_handler(exc.InterfaceError)
    @application.exception_handler(exc.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error=str(error).partition("\n")[0])
        return _create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "SERVICE_UNAVAILABLE",
            "First Chai is busy right now. Try again in a moment.",
            {"Retry-After": "2"},
        )

    @application.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs its traceback.
        return _create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "INTERNAL_ERROR", "Something went wrong on our side."
        )
