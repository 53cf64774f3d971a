"""Plain-text mail over SMTP."""

import asyncio

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from firstchai.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class MailError(Exception):
    """SMTP is not configured, or the server did not accept the message."""


def is_mail_configured(settings: Settings) -> bool:
    return settings.smtp_host is not None and settings.mail_from is not None


def send_mail(settings: Settings, *, recipient: str, subject: str, body: str) -> None:
    """Block until the message is accepted. Call it from a thread without a running event loop."""
    if not is_mail_configured(settings):
        raise MailError("SMTP_HOST and MAIL_FROM are not set")
    connection = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="First Chai",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    message = MessageSchema(
        recipients=[NameEmail(name="", email=recipient)],
        subject=subject,
        body=body,
        subtype=MessageType.plain,
    )
    try:
        asyncio.run(FastMail(connection).send_message(message))
    except (ConnectionErrors, SMTPException) as error:
        raise MailError(f"SMTP delivery through {settings.smtp_host} failed: {error}") from error
