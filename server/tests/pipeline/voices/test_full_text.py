import pytest
from httpx2 import Response

from firstchai.pipeline.feeds.parser import FeedItem, TranscriptLink
from firstchai.pipeline.voices.full_text import IncompleteTextError, load_full_text
from tests.clock import NOW
from tests.factories.voices_feeds import LETTER, render_paragraphs

PAGE_URL = "https://example.com/letter"
FULL_TEXT = LETTER.text.strip()
EXCERPT = FULL_TEXT.partition("\n")[0]
PLAIN_LINK = TranscriptLink("https://example.com/transcript.txt", "text/plain")
VTT_LINK = TranscriptLink("https://example.com/transcript.vtt", "text/vtt")


def load_text(runtime, text, *transcript_links):
    item = FeedItem(LETTER.title, PAGE_URL, NOW, text, transcript_links=transcript_links)
    return load_full_text(runtime, item, published_at=NOW)


def build_page(head=""):
    body = f"<article>{render_paragraphs(FULL_TEXT)}</article>"
    return Response(200, html=f"<html><head>{head}</head><body>{body}</body></html>")


def test_transcript_follows_the_show_notes(runtime, pages):
    pages[PLAIN_LINK.url] = Response(200, text=FULL_TEXT)

    assert load_text(runtime, "With Farida.", PLAIN_LINK) == f"With Farida.\n{FULL_TEXT}"


def test_malformed_transcript_gives_way_to_the_next_format(runtime, pages):
    pages[VTT_LINK.url] = Response(200, html="<html>Not found</html>")
    pages[PLAIN_LINK.url] = Response(200, text=FULL_TEXT)

    assert load_text(runtime, "Notes", VTT_LINK, PLAIN_LINK) == f"Notes\n{FULL_TEXT}"


def test_transcript_that_robots_txt_disallows_is_not_used(runtime, pages):
    pages["https://example.com/robots.txt"] = Response(200, text="User-agent: *\nDisallow: /")
    pages[PLAIN_LINK.url] = Response(200, text=FULL_TEXT)

    with pytest.raises(IncompleteTextError, match="transcript is unavailable"):
        load_text(runtime, "Notes", PLAIN_LINK)


def test_long_show_notes_do_not_replace_a_missing_transcript(runtime):
    with pytest.raises(IncompleteTextError, match="transcript is unavailable"):
        load_text(runtime, FULL_TEXT, VTT_LINK)


def test_chapter_list_marks_a_text_as_show_notes(runtime):
    notes = f"(00:00) Introduction\n(04:10) Cash\n(1:02:30) Credit\n{FULL_TEXT}"

    with pytest.raises(IncompleteTextError, match="transcript is unavailable"):
        load_text(runtime, notes)


def test_excerpt_is_completed_from_a_free_page(runtime, pages):
    pages[PAGE_URL] = build_page()

    assert load_text(runtime, f"{EXCERPT}\nRead more") == FULL_TEXT


def test_excerpt_of_a_paywalled_page_is_refused(runtime, pages):
    pages[PAGE_URL] = build_page('<meta property="article:content_tier" content="locked">')

    with pytest.raises(IncompleteTextError, match="the minimum is 800"):
        load_text(runtime, EXCERPT)


@pytest.mark.parametrize(
    "ending",
    [
        "Read more",
        "Continue reading →",
        "And then […]",
        "This post is for paid subscribers",
        "Subscribe to The Margin Letter to keep reading this post.",
    ],
)
def test_long_preview_is_refused_even_if_its_page_lacks_the_ending(runtime, pages, ending):
    pages[PAGE_URL] = build_page()

    with pytest.raises(IncompleteTextError, match="preview of a paid post"):
        load_text(runtime, f"{FULL_TEXT}\n{ending}")


@pytest.mark.parametrize(
    "ending", ["Everyone should read more", "If you liked this, become a paid subscriber."]
)
def test_complete_post_with_a_similar_ending_is_accepted(runtime, ending):
    assert load_text(runtime, f"{FULL_TEXT}\n{ending}") == f"{FULL_TEXT}\n{ending}"
