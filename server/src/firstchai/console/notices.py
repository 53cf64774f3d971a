"""The confirmation that a page shows after the action that redirected to it."""

from enum import StrEnum
from http import HTTPStatus

from fastapi import Request
from fastapi.responses import RedirectResponse
from starlette.datastructures import URL


class Notice(StrEnum):
    SIGNED_OUT = "You’re signed out"
    PASSWORD_CHANGED = "Password changed. Other browsers are signed out."
    REVIEWED = "Marked as reviewed"
    CORRECTION_PUBLISHED = "Correction published"
    DRAFT_SAVED = "Draft saved"
    QUESTION_VOIDED = "Question voided. Everyone gets the point."
    BUILD_QUEUED = "Build queued. Reload to follow it."
    AUDIO_QUEUED = "Audio queued. Reload to follow it."
    EDITION_PUBLISHED = "Edition published"
    TRANSCRIPT_SAVED = "Transcript saved"
    PIECE_UNPUBLISHED = "Piece unpublished"


def redirect_with_notice(path: str, notice: Notice) -> RedirectResponse:
    """The URL holds the notice's name, so that a link cannot put other words on a page."""
    url = URL(path).include_query_params(notice=notice.name)
    return RedirectResponse(url, HTTPStatus.SEE_OTHER)


def find_notice(request: Request) -> Notice | None:
    return Notice.__members__.get(request.query_params.get("notice", ""))
