from contextlib import contextmanager
from datetime import timedelta
from email.utils import format_datetime
from html import escape

from firstchai.pipeline.voices.source_store import store_pasted_source
from firstchai.voices.enums import VoicesCategory
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.samples.voices_weeks import VOICES_SAMPLES
from firstchai_dev.stand_ins.feeds import FeedStandIn
from tests.clock import NOW
from tests.factories.feeds import build_item, build_rss

LETTER = next(sample for sample in VOICES_SAMPLES if sample.outlet == "The Margin Letter")


def render_paragraphs(text):
    return "".join(f"<p>{escape(line)}</p>" for line in text.splitlines())


def build_letter_item(slug="letter", *, age=timedelta(hours=1), text=LETTER.text, **overrides):
    elements = {
        "title": LETTER.title,
        "link": f"https://example.com/{slug}",
        "pubDate": format_datetime(NOW - age),
        "description": escape(render_paragraphs(text)),
        "dc:creator": LETTER.author,
    }
    return build_item(**elements | overrides)


def paste_letter(session, **overrides):
    fields = {
        "text": LETTER.text,
        "person": LETTER.author,
        "outlet": LETTER.outlet,
        "url": "https://example.com/pasted",
        "category": VoicesCategory.BUSINESS,
        "now": NOW,
    }
    store_pasted_source(session, **fields | overrides)
    session.commit()


@contextmanager
def serve_voices_feeds(settings, directory):
    """Serve one feed a category, and yield the lists of items, which a test may change."""
    items_by_category = {category: [] for category in VoicesCategory}

    def load_feed(category):
        return build_rss(*items_by_category[category]) if category in items_by_category else None

    with serve_in_background(FeedStandIn(load_feed).application) as base_url:
        settings.feed_catalogue_path = directory / "voices.toml"
        settings.feed_catalogue_path.write_text(
            "".join(
                f'[[voices]]\nname = "{LETTER.outlet} ({category})"\n'
                f'url = "{base_url}/{category}"\ncategory = "{category}"\n'
                for category in VoicesCategory
            )
        )
        yield items_by_category
