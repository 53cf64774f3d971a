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
    evening_teaser: Mapped[bool]
    updated_at: Mapped[datetime]
