from datetime import timedelta

import pytest

from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import Section
from firstchai.pipeline.selection.repeats import load_covered_stories, remove_repeats
from tests.clock import TODAY, YESTERDAY
from tests.factories.editions import build_story, create_edition
from tests.factories.feeds import build_report

SOURCE_URL = "https://example.com/recall"
OTHER_URL = "https://wire.example.com/recall"
REPEAT = build_report("Brake fault leads Narmada Motors to recall scooters")


def create_recall_edition(session, edition_date=YESTERDAY, **overrides):
    story = build_story(
        edition_date,
        1,
        headline="Narmada Motors recalls scooters over a brake fault",
        summary="Owners will get a free repair.",
        source_url=SOURCE_URL,
        source_text="Narmada Motors orders scooter recall\nThe brake repair will cost ₹85 crore.",
        other_sources=[{"name": "Bazaar Wire", "url": OTHER_URL}],
    )
    sections = [Section(id=SectionId.PRODUCT_BUSINESS, order=0, stories=[story])]
    create_edition(session, edition_date, sections=sections, **overrides)


def filter_event(session, *articles):
    return remove_repeats([articles], load_covered_stories(session, edition_date=TODAY))


@pytest.mark.parametrize(
    "article",
    [
        pytest.param(REPEAT, id="reworded"),
        pytest.param(build_report("Narmada Motors recalled scooters on Wednesday"), id="weekday"),
        pytest.param(build_report("A ₹5 crore question", url=f"{SOURCE_URL}/amp"), id="source_url"),
        pytest.param(build_report("A ₹5 crore question", url=OTHER_URL), id="other_source_url"),
        pytest.param(
            build_report("Narmada Motors scooter recall to cost Rs 85 cr"), id="known_figure"
        ),
        pytest.param(
            build_report("Narmada Motors recalls 4% of scooters", age_hours=30),
            id="older_than_the_edition",
        ),
    ],
)
def test_covered_event_without_a_new_fact_is_removed(session, article):
    create_recall_edition(session)

    assert filter_event(session, article) == []


@pytest.mark.parametrize(
    "title",
    [
        "Narmada Motors scooter recall to cost ₹240 crore",
        "Narmada Motors blames Tapti Steel for scooter brake fault",
    ],
)
def test_only_the_report_with_a_new_figure_or_name_is_kept(session, title):
    create_recall_edition(session)
    follow_up = build_report(title)

    assert filter_event(session, REPEAT, follow_up) == [[follow_up]]


def test_other_event_at_the_same_company_is_kept(session):
    create_recall_edition(session)
    article = build_report("Narmada Motors opens a battery plant")

    assert filter_event(session, article) == [[article]]


@pytest.mark.parametrize(("later_edition_count", "expected"), [(6, []), (7, [[REPEAT]])])
def test_only_the_last_7_editions_count(session, later_edition_count, expected):
    create_recall_edition(session, TODAY - timedelta(days=10))
    for index in range(later_edition_count):
        create_edition(session, YESTERDAY - timedelta(days=index))

    assert filter_event(session, REPEAT) == expected


@pytest.mark.parametrize("edition_date", [TODAY, TODAY + timedelta(days=1)])
def test_edition_from_edition_date_onward_does_not_count(session, edition_date):
    create_recall_edition(session, edition_date)

    assert filter_event(session, REPEAT) == [[REPEAT]]


def test_draft_edition_does_not_count(session):
    create_recall_edition(session, status=EditionStatus.DRAFT, published_at=None)

    assert filter_event(session, REPEAT) == [[REPEAT]]
