"""Loads a numbered series of sample files that repeats indefinitely."""

import tomllib
from pathlib import Path
from typing import TypeVar

from pydantic import BaseModel, ConfigDict

ROTATION_LENGTH = 8
"""One more than the number of earlier editions that selection refuses to repeat."""


class Sample(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)


SampleT = TypeVar("SampleT", bound=Sample)


def load_rotation(directory_name: str, sample_type: type[SampleT]) -> list[SampleT]:
    directory = Path(__file__).with_name(directory_name)
    paths = (directory / f"day_{index + 1}.toml" for index in range(ROTATION_LENGTH))
    return [sample_type.model_validate(tomllib.loads(path.read_text("utf-8"))) for path in paths]
