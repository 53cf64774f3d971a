"""Renders the HTML of each public page."""

import re
from datetime import date
from http import HTTPStatus

from firstchai.audio.service import find_episode
from firstchai.editions.service import get_published_edition, get_recent_closes
from firstchai.errors import ApiError
from firstchai.leagues.models import INVITE_CODE_LENGTH
from firstchai.public_urls import get_artwork_url, get_edition_page_url, get_invite_page_url
from firstchai.runtime import Runtime
from firstchai.settings import Settings
from firstchai.users.codes import CODE_ALPHABET, normalise_code
from firstchai.web.error_pages import ErrorPage
from firstchai.web.templating import create_templates

INVITE_CODE_PATTERN = re.compile(f"[{CODE_ALPHABET}]{{{INVITE_CODE_LENGTH}}}")

templates = create_templates()


class MalformedInviteError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "MALFORMED_INVITE"
    message = "That invite link is incomplete. Ask for it again"


def render_brief(runtime: Runtime, *, edition_date: date) -> str:
    with runtime.begin_snapshot() as session:
        edition = get_published_edition(session, edition_date=edition_date)
        episode = find_episode(session, edition_date=edition_date)
        recent_closes = get_recent_closes(session, edition_date=edition_date)
    return templates.get_template("public/brief.html").render(
        edition=edition,
        episode=episode,
        recent_closes=recent_closes,
        page_url=get_edition_page_url(runtime.settings, edition_date),
        artwork_url=get_artwork_url(runtime.settings),
    )


def render_invite(settings: Settings, *, code: str) -> str:
    """The league is never looked up, so the page cannot be used to test guessed codes."""
    code = normalise_code(code)
    if not INVITE_CODE_PATTERN.fullmatch(code):
        raise MalformedInviteError
    return templates.get_template("public/invite.html").render(
        code=code,
        page_url=get_invite_page_url(settings, code),
        artwork_url=get_artwork_url(settings),
    )


def render_welcome() -> str:
    return templates.get_template("public/welcome.html").render()


def render_error(page: ErrorPage) -> str:
    return templates.get_template("public/error.html").render(page=page)
