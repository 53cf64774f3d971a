"""Claims, sends and records messages, for every channel."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator, Awaitable, Callable, Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from functools import partial
from typing import Generic, Protocol, TypeVar
from uuid import UUID

import structlog
from sqlalchemy.orm import Session

from firstchai.delivery.outcomes import Outcome, OutcomeKind
from firstchai.delivery.pauses import is_transport_paused, pause_transport
from firstchai.delivery.records import Claim, DeliveryScope, claim_deliveries, record_outcomes
from firstchai.runtime import Runtime

# A killed worker leaves at most one batch with an unknown outcome.
BATCH_SIZE = 200
# Also the most streams that httpx2 opens on one HTTP/2 connection.
MAX_CONCURRENT_REQUESTS = 100
# A slow service then cannot occupy a worker that other channels need. The next run continues.
MAX_RUN_DURATION = timedelta(minutes=1)

AddressT = TypeVar("AddressT")

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class Message(Generic[AddressT]):
    recipient: str
    """The key of the delivery record."""
    address: AddressT = field(repr=False)
    send: Callable[[], Awaitable[Outcome]] = field(repr=False)
    user_id: UUID | None = None


BatchResults = list[tuple[Message[AddressT], Outcome]]


class PageLoader(Protocol[AddressT]):
    def __call__(self, session: Session, /, *, after_id: UUID) -> list[Message[AddressT]]:
        """Return up to BATCH_SIZE due messages, ordered by recipient id."""


async def deliver_batches(
    runtime: Runtime, *, scope: DeliveryScope, load_page: PageLoader[AddressT]
) -> AsyncIterator[BatchResults[AddressT]]:
    """Deliver every due message, and yield the results of each batch."""
    deadline = runtime.clock.get_now() + MAX_RUN_DURATION
    after_id = UUID(int=0)
    while runtime.clock.get_now() < deadline:
        results = await deliver_batch(
            runtime, scope=scope, load_messages=partial(load_page, after_id=after_id)
        )
        if not results:
            return
        yield results
        after_id = UUID(max(message.recipient for message, _ in results))


async def deliver_batch(
    runtime: Runtime,
    *,
    scope: DeliveryScope,
    load_messages: Callable[[Session], list[Message[AddressT]]],
) -> BatchResults[AddressT]:
    """Send the loaded messages that this call can claim, unless the transport is paused."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        if is_transport_paused(session, transport=scope.transport, now=now):
            return []
        messages = {message.recipient: message for message in load_messages(session)}
        user_ids = {recipient: message.user_id for recipient, message in messages.items()}
        claims = claim_deliveries(session, scope=scope, user_ids_by_recipient=user_ids, now=now)
    if not claims:
        return []

    outcomes = await _send_concurrently({claim: messages[claim.recipient] for claim in claims})

    with runtime.begin_transaction() as session:
        record_outcomes(session, scope=scope, outcomes=outcomes, now=runtime.clock.get_now())
    counts = Counter(outcome.kind.name.lower() for outcome in outcomes.values())
    logger.info("batch_delivered", channel=scope.channel, transport=scope.transport, **counts)
    for outcome in {outcome for outcome in outcomes.values() if outcome.pauses_transport}:
        # A separate thread, because send_mail starts its own event loop.
        await asyncio.to_thread(
            pause_transport, runtime, transport=scope.transport, outcome=outcome
        )
    return [(messages[claim.recipient], outcome) for claim, outcome in outcomes.items()]


def list_addresses(results: BatchResults[AddressT], *, kind: OutcomeKind) -> list[AddressT]:
    return [message.address for message, outcome in results if outcome.kind is kind]


async def _send_concurrently(messages: Mapping[Claim, Message[AddressT]]) -> dict[Claim, Outcome]:
    """After an outcome that pauses the transport, the unsent messages share that outcome."""
    outcomes: dict[Claim, Outcome] = {}
    pausing_outcome: Outcome | None = None
    unsent_messages = iter(messages.items())

    async def drain_messages() -> None:
        nonlocal pausing_outcome
        for claim, message in unsent_messages:
            outcome = outcomes[claim] = pausing_outcome or await _send_message(message)
            if outcome.pauses_transport:
                pausing_outcome = outcome

    await asyncio.gather(*(drain_messages() for _ in range(MAX_CONCURRENT_REQUESTS)))
    return outcomes


async def _send_message(message: Message[AddressT]) -> Outcome:
    try:
        return await message.send()
    except Exception as error:
        # One message must not abort its batch. The exception's text can hold a token or a number.
        logger.error("message_send_raised", error_type=type(error).__name__)
        return Outcome(OutcomeKind.UNKNOWN, error=type(error).__name__)
