import pytest
from httpx2 import ReadTimeout, Response

from firstchai.pipeline.pages.fetching import MAX_PAGE_BYTES, MAX_PAGE_ELEMENT_COUNT
from firstchai.pipeline.pages.source_text import load_source_text
from tests.factories.feeds import ARTICLE_URL, EXCERPT, TITLE, build_report

ARTICLE = build_report(TITLE, EXCERPT, url=ARTICLE_URL)
PARAGRAPHS = [
    "Narmada Motors opened a battery plant near Hosur on Thursday, after two years of work.",
    "The factory cost ₹900 crore and will supply cells for electric scooters from March.",
    "The company expects to employ 1,200 people there, and to stop importing cells next year.",
    "A second line is planned once the first reaches full output, the managing director said.",
]
FULL_TEXT = "\n".join([TITLE, *PARAGRAPHS])
EXCERPT_TEXT = f"{TITLE}\n{EXCERPT}"


def build_page(head="", paragraphs=PARAGRAPHS):
    body = "".join(f"<p>{paragraph}</p>" for paragraph in paragraphs)
    return (
        f"<html><head>{head}</head><body><nav><a href='/'>Home</a></nav>"
        f"<article><h1>{TITLE}</h1>{body}</article><footer>Contact us</footer></body></html>"
    )


def build_structured_data(is_free):
    return f'<script type="application/ld+json">{{"isAccessibleForFree": {is_free}}}</script>'


@pytest.mark.parametrize("head", ["", build_structured_data("true")])
def test_free_page_replaces_the_excerpt(runtime, responses, head):
    responses[ARTICLE_URL] = Response(200, html=build_page(head))

    assert load_source_text(runtime, ARTICLE) == FULL_TEXT


def test_page_is_not_requested_when_the_feed_has_the_full_text(runtime, requested_urls):
    article = build_report(TITLE, EXCERPT * 30)

    assert load_source_text(runtime, article) == f"{TITLE}\n{article.text}"
    assert requested_urls == []


@pytest.mark.parametrize(
    "head",
    [
        build_structured_data("false"),
        build_structured_data('"False"'),
        build_structured_data('"https://schema.org/False"'),
        '<meta itemprop="isAccessibleForFree" content="False">',
        '<meta property="article:content_tier" content="locked">',
        '<meta name="article:content_tier" content="metered">',
    ],
)
def test_paywalled_page_gives_the_excerpt(runtime, responses, head):
    responses[ARTICLE_URL] = Response(200, html=build_page(head))

    assert load_source_text(runtime, ARTICLE) == EXCERPT_TEXT


@pytest.mark.parametrize("status_code", [401, 402, 403, 404, 429, 451, 500])
def test_error_status_gives_the_excerpt(runtime, responses, status_code):
    responses[ARTICLE_URL] = Response(status_code, html=build_page())

    assert load_source_text(runtime, ARTICLE) == EXCERPT_TEXT


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(ReadTimeout("timed out"), id="timeout"),
        pytest.param(Response(200, html=""), id="empty"),
        pytest.param(Response(200, html="<html><body></body></html>"), id="no_text"),
        pytest.param(Response(200, json=PARAGRAPHS), id="not_html"),
        pytest.param(
            Response(302, headers={"Location": "mailto:a@example.com"}), id="bad_redirect"
        ),
        pytest.param(Response(200, html=build_page(" " * MAX_PAGE_BYTES)), id="oversized"),
        pytest.param(
            Response(200, html=build_page("<meta>" * MAX_PAGE_ELEMENT_COUNT)),
            id="too_many_elements",
        ),
    ],
)
def test_unusable_response_gives_the_excerpt(runtime, responses, response):
    responses[ARTICLE_URL] = response

    assert load_source_text(runtime, ARTICLE) == EXCERPT_TEXT


def test_unrelated_page_gives_the_excerpt(runtime, responses):
    notices = [f"Partner {index} stores cookies to measure how you use us." for index in range(9)]
    responses[ARTICLE_URL] = Response(200, html=build_page(paragraphs=notices))

    assert load_source_text(runtime, ARTICLE) == EXCERPT_TEXT


def test_unexpected_error_on_a_page_leaves_the_excerpt(runtime, responses):
    responses[ARTICLE_URL] = RecursionError()

    assert load_source_text(runtime, ARTICLE) == EXCERPT_TEXT
