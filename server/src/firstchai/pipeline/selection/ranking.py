"""Orders events by independent coverage and freshness, and picks the report to write from."""

from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime, timedelta

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Article, Candidate
from firstchai.pipeline.selection.classification import score_keywords
from firstchai.pipeline.selection.keywords import compile_keywords, get_lead
from firstchai.pipeline.selection.topics import SECTION_PATTERNS

FRESHNESS_HALF_LIFE = timedelta(hours=24)
MAX_SCORED_TEXT_LENGTH = 600
MAX_KEYWORD_SCORE = 10

# Weights relative to freshness, which is 1 for a report published now.
OUTLET_WEIGHT = 0.6
RELEVANCE_WEIGHT = 0.4
TEXT_LENGTH_WEIGHT = 0.7
FEATURE_PENALTY = 0.5

FEATURE_HEADLINE_PATTERN = compile_keywords(r"""
    \w+\?, (^|(?<=: ))(why|how|what|who), here\Ws why, ^meet, ^[‘“'"][^’”'"]{20}\w*, explained,
    decoded, a look at, need to know, full list, interview, review$
""")


def rank_events(
    events: Sequence[Sequence[Article]], *, section_id: SectionId, now: datetime
) -> list[Candidate]:
    """Return one candidate for each event's reports, best first."""
    scores = {
        article: _score_report(article, section_id, now) for event in events for article in event
    }
    return sorted(
        (_build_candidate(event, scores) for event in events),
        key=lambda candidate: scores[candidate.article] + _score_coverage(candidate),
        reverse=True,
    )


def _build_candidate(articles: Iterable[Article], scores: Mapping[Article, float]) -> Candidate:
    def score_as_source(article: Article) -> float:
        text_ratio = min(len(article.text) / MAX_SCORED_TEXT_LENGTH, 1)
        return scores[article] + TEXT_LENGTH_WEIGHT * text_ratio

    best_by_outlet: dict[str, Article] = {}
    for article in sorted(articles, key=score_as_source, reverse=True):
        best_by_outlet.setdefault(article.source_name, article)
    best_article, *other_articles = best_by_outlet.values()
    return Candidate(best_article, tuple(other_articles))


def _score_coverage(candidate: Candidate) -> float:
    # Outlets that print the same agency copy are not independent.
    articles = (candidate.article, *candidate.other_articles)
    return OUTLET_WEIGHT * len({get_lead(article.text) for article in articles})


def _score_report(article: Article, section_id: SectionId, now: datetime) -> float:
    freshness: float = 0.5 ** ((now - article.published_at) / FRESHNESS_HALF_LIFE)
    is_feature = FEATURE_HEADLINE_PATTERN.search(article.title.lower()) is not None
    return freshness + _score_relevance(article, section_id) - FEATURE_PENALTY * is_feature


def _score_relevance(article: Article, section_id: SectionId) -> float:
    keyword_score = score_keywords(SECTION_PATTERNS[section_id], article)
    if section_id != SectionId.STOCK_MARKET:
        # A report of the news itself serves these sections better than the market's reaction.
        keyword_score -= score_keywords(SECTION_PATTERNS[SectionId.STOCK_MARKET], article)
    return RELEVANCE_WEIGHT * min(keyword_score / MAX_KEYWORD_SCORE, 1)
