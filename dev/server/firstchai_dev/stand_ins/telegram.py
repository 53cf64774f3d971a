"""A stand-in for the Telegram Bot API, with one bot and one channel."""

import asyncio
import json
import math
import secrets
import time
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from starlette.datastructures import UploadFile

from firstchai_dev.stand_ins.telegram_html import parse_telegram_html

CHAT_ID = "@first_chai_dev"
MAX_TEXT_LENGTH = 4096
MAX_CAPTION_LENGTH = 1024
MAX_ENTITY_COUNT = 100
MAX_UPLOAD_BYTES = 50 * 1024 * 1024
MAX_REQUESTS_PER_MINUTE = 20


@dataclass
class TelegramError(Exception):
    status_code: int
    description: str
    retry_after_seconds: int | None = None

    def build_response(self) -> JSONResponse:
        body = {"ok": False, "error_code": self.status_code, "description": self.description}
        if self.retry_after_seconds is None:
            return JSONResponse(body, self.status_code)
        body["parameters"] = {"retry_after": self.retry_after_seconds}
        return JSONResponse(body, self.status_code, {"Retry-After": str(self.retry_after_seconds)})


@dataclass(frozen=True)
class TelegramMessage:
    text: str
    """The visible text or caption."""
    fields: dict[str, Any]
    audio: bytes | None = None


class TelegramStandIn:
    def __init__(self) -> None:
        self.messages: list[TelegramMessage] = []
        """The channel's current content. A message's id is its index plus one."""
        self.called_methods: list[str] = []
        self.queued_errors: list[TelegramError | None] = []
        """Errors with which the next requests are refused. None lets one request through."""
        self.latency_seconds = 0.0
        self._bot_token = f"1000001:{secrets.token_urlsafe()}"
        self._request_times: list[float] = []
        self.application = FastAPI()
        self.application.post("/bot{bot_token}/{method}")(self._receive_request)

    def create_settings(self, base_url: str) -> dict[str, str]:
        return {
            "telegram_base_url": base_url,
            "telegram_bot_token": self._bot_token,
            "telegram_chat_id": CHAT_ID,
            "telegram_channel_url": "https://example.com/telegram/first-chai",
        }

    async def _receive_request(self, bot_token: str, method: str, request: Request) -> JSONResponse:
        async with request.form() as form:
            fields = {
                name: await value.read() if isinstance(value, UploadFile) else value
                for name, value in form.items()
            }
        self.called_methods.append(method)
        try:
            self._check_access(bot_token, fields)
            self._check_rate_limit()
            message_id = self._run_method(method, fields)
        except TelegramError as error:
            return error.build_response()
        await asyncio.sleep(self.latency_seconds)
        return JSONResponse({"ok": True, "result": {"message_id": message_id}})

    def _check_access(self, bot_token: str, fields: dict[str, Any]) -> None:
        if self.queued_errors and (error := self.queued_errors.pop(0)):
            raise error
        if bot_token != self._bot_token:
            raise TelegramError(HTTPStatus.UNAUTHORIZED, "Unauthorized")
        _check_condition(fields.get("chat_id") == CHAT_ID, "chat not found")

    def _check_rate_limit(self) -> None:
        now = time.monotonic()
        self._request_times = [sent_at for sent_at in self._request_times if sent_at > now - 60]
        if len(self._request_times) >= MAX_REQUESTS_PER_MINUTE:
            retry_after_seconds = math.ceil(self._request_times[0] + 60 - now)
            raise TelegramError(
                HTTPStatus.TOO_MANY_REQUESTS, "Too Many Requests", retry_after_seconds
            )
        self._request_times.append(now)

    def _run_method(self, method: str, fields: dict[str, Any]) -> int:
        message = _parse_message(method, fields)
        if method.startswith("send"):
            self.messages.append(message)
            return len(self.messages)
        message_id = int(fields["message_id"])
        _check_condition(1 <= message_id <= len(self.messages), "message to edit not found")
        previous_html = self.messages[message_id - 1].fields.get("text", "")
        _check_condition(fields.get("text") != previous_html, "message is not modified")
        self.messages[message_id - 1] = message
        return message_id


def _parse_message(method: str, fields: dict[str, Any]) -> TelegramMessage:
    if method in ("sendMessage", "editMessageText"):
        text = _parse_text(fields, field_name="text", max_length=MAX_TEXT_LENGTH)
        _check_condition(bool(text.strip()), "message text is empty")
        return TelegramMessage(text, fields)
    if method == "sendAudio":
        audio = fields.pop("audio", None)
    elif method == "editMessageMedia":
        media = json.loads(fields["media"])
        audio, fields = fields.get(media["media"].removeprefix("attach://")), media
    else:
        raise TelegramError(HTTPStatus.NOT_FOUND, "Not Found")
    # The stand-in fetches nothing, so every audio URL is unreachable.
    _check_condition(isinstance(audio, bytes), "failed to get HTTP URL content")
    _check_condition(len(audio) <= MAX_UPLOAD_BYTES, "file is too big")
    caption = _parse_text(fields, field_name="caption", max_length=MAX_CAPTION_LENGTH)
    return TelegramMessage(caption, fields, audio)


def _parse_text(fields: dict[str, Any], *, field_name: str, max_length: int) -> str:
    text: str = fields.get(field_name, "")
    if fields.get("parse_mode") == "HTML":
        try:
            text, entity_count = parse_telegram_html(text)
        except ValueError as error:
            description = f"Bad Request: can't parse entities: {error}"
            raise TelegramError(HTTPStatus.BAD_REQUEST, description) from error
        _check_condition(entity_count <= MAX_ENTITY_COUNT, "ENTITIES_TOO_LONG")
    _check_condition(len(text.encode("utf-16-le")) <= 2 * max_length, "message is too long")
    return text


def _check_condition(condition: bool, description: str) -> None:
    if not condition:
        raise TelegramError(HTTPStatus.BAD_REQUEST, f"Bad Request: {description}")
