"""Apple Push Notification service, with token-based authentication."""

from collections.abc import Iterator
from datetime import timedelta

import httpx2
import jwt
from pydantic import BaseModel

from firstchai.delivery.configuration import ApnsConfig
from firstchai.delivery.http_requests import build_error_outcome
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.push.client import Credential, Push, PushClient
from firstchai.runtime import Runtime

# APNs requires renewal after 20 to 60 minutes.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)

KIND_BY_REASON = {
    "Unregistered": OutcomeKind.UNREGISTERED,
    "ExpiredToken": OutcomeKind.UNREGISTERED,
    "BadDeviceToken": OutcomeKind.SUSPENDED,
    "DeviceTokenNotForTopic": OutcomeKind.SUSPENDED,
    "BadTopic": OutcomeKind.STOPPED,
    "TopicDisallowed": OutcomeKind.STOPPED,
    # These two concern one device token, although their statuses would pause the transport.
    "BadPath": OutcomeKind.FAILED,
    "TooManyRequests": OutcomeKind.RETRYABLE,
}


class _ErrorBody(BaseModel):
    reason: str


class ApnsClient(PushClient):
    def __init__(
        self, http_clients: Iterator[httpx2.AsyncClient], *, runtime: Runtime, config: ApnsConfig
    ) -> None:
        super().__init__(http_clients, clock=runtime.clock, cache_key=config)
        self._settings = runtime.settings
        self._config = config

    async def _create_credential(self) -> Credential | Outcome:
        now = self._clock.get_now()
        try:
            provider_token = jwt.encode(
                {"iss": self._config.team_id, "iat": now},
                jwt.Key.load(self._config.key_path.read_bytes(), "ES256"),
                algorithm="ES256",
                headers={"kid": self._config.key_id},
            )
        except (OSError, jwt.InvalidKeyError):
            return Outcome(OutcomeKind.STOPPED, error="APNS_KEY_PATH is not a readable .p8 key")
        return Credential(
            f"bearer {provider_token}",
            endpoint_url=f"{self._settings.apns_base_url}/3/device",
            renew_at=now + PROVIDER_TOKEN_LIFETIME,
        )

    def _build_request(self, push: Push, *, endpoint_url: str) -> httpx2.Request:
        notification = push.notification
        alert = {"title": notification.title, "body": notification.body}
        return httpx2.Request(
            "POST",
            f"{endpoint_url}/{push.token}",
            headers={
                "apns-topic": self._settings.apns_topic,
                "apns-push-type": "alert",
                "apns-priority": "10",
                "apns-collapse-id": notification.type,
                "apns-expiration": str(int(push.expires_at.timestamp())),
            },
            # expo-notifications reads custom data only from the top-level key "body".
            json={"aps": {"alert": alert, "sound": "default"}, "body": notification.build_data()},
        )

    def _parse_response(self, response: httpx2.Response) -> Outcome:
        if response.is_success:
            return Outcome(OutcomeKind.SENT)
        reason = _ErrorBody.model_validate_json(response.content).reason
        return build_error_outcome(response, reason=reason, kind=KIND_BY_REASON.get(reason))
