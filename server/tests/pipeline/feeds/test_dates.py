from datetime import UTC
from zoneinfo import ZoneInfo

import pytest

from firstchai.pipeline.feeds.dates import parse_item_date


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fri, 08 Jan 2027 06:15:00 +0530", "2027-01-08T06:15:00+05:30"),
        ("Fri, 08 Jan 2027 06:15:00 IST", "2027-01-08T06:15:00+05:30"),
        ("  fri, 8 jan 27 06:15 ist ", "2027-01-08T06:15:00+05:30"),
        ("Friday, January 08, 2027, 06:15 GMT +5:30", "2027-01-08T06:15:00+05:30"),
        ("Fri Jan 08 2027 06:15:00 GMT+0530 (India Standard Time)", "2027-01-08T06:15:00+05:30"),
        ("Jan 8, 2027 6:15 PM EST", "2027-01-08T18:15:00-05:00"),
        ("Fri, 08 Jan 2027 06:15:00 GMT", "2027-01-08T06:15:00+00:00"),
        ("2027-01-08T06:15:00Z", "2027-01-08T06:15:00+00:00"),
        ("08 Jan, 2027 +0530", "2027-01-08T00:00:00+05:30"),
        ("08 Jan 2027 IST", "2027-01-08T00:00:00+05:30"),
        ("Jan 8, 2027, 06.15 PM IST", "2027-01-08T18:15:00+05:30"),
        ("08 Jan 2027 06:15:00 +0530 IST", "2027-01-08T06:15:00+05:30"),
        ("08 Jan 2027 | 06:15 (IST)", "2027-01-08T06:15:00+05:30"),
        ("Thurs, 07 Jan 2027 06:15:00 HKT", "2027-01-07T06:15:00+08:00"),
        ("28/01/2027 06:15", "2027-01-28T06:15:00+00:00"),
    ],
)
def test_date_is_read_with_its_zone(text, expected):
    assert parse_item_date(text, UTC).isoformat() == expected


def test_date_without_a_zone_uses_the_default_timezone():
    parsed = parse_item_date("Thu, 08 Jul 2027 06:15:00", ZoneInfo("America/New_York"))

    assert parsed.isoformat() == "2027-07-08T06:15:00-04:00"


@pytest.mark.parametrize(
    "text",
    [
        "",
        "yesterday",
        "06:15",
        "8 January",
        "January 2027",
        "01/02/2027",
        "30 Feb 2027 06:15:00 GMT",
        "08 Jan 2027 06:15:00 XYZ",
        "08 Jan 2027 06:15:00 +9900",
        "0001-01-01T00:00:00Z",
        "9" * 50,
    ],
)
def test_unreadable_incomplete_or_ambiguous_date_is_none(text):
    assert parse_item_date(text, UTC) is None
