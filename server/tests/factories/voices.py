from itertools import count

from firstchai.clock import get_week_start
from firstchai.pipeline.feeds.urls import canonicalise_url
from firstchai.voices.enums import VoicesCategory
from firstchai.voices.models import VoicesPiece, VoicesSource
from tests.clock import NOW, TODAY
from tests.factories.editions import save_content

THIS_WEEK = get_week_start(TODAY)

_source_numbers = count(1)


def create_piece(session, *, week_of=THIS_WEEK, **overrides):
    fields = {
        "week_of": week_of,
        "slot_date": week_of,
        "category": VoicesCategory.BUSINESS,
        "title": "Why small depots beat large ones",
        "body": "## Start small\n\nMeera Kulkarni opens a depot only where farmers ask for one.",
        "source_person": "Meera Kulkarni",
        "source_outlet": "The Margin Letter",
        "source_url": f"https://example.com/letters/{next(_source_numbers)}",
        "published_at": NOW,
    }
    piece = VoicesPiece(**fields | overrides)
    piece.source_key = canonicalise_url(piece.source_url)
    source = VoicesSource(
        canonical_url=piece.source_key,
        url=piece.source_url,
        category=piece.category,
        person=piece.source_person,
        outlet=piece.source_outlet,
        text="I open a depot only where farmers ask for one.",
        stored_at=piece.published_at,
        attempt_count=1,
    )
    session.add(source)
    session.flush()
    return save_content(session, piece)
