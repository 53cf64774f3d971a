from datetime import timedelta
from decimal import Decimal

import pytest

from firstchai.editions.enums import EditionStatus, Market
from firstchai_dev.stand_ins.exchange_files import (
    render_bse_indices,
    render_nse_bundle,
    render_nse_indices,
)
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import build_mover, create_correction, create_edition
from tests.factories.markets import NIFTY, SENSEX, build_stock
from tests.pages import get_field_errors, get_form_values, submit_form

UPLOAD_URL = f"/console/editions/{TODAY}/upload"
NOTE = "The closes now come from the exchange’s file."
FORM_VALUES = {"file_format": "nse-indices", "note": NOTE}
NIFTY_FILE = render_nse_indices(YESTERDAY, NIFTY)
SENSEX_FILE = render_bse_indices(SENSEX)


def upload_file(client, file=NIFTY_FILE, **overrides):
    values = FORM_VALUES | overrides
    return submit_form(client, client.get(UPLOAD_URL), files={"file": file}, **values)


def upload_movers(client, *stocks):
    upload_file(client, render_nse_bundle(YESTERDAY, NIFTY, stocks), file_format="nse-bundle")


def test_upload_replaces_a_close_as_a_correction(editor_client, edition):
    upload_file(editor_client)

    [correction] = edition.corrections
    assert (edition.status, correction.note) == (EditionStatus.CORRECTED, NOTE)
    assert edition.market_closes[0].close == Decimal("23870.40")
    assert correction.previous_values["Nifty 50 close"] == "27018.35"


def test_undated_file_adds_a_missing_close(editor_client, edition):
    upload_file(editor_client, SENSEX_FILE, file_format="bse-indices", trading_date=str(YESTERDAY))
    assert [str(close.close) for close in edition.list_market_closes()] == ["80412.35", "27018.35"]


@pytest.mark.parametrize(
    "file_name", ["INDEXSummary_07012027.csv", "indexsummary_07012027 (1).csv"]
)
def test_bse_file_is_dated_by_its_name(editor_client, edition, file_name):
    upload_file(editor_client, (file_name, SENSEX_FILE), file_format="bse-indices")

    sensex = edition.list_market_closes()[0]
    assert (str(sensex.close), sensex.trading_date) == ("80412.35", YESTERDAY)


@pytest.mark.parametrize(
    ("name_date", "entered_date", "expected"),
    [
        ("09012026", "2027-01-07", "The file is named for 2026-01-09, not 2027-01-07."),
        ("30022027", "", "The file holds no date; enter its trading date."),
    ],
)
def test_bse_file_with_a_wrong_date_in_its_name_is_refused(
    editor_client, edition, name_date, entered_date, expected
):
    file = (f"INDEXSummary_{name_date}.csv", SENSEX_FILE)

    response = upload_file(
        editor_client, file, file_format="bse-indices", trading_date=entered_date
    )

    assert get_field_errors(response) == {"file": expected}


def test_uploaded_file_is_kept_as_the_figures_source(editor_client, edition):
    upload_file(editor_client)

    response = editor_client.get(edition.market_closes[0].source_url)

    assert response.content == NIFTY_FILE
    assert response.headers["content-disposition"].startswith("attachment;")


def test_file_saved_by_a_spreadsheet_gives_the_same_figures(editor_client, edition):
    text = NIFTY_FILE.decode().replace("23870.40", '"23,870.4"').replace("07-01-2027", "7-Jan-27")

    upload_file(editor_client, "\r\n".join(text.splitlines()).encode("utf-8-sig"))

    [close] = edition.market_closes
    assert (str(close.close), str(close.change_pct)) == ("23870.40", "-0.54")


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (b"", "The file is empty."),
        (b"<html></html>", "The file is an HTML page, not nse-indices data."),
        (bytes(5 * 1024**2), "The file exceeds the limit of 4194304 bytes."),
        (
            render_nse_indices(YESTERDAY - timedelta(days=1), NIFTY),
            "The file is for 2027-01-06, but this brief already has figures for 2027-01-07.",
        ),
    ],
    ids=["empty", "html", "oversized", "older"],
)
def test_refused_file_names_the_cause_and_keeps_the_note(editor_client, edition, content, expected):
    response = upload_file(editor_client, content)

    assert get_field_errors(response) == {"file": expected}
    assert get_form_values(response)["note"] == NOTE


def test_form_without_a_file_is_refused(editor_client, edition):
    response = submit_form(editor_client, editor_client.get(UPLOAD_URL), **FORM_VALUES)
    assert get_field_errors(response) == {"file": "Choose a file."}


@pytest.mark.parametrize("file_format", ["", "lse"])
def test_missing_or_unknown_format_is_refused(editor_client, edition, file_format):
    response = upload_file(editor_client, file_format=file_format)
    assert list(get_field_errors(response)) == ["file_format"]


def test_upload_without_a_note_changes_and_stores_nothing(editor_client, edition, settings):
    upload_file(editor_client, note="")

    assert edition.market_closes[0].close == Decimal("27018.35")
    assert list(settings.media_directory.glob("uploads/*")) == []


def test_upload_from_a_stale_page_is_refused(editor_client, edition, session):
    page = editor_client.get(UPLOAD_URL)
    create_correction(session, edition, story_id=None)

    response = submit_form(editor_client, page, files={"file": NIFTY_FILE}, **FORM_VALUES)

    assert response.status_code == 409


def test_upload_replaces_only_its_own_markets_movers(editor_client, session):
    movers = [build_mover(YESTERDAY), build_mover(YESTERDAY, market=Market.US, ticker="LRKS")]
    edition = create_edition(session, movers=movers)

    upload_movers(editor_client, build_stock("KOSI", "-1.75"))

    assert [mover.ticker for mover in edition.movers] == ["KOSI", "LRKS"]


@pytest.mark.parametrize(
    ("change_pct", "expected"),
    [("2.50", "December sales rose 31%."), ("-2.50", "No clear reason reported.")],
)
def test_mover_keeps_its_reason_only_in_the_same_direction(
    editor_client, edition, change_pct, expected
):
    upload_movers(editor_client, build_stock("NARMADA", change_pct))

    [mover] = edition.movers
    assert (str(mover.change_pct), mover.reason) == (change_pct, expected)


def test_mover_that_loses_its_reason_loses_its_source(editor_client, edition):
    upload_movers(editor_client, build_stock("NARMADA", "-2.50"))

    [mover] = edition.movers
    assert (mover.source_name, mover.source_url, mover.source_text) == (None, None, None)
