import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Header, HTTPException, Query, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import PlainTextResponse
from pydantic import ValidationError

from firstchai.api.dependencies import RuntimeDependency
from firstchai.delivery.configuration import WhatsAppConfig, find_whatsapp_config
from firstchai.delivery.whatsapp.commands import apply_commands
from firstchai.delivery.whatsapp.events import parse_event_batches
from firstchai.delivery.whatsapp.statuses import apply_failed_statuses
from firstchai.errors import ApiError

router = APIRouter(prefix="/webhooks/whatsapp")


class InvalidVerifyTokenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "INVALID_VERIFY_TOKEN"
    message = "hub.verify_token does not match"


class InvalidSignatureError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "INVALID_SIGNATURE"
    message = "X-Hub-Signature-256 does not match the body"


async def _get_config(runtime: RuntimeDependency) -> WhatsAppConfig:
    config = find_whatsapp_config(runtime.settings)
    if config is None:
        raise HTTPException(HTTPStatus.NOT_FOUND, "WhatsApp is not configured")
    return config


ConfigDependency = Annotated[WhatsAppConfig, Depends(_get_config)]


async def _read_signed_body(
    request: Request,
    config: ConfigDependency,
    signature: Annotated[str, Header(alias="X-Hub-Signature-256")] = "",
) -> bytes:
    body = await request.body()
    digest = hmac.digest(config.app_secret.get_secret_value().encode(), body, "sha256")
    if not hmac.compare_digest(signature.encode(), f"sha256={digest.hex()}".encode()):
        raise InvalidSignatureError
    return body


@router.get("", response_model=None)
async def verify_whatsapp_webhook(
    config: ConfigDependency,
    verify_token: Annotated[str, Query(alias="hub.verify_token")],
    challenge: Annotated[str, Query(alias="hub.challenge")],
) -> PlainTextResponse:
    expected_token = config.verify_token.get_secret_value()
    if not hmac.compare_digest(verify_token.encode(), expected_token.encode()):
        raise InvalidVerifyTokenError
    return PlainTextResponse(challenge)


@router.post("")
def receive_whatsapp_events(
    runtime: RuntimeDependency,
    config: ConfigDependency,
    body: Annotated[bytes, Depends(_read_signed_body)],
) -> None:
    try:
        batches = parse_event_batches(body, phone_number_id=config.phone_number_id)
    except ValidationError as error:
        raise RequestValidationError(error.errors(include_input=False)) from None
    # Commands go first, because a status can end the request with MessageNotRecordedError.
    for batch in batches:
        apply_commands(runtime, batch=batch)
    for batch in batches:
        apply_failed_statuses(runtime, batch=batch)
