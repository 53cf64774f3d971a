"""Passes league changes from PostgreSQL to this process's WebSocket subscribers."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from fastapi.concurrency import run_in_threadpool
from sqlalchemy.exc import SQLAlchemyError

from firstchai.database.changes import ChangeListener, Topic
from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.memberships import load_member_devices
from firstchai.runtime import Runtime
from firstchai.users.device import Device

# Each signal makes every subscriber fetch the ranking, so changes within this interval share one.
BROADCAST_INTERVAL_SECONDS = 1.0

logger = structlog.get_logger(__name__)


@dataclass(eq=False)
class Subscription:
    league_id: UUID
    device: Device
    is_member: bool = True
    change_event: asyncio.Event = field(default_factory=asyncio.Event)

    async def wait_for_change(self) -> None:
        """Raise LeagueNotFoundError if the change ended the device's membership."""
        await self.change_event.wait()
        self.change_event.clear()
        if not self.is_member:
            raise LeagueNotFoundError


class LeagueBroadcaster:
    def __init__(self, runtime: Runtime, listener: ChangeListener) -> None:
        self._runtime = runtime
        self._subscriptions_by_key: dict[str, set[Subscription]] = {}
        self._pending_subscriptions: set[Subscription] = set()
        self._pending_event = asyncio.Event()
        listener.add_handler(Topic.LEAGUE, self._handle_change)

    @contextmanager
    def subscribe(self, *, league_id: UUID, device: Device) -> Iterator[Subscription]:
        subscription = Subscription(league_id, device)
        subscriptions = self._subscriptions_by_key.setdefault(str(league_id), set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_key[str(league_id)]

    async def broadcast_forever(self) -> None:
        while True:
            await self._pending_event.wait()
            self._pending_event.clear()
            subscriptions, self._pending_subscriptions = self._pending_subscriptions, set()
            try:
                await self._signal_subscriptions(subscriptions)
            except SQLAlchemyError as error:
                logger.warning("league_broadcast_deferred", error_type=type(error).__name__)
                self._mark_pending(subscriptions)
            await asyncio.sleep(BROADCAST_INTERVAL_SECONDS)

    def _handle_change(self, changed_key: str | None) -> None:
        for key in self._subscriptions_by_key if changed_key is None else [changed_key]:
            if subscriptions := self._subscriptions_by_key.get(key):
                self._mark_pending(subscriptions)

    def _mark_pending(self, subscriptions: set[Subscription]) -> None:
        self._pending_subscriptions |= subscriptions
        self._pending_event.set()

    async def _signal_subscriptions(self, subscriptions: set[Subscription]) -> None:
        league_ids = {subscription.league_id for subscription in subscriptions}
        members = await run_in_threadpool(self._load_member_devices, league_ids)
        for subscription in subscriptions:
            member = (subscription.league_id, subscription.device.id_hash)
            subscription.is_member = member in members
            subscription.change_event.set()

    def _load_member_devices(self, league_ids: set[UUID]) -> set[tuple[UUID, bytes]]:
        with self._runtime.begin_transaction() as session:
            return load_member_devices(session, league_ids=league_ids)
