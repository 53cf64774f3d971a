import pytest

from firstchai.editions.enums import EditionStatus
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.edition.publication import publish_edition
from tests.clock import NOW, TODAY, YESTERDAY, wait_until
from tests.factories.editions import create_edition


def test_publishing_sets_the_status_and_time(session):
    edition = create_edition(session, status=EditionStatus.DRAFT, published_at=None)

    publish_edition(session, edition_date=TODAY, now=NOW)

    assert (edition.status, edition.published_at) == (EditionStatus.PUBLISHED, NOW)


def test_publishing_replaces_the_cached_latest_edition(session, start_client):
    create_edition(session, YESTERDAY)
    create_edition(session, status=EditionStatus.DRAFT)
    with start_client() as client:
        assert client.get("/editions/latest").json()["id"] == "2027-01-07"

        publish_edition(session, edition_date=TODAY, now=NOW)
        session.commit()

        wait_until(lambda: client.get("/editions/latest").json()["id"] == "2027-01-08")


@pytest.mark.parametrize("status", [EditionStatus.PUBLISHED, EditionStatus.CORRECTED])
def test_publishing_again_changes_nothing(session, status):
    edition = create_edition(session, status=status)
    published_at = edition.published_at

    publish_edition(session, edition_date=TODAY, now=NOW)

    assert (edition.status, edition.published_at) == (status, published_at)


def test_draft_with_one_story_in_a_news_section_is_refused(session):
    create_edition(session, stories_per_section=1, status=EditionStatus.DRAFT)

    with pytest.raises(EditionBuildError, match="AI & Tech has 1 and Product & Business has 1"):
        publish_edition(session, edition_date=TODAY, now=NOW)


def test_missing_draft_is_refused(session):
    with pytest.raises(EditionBuildError, match="there is no draft for 2027-01-08"):
        publish_edition(session, edition_date=TODAY, now=NOW)
