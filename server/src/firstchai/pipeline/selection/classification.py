"""Assigns an event to a section and a region, from its words and its feed's hints."""

import re
from collections import Counter
from collections.abc import Sequence

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Article, Region
from firstchai.pipeline.selection.keywords import count_keywords, get_lead, list_url_directories
from firstchai.pipeline.selection.topics import (
    REGION_PATTERNS,
    SECTION_DIRECTORY_PATTERNS,
    SECTION_PATTERNS,
    is_price_move,
)

TITLE_KEYWORD_SCORE = 4
LEAD_KEYWORD_SCORE = 1
HINT_SCORE = 3
"""Less than one keyword in the headline, and the least that an event needs to be on topic."""


def classify_section(articles: Sequence[Article]) -> SectionId | None:
    """Return the section for the reports of one event, or None when it belongs in none."""
    scores: Counter[SectionId] = Counter()
    for article in articles:
        for section_id, pattern in SECTION_PATTERNS.items():
            scores[section_id] += score_keywords(pattern, article)
        if is_price_move(article.title):
            scores[SectionId.STOCK_MARKET] += TITLE_KEYWORD_SCORE
        if hinted_section := article.section_hint or _find_section_in_url(article.url):
            scores[hinted_section] += HINT_SCORE
    section_id, score = scores.most_common(1)[0]
    return section_id if score >= HINT_SCORE else None


def classify_region(article: Article) -> Region:
    scores = Counter({article.region_hint: HINT_SCORE})
    for region, pattern in REGION_PATTERNS.items():
        scores[region] += score_keywords(pattern, article)
    return scores.most_common(1)[0][0]


def score_keywords(pattern: re.Pattern[str], article: Article) -> int:
    title_count = count_keywords(pattern, article.title)
    lead_count = count_keywords(pattern, get_lead(article.text))
    return TITLE_KEYWORD_SCORE * title_count + LEAD_KEYWORD_SCORE * lead_count


def _find_section_in_url(url: str) -> SectionId | None:
    for directory in reversed(list_url_directories(url)):
        for section_id, pattern in SECTION_DIRECTORY_PATTERNS.items():
            if pattern.search(directory):
                return section_id
    return None
