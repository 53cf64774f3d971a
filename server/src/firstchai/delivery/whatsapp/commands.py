"""Applies what readers send: START, STOP and WhatsApp's own marketing opt-out."""

import re
import unicodedata

from firstchai.delivery.whatsapp.events import EventBatch
from firstchai.delivery.whatsapp.subscriptions import subscribe_contact, unsubscribe_contact
from firstchai.runtime import Runtime

START_COMMANDS = {"start", "subscribe"}
STOP_COMMANDS = {"stop", "stop all", "stop promotions", "unsubscribe"}
IGNORED_WORDS = {"please", "pls"}


def apply_commands(runtime: Runtime, *, batch: EventBatch) -> None:
    for message in batch.messages:
        command = _normalise_command(message.text)
        contact = batch.resolve_contact(message)
        if command in START_COMMANDS and contact.list_identifiers():
            subscribe_contact(runtime, contact=contact, started_at=message.timestamp)
        elif command in STOP_COMMANDS:
            unsubscribe_contact(runtime, contact=contact, stopped_at=message.timestamp)
    for preference in batch.user_preferences:
        # "resume" lifts WhatsApp's block but is not an opt-in to the brief.
        if preference.value == "stop":
            contact = batch.resolve_contact(preference)
            unsubscribe_contact(runtime, contact=contact, stopped_at=preference.timestamp)


def _normalise_command(text: str) -> str:
    words = re.findall(r"[^\W_]+", unicodedata.normalize("NFKC", text).casefold())
    return " ".join(word for word in words if word not in IGNORED_WORDS)
