"""The correctable values of an edition, and the revision that detects a stale page.

A story_id of None stands for the edition's closes and movers, as it does in Correction.
"""

import hashlib
import json

from firstchai.editions.enums import INDEX_TITLES, EditionStatus
from firstchai.editions.models import Edition, MarketClose, Mover


def collect_values(edition: Edition, story_id: str | None) -> dict[str, str]:
    if story_id is None:
        closes = [_describe_close(close) for close in edition.market_closes]
        movers = [_describe_mover(mover) for mover in edition.movers]
        return {name: value for values in closes + movers for name, value in values.items()}
    return {
        name: getattr(story, name)
        for story in edition.list_stories()
        if story.id == story_id
        for name in ("headline", "summary", "takeaway")
    }


def compute_revision(edition: Edition, story_ids: list[str | None]) -> str:
    """Return a hash that changes with the values and notes of story_ids, and on publication."""
    state = [
        edition.status is EditionStatus.DRAFT,
        [collect_values(edition, story_id) for story_id in story_ids],
        [correction.id for correction in edition.corrections if correction.story_id in story_ids],
    ]
    return hashlib.sha256(json.dumps(state, sort_keys=True).encode()).hexdigest()


def _describe_close(close: MarketClose) -> dict[str, str]:
    title = INDEX_TITLES[close.index]
    return {
        f"{title} close": f"{close.close:f}",
        f"{title} change": f"{close.change_pct:+.2f}%",
        f"{title} trading date": str(close.trading_date),
        f"{title} source": _describe_source(close.source_name, close.source_url),
    }


def _describe_mover(mover: Mover) -> dict[str, str]:
    title = f"{mover.ticker} ({mover.market})"
    return {
        f"{title} move": f"{mover.company_name} {mover.change_pct:+.2f}% on {mover.trading_date}",
        f"{title} price source": _describe_source(mover.price_source_name, mover.price_source_url),
        f"{title} reason": mover.reason,
        f"{title} reason source": _describe_source(mover.source_name, mover.source_url),
        f"{title} visibility": "withheld" if mover.is_withheld else "shown",
    }


def _describe_source(name: str | None, url: str | None) -> str:
    return ", ".join(filter(None, (name, url)))
