"""Signed, expiring tokens. One issued for one audience is invalid for any other."""

from datetime import datetime
from enum import StrEnum

import jwt

from firstchai.runtime import Runtime

ALGORITHM = "HS256"


class Audience(StrEnum):
    SIGN_IN = "sign-in"
    PASSWORD_RESET = "password-reset"


def encode_token(
    runtime: Runtime, *, audience: Audience, subject: str, expires_at: datetime
) -> str:
    claims = {"aud": audience, "sub": subject, "exp": expires_at}
    return jwt.encode(claims, _load_key(runtime), ALGORITHM)


def decode_subject(runtime: Runtime, *, audience: Audience, token: str) -> str | None:
    """Return None for an invalid or expired token."""
    try:
        claims = jwt.decode(
            token,
            _load_key(runtime),
            algorithms=[ALGORITHM],
            audience=audience,
            # PyJWT would compare exp with the system clock, not the runtime's.
            options={"verify_exp": False, "require": ["sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        return None
    return str(claims["sub"]) if runtime.clock.get_now().timestamp() < claims["exp"] else None


def _load_key(runtime: Runtime) -> jwt.Key:
    return jwt.Key.from_secret(runtime.settings.secret_key.get_secret_value(), ALGORITHM)
