"""Rule: a piece uses only the Markdown that the reader view renders, and no link."""

import re
from collections.abc import Iterator

from markdown_it import MarkdownIt

from firstchai.pipeline.validation.violation import Violation, ViolationKind, shorten_excerpt

PLAIN_NODE_TYPES = {"paragraph", "inline", "text"}
BODY_NODE_TYPES = PLAIN_NODE_TYPES | {
    "heading", "blockquote", "bullet_list", "ordered_list", "list_item",
    "em", "strong", "softbreak", "hardbreak", "hr",
}  # fmt: skip
ADDRESS_PATTERN = re.compile(r"\b(?:[a-z]{2,20}://|www\.|mailto:)\S+", re.IGNORECASE)

# The app parses with markdown-it too, so both sides agree on what is a link or a tag.
PARSER = MarkdownIt("js-default", {"html": True})


def check_markup(*, title: str, body: str) -> Iterator[Violation]:
    if _list_node_types(title) - PLAIN_NODE_TYPES:
        yield Violation(ViolationKind.FORMAT, "The title must be plain text, without Markdown.")
    for node_type in sorted(_list_node_types(body) - BODY_NODE_TYPES):
        yield Violation(
            ViolationKind.FORMAT,
            f'The body contains Markdown of the type "{node_type}". '
            "Use only paragraphs, headings, block quotes, lists and emphasis.",
        )
    if address := ADDRESS_PATTERN.search(f"{title}\n{body}"):
        message = f'The address "{shorten_excerpt(address[0])}" must be removed.'
        yield Violation(ViolationKind.FORMAT, message)


def _list_node_types(markdown: str) -> set[str]:
    tokens = PARSER.parse(markdown)
    inline_tokens = [child for token in tokens for child in token.children or ()]
    return {re.sub(r"_(open|close)$", "", token.type) for token in [*tokens, *inline_tokens]}
