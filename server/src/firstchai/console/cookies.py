from datetime import timedelta

from fastapi import Response

from firstchai.settings import Settings

SIGN_IN_COOKIE = "firstchai_sign_in"
VISITOR_COOKIE = "firstchai_visitor"


def set_cookie(
    response: Response, settings: Settings, *, name: str, value: str, lifetime: timedelta
) -> None:
    response.set_cookie(
        name,
        value,
        max_age=int(lifetime.total_seconds()),
        path="/console",
        secure=settings.public_base_url.startswith("https://"),
        httponly=True,
        # With "strict", an editor who follows the review mail's link would arrive signed out.
        samesite="lax",
    )
