import re
from datetime import timedelta

import pytest

from firstchai.delivery.telegram.posting import sync_telegram_posts
from firstchai_dev.stand_ins.telegram import TelegramError
from tests.factories.delivery import (
    create_episode_with_file,
    list_delivery_results,
    parse_ist_time,
)
from tests.factories.editions import create_correction, create_edition

CORRECTION_LINE = "Corrected 8 Jan, 07:12 IST: We first gave the wrong figure."


@pytest.mark.parametrize("elapsed_days", [0, 30])
@pytest.mark.parametrize("story_id", ["2027-01-08-05", None], ids=["story", "market figures"])
def test_correction_edits_the_post(
    runtime, session, clock, telegram, edition, story_id, elapsed_days
):
    sync_telegram_posts(runtime)
    clock.now += timedelta(days=elapsed_days)
    create_correction(session, edition, story_id=story_id)

    sync_telegram_posts(runtime)
    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "editMessageText"]
    assert CORRECTION_LINE in telegram.messages[0].text


def test_each_correction_is_applied(runtime, session, telegram, edition):
    sync_telegram_posts(runtime)

    for number in (1, 2, 3, 4):
        create_correction(session, edition, note=f"Note {number}")
        sync_telegram_posts(runtime)

    assert re.findall(r"Note \d", telegram.messages[0].text) == ["Note 2", "Note 3", "Note 4"]


def test_story_that_no_longer_fits_moves_to_a_silent_message(
    runtime, session, clock, telegram, edition
):
    for story in edition.list_stories():
        story.summary = "s" * 590
    session.commit()
    sync_telegram_posts(runtime)
    clock.now += timedelta(days=2)
    create_correction(session, edition, note="n" * 400)

    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "sendMessage", "editMessageText"]
    story_numbers = [re.findall(r"Headline (\d)", message.text) for message in telegram.messages]
    assert story_numbers == [["1", "2", "3", "4", "5"], ["6"]]
    assert telegram.messages[1].fields["disable_notification"] == "true"


def test_unchanged_edit_is_not_a_failure(runtime, session, telegram):
    edition = create_edition(session, stories_per_section=12)
    sync_telegram_posts(runtime)
    create_correction(session, edition)

    sync_telegram_posts(runtime)

    assert list_delivery_results(session) == [("sent", None)] * 4


def test_new_rendering_replaces_the_posted_audio(runtime, session, settings, telegram, edition):
    episode = create_episode_with_file(session, settings, edition)
    sync_telegram_posts(runtime)
    session.delete(episode)
    session.commit()
    create_episode_with_file(session, settings, edition, content=b"second rendering")

    sync_telegram_posts(runtime)

    assert [message.audio for message in telegram.messages] == [None, b"second rendering"]


def test_edit_with_an_unknown_outcome_is_repeated(runtime, session, telegram, edition):
    sync_telegram_posts(runtime)
    create_correction(session, edition)
    telegram.queued_errors = [TelegramError(502, "Bad Gateway")]
    sync_telegram_posts(runtime)

    sync_telegram_posts(runtime)

    assert CORRECTION_LINE in telegram.messages[0].text


def test_edit_of_a_deleted_post_is_not_repeated(runtime, session, clock, telegram, edition):
    sync_telegram_posts(runtime)
    telegram.messages.clear()
    create_correction(session, edition)
    sync_telegram_posts(runtime)
    clock.now += timedelta(hours=1)

    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "editMessageText"]


def test_correction_does_not_post_an_edition_that_missed_noon(
    runtime, session, clock, telegram, edition
):
    clock.now = parse_ist_time("13:00")
    sync_telegram_posts(runtime)
    create_correction(session, edition)

    sync_telegram_posts(runtime)

    assert telegram.called_methods == []
