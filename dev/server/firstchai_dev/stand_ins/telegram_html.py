"""Parses the HTML subset that Telegram accepts."""

import re
from html.parser import HTMLParser

SUPPORTED_TAGS = {"b", "i", "u", "s", "a", "code", "pre", "blockquote"}
UNESCAPED_PATTERN = re.compile(r"&(?!(lt|gt|amp|quot|#[0-9]+|#x[0-9a-fA-F]+);)|<(?!/?[a-z])")


class _EntityParser(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.text = ""
        self.entity_count = 0
        self.open_tags: list[str] = []

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag not in SUPPORTED_TAGS:
            raise ValueError(f'Unsupported start tag "{tag}"')
        self.open_tags.append(tag)
        self.entity_count += 1

    def handle_endtag(self, tag: str) -> None:
        if not self.open_tags or self.open_tags.pop() != tag:
            raise ValueError(f'Unmatched end tag "{tag}"')

    def handle_data(self, data: str) -> None:
        self.text += data


def parse_telegram_html(html: str) -> tuple[str, int]:
    """Return the visible text and the entity count. Raise ValueError for malformed markup."""
    if match := UNESCAPED_PATTERN.search(html):
        raise ValueError(f"Unescaped character at offset {match.start()}")
    parser = _EntityParser()
    parser.feed(html)
    parser.close()
    if parser.open_tags:
        raise ValueError(f'Unclosed start tag "{parser.open_tags[-1]}"')
    return parser.text, parser.entity_count
