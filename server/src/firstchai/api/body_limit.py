"""Request body limits. Starlette's own limiter answers in plain text, not {code, message}."""

from http import HTTPStatus

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 16 * 1024
MAX_BODY_BYTES_BY_PATH_PREFIX = {"/console/": 10 * 1024 * 1024, "/webhooks/": 3 * 1024 * 1024}


def _get_max_body_bytes(path: str) -> int:
    for prefix, max_bytes in MAX_BODY_BYTES_BY_PATH_PREFIX.items():
        if path.startswith(prefix):
            return max_bytes
    return DEFAULT_MAX_BODY_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            max_bytes = _get_max_body_bytes(scope["path"])
            if received_byte_count > max_bytes:
                raise HTTPException(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    f"The request is larger than {max_bytes // 1024:,} KB.",
                )
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
