"""Gives each mover the reason that an article reports for that company on that trading day."""

import re
from collections.abc import Sequence
from datetime import datetime, time, timedelta

from firstchai.clock import IST
from firstchai.editions.enums import Market
from firstchai.editions.models import MAX_MOVER_REASON_LENGTH, Mover
from firstchai.pipeline.article import Article
from firstchai.pipeline.feeds.store import list_articles
from firstchai.pipeline.markets.trading_hours import NEW_YORK
from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.pages.source_text import load_source_text
from firstchai.pipeline.selection.exclusions import is_excluded
from firstchai.pipeline.validation.validator import validate_text
from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.writing.task import DraftReply, WritingTask
from firstchai.pipeline.writing.verification import define_verification_task
from firstchai.pipeline.writing.writer import Source, Writer
from firstchai.runtime import Runtime

OPENING_TIMES = {
    Market.IN: time(9, 15, tzinfo=IST),
    Market.US: time(9, 30, tzinfo=NEW_YORK),
}
# Until the next day's opening, the latest move that an article can describe is this one.
REPORTING_WINDOW = timedelta(days=1)
LEAD_LENGTH = 300
MAX_ARTICLES_PER_MOVER = 2

PRICE_MOVE = re.compile(
    r"\b(?:shares|stock|share price)(?: \w+){1,3} [\d.]+ ?(?:%|per ?cent)", re.IGNORECASE
)


class MoverReasonDraft(Reply):
    reason: Line


MOVER_REASON_TASK = WritingTask(
    "mover_reason",
    DraftReply[MoverReasonDraft],
    verification_task=define_verification_task("mover_reason_verification"),
)


def write_mover_reasons(runtime: Runtime, writer: Writer, *, movers: Sequence[Mover]) -> None:
    """Set the reason and its source on each mover that has one. The rest keep the default."""
    if not movers:
        return
    with runtime.begin_transaction() as session:
        articles = list_articles(
            session, since=min(map(_get_opening_time, movers)), until=runtime.clock.get_now()
        )
    for mover in movers:
        for article in _select_articles(mover, articles):
            source = Source(article.source_name, article.url, load_source_text(runtime, article))
            if draft := _write_reason(writer, mover, source, article.published_at):
                mover.reason = draft.reason
                mover.source_name = source.name
                mover.source_url = source.url
                mover.source_text = source.text
                break


def _get_opening_time(mover: Mover) -> datetime:
    return datetime.combine(mover.trading_date, OPENING_TIMES[mover.market])


def _select_articles(mover: Mover, articles: Sequence[Article]) -> list[Article]:
    """Return the trading day's articles about the company: title matches first, then newest."""
    opening_time = _get_opening_time(mover)
    company_pattern = _compile_company_pattern(mover)
    matching_articles = [
        article
        for article in articles
        if opening_time <= article.published_at < opening_time + REPORTING_WINDOW
        and company_pattern.search(f"{article.title}\n{article.text[:LEAD_LENGTH]}")
        and not is_excluded(article)
    ]
    matching_articles.sort(
        key=lambda article: (bool(company_pattern.search(article.title)), article.published_at),
        reverse=True,
    )
    return matching_articles[:MAX_ARTICLES_PER_MOVER]


def _compile_company_pattern(mover: Mover) -> re.Pattern[str]:
    """Match the name, a short form such as "Narmada shares", or the ticker.

    The ticker must be in capitals, because many tickers are also words.
    """
    words = re.split(r"\W+", mover.company_name)
    name_pattern = r"\W+".join(words) + rf"|{words[0]} (?:shares?|stock)"
    return re.compile(rf"\b(?:(?i:{name_pattern})|{re.escape(mover.ticker)})\b")


def _write_reason(
    writer: Writer, mover: Mover, source: Source, published_at: datetime
) -> MoverReasonDraft | None:
    local_published_at = published_at.astimezone(OPENING_TIMES[mover.market].tzinfo)
    return writer.write_checked_draft(
        MOVER_REASON_TASK,
        source=source,
        context={
            "company": mover.company_name,
            "direction": "up" if mover.change_pct > 0 else "down",
            "trading_day": f"{mover.trading_date:%A %d %B %Y}",
            "published": f"{local_published_at:%A %d %B %Y, %H:%M} at the exchange",
        },
        validate=validate_reason,
    )


def validate_reason(draft: MoverReasonDraft, source: Source) -> list[Violation]:
    violations = validate_text(draft.reason, source_text=source.text, source_name=source.name)
    if len(draft.reason) > MAX_MOVER_REASON_LENGTH:
        message = f"reason length {len(draft.reason)} exceeds max_length={MAX_MOVER_REASON_LENGTH}"
        violations.append(Violation(ViolationKind.LENGTH, message))
    # An article's figure is usually intraday, and would contradict the close beside it.
    if price_move := PRICE_MOVE.search(draft.reason):
        message = f'reason gives the size of the move in "{price_move[0]}"; give only its cause'
        violations.append(Violation(ViolationKind.FORMAT, message))
    return violations
