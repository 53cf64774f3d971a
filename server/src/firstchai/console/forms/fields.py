"""The form and field classes that every console form is declared with."""

from collections.abc import Callable
from typing import Any, Generic, TypeVar

import regex
from wtforms import Field, Form, widgets

from firstchai.console.errors import FormError

CONTROL_CHARACTER_PATTERN = regex.compile(r"[^\P{Cc}\s]")
VISIBLE_CHARACTER_PATTERN = regex.compile(r"[^\s\p{Default_Ignorable_Code_Point}]")

TEXT_INPUT = widgets.TextInput()
TEXT_AREA = widgets.TextArea()
DATE_INPUT = widgets.DateInput()
EMAIL_INPUT = widgets.EmailInput()
URL_INPUT = widgets.URLInput()

Value = TypeVar("Value")


class ConsoleForm(Form):
    def check_fields(self) -> None:
        """Raise FormError unless every field is valid."""
        if not self.validate():
            raise FormError


class TextField(Field, Generic[Value]):
    """data is what parse makes of the typed text. A refused form shows the text as it was typed.

    parse raises ValueError with a message for the editor. data is None for an empty field.
    """

    data: Value

    def __init__(
        self,
        label: str,
        parse: Callable[[str], Value],
        *,
        max_length: int = 200,
        is_required: bool = True,
        widget: Any = TEXT_INPUT,
        **options: Any,
    ) -> None:
        super().__init__(label, widget=widget, **options)
        self.max_length = max_length
        self.flags.required = is_required
        self._parse = parse

    def process_formdata(self, valuelist: list[str]) -> None:
        # Browsers submit a line break as CRLF, but the page's counter sees one character.
        text = "".join(valuelist).replace("\r\n", "\n")
        self.process_data(self._parse_text(CONTROL_CHARACTER_PATTERN.sub("", text).strip()))

    def _parse_text(self, text: str) -> Value | None:
        if len(text) > self.max_length:
            raise ValueError(f"Use up to {self.max_length:,} characters. This has {len(text):,}.")
        if VISIBLE_CHARACTER_PATTERN.search(text):
            return self._parse(text)
        if self.flags.required:
            raise ValueError("Fill this in.")
        return None

    def _value(self) -> str:
        """WTForms widgets call this method by name."""
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else str(self.data)
