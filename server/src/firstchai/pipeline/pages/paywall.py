"""Recognises paid pages, which often hold their whole text and hide it with a script."""

import re

from lxml.html import HtmlElement

JSON_SIGNAL_PATTERN = re.compile(
    r"""isAccessibleForFree[\\"'\s]*:[\\"'\s]*(https?:[\\/]+schema\.org[\\/]+)?false""",
    re.IGNORECASE,
)
META_SIGNALS = {
    ("isaccessibleforfree", "false"),
    ("article:content_tier", "locked"),
    ("article:content_tier", "metered"),
}


def has_paywall(page: HtmlElement) -> bool:
    meta_values = {
        (meta.get(attribute, "").lower(), meta.get("content", "").strip().lower())
        for meta in page.iter("meta")
        for attribute in ("itemprop", "property", "name")
    }
    return bool(meta_values & META_SIGNALS) or any(
        JSON_SIGNAL_PATTERN.search(script.text or "") for script in page.iter("script")
    )
