"""Answers each task with a prepared reply or, failing that, by extraction."""

from typing import Any

from firstchai.editions.models import MAX_TAKEAWAY_LENGTH
from firstchai.pipeline.model.check import ContextCheck
from firstchai.pipeline.mover_reasons import MoverReasonDraft
from firstchai.pipeline.quiz.draft import QuestionDraft
from firstchai.pipeline.stories.drafting import StoryDraft
from firstchai.pipeline.stories.ranking import SharpestStory, StoryRanking
from firstchai.pipeline.validation.words import split_keys, split_sentences
from firstchai.pipeline.voices.drafting import PieceDraft
from firstchai.pipeline.voices.passages import PassageChoice
from firstchai.pipeline.writing.task import DraftReply
from firstchai.pipeline.writing.verification import ClaimCheck, Verification
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.stand_ins.language_model.mover_reasons import extract_mover_reason
from firstchai_dev.stand_ins.language_model.pieces import extract_piece
from firstchai_dev.stand_ins.language_model.prepared import (
    PreparedByTitle,
    get_by_headline,
    get_by_title,
)
from firstchai_dev.stand_ins.language_model.questions import extract_question
from firstchai_dev.stand_ins.language_model.sentences import list_plain_sentences
from firstchai_dev.stand_ins.language_model.stories import extract_story

PromptData = dict[str, Any]
"""The JSON object in a request's user message."""


def read_source(data: PromptData) -> Source:
    return Source(name=data["source"]["name"], url="", text=data["source"]["text"])


def _read_title(data: PromptData) -> str:
    return read_source(data).text.partition("\n")[0]


def repeat_words(data: PromptData) -> ContextCheck:
    return ContextCheck(first_word=data["first_word"], last_word=data["last_word"])


def rank_candidates(prepared: PreparedByTitle, data: PromptData) -> StoryRanking:
    """Choose only the prepared stories, if any. Otherwise put those without a takeaway last."""
    candidates = sorted(data["candidates"], key=_lacks_takeaway)
    candidate_ids = [candidate["id"] for candidate in candidates]
    ids_by_title = {candidate["title"]: candidate["id"] for candidate in candidates}
    # Two reports of one event share a prepared story, which is chosen once.
    ids_by_story = {
        replies.story: ids_by_title[title]
        for title, replies in prepared.items()
        if replies.story and title in ids_by_title
    }
    chosen_ids = list(ids_by_story.values()) or candidate_ids
    return StoryRanking(
        chosen_ids=chosen_ids, rejected_ids=sorted(set(candidate_ids) - set(chosen_ids))
    )


def _lacks_takeaway(candidate: PromptData) -> bool:
    """Extraction needs one statement for the summary and a short one for the takeaway."""
    return all(
        len(f"{candidate['publisher']} reports that {statement}.") > MAX_TAKEAWAY_LENGTH
        for statement in list_plain_sentences(candidate["excerpt"])[1:]
    )


def choose_sharpest_story(prepared: PreparedByTitle, data: PromptData) -> SharpestStory:
    """Choose the prepared story, or else the first."""
    story = max(
        data["stories"], key=lambda story: get_by_headline(prepared, story["headline"]).is_sharpest
    )
    return SharpestStory(id=story["id"])


def write_story(prepared: PreparedByTitle, data: PromptData) -> DraftReply[StoryDraft]:
    story = get_by_title(prepared, _read_title(data)).story
    return DraftReply[StoryDraft](draft=story or extract_story(read_source(data)))


def write_mover_reason(prepared: PreparedByTitle, data: PromptData) -> DraftReply[MoverReasonDraft]:
    if reason := get_by_title(prepared, _read_title(data)).mover_reason:
        return DraftReply[MoverReasonDraft](draft=MoverReasonDraft(reason=reason))
    draft = extract_mover_reason(read_source(data), data["company"], data["direction"])
    return DraftReply[MoverReasonDraft](draft=draft)


def write_question(prepared: PreparedByTitle, data: PromptData) -> DraftReply[QuestionDraft]:
    """A prepared story without a question is declined, so that a prepared quiz is not diluted."""
    replies = get_by_headline(prepared, _read_title(data))
    if replies.story:
        return DraftReply[QuestionDraft](draft=replies.question)
    other_questions = [QuestionDraft(**other) for other in data["other_questions"]]
    return DraftReply[QuestionDraft](draft=extract_question(read_source(data), other_questions))


def choose_first_passage(data: PromptData) -> PassageChoice:
    return PassageChoice(id=data["passages"][0]["id"])


def write_piece(prepared: PreparedByTitle, data: PromptData) -> DraftReply[PieceDraft]:
    piece = get_by_title(prepared, _read_title(data)).piece
    return DraftReply[PieceDraft](draft=piece or extract_piece(read_source(data), data["author"]))


def verify_draft(data: PromptData) -> Verification:
    """This cannot judge meaning: it refuses only a draft that shares no word with its source."""
    claim = " ".join(value for value in data["draft"].values() if isinstance(value, str))
    claim_keys = set(split_keys(claim))
    shared_counts = {
        sentence: len(claim_keys.intersection(split_keys(sentence)))
        for sentence in split_sentences(read_source(data).text)
    }
    evidence, shared_count = max(shared_counts.items(), key=lambda item: item[1])
    return Verification(
        checks=[ClaimCheck(claim=claim, evidence=evidence, is_supported=shared_count > 0)]
    )
