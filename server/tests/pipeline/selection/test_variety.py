import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.selection.variety import order_for_variety
from tests.factories.feeds import build_report

TITLES = [
    "Kaveri Foods buys a dairy",
    "Tapti Steel closes a mill",
    "Lipi Labs hires a chief scientist",
    "Nordwind opens a factory in Germany",
]
PUBLISHERS = ["Ledger", "Wire", "Herald", "Post"]


def compute_order(titles=TITLES, publishers=PUBLISHERS, section_id=SectionId.AI_TECH):
    candidates = [
        Candidate(build_report(title, source_name=publisher))
        for title, publisher in zip(titles, publishers, strict=True)
    ]
    return [candidates.index(item) for item in order_for_variety(candidates, section_id=section_id)]


@pytest.mark.parametrize("publishers", [PUBLISHERS, ["Ledger"] * 4])
def test_rank_order_is_kept_when_variety_cannot_improve(publishers):
    assert compute_order(publishers=publishers) == [0, 1, 2, 3]


def test_third_story_from_one_publisher_moves_down():
    assert compute_order(publishers=["Ledger", "Ledger", "Ledger", "Wire"]) == [0, 1, 3, 2]


def test_second_story_on_one_subject_moves_down():
    titles = [TITLES[0], "Malabar Bank sues Kaveri Foods", *TITLES[2:]]

    assert compute_order(titles) == [0, 2, 3, 1]


def test_first_two_business_stories_cover_india_and_the_world():
    assert compute_order(section_id=SectionId.PRODUCT_BUSINESS) == [0, 3, 1, 2]


def test_low_ranked_story_is_not_promoted_to_the_top_for_its_publisher():
    order = compute_order([f"story {index}" for index in range(16)], ["Ledger"] * 15 + ["Wire"])

    assert order.index(15) == 6
