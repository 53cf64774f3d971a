"""Builds edition responses from the edition, its episode and its quiz."""

from datetime import date
from decimal import Decimal

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import build_episode_response, find_episode
from firstchai.editions.models import Correction, Edition, MarketClose, Section, Story
from firstchai.editions.schemas import EditionResponse, EditionSummaryResponse, MarketCloseResponse
from firstchai.editions.service import IS_PUBLISHED, get_recent_closes
from firstchai.public_urls import get_edition_page_url
from firstchai.quizzes.models import Question, Quiz
from firstchai.settings import Settings


def build_edition_response(
    session: Session, *, edition: Edition, settings: Settings
) -> EditionResponse:
    episode = find_episode(session, edition_date=edition.id)
    recent_closes = get_recent_closes(session, edition_date=edition.id)
    return EditionResponse(
        id=edition.id,
        published_at=edition.published_at,
        status=edition.status,
        sharpest_story_id=edition.sharpest_story_id,
        page_url=get_edition_page_url(settings, edition.id),
        sections=edition.sections,
        market_closes=[
            _build_close_response(close, recent_closes[close.index])
            for close in edition.list_market_closes()
        ],
        movers=edition.list_visible_movers(),
        market_corrections=edition.list_market_corrections(),
        audio_id=episode.id if episode else None,
        audio=build_episode_response(episode, settings=settings) if episode else None,
        quiz_id=session.scalar(select(Quiz.id).where(Quiz.edition_id == edition.id)),
    )


def list_edition_summaries(
    session: Session, *, first_date: date, last_date: date, limit: int
) -> list[EditionSummaryResponse]:
    """Return the newest published editions from first_date to last_date, newest first."""
    correction_count = select(func.count()).where(Correction.edition_id == Edition.id)
    review_count = select(func.count(Section.reviewed_at)).where(Section.edition_id == Edition.id)
    void_count = select(func.count()).where(Question.quiz_id == Quiz.id, Question.is_void)
    revision = func.concat_ws(
        ":",
        correction_count.scalar_subquery(),
        review_count.scalar_subquery(),
        void_count.scalar_subquery(),
        AudioEpisode.id,
        Quiz.id,
    )
    rows = session.execute(
        select(
            Edition.id,
            Edition.status,
            Story.headline,
            Quiz.id.label("quiz_id"),
            revision.label("revision"),
        )
        .select_from(Edition)
        .join(Story, Story.id == Edition.sharpest_story_id)
        .outerjoin(Quiz, Quiz.edition_id == Edition.id)
        .outerjoin(AudioEpisode, AudioEpisode.edition_id == Edition.id)
        .where(Edition.id.between(first_date, last_date), IS_PUBLISHED)
        .order_by(Edition.id.desc())
        .limit(limit)
    )
    return [EditionSummaryResponse.model_validate(row) for row in rows]


def _build_close_response(close: MarketClose, recent_closes: list[Decimal]) -> MarketCloseResponse:
    return MarketCloseResponse(
        index=close.index,
        close=close.close,
        decimal_places=len(f"{close.close:f}".partition(".")[2]),
        change_pct=close.change_pct,
        as_of=close.as_of,
        trading_date=close.trading_date,
        recent_closes=recent_closes,
    )
