"""The exchange URLs that an edition's market figures come from."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date

from firstchai.editions.enums import INDEX_TITLES, Market, MarketIndex
from firstchai.pipeline.markets.formats import FileFormat
from firstchai.pipeline.markets.parsers.cboe_quote import INDICES_BY_SYMBOL
from firstchai.settings import Settings


@dataclass(frozen=True, kw_only=True)
class ExchangeSource:
    exchange_name: str
    title: str
    market: Market
    indices: list[MarketIndex]
    file_format: FileFormat
    base_url: str
    path_template: str
    headers: Mapping[str, str] = field(default_factory=dict)
    sends_html_when_missing: bool = False

    @property
    def name(self) -> str:
        return f"{self.exchange_name} {self.title}"

    @property
    def has_dated_url(self) -> bool:
        return "{date:" in self.path_template

    def get_url(self, trading_date: date) -> str:
        return self.base_url + self.path_template.format(date=trading_date)


def list_sources(settings: Settings) -> list[ExchangeSource]:
    """When two sources give the same index, the earlier one is preferred."""
    # NSE, BSE and Nasdaq expect a browser-style request. This one still identifies the client.
    headers = {
        "User-Agent": f"Mozilla/5.0 (compatible; {settings.source_user_agent})",
        "Accept-Language": "en-US,en;q=0.9",
    }
    nse_headers = headers | {"Referer": "https://www.nseindia.com/"}
    nasdaq_origin = "https://www.nasdaq.com"
    return [
        ExchangeSource(
            exchange_name="BSE",
            title="indices",
            market=Market.IN,
            indices=[MarketIndex.SENSEX],
            file_format=FileFormat.BSE_INDICES,
            base_url=settings.bse_base_url,
            path_template="/bsedata/Index_Bhavcopy/INDEXSummary_{date:%d%m%Y}.csv",
            headers=headers | {"Referer": "https://www.bseindia.com/"},
            sends_html_when_missing=True,
        ),
        ExchangeSource(
            exchange_name="NSE",
            title="indices",
            market=Market.IN,
            indices=[MarketIndex.NIFTY50],
            file_format=FileFormat.NSE_INDICES,
            base_url=settings.nse_base_url,
            path_template="/content/indices/ind_close_all_{date:%d%m%Y}.csv",
            headers=nse_headers,
        ),
        ExchangeSource(
            exchange_name="NSE",
            title="movers",
            market=Market.IN,
            indices=[MarketIndex.NIFTY50],
            file_format=FileFormat.NSE_BUNDLE,
            base_url=settings.nse_base_url,
            path_template="/archives/equities/bhavcopy/pr/PR{date:%d%m%y}.zip",
            headers=nse_headers,
        ),
        *(
            ExchangeSource(
                exchange_name="Cboe",
                title=INDEX_TITLES[index],
                market=Market.US,
                indices=[index],
                file_format=FileFormat.CBOE_QUOTE,
                base_url=settings.cboe_base_url,
                path_template=f"/api/global/delayed_quotes/quotes/_{symbol}.json",
            )
            for symbol, index in INDICES_BY_SYMBOL.items()
        ),
        ExchangeSource(
            exchange_name="Nasdaq",
            title="movers",
            market=Market.US,
            indices=[],
            file_format=FileFormat.NASDAQ_100,
            base_url=settings.nasdaq_base_url,
            path_template="/api/quote/list-type/nasdaq100",
            headers=headers | {"Origin": nasdaq_origin, "Referer": f"{nasdaq_origin}/"},
        ),
    ]
