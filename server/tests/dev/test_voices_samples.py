from datetime import timedelta

import pytest

from firstchai.pipeline.voices.drafting import validate_piece
from firstchai.pipeline.writing.writer import Source
from firstchai_dev.samples.voices_weeks import VOICES_SAMPLES, get_voices_week
from firstchai_dev.stand_ins.language_model.pieces import extract_piece
from tests.factories.voices import THIS_WEEK
from tests.factories.voices_feeds import LETTER

for_each_sample = pytest.mark.parametrize("sample", VOICES_SAMPLES, ids=lambda sample: sample.title)


def build_source(sample):
    return Source(sample.outlet, "https://example.com/", f"{sample.title}\n{sample.text}")


@for_each_sample
def test_prepared_piece_passes_validation(sample):
    assert validate_piece(sample.piece, build_source(sample), author=sample.author) == []


@for_each_sample
def test_extracted_piece_passes_validation(sample):
    draft = extract_piece(build_source(sample), sample.author)

    assert validate_piece(draft, build_source(sample), author=sample.author) == []


def test_piece_is_extracted_from_a_transcript_without_punctuation_or_title():
    text = " ".join(filter(str.isalpha, LETTER.text.lower().split() * 2))
    source = Source(LETTER.outlet, "https://example.com/", text)

    assert validate_piece(extract_piece(source, LETTER.author), source, author=LETTER.author) == []


@pytest.mark.parametrize(
    "title", ["Asha Rao – Why cash matters", "Why cash matters — Asha Rao", "Cash, with Asha Rao"]
)
def test_extracted_piece_credits_the_guest_in_the_title(title):
    source = build_source(LETTER.model_copy(update={"title": title}))

    assert extract_piece(source, LETTER.author).speakers == ["Asha Rao"]


def test_samples_change_on_monday():
    sunday, monday, next_sunday = (
        get_voices_week(THIS_WEEK + timedelta(days=offset)) for offset in (-1, 0, 6)
    )

    assert sunday != monday == next_sunday
