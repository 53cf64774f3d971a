import pytest
from hypothesis import given, settings, strategies

from firstchai.pipeline.download import MAX_DOWNLOAD_BYTES
from firstchai.pipeline.feeds.document import MAX_TAG_COUNT, FeedFormatError
from firstchai.pipeline.feeds.parser import parse_feed
from tests.factories.feeds import build_item, build_rss

VALID_FEED = build_rss(build_item(), build_item())
NESTED_ENTITIES = '<!ENTITY e0 "text">\n' + "\n".join(
    f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(9)
)
CORRUPT_FRAGMENTS = [
    b"\0",
    b"\xff",
    b"&#0;",
    b"&#xD800;",
    b"&#99999999999;",
    b"<![CDATA[",
    b"<!",
    b"</",
]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"", "found no XML element"),
        (b'{"items": []}', "found no XML element"),
        (b"PK\x03\x04\x00\xff", "found no XML element"),
        (b"<!DOCTYPE html><html><body>Access denied<br></body></html>", "found an HTML page"),
        (b"<!doctype html>\n<html lang=en><p>Access denied", "found an HTML page"),
        (b"<urlset><url/></urlset>", "found the root element <urlset>"),
    ],
)
def test_other_format_is_refused(content, expected_cause):
    with pytest.raises(FeedFormatError, match=expected_cause):
        parse_feed(content)


@pytest.mark.parametrize("missing_byte_count", [1, 6, 16, 60, 300])
def test_truncated_feed_is_refused(missing_byte_count):
    with pytest.raises(FeedFormatError, match="the feed is truncated"):
        parse_feed(VALID_FEED[:-missing_byte_count])


def test_content_is_never_opened_as_a_path(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(VALID_FEED)

    with pytest.raises(FeedFormatError, match="found no XML element"):
        parse_feed(bytes(path))


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16"])
def test_entity_declarations_are_refused(encoding):
    doctype = f"<!DOCTYPE rss [\n{NESTED_ENTITIES}\n]>"

    with pytest.raises(FeedFormatError, match="declares XML entities"):
        parse_feed(build_rss(build_item(title="&e9;"), doctype=doctype, encoding=encoding))


def test_article_may_quote_an_entity_declaration():
    content = build_rss(build_item(description='<![CDATA[<code>&lt;!ENTITY a "b"></code>]]>'))

    assert len(parse_feed(content)) == 1


@pytest.mark.parametrize("depth", [99, 50_000])
def test_deep_nesting_is_refused(depth):
    with pytest.raises(FeedFormatError, match="nested more than 100 elements deep"):
        parse_feed(build_rss("<a>" * depth + "</a>" * depth))


def test_too_many_tags_are_refused():
    with pytest.raises(FeedFormatError, match="more than 200000 tags"):
        parse_feed(build_rss("<a/>" * MAX_TAG_COUNT))


def test_too_many_attributes_are_refused():
    attributes = " ".join(f'a{index}=""' for index in range(101))

    with pytest.raises(FeedFormatError, match="more than 100 attributes"):
        parse_feed(build_rss(f"<a {attributes}/>"))


def test_long_prolog_is_refused():
    with pytest.raises(FeedFormatError, match="does not start in the first 4096 bytes"):
        parse_feed(build_rss(doctype="\n" * 4096))


def test_oversized_feed_is_refused():
    with pytest.raises(FeedFormatError, match="larger than 10485760 bytes"):
        parse_feed(build_rss(" " * MAX_DOWNLOAD_BYTES))


@settings(derandomize=True, deadline=None, max_examples=300, database=None)
@given(strategies.integers(0, len(VALID_FEED)), strategies.sampled_from(CORRUPT_FRAGMENTS))
def test_corrupt_feed_gives_printable_items_or_a_printable_error(index, fragment):
    try:
        items = parse_feed(VALID_FEED[:index] + fragment + VALID_FEED[index:])
        output = "".join(item.title + item.url + item.text for item in items)
    except FeedFormatError as error:
        output = str(error)

    assert output.isprintable()
