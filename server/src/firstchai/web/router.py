"""The pages that shared links open."""

from collections.abc import Callable, Coroutine
from datetime import date
from http import HTTPStatus
from typing import Any

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from fastapi.routing import APIRoute

from firstchai.api.dependencies import ContentCacheDependency, RuntimeDependency
from firstchai.clock import get_ist_date
from firstchai.editions.responses import list_edition_summaries
from firstchai.web import pages
from firstchai.web.error_pages import EXPECTED_ERROR_TYPES, describe_error
from firstchai.web.templating import SECURITY_HEADERS

# Link previewers and uptime monitors send HEAD.
PAGE_METHODS = ["GET", "HEAD"]


class PageRoute(APIRoute):
    """Adds the security headers, and answers a failure with a page instead of JSON."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                response = await handle_request(request)
            except EXPECTED_ERROR_TYPES as error:
                page = describe_error(error)
                response = HTMLResponse(pages.render_error(page), page.status_code, page.headers)
            response.headers.update(SECURITY_HEADERS)
            return response

        return handle_page_request


router = APIRouter(route_class=PageRoute)


@router.api_route("/", methods=PAGE_METHODS)
def redirect_to_latest_brief(runtime: RuntimeDependency) -> Response:
    today = get_ist_date(runtime.clock.get_now())
    with runtime.begin_transaction() as session:
        summaries = list_edition_summaries(session, first_date=date.min, last_date=today, limit=1)
    if not summaries:
        return HTMLResponse(pages.render_welcome())
    return RedirectResponse(f"/brief/{summaries[0].id}", HTTPStatus.FOUND)


@router.api_route("/brief/{edition_date}", methods=PAGE_METHODS)
async def show_brief(
    request: Request, runtime: RuntimeDependency, cache: ContentCacheDependency, edition_date: date
) -> Response:
    return await cache.get_response(
        request,
        key=("brief_page", edition_date),
        render_body=lambda: pages.render_brief(runtime, edition_date=edition_date),
        media_type="text/html",
    )


@router.api_route("/join/{code}", methods=PAGE_METHODS)
async def show_invite(runtime: RuntimeDependency, code: str) -> Response:
    return HTMLResponse(pages.render_invite(runtime.settings, code=code))
