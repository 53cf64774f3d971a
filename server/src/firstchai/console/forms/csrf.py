"""A form's token is the signature of the sign-in cookie or, without one, the visitor cookie."""

import hmac
from http import HTTPStatus

from fastapi import Request

from firstchai.api.dependencies import RuntimeDependency
from firstchai.console.cookies import SIGN_IN_COOKIE, VISITOR_COOKIE
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.errors import ApiError
from firstchai.settings import Settings


class InvalidCsrfTokenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "INVALID_CSRF_TOKEN"
    message = "Nothing was saved. Open the page again, with cookies allowed, and try once more"


def find_browser_id(request: Request) -> str | None:
    return request.cookies.get(SIGN_IN_COOKIE) or request.cookies.get(VISITOR_COOKIE)


def compute_csrf_token(settings: Settings, browser_id: str) -> str:
    secret = settings.secret_key.get_secret_value()
    return hmac.digest(secret.encode(), f"csrf:{browser_id}".encode(), "sha256").hex()


async def verify_csrf_token(
    request: Request, runtime: RuntimeDependency, submission: SubmissionDependency
) -> None:
    if request.method == "GET":
        return
    browser_id = find_browser_id(request)
    if not browser_id:
        raise InvalidCsrfTokenError
    expected = compute_csrf_token(runtime.settings, browser_id)
    if not hmac.compare_digest(submission.values.get("csrf_token", "").encode(), expected.encode()):
        raise InvalidCsrfTokenError
