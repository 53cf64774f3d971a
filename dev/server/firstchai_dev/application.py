"""The real application, with the controls, fault injection and the preview's CORS rules."""

import re
from urllib.parse import urlsplit

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from firstchai.application import create_application
from firstchai.runtime import Runtime
from firstchai_dev.controls import Controls
from firstchai_dev.controls import router as controls_router
from firstchai_dev.faults import FaultMiddleware


def create_dev_application(runtime: Runtime, controls: Controls) -> ASGIApp:
    application = create_application(runtime)
    application.state.controls = controls
    application.include_router(controls_router)
    public_host = re.escape(urlsplit(runtime.settings.public_base_url).hostname or "localhost")
    # Outermost, so that the browser can also read injected faults and unhandled errors.
    return CORSMiddleware(
        FaultMiddleware(application, controls.faults_by_prefix),
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host})(:\d+)?",
        allow_methods=["*"],
        allow_headers=["X-Device-Id", "If-None-Match", "Range"],
        expose_headers=["ETag", "Retry-After"],
    )
