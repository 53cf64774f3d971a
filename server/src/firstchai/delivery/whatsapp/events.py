"""The parts of a webhook payload that the server reads."""

from datetime import UTC, datetime
from functools import cached_property
from typing import Annotated

from pydantic import AliasChoices, AliasPath, AwareDatetime, BaseModel, Field

from firstchai.delivery.whatsapp.identifiers import Contact

Identifier = Annotated[str, Field(pattern=r"^[!-~]{0,256}$")]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]
"""Bounded, so that date arithmetic on it cannot overflow."""


class Event(BaseModel):
    """Each type of event has its own names for the contact's identifiers."""

    timestamp: Timestamp
    phone_number: Identifier = Field(
        default="", validation_alias=AliasChoices("from", "recipient_id", "wa_id"), repr=False
    )
    scoped_user_id: Identifier = Field(
        default="",
        validation_alias=AliasChoices("from_user_id", "recipient_user_id", "user_id"),
        repr=False,
    )


class MessageEvent(Event):
    text: str = Field(
        default="",
        validation_alias=AliasChoices(AliasPath("text", "body"), AliasPath("button", "text")),
    )


class StatusEvent(Event):
    id: str = Field(repr=False)
    status: str
    error_code: int | None = Field(default=None, validation_alias=AliasPath("errors", 0, "code"))


class PreferenceEvent(Event):
    value: str


class _ContactEntry(BaseModel):
    wa_id: Identifier = ""
    user_id: Identifier = ""


class EventBatch(BaseModel):
    phone_number_id: str | None = Field(
        default=None, validation_alias=AliasPath("metadata", "phone_number_id")
    )
    contacts: list[_ContactEntry] = Field(default=[], repr=False)
    messages: list[MessageEvent] = []
    statuses: list[StatusEvent] = []
    user_preferences: list[PreferenceEvent] = []

    def resolve_contact(self, event: Event) -> Contact:
        """Add the user id that `contacts` gives for the event's phone number."""
        scoped_user_id = event.scoped_user_id or self._user_ids_by_number.get(event.phone_number)
        return Contact(event.phone_number.lstrip("+") or None, scoped_user_id or None)

    @cached_property
    def _user_ids_by_number(self) -> dict[str, str]:
        return {entry.wa_id: entry.user_id for entry in self.contacts if entry.wa_id}


class _Change(BaseModel):
    value: EventBatch


class _Entry(BaseModel):
    changes: list[_Change] = []


class _Payload(BaseModel):
    entry: list[_Entry]


def parse_event_batches(body: bytes, *, phone_number_id: str) -> list[EventBatch]:
    """Skip the events of other business numbers, which can share the webhook."""
    return [
        change.value
        for entry in _Payload.model_validate_json(body).entry
        for change in entry.changes
        if change.value.phone_number_id in (phone_number_id, None)
    ]
