"""The state of each day's edition, audio and pipeline runs."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, literal, select, union
from sqlalchemy.orm import Session, selectinload

from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import list_dates_needing_audio
from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import Edition, Section
from firstchai.pipeline.edition.publication import describe_shortfall
from firstchai.pipeline.models import Run, RunKind


@dataclass(frozen=True)
class QueueEntry:
    edition_date: date
    edition: Edition | None
    """None until a run has saved a draft."""
    episode: AudioEpisode | None
    needs_audio: bool
    edition_run: Run | None
    audio_run: Run | None

    @property
    def is_published(self) -> bool:
        return self.edition is not None and self.edition.status is not EditionStatus.DRAFT

    @property
    def market_section(self) -> Section | None:
        return self.edition.get_section(SectionId.STOCK_MARKET) if self.edition else None

    @property
    def shortfall(self) -> str | None:
        return describe_shortfall(self.edition) if self.edition else None


def list_queue_dates(session: Session, *, today: date, last_date: date, limit: int) -> list[date]:
    """Return today and each date that has an edition or a build, up to last_date, newest first."""
    dates = union(
        select(Edition.id),
        select(Run.target_date).where(Run.kind == RunKind.EDITION),
        select(literal(today)),
    ).subquery()
    return list(
        session.scalars(
            select(dates.c.id)
            .where(dates.c.id <= last_date)
            .order_by(dates.c.id.desc())
            .limit(limit)
        )
    )


def load_queue_entries(session: Session, *, dates: list[date]) -> list[QueueEntry]:
    editions = session.scalars(
        select(Edition)
        .where(Edition.id.in_(dates))
        .options(selectinload(Edition.sections).selectinload(Section.stories))
    )
    editions_by_date = {edition.id: edition for edition in editions}
    episodes = session.scalars(select(AudioEpisode).where(AudioEpisode.edition_id.in_(dates)))
    episodes_by_date = {episode.edition_id: episode for episode in episodes}
    dates_needing_audio = set(list_dates_needing_audio(session))
    runs = load_latest_runs(session, dates=dates)
    return [
        QueueEntry(
            edition_date=day,
            edition=editions_by_date.get(day),
            episode=episodes_by_date.get(day),
            needs_audio=day in dates_needing_audio,
            edition_run=runs.get((day, RunKind.EDITION)),
            audio_run=runs.get((day, RunKind.AUDIO)),
        )
        for day in dates
    ]


def load_latest_runs(session: Session, *, dates: list[date]) -> dict[tuple[date, RunKind], Run]:
    latest_ids = (
        select(func.max(Run.id))
        .where(Run.target_date.in_(dates))
        .group_by(Run.target_date, Run.kind)
    )
    runs = session.scalars(
        select(Run)
        .where(Run.id.in_(latest_ids))
        .options(selectinload(Run.stages), selectinload(Run.rejected_drafts))
    )
    return {(run.target_date, run.kind): run for run in runs}
