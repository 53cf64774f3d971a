"""The sentences that report an edition's index closes and movers."""

from datetime import date, timedelta
from decimal import Decimal

from firstchai.editions.enums import INDEX_TITLES, Market, MarketIndex
from firstchai.editions.models import UNKNOWN_MOVER_REASON, Edition, Mover
from firstchai.pipeline.audio.word_budget import MOVER_REASON_RANK, Line

MARKET_TITLES = {Market.IN: "India", Market.US: "New York"}


def build_close_lines(edition: Edition) -> list[Line]:
    lines = []
    previous_date = None
    for close in edition.list_market_closes():
        verb = "closed"
        if close.trading_date != previous_date:
            verb = f"closed on {_describe_day(close.trading_date, edition.id)}"
        previous_date = close.trading_date
        change = _describe_change(close.change_pct)
        lines.append(Line(f"The {INDEX_TITLES[close.index]} {verb} at {close.close:,f}, {change}."))
    return lines + _build_unavailable_lines(edition)


def build_mover_lines(edition: Edition, market: Market) -> list[Line]:
    lines = []
    for index, mover in enumerate(_select_largest_movers(edition, market)):
        text = f"{mover.company_name} was {_describe_change(mover.change_pct)}."
        if index == 0:
            day = _describe_day(mover.trading_date, edition.id)
            text = f"In {MARKET_TITLES[market]} on {day}, {text}"
        lines.append(Line(text))
        if mover.reason != UNKNOWN_MOVER_REASON:
            lines.append(Line(mover.reason, (MOVER_REASON_RANK,)))
    return lines


def _build_unavailable_lines(edition: Edition) -> list[Line]:
    available_indices = {close.index for close in edition.market_closes}
    titles = [
        f"the {INDEX_TITLES[index]}" for index in MarketIndex if index not in available_indices
    ]
    if not titles:
        return []
    subject = titles[0] if len(titles) == 1 else f"{', '.join(titles[:-1])} and {titles[-1]}"
    return [Line(f"Closing figures for {subject} are unavailable.")]


def _select_largest_movers(edition: Edition, market: Market) -> list[Mover]:
    """Return the largest visible rise and fall. Edition.movers is in descending order of change."""
    movers = [mover for mover in edition.list_visible_movers() if mover.market == market]
    gainers = [mover for mover in movers if mover.change_pct > 0]
    losers = [mover for mover in movers if mover.change_pct < 0]
    return gainers[:1] + losers[-1:]


def _describe_day(trading_date: date, edition_date: date) -> str:
    if edition_date - trading_date < timedelta(weeks=1):
        return f"{trading_date:%A}"
    return f"{trading_date.day} {trading_date:%B}"


def _describe_change(change_pct: Decimal) -> str:
    if change_pct == 0:
        return "unchanged"
    return f"{'up' if change_pct > 0 else 'down'} {abs(change_pct):.2f}%"
