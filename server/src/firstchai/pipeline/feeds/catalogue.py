"""The list of feeds. catalogue.toml is the default, and describes the format."""

import tomllib
from collections import Counter
from pathlib import Path
from typing import Annotated, Self
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    HttpUrl,
    ValidationError,
    model_validator,
)

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Region
from firstchai.settings import Settings
from firstchai.voices.enums import VoicesCategory

DEFAULT_CATALOGUE_PATH = Path(__file__).with_name("catalogue.toml")


class CatalogueError(Exception):
    """The catalogue is unreadable or invalid. The message names the file and the cause."""


class Feed(BaseModel):
    model_config = ConfigDict(
        extra="forbid", frozen=True, str_strip_whitespace=True, str_min_length=1
    )

    name: str
    url: Annotated[str, AfterValidator(lambda url: str(HttpUrl(url)))]
    timezone: ZoneInfo = ZoneInfo("Asia/Kolkata")


class NewsFeed(Feed):
    publisher: str
    section: SectionId | None = None
    region: Region = Region.INDIA


class VoicesFeed(Feed):
    category: VoicesCategory


class Catalogue(BaseModel):
    model_config = ConfigDict(extra="forbid")

    news: list[NewsFeed] = []
    voices: list[VoicesFeed] = []

    def list_feeds(self) -> list[Feed]:
        return [*self.news, *self.voices]

    @model_validator(mode="after")
    def _validate_feed_names(self) -> Self:
        name_counts = Counter(feed.name for feed in self.list_feeds())
        if not name_counts:
            raise ValueError("there is no [[news]] or [[voices]] entry")
        name, count = name_counts.most_common(1)[0]
        if count > 1:
            raise ValueError(f"name {name!r} is used by {count} feeds")
        return self


def load_catalogue(settings: Settings) -> Catalogue:
    path = settings.feed_catalogue_path or DEFAULT_CATALOGUE_PATH
    try:
        return Catalogue.model_validate(tomllib.loads(path.read_text(encoding="utf-8-sig")))
    except ValidationError as error:
        raise CatalogueError(f"invalid feed catalogue {path}: {_format_errors(error)}") from error
    except (OSError, UnicodeDecodeError, tomllib.TOMLDecodeError) as error:
        raise CatalogueError(f"cannot read feed catalogue {path}: {error}") from error


def _format_errors(error: ValidationError) -> str:
    messages = []
    for item in error.errors():
        location = " ".join(
            f"entry {part + 1}" if isinstance(part, int) else part for part in item["loc"]
        )
        message = item["msg"].removeprefix("Value error, ")
        messages.append(f"{location}: {message}" if location else message)
    return "; ".join(messages)
