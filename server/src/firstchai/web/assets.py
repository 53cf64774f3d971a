"""Serves the stylesheets, scripts, images and font of every HTML page."""

import gzip
import hashlib
from functools import cache
from importlib.resources import files

import fontpkg
from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles
from starlette.types import Scope

LONG_CACHE_CONTROL = "public, max-age=31536000, immutable"

font_router = APIRouter()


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


@cache
def _load_font(*, is_gzipped: bool) -> bytes:
    content: bytes = fontpkg.path("Inter").read_bytes()
    return gzip.compress(content) if is_gzipped else content


@font_router.get("/fonts/inter.ttf")
def read_font(request: Request) -> Response:
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")
    headers = {"Cache-Control": LONG_CACHE_CONTROL, "Vary": "Accept-Encoding"}
    if accepts_gzip:
        headers["Content-Encoding"] = "gzip"
    return Response(_load_font(is_gzipped=accepts_gzip), headers=headers, media_type="font/ttf")
