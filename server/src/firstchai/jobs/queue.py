"""Enqueues the jobs that an editor requests. They skip the schedule's back-off."""

from datetime import date

from firstchai.jobs.broker import open_broker
from firstchai.jobs.job import Job, JobKind
from firstchai.runtime import Runtime


def enqueue_edition_build(runtime: Runtime, *, edition_date: date) -> None:
    with open_broker(runtime) as broker:
        broker.send_job(Job(JobKind.BUILD_EDITION, edition_date))


def enqueue_audio(runtime: Runtime, *, edition_date: date) -> None:
    with open_broker(runtime) as broker:
        broker.send_job(Job(JobKind.RENDER_AUDIO, edition_date))
