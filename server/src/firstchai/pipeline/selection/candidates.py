"""Runs the selection stages over the stored articles."""

import calendar
from collections import defaultdict
from datetime import date, time, timedelta

from firstchai.clock import combine_ist
from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.feeds.store import list_articles
from firstchai.pipeline.selection.classification import classify_section
from firstchai.pipeline.selection.exclusions import is_excluded
from firstchai.pipeline.selection.grouping import group_by_event
from firstchai.pipeline.selection.ranking import rank_events
from firstchai.pipeline.selection.repeats import load_covered_stories, remove_repeats
from firstchai.pipeline.selection.variety import order_for_variety
from firstchai.runtime import Runtime

FRESHNESS_WINDOW = timedelta(hours=36)
WEEKEND_FRESHNESS_WINDOW = timedelta(hours=72)
"""Little is published at the weekend, so Sunday and Monday editions reach back to Friday."""
MAX_CANDIDATES_PER_SECTION = 30


def select_candidates(runtime: Runtime, *, edition_date: date) -> dict[SectionId, list[Candidate]]:
    """Return each section's candidates, best first. An event appears in one section at most."""
    until = min(runtime.clock.get_now(), combine_ist(edition_date, time.max))
    follows_weekend_day = edition_date.weekday() in (calendar.SUNDAY, calendar.MONDAY)
    since = until - (WEEKEND_FRESHNESS_WINDOW if follows_weekend_day else FRESHNESS_WINDOW)
    with runtime.begin_transaction() as session:
        articles = list_articles(session, since=since, until=until)
        covered_stories = load_covered_stories(session, edition_date=edition_date)

    events = group_by_event(article for article in articles if not is_excluded(article))
    events_by_section = defaultdict(list)
    for event in remove_repeats(events, covered_stories):
        events_by_section[classify_section(event)].append(event)
    candidates_by_section = {}
    for section_id in SectionId:
        ranked = rank_events(events_by_section[section_id], section_id=section_id, now=until)
        candidates_by_section[section_id] = order_for_variety(
            ranked[:MAX_CANDIDATES_PER_SECTION], section_id=section_id
        )
    return candidates_by_section
