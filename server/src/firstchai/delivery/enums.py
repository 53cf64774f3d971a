from enum import StrEnum


class Channel(StrEnum):
    """What a recipient gets once per edition. Declared in display order."""

    MORNING_PUSH = "morning_push"
    EVENING_TEASER = "evening_teaser"
    TELEGRAM = "telegram"
    TELEGRAM_EDIT = "telegram_edit"
    WHATSAPP = "whatsapp"


class Transport(StrEnum):
    APNS = "APNs"
    FCM = "FCM"
    TELEGRAM = "Telegram"
    WHATSAPP = "WhatsApp"


class DeliveryStatus(StrEnum):
    SENT = "sent"
    DEFERRED = "deferred"
    """Certainly not sent, and retried from retry_at until the channel's cut-off."""
    FAILED = "failed"
    UNKNOWN = "unknown"
    """Possibly sent, and therefore never retried."""


CHANNEL_TITLES = {
    Channel.MORNING_PUSH: "Morning reminder",
    Channel.EVENING_TEASER: "Evening teaser",
    Channel.TELEGRAM: "Telegram",
    Channel.TELEGRAM_EDIT: "Telegram corrections",
    Channel.WHATSAPP: "WhatsApp",
}
