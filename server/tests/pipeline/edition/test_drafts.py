from datetime import timedelta
from decimal import Decimal

import pytest

from firstchai.editions.enums import EditionStatus, Market, MarketIndex, SectionId
from firstchai.editions.models import UNKNOWN_MOVER_REASON, Edition, Section
from firstchai.pipeline.edition.drafts import save_draft
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import build_market_close, build_mover, build_story

EARLIER_DATE = YESTERDAY - timedelta(days=1)


def build_draft(*stories, **overrides):
    section = Section(id=SectionId.AI_TECH, order=0, stories=list(stories))
    return Edition(id=TODAY, status=EditionStatus.DRAFT, sections=[section], **overrides)


@pytest.fixture
def save_drafts(runtime, session):
    def save_in_order(*drafts):
        for draft in drafts:
            with runtime.begin_transaction() as build_session:
                save_draft(build_session, edition=draft)
        return session.get(Edition, TODAY)

    return save_in_order


def test_entered_close_is_kept_beside_downloaded_ones(save_drafts):
    edition = save_drafts(
        build_draft(market_closes=[build_market_close(YESTERDAY, index=MarketIndex.SENSEX)]),
        build_draft(market_closes=[build_market_close(YESTERDAY, index=MarketIndex.NIFTY50)]),
    )

    assert [close.index for close in edition.list_market_closes()] == ["SENSEX", "NIFTY50"]


@pytest.mark.parametrize(("saved_date", "expected"), [(YESTERDAY, 100), (EARLIER_DATE, 200)])
def test_saved_close_is_replaced_only_by_a_later_session(save_drafts, saved_date, expected):
    edition = save_drafts(
        build_draft(market_closes=[build_market_close(saved_date, close=Decimal(100))]),
        build_draft(market_closes=[build_market_close(YESTERDAY, close=Decimal(200))]),
    )

    assert [close.close for close in edition.market_closes] == [expected]


def test_uploaded_movers_are_kept_beside_those_of_the_other_market(save_drafts):
    edition = save_drafts(
        build_draft(movers=[build_mover(YESTERDAY, market=Market.US, ticker="LRKS")]),
        build_draft(movers=[build_mover(YESTERDAY)]),
    )

    assert [mover.ticker for mover in edition.movers] == ["NARMADA", "LRKS"]


@pytest.mark.parametrize(("saved_date", "expected"), [(YESTERDAY, "KOSI"), (EARLIER_DATE, "TAPTI")])
def test_saved_movers_are_replaced_only_by_a_later_session(save_drafts, saved_date, expected):
    edition = save_drafts(
        build_draft(movers=[build_mover(saved_date, ticker="KOSI")]),
        build_draft(movers=[build_mover(YESTERDAY, ticker="TAPTI")]),
    )

    assert [mover.ticker for mover in edition.movers] == [expected]


@pytest.mark.parametrize(
    ("saved_reason", "expected"), [("Edited.", "Edited."), (UNKNOWN_MOVER_REASON, "Generated.")]
)
def test_new_reason_replaces_only_a_missing_one(save_drafts, saved_reason, expected):
    edition = save_drafts(
        build_draft(movers=[build_mover(YESTERDAY, reason=saved_reason)]),
        build_draft(movers=[build_mover(YESTERDAY, reason="Generated.")]),
    )

    assert [mover.reason for mover in edition.movers] == [expected]


def test_edited_text_follows_its_source_to_a_new_position(save_drafts):
    source_url = "https://example.com/battery-plant"

    edition = save_drafts(
        build_draft(build_story(TODAY, 1, source_url=source_url, headline="Edited")),
        build_draft(build_story(TODAY, 1), build_story(TODAY, 2, source_url=source_url)),
    )

    assert [story.headline for story in edition.list_stories()] == ["Headline 1", "Edited"]
