from wtforms import SelectChoice, SelectField

from firstchai.console.forms.fields import TEXT_AREA, URL_INPUT, ConsoleForm, TextField
from firstchai.pipeline.feeds.urls import MAX_URL_BYTES
from firstchai.pipeline.voices import source_store
from firstchai.voices.enums import CATEGORY_TITLES, VoicesCategory

CATEGORY_CHOICES = [SelectChoice(category, title) for category, title in CATEGORY_TITLES.items()]


class TranscriptForm(ConsoleForm):
    """The fields are the parameters of store_pasted_source, which cleans and validates them."""

    person = TextField("Speaker or author", str, max_length=source_store.MAX_CREDIT_LENGTH)
    outlet = TextField("Outlet", str, max_length=source_store.MAX_CREDIT_LENGTH)
    url = TextField("Link to the original", str, max_length=MAX_URL_BYTES, widget=URL_INPUT)
    category = SelectField("Category", choices=CATEGORY_CHOICES, coerce=VoicesCategory)
    text = TextField(
        "Transcript",
        str,
        max_length=source_store.MAX_SOURCE_LENGTH,
        widget=TEXT_AREA,
        description=f"At least {source_store.MIN_SOURCE_WORD_COUNT} words.",
    )
