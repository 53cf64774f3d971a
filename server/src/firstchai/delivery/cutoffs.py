"""The hours in which each message may go out."""

from datetime import date, datetime, time, timedelta

from firstchai.clock import combine_ist

MORNING_CUTOFF = time(12)
TEASER_TIME = time(19)
TEASER_CUTOFF = time(22)
MIN_REMINDER_WINDOW = timedelta(hours=1)
"""Extends the cut-off for a reminder set close to noon or after it."""


def is_before_morning_cutoff(edition_date: date, *, now: datetime) -> bool:
    return now < combine_ist(edition_date, MORNING_CUTOFF)


def get_reminder_cutoff(edition_date: date, reminder_time: time) -> datetime:
    return max(
        combine_ist(edition_date, MORNING_CUTOFF),
        combine_ist(edition_date, reminder_time) + MIN_REMINDER_WINDOW,
    )


def is_in_teaser_window(edition_date: date, *, now: datetime) -> bool:
    return combine_ist(edition_date, TEASER_TIME) <= now < combine_ist(edition_date, TEASER_CUTOFF)
