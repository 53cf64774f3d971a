from datetime import timedelta

import pytest
from sqlalchemy import func, select

from firstchai.editions.enums import EditionStatus, SectionId
from firstchai.editions.models import UNKNOWN_MOVER_REASON, Edition
from firstchai.pipeline.edition.build import build_edition, is_build_complete
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.models import Run, RunOutcome
from firstchai.quizzes.models import Quiz
from tests.clock import NOW, TODAY, wait_until
from tests.factories.editions import create_edition
from tests.factories.language_model import answer_unavailable

pytestmark = pytest.mark.usefixtures("news", "exchanges", "language_model")


def test_build_publishes_the_feeds_stories_for_readers(runtime, client, news):
    build_edition(runtime, edition_date=TODAY)

    sections = client.get("/editions/latest").json()["sections"]
    assert {
        section["id"]: {story["headline"] for story in section["stories"]} for section in sections
    } == {section_id: set(texts) for section_id, texts in news.items()}


def test_build_stores_the_market_figures_with_default_reasons(runtime, session):
    build_edition(runtime, edition_date=TODAY)

    edition = session.get(Edition, TODAY)
    assert len(edition.market_closes) == 5
    assert {mover.ticker: mover.reason for mover in edition.movers} == dict.fromkeys(
        ["NARMADA", "KOSI", "LRKS", "TDWL"], UNKNOWN_MOVER_REASON
    )


def test_build_publishes_the_quiz_with_the_edition(runtime, session):
    build_edition(runtime, edition_date=TODAY)

    quiz = session.scalars(select(Quiz)).one()
    assert (quiz.id, quiz.created_at, len(quiz.questions)) == ("quiz-2027-01-08", NOW, 5)


def test_build_records_its_stages(runtime, session):
    build_edition(runtime, edition_date=TODAY)

    run = session.scalars(select(Run)).one()
    stage_names = "feeds markets selection stories mover_reasons quiz publication"
    assert run.outcome == RunOutcome.SUCCEEDED
    assert [(stage.name, stage.failures) for stage in run.stages] == [
        (name, []) for name in stage_names.split()
    ]


def test_repeated_build_does_nothing(runtime, session, language_model):
    build_edition(runtime, edition_date=TODAY)
    language_model.requests.clear()

    build_edition(runtime, edition_date=TODAY)

    assert list(language_model.requests) == []
    assert session.scalar(select(func.count(Run.id))) == 1


def test_build_replaces_a_draft(runtime, session, news):
    create_edition(session, stories_per_section=4, status=EditionStatus.DRAFT)

    build_edition(runtime, edition_date=TODAY)

    headlines = {story.headline for story in session.get(Edition, TODAY).list_stories()}
    assert headlines == {title for texts in news.values() for title in texts}


def test_future_date_is_refused(runtime):
    with pytest.raises(EditionBuildError, match="2027-01-09 is in the future; today in IST is"):
        build_edition(runtime, edition_date=TODAY + timedelta(days=1))


def test_too_few_stories_leave_a_draft_and_name_the_cause(runtime, session, news):
    del news[SectionId.AI_TECH]

    with pytest.raises(EditionBuildError) as error:
        build_edition(runtime, edition_date=TODAY)

    assert str(error.value) == (
        "edition 2027-01-08 needs 2 stories in each news section, but AI & Tech has 0 (candidates: "
        "0 for AI & Tech, 2 for Product & Business, 2 for Stock Market; failed feeds: 1)"
    )
    assert session.get(Edition, TODAY).status == EditionStatus.DRAFT


def test_edition_with_closes_alone_in_stock_market_is_complete(runtime, session, news):
    news[SectionId.STOCK_MARKET].clear()

    build_edition(runtime, edition_date=TODAY)

    assert session.get(Edition, TODAY).get_section(SectionId.STOCK_MARKET).stories == []
    assert is_build_complete(session, edition_date=TODAY)


@pytest.fixture
def edition_without_quiz(runtime, language_model, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setitem(language_model.handlers, "question", answer_unavailable)
        build_edition(runtime, edition_date=TODAY)


def test_edition_is_published_when_no_quiz_can_be_written(edition_without_quiz, session):
    assert session.get(Edition, TODAY).status == EditionStatus.PUBLISHED
    assert not is_build_complete(session, edition_date=TODAY)


def test_later_build_attaches_the_quiz_and_changes_nothing_else(
    edition_without_quiz, runtime, client, clock, language_model
):
    response_before = client.get("/editions/latest").json()
    language_model.handlers["story"] = answer_unavailable
    clock.now += timedelta(minutes=10)

    build_edition(runtime, edition_date=TODAY)

    wait_until(lambda: client.get("/editions/latest").json()["quizId"])
    assert client.get("/editions/latest").json() == response_before | {"quizId": "quiz-2027-01-08"}
