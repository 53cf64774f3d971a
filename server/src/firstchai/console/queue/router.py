from datetime import date

from fastapi import APIRouter, Request, Response

from firstchai.api.dependencies import RuntimeDependency
from firstchai.clock import get_ist_date
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.queue import actions
from firstchai.console.queue.service import list_queue_dates, load_queue_entries
from firstchai.console.rendering import render_page
from firstchai.delivery.reports import summarise_deliveries
from firstchai.editions.service import EditionNotFoundError

PAGE_SIZE = 15

router = APIRouter()


@router.get("/")
def show_queue(request: Request, runtime: RuntimeDependency, until: date | None = None) -> Response:
    today = get_ist_date(runtime.clock.get_now())
    with runtime.begin_snapshot() as session:
        dates = list_queue_dates(
            session, today=today, last_date=until or today, limit=PAGE_SIZE + 1
        )
        entries = load_queue_entries(session, dates=dates[:PAGE_SIZE])
    next_page_date = dates[PAGE_SIZE] if len(dates) > PAGE_SIZE else None
    context = {"today": today, "entries": entries, "next_page_date": next_page_date}
    return render_page(request, "queue/editions.html", context)


@router.get("/editions/{edition_date}/status")
def show_status(request: Request, runtime: RuntimeDependency, edition_date: date) -> Response:
    if edition_date > get_ist_date(runtime.clock.get_now()):
        raise EditionNotFoundError
    with runtime.begin_snapshot() as session:
        [entry] = load_queue_entries(session, dates=[edition_date])
        deliveries = summarise_deliveries(session, edition_date=edition_date)
    context = {
        "edition_date": edition_date,
        "edition": entry.edition,
        "entry": entry,
        "deliveries": deliveries,
    }
    return render_page(request, "queue/status.html", context)


@router.post("/editions/{edition_date}/build")
def request_build(runtime: RuntimeDependency, edition_date: date) -> Response:
    actions.request_build(runtime, edition_date=edition_date)
    return redirect_with_notice(f"/console/editions/{edition_date}/status", Notice.BUILD_QUEUED)


@router.post("/editions/{edition_date}/publish")
def publish_draft(runtime: RuntimeDependency, edition_date: date) -> Response:
    actions.publish_draft(runtime, edition_date=edition_date)
    return redirect_with_notice(f"/console/editions/{edition_date}", Notice.EDITION_PUBLISHED)


@router.post("/editions/{edition_date}/audio")
def retry_audio(runtime: RuntimeDependency, edition_date: date) -> Response:
    actions.retry_audio(runtime, edition_date=edition_date)
    return redirect_with_notice(f"/console/editions/{edition_date}/status", Notice.AUDIO_QUEUED)
