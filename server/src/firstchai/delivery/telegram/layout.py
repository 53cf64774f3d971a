"""Distributes a post's blocks over messages within Telegram's limits."""

import re
from html import unescape

from firstchai.delivery.telegram.rendering import PostContent

MAX_TEXT_LENGTH = 4096
MAX_ENTITY_COUNT = 100


def compute_layout(content: PostContent, *, previous_layout: list[list[str]]) -> list[list[str]]:
    """Return the block ids of each message.

    A block stays in the message that previous_layout gave it while it fits there. Other blocks go
    into new messages, so a correction that lengthens one message changes no other.
    """
    layout = [
        _take_fitting_blocks(content, block_ids, message_index=message_index)
        for message_index, block_ids in enumerate(previous_layout)
    ]
    assigned_ids = {block_id for block_ids in layout for block_id in block_ids}
    remaining_ids = [block_id for block_id in content.blocks if block_id not in assigned_ids]
    while remaining_ids:
        block_ids = _take_fitting_blocks(content, remaining_ids, message_index=len(layout))
        layout.append(block_ids)
        remaining_ids = remaining_ids[len(block_ids) :]
    return layout


def _take_fitting_blocks(
    content: PostContent, block_ids: list[str], *, message_index: int
) -> list[str]:
    """Return the longest prefix of block_ids that fits in a message, and at least one block."""
    block_count = 1
    while block_count < len(block_ids) and _is_within_limits(
        content.render_message(block_ids[: block_count + 1], message_index=message_index)
    ):
        block_count += 1
    return block_ids[:block_count]


def _is_within_limits(html: str) -> bool:
    """Telegram counts UTF-16 code units after it has parsed the markup."""
    text = unescape(re.sub(r"<[^>]*>", "", html))
    text_length = len(text.encode("utf-16-le")) // 2
    return text_length <= MAX_TEXT_LENGTH and html.count("</") <= MAX_ENTITY_COUNT
