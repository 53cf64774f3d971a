import re

import pytest

from firstchai.delivery.whatsapp.briefs import send_whatsapp_briefs
from firstchai.editions.enums import EditionStatus
from firstchai_dev.databases import REPOSITORY_ROOT
from firstchai_dev.stand_ins.whatsapp import TEMPLATE_BODY
from tests.factories.delivery import (
    parse_ist_time,
)
from tests.factories.editions import create_edition
from tests.factories.whatsapp import (
    build_text_event,
)


def list_headlines(message):
    return re.findall(r"• (.*)", message.text)


def test_brief_has_the_date_top_headlines_and_link(runtime, session, whatsapp, post_webhook):
    create_edition(session, sharpest_story_id="2027-01-08-04")
    post_webhook(build_text_event("START"))

    send_whatsapp_briefs(runtime)

    [message] = whatsapp.messages
    assert message.recipient == "+12025550142"
    assert list_headlines(message) == ["Headline 4", "Headline 1", "Headline 5"]
    assert "for Friday, 8 January." in message.text
    assert "sources: https://firstchai.example.com/brief/2027-01-08\n" in message.text


def test_documented_template_is_the_one_that_the_stand_in_approves():
    assert TEMPLATE_BODY in (REPOSITORY_ROOT / "docs/delivery.md").read_text(encoding="utf-8")


def test_whitespace_in_a_headline_is_collapsed(runtime, session, whatsapp, edition, post_webhook):
    edition.get_sharpest_story().headline = "Narmada\nMotors\tgains      6%"
    session.commit()
    post_webhook(build_text_event("START"))

    send_whatsapp_briefs(runtime)

    assert list_headlines(whatsapp.messages[0])[0] == "Narmada Motors gains 6%"


@pytest.mark.parametrize(
    ("stories_per_section", "expected"),
    [
        (2, ["Headline 1", "Headline 3", "Headline 2"]),
        (1, ["Headline 1", "Headline 2", "More in today's brief"]),
    ],
)
def test_empty_section_still_fills_every_parameter(
    runtime, session, whatsapp, post_webhook, stories_per_section, expected
):
    create_edition(session, stories_per_section=stories_per_section).sections[2].stories = []
    session.commit()
    post_webhook(build_text_event("START"))

    send_whatsapp_briefs(runtime)

    assert list_headlines(whatsapp.messages[0]) == expected


def test_subscriber_without_a_number_is_addressed_by_user_id(
    runtime, whatsapp, edition, post_webhook
):
    post_webhook(build_text_event("START", sender={"from_user_id": "IN.1349120865530274"}))

    send_whatsapp_briefs(runtime)

    assert [message.recipient for message in whatsapp.messages] == ["IN.1349120865530274"]


@pytest.mark.parametrize(("now", "expected_count"), [("11:59:59", 1), ("12:00", 0)])
def test_brief_is_sent_until_noon(
    runtime, clock, whatsapp, edition, post_webhook, now, expected_count
):
    post_webhook(build_text_event("START"))
    clock.now = parse_ist_time(now)

    send_whatsapp_briefs(runtime)

    assert len(whatsapp.messages) == expected_count


def test_draft_is_not_sent(runtime, session, whatsapp, post_webhook):
    create_edition(session, status=EditionStatus.DRAFT)
    post_webhook(build_text_event("START"))

    send_whatsapp_briefs(runtime)

    assert whatsapp.messages == []


def test_resubscribing_does_not_repeat_the_brief(runtime, whatsapp, edition, post_webhook):
    for index, command in enumerate(["START", "START", "STOP", "START"]):
        post_webhook(build_text_event(command, offset_seconds=index))
        send_whatsapp_briefs(runtime)

    assert len(whatsapp.messages) == 1
