"""Decides which jobs are due from the clock and the database alone.

Nothing records that a job was enqueued. It stays due until its result exists, which is what
recovers from a lost message, a killed worker or a scheduler that was down at the start time.
"""

from datetime import date, datetime, time, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from firstchai.audio.service import list_dates_needing_audio
from firstchai.clock import combine_ist, get_ist_date, get_week_start
from firstchai.jobs.back_off import (
    RunHistory,
    is_retry_due,
    list_runs_since_success,
    load_run_history,
)
from firstchai.jobs.job import Job, JobKind
from firstchai.jobs.late_edition import is_alert_due, is_edition_published
from firstchai.pipeline.edition.build import is_build_complete
from firstchai.pipeline.feeds.models import FeedState
from firstchai.pipeline.models import RunKind, RunOutcome
from firstchai.pipeline.voices.slots import list_open_slots
from firstchai.pipeline.voices.source_store import list_waiting_sources
from firstchai.runtime import Runtime
from firstchai.voices.models import VoicesPiece

FEED_POLL_INTERVAL = timedelta(minutes=20)
EDITION_BUILD_TIME = time(5, 30)
# The evening build is the only one that sees what a Sunday's sources publish during the day.
VOICES_BUILD_TIMES = (time(8), time(21))
PRUNING_MINUTE = 15

MAX_EDITION_DELAY_MINUTES = 10
MAX_AUDIO_DELAY_MINUTES = 15
MAX_QUIZ_DELAY_MINUTES = 60
MAX_VOICES_DELAY_MINUTES = 60

EVERY_MINUTE_KINDS = (
    JobKind.SEND_MORNING_PUSHES,
    JobKind.SEND_EVENING_TEASERS,
    JobKind.SYNC_TELEGRAM_POSTS,
    JobKind.SEND_WHATSAPP_BRIEFS,
    JobKind.SEND_REVIEW_REQUESTS,
)


def list_due_jobs(runtime: Runtime) -> list[Job]:
    now = runtime.clock.get_now()
    today = get_ist_date(now)
    jobs = [Job(kind, today) for kind in EVERY_MINUTE_KINDS]
    with runtime.begin_snapshot() as session:
        history = load_run_history(session, now=now)
        if _is_poll_due(session, now):
            jobs.append(Job(JobKind.POLL_FEEDS, today))
        if _is_edition_due(session, history, now):
            jobs.append(Job(JobKind.BUILD_EDITION, today))
        if is_alert_due(session, settings=runtime.settings, edition_date=today, now=now):
            jobs.append(Job(JobKind.SEND_LATE_EDITION_ALERT, today))
        if runtime.settings.speech_base_url and (day := _find_audio_date(session, history, now)):
            jobs.append(Job(JobKind.RENDER_AUDIO, day))
        if _is_voices_due(session, history, now):
            jobs.append(Job(JobKind.BUILD_VOICES, get_week_start(today)))
    if now.minute == PRUNING_MINUTE:
        jobs.append(Job(JobKind.PRUNE_DATA, today))
    return jobs


def _is_poll_due(session: Session, now: datetime) -> bool:
    is_recent = FeedState.polled_at.between(now - FEED_POLL_INTERVAL, now)
    return not session.scalar(select(exists().where(is_recent)))


def _is_edition_due(session: Session, history: RunHistory, now: datetime) -> bool:
    today = get_ist_date(now)
    if now < combine_ist(today, EDITION_BUILD_TIME):
        return False
    if is_build_complete(session, edition_date=today):
        return False
    lacks_only_quiz = is_edition_published(session, edition_date=today)
    max_delay = MAX_QUIZ_DELAY_MINUTES if lacks_only_quiz else MAX_EDITION_DELAY_MINUTES
    return is_retry_due(history[RunKind.EDITION, today], now=now, max_delay_minutes=max_delay)


def _find_audio_date(session: Session, history: RunHistory, now: datetime) -> date | None:
    """Episodes are rendered one at a time, newest first."""
    for edition_date in list_dates_needing_audio(session):
        runs = list_runs_since_success(history[RunKind.AUDIO, edition_date])
        if is_retry_due(runs, now=now, max_delay_minutes=MAX_AUDIO_DELAY_MINUTES):
            return edition_date
    return None


def _is_voices_due(session: Session, history: RunHistory, now: datetime) -> bool:
    week_of = get_week_start(get_ist_date(now))
    trigger_times = _list_voices_trigger_times(session, week_of, now)
    if not trigger_times:
        return False
    runs = [run for run in history[RunKind.VOICES, week_of] if run.started_at >= max(trigger_times)]
    if any(run.outcome == RunOutcome.SUCCEEDED for run in runs):
        return False
    return is_retry_due(runs, now=now, max_delay_minutes=MAX_VOICES_DELAY_MINUTES)


def _list_voices_trigger_times(session: Session, week_of: date, now: datetime) -> list[datetime]:
    """While a slot is open, a build follows each daily time, pasted source and unpublishing."""
    slots = list_open_slots(session, week_of=week_of, today=get_ist_date(now))
    if not slots:
        return []
    open_categories = {slot.category for slot in slots}
    sources = list_waiting_sources(session, now=now)
    trigger_times = [
        *(combine_ist(get_ist_date(now), build_time) for build_time in VOICES_BUILD_TIMES),
        *(source.pasted_at for source in sources if source.category in open_categories),
        session.scalar(select(func.max(VoicesPiece.unpublished_at)).filter_by(week_of=week_of)),
    ]
    return [instant for instant in trigger_times if instant and instant <= now]
