"""The model's editorial choices. It picks by id, and code decides what an unusable pick means."""

from collections.abc import Sequence

from firstchai.editions.enums import SECTION_TITLES, SectionId
from firstchai.editions.models import Story
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.model.errors import ModelError, ModelRequestError
from firstchai.pipeline.model.replies import Reply
from firstchai.pipeline.model.task import Task
from firstchai.pipeline.writing.writer import Writer, truncate_text

MAX_CANDIDATE_COUNT = 20
MAX_EXCERPT_LENGTH = 300


class StoryRanking(Reply):
    chosen_ids: list[int]
    rejected_ids: list[int]


class SharpestStory(Reply):
    id: int


STORY_RANKING_TASK = Task("story_ranking", StoryRanking)
SHARPEST_STORY_TASK = Task("sharpest_story", SharpestStory)


def rank_candidates(
    writer: Writer,
    *,
    candidates: Sequence[Candidate],
    section_id: SectionId,
    covered_headlines: Sequence[str],
) -> list[Candidate]:
    """Return the model's choices, then the candidates that it neither chose nor rejected."""
    candidates_by_id = dict(enumerate(candidates[:MAX_CANDIDATE_COUNT], start=1))
    if not candidates_by_id:
        return []
    data = {
        "section": SECTION_TITLES[section_id],
        "covered_headlines": covered_headlines,
        "candidates": [
            {
                "id": candidate_id,
                "title": truncate_text(candidate.article.title, MAX_EXCERPT_LENGTH),
                "excerpt": truncate_text(candidate.article.text, MAX_EXCERPT_LENGTH),
                "publisher": candidate.article.source_name,
                "report_count": 1 + len(candidate.other_articles),
            }
            for candidate_id, candidate in candidates_by_id.items()
        ],
    }
    try:
        ranking = writer.client.request_reply(STORY_RANKING_TASK, data)
    except ModelRequestError as error:
        writer.stage.record_failure(f"ranking of {section_id}: {error}")
        return list(candidates_by_id.values())
    reserve_ids = sorted(candidates_by_id.keys() - ranking.rejected_ids)
    return [
        candidates_by_id[candidate_id]
        for candidate_id in dict.fromkeys(ranking.chosen_ids + reserve_ids)
        if candidate_id in candidates_by_id
    ]


def choose_sharpest_story(writer: Writer, *, stories: Sequence[Story]) -> Story:
    """Return the model's choice, or the first story if it makes no usable one."""
    stories_by_id = dict(enumerate(stories, start=1))
    data = {
        "stories": [
            {"id": story_id, "headline": story.headline, "summary": story.summary}
            for story_id, story in stories_by_id.items()
        ]
    }
    try:
        choice = writer.client.request_reply(SHARPEST_STORY_TASK, data)
    except ModelError as error:
        writer.stage.record_failure(f"choice of the sharpest story: {error}")
        return stories[0]
    return stories_by_id.get(choice.id, stories[0])
