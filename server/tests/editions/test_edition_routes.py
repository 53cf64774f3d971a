from datetime import date, timedelta
from decimal import Decimal

import pytest

from firstchai.editions.enums import EditionStatus, MarketIndex, SectionId
from firstchai.quizzes.voiding import void_question
from tests.clock import NOW, TODAY, YESTERDAY, wait_until
from tests.factories.editions import (
    build_market_close,
    build_mover,
    create_correction,
    create_edition,
    create_episode,
    create_quiz,
)


def test_latest_edition_skips_a_newer_draft(client, session):
    create_edition(session, YESTERDAY)
    create_edition(session, TODAY, status=EditionStatus.DRAFT)

    assert client.get("/editions/latest").json()["id"] == "2027-01-07"


def test_latest_edition_is_404_before_the_first_publication(client):
    response = client.get("/editions/latest")

    assert response.status_code == 404
    assert response.json()["code"] == "EDITION_NOT_FOUND"


def test_draft_edition_is_404(client, session):
    create_edition(session, status=EditionStatus.DRAFT)

    assert client.get("/editions/2027-01-08").status_code == 404


def test_edition_lists_sections_in_reading_order(client, session):
    create_edition(session)

    sections = client.get("/editions/2027-01-08").json()["sections"]

    assert [section["id"] for section in sections] == list(SectionId)


def test_edition_links_its_audio_and_quiz(client, session):
    edition = create_edition(session)
    create_episode(session, edition, id="2027-01-08-abc")
    create_quiz(session, edition)

    body = client.get("/editions/latest").json()

    assert body["audio"]["url"] == "https://firstchai.example.com/audio/2027-01-08-abc.mp3"
    assert body["quizId"] == "quiz-2027-01-08"


def test_edition_separates_story_and_market_corrections(client, session):
    edition = create_edition(session)
    create_correction(session, edition, note="Story note")
    create_correction(session, edition, note="Market note", story_id=None)

    body = client.get("/editions/latest").json()

    story_corrections = body["sections"][0]["stories"][0]["corrections"]
    assert [correction["note"] for correction in story_corrections] == ["Story note"]
    assert [correction["note"] for correction in body["marketCorrections"]] == ["Market note"]


def test_edition_omits_editor_addresses_and_source_text(client, session):
    edition = create_edition(session)
    section = edition.get_section(SectionId.STOCK_MARKET)
    section.reviewed_by, section.reviewed_at = "editor@example.com", NOW
    create_correction(session, edition)

    body = client.get("/editions/latest").text

    assert "editor@example.com" not in body
    assert "Source text" not in body


def test_edition_omits_withheld_movers(client, session):
    movers = [build_mover(YESTERDAY), build_mover(YESTERDAY, ticker="KONKAN", is_withheld=True)]
    create_edition(session, movers=movers)

    body = client.get("/editions/latest").json()

    assert [mover["ticker"] for mover in body["movers"]] == ["NARMADA"]


def test_close_reports_the_precision_of_its_source(client, session):
    closes = [
        build_market_close(YESTERDAY, index=MarketIndex.DJI, close=Decimal("50117")),
        build_market_close(YESTERDAY, index=MarketIndex.NIFTY50, close=Decimal("25144.30")),
    ]
    create_edition(session, market_closes=closes)

    body = client.get("/editions/latest").json()

    actual = [(close["index"], close["decimalPlaces"]) for close in body["marketCloses"]]
    assert actual == [("NIFTY50", 2), ("DJI", 0)]


def test_recent_closes_hold_one_value_per_trading_date(client, session):
    for edition_day, trading_day, value in [(2, 1, 100), (3, 1, 100), (4, 1, 100), (5, 4, 110)]:
        close = build_market_close(date(2027, 1, trading_day), close=value)
        create_edition(session, date(2027, 1, edition_day), market_closes=[close])

    body = client.get("/editions/latest").json()

    assert body["marketCloses"][0]["recentCloses"] == [100, 110]


def test_month_lists_its_published_editions_newest_first(client, session):
    for edition_date in [date(2026, 11, 30), date(2026, 12, 1), date(2026, 12, 31), TODAY]:
        create_edition(session, edition_date)
    create_edition(session, date(2026, 12, 15), status=EditionStatus.DRAFT)

    summaries = client.get("/editions", params={"month": "2026-12"}).json()

    assert [summary["id"] for summary in summaries] == ["2026-12-31", "2026-12-01"]


def test_list_without_a_month_holds_the_latest_seven(client, session):
    for day_offset in range(9):
        create_edition(session, TODAY - timedelta(days=day_offset))

    summaries = client.get("/editions").json()

    assert [summary["id"][-1] for summary in summaries] == list("8765432")


def test_summary_revision_changes_with_a_correction(client, session):
    edition = create_edition(session)
    revision = client.get("/editions").json()[0]["revision"]

    create_correction(session, edition)

    assert wait_until(lambda: client.get("/editions").json()[0]["revision"] != revision)


def test_summary_revision_changes_with_a_voided_question(client, session):
    quiz = create_quiz(session, create_edition(session))
    revision = client.get("/editions").json()[0]["revision"]

    void_question(session, question_id=quiz.questions[0].id, now=NOW)
    session.commit()

    assert wait_until(lambda: client.get("/editions").json()[0]["revision"] != revision)


@pytest.mark.parametrize("path", ["/editions/2027-02-30", "/editions?month=2027-13"])
def test_impossible_date_is_422(client, path):
    response = client.get(path)

    assert response.status_code == 422
    assert response.json()["code"] == "INVALID_REQUEST"
