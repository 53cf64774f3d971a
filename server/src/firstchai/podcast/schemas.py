"""The JSON chapters format of the podcast namespace."""

from firstchai.api.schema import Schema


class PodcastChapterResponse(Schema):
    start_time: int
    end_time: int
    title: str


class PodcastChaptersResponse(Schema):
    version: str = "1.2.0"
    chapters: list[PodcastChapterResponse]
