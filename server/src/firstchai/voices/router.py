from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from firstchai.api.dependencies import ContentCacheDependency, RuntimeDependency
from firstchai.clock import get_ist_date, get_week_start
from firstchai.voices.schemas import VoicesPieceResponse, VoicesWeekResponse
from firstchai.voices.service import (
    find_adjacent_weeks,
    get_latest_week,
    get_published_piece,
    list_published_pieces,
)

router = APIRouter(prefix="/voices", tags=["voices"])


@router.get("", response_model=VoicesWeekResponse)
async def read_voices_week(
    request: Request,
    runtime: RuntimeDependency,
    cache: ContentCacheDependency,
    week: date | None = None,
) -> Response:
    """week is any date in the week. The default is the latest week that has pieces."""
    today = get_ist_date(runtime.clock.get_now())
    requested_week = get_week_start(week) if week else None

    def render_body() -> str:
        with runtime.begin_snapshot() as session:
            week_of = requested_week or get_latest_week(session, today=today)
            previous_week, next_week = find_adjacent_weeks(session, week_of=week_of)
            pieces = list_published_pieces(session, week_of=week_of)
        return VoicesWeekResponse(
            week_of=week_of, previous_week=previous_week, next_week=next_week, pieces=pieces
        ).model_dump_json()

    key = ("voices_week", requested_week, today)
    return await cache.get_response(request, key=key, render_body=render_body)


@router.get("/{id}", response_model=VoicesPieceResponse)
async def read_voices_piece(
    request: Request,
    runtime: RuntimeDependency,
    cache: ContentCacheDependency,
    piece_id: Annotated[UUID, Path(alias="id")],
) -> Response:
    def render_body() -> str:
        with runtime.begin_transaction() as session:
            piece = get_published_piece(session, piece_id=piece_id)
        return VoicesPieceResponse.model_validate(piece).model_dump_json()

    key = ("voices_piece", piece_id)
    return await cache.get_response(request, key=key, render_body=render_body)
