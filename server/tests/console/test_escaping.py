import pytest

from firstchai.pipeline.models import RejectedDraft, RunOutcome, RunStage
from tests.clock import NOW, TODAY
from tests.factories.editions import create_correction, create_quiz
from tests.factories.runs import create_run
from tests.factories.voices import create_piece
from tests.pages import parse_page, submit_form

MARKUP = """"'></textarea></title><blink onclick="x()">{{ 7 * 7 }} &amp;</blink>"""
EDITION_URL = f"/console/editions/{TODAY}"
STORY_URL = f"{EDITION_URL}/stories/{TODAY}-05"
FORBIDDEN_NODES = "//blink | //@onclick | //@style | //style | //script[not(@src)]"


@pytest.fixture(autouse=True)
def fill_edition_with_markup(session, edition):
    for item in [*edition.list_stories(), *edition.movers, *edition.market_closes]:
        for name in ("headline", "summary", "takeaway", "reason", "company_name", "source_text"):
            setattr(item, name, MARKUP)
        item.source_name = MARKUP
        item.source_url = f"https://example.com/{MARKUP}"
    for question in create_quiz(session, edition).questions:
        question.text = MARKUP
    for story_id in (None, f"{TODAY}-05"):
        create_correction(
            session, edition, story_id=story_id, note=MARKUP, previous_values={MARKUP: MARKUP}
        )
    create_piece(session, title=MARKUP, body=MARKUP, source_person=MARKUP, source_outlet=MARKUP)
    draft = RejectedDraft(
        task_name="story",
        source_name=MARKUP,
        source_url=MARKUP,
        revision_number=0,
        content={"headline": MARKUP, "options": [MARKUP]},
        violations=[{"kind": "name", "message": MARKUP}],
    )
    stage = RunStage(name="feeds", started_at=NOW, failures=[MARKUP])
    create_run(
        session, outcome=RunOutcome.FAILED, error=MARKUP, stages=[stage], rejected_drafts=[draft]
    )


def assert_markup_is_text(response):
    page = parse_page(response)
    assert MARKUP in page.text_content()
    assert page.xpath(FORBIDDEN_NODES) == []


@pytest.mark.parametrize(
    "url",
    [
        f"/brief/{TODAY}",
        "/console/",
        "/console/voices",
        EDITION_URL,
        STORY_URL,
        f"{EDITION_URL}/status",
        f"{EDITION_URL}/closes/NIFTY50",
        f"{EDITION_URL}/movers/IN/NARMADA",
        f"{EDITION_URL}/upload",
    ],
)
def test_stored_markup_is_shown_as_text(editor_client, url):
    assert_markup_is_text(editor_client.get(url))


@pytest.mark.parametrize("field_name", ["summary", "revision", "csrf_token"])
def test_markup_in_a_refused_form_is_shown_as_text(editor_client, field_name):
    page = editor_client.get(STORY_URL)
    assert_markup_is_text(submit_form(editor_client, page, note=MARKUP, **{field_name: ""}))
