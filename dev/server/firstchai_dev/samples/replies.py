"""Collects the samples' prepared replies for the language model stand-in."""

from firstchai_dev.samples.market_days import MARKET_DAYS
from firstchai_dev.samples.news_days import NEWS_DAYS
from firstchai_dev.samples.voices_weeks import VOICES_SAMPLES
from firstchai_dev.stand_ins.language_model.prepared import PreparedReplies


def collect_prepared_replies() -> dict[str, PreparedReplies]:
    """Return the replies by article title."""
    story_replies = {
        report.title: PreparedReplies(
            story=article.story, question=article.question, is_sharpest=article.is_sharpest
        )
        for day in NEWS_DAYS
        for article in day.articles
        for report in article.list_reports()
    }
    mover_replies = {
        mover.report.title: PreparedReplies(mover_reason=mover.report.reason)
        for day in MARKET_DAYS
        for mover in day.movers
        if mover.report
    }
    piece_replies = {sample.title: PreparedReplies(piece=sample.piece) for sample in VOICES_SAMPLES}
    return story_replies | mover_replies | piece_replies
