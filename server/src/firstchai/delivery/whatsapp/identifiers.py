import hmac
from dataclasses import dataclass

from firstchai.settings import Settings


@dataclass(frozen=True, repr=False)
class Contact:
    """Meta sends a phone number, a business-scoped user id or both."""

    phone_number: str | None
    scoped_user_id: str | None

    def list_identifiers(self) -> list[str]:
        return [value for value in (self.phone_number, self.scoped_user_id) if value]


def hash_identifier(settings: Settings, identifier: str) -> str:
    """Keyed, because phone numbers are few enough to recover from a plain hash."""
    secret = settings.secret_key.get_secret_value().encode()
    return hmac.digest(secret, f"whatsapp:{identifier}".encode(), "sha256").hex()
