"""Delivery counts for the editor console."""

from collections import Counter
from dataclasses import dataclass
from datetime import date

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from firstchai.delivery.enums import CHANNEL_TITLES, Channel, DeliveryStatus
from firstchai.delivery.models import Delivery


@dataclass(frozen=True)
class DeliverySummary:
    channel: Channel
    title: str
    sent_count: int
    deferred_count: int
    failed_count: int
    unknown_count: int
    error_counts: dict[str, int]
    """The number of records with each error, most frequent first."""


def summarise_deliveries(session: Session, *, edition_date: date) -> list[DeliverySummary]:
    """Return a summary of each channel that has records, in display order."""
    rows = session.execute(
        select(Delivery.channel, Delivery.status, Delivery.error, func.count())
        .where(Delivery.edition_id == edition_date)
        .group_by(Delivery.channel, Delivery.status, Delivery.error)
        .order_by(Delivery.error)
    )
    status_counts = {channel: Counter[DeliveryStatus]() for channel in Channel}
    error_counts = {channel: Counter[str]() for channel in Channel}
    for channel, status, error, record_count in rows:
        status_counts[channel][status] += record_count
        if error:
            error_counts[channel][error] += record_count
    return [
        DeliverySummary(
            channel=channel,
            title=CHANNEL_TITLES[channel],
            sent_count=counts[DeliveryStatus.SENT],
            deferred_count=counts[DeliveryStatus.DEFERRED],
            failed_count=counts[DeliveryStatus.FAILED],
            unknown_count=counts[DeliveryStatus.UNKNOWN],
            error_counts=dict(error_counts[channel].most_common()),
        )
        for channel, counts in status_counts.items()
        if counts
    ]
