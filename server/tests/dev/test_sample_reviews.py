from datetime import timedelta

import pytest

from firstchai.editions.enums import SectionId
from firstchai_dev.seeding.reviews import seed_reviews
from tests.clock import TODAY
from tests.factories.editions import create_edition


@pytest.fixture
def editions(runtime, session):
    """Today's edition and the two before it, after seeding twice."""
    editions = [create_edition(session, TODAY - timedelta(days=offset)) for offset in range(3)]
    for _ in range(2):
        seed_reviews(runtime, edition_dates=[edition.id for edition in editions[1:]])
    session.expire_all()
    return editions


def test_only_past_editions_are_reviewed(editions):
    reviewers = [edition.get_section(SectionId.STOCK_MARKET).reviewed_by for edition in editions]

    assert reviewers == [None, "editor@example.com", "editor@example.com"]


def test_only_yesterday_has_a_correction(editions):
    assert [(edition.status, len(edition.corrections)) for edition in editions] == [
        ("published", 0),
        ("corrected", 1),
        ("published", 0),
    ]
