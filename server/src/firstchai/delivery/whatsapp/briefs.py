"""The morning template message, with the top headlines and a link."""

import asyncio
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from firstchai.clock import get_ist_date
from firstchai.database.locks import try_advisory_lock
from firstchai.delivery.configuration import WhatsAppConfig, find_whatsapp_config
from firstchai.delivery.cutoffs import is_before_morning_cutoff
from firstchai.delivery.dispatch import BATCH_SIZE, Message, deliver_batches
from firstchai.delivery.enums import Channel, Transport
from firstchai.delivery.http_requests import create_http_client
from firstchai.delivery.models import WhatsAppSubscriber
from firstchai.delivery.records import DeliveryScope, build_claimable_filter
from firstchai.delivery.whatsapp.client import WhatsAppClient
from firstchai.delivery.whatsapp.identifiers import Contact
from firstchai.delivery.whatsapp.subscriptions import (
    apply_refusal,
    delete_expired_opt_outs,
    get_contact,
)
from firstchai.editions.models import Edition
from firstchai.editions.service import find_published_edition
from firstchai.public_urls import get_edition_page_url
from firstchai.runtime import Runtime
from firstchai.settings import Settings

HEADLINE_COUNT = 3
# The template has a fixed number of parameters, and none may be empty.
FALLBACK_HEADLINE = "More in today's brief"


def send_whatsapp_briefs(runtime: Runtime) -> None:
    config = find_whatsapp_config(runtime.settings)
    if config is None:
        return
    now = runtime.clock.get_now()
    today = get_ist_date(now)
    with runtime.begin_transaction() as session:
        delete_expired_opt_outs(session, now=now)
        if not is_before_morning_cutoff(today, now=now):
            return
        edition = find_published_edition(session, edition_date=today)
    if edition is None:
        return
    # Claims alone prevent duplicates. The lock keeps all workers within one rate limit.
    with try_advisory_lock(runtime.engine, "whatsapp-briefs") as is_acquired:
        if is_acquired:
            asyncio.run(_send_to_subscribers(runtime, config, edition))


async def _send_to_subscribers(runtime: Runtime, config: WhatsAppConfig, edition: Edition) -> None:
    scope = DeliveryScope(edition.id, Channel.WHATSAPP, Transport.WHATSAPP)
    parameters = _build_template_parameters(edition, settings=runtime.settings)
    async with create_http_client() as http_client:
        client = WhatsAppClient(http_client, settings=runtime.settings, config=config)

        def load_page(session: Session, *, after_id: UUID) -> list[Message[Contact]]:
            now = runtime.clock.get_now()
            contacts = _load_due_contacts(session, scope=scope, after_id=after_id, now=now)
            return [
                Message(recipient, contact, partial(client.send_template, contact, parameters))
                for recipient, contact in contacts.items()
            ]

        async for results in deliver_batches(runtime, scope=scope, load_page=load_page):
            now = runtime.clock.get_now()
            for message, outcome in results:
                apply_refusal(runtime, contact=message.address, kind=outcome.kind, refused_at=now)


def _load_due_contacts(
    session: Session, *, scope: DeliveryScope, after_id: UUID, now: datetime
) -> dict[str, Contact]:
    if not is_before_morning_cutoff(scope.edition_date, now=now):
        return {}
    subscribers = session.scalars(
        select(WhatsAppSubscriber)
        .where(
            WhatsAppSubscriber.id > after_id,
            (WhatsAppSubscriber.suspended_until > now).is_not(True),
            build_claimable_filter(scope, recipient_id=WhatsAppSubscriber.id, now=now),
        )
        .order_by(WhatsAppSubscriber.id)
        .limit(BATCH_SIZE)
    )
    return {str(subscriber.id): get_contact(subscriber) for subscriber in subscribers}


def _build_template_parameters(edition: Edition, *, settings: Settings) -> list[str]:
    sharpest_story = edition.get_sharpest_story()
    other_lead_stories = [
        section.stories[0]
        for section in edition.sections
        if section.stories and section.id != sharpest_story.section_id
    ]
    ranked_stories = dict.fromkeys([sharpest_story, *other_lead_stories, *edition.list_stories()])
    headlines = [story.headline for story in ranked_stories] + [FALLBACK_HEADLINE] * HEADLINE_COUNT
    page_url = get_edition_page_url(settings, edition.id)
    return [f"{edition.id:%A, %-d %B}", *headlines[:HEADLINE_COUNT], page_url]
