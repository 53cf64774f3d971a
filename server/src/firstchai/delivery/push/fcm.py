"""Firebase Cloud Messaging HTTP v1, authenticated with a service account."""

import json
from collections.abc import Iterator
from datetime import datetime, timedelta
from http import HTTPStatus
from pathlib import Path

import httpx2
import jwt
from pydantic import BaseModel, Field, SecretStr, ValidationError

from firstchai.delivery.http_requests import build_error_outcome
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.push.client import Credential, Push, PushClient
from firstchai.runtime import Runtime

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
JWT_BEARER_GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(hours=1)
RENEWAL_MARGIN = timedelta(minutes=5)

KIND_BY_ERROR_CODE = {
    "UNREGISTERED": OutcomeKind.UNREGISTERED,
    "INVALID_ARGUMENT": OutcomeKind.SUSPENDED,
    "SENDER_ID_MISMATCH": OutcomeKind.SUSPENDED,
}


class _ServiceAccount(BaseModel):
    project_id: str
    client_email: str
    private_key: SecretStr
    token_uri: str


class _AccessToken(BaseModel):
    access_token: str
    expires_in: timedelta


class _ErrorDetail(BaseModel):
    error_code: str | None = Field(default=None, alias="errorCode")


class _Error(BaseModel):
    status: str
    details: list[_ErrorDetail] = []


class _ErrorBody(BaseModel):
    error: _Error


class FcmClient(PushClient):
    def __init__(
        self,
        http_clients: Iterator[httpx2.AsyncClient],
        *,
        runtime: Runtime,
        service_account_path: Path,
    ) -> None:
        super().__init__(http_clients, clock=runtime.clock, cache_key=service_account_path)
        self._base_url = runtime.settings.fcm_base_url
        self._service_account_path = service_account_path

    async def _create_credential(self) -> Credential | Outcome:
        try:
            account = _ServiceAccount.model_validate_json(self._service_account_path.read_bytes())
            assertion = _sign_assertion(account, now=self._clock.get_now())
        except (OSError, ValidationError, jwt.InvalidKeyError):
            error_text = "FCM_SERVICE_ACCOUNT_PATH is not a readable service account key"
            return Outcome(OutcomeKind.STOPPED, error=error_text)
        form = {"grant_type": JWT_BEARER_GRANT_TYPE, "assertion": assertion}
        try:
            response = await next(self._http_clients).post(account.token_uri, data=form)
        except httpx2.RequestError as error:
            return Outcome(OutcomeKind.THROTTLED, error=f"{type(error).__name__} from token_uri")
        try:
            token = _AccessToken.model_validate_json(response.content)
        except ValidationError:
            is_rate_limited = response.status_code == HTTPStatus.TOO_MANY_REQUESTS
            is_transient = is_rate_limited or response.is_server_error
            kind = OutcomeKind.THROTTLED if is_transient else OutcomeKind.STOPPED
            return build_error_outcome(response, reason="from token_uri", kind=kind)
        return Credential(
            f"Bearer {token.access_token}",
            endpoint_url=f"{self._base_url}/v1/projects/{account.project_id}/messages:send",
            renew_at=self._clock.get_now() + token.expires_in - RENEWAL_MARGIN,
        )

    def _build_request(self, push: Push, *, endpoint_url: str) -> httpx2.Request:
        notification = push.notification
        ttl_seconds = max(0, int((push.expires_at - self._clock.get_now()).total_seconds()))
        message = {
            "token": push.token,
            # These are the keys that expo-notifications displays a data-only message from.
            "data": {
                "title": notification.title,
                "message": notification.body,
                "body": json.dumps(notification.build_data()),
                "channelId": notification.type,
                "tag": notification.type,
            },
            "android": {
                "priority": "HIGH",
                "ttl": f"{ttl_seconds}s",
                "collapseKey": notification.type,
            },
        }
        return httpx2.Request("POST", endpoint_url, json={"message": message})

    def _parse_response(self, response: httpx2.Response) -> Outcome:
        if response.is_success:
            return Outcome(OutcomeKind.SENT)
        error = _ErrorBody.model_validate_json(response.content).error
        # Only a detail's errorCode concerns the token. A bad payload has the same error.status.
        error_code = next((detail.error_code for detail in error.details if detail.error_code), "")
        return build_error_outcome(
            response, reason=error_code or error.status, kind=KIND_BY_ERROR_CODE.get(error_code)
        )


def _sign_assertion(account: _ServiceAccount, *, now: datetime) -> str:
    claims = {
        "iss": account.client_email,
        "scope": MESSAGING_SCOPE,
        "aud": account.token_uri,
        "iat": now,
        "exp": now + ASSERTION_LIFETIME,
    }
    key = jwt.Key.load(account.private_key.get_secret_value(), "RS256")
    return jwt.encode(claims, key, algorithm="RS256")
