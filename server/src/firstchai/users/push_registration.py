from datetime import datetime, time
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.users.models import UserKey


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushRegistration(Model):
    __tablename__ = "push_registrations"

    user_id: Mapped[UserKey] = mapped_column(primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]
    reminder_time: Mapped[time]
    """In IST."""
    reminder_set_at: Mapped[datetime]
    """When reminder_time took its value. A reminder that was already past then is not sent."""
    evening_teaser: Mapped[bool]
    teaser_set_at: Mapped[datetime]
    disabled_at: Mapped[datetime | None]
    """When the push service rejected the token as invalid."""
