"""A stand-in for FCM HTTP v1 and for Google's OAuth token endpoint."""

import asyncio
import json
import secrets
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Any

from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import FastAPI, Form, Request
from fastapi.responses import JSONResponse

from firstchai.clock import Clock
from firstchai_dev.stand_ins.signing_keys import serialise_private_key, verify_jwt

PROJECT_ID = "first-chai-dev"
CLIENT_EMAIL = "push@first-chai-dev.example.com"
MAX_DATA_BYTES = 4096
TOKEN_LIFETIME_SECONDS = 3600
RETRY_AFTER_SECONDS = 120

# Each error's HTTP status, error.status and FcmError errorCode.
ERRORS = {
    "BAD_PAYLOAD": (400, "INVALID_ARGUMENT", None),
    "BAD_TOKEN": (400, "INVALID_ARGUMENT", "INVALID_ARGUMENT"),
    "UNAUTHENTICATED": (401, "UNAUTHENTICATED", None),
    "PERMISSION_DENIED": (403, "PERMISSION_DENIED", None),
    "SENDER_ID_MISMATCH": (403, "PERMISSION_DENIED", "SENDER_ID_MISMATCH"),
    "UNKNOWN_PROJECT": (404, "NOT_FOUND", None),
    "UNREGISTERED": (404, "NOT_FOUND", "UNREGISTERED"),
    "QUOTA_EXCEEDED": (429, "RESOURCE_EXHAUSTED", "QUOTA_EXCEEDED"),
    "INTERNAL": (500, "INTERNAL", "INTERNAL"),
    "UNAVAILABLE": (503, "UNAVAILABLE", "UNAVAILABLE"),
}


class FcmStandIn:
    def __init__(self, *, clock: Clock) -> None:
        self.messages: list[dict[str, Any]] = []
        self.queued_errors: list[str] = []
        """Keys of ERRORS with which the next messages are refused."""
        self.queued_token_statuses: list[int] = []
        """HTTP statuses with which the next token requests are refused."""
        self.latency_seconds = 0.0
        self.expiry_by_access_token: dict[str, float] = {}
        self._clock = clock
        self._key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
        self.application = FastAPI()
        self.application.post("/token")(self._issue_access_token)
        self.application.post("/v1/projects/{project_id}/messages:send")(self._receive_message)

    def create_settings(self, base_url: str, *, key_directory: Path) -> dict[str, str]:
        account = {
            "type": "service_account",
            "project_id": PROJECT_ID,
            "client_email": CLIENT_EMAIL,
            "private_key": serialise_private_key(self._key),
            "token_uri": f"{base_url}/token",
        }
        account_path = key_directory / "fcm-service-account.json"
        account_path.write_text(json.dumps(account))
        return {"fcm_base_url": base_url, "fcm_service_account_path": str(account_path)}

    async def _issue_access_token(
        self,
        request: Request,
        grant_type: Annotated[str, Form()],
        assertion: Annotated[str, Form()],
    ) -> JSONResponse:
        if self.queued_token_statuses:
            return JSONResponse({"error": "queued_error"}, self.queued_token_statuses.pop(0))
        now = self._clock.get_now().timestamp()
        claims = verify_jwt(
            assertion,
            key=self._key,
            algorithm="RS256",
            issuer=CLIENT_EMAIL,
            audience=str(request.url),
        )
        if not (
            grant_type == "urn:ietf:params:oauth:grant-type:jwt-bearer"
            and claims
            and claims.get("scope") == "https://www.googleapis.com/auth/firebase.messaging"
            and now < claims.get("exp", 0) <= claims["iat"] + TOKEN_LIFETIME_SECONDS
        ):
            return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
        access_token = secrets.token_urlsafe()
        self.expiry_by_access_token[access_token] = now + TOKEN_LIFETIME_SECONDS
        return JSONResponse({"access_token": access_token, "expires_in": TOKEN_LIFETIME_SECONDS})

    async def _receive_message(self, project_id: str, request: Request) -> JSONResponse:
        message = (await request.json())["message"]
        access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        if self.expiry_by_access_token.get(access_token, 0) <= self._clock.get_now().timestamp():
            return _build_error_response("UNAUTHENTICATED")
        if project_id != PROJECT_ID:
            return _build_error_response("UNKNOWN_PROJECT")
        if not _is_valid_data(message.get("data", {})):
            return _build_error_response("BAD_PAYLOAD")
        if self.queued_errors:
            return _build_error_response(self.queued_errors.pop(0))
        self.messages.append(message)
        await asyncio.sleep(self.latency_seconds)
        return JSONResponse({"name": f"projects/{PROJECT_ID}/messages/{secrets.token_hex(8)}"})


def _is_valid_data(data: dict[str, Any]) -> bool:
    return (
        all(isinstance(value, str) for value in data.values())
        and not any(key in ("from", "gcm") or key.startswith("google") for key in data)
        and len(json.dumps(data, ensure_ascii=False).encode()) <= MAX_DATA_BYTES
    )


def _build_error_response(name: str) -> JSONResponse:
    status_code, status, error_code = ERRORS[name]
    details = []
    if error_code:
        detail_type = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
        details.append({"@type": detail_type, "errorCode": error_code})
    elif status_code == HTTPStatus.BAD_REQUEST:
        details.append({"@type": "type.googleapis.com/google.rpc.BadRequest"})
    error = {"code": status_code, "status": status, "message": name, "details": details}
    has_retry_after = name in ("QUOTA_EXCEEDED", "UNAVAILABLE")
    headers = {"Retry-After": str(RETRY_AFTER_SECONDS)} if has_retry_after else None
    return JSONResponse({"error": error}, status_code, headers)
