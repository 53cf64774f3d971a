"""Delays or fails requests on demand, to show how the app handles a slow or broken server."""

from asyncio import sleep

from fastapi.responses import JSONResponse
from pydantic import ConfigDict, Field
from starlette.types import ASGIApp, Receive, Scope, Send

from firstchai.api.schema import ErrorResponse, Schema

CONTROLS_PREFIX = "/dev"
MAX_DELAY_MS = 600_000
INJECTED_ERROR = ErrorResponse(code="INJECTED_FAULT", message="Something went wrong on our side.")


class Fault(Schema):
    model_config = ConfigDict(extra="forbid")

    path_prefix: str = Field(default="/", pattern="^/")
    delay_ms: int | None = Field(default=None, ge=0, le=MAX_DELAY_MS)
    status_code: int | None = Field(default=None, ge=400, le=599)
    """When None, the request is answered normally after the delay."""


class FaultMiddleware:
    """Applies the fault with the longest matching prefix. The controls are never affected."""

    def __init__(self, application: ASGIApp, faults_by_prefix: dict[str, Fault]) -> None:
        self._application = application
        self._faults_by_prefix = faults_by_prefix

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        responder = self._application
        if scope["type"] != "lifespan" and (fault := self._find_fault(scope["path"])):
            if fault.delay_ms:
                await sleep(fault.delay_ms / 1000)
            if fault.status_code:
                responder = JSONResponse(INJECTED_ERROR.model_dump(), fault.status_code)
        await responder(scope, receive, send)

    def _find_fault(self, path: str) -> Fault | None:
        prefixes = [prefix for prefix in self._faults_by_prefix if path.startswith(prefix)]
        if not prefixes or path.startswith(f"{CONTROLS_PREFIX}/"):
            return None
        return self._faults_by_prefix[max(prefixes, key=len)]
