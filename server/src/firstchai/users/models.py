from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model

UserKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Model):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    """The public id. The device id is a secret, so only its hash is stored."""
    device_id_hash: Mapped[bytes] = mapped_column(unique=True)
    nickname: Mapped[str]
    created_at: Mapped[datetime]
    recovery_code_hash: Mapped[bytes | None] = mapped_column(unique=True)


class RevokedDevice(Model):
    """A device whose user moved to another. It names no user, so it outlives their deletion."""

    __tablename__ = "revoked_devices"

    device_id_hash: Mapped[bytes] = mapped_column(primary_key=True)
