"""The evening teaser, for readers who have not played today's quiz."""

from datetime import date, datetime
from functools import partial

from sqlalchemy import ColumnElement, false, select

from firstchai.clock import combine_ist, get_ist_date
from firstchai.delivery.cutoffs import TEASER_CUTOFF, TEASER_TIME, is_in_teaser_window
from firstchai.delivery.enums import Channel
from firstchai.delivery.push.client import Notification
from firstchai.delivery.push.fan_out import Broadcast, send_broadcast
from firstchai.editions.models import Edition
from firstchai.editions.service import IS_PUBLISHED
from firstchai.quizzes.models import Attempt, Quiz
from firstchai.runtime import Runtime
from firstchai.users.push_registration import PushRegistration


def send_evening_teasers(runtime: Runtime) -> None:
    now = runtime.clock.get_now()
    today = get_ist_date(now)
    if not is_in_teaser_window(today, now=now):
        return
    quiz_query = select(Quiz.id).join(Edition).where(Edition.id == today, IS_PUBLISHED)
    with runtime.begin_transaction() as session:
        if session.scalar(quiz_query) is None:
            return
    broadcast = Broadcast(
        edition_date=today,
        channel=Channel.EVENING_TEASER,
        notification=Notification(
            type="teaser",
            title="Today's quiz is waiting",
            body="Five questions on the day's news, in about a minute.",
            ids={"editionId": today.isoformat()},
        ),
        build_due_filter=partial(_build_due_filter, today),
        get_cutoff=lambda _: combine_ist(today, TEASER_CUTOFF),
    )
    send_broadcast(runtime, broadcast)


def _build_due_filter(edition_date: date, now: datetime) -> ColumnElement[bool]:
    if not is_in_teaser_window(edition_date, now=now):
        return false()
    counted_attempt_id = select(Attempt.id).where(
        Attempt.user_id == PushRegistration.user_id,
        Attempt.quiz_date == edition_date,
        Attempt.counted,
    )
    return (
        PushRegistration.evening_teaser
        & (PushRegistration.teaser_set_at <= combine_ist(edition_date, TEASER_TIME))
        & counted_attempt_id.scalar_subquery().is_(None)
    )
