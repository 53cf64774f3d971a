"""Groups the reports of each event."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from firstchai.pipeline.article import Article
from firstchai.pipeline.feeds.urls import canonicalise_url
from firstchai.pipeline.selection.event_index import MAX_COMPARISON_COUNT, EventIndex
from firstchai.pipeline.selection.fingerprints import Fingerprint, build_fingerprint
from firstchai.pipeline.selection.matching import has_conflicting_names


@dataclass
class _Group:
    articles: list[Article] = field(default_factory=list)
    fingerprints: list[Fingerprint] = field(default_factory=list)


def group_by_event(articles: Iterable[Article]) -> list[list[Article]]:
    """Put each article, oldest first, in the group of its URL or else of its closest match."""
    groups: list[_Group] = []
    groups_by_url: dict[str, _Group] = {}
    index: EventIndex[_Group] = EventIndex()
    for article in sorted(articles, key=lambda article: article.published_at):
        url = canonicalise_url(article.url)
        fingerprint = build_fingerprint(article.title, article.text)
        group = groups_by_url.get(url) or _find_group(index, fingerprint)
        if group is None:
            group = _Group()
            groups.append(group)
        group.articles.append(article)
        group.fingerprints.append(fingerprint)
        groups_by_url[url] = group
        index.add_entry(fingerprint, group)
    return [group.articles for group in groups]


def _find_group(index: EventIndex[_Group], fingerprint: Fingerprint) -> _Group | None:
    for group in index.find_matches(fingerprint):
        # A round-up matches the reports of several events, and must not join them together.
        members = group.fingerprints[:MAX_COMPARISON_COUNT]
        if not any(has_conflicting_names(fingerprint, member) for member in members):
            return group
    return None
