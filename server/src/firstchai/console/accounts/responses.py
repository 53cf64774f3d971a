from fastapi import Response

from firstchai.console.accounts.sign_ins import SIGN_IN_LIFETIME
from firstchai.console.cookies import SIGN_IN_COOKIE, set_cookie
from firstchai.settings import Settings


def attach_sign_in(response: Response, settings: Settings, *, token: str) -> Response:
    set_cookie(response, settings, name=SIGN_IN_COOKIE, value=token, lifetime=SIGN_IN_LIFETIME)
    return response
