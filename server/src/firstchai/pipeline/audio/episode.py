"""Keeps an edition's episode consistent with its published text."""

from datetime import date

from sqlalchemy import delete

from firstchai.audio.models import AudioEpisode
from firstchai.audio.service import find_episode, get_audio_path
from firstchai.database.changes import Topic, notify_change
from firstchai.database.locks import try_advisory_lock
from firstchai.editions.models import Edition
from firstchai.editions.service import find_published_edition
from firstchai.pipeline.audio.rendering import render_episode
from firstchai.pipeline.audio.script import build_script, hash_script
from firstchai.pipeline.models import RunKind
from firstchai.pipeline.runs import record_run
from firstchai.runtime import Runtime


def ensure_episode(runtime: Runtime, *, edition_date: date) -> None:
    """Render the episode if it is missing or its script has changed.

    Does nothing if the edition is not published or another process is rendering it. A failure is
    recorded on the run and raised, and leaves any earlier episode attached.
    """
    with try_advisory_lock(runtime.engine, f"audio:{edition_date}") as is_acquired:
        # A call for a correction saved during rendering cannot acquire the lock, so the holder
        # checks again after each rendering.
        needs_check = is_acquired
        while needs_check:
            needs_check = _render_if_outdated(runtime, edition_date)


def _render_if_outdated(runtime: Runtime, edition_date: date) -> bool:
    """Return whether a new episode was attached."""
    with runtime.begin_snapshot() as session:
        edition = find_published_edition(session, edition_date=edition_date)
        if edition is None:
            return False
        script = build_script(edition)
        episode = find_episode(session, edition_date=edition_date)
        if (
            episode is not None
            and episode.script_hash == hash_script(script)
            and get_audio_path(runtime.settings, episode.id).is_file()
        ):
            _copy_revision_counts(edition, episode)
            return False

    with record_run(runtime, kind=RunKind.AUDIO, target_date=edition_date) as run:
        episode = render_episode(runtime, run=run, edition_date=edition_date, script=script)
        _copy_revision_counts(edition, episode)
        with runtime.begin_transaction() as session:
            # The replaced episode's file stays, because listeners may still be streaming it.
            session.execute(delete(AudioEpisode).where(AudioEpisode.edition_id == edition_date))
            session.add(episode)
            notify_change(session, Topic.CONTENT)
    return True


def _copy_revision_counts(edition: Edition, episode: AudioEpisode) -> None:
    episode.correction_count = len(edition.corrections)
    episode.withheld_mover_count = sum(mover.is_withheld for mover in edition.movers)
