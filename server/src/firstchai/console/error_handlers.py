"""Answers every console failure with a page."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.responses import RedirectResponse

from firstchai.console.accounts.dependencies import SignInRequiredError
from firstchai.console.rendering import render_page
from firstchai.web.error_pages import EXPECTED_ERROR_TYPES, describe_error

HIDDEN_FIELD_NAMES = frozenset({"csrf_token", "revision"})
CHECKBOX_VALUE = "y"


def register_error_handlers(console: FastAPI) -> None:
    for error_type in (*EXPECTED_ERROR_TYPES, Exception):
        console.add_exception_handler(error_type, _handle_error)


async def _handle_error(request: Request, error: Exception) -> Response:
    if isinstance(error, SignInRequiredError) and request.method == "GET":
        query = urlencode({"next": request.url.replace(scheme="", netloc="")})
        return RedirectResponse(f"/console/sign-in?{query}", HTTPStatus.SEE_OTHER)
    page = describe_error(error)
    context = {"page": page, "typed_values": _get_typed_values(request), "method": request.method}
    response = render_page(request, "error.html", context)
    response.status_code = page.status_code
    response.headers.update(page.headers)
    return response


def _get_typed_values(request: Request) -> dict[str, str]:
    """Return the submitted text, which the page shows so that the editor does not lose it."""
    if request.headers.get("sec-fetch-site") == "cross-site":
        return {}
    return {
        name: value
        for name, value in getattr(request.state, "submitted_values", {}).items()
        if value not in ("", CHECKBOX_VALUE)
        and name not in HIDDEN_FIELD_NAMES
        and "password" not in name
    }
