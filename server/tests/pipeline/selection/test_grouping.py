import pytest

from firstchai.pipeline.selection.grouping import group_by_event
from tests.factories.feeds import build_report


def count_events(*titles):
    return len(group_by_event(build_report(title) for title in titles))


@pytest.mark.parametrize(
    "titles",
    [
        ("Lipi Labs raises $40 million", "Tamil model maker Lipi Labs bags $40 mn from Banyan"),
        ("Tapti Steel seeks $9.55 billion valuation", "Tapti Steel IPO values it at $9.6 billion"),
        (
            "Oman scraps Tapti Steel's ₹2,150 crore order",
            "Tapti Steel sinks on losing Rs 2,150 cr deal",
        ),
        ("Tapti Steel tanks 11% on weak outlook", "Tapti Steel shares slide 9% after results"),
        ("Kaveri Foods names Meera Nair as CEO", "Meera Nair to lead Kaveri Foods"),
        (
            "Narmada Motors recalls scooters over brake fault",
            "Brake Fault Forces Narmada Motors To Recall Scooters",
        ),
        ("Kaveri Foods Q3 profit rises 12%", "Kaveri Foods posts 12 per cent higher profit"),
    ],
)
def test_reports_of_one_event_are_grouped(titles):
    assert count_events(*titles) == 1


@pytest.mark.parametrize(
    "titles",
    [
        ("Kaveri Foods Q3 net profit rises 12%", "Tapti Steel Q3 net profit rises 12%"),
        ("Narmada Motors Q3 net profit rises 12%", "Narmada Steel Q3 net profit rises 12%"),
        ("Kaveri Foods Q3 Net Profit Rises 12%", "Tapti Foods Q3 Net Profit Rises 12%"),
        (
            "Lipi raises $40 million in round led by Banyan",
            "Vayu raises $40 million in round led by Banyan",
        ),
        ("AI startup Lipi raises $40 million", "AI startup Vayuna raises $40 million"),
        ("Kaveri Foods buys a dairy", "Kaveri Foods recalls a batch of biscuits"),
        ("Tapti Steel wins ₹900 crore railway order", "Tapti Steel wins ₹150 crore railway order"),
        (
            "FMCA imposes monetary penalty on Konkan Bank",
            "FMCA imposes monetary penalty on Malabar Bank",
        ),
        ("FMCA cancels the licences of 12 brokers", "FMCA restores the licences of 30 brokers"),
        (
            "Banyan Capital sees an oil surplus in 2028",
            "Banyan Capital expects slow hiring in 2028",
        ),
        ("Konkan Bank sells a 10-year bond", "Konkan Bank signs a 10-year lease"),
        ("Tapti Steel shares slide 9%", "Kaveri Foods shares slide 9%"),
        ("Konkan Bank branches closed on January 7", "Konkan Bank branches closed on 8 Jan"),
    ],
)
def test_similar_reports_of_different_events_stay_apart(titles):
    assert count_events(*titles) == 2


def test_lead_links_headlines_that_share_few_words():
    articles = [
        build_report(
            "FMCA plans guardrails for trading bots", "The guidelines will cover brokers."
        ),
        build_report("FMCA to issue guidelines for brokers", "The rules apply to trading bots."),
    ]

    assert group_by_event(articles) == [articles]


def test_background_mention_in_a_lead_does_not_link_events():
    articles = [
        build_report("Kaveri Foods recalls biscuits"),
        build_report("Kaveri Foods buys a dairy", "The deal follows its recall of biscuits."),
    ]

    assert len(group_by_event(articles)) == 2


def test_forms_of_one_url_are_grouped_whatever_their_headlines():
    articles = [
        build_report("Kaveri Foods buys a dairy", url="https://example.com/story"),
        build_report("A surprise deal in milk", url="http://www.example.com/story/amp"),
    ]

    assert group_by_event(articles) == [articles]


def test_round_up_does_not_merge_two_events():
    titles = (
        "Tapti Steel wins approval for IPO",
        "Kaveri Foods wins approval for IPO",
        "Tapti Steel, Kaveri Foods win approval for IPOs",
    )

    assert (count_events(*titles), count_events(*reversed(titles))) == (2, 2)
