"""Validates, cleans and compares the links that feeds supply."""

import re
from urllib.parse import urljoin, urlsplit

MAX_URL_BYTES = 2000
TRACKING_PARAMETER_PATTERN = re.compile(
    r"(utm_\w+|at_\w+|mc_\w+|fbclid|gclid|cmpid|ref|mod|from)(=|$)", re.IGNORECASE
)


def resolve_http_url(link: str, base_url: str) -> str | None:
    """Return the absolute form of link, or None unless it is a plain http or https URL."""
    if not link.strip():
        return None
    try:
        url = urljoin(base_url, link.strip()).replace(" ", "%20")
        parts = urlsplit(url)
    except ValueError:
        return None
    is_http = parts.scheme in ("http", "https") and parts.hostname and "@" not in parts.netloc
    return url if is_http and url.isprintable() and len(url.encode()) <= MAX_URL_BYTES else None


def remove_tracking(url: str) -> str:
    """Drop the fragment and campaign parameters. The result still opens the same page."""
    parts = urlsplit(url)
    parameters = [
        parameter
        for parameter in parts.query.split("&")
        if not TRACKING_PARAMETER_PATTERN.match(parameter)
    ]
    return parts._replace(query="&".join(parameters), fragment="").geturl()


def canonicalise_url(url: str) -> str:
    """Return a comparison key that the http, www, mobile and AMP forms of a page share."""
    parts = urlsplit(remove_tracking(url))
    host = re.sub(r"^(www|m|amp)\.", "", parts.netloc.lower())
    path = "/".join(segment for segment in parts.path.split("/") if segment not in ("", "amp"))
    return f"{host}/{path}?{'&'.join(sorted(parts.query.split('&')))}"
