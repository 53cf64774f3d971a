import asyncio
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import exc

from firstchai.database.changes import ChangeListener
from firstchai.leagues import broadcaster as broadcaster_module
from firstchai.leagues.broadcaster import LeagueBroadcaster
from firstchai.users.device import Device

LEAGUE_ID = uuid4()
DEVICE = Device(id_hash=b"hash", nickname="")
MEMBERS = {(LEAGUE_ID, DEVICE.id_hash)}


@pytest.fixture(autouse=True)
def load_member_devices(monkeypatch):
    mock = Mock(return_value=MEMBERS)
    monkeypatch.setattr(broadcaster_module, "load_member_devices", mock)
    monkeypatch.setattr(broadcaster_module, "BROADCAST_INTERVAL_SECONDS", 0)
    return mock


async def broadcast_changes(runtime, changed_keys):
    """Wait for LEAGUE_ID's subscriber, and return whether another league's was also signalled."""
    listener = Mock(ChangeListener)
    broadcaster = LeagueBroadcaster(runtime, listener)
    _, handle_change = listener.add_handler.call_args.args
    task = asyncio.create_task(broadcaster.broadcast_forever())
    with (
        broadcaster.subscribe(league_id=LEAGUE_ID, device=DEVICE) as subscription,
        broadcaster.subscribe(league_id=uuid4(), device=DEVICE) as other_subscription,
    ):
        for key in changed_keys:
            handle_change(key)
        await asyncio.wait_for(subscription.wait_for_change(), timeout=10)
    task.cancel()
    return other_subscription.change_event.is_set()


def test_burst_of_changes_is_coalesced(runtime, load_member_devices):
    asyncio.run(broadcast_changes(runtime, [str(LEAGUE_ID)] * 100))

    assert load_member_devices.call_count == 1


def test_change_does_not_signal_other_leagues(runtime):
    assert asyncio.run(broadcast_changes(runtime, [str(LEAGUE_ID)])) is False


def test_listener_reconnection_signals_every_league(runtime):
    assert asyncio.run(broadcast_changes(runtime, [None])) is True


def test_signal_is_retried_after_a_database_error(runtime, load_member_devices):
    load_member_devices.side_effect = [exc.TimeoutError(), MEMBERS]

    asyncio.run(broadcast_changes(runtime, [str(LEAGUE_ID)]))

    assert load_member_devices.call_count == 2
