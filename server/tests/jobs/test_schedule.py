from datetime import time, timedelta

import pytest

from firstchai.clock import combine_ist
from firstchai.editions.enums import EditionStatus
from firstchai.jobs.job import JobKind
from firstchai.jobs.schedule import list_due_jobs
from firstchai.pipeline.feeds.store import save_feed_state
from firstchai.pipeline.models import RunKind, RunOutcome
from firstchai.voices.enums import VoicesCategory
from tests.clock import NOW, TODAY, YESTERDAY
from tests.factories.editions import create_correction, create_edition, create_episode, create_quiz
from tests.factories.runs import create_run
from tests.factories.voices import THIS_WEEK, create_piece
from tests.factories.voices_feeds import paste_letter

MINUTE = timedelta(minutes=1)
VOICES_TIME = combine_ist(TODAY, time(8))


@pytest.fixture(autouse=True)
def _configure_speech(settings):
    settings.speech_base_url = "http://speech.example.com"


def list_due_dates(runtime, kind, now=NOW):
    runtime.clock.now = now
    return [job.target_date for job in list_due_jobs(runtime) if job.kind == kind]


def create_finished_runs(session, run_count=1, *, at=NOW, outcome=RunOutcome.FAILED, **fields):
    for _ in range(run_count):
        create_run(session, outcome=outcome, started_at=at, finished_at=at, **fields)


def create_voices_run(session, outcome, at=VOICES_TIME):
    create_finished_runs(
        session, at=at, outcome=outcome, kind=RunKind.VOICES, target_date=THIS_WEEK
    )


def assert_becomes_due(runtime, kind, due_at, target_date=TODAY):
    assert list_due_dates(runtime, kind, due_at - timedelta(seconds=1)) == []
    assert list_due_dates(runtime, kind, due_at) == [target_date]


def test_only_delivery_and_polling_are_due_at_night(runtime, clock):
    clock.now = combine_ist(TODAY, time(2))

    assert [job.kind for job in list_due_jobs(runtime)] == [
        "send_morning_pushes",
        "send_evening_teasers",
        "sync_telegram_posts",
        "send_whatsapp_briefs",
        "send_review_requests",
        "poll_feeds",
    ]


def test_feeds_are_polled_every_twenty_minutes(runtime, session):
    save_feed_state(session, url="https://example.com/feed", polled_at=NOW)
    session.commit()

    assert_becomes_due(runtime, JobKind.POLL_FEEDS, NOW + timedelta(minutes=20, seconds=1))


def test_data_is_pruned_once_an_hour(runtime):
    due_dates = [
        list_due_dates(runtime, JobKind.PRUNE_DATA, NOW + minute * MINUTE) for minute in range(60)
    ]

    assert due_dates.count([TODAY]) == 1


def test_edition_is_due_from_half_past_five(runtime):
    assert_becomes_due(runtime, JobKind.BUILD_EDITION, combine_ist(TODAY, time(5, 30)))


def test_draft_edition_is_still_due_late_in_the_day(runtime, session):
    create_edition(session, status=EditionStatus.DRAFT, published_at=None)

    assert list_due_dates(runtime, JobKind.BUILD_EDITION, combine_ist(TODAY, time(23))) == [TODAY]


def test_complete_edition_is_not_due(runtime, session):
    create_quiz(session, create_edition(session))

    assert list_due_dates(runtime, JobKind.BUILD_EDITION) == []


@pytest.mark.parametrize(("run_count", "delay_minutes"), [(1, 1), (2, 2), (4, 8), (70, 10)])
def test_failed_builds_back_off(runtime, session, run_count, delay_minutes):
    create_finished_runs(session, run_count)

    assert_becomes_due(runtime, JobKind.BUILD_EDITION, NOW + delay_minutes * MINUTE)


def test_unfinished_build_stays_due_in_case_its_worker_died(runtime, session):
    create_run(session, outcome=RunOutcome.RUNNING)

    assert list_due_dates(runtime, JobKind.BUILD_EDITION) == [TODAY]


def test_missing_quiz_backs_off_to_an_hour(runtime, session):
    create_edition(session)
    create_finished_runs(session, 9, outcome=RunOutcome.SUCCEEDED)

    assert_becomes_due(runtime, JobKind.BUILD_EDITION, NOW + 60 * MINUTE)


@pytest.mark.usefixtures("smtp")
def test_alert_is_due_from_half_past_six(runtime):
    assert_becomes_due(runtime, JobKind.SEND_LATE_EDITION_ALERT, combine_ist(TODAY, time(6, 30)))


def test_alert_is_not_due_without_an_address(runtime):
    assert list_due_dates(runtime, JobKind.SEND_LATE_EDITION_ALERT) == []


def test_newest_missing_episode_is_rendered_first(runtime, session):
    create_edition(session, YESTERDAY)
    create_edition(session)

    assert list_due_dates(runtime, JobKind.RENDER_AUDIO) == [TODAY]


def test_correction_makes_audio_due_again(runtime, session):
    edition = create_edition(session)
    create_episode(session, edition)
    assert list_due_dates(runtime, JobKind.RENDER_AUDIO) == []

    create_correction(session, edition)

    assert list_due_dates(runtime, JobKind.RENDER_AUDIO) == [TODAY]


def test_audio_is_not_due_without_a_speech_server(runtime, session, settings):
    create_edition(session)
    settings.speech_base_url = None

    assert list_due_dates(runtime, JobKind.RENDER_AUDIO) == []


def test_audio_back_off_counts_only_failures_since_the_last_success(runtime, session):
    create_edition(session)
    create_finished_runs(session, 5, kind=RunKind.AUDIO)
    create_finished_runs(session, kind=RunKind.AUDIO, outcome=RunOutcome.SUCCEEDED)
    create_finished_runs(session, 2, kind=RunKind.AUDIO)

    assert_becomes_due(runtime, JobKind.RENDER_AUDIO, NOW + 2 * MINUTE)


def test_failing_episode_does_not_block_an_older_one(runtime, session):
    create_edition(session, YESTERDAY)
    create_edition(session)
    create_finished_runs(session, kind=RunKind.AUDIO)

    assert list_due_dates(runtime, JobKind.RENDER_AUDIO) == [YESTERDAY]


def test_voices_are_due_each_morning(runtime, session):
    create_voices_run(session, RunOutcome.SUCCEEDED, at=combine_ist(YESTERDAY, time(21)))

    assert_becomes_due(runtime, JobKind.BUILD_VOICES, VOICES_TIME, THIS_WEEK)


def test_categories_left_empty_wait_for_the_evening(runtime, session):
    create_voices_run(session, RunOutcome.SUCCEEDED)

    assert_becomes_due(runtime, JobKind.BUILD_VOICES, combine_ist(TODAY, time(21)), THIS_WEEK)


def test_failed_voices_build_is_retried(runtime, session):
    create_voices_run(session, RunOutcome.FAILED)

    assert_becomes_due(runtime, JobKind.BUILD_VOICES, VOICES_TIME + MINUTE, THIS_WEEK)


def test_full_week_is_next_due_for_saturdays_essay(runtime, session):
    for category in set(VoicesCategory) - {VoicesCategory.WEEKEND_ESSAY}:
        create_piece(session, category=category)

    assert list_due_dates(runtime, JobKind.BUILD_VOICES, VOICES_TIME) == []
    assert_becomes_due(runtime, JobKind.BUILD_VOICES, VOICES_TIME + timedelta(days=1), THIS_WEEK)


def test_pasted_source_starts_a_voices_build(runtime, session):
    create_voices_run(session, RunOutcome.SUCCEEDED)
    paste_letter(session, now=VOICES_TIME + MINUTE)

    assert_becomes_due(runtime, JobKind.BUILD_VOICES, VOICES_TIME + MINUTE, THIS_WEEK)


def test_unpublishing_starts_a_voices_build(runtime, session):
    create_voices_run(session, RunOutcome.SUCCEEDED)
    create_piece(session, unpublished_at=VOICES_TIME + MINUTE)

    assert_becomes_due(runtime, JobKind.BUILD_VOICES, VOICES_TIME + MINUTE, THIS_WEEK)
