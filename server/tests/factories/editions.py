from datetime import time, timedelta
from decimal import Decimal

from firstchai.audio.models import AudioEpisode
from firstchai.clock import combine_ist
from firstchai.database.changes import Topic, notify_change
from firstchai.editions.enums import EditionStatus, Market, MarketIndex, SectionId
from firstchai.editions.models import Correction, Edition, MarketClose, Mover, Section, Story
from firstchai.quizzes.models import Question, Quiz, get_quiz_id
from tests.clock import NOW, TODAY

CORRECT_ANSWERS = [0, 1, 2, 3, 0]


def save_content(session, row):
    session.add(row)
    notify_change(session, Topic.CONTENT)
    session.commit()
    return row


def build_story(edition_date, number, **overrides):
    fields = {
        "id": f"{edition_date}-{number:02}",
        "order": number,
        "headline": f"Headline {number}",
        "summary": f"Summary {number}.",
        "takeaway": f"Takeaway {number}.",
        "source_name": "Deccan Ledger",
        "source_url": f"https://example.com/{edition_date}/{number}",
        "source_text": f"Source text {number}.",
    }
    return Story(**fields | overrides)


def build_market_close(trading_date, **overrides):
    fields = {
        "index": MarketIndex.NIFTY50,
        "close": Decimal("27018.35"),
        "change_pct": Decimal("0.68"),
        "as_of": combine_ist(trading_date, time(15, 30)),
        "trading_date": trading_date,
        "source_name": "NSE",
        "source_url": "https://example.com/indices.csv",
    }
    return MarketClose(**fields | overrides)


def build_mover(trading_date, **overrides):
    fields = {
        "market": Market.IN,
        "ticker": "NARMADA",
        "company_name": "Narmada Motors",
        "change_pct": Decimal("6.20"),
        "trading_date": trading_date,
        "price_source_name": "NSE",
        "price_source_url": "https://example.com/bundle.zip",
        "reason": "December sales rose 31%.",
        "source_name": "Bazaar Wire",
        "source_url": "https://example.com/narmada",
        "source_text": "Narmada Motors said that December sales rose 31%.",
    }
    return Mover(**fields | overrides)


def create_edition(session, edition_date=TODAY, stories_per_section=2, **overrides):
    trading_date = edition_date - timedelta(days=1)
    sections = [
        Section(
            id=section_id,
            order=section_index,
            stories=[
                build_story(edition_date, section_index * stories_per_section + story_index + 1)
                for story_index in range(stories_per_section)
            ],
        )
        for section_index, section_id in enumerate(SectionId)
    ]
    fields = {
        "id": edition_date,
        "status": EditionStatus.PUBLISHED,
        "published_at": combine_ist(edition_date, time(6)),
        "sharpest_story_id": f"{edition_date}-01",
        "sections": sections,
        "market_closes": [build_market_close(trading_date)],
        "movers": [build_mover(trading_date)],
    }
    return save_content(session, Edition(**fields | overrides))


def create_correction(session, edition, **overrides):
    fields = {
        "edition_id": edition.id,
        "story_id": edition.sharpest_story_id,
        "note": "We first gave the wrong figure.",
        "created_by": "editor@example.com",
        "created_at": NOW,
    }
    edition.status = EditionStatus.CORRECTED
    return save_content(session, Correction(**fields | overrides))


def create_quiz(session, edition):
    quiz_id = get_quiz_id(edition.id)
    stories = edition.list_stories()
    questions = [
        Question(
            id=f"{quiz_id}-{index + 1}",
            order=index,
            story_id=stories[index].id,
            text=f"Question {index + 1}?",
            options=["Pune", "Hyderabad", "Chennai", "Noida"],
            correct_index=correct_index,
        )
        for index, correct_index in enumerate(CORRECT_ANSWERS)
    ]
    return save_content(session, Quiz(id=quiz_id, edition_id=edition.id, questions=questions))


def create_episode(session, edition, **overrides):
    fields = {
        "id": f"{edition.id}-0123456789ab",
        "edition_id": edition.id,
        "duration_sec": 420,
        "byte_count": 5_040_000,
        "chapters": [
            {"section_id": section.id, "start_sec": 10 + 130 * section.order}
            for section in edition.sections
        ],
        "story_offsets": [
            {"story_id": story.id, "start_sec": 12.5 + 65 * index}
            for index, story in enumerate(edition.list_stories())
        ],
        "transcript": [{"start_sec": 0, "end_sec": 9.5, "text": "Good morning."}],
        "script_hash": "0123456789ab",
        "created_at": NOW,
    }
    return save_content(session, AudioEpisode(**fields | overrides))
