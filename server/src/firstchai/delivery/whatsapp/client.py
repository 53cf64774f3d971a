"""Sends template messages through the WhatsApp Business Cloud API."""

from collections.abc import Sequence

import httpx2
from pydantic import AliasPath, BaseModel, Field

from firstchai.delivery.configuration import WhatsAppConfig
from firstchai.delivery.http_requests import build_error_outcome, send_request
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.rate_limiter import RateLimiter
from firstchai.delivery.whatsapp.error_codes import interpret_error_code
from firstchai.delivery.whatsapp.identifiers import Contact, hash_identifier
from firstchai.settings import Settings

TEMPLATE_LANGUAGE = "en"
# Below the default throughput of a business number, 80 messages a second.
MAX_MESSAGES_PER_SECOND = 60


class _SuccessBody(BaseModel):
    message_id: str = Field(validation_alias=AliasPath("messages", 0, "id"))


class _ErrorBody(BaseModel):
    code: int = Field(validation_alias=AliasPath("error", "code"))


class WhatsAppClient:
    def __init__(
        self, http_client: httpx2.AsyncClient, *, settings: Settings, config: WhatsAppConfig
    ) -> None:
        self._http_client = http_client
        self._settings = settings
        self._config = config
        self._rate_limiter = RateLimiter(requests_per_second=MAX_MESSAGES_PER_SECOND)

    async def send_template(self, contact: Contact, parameters: Sequence[str]) -> Outcome:
        api_url = f"{self._settings.whatsapp_base_url}/{self._settings.whatsapp_api_version}"
        if contact.phone_number:
            # Without "+", Meta prefixes the country code of the business number.
            address: dict[str, str | None] = {"to": f"+{contact.phone_number}"}
        else:
            address = {"recipient": contact.scoped_user_id}
        # A parameter may hold no newline, tab or run of spaces.
        texts = [{"type": "text", "text": " ".join(text.split())} for text in parameters]
        request = self._http_client.build_request(
            "POST",
            f"{api_url}/{self._config.phone_number_id}/messages",
            headers={"Authorization": f"Bearer {self._config.access_token.get_secret_value()}"},
            json={
                "messaging_product": "whatsapp",
                **address,
                "type": "template",
                "template": {
                    "name": self._settings.whatsapp_template_name,
                    "language": {"code": TEMPLATE_LANGUAGE},
                    "components": [{"type": "body", "parameters": texts}],
                },
            },
        )
        await self._rate_limiter.wait_for_slot()
        return await send_request(self._http_client, request, parse_response=self._parse_response)

    def _parse_response(self, response: httpx2.Response) -> Outcome:
        if response.is_success:
            message_id = _SuccessBody.model_validate_json(response.content).message_id
            # A message id holds the recipient's number in base64, so only its hash is stored.
            return Outcome(OutcomeKind.SENT, message_id=hash_identifier(self._settings, message_id))
        kind, reason = interpret_error_code(_ErrorBody.model_validate_json(response.content).code)
        return build_error_outcome(response, reason=reason, kind=kind)
