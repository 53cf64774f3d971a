from datetime import date, datetime

from pydantic import Field

from firstchai.api.schema import Schema
from firstchai.audio.schemas import AudioEpisodeResponse
from firstchai.editions.enums import EditionStatus, Market, MarketIndex, SectionId


class CorrectionResponse(Schema):
    id: str = Field(coerce_numbers_to_str=True)
    story_id: str | None
    note: str
    created_at: datetime


class SourceLinkResponse(Schema):
    name: str
    url: str


class StoryResponse(Schema):
    id: str
    edition_id: date
    section_id: SectionId
    order: int
    headline: str
    summary: str
    takeaway: str
    source_name: str
    source_url: str
    other_sources: list[SourceLinkResponse]
    corrections: list[CorrectionResponse]


class SectionResponse(Schema):
    id: SectionId
    edition_id: date
    order: int
    reviewed_at: datetime | None
    stories: list[StoryResponse]


class MarketCloseResponse(Schema):
    index: MarketIndex
    close: float
    decimal_places: int
    """The precision that the source gives for close."""
    change_pct: float
    as_of: datetime
    trading_date: date
    """The date at the exchange."""
    recent_closes: list[float]
    """Oldest first."""


class MoverResponse(Schema):
    ticker: str
    company_name: str
    market: Market
    change_pct: float
    trading_date: date
    reason: str
    source_name: str | None
    source_url: str | None
    """The article that gives the reason; null when none was reported."""


class EditionResponse(Schema):
    id: date
    published_at: datetime
    status: EditionStatus
    sharpest_story_id: str
    page_url: str
    """The public page. A story's id is its anchor there."""
    sections: list[SectionResponse]
    market_closes: list[MarketCloseResponse]
    """An index that is absent is unavailable."""
    movers: list[MoverResponse]
    market_corrections: list[CorrectionResponse]
    audio_id: str | None
    audio: AudioEpisodeResponse | None
    quiz_id: str | None


class EditionSummaryResponse(Schema):
    id: date
    status: EditionStatus
    headline: str
    """The sharpest story's headline."""
    quiz_id: str | None
    revision: str
    """Changes with each correction, review, episode, quiz or voided question."""
