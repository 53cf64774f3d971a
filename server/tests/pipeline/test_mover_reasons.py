from datetime import time
from decimal import Decimal

import pytest

from firstchai.clock import combine_ist
from firstchai.editions.enums import Market
from firstchai.editions.models import Mover
from firstchai.pipeline.feeds.store import save_articles
from firstchai.pipeline.mover_reasons import write_mover_reasons
from tests.clock import TODAY, YESTERDAY
from tests.factories.feeds import build_report
from tests.factories.language_model import answer_unsupported, queue_drafts

TITLE = "Narmada Motors shares climb on December sales"
TEXT = "The shares rose 4% after the maker of scooters said that December sales grew 31%."
DRAFT = {"reason": "December sales grew 31%."}


def build_article(title=TITLE, text=TEXT, **overrides):
    fields = {"published_at": combine_ist(YESTERDAY, time(16))}
    return build_report(title, text, **fields | overrides)


@pytest.fixture
def explain_mover(runtime, writer, language_model, clock):
    clock.now = combine_ist(TODAY, time(12))
    queue_drafts(language_model, "mover_reason", DRAFT)

    def write_reason(*articles, **overrides):
        with runtime.begin_transaction() as session:
            save_articles(session, articles=articles)
        fields = {
            "market": Market.IN,
            "ticker": "NRMD",
            "company_name": "Narmada Motors",
            "change_pct": Decimal("6.20"),
            "trading_date": YESTERDAY,
        }
        mover = Mover(**fields | overrides)
        write_mover_reasons(runtime, writer, movers=[mover])
        return mover

    return write_reason


def test_reason_is_stored_with_its_article(explain_mover):
    mover = explain_mover(build_article(url="https://example.com/narmada"))

    assert mover.reason == "December sales grew 31%."
    assert (mover.source_name, mover.source_url) == ("Deccan Ledger", "https://example.com/narmada")
    assert mover.source_text == f"{TITLE}\n{TEXT}"


def test_second_call_is_told_the_company_direction_and_day(explain_mover, language_model):
    explain_mover(build_article(), change_pct=Decimal("-2.10"))

    assert language_model.list_prompts("mover_reason_verification") == [
        {
            "company": "Narmada Motors",
            "direction": "down",
            "trading_day": "Thursday 07 January 2027",
            "published": "Thursday 07 January 2027, 16:00 at the exchange",
            "source": {"name": "Deccan Ledger", "text": f"{TITLE}\n{TEXT}"},
            "draft": DRAFT,
        }
    ]


@pytest.mark.parametrize(
    ("title", "is_used"),
    [
        ("NARMADA MOTORS’ December was its best", True),
        ("Narmada shares climb", True),
        ("NRMD climbs", True),
        ("Narmada Steel shares climb", False),
        ("Narmada Motorsport climbs", False),
        ("Narmada Motors Share Price Live Updates", False),
    ],
)
def test_article_must_be_news_about_the_company(explain_mover, title, is_used):
    assert (explain_mover(build_article(title)).reason is not None) == is_used


def test_mention_deep_in_an_article_is_not_enough(explain_mover):
    article = build_article("Scooter makers climb", f"{TEXT} " * 5 + "Narmada Motors is a rival.")

    assert explain_mover(article).reason is None


@pytest.mark.parametrize(
    ("market", "day", "time_of_day", "is_used"),
    [
        (Market.IN, YESTERDAY, time(9, 14), False),
        (Market.IN, YESTERDAY, time(9, 15), True),
        (Market.IN, TODAY, time(9, 14), True),
        (Market.IN, TODAY, time(9, 15), False),
        (Market.US, YESTERDAY, time(19, 59), False),
        (Market.US, YESTERDAY, time(20), True),
    ],
)
def test_article_must_be_from_the_trading_day(explain_mover, market, day, time_of_day, is_used):
    article = build_article(published_at=combine_ist(day, time_of_day))

    assert (explain_mover(article, market=market).reason is not None) == is_used


def test_declined_article_gives_way_to_an_older_one(explain_mover, language_model):
    queue_drafts(language_model, "mover_reason", None, DRAFT)
    older_article = build_article(published_at=combine_ist(YESTERDAY, time(11)))

    assert explain_mover(older_article, build_article()).source_url == older_article.url


@pytest.mark.parametrize(
    "reason",
    [
        pytest.param("December sales grew 45%.", id="figure_not_in_source"),
        pytest.param("The shares rose 4% on strong sales.", id="size_of_the_move"),
        pytest.param("Scooter sales grew. " * 11, id="too_long"),
    ],
)
def test_invalid_reason_is_not_used(explain_mover, language_model, reason):
    queue_drafts(language_model, "mover_reason", {"reason": reason})

    mover = explain_mover(build_article())

    assert (mover.reason, mover.source_url) == (None, None)


def test_reason_that_the_second_call_refuses_is_not_used(explain_mover, language_model):
    language_model.handlers["mover_reason_verification"] = answer_unsupported

    assert explain_mover(build_article()).reason is None
