"""Posts each edition to the Telegram channel, and keeps the post in step with corrections."""

import asyncio
from datetime import date

from firstchai.database.locks import try_advisory_lock
from firstchai.delivery.configuration import TelegramConfig, find_telegram_config
from firstchai.delivery.dispatch import Message, deliver_batch
from firstchai.delivery.enums import Channel, DeliveryStatus, Transport
from firstchai.delivery.http_requests import create_http_client
from firstchai.delivery.models import Delivery
from firstchai.delivery.records import DeliveryScope
from firstchai.delivery.telegram.client import TelegramClient
from firstchai.delivery.telegram.planning import plan_edits, plan_new_messages
from firstchai.delivery.telegram.state import (
    list_outdated_edition_dates,
    mark_post_synced,
    prepare_post,
    release_unknown_edits,
)
from firstchai.runtime import Runtime


def sync_telegram_posts(runtime: Runtime) -> None:
    config = find_telegram_config(runtime.settings)
    if config is None:
        return
    # Claims alone prevent duplicates. The lock keeps messages and edits in order.
    with try_advisory_lock(runtime.engine, "telegram-posts") as is_acquired:
        if is_acquired:
            asyncio.run(_sync_outdated_posts(runtime, config))


async def _sync_outdated_posts(runtime: Runtime, config: TelegramConfig) -> None:
    with runtime.begin_transaction() as session:
        edition_dates = list_outdated_edition_dates(session, now=runtime.clock.get_now())
    async with create_http_client() as http_client:
        base_url = runtime.settings.telegram_base_url
        client = TelegramClient(http_client, base_url=base_url, config=config)
        for edition_date in edition_dates:
            await _sync_post(runtime, client, edition_date)


async def _sync_post(runtime: Runtime, client: TelegramClient, edition_date: date) -> None:
    """Return at the first request that needs a retry, which leaves the post outdated."""
    now = runtime.clock.get_now()
    with runtime.begin_snapshot() as session:
        release_unknown_edits(session, edition_date=edition_date, now=now)
        state = prepare_post(session, edition_date=edition_date, settings=runtime.settings)

    # New messages go first, so that a story is never edited out before it is posted again.
    post_scope = DeliveryScope(edition_date, Channel.TELEGRAM, Transport.TELEGRAM)
    for message in plan_new_messages(client, state=state, now=now):
        if await _deliver_message(runtime, post_scope, message) is DeliveryStatus.DEFERRED:
            return

    edit_scope = DeliveryScope(edition_date, Channel.TELEGRAM_EDIT, Transport.TELEGRAM)
    for edit in plan_edits(client, state=state):
        status = await _deliver_message(runtime, edit_scope, edit)
        if status in (DeliveryStatus.DEFERRED, DeliveryStatus.UNKNOWN):
            return

    with runtime.begin_transaction() as session:
        mark_post_synced(session, state=state)


async def _deliver_message(
    runtime: Runtime, scope: DeliveryScope, message: Message[str]
) -> DeliveryStatus:
    """Return the message's status, from this attempt or an earlier one."""
    await deliver_batch(runtime, scope=scope, load_messages=lambda _: [message])
    with runtime.begin_transaction() as session:
        delivery = session.get(Delivery, (scope.edition_date, scope.channel, message.recipient))
    return delivery.status if delivery else DeliveryStatus.DEFERRED
