"""A morning's articles, two for each section, which are enough to build an edition."""

from contextlib import contextmanager

from fastapi import FastAPI, Response

from firstchai.editions.enums import SectionId
from firstchai_dev.background_server import serve_in_background
from tests.factories.feeds import build_item, build_rss

TEXTS_BY_SECTION = {
    SectionId.AI_TECH: {
        "Tarang Labs releases an AI model for 14 Indian languages": (
            "The open model runs on a phone without a network connection. "
            "Schools in rural districts will test the software first."
        ),
        "Quillon unveils an AI chip that uses 40% less power": (
            "The semiconductor is meant for data centres that train large models. "
            "Cloud providers get the first samples in the spring."
        ),
    },
    SectionId.PRODUCT_BUSINESS: {
        "Kaveri Cold Chain raises ₹320 crore for new depots": (
            "Banyan Capital led the funding round for the logistics startup. "
            "The money will take refrigerated storage to smaller towns."
        ),
        "Harbourline acquires a rival grocer in a $900 million deal": (
            "The merger joins the oldest supermarket chains in Canada. "
            "Both brands will keep their names after the takeover."
        ),
    },
    SectionId.STOCK_MARKET: {
        "Palar Cement IPO is subscribed 31 times on its last day": (
            "Institutional investors placed most of the bids for the issue. "
            "The shares will list on the exchanges next week."
        ),
        "Foreign investors put ₹7,450 crore into government bonds": (
            "The inflow pushed the benchmark yield to its lowest level since June. "
            "Dealers linked the demand to a steadier rupee."
        ),
    },
}


@contextmanager
def serve_news(settings, directory):
    """Serve one feed a section, and yield its texts by title, which a test may change."""
    texts_by_section = {section_id: dict(texts) for section_id, texts in TEXTS_BY_SECTION.items()}
    application = FastAPI()

    @application.get("/{section_id}")
    def get_feed(section_id: SectionId):
        if section_id not in texts_by_section:
            return Response(status_code=404)
        items = [
            build_item(
                title=title, description=text, link=f"https://example.com/{section_id}/{index}"
            )
            for index, (title, text) in enumerate(texts_by_section[section_id].items())
        ]
        return Response(build_rss(*items))

    with serve_in_background(application) as base_url:
        settings.feed_catalogue_path = directory / "feeds.toml"
        settings.feed_catalogue_path.write_text(
            "".join(
                f'[[news]]\nname = "{section_id}"\npublisher = "Deccan Ledger"\n'
                f'url = "{base_url}/{section_id}"\nsection = "{section_id}"\n'
                for section_id in SectionId
            )
        )
        yield texts_by_section
