from datetime import date, datetime
from uuid import UUID

from firstchai.api.schema import Schema
from firstchai.voices.enums import VoicesCategory


class VoicesPieceResponse(Schema):
    id: UUID
    week_of: date
    category: VoicesCategory
    title: str
    body: str
    """Markdown without HTML, images, links, tables or code."""
    reading_minutes: int
    source_person: str
    source_outlet: str
    source_url: str
    published_at: datetime


class VoicesWeekResponse(Schema):
    week_of: date
    """The week's Monday."""
    previous_week: date | None
    """The nearest earlier week that has pieces."""
    next_week: date | None
    """The nearest later week that has pieces."""
    pieces: list[VoicesPieceResponse]
    """In category order, with Saturday's essay before Sunday's."""
