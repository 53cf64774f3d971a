from datetime import date

from firstchai.api.schema import Schema
from firstchai.editions.enums import SectionId


class ChapterResponse(Schema):
    section_id: SectionId
    start_sec: int


class StoryOffsetResponse(Schema):
    story_id: str
    start_sec: float


class AudioEpisodeResponse(Schema):
    id: str
    edition_id: date
    url: str
    artwork_url: str
    duration_sec: int
    byte_count: int
    chapters: list[ChapterResponse]
    """The greeting precedes the first chapter."""
    story_offsets: list[StoryOffsetResponse]
