"""Renders invented prices in the file formats of NSE, BSE, Cboe and Nasdaq."""

import csv
import io
import json
import zipfile
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

NSE_INDEX_HEADER = (
    "Index Name,Index Date,Open Index Value,High Index Value,Low Index Value,Closing Index Value,"
    "Points Change,Change(%),Volume,Turnover (Rs. Cr.),P/E,P/B,Div Yield"
)
NSE_PRICE_HEADER = (
    "MKT,SERIES,SYMBOL,SECURITY,PREV_CL_PR,OPEN_PRICE,HIGH_PRICE,LOW_PRICE,CLOSE_PRICE,"
    "NET_TRDVAL,NET_TRDQTY,IND_SEC,CORP_IND,TRADES,HI_52_WK,LO_52_WK"
)
NSE_ACTION_HEADER = (
    "SERIES,SYMBOL,SECURITY,RECORD_DT,BC_STRT_DT,BC_END_DT,EX_DT,ND_STRT_DT,ND_END_DT,PURPOSE"
)
BSE_INDEX_HEADER = (
    "IndexCode,IndexID,IndexName,PreviousClose,OpenPrice,HighPrice,LowPrice,ClosePrice,"
    "52weeksHigh,52weeksLow,Filler1,Filler2,Filler3,Filler4"
)


@dataclass(frozen=True, kw_only=True)
class Quote:
    previous_close: Decimal
    close: Decimal

    @property
    def change(self) -> Decimal:
        return self.close - self.previous_close

    @property
    def change_pct(self) -> Decimal:
        return round(self.change / self.previous_close * 100, 2)

    @property
    def high_low(self) -> list[Decimal]:
        return sorted([self.previous_close, self.close], reverse=True)

    @property
    def open_high_low_close(self) -> list[Decimal]:
        return [self.previous_close, *self.high_low, self.close]


@dataclass(frozen=True, kw_only=True)
class StockQuote(Quote):
    ticker: str
    company_name: str
    """Without a legal suffix; each renderer adds the one that its exchange uses."""
    corporate_action: str | None = None
    """An NSE action whose ex-date is the trading date, such as "BONUS 1:1"."""


def render_nse_indices(trading_date: date, nifty: Quote) -> bytes:
    figures = [*nifty.open_high_low_close, nifty.change, nifty.change_pct]
    row = ["Nifty 50", f"{trading_date:%d-%m-%Y}", *figures, "-", "-", "-", "-", "-"]
    return _render_csv(NSE_INDEX_HEADER, [row])


def render_nse_prices(nifty: Quote, stocks: Sequence[StockQuote]) -> bytes:
    def build_row(labels: list[str], quote: Quote) -> list[object]:
        prices = [f"{price:13.2f}" for price in (quote.previous_close, *quote.open_high_low_close)]
        return [*labels, *prices, "0.00", 0, "Y", " ", 0, *quote.high_low]

    def build_heading(title: str) -> list[object]:
        return [*[" "] * 3, title, *[" "] * 12]

    rows = [build_row(["Y", " ", " ", "Nifty 50"], nifty), build_heading("NIFTY 50 Sec")]
    for stock in stocks:
        security = f"{stock.company_name.upper()} LTD"
        rows.append(build_row(["N", "EQ", stock.ticker, security], stock))
    return _render_csv(NSE_PRICE_HEADER, [*rows, build_heading("OTHER SECURITIES")])


def render_nse_actions(ex_date: date, stocks: Sequence[StockQuote]) -> bytes:
    dates = [ex_date, "", "", ex_date, "", ""]
    rows = [
        ["EQ", stock.ticker, f"{stock.company_name} Ltd", *dates, stock.corporate_action]
        for stock in stocks
        if stock.corporate_action
    ]
    return _render_csv(NSE_ACTION_HEADER, rows)


def render_nse_bundle(trading_date: date, nifty: Quote, stocks: Sequence[StockQuote]) -> bytes:
    return render_zip(
        {
            f"bc{trading_date:%d%m%Y}.csv": render_nse_actions(trading_date, stocks),
            f"pd{trading_date:%d%m%Y}.csv": render_nse_prices(nifty, stocks),
        }
    )


def render_bse_indices(sensex: Quote) -> bytes:
    figures = [sensex.previous_close, *sensex.open_high_low_close, *sensex.high_low]
    return _render_csv(BSE_INDEX_HEADER, [[1, "SENSEX", "BSE SENSEX", *figures, "", "", "", ""]])


def render_cboe_quote(trading_date: date, symbol: str, quote: Quote) -> bytes:
    """Render the evening state, in which prev_day_close has been overwritten with the close.

    For the symbol DJX, quote is in Dow points.
    """
    divisor = 100 if symbol == "DJX" else 1
    close = round(quote.close / divisor, 2)
    change = close - round(quote.previous_close / divisor, 2)
    document = {
        "timestamp": f"{trading_date + timedelta(days=1)} 01:20:00",
        "symbol": f"_{symbol}",
        "data": {
            "symbol": f"^{symbol}",
            "security_type": "index",
            "current_price": close,
            "close": close,
            "prev_day_close": close,
            "price_change": change,
            "price_change_percent": round(change / close * 100, 4),
            "last_trade_time": f"{trading_date}T16:14:59",
        },
    }
    return json.dumps(document, default=float).encode()


def render_nasdaq_100(trading_date: date, stocks: Sequence[StockQuote]) -> bytes:
    rows = [
        {
            "symbol": stock.ticker,
            "companyName": f"{stock.company_name}, Inc. Common Stock",
            "lastSalePrice": f"${stock.close:,}",
            "netChange": f"${abs(stock.change):,}",
            "percentageChange": f"{stock.change_pct:+}%",
            "deltaIndicator": "down" if stock.change < 0 else "up",
        }
        for stock in stocks
    ]
    data = {"date": f"{trading_date:%b %d, %Y}", "data": {"rows": rows}}
    return json.dumps({"data": data, "message": None, "status": {"rCode": 200}}).encode()


def render_zip(members: Mapping[str, bytes], compression: int = zipfile.ZIP_DEFLATED) -> bytes:
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", compression) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def _render_csv(header: str, rows: Iterable[Iterable[object]]) -> bytes:
    output = io.StringIO()
    csv.writer(output, lineterminator="\n").writerows(rows)
    return f"{header}\n{output.getvalue()}".encode()
