"""Serves the stylesheets, scripts and images of every HTML page."""

import hashlib
from functools import cache
from importlib.resources import files

from fastapi import Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

LONG_CACHE_CONTROL = "public, max-age=31536000, immutable"


@cache
def get_asset_url(path: str) -> str:
    """The URL changes with the file's content, so that browsers can keep it indefinitely."""
    content = files("firstchai.web").joinpath("static", path).read_bytes()
    return f"/static/{path}?version={hashlib.sha256(content).hexdigest()[:12]}"


class VersionedStaticFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        response = await super().get_response(path, scope)
        if scope["query_string"].startswith(b"version="):
            response.headers["Cache-Control"] = LONG_CACHE_CONTROL
        return response
