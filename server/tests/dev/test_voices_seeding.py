from datetime import timedelta

import pytest

from firstchai.clock import get_ist_date
from firstchai.voices.service import list_published_pieces
from firstchai_dev.samples.voices_weeks import get_voices_week
from firstchai_dev.seeding.voices import build_sample_voices
from tests.factories.voices import THIS_WEEK


def seed_pieces(server, session, week_of):
    build_sample_voices(server.runtime, week_of=week_of)
    return list_published_pieces(session, week_of=week_of)


@pytest.mark.parametrize("weeks_ago", [1, 2])
def test_past_week_gets_each_prepared_piece_on_its_day(dev_server, session, weeks_ago):
    week_of = THIS_WEEK - timedelta(weeks=weeks_ago)

    pieces = seed_pieces(dev_server, session, week_of)

    assert [(piece.title, get_ist_date(piece.published_at).weekday()) for piece in pieces] == [
        (sample.piece.title, sample.weekday) for sample in get_voices_week(week_of)
    ]


def test_samples_return_after_two_weeks_with_new_links(dev_server, session):
    seed_pieces(dev_server, session, THIS_WEEK - timedelta(weeks=2))

    pieces = seed_pieces(dev_server, session, THIS_WEEK)

    assert [piece.category for piece in pieces] == ["tech_ai", "business", "product", "finance"]
