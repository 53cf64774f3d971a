"""The base class and field types of request and response bodies."""

from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


class ErrorResponse(Schema):
    code: str
    message: str


def _validate_storable(text: str) -> str:
    if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
        raise ValueError("must not contain NUL or surrogate code points")
    return text


StorableText = Annotated[str, AfterValidator(_validate_storable)]
"""A string that a PostgreSQL text column accepts."""
