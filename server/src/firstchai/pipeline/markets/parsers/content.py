"""Reads a file's bytes as text or JSON."""

import re
from typing import TypeVar

from pydantic import BaseModel, ValidationError

from firstchai.pipeline.markets.exchange_file import ExchangeFileError

MAX_FILE_BYTES = 4 * 1024 * 1024
HTML_START_PATTERN = re.compile(rb"(\xef\xbb\xbf)?\s*<[!?a-zA-Z]")

Document = TypeVar("Document", bound=BaseModel)


def is_html(content: bytes) -> bool:
    return HTML_START_PATTERN.match(content) is not None


def decode_text(content: bytes) -> str:
    if b"\0" in content:
        raise ExchangeFileError("the file is not UTF-8 text; it may be a workbook, ZIP or UTF-16")
    # An invalid byte in a row that is never read must not reject the file.
    return content.decode("utf-8-sig", errors="replace")


def parse_json(content: bytes, model: type[Document]) -> Document:
    try:
        return model.model_validate_json(decode_text(content))
    except ValidationError as error:
        detail = error.errors()[0]
        if detail["type"] == "json_invalid":
            message = f"the file is truncated or is not JSON: {detail['ctx']['error']}"
        else:
            field_path = ".".join(str(part) for part in detail["loc"]) or "top level"
            message = f"the JSON does not match the format at {field_path}: {detail['msg']}"
        raise ExchangeFileError(message) from error
