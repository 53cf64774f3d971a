from sqlalchemy import select

from firstchai.delivery.models import WhatsAppSubscriber
from tests.clock import NOW

PHONE_NUMBER = "12025550142"


def _format_timestamp(offset_seconds):
    return str(int(NOW.timestamp()) + offset_seconds)


def build_text_event(text, offset_seconds=0, sender=None):
    message = {
        "id": "wamid.incoming",
        "timestamp": _format_timestamp(offset_seconds),
        "type": "text",
        "text": {"body": text},
    }
    return {"messages": [message | (sender or {"from": PHONE_NUMBER})]}


def build_failure_event(message_id, error_code):
    status = {
        "id": message_id,
        "status": "failed",
        "timestamp": _format_timestamp(0),
        "recipient_id": PHONE_NUMBER,
        "errors": [{"code": error_code}],
    }
    return {"statuses": [status]}


def list_subscribed_numbers(session):
    return list(session.scalars(select(WhatsAppSubscriber.phone_number)))
