import json

import pytest

from firstchai.pipeline.voices.transcripts import parse_transcript

VTT = """\ufeffWEBVTT

NOTE Not speech

00:00.000 --> 00:02.000
<v Rhea>Why R&amp;D?

00:02.000 --> 00:04.000
<v Gurmeet>We had 180
flats

00:04.000 --> 00:06.000
<v Gurmeet>in one society.
"""
SRT = (
    "1\r\n00:00:00,000 --> 00:00:02,000\r\nWe had\r\n180\r\n\r\n"
    "2\r\n00:00:02,000 --> 00:00:04,000\r\nflats.\r\n"
)
JSON = json.dumps(
    {"segments": [{"speaker": "Rhea", "startTime": 0, "body": word} for word in ("Why", "not?")]}
)


@pytest.mark.parametrize(
    ("media_type", "content", "expected"),
    [
        ("text/vtt", VTT, "Rhea: Why R&D?\nGurmeet: We had 180 flats in one society."),
        ("application/x-subrip", SRT, "We had 180 flats."),
        ("application/json", JSON, "Rhea: Why not?"),
        ("text/html", "<cite>Rhea:</cite><p>Why not?</p>", "Rhea:\nWhy not?"),
        ("Text/Plain; charset=utf-8", "Why\0  not?\r\n\r\nCost.", "Why not?\nCost."),
    ],
)
def test_transcript_becomes_plain_text(media_type, content, expected):
    assert parse_transcript(content.encode(), media_type=media_type) == expected


def test_unknown_media_type_is_refused():
    with pytest.raises(ValueError, match="media_type='application/pdf'"):
        parse_transcript(b"%PDF", media_type="application/pdf")
