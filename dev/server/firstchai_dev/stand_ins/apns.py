"""A stand-in for APNs. It speaks HTTP/1.1, where the real service speaks only HTTP/2."""

import asyncio
import json
import re
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse

from firstchai.clock import Clock
from firstchai_dev.stand_ins.signing_keys import serialise_private_key, verify_jwt

KEY_ID = "DEVKEY0001"
TEAM_ID = "DEVTEAM001"
TOPIC = "com.firstchai.app"
MAX_PAYLOAD_BYTES = 4096
MAX_COLLAPSE_ID_BYTES = 64
MAX_PROVIDER_TOKEN_AGE_SECONDS = 3600

STATUS_BY_REASON = {
    "BadCollapseId": 400,
    "BadDeviceToken": 400,
    "DeviceTokenNotForTopic": 400,
    "ExpiredProviderToken": 403,
    "InvalidProviderToken": 403,
    "ExpiredToken": 410,
    "Unregistered": 410,
    "PayloadTooLarge": 413,
    "TooManyProviderTokenUpdates": 429,
    "TooManyRequests": 429,
    "InternalServerError": 500,
    "ServiceUnavailable": 503,
    "Shutdown": 503,
}


@dataclass(frozen=True)
class ApnsNotification:
    token: str
    headers: dict[str, str]
    payload: dict[str, Any]


class ApnsStandIn:
    def __init__(self, *, clock: Clock) -> None:
        self.notifications: list[ApnsNotification] = []
        self.request_count = 0
        self.queued_errors: list[str] = []
        """Reasons with which the next requests are refused."""
        self.latency_seconds = 0.0
        self.issued_at_by_provider_token: dict[str, int] = {}
        self._clock = clock
        self._key = ec.generate_private_key(ec.SECP256R1())
        self.application = FastAPI()
        self.application.post("/3/device/{token}")(self._receive_notification)

    def create_settings(self, base_url: str, *, key_directory: Path) -> dict[str, str]:
        key_path = key_directory / "apns.p8"
        key_path.write_text(serialise_private_key(self._key))
        return {
            "apns_base_url": base_url,
            "apns_key_path": str(key_path),
            "apns_key_id": KEY_ID,
            "apns_team_id": TEAM_ID,
        }

    async def _receive_notification(self, token: str, request: Request) -> Response:
        self.request_count += 1
        headers = dict(request.headers)
        body = await request.body()
        reason = self._check_provider_token(headers.pop("authorization", "")) or _check_request(
            token, headers=headers, body=body
        )
        if self.queued_errors:
            reason = self.queued_errors.pop(0)
        if reason:
            return JSONResponse({"reason": reason}, STATUS_BY_REASON[reason])
        apns_headers = {name: value for name, value in headers.items() if name.startswith("apns-")}
        self.notifications.append(ApnsNotification(token, apns_headers, json.loads(body)))
        await asyncio.sleep(self.latency_seconds)
        return Response()

    def _check_provider_token(self, authorization: str) -> str | None:
        token = authorization.removeprefix("bearer ")
        if token not in self.issued_at_by_provider_token:
            claims = verify_jwt(token, key=self._key, algorithm="ES256", issuer=TEAM_ID)
            if claims is None or jwt.get_unverified_header(token).get("kid") != KEY_ID:
                return "InvalidProviderToken"
            self.issued_at_by_provider_token[token] = claims["iat"]
        age_seconds = self._clock.get_now().timestamp() - self.issued_at_by_provider_token[token]
        return "ExpiredProviderToken" if age_seconds > MAX_PROVIDER_TOKEN_AGE_SECONDS else None


def _check_request(token: str, *, headers: dict[str, str], body: bytes) -> str | None:
    if not re.fullmatch(r"[0-9a-fA-F]{64,}", token):
        return "BadDeviceToken"
    if headers.get("apns-topic") != TOPIC:
        return "DeviceTokenNotForTopic"
    if len(headers.get("apns-collapse-id", "")) > MAX_COLLAPSE_ID_BYTES:
        return "BadCollapseId"
    return "PayloadTooLarge" if len(body) > MAX_PAYLOAD_BYTES else None
