from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from firstchai.web.assets import VersionedStaticFiles
from firstchai.web.font import router as font_router
from firstchai.web.router import router


def mount_public_pages(application: FastAPI) -> None:
    application.include_router(router, include_in_schema=False)
    application.include_router(font_router, include_in_schema=False)
    static_files = VersionedStaticFiles(packages=[("firstchai.web", "static")])
    application.mount("/static", GZipMiddleware(static_files))
