from calendar import monthrange
from datetime import date
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response
from pydantic import TypeAdapter

from firstchai.api.dependencies import (
    ContentCacheDependency,
    RuntimeDependency,
    get_content_cache,
    get_runtime,
)
from firstchai.clock import get_ist_date
from firstchai.editions.responses import build_edition_response, list_edition_summaries
from firstchai.editions.schemas import EditionResponse, EditionSummaryResponse
from firstchai.editions.service import get_latest_edition, get_published_edition

RECENT_EDITION_COUNT = 7
MONTH_PATTERN = r"^[1-9][0-9]{3}-(0[1-9]|1[0-2])$"
SUMMARY_LIST_ADAPTER = TypeAdapter(list[EditionSummaryResponse])

router = APIRouter(prefix="/editions", tags=["editions"])


@router.get("/latest", response_model=EditionResponse)
async def read_latest_edition(request: Request) -> Response:
    # Resolving these as dependencies would be a third of the cost of this, the busiest route.
    runtime, cache = await get_runtime(request), await get_content_cache(request)
    today = get_ist_date(runtime.clock.get_now())

    def render_body() -> str:
        with runtime.begin_snapshot() as session:
            edition = get_latest_edition(session, today=today)
            response = build_edition_response(session, edition=edition, settings=runtime.settings)
        return response.model_dump_json()

    return await cache.get_response(request, key=("latest", today), render_body=render_body)


@router.get("/{date}", response_model=EditionResponse)
async def read_edition(
    request: Request,
    runtime: RuntimeDependency,
    cache: ContentCacheDependency,
    edition_date: Annotated[date, Path(alias="date")],
) -> Response:
    def render_body() -> str:
        with runtime.begin_snapshot() as session:
            edition = get_published_edition(session, edition_date=edition_date)
            response = build_edition_response(session, edition=edition, settings=runtime.settings)
        return response.model_dump_json()

    return await cache.get_response(request, key=("edition", edition_date), render_body=render_body)


@router.get("", response_model=list[EditionSummaryResponse])
async def list_editions(
    request: Request,
    runtime: RuntimeDependency,
    cache: ContentCacheDependency,
    month: Annotated[str | None, Query(pattern=MONTH_PATTERN)] = None,
) -> Response:
    """List the editions of a month (YYYY-MM), or without one the latest 7. Newest first."""
    if month is None:
        first_date, last_date = date.min, get_ist_date(runtime.clock.get_now())
        limit = RECENT_EDITION_COUNT
    else:
        first_date = date.fromisoformat(f"{month}-01")
        _, limit = monthrange(first_date.year, first_date.month)
        last_date = first_date.replace(day=limit)

    def render_body() -> str:
        with runtime.begin_transaction() as session:
            summaries = list_edition_summaries(
                session, first_date=first_date, last_date=last_date, limit=limit
            )
        return SUMMARY_LIST_ADAPTER.dump_json(summaries).decode()

    key = ("summaries", first_date, last_date)
    return await cache.get_response(request, key=key, render_body=render_body)
