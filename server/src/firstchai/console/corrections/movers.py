from dataclasses import dataclass
from http import HTTPStatus

from fastapi import HTTPException
from sqlalchemy.orm import Session
from wtforms import BooleanField, Field, ValidationError

from firstchai.console.corrections.closes import MAX_SOURCE_NAME_LENGTH
from firstchai.console.corrections.target import CorrectionForm, CorrectionTarget
from firstchai.console.forms.fields import TEXT_AREA, URL_INPUT, TextField
from firstchai.console.forms.parsing import parse_line, parse_link
from firstchai.editions.enums import Market
from firstchai.editions.models import MAX_MOVER_REASON_LENGTH, UNKNOWN_MOVER_REASON, Edition, Mover
from firstchai.pipeline.feeds.urls import MAX_URL_BYTES
from firstchai.runtime import Runtime


class MoverForm(CorrectionForm):
    is_shown = BooleanField("Show this move to readers")
    reason = TextField[str | None](
        "Reason",
        parse_line,
        max_length=MAX_MOVER_REASON_LENGTH,
        is_required=False,
        widget=TEXT_AREA,
        description=f"Leave it empty for “{UNKNOWN_MOVER_REASON}”",
    )
    source_name = TextField[str | None](
        "Source", parse_line, max_length=MAX_SOURCE_NAME_LENGTH, is_required=False
    )
    source_url = TextField[str | None](
        "Source link", parse_link, max_length=MAX_URL_BYTES, is_required=False, widget=URL_INPUT
    )

    def validate_source_name(self, field: Field) -> None:
        if self.reason.data and not field.data:
            raise ValidationError("A reason needs the report that gives it.")

    validate_source_url = validate_source_name


@dataclass
class MoverTarget(CorrectionTarget[MoverForm]):
    market: Market
    ticker: str

    template_name = "corrections/mover.html"
    form_class = MoverForm

    def get_saved_values(self, edition: Edition) -> dict[str, object]:
        mover = self._get_mover(edition)
        return {
            "is_shown": not mover.is_withheld,
            "reason": None if mover.reason == UNKNOWN_MOVER_REASON else mover.reason,
            "source_name": mover.source_name,
            "source_url": mover.source_url,
        }

    def load_context(self, session: Session, edition: Edition) -> dict[str, object]:
        return {"mover": self._get_mover(edition)}

    def apply_form(
        self, runtime: Runtime, session: Session, edition: Edition, form: MoverForm
    ) -> None:
        mover = self._get_mover(edition)
        reason = form.reason.data
        source_url = form.source_url.data if reason else None
        if source_url != mover.source_url:
            mover.source_text = None
        mover.reason = reason or UNKNOWN_MOVER_REASON
        mover.source_name = form.source_name.data if reason else None
        mover.source_url = source_url
        mover.is_withheld = not form.is_shown.data

    def get_return_path(self, edition: Edition) -> str:
        return f"{super().get_return_path(edition)}#movers-{self.market}"

    def _get_mover(self, edition: Edition) -> Mover:
        for mover in edition.movers:
            if (mover.market, mover.ticker) == (self.market, self.ticker):
                return mover
        raise HTTPException(HTTPStatus.NOT_FOUND)
