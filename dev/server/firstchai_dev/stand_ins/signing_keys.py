"""Key and token handling for the stand-ins that verify JWTs."""

from typing import Any

import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

PrivateKey = ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey


def serialise_private_key(key: PrivateKey) -> str:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


def verify_jwt(
    token: str, *, key: PrivateKey, algorithm: str, issuer: str, audience: str | None = None
) -> dict[str, Any] | None:
    """Return the claims if the token is valid. The caller checks times against its own clock."""
    try:
        return jwt.decode(
            token,
            jwt.Key.load(key.public_key(), algorithm),
            algorithms=[algorithm],
            issuer=issuer,
            audience=audience,
            options={"require": ["iat"], "verify_iat": False, "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        return None
