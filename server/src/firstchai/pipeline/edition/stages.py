"""The stages of an edition run. Only a lack of stories stops the run."""

from collections.abc import Mapping, Sequence
from datetime import date

from firstchai.editions.enums import SECTION_TITLES, EditionStatus, SectionId
from firstchai.editions.models import Edition
from firstchai.pipeline.article import Candidate
from firstchai.pipeline.edition.drafts import save_draft
from firstchai.pipeline.edition.errors import EditionBuildError
from firstchai.pipeline.edition.publication import describe_shortfall
from firstchai.pipeline.feeds.polling import FeedResult, poll_feeds
from firstchai.pipeline.markets.collection import collect_market_data
from firstchai.pipeline.model.client import ModelClient
from firstchai.pipeline.model.errors import ModelError
from firstchai.pipeline.mover_reasons import write_mover_reasons
from firstchai.pipeline.quiz.questions import QuizError, write_quiz
from firstchai.pipeline.runs import RunRecorder
from firstchai.pipeline.selection.candidates import select_candidates
from firstchai.pipeline.stories.ranking import choose_sharpest_story
from firstchai.pipeline.stories.sections import write_sections
from firstchai.pipeline.writing.writer import Writer
from firstchai.quizzes.models import Quiz
from firstchai.runtime import Runtime


def build_draft(
    runtime: Runtime, run: RunRecorder, client: ModelClient, *, edition_date: date
) -> Edition:
    """Save and return a draft. One with too few stories is saved for the editor, then raises."""
    edition = Edition(id=edition_date, status=EditionStatus.DRAFT)

    with run.record_stage("feeds") as stage:
        failed_feeds = [feed for feed in poll_feeds(runtime) if feed.error]
        for feed in failed_feeds:
            stage.record_failure(f"{feed.name}: {feed.error}")

    with run.record_stage("markets") as stage:
        market_data = collect_market_data(runtime, edition_date=edition_date)
        edition.market_closes = market_data.closes
        edition.movers = market_data.movers
        for failure in market_data.failures:
            stage.record_failure(failure)

    with run.record_stage("selection"):
        candidates_by_section = select_candidates(runtime, edition_date=edition_date)

    with run.record_stage("stories") as stage:
        writer = Writer(client, stage)
        edition.sections = write_sections(
            runtime, writer, edition_date=edition_date, candidates_by_section=candidates_by_section
        )
        if stories := edition.list_stories():
            edition.sharpest_story_id = choose_sharpest_story(writer, stories=stories).id

    shortfall = describe_shortfall(edition)
    if not shortfall:
        with run.record_stage("mover_reasons") as stage:
            try:
                write_mover_reasons(runtime, Writer(client, stage), movers=edition.movers)
            except ModelError as error:
                stage.record_failure(f"mover reasons are incomplete: {error}")

    with runtime.begin_transaction() as session:
        save_draft(session, edition=edition)
    if shortfall:
        raise EditionBuildError(
            f"{shortfall} ({_describe_inputs(candidates_by_section, failed_feeds)})"
        )
    return edition


def build_quiz(run: RunRecorder, client: ModelClient, *, edition: Edition) -> Quiz | None:
    """Return an unsaved quiz, or None after recording why there is none."""
    with run.record_stage("quiz") as stage:
        try:
            return write_quiz(Writer(client, stage), edition=edition)
        except (ModelError, QuizError) as error:
            stage.record_failure(f"no quiz was written: {error}")
            return None


def _describe_inputs(
    candidates_by_section: Mapping[SectionId, Sequence[Candidate]],
    failed_feeds: Sequence[FeedResult],
) -> str:
    candidate_counts = ", ".join(
        f"{len(candidates)} for {SECTION_TITLES[section_id]}"
        for section_id, candidates in candidates_by_section.items()
    )
    return f"candidates: {candidate_counts}; failed feeds: {len(failed_feeds)}"
