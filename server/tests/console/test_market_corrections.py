from datetime import UTC, datetime
from decimal import Decimal

import pytest

from firstchai.editions.enums import EditionStatus
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import build_mover, create_edition
from tests.pages import get_field_errors, get_form_values, get_texts, submit_form

EDITION_URL = f"/console/editions/{TODAY}"
NOTE = "We have corrected a figure."


def submit_correction(client, path, **values):
    return submit_form(client, client.get(f"{EDITION_URL}/{path}"), **{"note": NOTE} | values)


def test_close_correction_stores_the_clean_figures(editor_client, edition):
    submit_correction(editor_client, "closes/NIFTY50", close="25,144.30", change_pct="−0.61%")

    [close] = edition.market_closes
    assert (str(close.close), str(close.change_pct)) == ("25144.30", "-0.61")


def test_close_correction_is_recorded_on_the_edition(editor_client, edition, list_enqueued_jobs):
    submit_correction(editor_client, "closes/NIFTY50", close="25,144.30")

    [correction] = edition.list_market_corrections()
    assert (correction.note, correction.previous_values) == (NOTE, {"Nifty 50 close": "27018.35"})
    assert edition.status is EditionStatus.CORRECTED
    assert list_enqueued_jobs() == [("render_audio", TODAY)]


def test_missing_close_can_be_entered(editor_client, edition):
    values = {"close": "50,117", "change_pct": "+0.7", "trading_date": "7 Jan 2027"}

    submit_correction(editor_client, "closes/DJI", source_name="Cboe", **values)

    close = edition.list_market_closes()[-1]
    assert (close.index, str(close.close), str(close.change_pct)) == ("DJI", "50117", "0.70")
    assert (close.trading_date, close.as_of) == (YESTERDAY, datetime(2027, 1, 7, 21, tzinfo=UTC))


@pytest.mark.parametrize(
    ("field_name", "text", "expected"),
    [
        ("close", "about 25k", "Enter a number, such as 25,144.30."),
        ("trading_date", "2027-02-30", "This is not a date; write it as YYYY-MM-DD."),
        (
            "trading_date",
            "2027-01-08",
            f"The close of {TODAY} is not before the edition of {TODAY}.",
        ),
        ("source_url", "javascript:1", "Enter a full link that starts with https:// or http://."),
    ],
)
def test_invalid_close_is_refused_and_kept(editor_client, edition, field_name, text, expected):
    response = submit_correction(editor_client, "closes/NIFTY50", **{field_name: text})

    assert get_field_errors(response) == {field_name: expected}
    assert get_form_values(response)[field_name] == text


def test_close_does_not_change_without_a_note(editor_client, edition):
    response = submit_correction(editor_client, "closes/NIFTY50", close="25144.30", note="")
    assert (response.status_code, edition.market_closes[0].close) == (422, Decimal("27018.35"))


def test_stale_close_page_is_refused(editor_client, edition):
    stale_page = editor_client.get(f"{EDITION_URL}/closes/NIFTY50")
    submit_correction(editor_client, "closes/NIFTY50", close="25144.30")

    response = submit_form(editor_client, stale_page, change_pct="1", note=NOTE)

    assert (response.status_code, edition.market_closes[0].close) == (409, Decimal("25144.30"))


def test_stale_mover_page_shows_that_the_mover_is_now_withheld(editor_client, edition):
    stale_page = editor_client.get(f"{EDITION_URL}/movers/IN/NARMADA")
    submit_correction(editor_client, "movers/IN/NARMADA", is_shown="")

    response = submit_form(editor_client, stale_page, note=NOTE)

    assert get_texts(response, "//*[@class='saved-value']") == ["Latest version: not ticked"]


def test_mover_correction_keeps_the_earlier_reason(editor_client, edition):
    submit_correction(editor_client, "movers/IN/NARMADA", reason="December sales rose 13%.")

    assert edition.movers[0].reason == "December sales rose 13%."
    assert edition.corrections[0].previous_values == {
        "NARMADA (IN) reason": "December sales rose 31%."
    }


def test_empty_mover_reason_removes_its_source(editor_client, edition):
    submit_correction(editor_client, "movers/IN/NARMADA", reason="")

    [mover] = edition.movers
    assert mover.reason == "No clear reason reported."
    assert (mover.source_name, mover.source_url, mover.source_text) == (None, None, None)


def test_mover_reason_needs_a_source(editor_client, edition):
    response = submit_correction(editor_client, "movers/IN/NARMADA", source_url="")
    assert get_field_errors(response) == {"source_url": "A reason needs the report that gives it."}


@pytest.mark.parametrize(("note", "expected"), [(NOTE, ["M&M/A"]), ("", [])])
def test_withheld_mover_is_shown_only_with_a_note(editor_client, session, note, expected):
    mover = build_mover(YESTERDAY, ticker="M&M/A", is_withheld=True)
    edition = create_edition(session, movers=[mover])

    submit_correction(editor_client, "movers/IN/M%26M/A", is_shown="y", note=note)

    assert [mover.ticker for mover in edition.list_visible_movers()] == expected
