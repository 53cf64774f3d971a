"""Sends one notification to every due registration, on both platforms at once."""

import asyncio
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import date, datetime, time
from functools import partial
from uuid import UUID

import httpx2
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from firstchai.delivery.alerts import send_transport_alert
from firstchai.delivery.configuration import find_apns_config
from firstchai.delivery.dispatch import (
    BATCH_SIZE,
    BatchResults,
    Message,
    deliver_batches,
    list_addresses,
)
from firstchai.delivery.enums import Channel, Transport
from firstchai.delivery.http_requests import open_client_rotation
from firstchai.delivery.outcomes import OutcomeKind
from firstchai.delivery.push.apns import ApnsClient
from firstchai.delivery.push.client import Notification, Push, PushClient
from firstchai.delivery.push.fcm import FcmClient
from firstchai.delivery.push.registrations import delete_tokens, disable_tokens
from firstchai.delivery.records import DeliveryScope, build_claimable_filter
from firstchai.runtime import Runtime
from firstchai.users.models import User
from firstchai.users.push_registration import PushPlatform, PushRegistration

TRANSPORT_BY_PLATFORM = {PushPlatform.IOS: Transport.APNS, PushPlatform.ANDROID: Transport.FCM}
# When a batch of at least this size has only invalid tokens, the settings are the likelier fault.
MIN_MISCONFIGURATION_BATCH_SIZE = 10


@dataclass(frozen=True)
class Broadcast:
    edition_date: date
    channel: Channel
    notification: Notification
    build_due_filter: Callable[[datetime], ColumnElement[bool]]
    """Given the current time, matches the registrations that are due. Called for each batch."""
    get_cutoff: Callable[[time], datetime]
    """Given a reader's reminder time, returns when the push service must discard the message."""


def send_broadcast(runtime: Runtime, broadcast: Broadcast) -> None:
    async def send_to_all_platforms() -> None:
        async with open_client_rotation() as http_clients, asyncio.TaskGroup() as task_group:
            for platform, client in create_push_clients(runtime, http_clients).items():
                task_group.create_task(_send_to_platform(runtime, broadcast, platform, client))

    asyncio.run(send_to_all_platforms())


def create_push_clients(
    runtime: Runtime, http_clients: Iterator[httpx2.AsyncClient]
) -> dict[PushPlatform, PushClient]:
    clients: dict[PushPlatform, PushClient] = {}
    if config := find_apns_config(runtime.settings):
        clients[PushPlatform.IOS] = ApnsClient(http_clients, runtime=runtime, config=config)
    if path := runtime.settings.fcm_service_account_path:
        clients[PushPlatform.ANDROID] = FcmClient(
            http_clients, runtime=runtime, service_account_path=path
        )
    return clients


async def _send_to_platform(
    runtime: Runtime, broadcast: Broadcast, platform: PushPlatform, client: PushClient
) -> None:
    transport = TRANSPORT_BY_PLATFORM[platform]
    scope = DeliveryScope(broadcast.edition_date, broadcast.channel, transport)

    def build_message(user_id: UUID, token: str, reminder_time: time) -> Message[str]:
        push = Push(token, broadcast.notification, expires_at=broadcast.get_cutoff(reminder_time))
        return Message(str(user_id), token, partial(client.send_push, push), user_id=user_id)

    def load_page(session: Session, *, after_id: UUID) -> list[Message[str]]:
        now = runtime.clock.get_now()
        rows = session.execute(
            select(User.id, PushRegistration.token, PushRegistration.reminder_time)
            .join_from(PushRegistration, User)
            .where(
                PushRegistration.user_id > after_id,
                PushRegistration.platform == platform,
                PushRegistration.disabled_at.is_(None),
                broadcast.build_due_filter(now),
                build_claimable_filter(scope, recipient_id=PushRegistration.user_id, now=now),
            )
            .order_by(PushRegistration.user_id)
            .limit(BATCH_SIZE)
            # A user deleted before the claim would violate its foreign key and fail the batch.
            .with_for_update(of=User, read=True, key_share=True, skip_locked=True)
        )
        return [build_message(*row) for row in rows]

    async for results in deliver_batches(runtime, scope=scope, load_page=load_page):
        await asyncio.to_thread(_handle_refused_tokens, runtime, transport, results)


def _handle_refused_tokens(
    runtime: Runtime, transport: Transport, results: BatchResults[str]
) -> None:
    unregistered_tokens = list_addresses(results, kind=OutcomeKind.UNREGISTERED)
    invalid_tokens = list_addresses(results, kind=OutcomeKind.SUSPENDED)
    if len(invalid_tokens) == len(results) >= MIN_MISCONFIGURATION_BATCH_SIZE:
        problem = (
            f"{transport} refused all {len(results)} tokens of a batch as invalid. "
            "Check that its environment, topic or project matches the app's build."
        )
        send_transport_alert(runtime, transport=transport, problem=problem)
    elif unregistered_tokens or invalid_tokens:
        with runtime.begin_transaction() as session:
            delete_tokens(session, tokens=unregistered_tokens)
            disable_tokens(session, tokens=invalid_tokens, now=runtime.clock.get_now())
