from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.users.codes import CODE_ALPHABET
from firstchai.users.models import UserKey

INVITE_CODE_LENGTH = 6
MAX_MEMBER_COUNT = 300
MAX_LEAGUES_PER_USER = 10


class League(Model):
    __tablename__ = "leagues"
    __table_args__ = (
        CheckConstraint(f"code ~ '^[{CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}$'", name="code"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]


class Membership(Model):
    """Occupies one slot of its league and one of its user.

    Slots are unique and bounded, so the database enforces both limits without a counter.
    """

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("league_id", "user_id"),
        UniqueConstraint("league_id", "league_slot"),
        UniqueConstraint("user_id", "user_slot"),
        CheckConstraint(f"league_slot BETWEEN 0 AND {MAX_MEMBER_COUNT - 1}", name="league_slot"),
        CheckConstraint(f"user_slot BETWEEN 0 AND {MAX_LEAGUES_PER_USER - 1}", name="user_slot"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    """Increases in join order."""
    league_id: Mapped[UUID] = mapped_column(ForeignKey("leagues.id", ondelete="CASCADE"))
    user_id: Mapped[UserKey]
    league_slot: Mapped[int]
    user_slot: Mapped[int]
    joined_at: Mapped[datetime]
