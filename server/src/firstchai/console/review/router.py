from datetime import date
from http import HTTPStatus

from fastapi import APIRouter, HTTPException, Request, Response

from firstchai.api.dependencies import RuntimeDependency
from firstchai.api.schema import StorableText
from firstchai.console.accounts.dependencies import EditorDependency
from firstchai.console.editions import get_edition, get_questions_by_story, get_story_path
from firstchai.console.errors import FormError
from firstchai.console.forms.submission import SubmissionDependency
from firstchai.console.notices import Notice, redirect_with_notice
from firstchai.console.rendering import render_page
from firstchai.console.review.highlighting import Highlight
from firstchai.console.review.service import compare_section, compute_review_revision, record_review
from firstchai.editions.enums import SectionId
from firstchai.editions.models import Story
from firstchai.quizzes.models import Question
from firstchai.quizzes.voiding import void_question
from firstchai.runtime import Runtime

router = APIRouter()


@router.get("/editions/{edition_date}")
def show_review(
    request: Request,
    runtime: RuntimeDependency,
    edition_date: date,
    section: SectionId = SectionId.STOCK_MARKET,
) -> Response:
    return _render_review(request, runtime, edition_date, section)


@router.post("/editions/{edition_date}")
def save_review(
    request: Request,
    runtime: RuntimeDependency,
    editor: EditorDependency,
    submission: SubmissionDependency,
    edition_date: date,
) -> Response:
    try:
        if not submission.values.get("is_reviewed"):
            raise FormError("Tick the box once you have checked the section.")
        with runtime.begin_transaction() as session:
            record_review(
                session,
                edition_date=edition_date,
                revision=submission.values.get("revision"),
                editor=editor,
                now=runtime.clock.get_now(),
            )
    except FormError as error:
        return _render_review(request, runtime, edition_date, SectionId.STOCK_MARKET, error)
    return redirect_with_notice(f"/console/editions/{edition_date}", Notice.REVIEWED)


@router.post("/questions/{question_id}/void")
def void_quiz_question(runtime: RuntimeDependency, question_id: StorableText) -> Response:
    with runtime.begin_transaction() as session:
        question = session.get(Question, question_id)
        if question is None:
            raise HTTPException(HTTPStatus.NOT_FOUND)
        story = session.get_one(Story, question.story_id)
        void_question(session, question_id=question_id, now=runtime.clock.get_now())
    return redirect_with_notice(get_story_path(story), Notice.QUESTION_VOIDED)


def _render_review(
    request: Request,
    runtime: Runtime,
    edition_date: date,
    section_id: SectionId,
    error: FormError | None = None,
) -> Response:
    with runtime.begin_snapshot() as session:
        edition = get_edition(session, edition_date=edition_date)
        questions_by_story = get_questions_by_story(session, edition_date=edition_date)
    comparisons = compare_section(edition, section_id)
    context = {
        "edition_date": edition_date,
        "edition": edition,
        "section": edition.get_section(section_id),
        "comparisons": comparisons,
        "matched_count": comparisons.count_figures(Highlight.MATCHED),
        "unmatched_count": comparisons.count_figures(Highlight.UNMATCHED),
        "questions_by_story": questions_by_story,
        "revision": compute_review_revision(edition),
    }
    return render_page(request, "review/section.html", context, error=error)
