"""Queries for published editions."""

from collections import defaultdict
from datetime import date, timedelta
from decimal import Decimal
from http import HTTPStatus

from sqlalchemy import func, select
from sqlalchemy.orm import Session, selectinload

from firstchai.editions.enums import EditionStatus, MarketIndex
from firstchai.editions.models import Edition, MarketClose, Section, Story
from firstchai.errors import ApiError

RECENT_CLOSES_WINDOW = timedelta(days=14)

IS_PUBLISHED = Edition.status != EditionStatus.DRAFT

EDITION_CONTENT_OPTIONS = (
    selectinload(Edition.sections).selectinload(Section.stories).selectinload(Story.corrections),
    selectinload(Edition.market_closes),
    selectinload(Edition.movers),
    selectinload(Edition.corrections),
)
"""Loads all that readers see, for any number of editions, in a fixed number of queries."""


class EditionNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "EDITION_NOT_FOUND"
    message = "There is no brief for that day"


def find_published_edition(session: Session, *, edition_date: date) -> Edition | None:
    return session.scalar(
        select(Edition)
        .where(Edition.id == edition_date, IS_PUBLISHED)
        .options(*EDITION_CONTENT_OPTIONS)
    )


def get_published_edition(session: Session, *, edition_date: date) -> Edition:
    edition = find_published_edition(session, edition_date=edition_date)
    if edition is None:
        raise EditionNotFoundError
    return edition


def get_latest_edition(session: Session, *, today: date) -> Edition:
    latest_date = session.scalar(
        select(func.max(Edition.id)).where(Edition.id <= today, IS_PUBLISHED)
    )
    if latest_date is None:
        raise EditionNotFoundError("The first brief is on its way")
    return get_published_edition(session, edition_date=latest_date)


def get_recent_closes(session: Session, *, edition_date: date) -> dict[MarketIndex, list[Decimal]]:
    """Return each index's closes up to edition_date, oldest first, one per trading date."""
    rows = session.execute(
        select(MarketClose.index, MarketClose.trading_date, MarketClose.close)
        .join(Edition)
        .where(Edition.id.between(edition_date - RECENT_CLOSES_WINDOW, edition_date), IS_PUBLISHED)
        .order_by(MarketClose.trading_date, Edition.id)
    )
    closes_by_index: dict[MarketIndex, dict[date, Decimal]] = defaultdict(dict)
    for index, trading_date, close in rows:
        closes_by_index[index][trading_date] = close
    return {index: list(closes.values()) for index, closes in closes_by_index.items()}
