"""The chapter list that podcast players show, in the MP3's tags and in the feed."""

from dataclasses import dataclass

from firstchai.audio.models import Chapter
from firstchai.editions.enums import SECTION_TITLES, SectionId

GREETING_TITLE = "Good morning"


@dataclass(frozen=True)
class TitledChapter:
    title: str
    start_sec: int
    end_sec: int


def list_titled_chapters(chapters: list[Chapter], *, duration_sec: int) -> list[TitledChapter]:
    """The greeting gets a chapter too, because Apple requires the first one to start at zero."""
    titles = [SECTION_TITLES[SectionId(chapter["section_id"])] for chapter in chapters]
    boundaries = [0, *(chapter["start_sec"] for chapter in chapters), duration_sec]
    return [
        TitledChapter(title, start_sec=boundaries[index], end_sec=boundaries[index + 1])
        for index, title in enumerate([GREETING_TITLE, *titles])
    ]
