import pytest
from sqlalchemy import select

from firstchai.pipeline.model.errors import ModelUnavailableError
from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.models import RejectedDraft, RunStage
from firstchai.pipeline.validation.violation import Violation, ViolationKind
from firstchai.pipeline.writing.task import DraftReply, WritingTask
from firstchai.pipeline.writing.writer import Source
from tests.factories.language_model import (
    answer_invalid_json,
    answer_truncated,
    answer_unavailable,
    answer_unsupported,
    queue_drafts,
)


class Note(Reply):
    text: Line


TASK = WritingTask("story", DraftReply[Note])
SOURCE = Source("Deccan Ledger", "https://example.com/kaveri", "Kaveri raised ₹3,200 crore.")
SOURCE_DATA = {"name": SOURCE.name, "text": SOURCE.text}
VALID_DRAFT = {"text": "Kaveri got ₹3,200 crore."}
INVALID_DRAFT = {"text": "Kaveri got ₹900 crore."}


def validate_note(draft, source):
    return [Violation(ViolationKind.NUMBER, "900 is wrong")] if "900" in draft.text else []


def write_note(writer, task=TASK):
    return writer.write_checked_draft(
        task, source=SOURCE, context={"section": "Deals"}, validate=validate_note
    )


def list_task_names(language_model):
    return [task_name for task_name, _ in language_model.requests]


def test_valid_draft_is_returned_after_verification(writer, language_model):
    queue_drafts(language_model, "story", VALID_DRAFT)

    assert write_note(writer) == Note(**VALID_DRAFT)
    assert list(language_model.requests) == [
        ("story", {"section": "Deals", "source": SOURCE_DATA}),
        ("claim_verification", {"section": "Deals", "source": SOURCE_DATA, "draft": VALID_DRAFT}),
    ]


def test_revision_quotes_the_rejected_draft_and_its_violations(writer, language_model):
    queue_drafts(language_model, "story", INVALID_DRAFT, VALID_DRAFT)

    assert write_note(writer) == Note(**VALID_DRAFT)
    assert language_model.list_prompts("story")[1] == {
        "section": "Deals",
        "source": SOURCE_DATA,
        "rejected_draft": INVALID_DRAFT,
        "violations": ["900 is wrong"],
    }


def test_invalid_draft_gets_two_revisions_and_no_verification(writer, language_model):
    queue_drafts(language_model, "story", INVALID_DRAFT)

    assert write_note(writer) is None
    assert list_task_names(language_model) == ["story"] * 3


def test_draft_that_only_the_second_call_refuses_is_revised(writer, language_model):
    queue_drafts(language_model, "story", VALID_DRAFT)
    language_model.handlers["claim_verification"] = answer_unsupported

    assert write_note(writer) is None
    assert list_task_names(language_model) == ["story", "claim_verification"] * 3
    assert language_model.list_prompts("story")[2]["violations"] == [
        'claim "Kosi raised it" is not supported: Kaveri raised it'
    ]


def test_each_rejected_draft_is_recorded(writer, language_model, session):
    queue_drafts(language_model, "story", INVALID_DRAFT, INVALID_DRAFT, VALID_DRAFT)

    write_note(writer)

    first, second = session.scalars(select(RejectedDraft).order_by(RejectedDraft.id))
    assert (first.revision_number, second.revision_number) == (0, 1)
    assert (first.task_name, first.source_url) == ("story", SOURCE.url)
    assert first.content == INVALID_DRAFT
    assert first.violations == [{"kind": "number", "message": "900 is wrong"}]


def test_declined_source_is_not_revised(writer, language_model):
    queue_drafts(language_model, "story", None)

    assert write_note(writer) is None
    assert list_task_names(language_model) == ["story"]


@pytest.mark.parametrize("handler", [answer_invalid_json, lambda data: {"checks": []}])
def test_draft_is_dropped_when_verification_gives_no_verdict(writer, language_model, handler):
    queue_drafts(language_model, "story", VALID_DRAFT)
    language_model.handlers["claim_verification"] = handler

    assert write_note(writer) is None


def test_unusable_reply_is_recorded_as_a_stage_failure(writer, language_model, session):
    language_model.handlers["story"] = answer_truncated

    assert write_note(writer) is None
    assert session.scalar(select(RunStage.failures)) == [
        f"story from {SOURCE.url}: the model's reply is incomplete: finish_reason='length'"
    ]


def test_unavailable_server_stops_the_caller(writer, language_model):
    language_model.handlers["story"] = answer_unavailable

    with pytest.raises(ModelUnavailableError, match="status 503: Loading model"):
        write_note(writer)


def test_long_source_is_not_cut_inside_a_figure(writer, language_model):
    queue_drafts(language_model, "story", None)

    write_note(writer, WritingTask("story", DraftReply[Note], max_source_length=18))

    assert language_model.list_prompts("story")[0]["source"]["text"] == "Kaveri raised"
