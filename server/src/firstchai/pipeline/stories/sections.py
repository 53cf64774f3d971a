"""Fills each section with stories from its candidates."""

from collections.abc import Mapping, Sequence
from datetime import date

from firstchai.editions.enums import SectionId
from firstchai.editions.models import Section, Story
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.selection.variety import order_for_variety
from firstchai.pipeline.stories.drafting import write_story
from firstchai.pipeline.stories.ranking import rank_candidates
from firstchai.pipeline.writing.writer import Writer
from firstchai.runtime import Runtime

STORIES_PER_SECTION = 4
MAX_ATTEMPTS_PER_SECTION = 10


def write_sections(
    runtime: Runtime,
    writer: Writer,
    *,
    edition_date: date,
    candidates_by_section: Mapping[SectionId, Sequence[Candidate]],
) -> list[Section]:
    """Return the three unsaved sections, with their stories numbered through the edition."""
    sections = []
    covered_headlines: list[str] = []
    for section_order, section_id in enumerate(SectionId):
        candidates = rank_candidates(
            writer,
            candidates=candidates_by_section[section_id],
            section_id=section_id,
            covered_headlines=covered_headlines,
        )
        stories = _write_stories(runtime, writer, candidates, section_id)
        for story_number, story in enumerate(stories, start=len(covered_headlines) + 1):
            story.id = f"{edition_date}-{story_number:02}"
            story.order = story_number
        covered_headlines += [story.headline for story in stories]
        sections.append(Section(id=section_id, order=section_order, stories=stories))
    return sections


def _write_stories(
    runtime: Runtime, writer: Writer, candidates: Sequence[Candidate], section_id: SectionId
) -> list[Story]:
    stories: dict[Candidate, Story] = {}
    untried_candidates = list(candidates)
    for _ in range(min(len(candidates), MAX_ATTEMPTS_PER_SECTION)):
        # Reordered each time, because a failed draft changes what the section lacks.
        ordered = order_for_variety([*stories, *untried_candidates], section_id=section_id)
        candidate = next(candidate for candidate in ordered if candidate not in stories)
        untried_candidates.remove(candidate)
        if story := write_story(runtime, writer, candidate=candidate, section_id=section_id):
            stories[candidate] = story
        if len(stories) == STORIES_PER_SECTION:
            break
    return list(stories.values())
