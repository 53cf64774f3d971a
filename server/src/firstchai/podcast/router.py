"""Routes for podcast players. Chapter and transcript URLs stay valid across renderings."""

from datetime import date

from fastapi import APIRouter, Request, Response

from firstchai.api.dependencies import ContentCacheDependency, RuntimeDependency
from firstchai.clock import get_ist_date
from firstchai.podcast.feed import render_feed
from firstchai.podcast.service import (
    build_chapters_response,
    get_published_episode,
    list_recent_episodes,
)
from firstchai.podcast.transcript import render_transcript

router = APIRouter(tags=["podcast"])


@router.head("/podcast.xml", include_in_schema=False)
@router.get("/podcast.xml", response_class=Response)
async def read_podcast_feed(
    request: Request, runtime: RuntimeDependency, cache: ContentCacheDependency
) -> Response:
    today = get_ist_date(runtime.clock.get_now())

    def render_body() -> str:
        with runtime.begin_snapshot() as session:
            episodes = list_recent_episodes(session, today=today)
        return render_feed(episodes, settings=runtime.settings)

    return await cache.get_response(
        request,
        key=("podcast", today),
        render_body=render_body,
        media_type="application/rss+xml; charset=utf-8",
    )


@router.head("/podcast/{edition_date}/chapters.json", include_in_schema=False)
@router.get("/podcast/{edition_date}/chapters.json", response_class=Response)
async def read_podcast_chapters(
    request: Request, runtime: RuntimeDependency, cache: ContentCacheDependency, edition_date: date
) -> Response:
    def render_body() -> str:
        with runtime.begin_transaction() as session:
            episode = get_published_episode(session, edition_date=edition_date)
        return build_chapters_response(episode).model_dump_json()

    return await cache.get_response(
        request,
        key=("chapters", edition_date),
        render_body=render_body,
        media_type="application/json+chapters",
    )


@router.head("/podcast/{edition_date}/transcript.vtt", include_in_schema=False)
@router.get("/podcast/{edition_date}/transcript.vtt", response_class=Response)
async def read_podcast_transcript(
    request: Request, runtime: RuntimeDependency, cache: ContentCacheDependency, edition_date: date
) -> Response:
    def render_body() -> str:
        with runtime.begin_snapshot() as session:
            cues = get_published_episode(session, edition_date=edition_date).transcript
        return render_transcript(cues)

    return await cache.get_response(
        request, key=("transcript", edition_date), render_body=render_body, media_type="text/vtt"
    )
