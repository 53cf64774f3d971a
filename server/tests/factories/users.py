from urllib.parse import quote
from uuid import uuid4

from firstchai.users.device import parse_device_header
from firstchai.users.service import get_or_create_user
from tests.clock import NOW


def create_device_headers(nickname="early_bird"):
    return {"X-Device-Id": f"{uuid4()}; nickname={quote(nickname)}"}


def create_user(session, headers=None):
    device = parse_device_header((headers or create_device_headers())["X-Device-Id"])
    user = get_or_create_user(session, device=device, now=NOW)
    session.commit()
    return user
