from firstchai.delivery.enums import Channel, DeliveryStatus
from firstchai.delivery.models import Delivery
from tests.clock import NOW, TODAY
from tests.pages import get_texts

STATUS_URL = f"/console/editions/{TODAY}/status"


def test_status_page_shows_delivery_counts_and_failures(editor_client, edition, session):
    outcomes = [(DeliveryStatus.SENT, None)] * 3 + [(DeliveryStatus.FAILED, "Undeliverable")] * 2
    session.add_all(
        Delivery(
            edition_id=TODAY,
            channel=Channel.WHATSAPP,
            recipient=str(index),
            status=status,
            error=error,
            attempt_count=1,
            claimed_at=NOW,
        )
        for index, (status, error) in enumerate(outcomes)
    )
    session.commit()

    assert get_texts(editor_client.get(STATUS_URL), "//*[@aria-label='Delivery']/div") == [
        "WhatsApp Sent 3 Not sent 0 Failed 2 Unknown 0 2 × Undeliverable"
    ]


def test_status_page_says_when_nothing_was_sent(editor_client, edition):
    assert get_texts(editor_client.get(STATUS_URL), "//*[@aria-label='Delivery']/p") == [
        "Nothing has been sent for this brief."
    ]
