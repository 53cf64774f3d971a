from datetime import timedelta

import pytest

from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.pipeline.models import RejectedDraft, RunKind, RunOutcome, RunStage
from tests.clock import NOW, TODAY, YESTERDAY
from tests.factories.editions import create_correction, create_edition, create_episode
from tests.factories.runs import create_run
from tests.pages import get_form_values, get_texts, parse_page, submit_form

QUEUE_URL = "/console/"
STATUS_URL = f"/console/editions/{TODAY}/status"


def get_today_tags(client):
    return get_texts(client.get(QUEUE_URL), "//*[@aria-label='Today']/p[@class='cluster']/span")


def post_action(client, action, edition_date=TODAY):
    values = get_form_values(client.get("/console/account"), "Sign out")
    return client.post(f"/console/editions/{edition_date}/{action}", data=values)


def test_new_edition_awaits_review_and_audio(editor_client, edition):
    assert get_today_tags(editor_client) == ["Published", "Awaiting review", "Audio pending"]


def test_finished_edition_is_reviewed_with_audio(editor_client, edition, session):
    edition.get_section(SectionId.STOCK_MARKET).reviewed_at = NOW
    create_episode(session, edition)
    assert get_today_tags(editor_client) == ["Published", "Reviewed", "Audio ready"]


def test_correction_marks_the_audio_as_updating(editor_client, edition, session):
    create_episode(session, edition)
    create_correction(session, edition)
    assert get_today_tags(editor_client) == ["Corrected", "Awaiting review", "Audio updating"]


def test_failed_audio_run_is_flagged(editor_client, edition, session):
    create_run(session, kind=RunKind.AUDIO, outcome=RunOutcome.FAILED, error="no speech server")
    assert get_today_tags(editor_client)[-1] == "Audio failed"


def test_day_whose_build_saved_no_draft_is_listed(editor_client, session):
    create_run(session, target_date=YESTERDAY, outcome=RunOutcome.FAILED, error="no model")
    assert get_texts(editor_client.get(QUEUE_URL), "//a[@class='queue-row']") == [
        "Thursday, 7 January 2027 Never published Not built Build failed"
    ]


@pytest.mark.parametrize("url", [QUEUE_URL, STATUS_URL])
def test_latest_run_shows_stages_failures_and_rejected_drafts(editor_client, session, url):
    stage = RunStage(name="feeds", started_at=NOW, duration_ms=1500, failures=["Ledger: HTTP 503"])
    rejected_draft = RejectedDraft(
        task_name="story",
        source_name="Bazaar Wire",
        source_url="https://example.com/sales",
        revision_number=0,
        content={"headline": "Sales rise 13%"},
        violations=[{"kind": "figure", "message": "13% is not in the source"}],
    )
    create_run(session, outcome=RunOutcome.FAILED, error="an earlier failure")
    create_run(session, stages=[stage], rejected_drafts=[rejected_draft])

    assert get_texts(editor_client.get(url), "//*[@aria-label='Latest run']") == [
        "Latest run Succeeded Started 8 Jan, 7:12 am IST Feeds 1.5 s Ledger: HTTP 503 "
        "1 rejected draft story, draft 1 Bazaar Wire Headline: Sales rise 13% "
        "13% is not in the source."
    ]


def test_older_editions_continue_on_the_next_page(editor_client, session):
    for day_count in range(1, 16):
        create_edition(session, TODAY - timedelta(days=day_count))

    [url] = parse_page(editor_client.get(QUEUE_URL)).xpath("//a[.='Older editions']/@href")

    dates = get_texts(editor_client.get(url), "//a[@class='queue-row']/div/p")
    assert dates == ["Thursday, 24 December 2026"]


def test_query_count_does_not_grow_with_editions(editor_client, session, executed_statements):
    query_counts = set()
    for day_count in range(4):
        edition_date = TODAY - timedelta(days=day_count)
        create_edition(session, edition_date)
        create_run(session, target_date=edition_date)
        executed_statements.clear()
        editor_client.get(QUEUE_URL)
        query_counts.add(len(executed_statements))

    assert len(query_counts) == 1


def test_missing_edition_can_be_built(editor_client, list_enqueued_jobs):
    submit_form(editor_client, editor_client.get(QUEUE_URL), "Build now")
    assert list_enqueued_jobs() == [("build_edition", TODAY)]


def test_draft_can_be_rebuilt(editor_client, session, list_enqueued_jobs):
    create_edition(session, status=EditionStatus.DRAFT)
    submit_form(editor_client, editor_client.get(QUEUE_URL), "Rebuild")
    assert list_enqueued_jobs() == [("build_edition", TODAY)]


@pytest.mark.parametrize("edition_date", [TODAY, TODAY + timedelta(days=1)])
def test_published_or_future_edition_is_never_built(
    editor_client, edition, list_enqueued_jobs, edition_date
):
    response = post_action(editor_client, "build", edition_date)
    assert (response.status_code, list_enqueued_jobs()) == (409, [])


def test_publishing_a_draft_queues_its_audio(editor_client, session, list_enqueued_jobs):
    draft = create_edition(session, status=EditionStatus.DRAFT, published_at=None)

    submit_form(editor_client, editor_client.get(QUEUE_URL), "Publish")

    assert (draft.status, draft.published_at) == (EditionStatus.PUBLISHED, NOW)
    assert list_enqueued_jobs() == [("render_audio", TODAY)]


def test_draft_with_too_few_stories_is_not_published(editor_client, session):
    draft = create_edition(session, status=EditionStatus.DRAFT, stories_per_section=1)
    response = post_action(editor_client, "publish")
    assert (response.status_code, draft.status) == (409, EditionStatus.DRAFT)


def test_audio_can_be_retried(editor_client, edition, list_enqueued_jobs):
    submit_form(editor_client, editor_client.get(STATUS_URL), "Retry audio")
    assert list_enqueued_jobs() == [("render_audio", TODAY)]


def test_audio_of_a_draft_is_not_queued(editor_client, session, list_enqueued_jobs):
    create_edition(session, status=EditionStatus.DRAFT)
    assert (post_action(editor_client, "audio").status_code, list_enqueued_jobs()) == (409, [])
