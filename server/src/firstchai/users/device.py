"""The X-Device-Id header: `<uuid>; nickname=<percent-encoded>`."""

import hashlib
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated
from urllib.parse import unquote
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader

from firstchai.errors import ApiError

DEVICE_HEADER = APIKeyHeader(
    name="X-Device-Id", description="<uuid>; nickname=<percent-encoded>", auto_error=False
)


class InvalidDeviceIdError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "INVALID_DEVICE_ID"
    message = "The X-Device-Id header is missing or does not start with a UUID"


@dataclass(frozen=True)
class Device:
    id_hash: bytes = field(repr=False)
    nickname: str
    """Not validated. It is used only to create the user."""


def parse_device_header(header: str) -> Device:
    device_id, _, parameter = header.partition(";")
    try:
        id_hash = hashlib.sha256(UUID(device_id.strip()).bytes).digest()
    except ValueError:
        raise InvalidDeviceIdError from None
    name, _, value = parameter.partition("=")
    nickname = unquote(value.strip()) if name.strip().lower() == "nickname" else ""
    return Device(id_hash=id_hash, nickname=nickname)


async def get_device(header: Annotated[str | None, Depends(DEVICE_HEADER)]) -> Device:
    return parse_device_header(header or "")


DeviceDependency = Annotated[Device, Depends(get_device)]
