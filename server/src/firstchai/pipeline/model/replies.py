"""The base class of structured replies, and the JSON schema that a server gets for one."""

import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, JsonValue


def _normalise_line(text: str) -> str:
    line = " ".join(text.split())
    if not line:
        raise ValueError("text is blank")
    if any(unicodedata.category(character) == "Cc" for character in line):
        raise ValueError("text contains a control character")
    return line


Line = Annotated[str, AfterValidator(_normalise_line)]
"""One line of text. It has no max_length: a server enforces one by ending the text mid-word."""


class Reply(BaseModel):
    """A model generates the fields in order, so declare evidence before a verdict."""

    model_config = ConfigDict(frozen=True, json_schema_extra={"additionalProperties": False})


def build_inlined_schema(reply_type: type[Reply]) -> JsonValue:
    """Return the JSON schema without $ref, which llama.cpp does not resolve when nested."""
    schema = reply_type.model_json_schema(ref_template="{model}")
    definitions = schema.pop("$defs", {})

    def inline_references(node: JsonValue) -> JsonValue:
        match node:
            case {"$ref": name}:
                return inline_references(definitions[name])
            case dict():
                return {key: inline_references(value) for key, value in node.items()}
            case list():
                return [inline_references(item) for item in node]
        return node

    return inline_references(schema)
