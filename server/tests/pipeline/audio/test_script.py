from datetime import date
from decimal import Decimal

import pytest

from firstchai.editions.enums import Market, MarketIndex, SectionId
from firstchai.editions.models import UNKNOWN_MOVER_REASON
from firstchai.pipeline.audio.market_script import build_close_lines, build_mover_lines
from firstchai.pipeline.audio.pcm import BYTES_PER_SAMPLE, SAMPLE_RATE
from firstchai.pipeline.audio.script import build_script
from firstchai.pipeline.audio.timeline import Timeline
from tests.clock import YESTERDAY
from tests.factories.audio import TYPICAL_STORY, create_full_edition
from tests.factories.editions import build_market_close, build_mover, create_edition

WORD_PCM = bytes(SAMPLE_RATE * 60 // 145 * BYTES_PER_SAMPLE)


def build_sentence(length, prefix="Sales"):
    return f"{prefix}{' rose by 12% at the scooter maker' * 20}"[: length - 1] + "."


LONG_SENTENCES = [build_sentence(149, prefix) for prefix in ("First", "Second", "Third", "Fourth")]
LONGEST_STORY = {
    "headline": build_sentence(120),
    "summary": " ".join(LONG_SENTENCES),
    "takeaway": build_sentence(140),
}


def list_texts(lines):
    return [line.text for line in lines]


def test_script_reads_the_edition_in_order(session):
    script = build_script(create_edition(session, stories_per_section=1))

    assert [" ".join(list_texts(segment.lines)) for segment in script] == [
        "Good morning. This is First Chai for Friday, 8 January 2027, read by an AI voice.",
        "We begin with AI and tech.",
        "Headline 1. Summary 1. Takeaway 1.",
        "Now to product and business.",
        "Headline 2. Summary 2. Takeaway 2.",
        "And finally, the stock market.",
        "The Nifty 50 closed on Thursday at 27,018.35, up 0.68%. Closing figures for the Sensex, "
        "the S&P 500, the Nasdaq 100 and the Dow are unavailable.",
        "In India on Thursday, Narmada Motors was up 6.20%. December sales rose 31%.",
        "Headline 3. Summary 3. Takeaway 3.",
        "That is today’s First Chai. It was written with AI and read by an AI voice, "
        "and it is not investment advice. See you tomorrow.",
    ]


def test_section_without_stories_has_no_chapter(session):
    edition = create_edition(session)
    edition.get_section(SectionId.PRODUCT_BUSINESS).stories.clear()

    section_ids = [segment.section_id for segment in build_script(edition) if segment.section_id]

    assert section_ids == [SectionId.AI_TECH, SectionId.STOCK_MARKET]


def test_line_without_spoken_words_is_omitted(session):
    edition = create_edition(session)
    edition.list_stories()[0].takeaway = "चाय"

    assert list_texts(build_script(edition)[2].lines) == ["Headline 1.", "Summary 1."]


def test_closes_name_the_trading_day_whenever_it_changes(session):
    closes = [
        build_market_close(YESTERDAY, index=MarketIndex.SENSEX, change_pct=Decimal("-1.2")),
        build_market_close(YESTERDAY, change_pct=Decimal(0)),
        build_market_close(date(2027, 1, 6), index=MarketIndex.SPX),
        build_market_close(date(2026, 12, 31), index=MarketIndex.NDX),
    ]

    assert list_texts(build_close_lines(create_edition(session, market_closes=closes))) == [
        "The Sensex closed on Thursday at 27,018.35, down 1.20%.",
        "The Nifty 50 closed at 27,018.35, unchanged.",
        "The S&P 500 closed on Wednesday at 27,018.35, up 0.68%.",
        "The Nasdaq 100 closed on 31 December at 27,018.35, up 0.68%.",
        "Closing figures for the Dow are unavailable.",
    ]


def test_only_the_largest_rise_and_fall_of_a_market_are_read(session):
    lines = build_mover_lines(create_full_edition(session), Market.US)

    assert list_texts(lines[::2]) == [
        "In New York on Thursday, Narmada Motors was up 6.25%.",
        "Narmada Motors was down 5.85%.",
    ]


def test_withheld_mover_is_omitted(session):
    edition = create_edition(session, movers=[build_mover(YESTERDAY, is_withheld=True)])

    assert build_mover_lines(edition, Market.IN) == []


def test_unknown_mover_reason_is_omitted(session):
    edition = create_edition(session, movers=[build_mover(YESTERDAY, reason=UNKNOWN_MOVER_REASON)])

    assert list_texts(build_mover_lines(edition, Market.IN)) == [
        "In India on Thursday, Narmada Motors was up 6.20%."
    ]


@pytest.mark.parametrize(
    "story_fields",
    [
        pytest.param(TYPICAL_STORY, id="typical"),
        pytest.param({"summary": "Word " * 34 + "word."}, id="shortest summary"),
        pytest.param(LONGEST_STORY, id="maximum lengths"),
        pytest.param(LONGEST_STORY | {"summary": build_sentence(600)}, id="one long sentence"),
        pytest.param({"summary": "Sales rose again in the south. " * 19}, id="short sentences"),
    ],
)
def test_twelve_stories_last_6_to_8_minutes_at_145_words_a_minute(session, story_fields):
    timeline = Timeline()

    for segment in build_script(create_full_edition(session, **story_fields)):
        clips = [WORD_PCM * len(line.spoken_text.split()) for line in segment.lines]
        timeline.append_segment(segment, clips)

    assert 360 <= timeline.get_duration_seconds() <= 480


def test_every_story_keeps_its_headline_and_takeaway_at_maximum_lengths(session):
    script = build_script(create_full_edition(session, **LONGEST_STORY))

    actual = [
        (segment.lines[0].text, segment.lines[-1].text) for segment in script if segment.story_id
    ]

    assert actual == [(LONGEST_STORY["headline"], LONGEST_STORY["takeaway"])] * 12


def test_sentence_is_omitted_when_the_sentence_before_it_is(session):
    sentences = ("Sales rose.", build_sentence(500), "Why?")
    script = build_script(create_full_edition(session, summary=" ".join(sentences)))

    summaries = {tuple(list_texts(segment.lines[1:-1])) for segment in script if segment.story_id}

    assert summaries == {sentences, sentences[:1]}
