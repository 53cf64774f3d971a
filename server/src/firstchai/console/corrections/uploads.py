import re
from dataclasses import dataclass
from datetime import date

from sqlalchemy.orm import Session
from wtforms import FileField, SelectChoice, SelectField
from wtforms.validators import InputRequired

from firstchai.console.corrections.closes import find_close, replace_close
from firstchai.console.corrections.target import CorrectionForm, CorrectionTarget
from firstchai.console.errors import FormError, format_sentence
from firstchai.console.forms.fields import DATE_INPUT, TextField
from firstchai.console.forms.parsing import parse_day
from firstchai.editions.models import Edition, MarketClose, Mover
from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.formats import FileFormat
from firstchai.pipeline.markets.market_data import copy_reason, is_same_move
from firstchai.pipeline.markets.parsers.content import MAX_FILE_BYTES
from firstchai.pipeline.markets.uploads import convert_upload
from firstchai.runtime import Runtime

BSE_FILE_NAME_PATTERN = re.compile(r"INDEXSummary_(\d\d)(\d\d)(\d{4})", re.IGNORECASE)
FORMAT_CHOICES = [
    SelectChoice("", "Choose…"),
    SelectChoice(FileFormat.BSE_INDICES, "Sensex: BSE indices (CSV)"),
    SelectChoice(FileFormat.NSE_INDICES, "Nifty: NSE indices (CSV)"),
    SelectChoice(FileFormat.NSE_BUNDLE, "Nifty and movers: NSE (ZIP)"),
    SelectChoice(FileFormat.CBOE_QUOTE, "A US index: Cboe (JSON)"),
    SelectChoice(FileFormat.NASDAQ_100, "US movers: Nasdaq (JSON)"),
]


class UploadForm(CorrectionForm):
    file_format = SelectField(
        "Kind of file",
        [InputRequired("Choose the kind of file.")],
        choices=FORMAT_CHOICES,
        coerce=lambda value: FileFormat(value) if value else None,
    )
    file = FileField("Exchange file", description=f"Up to {MAX_FILE_BYTES // 1024**2} MB.")
    trading_date = TextField[date | None](
        "Trading date",
        parse_day,
        is_required=False,
        widget=DATE_INPUT,
        description="Needed only for Nasdaq’s file, or a renamed one from BSE.",
    )


@dataclass
class UploadTarget(CorrectionTarget[UploadForm]):
    file_name: str = ""
    content: bytes = b""
    stored_url: str = ""

    template_name = "corrections/upload.html"
    form_class = UploadForm

    def get_saved_values(self, edition: Edition) -> dict[str, object]:
        return {}

    def load_context(self, session: Session, edition: Edition) -> dict[str, object]:
        return {}

    def apply_form(
        self, runtime: Runtime, session: Session, edition: Edition, form: UploadForm
    ) -> None:
        try:
            market_data = convert_upload(
                runtime,
                file_format=form.file_format.data,
                content=self.content,
                edition_date=edition.id,
                trading_date=_resolve_trading_date(self.file_name, form.trading_date.data),
            )
        except ExchangeFileError as error:
            raise FormError(format_sentence(str(error)), field_name="file") from error
        for close in market_data.closes:
            if saved_close := find_close(edition, close.index):
                _reject_older_figure(close, saved_close)
            close.source_url = self.stored_url
            replace_close(edition, close)
        for mover in market_data.movers:
            mover.price_source_url = self.stored_url
        _replace_movers(edition, market_data.movers)


def _resolve_trading_date(file_name: str, entered_date: date | None) -> date | None:
    """BSE's file is dated only by its name, so nothing else detects one from another day."""
    match = BSE_FILE_NAME_PATTERN.match(file_name)
    if match is None:
        return entered_date
    day, month, year = map(int, match.groups())
    try:
        name_date = date(year, month, day)
    except ValueError:
        return entered_date
    if entered_date not in (None, name_date):
        raise FormError(
            f"The file is named for {name_date}, not {entered_date}.", field_name="file"
        )
    return name_date


def _reject_older_figure(uploaded: MarketClose | Mover, saved: MarketClose | Mover) -> None:
    if uploaded.trading_date < saved.trading_date:
        raise FormError(
            f"The file is for {uploaded.trading_date}, "
            f"but this brief already has figures for {saved.trading_date}.",
            field_name="file",
        )


def _replace_movers(edition: Edition, movers: list[Mover]) -> None:
    markets = {mover.market for mover in movers}
    movers_by_ticker = {mover.ticker: mover for mover in movers}
    for saved_mover in edition.movers:
        if saved_mover.market in markets:
            _reject_older_figure(movers[0], saved_mover)
            if mover := movers_by_ticker.get(saved_mover.ticker):
                _copy_editorial_values(saved_mover, mover)
    edition.movers = [mover for mover in edition.movers if mover.market not in markets] + movers


def _copy_editorial_values(saved: Mover, uploaded: Mover) -> None:
    if not is_same_move(saved, uploaded):
        # SQLAlchemy updates the saved row in place, and would keep any column left unset.
        uploaded.source_name = uploaded.source_url = uploaded.source_text = None
        return
    copy_reason(saved, uploaded)
    # An editor's confirmation covers one figure.
    if saved.change_pct == uploaded.change_pct:
        uploaded.is_withheld = saved.is_withheld
