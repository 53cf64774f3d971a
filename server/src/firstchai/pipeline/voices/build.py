"""Fills a week's open slots. Safe to repeat, and to run in several processes at once."""

from collections.abc import Sequence
from datetime import date, datetime
from itertools import islice

from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date, get_week_start
from firstchai.database.changes import Topic, notify_change
from firstchai.database.locks import try_advisory_lock
from firstchai.pipeline.feeds.catalogue import CatalogueError
from firstchai.pipeline.model.client import open_model_client
from firstchai.pipeline.model.errors import ModelError
from firstchai.pipeline.models import RunKind
from firstchai.pipeline.runs import record_run
from firstchai.pipeline.voices.candidates import Candidate, fetch_candidates, iterate_sources
from firstchai.pipeline.voices.drafting import PieceDraft, write_piece
from firstchai.pipeline.voices.slots import Slot, list_open_slots
from firstchai.pipeline.voices.source_store import record_attempt
from firstchai.pipeline.writing.writer import Writer
from firstchai.runtime import Runtime
from firstchai.voices.models import VoicesPiece, VoicesSource

MAX_SOURCES_PER_SLOT = 3


class VoicesBuildError(Exception):
    """The build stopped early. Pieces that it had already published stay."""


class VoicesInProgressError(VoicesBuildError):
    """Another process holds the lock."""


def build_voices(runtime: Runtime, *, week_of: date) -> None:
    """week_of is a Monday. A slot without a usable source stays open, which is not an error."""
    today = get_ist_date(runtime.clock.get_now())
    if week_of > today:
        raise VoicesBuildError(f"the week of {week_of} is in the future; today in IST is {today}")
    # One lock for all weeks, because pasted sources and essays can serve more than one.
    with try_advisory_lock(runtime.engine, "voices") as is_acquired:
        if not is_acquired:
            raise VoicesInProgressError("another process is building Voices")
        with runtime.begin_transaction() as session:
            slots = list_open_slots(session, week_of=week_of, today=today)
        if not slots:
            return
        try:
            _run_build(runtime, week_of, slots)
        except (CatalogueError, ModelError) as error:
            raise VoicesBuildError(str(error)) from error


def _run_build(runtime: Runtime, week_of: date, slots: Sequence[Slot]) -> None:
    with (
        record_run(runtime, kind=RunKind.VOICES, target_date=week_of) as run,
        open_model_client(runtime.settings) as client,
    ):
        with run.record_stage("feeds") as stage:
            candidates = fetch_candidates(runtime, stage, slots=slots)
        for slot in slots:
            with run.record_stage(slot.category.value) as stage:
                _fill_slot(runtime, Writer(client, stage), slot, candidates)


def _fill_slot(
    runtime: Runtime, writer: Writer, slot: Slot, candidates: Sequence[Candidate]
) -> None:
    sources = iterate_sources(runtime, writer.stage, slot=slot, candidates=candidates)
    for source in islice(sources, MAX_SOURCES_PER_SLOT):
        draft = write_piece(writer, source)
        with runtime.begin_transaction() as session:
            record_attempt(session, source=source)
            if draft is not None:
                _publish_piece(session, slot, source, draft, runtime.clock.get_now())
                return


def _publish_piece(
    session: Session, slot: Slot, source: VoicesSource, draft: PieceDraft, now: datetime
) -> None:
    piece = VoicesPiece(
        week_of=get_week_start(slot.opens_on),
        category=slot.category,
        slot_date=slot.opens_on,
        title=draft.title,
        body=draft.body,
        source_person=source.person if source.pasted_at else draft.format_credit(source.person),
        source_outlet=source.outlet,
        source_url=source.url,
        source_key=source.canonical_url,
        published_at=now,
    )
    session.add(piece)
    notify_change(session, Topic.CONTENT)
