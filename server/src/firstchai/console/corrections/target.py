"""What a correction page needs from the thing that it corrects."""

from abc import ABC, abstractmethod
from typing import ClassVar, Generic, TypeVar

from sqlalchemy.orm import Session
from wtforms import HiddenField

from firstchai.console.forms.fields import TEXT_AREA, ConsoleForm, TextField
from firstchai.editions.models import MAX_CORRECTION_NOTE_LENGTH, Edition
from firstchai.runtime import Runtime


class CorrectionForm(ConsoleForm):
    revision = HiddenField()
    # A draft needs no note, so save_correction requires it once it has locked the edition.
    note = TextField(
        "Note to readers",
        str,
        max_length=MAX_CORRECTION_NOTE_LENGTH,
        is_required=False,
        widget=TEXT_AREA,
        description="Say what was wrong or missing, and what is right.",
    )


TargetForm = TypeVar("TargetForm", bound=CorrectionForm)


class CorrectionTarget(ABC, Generic[TargetForm]):
    template_name: ClassVar[str]
    form_class: type[TargetForm]
    story_id: str | None = None
    """None for a close, a mover or an exchange file."""

    @abstractmethod
    def get_saved_values(self, edition: Edition) -> dict[str, object]:
        """Return the stored value of each form field."""

    @abstractmethod
    def load_context(self, session: Session, edition: Edition) -> dict[str, object]:
        """Return the template's own variables."""

    @abstractmethod
    def apply_form(
        self, runtime: Runtime, session: Session, edition: Edition, form: TargetForm
    ) -> None:
        """Change the locked edition, or raise FormError."""

    def get_return_path(self, edition: Edition) -> str:
        return f"/console/editions/{edition.id}"
