"""Each transport's settings, narrowed to non-optional values. None means that it is off."""

from dataclasses import dataclass
from pathlib import Path

from pydantic import SecretStr

from firstchai.settings import Settings
from firstchai.users.push_registration import PushPlatform


@dataclass(frozen=True)
class ApnsConfig:
    key_path: Path
    key_id: str
    team_id: str


@dataclass(frozen=True)
class TelegramConfig:
    bot_token: SecretStr
    chat_id: str


@dataclass(frozen=True)
class WhatsAppConfig:
    phone_number_id: str
    access_token: SecretStr
    app_secret: SecretStr
    verify_token: SecretStr


def find_apns_config(settings: Settings) -> ApnsConfig | None:
    if settings.apns_key_path and settings.apns_key_id and settings.apns_team_id:
        return ApnsConfig(settings.apns_key_path, settings.apns_key_id, settings.apns_team_id)
    return None


def is_push_configured(settings: Settings, platform: PushPlatform) -> bool:
    if platform is PushPlatform.IOS:
        return find_apns_config(settings) is not None
    return settings.fcm_service_account_path is not None


def find_telegram_config(settings: Settings) -> TelegramConfig | None:
    if settings.telegram_bot_token and settings.telegram_chat_id:
        return TelegramConfig(settings.telegram_bot_token, settings.telegram_chat_id)
    return None


def find_whatsapp_config(settings: Settings) -> WhatsAppConfig | None:
    """The webhook's secrets are required for sending too: without them STOP would not work."""
    if (
        settings.whatsapp_phone_number_id
        and settings.whatsapp_access_token
        and settings.whatsapp_app_secret
        and settings.whatsapp_verify_token
    ):
        return WhatsAppConfig(
            settings.whatsapp_phone_number_id,
            settings.whatsapp_access_token,
            settings.whatsapp_app_secret,
            settings.whatsapp_verify_token,
        )
    return None
