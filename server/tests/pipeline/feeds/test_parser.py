import codecs

import pytest

from firstchai.pipeline.feeds.document import FeedFormatError
from firstchai.pipeline.feeds.parser import FeedItem, TranscriptLink, parse_feed
from tests.factories.feeds import ARTICLE_URL, EXCERPT, PUBLISHED_AT, TITLE, build_item, build_rss


def parse_item(extra="", **overrides):
    (item,) = parse_feed(build_rss(build_item(extra, **overrides)))
    return item


def test_rss_item_is_parsed():
    assert parse_item() == FeedItem(TITLE, ARTICLE_URL, PUBLISHED_AT, EXCERPT)


def test_atom_entry_is_parsed():
    content = f"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title type="html">&lt;b&gt;{TITLE}&lt;/b&gt;</title>
        <link rel="replies" href="https://example.com/comments"/><link href="{ARTICLE_URL}"/>
        <updated>{PUBLISHED_AT.isoformat()}</updated><author><name>Meera Nair</name></author>
        <summary>{EXCERPT}</summary></entry></feed>"""

    assert parse_feed(content.encode()) == [
        FeedItem(TITLE, ARTICLE_URL, PUBLISHED_AT, EXCERPT, author="Meera Nair")
    ]


def test_rdf_item_is_parsed():
    item = build_item(f"<dc:date>{PUBLISHED_AT.isoformat()}</dc:date>", pubDate=None)
    content = f"""<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
        xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
        {item}</rdf:RDF>"""

    assert parse_feed(content.encode()) == [FeedItem(TITLE, ARTICLE_URL, PUBLISHED_AT, EXCERPT)]


def test_feed_without_items_is_empty():
    assert parse_feed(build_rss()) == []


def test_undated_item_has_no_date():
    assert parse_item(pubDate=None).published_at is None


def test_full_content_is_preferred_to_the_excerpt():
    content = f"<content:encoded><![CDATA[<p>{EXCERPT}</p><p>More.</p>]]></content:encoded>"

    assert parse_item(content).text == f"{EXCERPT}\nMore."


def test_image_caption_is_not_text():
    caption = "<media:content><media:description>File photo</media:description></media:content>"

    assert parse_item(caption, description=None).text == ""


@pytest.mark.parametrize(
    ("markup", "expected"),
    [
        ("<p>One <b>bold</b>\nline.</p><ul><li>Two</li></ul>3<br>4", "One bold line.\nTwo\n3\n4"),
        ("<script>alert(1)</script><style>p {}</style><!-- note -->Text", "Text"),
        ("<table><tr><td>12</td><td>34</td></tr></table>", "12 34"),
        ("<img src='photo.jpg'>", ""),
        ("Margin < 5% &amp;amp; falling&amp;nbsp;", "Margin < 5% & falling"),
        ("Sales \u200crose \u2060today", "Sales rose today"),
        ("क्\u200dष", "क्\u200dष"),
        ("<p>Text</p><p>The post <a>Title</a> appeared first on <a>Ledger</a>.</p>", "Text"),
    ],
)
def test_html_description_becomes_plain_text(markup, expected):
    assert parse_item(description=f"<![CDATA[{markup}]]>").text == expected


@pytest.mark.parametrize(
    "title",
    ["R&amp;D up", "<![CDATA[R&amp;D up]]>", "<![CDATA[R&D up]]>", "R&D up", " R&amp;D\n up"],
)
def test_title_is_the_same_however_it_is_escaped(title):
    assert parse_item(title=title).title == "R&D up"


def test_control_characters_are_removed():
    assert parse_item(title="Sales\x00 rose\x08").title == "Sales rose"


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "windows-1252"])
def test_declared_encoding_is_used(encoding):
    content = build_rss(build_item(title="Café’s £5 deal"), encoding=encoding)

    assert parse_feed(content)[0].title == "Café’s £5 deal"


@pytest.mark.parametrize("prefix", [codecs.BOM_UTF8, b"\r\n  "])
def test_byte_order_mark_or_white_space_may_precede_the_feed(prefix):
    assert parse_feed(prefix + build_rss(build_item()))[0].title == TITLE


def test_relative_link_is_resolved_against_the_feed_url():
    content = build_rss(build_item(link="/news/battery-plant"))

    assert parse_feed(content, feed_url="https://example.com/feeds/rss")[0].url == ARTICLE_URL


@pytest.mark.parametrize(
    "link",
    [None, "javascript:alert(1)", "https://user@example.com/", "https://[", ARTICLE_URL * 60],
    ids=["missing", "script", "credentials", "malformed", "oversized"],
)
def test_item_without_a_usable_link_is_skipped(link):
    content = build_rss(build_item(link=link), build_item())

    assert [item.url for item in parse_feed(content)] == [ARTICLE_URL]


def test_item_without_a_title_is_skipped():
    content = build_rss(build_item(title=" "), build_item())

    assert [item.title for item in parse_feed(content)] == [TITLE]


def test_feed_whose_items_are_all_unusable_is_an_error():
    with pytest.raises(FeedFormatError, match="no item has both a title and a link"):
        parse_feed(build_rss(build_item(link="/news/battery-plant")))


def test_relative_link_is_resolved_against_the_atom_self_link():
    content = f"""<feed xmlns="http://www.w3.org/2005/Atom">
        <link rel="self" href="https://example.com/feed.xml"/>
        <entry><title>{TITLE}</title><link href="/news/battery-plant"/></entry></feed>"""

    assert parse_feed(content.encode())[0].url == ARTICLE_URL


def test_atom_plain_text_keeps_angle_brackets():
    content = f"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title>{TITLE}</title><link href="{ARTICLE_URL}"/>
        <summary type="text">It prints a &lt;plan&gt; tag.</summary></entry></feed>"""

    assert parse_feed(content.encode())[0].text == "It prints a <plan> tag."


@pytest.mark.parametrize("doctype", ["", '<!DOCTYPE rss SYSTEM "rss-0.91.dtd">'])
def test_html_entity_is_decoded(doctype):
    content = build_rss(build_item(title="Caf&eacute;&nbsp;chain"), doctype=doctype)

    assert parse_feed(content)[0].title == "Café chain"


def test_author_defaults_to_that_of_the_feed():
    content = build_rss(
        "<itunes:author>Kabir Rao</itunes:author>",
        build_item("<dc:creator>Meera Nair</dc:creator>"),
        build_item(),
    )

    assert [item.author for item in parse_feed(content)] == ["Meera Nair", "Kabir Rao"]


def test_every_transcript_link_is_listed():
    item = parse_item(
        '<podcast:transcript url="https://example.com/1.vtt" type="text/vtt"/>'
        '<podcast:transcript url="https://example.com/1?a=1&amp;b=2" type="text/plain"/>'
    )

    assert item.transcript_links == (
        TranscriptLink("https://example.com/1.vtt", "text/vtt"),
        TranscriptLink("https://example.com/1?a=1&b=2", "text/plain"),
    )


def test_html_in_an_atom_summary_without_a_type_becomes_plain_text():
    content = f"""<feed xmlns="http://www.w3.org/2005/Atom"><entry>
        <title>{TITLE}</title><link href="{ARTICLE_URL}"/>
        <summary><![CDATA[<p>{EXCERPT}</p>]]></summary></entry></feed>"""

    assert parse_feed(content.encode())[0].text == EXCERPT
