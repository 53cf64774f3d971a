"""The morning reminder, which names the day's sharpest story."""

from datetime import date, datetime, time
from functools import partial

from sqlalchemy import ColumnElement, Interval, cast, false, literal, select

from firstchai.clock import combine_ist, get_ist_date
from firstchai.delivery.cutoffs import (
    MIN_REMINDER_WINDOW,
    get_reminder_cutoff,
    is_before_morning_cutoff,
)
from firstchai.delivery.enums import Channel
from firstchai.delivery.push.client import Notification
from firstchai.delivery.push.fan_out import Broadcast, send_broadcast
from firstchai.editions.models import Edition, Story
from firstchai.editions.service import IS_PUBLISHED
from firstchai.runtime import Runtime
from firstchai.users.push_registration import PushRegistration


def send_morning_pushes(runtime: Runtime) -> None:
    today = get_ist_date(runtime.clock.get_now())
    with runtime.begin_transaction() as session:
        story = session.scalar(
            select(Story)
            .join(Edition, Edition.sharpest_story_id == Story.id)
            .where(Edition.id == today, IS_PUBLISHED)
        )
    if story is None:
        return
    broadcast = Broadcast(
        edition_date=today,
        channel=Channel.MORNING_PUSH,
        notification=Notification(
            type="morning",
            title="Today's brief is ready",
            body=story.headline,
            ids={"editionId": today.isoformat(), "storyId": story.id},
        ),
        build_due_filter=partial(_build_due_filter, today),
        get_cutoff=partial(get_reminder_cutoff, today),
    )
    send_broadcast(runtime, broadcast)


def _build_due_filter(edition_date: date, now: datetime) -> ColumnElement[bool]:
    if get_ist_date(now) != edition_date:
        return false()
    midnight = literal(combine_ist(edition_date, time.min))
    due_at = midnight + cast(PushRegistration.reminder_time, Interval)
    is_due = due_at.between(PushRegistration.reminder_set_at, now)
    if is_before_morning_cutoff(edition_date, now=now):
        return is_due
    return is_due & (due_at > now - MIN_REMINDER_WINDOW)
