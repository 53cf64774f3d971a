"""An SMTP server that records messages instead of relaying them."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from anyio.from_thread import start_blocking_portal


@dataclass(frozen=True)
class ReceivedMail:
    recipients: list[str]
    subject: str
    body: str


class SmtpStandIn:
    def __init__(self) -> None:
        self.messages: list[ReceivedMail] = []

    @contextmanager
    def serve_in_background(self) -> Iterator[dict[str, str | int]]:
        """Yield the settings that send mail to this server."""
        with start_blocking_portal() as portal:
            server = portal.call(self._start_server)
            with portal.wrap_async_context_manager(server):
                yield {
                    "smtp_host": "127.0.0.1",
                    "smtp_port": server.sockets[0].getsockname()[1],
                    "smtp_security": "none",
                    "smtp_username": "",
                    "mail_from": "brief@example.com",
                    "alert_email": "alerts@example.com",
                }

    async def _start_server(self) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", 0
        )

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        """aiosmtpd finds this hook by its name."""
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(["plain"])
        lines = body.get_content().splitlines() if body else []
        self.messages.append(
            ReceivedMail(envelope.rcpt_tos, str(message["Subject"]), "\n".join(lines))
        )
        return "250 OK"
