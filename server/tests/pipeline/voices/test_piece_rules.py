import pytest
from pydantic import ValidationError

from firstchai.pipeline.voices.drafting import PieceDraft, validate_piece
from firstchai.pipeline.voices.markup import check_markup
from firstchai.pipeline.writing.writer import Source
from tests.factories.voices_feeds import LETTER


def list_violation_kinds(author=LETTER.author, **changes):
    source = Source(LETTER.outlet, "https://example.com/", f"{LETTER.text}{LETTER.author}")
    draft = LETTER.piece.model_copy(update=changes)
    return [violation.kind for violation in validate_piece(draft, source, author=author)]


@pytest.mark.parametrize(
    "markup",
    [
        "[a link](/relative)",
        "[a link][1]\n\n[1]: /relative",
        "![chart](chart.png)",
        "<someone@example.com>",
        "See https://example.com/offer",
        "See WWW.example.com",
        "Some <b>bold</b> text",
        "<div>\ntext\n</div>",
        "> - <img src=x>",
        "`code`",
        "```\ncode\n```",
        "a | b\n--|--\nc | d",
    ],
)
def test_unsupported_markup_is_refused(markup):
    assert {item.kind for item in check_markup(title="A title", body=markup)} == {"format"}


def test_supported_markup_is_accepted():
    body = "## Heading\n\n**Bold**, *italic* and 3 < 4.\n\n> Quoted\n\n- Item\n\n1. Step\n\n---"

    assert list(check_markup(title="Q&A: a title", body=body)) == []


@pytest.mark.parametrize("title", ["# Cash first", "**Cash** first"])
def test_title_with_markup_is_refused(title):
    assert list_violation_kinds(title=title) == ["format"]


def test_long_title_is_refused():
    assert list_violation_kinds(title="cash " * 21) == ["length"]


@pytest.mark.parametrize(
    ("word_count", "expected"), [(699, ["length"]), (700, []), (1200, []), (1201, ["length"])]
)
def test_body_length_limits_do_not_count_markers(word_count, expected):
    assert list_violation_kinds(body="- pickle\n" * word_count) == expected


def test_invented_block_quote_is_refused():
    body = f"{LETTER.piece.body}\n\n> Cash is the only honest friend."

    assert list_violation_kinds(body=body) == ["quote"]


@pytest.mark.parametrize("speaker", ["Rohan Mehra", "Farida Contract"])
def test_speaker_missing_from_the_source_is_refused(speaker):
    assert list_violation_kinds(speakers=[speaker]) == ["name"]


def test_piece_without_an_author_or_a_speaker_is_refused():
    assert list_violation_kinds(author=None) == ["name"]


def test_several_speakers_are_joined_in_the_credit():
    draft = PieceDraft(speakers=["Asha Rao", "Dev Sen", "Ira Pai"], title="Title", body="Body")

    assert draft.format_credit("Host") == "Asha Rao, Dev Sen and Ira Pai"


def test_body_with_nul_is_an_invalid_reply():
    with pytest.raises(ValidationError, match="control character"):
        PieceDraft(speakers=[], title="Title", body="Bo\0dy")
