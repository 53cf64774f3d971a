from fastapi import APIRouter, Depends, FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.responses import RedirectResponse

from firstchai.console.accounts.dependencies import require_editor
from firstchai.console.accounts.router import router as accounts_router
from firstchai.console.accounts.sign_in_router import router as sign_in_router
from firstchai.console.corrections.router import router as corrections_router
from firstchai.console.error_handlers import register_error_handlers
from firstchai.console.forms.csrf import verify_csrf_token
from firstchai.console.forms.submission import read_submission
from firstchai.console.queue.router import router as queue_router
from firstchai.console.review.router import router as review_router
from firstchai.console.voices.router import router as voices_router
from firstchai.runtime import Runtime

EDITOR_ROUTERS: tuple[APIRouter, ...] = (
    queue_router,
    review_router,
    corrections_router,
    voices_router,
    accounts_router,
)
# The form is read first, so that a refusal by either check can show what was typed.
EDITOR_DEPENDENCIES = (
    Depends(read_submission),
    Depends(require_editor),
    Depends(verify_csrf_token),
)


def mount_console(application: FastAPI, runtime: Runtime) -> None:
    console = FastAPI(openapi_url=None)
    console.state.runtime = runtime
    # Compression cannot reveal the CSRF token (BREACH) while no page repeats text from its URL.
    console.add_middleware(GZipMiddleware)
    register_error_handlers(console)
    console.include_router(sign_in_router, dependencies=[Depends(verify_csrf_token)])
    for router in EDITOR_ROUTERS:
        console.include_router(router, dependencies=EDITOR_DEPENDENCIES)
    # Starlette's own redirect is absolute, and can lose https behind a proxy.
    application.add_route("/console", lambda request: RedirectResponse("/console/"))
    application.mount("/console", console)
