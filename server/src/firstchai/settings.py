"""Configuration, read from the environment. docs/configuration.md describes each variable."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, HttpUrl, PositiveFloat, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def _validate_http_url(url: str) -> str:
    return str(HttpUrl(url)).rstrip("/")


def _validate_database_url(url: str) -> str:
    if not url.startswith(("postgresql://", "postgres://", "postgresql+psycopg://")):
        raise ValueError("must start with postgresql://")
    return url


def _validate_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


Url = Annotated[str, AfterValidator(_validate_http_url)]


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: Annotated[str, AfterValidator(_validate_database_url)]
    secret_key: Annotated[SecretStr, AfterValidator(_validate_secret_strength)]
    public_base_url: Url
    media_directory: Path = Path("media")
    celery_broker_url: str | None = None

    llm_base_url: Url | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: PositiveFloat = 180
    speech_base_url: Url | None = None
    speech_voice: Literal["female", "male"] = "female"

    feed_catalogue_path: Path | None = None
    source_user_agent: str = "FirstChai/1.0 (morning news brief)"
    nse_base_url: Url = "https://nsearchives.nseindia.com"
    bse_base_url: Url = "https://www.bseindia.com"
    cboe_base_url: Url = "https://cdn.cboe.com"
    nasdaq_base_url: Url = "https://api.nasdaq.com"

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr | None = None
    alert_email: EmailStr | None = None

    apns_base_url: Url = "https://api.push.apple.com"
    apns_key_path: Path | None = None
    apns_key_id: str | None = None
    apns_team_id: str | None = None
    apns_topic: str = "com.firstchai.app"
    fcm_base_url: Url = "https://fcm.googleapis.com"
    fcm_service_account_path: Path | None = None

    telegram_base_url: Url = "https://api.telegram.org"
    telegram_bot_token: SecretStr | None = None
    telegram_chat_id: str | None = None
    telegram_channel_url: Url | None = None

    whatsapp_base_url: Url = "https://graph.facebook.com"
    whatsapp_api_version: str = "v26.0"
    whatsapp_access_token: SecretStr | None = None
    whatsapp_app_secret: SecretStr | None = None
    whatsapp_verify_token: SecretStr | None = None
    whatsapp_phone_number_id: str | None = None
    whatsapp_phone_number: str | None = None
    whatsapp_template_name: str = "morning_brief"

    podcast_owner_email: EmailStr | None = None
    podcast_apple_url: Url | None = None
    podcast_spotify_url: Url | None = None
    podcast_youtube_url: Url | None = None
