"""Saves a draft. The schedule rebuilds a draft unprompted, so an editor's changes carry over."""

from sqlalchemy.orm import Session

from firstchai.editions.enums import EditionStatus, Market
from firstchai.editions.models import UNKNOWN_MOVER_REASON, Edition, MarketClose, Mover
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.markets.market_data import copy_reason, is_same_move


def save_draft(session: Session, *, edition: Edition) -> None:
    """Replace any earlier draft for the same date, after copying its edits into edition."""
    if saved_edition := session.get(Edition, edition.id, with_for_update=True):
        if saved_edition.status != EditionStatus.DRAFT:
            raise EditionBuildError(
                f"edition {edition.id} was published during this build; the new draft was discarded"
            )
        _copy_story_texts(saved_edition, edition)
        edition.market_closes = _merge_closes(saved_edition, edition)
        edition.movers = [
            mover for market in Market for mover in _merge_movers(saved_edition, edition, market)
        ]
        session.delete(saved_edition)
        session.flush()
    session.add(edition)


def _copy_story_texts(saved_edition: Edition, edition: Edition) -> None:
    saved_stories = {story.source_url: story for story in saved_edition.list_stories()}
    for story in edition.list_stories():
        if saved_story := saved_stories.get(story.source_url):
            story.headline = saved_story.headline
            story.summary = saved_story.summary
            story.takeaway = saved_story.takeaway
            story.source_text = saved_story.source_text


def _merge_closes(saved_edition: Edition, edition: Edition) -> list[MarketClose]:
    """Only the close of a later session replaces a saved one."""
    closes = {close.index: close for close in edition.market_closes}
    for saved_close in saved_edition.market_closes:
        new_close = closes.get(saved_close.index)
        if new_close is None or new_close.trading_date <= saved_close.trading_date:
            closes[saved_close.index] = MarketClose(**_get_column_values(saved_close))
    return list(closes.values())


def _merge_movers(saved_edition: Edition, edition: Edition, market: Market) -> list[Mover]:
    """Only the movers of a later session replace saved ones. A missing reason is filled in."""
    new_movers = {mover.ticker: mover for mover in edition.movers if mover.market == market}
    movers = [
        Mover(**_get_column_values(mover))
        for mover in saved_edition.movers
        if mover.market == market
    ]
    if not movers or any(new.trading_date > movers[0].trading_date for new in new_movers.values()):
        return list(new_movers.values())
    for mover in movers:
        new_mover = new_movers.get(mover.ticker)
        if mover.reason == UNKNOWN_MOVER_REASON and new_mover and is_same_move(mover, new_mover):
            copy_reason(new_mover, mover)
    return movers


def _get_column_values(row: MarketClose | Mover) -> dict[str, object]:
    return {column.name: getattr(row, column.name) for column in row.__table__.columns}
