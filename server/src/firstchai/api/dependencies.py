"""Route parameters for application state. They are async to avoid a thread switch per request."""

from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from firstchai.api.content_cache import ContentCache
from firstchai.runtime import Runtime


async def get_runtime(connection: HTTPConnection) -> Runtime:
    return cast(Runtime, connection.app.state.runtime)


async def get_content_cache(connection: HTTPConnection) -> ContentCache:
    return cast(ContentCache, connection.app.state.content_cache)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else ""


RuntimeDependency = Annotated[Runtime, Depends(get_runtime)]
ContentCacheDependency = Annotated[ContentCache, Depends(get_content_cache)]
ClientAddressDependency = Annotated[str, Depends(get_client_address)]
