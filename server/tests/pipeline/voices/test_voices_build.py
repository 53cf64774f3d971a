from datetime import timedelta

import pytest
from sqlalchemy import select

from firstchai.database.locks import try_advisory_lock
from firstchai.pipeline.models import Run, RunOutcome
from firstchai.pipeline.voices.build import VoicesBuildError, VoicesInProgressError, build_voices
from firstchai.pipeline.voices.source_store import MAX_ATTEMPT_COUNT
from firstchai.voices.service import list_published_pieces, unpublish_piece
from tests.cli import invoke_command
from tests.clock import NOW
from tests.factories import language_model as replies
from tests.factories.language_model import queue_drafts
from tests.factories.voices import THIS_WEEK
from tests.factories.voices_feeds import LETTER, build_letter_item, paste_letter

DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def _prepare_draft(language_model, items_by_category):
    queue_drafts(language_model, "voices_piece", LETTER.piece)


def build_pieces(runtime, week_of=THIS_WEEK):
    build_voices(runtime, week_of=week_of)
    with runtime.begin_transaction() as session:
        return list_published_pieces(session, week_of=week_of)


def build_slugs(runtime, week_of=THIS_WEEK):
    return [piece.source_url.rpartition("/")[2] for piece in build_pieces(runtime, week_of)]


def test_credit_and_link_come_from_the_feed(runtime, items_by_category):
    items_by_category["business"] = [build_letter_item("letter?utm_source=rss")]

    [piece] = build_pieces(runtime)

    assert (piece.category, piece.title, piece.body) == (
        "business",
        LETTER.piece.title,
        LETTER.piece.body,
    )
    assert (piece.source_person, piece.source_outlet, piece.source_url) == (
        "Farida Contractor",
        "The Margin Letter (business)",
        "https://example.com/letter",
    )


def test_guest_is_credited_instead_of_the_host(runtime, items_by_category, language_model):
    elements = {"title": "Farida Contractor on cash", "dc:creator": "Rhea Malgaonkar"}
    items_by_category["business"] = [build_letter_item(**elements)]
    draft = LETTER.piece.model_copy(update={"speakers": ["Farida Contractor"]})
    queue_drafts(language_model, "voices_piece", draft)

    assert build_pieces(runtime)[0].source_person == "Farida Contractor"


def test_second_build_leaves_a_filled_category_alone(runtime, items_by_category):
    items_by_category["business"] = [
        build_letter_item("older", age=DAY),
        build_letter_item("newer"),
    ]
    build_slugs(runtime)

    assert build_slugs(runtime) == ["newer"]


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"age": 5 * DAY}, id="previous week"),
        pytest.param({"age": -DAY}, id="future"),
        pytest.param({"pubDate": None}, id="undated"),
        pytest.param({"text": "A one-line teaser."}, id="excerpt"),
        pytest.param({"text": f"{LETTER.text}Read more"}, id="paid preview"),
        pytest.param({"title": "Sponsored: pickles"}, id="sponsored"),
    ],
)
def test_unusable_item_never_reaches_the_model(
    runtime, items_by_category, language_model, overrides
):
    items_by_category["business"] = [build_letter_item(**overrides)]

    assert (build_slugs(runtime), list(language_model.requests)) == ([], [])


def test_long_form_is_preferred_to_a_newer_short_item(runtime, items_by_category):
    long_item = build_letter_item("long", age=DAY, text=LETTER.text * 2)
    items_by_category["business"] = [build_letter_item("short"), long_item]

    assert build_slugs(runtime) == ["long"]


@pytest.mark.parametrize(
    ("days_after_friday", "expected"), [(0, []), (1, ["first"]), (2, ["first", "second"])]
)
def test_essays_open_on_saturday_and_sunday(
    runtime, clock, items_by_category, days_after_friday, expected
):
    items_by_category["weekend_essay"] = [
        build_letter_item("first"),
        build_letter_item("second", age=20 * DAY),
    ]
    clock.now += days_after_friday * DAY

    assert build_slugs(runtime) == expected


def test_essay_source_is_not_reused_in_the_next_week(runtime, clock, items_by_category):
    items_by_category["weekend_essay"] = [build_letter_item()]
    clock.now += 8 * DAY

    assert (build_slugs(runtime), build_slugs(runtime, THIS_WEEK + 7 * DAY)) == (["letter"], [])


def test_item_in_two_feeds_is_used_once(runtime, items_by_category):
    items_by_category["business"] = [build_letter_item("letter")]
    items_by_category["finance"] = [build_letter_item("letter/?ref=finance")]

    assert build_slugs(runtime) == ["letter"]


def test_unpublished_piece_is_replaced_from_another_source(runtime, session, items_by_category):
    items_by_category["business"] = [build_letter_item("first")]
    unpublish_piece(session, piece_id=build_pieces(runtime)[0].id, now=NOW)
    session.commit()
    assert build_slugs(runtime) == []

    items_by_category["business"].append(build_letter_item("second", age=DAY))

    assert build_slugs(runtime) == ["second"]


def test_pasted_source_comes_before_feed_items(runtime, session, items_by_category):
    items_by_category["business"] = [build_letter_item()]
    paste_letter(session)

    assert build_slugs(runtime) == ["pasted"]


def test_editors_credit_is_not_replaced_by_the_model(runtime, session, language_model):
    paste_letter(session)
    draft = LETTER.piece.model_copy(update={"speakers": ["Ammini Foods"]})
    queue_drafts(language_model, "voices_piece", draft)

    assert build_pieces(runtime)[0].source_person == "Farida Contractor"


def test_source_gives_way_after_two_failed_revisions(
    runtime, session, items_by_category, language_model
):
    items_by_category["business"] = [build_letter_item("first"), build_letter_item("next", age=DAY)]
    wrong_body = LETTER.piece.body.replace("135 days", "153 days")
    wrong_draft = LETTER.piece.model_copy(update={"body": wrong_body})
    queue_drafts(language_model, "voices_piece", *[wrong_draft] * 3, LETTER.piece)

    assert build_slugs(runtime) == ["next"]
    rejected_drafts = session.scalars(select(Run)).one().rejected_drafts
    assert [draft.revision_number for draft in rejected_drafts] == [0, 1, 2]


def test_piece_that_fails_verification_is_not_published(runtime, items_by_category, language_model):
    items_by_category["business"] = [build_letter_item()]
    language_model.handlers["voices_verification"] = replies.answer_unsupported

    assert build_slugs(runtime) == []


def test_declined_source_is_not_retried_without_end(runtime, items_by_category, language_model):
    items_by_category["business"] = [build_letter_item()]
    queue_drafts(language_model, "voices_piece", None)

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        build_slugs(runtime)

    assert len(language_model.list_prompts("voices_piece")) == MAX_ATTEMPT_COUNT


def test_model_outage_does_not_use_up_a_source(runtime, items_by_category, language_model):
    items_by_category["business"] = [build_letter_item()]
    language_model.handlers["voices_piece"] = replies.answer_unavailable
    for _ in range(MAX_ATTEMPT_COUNT):
        with pytest.raises(VoicesBuildError, match="status 503"):
            build_slugs(runtime)

    queue_drafts(language_model, "voices_piece", LETTER.piece)

    assert build_slugs(runtime) == ["letter"]


@pytest.mark.parametrize("handler", [replies.answer_truncated, replies.answer_invalid_json])
def test_broken_reply_publishes_nothing(runtime, items_by_category, language_model, handler):
    items_by_category["business"] = [build_letter_item()]
    language_model.handlers["voices_piece"] = handler

    assert build_slugs(runtime) == []


def test_revision_of_a_long_source_fits_the_prompt(runtime, session, language_model):
    paste_letter(session, text=LETTER.text * 10)
    long_draft = LETTER.piece.model_copy(update={"body": f"{LETTER.piece.body}\n\n" * 2})
    queue_drafts(language_model, "voices_piece", long_draft, LETTER.piece)

    assert build_slugs(runtime) == ["pasted"]


def test_failed_feed_is_recorded_and_does_not_stop_the_run(runtime, session, items_by_category):
    del items_by_category["tech_ai"]
    items_by_category["business"] = [build_letter_item()]

    assert build_slugs(runtime) == ["letter"]
    run = session.scalars(select(Run)).one()
    assert (run.outcome, run.stages[0].failures) == (
        RunOutcome.SUCCEEDED,
        ["The Margin Letter (tech_ai): HTTP status 404"],
    )


def test_concurrent_build_is_refused(runtime):
    with try_advisory_lock(runtime.engine, "voices"), pytest.raises(VoicesInProgressError):
        build_slugs(runtime)


def test_command_reports_each_category(runtime, items_by_category):
    items_by_category["business"] = [build_letter_item()]

    result = invoke_command(runtime, "voices", "build", "--week", "2027-01-06")

    assert result.stdout.splitlines()[-5:] == [
        "Week of 2027-01-04",
        f"Business: {LETTER.piece.title} (Farida Contractor, The Margin Letter (business))",
        "Tech & AI: no usable source",
        "Product: no usable source",
        "Finance: no usable source",
    ]


def test_command_refuses_a_future_week(runtime):
    result = invoke_command(runtime, "voices", "build", "--week", "2027-01-11")

    assert (result.exit_code, result.stderr) == (
        1,
        "error: the week of 2027-01-11 is in the future; today in IST is 2027-01-08\n",
    )
