import pytest

from firstchai.pipeline.feeds.urls import canonicalise_url, remove_tracking

URL = "https://example.com/news/story?id=7&page=2"


def test_remove_tracking_keeps_other_parameters_unchanged():
    url = "https://example.com/story?utm_medium=rss&reference=a%20b&ref=home#top"

    assert remove_tracking(url) == "https://example.com/story?reference=a%20b"


@pytest.mark.parametrize(
    "variant",
    [
        "http://WWW.example.com/news/story/?id=7&page=2",
        "https://m.example.com/news/story?page=2&id=7",
        "https://example.com/amp/news/story?id=7&page=2&utm_source=rss#top",
    ],
)
def test_forms_of_one_page_share_a_canonical_url(variant):
    assert canonicalise_url(variant) == canonicalise_url(URL)


def test_pages_with_different_ids_have_different_canonical_urls():
    assert canonicalise_url(URL.replace("id=7", "id=8")) != canonicalise_url(URL)
