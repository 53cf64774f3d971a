from decimal import Decimal

from firstchai.editions.enums import Market, MarketIndex
from tests.clock import YESTERDAY
from tests.factories.editions import build_market_close, build_mover, create_edition

TYPICAL_STORY = {
    "headline": "Narmada Motors will spend ₹2,100 crore on a Pune battery plant",
    "summary": (
        "The scooter maker said the plant will open in FY28 and supply every cell that it now "
        "imports from two Korean partners. It will pay for the work from its own cash, and "
        "expects the cost of a battery to fall 18%."
    ),
    "takeaway": "Making cells at home could bring electric scooters level with petrol on price.",
}


def create_full_edition(session, **story_fields):
    """Create 12 stories, every index close, and three movers each way in both markets."""
    edition = create_edition(
        session,
        stories_per_section=4,
        market_closes=[build_market_close(YESTERDAY, index=index) for index in MarketIndex],
        movers=[
            build_mover(YESTERDAY, market=market, ticker=change, change_pct=Decimal(change))
            for market in Market
            for change in ("6.25", "4.15", "2.05", "-1.95", "-3.45", "-5.85")
        ],
    )
    for story in edition.list_stories():
        for name, value in (TYPICAL_STORY | story_fields).items():
            setattr(story, name, value)
    session.commit()
    return edition
