"""Renders an edition as Telegram HTML, in blocks that are never split between messages."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from html import escape
from itertools import groupby

from firstchai.clock import IST
from firstchai.editions.enums import INDEX_TITLES, SECTION_TITLES, SectionId
from firstchai.editions.models import Correction, Edition, MarketClose, Story

MARKET_BLOCK_ID = "markets"
# Keeps the longest possible block within one message. The edition page lists every correction.
MAX_CORRECTIONS_PER_BLOCK = 3


@dataclass(frozen=True)
class Block:
    section_id: SectionId
    html: str


@dataclass(frozen=True)
class PostContent:
    edition_date: date
    page_url: str
    blocks: dict[str, Block]
    """By block id, in reading order."""

    def render_message(self, block_ids: Sequence[str], *, message_index: int) -> str:
        suffix = " (continued)" if message_index else ""
        paragraphs = [f"<b>First Chai · {self.edition_date:%A, %-d %B %Y}</b>{suffix}"]
        blocks = [block for block_id, block in self.blocks.items() if block_id in block_ids]
        for section_id, section_blocks in groupby(blocks, key=lambda block: block.section_id):
            paragraphs.append(f"<u>{escape(SECTION_TITLES[section_id].upper())}</u>")
            paragraphs.extend(block.html for block in section_blocks)
        paragraphs.append(
            f"{_render_link('Read or listen', self.page_url)}\n"
            "Written with AI from the linked sources. Not investment advice."
        )
        return "\n\n".join(paragraphs)


def build_post_content(edition: Edition, *, page_url: str) -> PostContent:
    market_lines = [
        *(_render_close(close) for close in edition.list_market_closes()),
        *_render_corrections(edition.list_market_corrections()),
    ]
    blocks = {}
    for section in edition.sections:
        if section.id is SectionId.STOCK_MARKET and market_lines:
            blocks[MARKET_BLOCK_ID] = Block(section.id, "\n".join(market_lines))
        for story in section.stories:
            blocks[story.id] = Block(section.id, _render_story(story))
    return PostContent(edition.id, page_url, blocks)


def _render_story(story: Story) -> str:
    lines = [
        f"<b>{escape(story.headline)}</b>",
        escape(story.summary),
        f"<i>{escape(story.takeaway)}</i>",
        *_render_corrections(story.corrections),
        _render_link(story.source_name, story.source_url),
    ]
    return "\n".join(lines)


def _render_close(close: MarketClose) -> str:
    return (
        f"<b>{escape(INDEX_TITLES[close.index])}</b> {close.close:,f} "
        f"({close.change_pct:+.2f}%) · {close.trading_date:%-d %b}"
    )


def _render_corrections(corrections: Sequence[Correction]) -> list[str]:
    return [
        f"<b>Corrected {correction.created_at.astimezone(IST):%-d %b, %H:%M} IST:</b> "
        f"{escape(correction.note)}"
        for correction in corrections[-MAX_CORRECTIONS_PER_BLOCK:]
    ]


def _render_link(text: str, url: str) -> str:
    return f'<a href="{escape(url)}">{escape(text)}</a>'
