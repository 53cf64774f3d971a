"""The six pieces that a week can hold."""

from calendar import SATURDAY, SUNDAY
from dataclasses import dataclass
from datetime import date, timedelta

from sqlalchemy.orm import Session

from firstchai.voices.enums import VoicesCategory
from firstchai.voices.service import list_published_pieces


@dataclass(frozen=True)
class Slot:
    category: VoicesCategory
    opens_on: date


def list_open_slots(session: Session, *, week_of: date, today: date) -> list[Slot]:
    """Return the slots of the week that have opened by today and hold no published piece."""
    essay = VoicesCategory.WEEKEND_ESSAY
    slots = [
        *(Slot(category, week_of) for category in VoicesCategory if category != essay),
        *(Slot(essay, week_of + timedelta(days=weekday)) for weekday in (SATURDAY, SUNDAY)),
    ]
    pieces = list_published_pieces(session, week_of=week_of)
    filled_slots = {Slot(piece.category, piece.slot_date) for piece in pieces}
    return [slot for slot in slots if slot.opens_on <= today and slot not in filled_slots]
