"""Serves feeds, and answers conditional requests as publishers do."""

import hashlib
from collections.abc import Callable
from http import HTTPStatus

from fastapi import FastAPI, Request, Response


class FeedStandIn:
    """load_feed receives the file name in the URL, and returns None when there is no such feed."""

    def __init__(self, load_feed: Callable[[str], bytes | None]) -> None:
        self._load_feed = load_feed
        self.application = FastAPI()
        self.application.get("/{file_name}")(self._serve_feed)

    def _serve_feed(self, file_name: str, request: Request) -> Response:
        content = self._load_feed(file_name)
        if content is None:
            return Response(status_code=HTTPStatus.NOT_FOUND)
        etag = f'"{hashlib.sha256(content).hexdigest()}"'
        if request.headers.get("If-None-Match") == etag:
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers={"ETag": etag})
        return Response(content, headers={"ETag": etag}, media_type="application/xml")
