"""Writes one story from one candidate."""

from firstchai.editions.enums import SECTION_TITLES, SectionId
from firstchai.editions.models import SourceLink, Story
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.pages.source_text import load_source_text
from firstchai.pipeline.validation.validator import validate_story
from firstchai.pipeline.validation.violation import Violation
from firstchai.pipeline.writing.task import DraftReply, WritingTask
from firstchai.pipeline.writing.writer import Source, Writer
from firstchai.runtime import Runtime


class StoryDraft(Reply):
    headline: Line
    summary: Line
    takeaway: Line


STORY_TASK = WritingTask("story", DraftReply[StoryDraft])


def write_story(
    runtime: Runtime, writer: Writer, *, candidate: Candidate, section_id: SectionId
) -> Story | None:
    """Return an unsaved story without an id or an order, or None if no draft passes the checks."""
    article = candidate.article
    source = Source(article.source_name, article.url, load_source_text(runtime, article))
    draft = writer.write_checked_draft(
        STORY_TASK,
        source=source,
        context={"section": SECTION_TITLES[section_id]},
        validate=_validate_draft,
    )
    if draft is None:
        return None
    return Story(
        **draft.model_dump(),
        section_id=section_id,
        source_name=source.name,
        source_url=source.url,
        source_text=source.text,
        other_sources=[
            SourceLink(name=other.source_name, url=other.url) for other in candidate.other_articles
        ],
    )


def _validate_draft(draft: StoryDraft, source: Source) -> list[Violation]:
    return validate_story(**draft.model_dump(), source_text=source.text, source_name=source.name)
