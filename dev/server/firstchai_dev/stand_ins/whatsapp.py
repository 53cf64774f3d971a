"""A stand-in for the WhatsApp Business Cloud API, with one number and one approved template."""

import asyncio
import base64
import hmac
import re
import secrets
import time
from collections import deque
from dataclasses import dataclass
from typing import Any

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

PHONE_NUMBER_ID = "100000000000001"
TEMPLATE_NAME = "morning_brief"
TEMPLATE_BODY = """Good morning! Here are the top stories in your First Chai brief for {{1}}.

• {{2}}
• {{3}}
• {{4}}

Read or listen to the whole brief, with sources: {{5}}

Written with AI. Not investment advice. Reply STOP to leave."""
MAX_BODY_LENGTH = 1024
MAX_MESSAGES_PER_SECOND = 80
STATUS_BY_ERROR_CODE = {0: 401, 190: 401, 10: 403, 131000: 500, 131016: 503, 132001: 404}


@dataclass(frozen=True)
class WhatsAppMessage:
    id: str
    recipient: str
    text: str


class WhatsAppStandIn:
    def __init__(self) -> None:
        self.messages: list[WhatsAppMessage] = []
        self.queued_errors: list[int] = []
        """Error codes with which the next messages are refused."""
        self.latency_seconds = 0.0
        self.verify_token = secrets.token_hex()
        self._access_token = secrets.token_urlsafe()
        self._app_secret = secrets.token_hex()
        self._request_times: deque[float] = deque(maxlen=MAX_MESSAGES_PER_SECOND + 1)
        self.application = FastAPI()
        self.application.post(f"/{{version}}/{PHONE_NUMBER_ID}/messages")(self._receive_message)

    def create_settings(self, base_url: str) -> dict[str, str]:
        return {
            "whatsapp_base_url": base_url,
            "whatsapp_access_token": self._access_token,
            "whatsapp_app_secret": self._app_secret,
            "whatsapp_verify_token": self.verify_token,
            "whatsapp_phone_number_id": PHONE_NUMBER_ID,
            "whatsapp_phone_number": "+1 202 555 0100",
        }

    def sign_webhook(self, body: bytes) -> dict[str, str]:
        """Return the headers with which Meta would post body to the webhook."""
        digest = hmac.new(self._app_secret.encode(), body, "sha256").hexdigest()
        return {"Content-Type": "application/json", "X-Hub-Signature-256": f"sha256={digest}"}

    async def _receive_message(self, request: Request) -> JSONResponse:
        body = await request.json()
        template = body["template"]
        parameters = [parameter["text"] for parameter in template["components"][0]["parameters"]]
        if self.queued_errors:
            return _build_error_response(self.queued_errors.pop(0))
        if request.headers.get("Authorization") != f"Bearer {self._access_token}":
            return _build_error_response(190)
        if error_code := self._check_throughput() or _check_template(template, parameters):
            return _build_error_response(error_code)
        recipient = body.get("to") or body["recipient"]
        encoded_id = base64.b64encode(recipient.lstrip("+").encode() + secrets.token_bytes(12))
        message = WhatsAppMessage(f"wamid.{encoded_id.decode()}", recipient, _fill_body(parameters))
        self.messages.append(message)
        await asyncio.sleep(self.latency_seconds)
        return JSONResponse({"messaging_product": "whatsapp", "messages": [{"id": message.id}]})

    def _check_throughput(self) -> int | None:
        now = time.monotonic()
        self._request_times.append(now)
        request_count = sum(sent_at > now - 1 for sent_at in self._request_times)
        return 130429 if request_count > MAX_MESSAGES_PER_SECOND else None


def _check_template(template: dict[str, Any], parameters: list[str]) -> int | None:
    if (template["name"], template["language"]["code"]) != (TEMPLATE_NAME, "en"):
        return 132001
    if len(parameters) != TEMPLATE_BODY.count("{{"):
        return 132000
    if any(not text or re.search(r"[\n\t]| {5}", text) for text in parameters):
        return 132012
    return 132005 if len(_fill_body(parameters)) > MAX_BODY_LENGTH else None


def _fill_body(parameters: list[str]) -> str:
    return re.sub(r"\{\{(\d)\}\}", lambda match: parameters[int(match[1]) - 1], TEMPLATE_BODY)


def _build_error_response(code: int) -> JSONResponse:
    error = {
        "code": code,
        "message": f"(#{code}) The message was not sent",
        "type": "OAuthException",
        "error_data": {"messaging_product": "whatsapp", "details": "The message was not sent"},
        "fbtrace_id": secrets.token_urlsafe(12),
    }
    return JSONResponse({"error": error}, STATUS_BY_ERROR_CODE.get(code, 400))
