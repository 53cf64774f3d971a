from collections import Counter
from datetime import date

import pytest

from firstchai.editions.enums import Market, MarketIndex, SectionId
from firstchai.pipeline.quiz.rules import validate_question
from firstchai.pipeline.validation.validator import validate_story, validate_text
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.samples.market_days import MARKET_DAYS, get_trading_day
from firstchai_dev.samples.news_days import NEWS_DAYS

MOVER_REPORTS = [mover.report for day in MARKET_DAYS for mover in day.movers if mover.report]


@pytest.mark.parametrize("day", NEWS_DAYS)
def test_day_has_four_articles_in_each_section(day):
    assert Counter(article.section for article in day.articles) == dict.fromkeys(SectionId, 4)


@pytest.mark.parametrize("day", NEWS_DAYS)
def test_prepared_stories_pass_validation(day):
    messages = [
        violation.message
        for article in day.articles
        for violation in validate_story(
            **article.story.model_dump(),
            source_text=f"{article.title}\n{article.text}",
            source_name=article.outlet,
        )
    ]

    assert messages == []


@pytest.mark.parametrize("day", NEWS_DAYS)
def test_seven_prepared_questions_pass_validation(day):
    articles = [article for article in day.articles if article.question]

    violations = [
        validate_question(
            article.question,
            Source(article.outlet, "", "\n".join(article.story.model_dump().values())),
            other_questions=[other.question for other in articles if other is not article],
        )
        for article in articles
    ]

    assert violations == [[]] * 7


def test_prepared_mover_reasons_pass_validation():
    messages = [
        violation.message
        for report in MOVER_REPORTS
        for violation in validate_text(
            report.reason, source_text=f"{report.title}\n{report.text}", source_name="Hudson Tape"
        )
    ]

    assert messages == []


def test_report_titles_are_unique():
    articles = [article for day in NEWS_DAYS for article in day.articles]
    news_reports = [report for article in articles for report in article.list_reports()]

    title_counts = Counter(report.title for report in news_reports + MOVER_REPORTS)

    assert [title for title, count in title_counts.items() if count > 1] == []


def test_monday_continues_from_friday_close():
    friday = get_trading_day(Market.IN, date(2027, 1, 8)).indices[MarketIndex.SENSEX]
    monday = get_trading_day(Market.IN, date(2027, 1, 11)).indices[MarketIndex.SENSEX]

    assert monday.previous_close == friday.close


def test_saturday_is_not_a_trading_day():
    assert get_trading_day(Market.IN, date(2027, 1, 9)) is None
