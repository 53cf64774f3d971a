from datetime import date, datetime
from functools import partial

import pytest

from firstchai.clock import IST
from firstchai.editions.enums import Market
from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.formats import FileFormat
from firstchai.pipeline.markets.uploads import convert_upload
from firstchai_dev.stand_ins.exchange_files import (
    render_bse_indices,
    render_cboe_quote,
    render_nasdaq_100,
)
from tests.clock import TODAY, YESTERDAY
from tests.factories.markets import DOW, SENSEX, STOCKS

SENSEX_UPLOAD = {"file_format": FileFormat.BSE_INDICES, "content": render_bse_indices(SENSEX)}
DOW_UPLOAD = {
    "file_format": FileFormat.CBOE_QUOTE,
    "content": render_cboe_quote(YESTERDAY, "DJX", DOW),
}


@pytest.fixture
def convert_file(runtime):
    return partial(convert_upload, runtime, edition_date=TODAY)


def test_undated_file_takes_the_entered_trading_date(convert_file):
    [close] = convert_file(**SENSEX_UPLOAD, trading_date=date(2027, 1, 1)).closes

    assert close.trading_date == date(2027, 1, 1)
    assert close.as_of == datetime(2027, 1, 1, 15, 30, tzinfo=IST)


def test_undated_file_without_a_trading_date_is_rejected(convert_file):
    with pytest.raises(ExchangeFileError, match="the file holds no date; enter its trading date"):
        convert_file(**SENSEX_UPLOAD)


def test_close_links_the_exchange_url_of_its_index(convert_file, settings):
    [close] = convert_file(**DOW_UPLOAD).closes

    assert (
        close.source_url == f"{settings.cboe_base_url}/api/global/delayed_quotes/quotes/_DJX.json"
    )


def test_constituent_list_gives_mover_rows(convert_file):
    content = render_nasdaq_100(YESTERDAY, STOCKS[Market.US])

    movers = convert_file(file_format=FileFormat.NASDAQ_100, content=content).movers

    assert [(row.edition_id, row.market, row.ticker, row.trading_date) for row in movers] == [
        (TODAY, "US", "LRKS", YESTERDAY),
        (TODAY, "US", "TDWL", YESTERDAY),
    ]


def test_trading_date_that_contradicts_the_file_is_rejected(convert_file):
    with pytest.raises(ExchangeFileError, match="the file is dated 2027-01-07, not 2027-01-06"):
        convert_file(**DOW_UPLOAD, trading_date=date(2027, 1, 6))


@pytest.mark.parametrize("trading_date", [date(2026, 12, 31), date.min])
def test_close_older_than_a_week_is_rejected(convert_file, trading_date):
    with pytest.raises(ExchangeFileError, match="more than 7 days before the edition"):
        convert_file(**SENSEX_UPLOAD, trading_date=trading_date)


@pytest.mark.parametrize("trading_date", [TODAY, date.max])
def test_close_after_the_morning_of_the_edition_is_rejected(convert_file, trading_date):
    with pytest.raises(ExchangeFileError, match="is not before the edition of 2027-01-08"):
        convert_file(**SENSEX_UPLOAD, trading_date=trading_date)


def test_close_later_than_the_clock_is_rejected(convert_file, clock):
    clock.now = datetime(2027, 1, 8, 2, 29, tzinfo=IST)

    with pytest.raises(ExchangeFileError, match="the session of 2027-01-07 has not closed yet"):
        convert_file(**DOW_UPLOAD)
