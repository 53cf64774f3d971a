from firstchai.api.schema import Schema
from firstchai.editions.schemas import StoryResponse


class StorySearchResponse(Schema):
    items: list[StoryResponse]
    """Newest first."""
    next_cursor: str | None
    """The cursor parameter for the next page; null on the last page."""
