import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from firstchai.delivery.telegram.posting import sync_telegram_posts
from firstchai.editions.enums import EditionStatus
from tests.clock import YESTERDAY
from tests.factories.delivery import (
    create_episode_with_file,
    parse_ist_time,
)
from tests.factories.editions import create_correction, create_edition


def test_post_has_stories_closes_and_links(runtime, session, telegram):
    create_edition(session, stories_per_section=1)

    sync_telegram_posts(runtime)

    [message] = telegram.messages
    story_template = (
        "<b>Headline {0}</b>\nSummary {0}.\n<i>Takeaway {0}.</i>\n"
        '<a href="https://example.com/2027-01-08/{0}">Deccan Ledger</a>'
    )
    assert message.fields["text"].split("\n\n") == [
        "<b>First Chai · Friday, 8 January 2027</b>",
        "<u>AI &amp; TECH</u>",
        story_template.format(1),
        "<u>PRODUCT &amp; BUSINESS</u>",
        story_template.format(2),
        "<u>STOCK MARKET</u>",
        "<b>Nifty 50</b> 27,018.35 (+0.68%) · 7 Jan",
        story_template.format(3),
        '<a href="https://firstchai.example.com/brief/2027-01-08">Read or listen</a>\n'
        "Written with AI from the linked sources. Not investment advice.",
    ]


def test_markup_in_a_story_stays_text(runtime, session, telegram, edition):
    markup = '<a href="x">R&D</a> &nbsp; 1 < 2'
    story = edition.get_sharpest_story()
    story.headline = story.summary = story.takeaway = story.source_name = markup
    story.source_url = 'https://example.com/?a=1&b="><br>'
    create_correction(session, edition, note=markup)

    sync_telegram_posts(runtime)

    assert telegram.messages[0].text.count(markup) == 5


@pytest.mark.parametrize(
    ("story_count", "summary", "expected_message_count"),
    [(15, "s" * 600, 3), (6, "🚀" * 600, 2), (6, "&" * 550, 1), (36, "s", 2)],
    ids=["length", "utf-16 length", "length after parsing", "entity count"],
)
def test_post_is_split_at_story_boundaries(
    runtime, session, telegram, story_count, summary, expected_message_count
):
    for story in create_edition(session, stories_per_section=story_count // 3).list_stories():
        story.summary = summary
    session.commit()

    sync_telegram_posts(runtime)

    story_pattern = rf"Headline (\d+)\n{summary}\nTakeaway \1\.\nDeccan Ledger"
    story_numbers = [
        int(number)
        for message in telegram.messages
        for number in re.findall(story_pattern, message.text)
    ]
    assert story_numbers == list(range(1, story_count + 1))
    assert len(telegram.messages) == expected_message_count


def test_concurrent_and_repeated_runs_post_once(runtime, session, settings, telegram, edition):
    create_episode_with_file(session, settings, edition)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(sync_telegram_posts, [runtime] * 3))
    sync_telegram_posts(runtime)

    assert telegram.called_methods == ["sendMessage", "sendAudio"]


def test_run_without_changes_takes_two_statements(runtime, telegram, edition, executed_statements):
    sync_telegram_posts(runtime)
    executed_statements.clear()

    sync_telegram_posts(runtime)

    assert len(executed_statements) == 2


def test_drafts_and_earlier_editions_are_not_posted(runtime, session, telegram):
    create_edition(session, YESTERDAY)
    create_edition(session, status=EditionStatus.DRAFT)

    sync_telegram_posts(runtime)

    assert telegram.called_methods == []


@pytest.mark.parametrize(("now", "expected_count"), [("11:59:59", 2), ("12:00", 0)])
def test_post_starts_only_before_noon(
    runtime, session, settings, clock, telegram, edition, now, expected_count
):
    create_episode_with_file(session, settings, edition)
    clock.now = parse_ist_time(now)

    sync_telegram_posts(runtime)

    assert len(telegram.messages) == expected_count


@pytest.mark.parametrize(
    ("delay_hours", "expected"), [(8, [None, b"first rendering"]), (24, [None])]
)
def test_late_audio_is_posted_on_the_same_day(
    runtime, session, settings, clock, telegram, edition, delay_hours, expected
):
    sync_telegram_posts(runtime)
    clock.now += timedelta(hours=delay_hours)
    create_episode_with_file(session, settings, edition)

    sync_telegram_posts(runtime)

    assert [message.audio for message in telegram.messages] == expected
