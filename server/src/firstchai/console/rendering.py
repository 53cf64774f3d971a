"""Renders console pages."""

import secrets
from collections.abc import Mapping
from datetime import timedelta

from fastapi import Request
from fastapi.responses import HTMLResponse

from firstchai.console.cookies import VISITOR_COOKIE, set_cookie
from firstchai.console.errors import FormError, format_sentence
from firstchai.console.forms.csrf import compute_csrf_token, find_browser_id
from firstchai.console.forms.fields import ConsoleForm
from firstchai.console.notices import find_notice
from firstchai.errors import ApiError
from firstchai.settings import Settings
from firstchai.web.templating import SECURITY_HEADERS, create_templates

CONSOLE_HEADERS = SECURITY_HEADERS | {"Cache-Control": "no-store", "X-Robots-Tag": "noindex"}
VISITOR_LIFETIME = timedelta(days=30)

templates = create_templates("firstchai.console")
templates.filters["format_sentence"] = format_sentence


def render_page(
    request: Request,
    template_name: str,
    context: Mapping[str, object],
    *,
    error: ApiError | None = None,
) -> HTMLResponse:
    """The page shows the message of error, and is sent with its status and headers."""
    settings: Settings = request.app.state.runtime.settings
    existing_browser_id = find_browser_id(request)
    browser_id = existing_browser_id or secrets.token_urlsafe()
    html = templates.get_template(template_name).render(
        context,
        error=error,
        csrf_token=compute_csrf_token(settings, browser_id),
        editor=getattr(request.state, "editor", None),
        notice=find_notice(request),
    )
    response = HTMLResponse(html, headers=CONSOLE_HEADERS)
    if error:
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
    if not existing_browser_id:
        set_cookie(
            response, settings, name=VISITOR_COOKIE, value=browser_id, lifetime=VISITOR_LIFETIME
        )
    return response


def render_form(
    request: Request,
    template_name: str,
    form: ConsoleForm,
    error: ApiError | None = None,
    **context: object,
) -> HTMLResponse:
    if isinstance(error, FormError) and error.field_name:
        form[error.field_name].errors = [error.message]
    return render_page(request, template_name, {"form": form, **context}, error=error)
