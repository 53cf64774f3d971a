"""Change notifications between processes, over PostgreSQL LISTEN/NOTIFY."""

import asyncio
from collections import defaultdict
from collections.abc import Callable
from enum import StrEnum

import psycopg
import structlog
from psycopg import sql
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstchai.database.engine import CONNECT_TIMEOUT_SECONDS, replace_driver

RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger(__name__)

ChangeHandler = Callable[[str | None], None]
"""Receives the changed key, or None when notifications may have been missed."""


class Topic(StrEnum):
    CONTENT = "content_changes"
    """Any change to a published edition, episode, quiz or Voices piece."""
    LEAGUE = "league_changes"
    """A change to a league or its ranking. The key is the league id."""


def notify_change(session: Session, topic: Topic, key: str = "") -> None:
    """Notify every API process when the session's transaction commits."""
    session.execute(select(func.pg_notify(topic.value, key)))


class ChangeListener:
    """Calls handlers on the event loop. Data may be cached only while is_connected is true."""

    def __init__(self, database_url: str) -> None:
        self.is_connected = False
        self._connection_url = replace_driver(database_url, "postgresql")
        self._handlers: dict[str, list[ChangeHandler]] = defaultdict(list)

    def add_handler(self, topic: Topic, handler: ChangeHandler) -> None:
        self._handlers[topic].append(handler)

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("change_listener_disconnected", error=str(error))
            finally:
                self._set_connected(False)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        # TCP keepalives detect a connection that died without being closed.
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=5,
            keepalives_interval=1,
            keepalives_count=3,
        ) as connection:
            for topic in Topic:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(topic)))
            self._set_connected(True)
            async for notification in connection.notifies():
                self._call_handlers(notification.channel, notification.payload)

    def _set_connected(self, is_connected: bool) -> None:
        if is_connected != self.is_connected:
            self.is_connected = is_connected
            for topic in Topic:
                self._call_handlers(topic, None)

    def _call_handlers(self, channel: str, key: str | None) -> None:
        for handler in self._handlers[channel]:
            handler(key)
