"""The Jinja environment and response headers that the public pages and the console share."""

from jinja2 import ChoiceLoader, Environment, PackageLoader, StrictUndefined

from firstchai.editions.enums import INDEX_MARKETS, INDEX_TITLES, SECTION_TITLES, Market
from firstchai.web import formatting
from firstchai.web.assets import get_asset_url

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; media-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    # Page URLs hold invite codes and password reset tokens.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}

MARKET_TITLES = {Market.IN: "India", Market.US: "United States"}


def create_templates(*extra_package_names: str) -> Environment:
    package_names = ("firstchai.web", *extra_package_names)
    templates = Environment(
        loader=ChoiceLoader([PackageLoader(name) for name in package_names]),
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    templates.filters.update(
        format_count=formatting.format_count,
        format_day=formatting.format_day,
        format_duration=formatting.format_duration,
        format_number=formatting.format_number,
        format_short_day=formatting.format_short_day,
        format_sparkline_points=formatting.format_sparkline_points,
        format_time=formatting.format_time,
    )
    templates.tests["http_url"] = formatting.is_http_url
    templates.globals.update(
        get_asset_url=get_asset_url,
        INDEX_MARKETS=INDEX_MARKETS,
        INDEX_TITLES=INDEX_TITLES,
        MARKET_TITLES=MARKET_TITLES,
        SECTION_TITLES=SECTION_TITLES,
    )
    return templates
