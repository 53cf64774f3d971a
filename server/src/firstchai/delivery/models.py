from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.delivery.enums import Channel, DeliveryStatus, Transport
from firstchai.editions.models import EditionKey


class Delivery(Model):
    __tablename__ = "deliveries"
    __table_args__ = (Index(None, "message_id", postgresql_where="message_id IS NOT NULL"),)

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    channel: Mapped[Channel] = mapped_column(primary_key=True)
    recipient: Mapped[str] = mapped_column(primary_key=True)
    """A user id, a subscriber id or the name of a Telegram message; never a token or a number."""
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[DeliveryStatus]
    error: Mapped[str | None]
    message_id: Mapped[str | None]
    attempt_count: Mapped[int]
    claimed_at: Mapped[datetime]
    retry_at: Mapped[datetime | None]
    """Set only while the status is DEFERRED."""


class TransportState(Model):
    __tablename__ = "transport_states"

    transport: Mapped[Transport] = mapped_column(primary_key=True)
    paused_until: Mapped[datetime | None]
    last_alert_date: Mapped[date | None]


class TelegramPost(Model):
    __tablename__ = "telegram_posts"

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    layout: Mapped[list[list[str]]] = mapped_column(JSONB)
    """The block ids of each text message."""
    correction_count: Mapped[int | None]
    """With audio_id, the edition's state at the last complete sync. Null before the first."""
    audio_id: Mapped[str | None]


class WhatsAppSubscriber(Model):
    __tablename__ = "whatsapp_subscribers"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    phone_number: Mapped[str | None] = mapped_column(unique=True)
    scoped_user_id: Mapped[str | None] = mapped_column(unique=True)
    subscribed_at: Mapped[datetime]
    suspended_until: Mapped[datetime | None]


class WhatsAppOptOut(Model):
    """Outlives a subscriber for as long as Meta can redeliver an earlier START."""

    __tablename__ = "whatsapp_opt_outs"

    identifier_hash: Mapped[str] = mapped_column(primary_key=True)
    subscriber_id: Mapped[UUID | None]
    """Reused by a later START, so that the day's delivery record still applies."""
    stopped_at: Mapped[datetime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
