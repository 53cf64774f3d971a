"""Serialised responses for published content, kept until that content changes."""

import asyncio
import gzip
import hashlib
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from http import HTTPStatus

from cachetools import LRUCache
from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool

from firstchai.database.changes import ChangeListener, Topic

MAX_ENTRY_COUNT = 256


@dataclass(frozen=True)
class EncodedBody:
    identity: bytes
    gzipped: bytes
    etag: str


def _encode_body(render_body: Callable[[], str]) -> EncodedBody:
    body = render_body().encode()
    # The ETag is weak because both content encodings share it.
    return EncodedBody(body, gzip.compress(body), f'W/"{hashlib.sha256(body).hexdigest()[:24]}"')


class ContentCache:
    """Holds tasks, not results, so that concurrent misses for one key share one query."""

    def __init__(self, listener: ChangeListener) -> None:
        self._listener = listener
        self._tasks: LRUCache[Hashable, asyncio.Task[EncodedBody]] = LRUCache(MAX_ENTRY_COUNT)
        listener.add_handler(Topic.CONTENT, lambda _key: self._tasks.clear())

    async def get_response(
        self,
        request: Request,
        *,
        key: Hashable,
        render_body: Callable[[], str],
        media_type: str = "application/json",
    ) -> Response:
        """Answer with ETag and gzip support. On a miss, render_body runs in a worker thread."""
        body = await self._get_body(key, render_body)
        headers = {"ETag": body.etag, "Cache-Control": "no-cache", "Vary": "Accept-Encoding"}
        if body.etag in request.headers.get("if-none-match", ""):
            return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
        if "gzip" in request.headers.get("accept-encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(body.gzipped, headers=headers, media_type=media_type)
        return Response(body.identity, headers=headers, media_type=media_type)

    async def _get_body(self, key: Hashable, render_body: Callable[[], str]) -> EncodedBody:
        task = self._tasks.get(key)
        if task is None:
            task = asyncio.create_task(run_in_threadpool(_encode_body, render_body))
            if self._listener.is_connected:
                self._tasks[key] = task
        try:
            return await asyncio.shield(task)
        except Exception:
            self._tasks.pop(key, None)
            raise
