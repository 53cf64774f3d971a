"""Decides which requests bring an edition's Telegram messages up to date."""

from datetime import datetime
from functools import partial

from firstchai.clock import get_ist_date
from firstchai.delivery.cutoffs import is_before_morning_cutoff
from firstchai.delivery.dispatch import Message
from firstchai.delivery.telegram.client import TelegramClient
from firstchai.delivery.telegram.state import PostState

AUDIO_RECIPIENT = "audio"


def plan_new_messages(
    client: TelegramClient, *, state: PostState, now: datetime
) -> list[Message[str]]:
    """Return every message of the post, in order. The delivery records skip those already sent."""
    if not (state.is_started or is_before_morning_cutoff(state.edition_date, now=now)):
        return []
    messages = [
        Message(
            _get_text_recipient(index),
            client.chat_id,
            partial(client.send_text, text, is_silent=index > 0),
        )
        for index, text in enumerate(state.texts)
    ]
    if state.audio and get_ist_date(now) == state.edition_date:
        send_audio = partial(client.send_audio, state.audio)
        messages.append(Message(AUDIO_RECIPIENT, client.chat_id, send_audio))
    return messages


def plan_edits(client: TelegramClient, *, state: PostState) -> list[Message[str]]:
    """Each edit's recipient names the revision, so that every correction has its own records."""
    edits = []
    if state.has_new_corrections:
        for index, text in enumerate(state.texts):
            recipient = _get_text_recipient(index)
            if message_id := state.message_ids.get(recipient):
                edit_text = partial(client.edit_text, text, message_id=message_id)
                edit_recipient = f"{recipient}:{state.correction_count}"
                edits.append(Message(edit_recipient, client.chat_id, edit_text))
    audio_message_id = state.message_ids.get(AUDIO_RECIPIENT)
    if state.audio and audio_message_id and state.has_new_audio:
        edit_audio = partial(client.edit_audio, state.audio, message_id=audio_message_id)
        edit_recipient = f"{AUDIO_RECIPIENT}:{state.correction_count}:{state.audio_id}"
        edits.append(Message(edit_recipient, client.chat_id, edit_audio))
    return edits


def _get_text_recipient(message_index: int) -> str:
    return f"text-{message_index + 1}"
