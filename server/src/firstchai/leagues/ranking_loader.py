"""Loads rankings in batches, because every member fetches the ranking after each change."""

import asyncio
from dataclasses import dataclass, field
from uuid import UUID
from weakref import WeakValueDictionary

from fastapi.concurrency import run_in_threadpool

from firstchai.leagues.errors import LeagueNotFoundError
from firstchai.leagues.responses import render_rankings
from firstchai.runtime import Runtime
from firstchai.users.device import Device
from firstchai.users.service import check_device_not_revoked


@dataclass(frozen=True)
class _Batch:
    task: asyncio.Task[dict[Device, str]]
    devices: set[Device] = field(default_factory=set)


class RankingLoader:
    """Runs one query at a time for each league. Requests that arrive meanwhile share the next.

    A request's query therefore starts after the request arrived, so its result is never stale.
    """

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        # A ranking is one statement, so it skips the round trips of BEGIN and COMMIT.
        self._autocommit_engine = runtime.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._waiting_batches: dict[UUID, _Batch] = {}
        self._locks: WeakValueDictionary[UUID, asyncio.Lock] = WeakValueDictionary()

    async def load_ranking(self, *, league_id: UUID, device: Device) -> str:
        """Return a serialised RankingResponse."""
        if league_id not in self._waiting_batches:
            task = asyncio.create_task(self._run_batch(league_id))
            self._waiting_batches[league_id] = _Batch(task)
        batch = self._waiting_batches[league_id]
        batch.devices.add(device)
        rankings = await asyncio.shield(batch.task)
        if device not in rankings:
            await run_in_threadpool(self._check_device, device)
            raise LeagueNotFoundError
        return rankings[device]

    async def _run_batch(self, league_id: UUID) -> dict[Device, str]:
        lock = self._locks.setdefault(league_id, asyncio.Lock())
        async with lock:
            batch = self._waiting_batches.pop(league_id)
            return await run_in_threadpool(self._render_rankings, league_id, batch.devices)

    def _render_rankings(self, league_id: UUID, devices: set[Device]) -> dict[Device, str]:
        now, settings = self._runtime.clock.get_now(), self._runtime.settings
        with self._autocommit_engine.connect() as connection:
            return render_rankings(
                connection, league_id=league_id, devices=devices, now=now, settings=settings
            )

    def _check_device(self, device: Device) -> None:
        with self._runtime.begin_transaction() as session:
            check_device_not_revoked(session, device=device)
