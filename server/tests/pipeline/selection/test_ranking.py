import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.selection.ranking import rank_events
from tests.clock import NOW
from tests.factories.feeds import build_report

FRESH_REPORT = build_report("Kaveri Foods buys a dairy", age_hours=1)


def build_older_report(source_name, text):
    return build_report("Tapti Steel buys a mill", text, source_name=source_name, age_hours=12)


def list_lead_articles(*events):
    return [
        candidate.article
        for candidate in rank_events(events, section_id=SectionId.PRODUCT_BUSINESS, now=NOW)
    ]


def test_fresher_event_ranks_first_at_equal_coverage():
    older = build_older_report("Ledger", "Text A")

    assert list_lead_articles([older], [FRESH_REPORT]) == [FRESH_REPORT, older]


def test_second_outlet_outweighs_freshness():
    event = [build_older_report("Ledger", "Text A"), build_older_report("Wire", "Text B")]

    assert list_lead_articles([FRESH_REPORT], event) == [event[0], FRESH_REPORT]


@pytest.mark.parametrize(
    ("source_name", "text"),
    [("Ledger", "Text B"), ("Wire", "Text A")],
    ids=["same_outlet", "same_text"],
)
def test_dependent_report_adds_no_coverage(source_name, text):
    event = [build_older_report("Ledger", "Text A"), build_older_report(source_name, text)]

    assert list_lead_articles(event, [FRESH_REPORT]) == [FRESH_REPORT, event[0]]


def test_candidate_has_the_fullest_report_and_one_from_each_other_outlet():
    full, excerpt = (
        build_older_report("Ledger", "Text " * 200),
        build_older_report("Ledger", "Text"),
    )
    other, shorter = build_older_report("Wire", "Other text"), build_older_report("Wire", "Other")

    assert rank_events(
        [[excerpt, shorter, other, full]], section_id=SectionId.PRODUCT_BUSINESS, now=NOW
    ) == [Candidate(full, (other,))]


@pytest.mark.parametrize(
    "title",
    [
        "Is Tapti Steel too big?",
        "Tapti Steel: why it wants a mill",
        "Meet the man behind Tapti Steel",
    ],
)
def test_plain_report_is_preferred_to_a_fresher_feature(title):
    plain = build_older_report("Ledger", "")

    assert list_lead_articles([build_report(title), plain]) == [plain]


def test_company_news_is_preferred_to_the_market_reaction():
    reaction = build_report("Shares rally as Kaveri Foods buys a dairy", age_hours=0)

    assert list_lead_articles([reaction, FRESH_REPORT]) == [FRESH_REPORT]


def test_fuller_report_is_preferred_to_a_teaser_with_more_keywords():
    teaser = build_report("Startup founder raises funding", "Text")
    fuller = build_report("Lipi Labs finds a backer", "Text " * 120)

    assert list_lead_articles([teaser, fuller]) == [fuller]
