"""Keeps a device's responses out of HTTP caches. iOS would store X-Device-Id along with them."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEVICE_PATH_PREFIXES = ("/users", "/leagues", "/attempts", "/devices")


class NoStoreMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        is_device_route = scope["type"] == "http" and scope["path"].startswith(DEVICE_PATH_PREFIXES)
        await self._app(scope, receive, send_with_header if is_device_route else send)
