"""Assembles the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import APIRouter, FastAPI

from firstchai.api.body_limit import BodyLimitMiddleware
from firstchai.api.content_cache import ContentCache
from firstchai.api.error_handlers import register_error_handlers
from firstchai.api.health import router as health_router
from firstchai.api.no_store import NoStoreMiddleware
from firstchai.api.schema import ErrorResponse
from firstchai.audio.router import router as audio_router
from firstchai.console.application import mount_console
from firstchai.database.changes import ChangeListener
from firstchai.delivery.router import router as delivery_router
from firstchai.editions.router import router as editions_router
from firstchai.leagues.ranking_loader import RankingLoader
from firstchai.leagues.router import router as leagues_router
from firstchai.logs import configure_logging
from firstchai.podcast.router import router as podcast_router
from firstchai.quizzes.router import router as quizzes_router
from firstchai.runtime import Runtime, create_runtime
from firstchai.search.router import router as search_router
from firstchai.settings import Settings
from firstchai.users.router import router as users_router
from firstchai.voices.router import router as voices_router
from firstchai.web.application import mount_public_pages

API_ROUTERS: tuple[APIRouter, ...] = (
    editions_router,
    quizzes_router,
    leagues_router,
    users_router,
    voices_router,
    search_router,
    audio_router,
    podcast_router,
    delivery_router,
    health_router,
)


@asynccontextmanager
async def _run_change_listener(application: FastAPI) -> AsyncIterator[None]:
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(application.state.change_listener.listen_forever())
        yield
        task.cancel()


def create_api() -> FastAPI:
    """Build the routes that openapi.json describes. This step needs no settings."""
    api = FastAPI(
        title="First Chai",
        version=version("firstchai"),
        lifespan=_run_change_listener,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(NoStoreMiddleware)
    register_error_handlers(api)
    for router in API_ROUTERS:
        api.include_router(router)
    return api


def create_application(runtime: Runtime) -> FastAPI:
    application = create_api()
    application.state.runtime = runtime
    application.state.change_listener = ChangeListener(runtime.settings.database_url)
    application.state.content_cache = ContentCache(application.state.change_listener)
    application.state.ranking_loader = RankingLoader(runtime)
    mount_console(application, runtime)
    mount_public_pages(application)
    return application


def create_production_application() -> FastAPI:
    """The factory that each uvicorn worker of `firstchai serve` calls."""
    configure_logging()
    return create_application(create_runtime(Settings()))
