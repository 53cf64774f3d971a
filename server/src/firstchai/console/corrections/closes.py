from dataclasses import dataclass
from datetime import date

from sqlalchemy.orm import Session

from firstchai.console.corrections.target import CorrectionForm, CorrectionTarget
from firstchai.console.errors import FormError, format_sentence
from firstchai.console.forms import parsing
from firstchai.console.forms.fields import DATE_INPUT, URL_INPUT, TextField
from firstchai.editions.enums import INDEX_MARKETS, MarketIndex
from firstchai.editions.models import Edition, MarketClose
from firstchai.pipeline.feeds.urls import MAX_URL_BYTES
from firstchai.pipeline.markets.closing_prices import ClosingPrices, validate_closing_prices
from firstchai.pipeline.markets.exchange_file import ExchangeFile, ExchangeFileError
from firstchai.pipeline.markets.sources import list_sources
from firstchai.pipeline.markets.trading_hours import get_closing_time
from firstchai.runtime import Runtime

CLOSE_FIELD_NAMES = ("close", "change_pct", "trading_date", "source_name", "source_url")
MAX_SOURCE_NAME_LENGTH = 60


class CloseForm(CorrectionForm):
    close = TextField("Close", parsing.parse_close, max_length=20)
    change_pct = TextField(
        "Change, %", parsing.parse_index_change, max_length=20, description="Use − for a fall."
    )
    trading_date = TextField(
        "Trading date", parsing.parse_day, widget=DATE_INPUT, description="At the exchange."
    )
    source_name = TextField("Source", parsing.parse_line, max_length=MAX_SOURCE_NAME_LENGTH)
    source_url = TextField[str | None](
        "Source link (optional)",
        parsing.parse_link,
        max_length=MAX_URL_BYTES,
        is_required=False,
        widget=URL_INPUT,
    )


@dataclass
class CloseTarget(CorrectionTarget[CloseForm]):
    index: MarketIndex

    template_name = "corrections/close.html"
    form_class = CloseForm

    def get_saved_values(self, edition: Edition) -> dict[str, object]:
        close = find_close(edition, self.index)
        return {name: getattr(close, name) for name in CLOSE_FIELD_NAMES} if close else {}

    def load_context(self, session: Session, edition: Edition) -> dict[str, object]:
        return {"index": self.index}

    def apply_form(
        self, runtime: Runtime, session: Session, edition: Edition, form: CloseForm
    ) -> None:
        trading_date = form.trading_date.data
        self._validate_trading_date(runtime, trading_date, edition_date=edition.id)
        close = MarketClose(
            index=self.index,
            as_of=get_closing_time(INDEX_MARKETS[self.index], trading_date),
            **{name: form[name].data for name in CLOSE_FIELD_NAMES},
        )
        replace_close(edition, close)

    def _validate_trading_date(
        self, runtime: Runtime, trading_date: date, *, edition_date: date
    ) -> None:
        source = next(item for item in list_sources(runtime.settings) if self.index in item.indices)
        prices = ClosingPrices(source, ExchangeFile(as_of=None), trading_date)
        try:
            validate_closing_prices(prices, edition_date=edition_date, now=runtime.clock.get_now())
        except ExchangeFileError as error:
            raise FormError(format_sentence(str(error)), field_name="trading_date") from error


def find_close(edition: Edition, index: MarketIndex) -> MarketClose | None:
    return next((close for close in edition.market_closes if close.index is index), None)


def replace_close(edition: Edition, close: MarketClose) -> None:
    other_closes = [other for other in edition.market_closes if other.index is not close.index]
    edition.market_closes = [*other_closes, close]
