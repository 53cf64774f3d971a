from datetime import date

from firstchai.audio.service import list_dates_needing_audio
from firstchai.editions.enums import EditionStatus
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import build_mover, create_correction, create_edition, create_episode


def test_editions_without_audio_are_listed_newest_first(session):
    create_edition(session, YESTERDAY)
    create_edition(session, TODAY)

    assert list_dates_needing_audio(session) == [TODAY, YESTERDAY]


def test_draft_is_not_listed(session):
    create_edition(session, status=EditionStatus.DRAFT)

    assert list_dates_needing_audio(session) == []


def test_edition_with_current_audio_is_not_listed(session):
    edition = create_edition(session, movers=[build_mover(YESTERDAY, is_withheld=True)])
    create_correction(session, edition)
    create_episode(session, edition, correction_count=1, withheld_mover_count=1)

    assert list_dates_needing_audio(session) == []


def test_old_edition_is_listed_after_a_correction(session):
    edition = create_edition(session, date(2025, 3, 1))
    create_episode(session, edition)
    create_correction(session, edition)

    assert list_dates_needing_audio(session) == [date(2025, 3, 1)]


def test_edition_is_listed_after_a_withheld_mover_is_released(session):
    edition = create_edition(session, movers=[build_mover(YESTERDAY, is_withheld=True)])
    create_episode(session, edition, withheld_mover_count=1)
    edition.movers[0].is_withheld = False

    assert list_dates_needing_audio(session) == [TODAY]
