from datetime import date
from uuid import UUID

from fastapi import APIRouter, Request, Response

from firstchai.api.dependencies import RuntimeDependency
from firstchai.clock import get_ist_date, get_week_start
from firstchai.console.errors import FormError, format_sentence
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.rendering import render_form, render_page
from firstchai.console.voices.forms import TranscriptForm
from firstchai.console.voices.markdown import render_markdown
from firstchai.pipeline.voices import source_store
from firstchai.voices import service
from firstchai.voices.enums import CATEGORY_TITLES

router = APIRouter(prefix="/voices")


@router.get("")
def show_voices(request: Request, runtime: RuntimeDependency, week: date | None = None) -> Response:
    now = runtime.clock.get_now()
    week_of = get_week_start(week or get_ist_date(now))
    with runtime.begin_snapshot() as session:
        pieces = service.list_published_pieces(session, week_of=week_of)
        previous_week, next_week = service.find_adjacent_weeks(session, week_of=week_of)
        waiting_sources = source_store.list_waiting_sources(session, now=now)
    context = {
        "week_of": week_of,
        "previous_week": previous_week,
        "next_week": next_week,
        "bodies_by_piece": {piece: render_markdown(piece.body) for piece in pieces},
        "waiting_sources": waiting_sources,
        "CATEGORY_TITLES": CATEGORY_TITLES,
    }
    return render_page(request, "voices/pieces.html", context)


@router.post("/{piece_id}/unpublish")
def unpublish_piece(runtime: RuntimeDependency, piece_id: UUID) -> Response:
    with runtime.begin_transaction() as session:
        piece = service.unpublish_piece(session, piece_id=piece_id, now=runtime.clock.get_now())
    return redirect_with_notice(f"/console/voices?week={piece.week_of}", Notice.PIECE_UNPUBLISHED)


@router.get("/transcript")
def show_transcript_form(request: Request) -> Response:
    return render_form(request, "voices/transcript.html", TranscriptForm())


@router.post("/transcript")
def save_transcript(
    request: Request, runtime: RuntimeDependency, submission: SubmissionDependency
) -> Response:
    form = TranscriptForm(submission.values)
    try:
        form.check_fields()
        with runtime.begin_transaction() as session:
            source_store.store_pasted_source(session, now=runtime.clock.get_now(), **form.data)
    except source_store.PastedSourceError as error:
        refusal = FormError(format_sentence(str(error)), field_name=error.field_name)
        return render_form(request, "voices/transcript.html", form, refusal)
    except FormError as error:
        return render_form(request, "voices/transcript.html", form, error)
    return redirect_with_notice("/console/voices#transcripts", Notice.TRANSCRIPT_SAVED)
