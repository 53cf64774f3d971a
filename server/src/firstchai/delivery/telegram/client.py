"""The Telegram Bot API methods that posting uses."""

import json
from dataclasses import dataclass, replace
from datetime import timedelta
from pathlib import Path

import httpx2
from pydantic import AliasPath, BaseModel, Field

from firstchai.delivery.configuration import TelegramConfig
from firstchai.delivery.http_requests import build_error_outcome, send_request
from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.rate_limiter import RateLimiter

MAX_MESSAGES_PER_SECOND = 1
UPLOAD_TIMEOUT_SECONDS = 60
# These have status 400, as errors in a single message do.
CHAT_ERROR_TEXTS = ("chat not found", "need administrator rights", "not enough rights")


@dataclass(frozen=True)
class AudioUpload:
    path: Path
    title: str
    caption: str
    duration_seconds: int

    def build_fields(self) -> dict[str, object]:
        return {
            "title": self.title,
            "performer": "First Chai",
            "caption": self.caption,
            "duration": self.duration_seconds,
        }


class _SuccessBody(BaseModel):
    message_id: int = Field(validation_alias=AliasPath("result", "message_id"))


class _ErrorBody(BaseModel):
    description: str
    retry_after: timedelta | None = Field(
        default=None, validation_alias=AliasPath("parameters", "retry_after")
    )


class TelegramClient:
    def __init__(
        self, http_client: httpx2.AsyncClient, *, base_url: str, config: TelegramConfig
    ) -> None:
        self.chat_id = config.chat_id
        self._http_client = http_client
        self._bot_url = f"{base_url}/bot{config.bot_token.get_secret_value()}"
        self._rate_limiter = RateLimiter(requests_per_second=MAX_MESSAGES_PER_SECOND)

    async def send_text(self, html: str, *, is_silent: bool) -> Outcome:
        fields = _build_text_fields(html) | {"disable_notification": is_silent}
        return await self._call_method("sendMessage", fields)

    async def edit_text(self, html: str, *, message_id: str) -> Outcome:
        fields = _build_text_fields(html) | {"message_id": message_id}
        return await self._call_method("editMessageText", fields)

    async def send_audio(self, audio: AudioUpload) -> Outcome:
        fields = audio.build_fields() | {"disable_notification": True}
        return await self._call_method("sendAudio", fields, audio_path=audio.path)

    async def edit_audio(self, audio: AudioUpload, *, message_id: str) -> Outcome:
        media = audio.build_fields() | {"type": "audio", "media": "attach://audio"}
        fields: dict[str, object] = {"message_id": message_id, "media": json.dumps(media)}
        return await self._call_method("editMessageMedia", fields, audio_path=audio.path)

    async def _call_method(
        self, method: str, fields: dict[str, object], *, audio_path: Path | None = None
    ) -> Outcome:
        files = {}
        if audio_path:
            try:
                files["audio"] = (audio_path.name, audio_path.read_bytes(), "audio/mpeg")
            except OSError as error:
                return Outcome(OutcomeKind.RETRYABLE, error=f"audio file: {error.strerror}")
        request = self._http_client.build_request(
            "POST",
            f"{self._bot_url}/{method}",
            data={"chat_id": self.chat_id, **fields},
            files=files,
            timeout=UPLOAD_TIMEOUT_SECONDS if files else self._http_client.timeout,
        )
        await self._rate_limiter.wait_for_slot()
        return await send_request(self._http_client, request, parse_response=_parse_response)


def _build_text_fields(html: str) -> dict[str, object]:
    return {
        "text": html,
        "parse_mode": "HTML",
        "link_preview_options": json.dumps({"is_disabled": True}),
    }


def _parse_response(response: httpx2.Response) -> Outcome:
    if response.is_success:
        message_id = _SuccessBody.model_validate_json(response.content).message_id
        return Outcome(OutcomeKind.SENT, message_id=str(message_id))
    error = _ErrorBody.model_validate_json(response.content)
    if "message is not modified" in error.description:
        return Outcome(OutcomeKind.SENT)
    is_chat_error = any(text in error.description for text in CHAT_ERROR_TEXTS)
    kind = OutcomeKind.STOPPED if is_chat_error else None
    outcome = build_error_outcome(response, reason=error.description, kind=kind)
    return replace(outcome, retry_after=outcome.retry_after or error.retry_after)
