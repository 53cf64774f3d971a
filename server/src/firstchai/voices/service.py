"""Queries for published pieces, and unpublishing."""

from datetime import date, datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstchai.clock import get_week_start
from firstchai.database.changes import Topic, notify_change
from firstchai.errors import ApiError
from firstchai.voices.enums import VoicesCategory
from firstchai.voices.models import VoicesPiece

IS_PUBLISHED = VoicesPiece.unpublished_at.is_(None)


class PieceNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "PIECE_NOT_FOUND"
    message = "That piece is no longer available"


def get_published_piece(session: Session, *, piece_id: UUID) -> VoicesPiece:
    piece = session.scalar(select(VoicesPiece).where(VoicesPiece.id == piece_id, IS_PUBLISHED))
    if piece is None:
        raise PieceNotFoundError
    return piece


def list_published_pieces(session: Session, *, week_of: date) -> list[VoicesPiece]:
    """Return the pieces of the week that starts on week_of, in reading order."""
    pieces = session.scalars(select(VoicesPiece).filter_by(week_of=week_of).where(IS_PUBLISHED))
    categories = list(VoicesCategory)
    return sorted(pieces, key=lambda piece: (piece.slot_date, categories.index(piece.category)))


def get_latest_week(session: Session, *, today: date) -> date:
    """Return the latest week that has pieces, or the current week if none has."""
    latest_week = session.scalar(
        select(func.max(VoicesPiece.week_of)).where(VoicesPiece.week_of <= today, IS_PUBLISHED)
    )
    return latest_week or get_week_start(today)


def find_adjacent_weeks(session: Session, *, week_of: date) -> tuple[date | None, date | None]:
    """Return the nearest weeks before and after week_of that have pieces."""
    previous_week, next_week = session.execute(
        select(
            func.max(VoicesPiece.week_of).filter(VoicesPiece.week_of < week_of),
            func.min(VoicesPiece.week_of).filter(VoicesPiece.week_of > week_of),
        ).where(IS_PUBLISHED)
    ).one()
    return previous_week, next_week


def unpublish_piece(session: Session, *, piece_id: UUID, now: datetime) -> VoicesPiece:
    """Safe to repeat. The next build of the piece's week refills its slot from another source."""
    piece = session.get(VoicesPiece, piece_id, with_for_update=True)
    if piece is None:
        raise PieceNotFoundError
    if piece.unpublished_at is None:
        piece.unpublished_at = now
        notify_change(session, Topic.CONTENT)
    return piece
