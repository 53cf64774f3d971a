from fastapi import FastAPI

from firstchai.web.assets import VersionedStaticFiles, font_router
from firstchai.web.router import router


def mount_public_pages(application: FastAPI) -> None:
    application.include_router(router, include_in_schema=False)
    application.include_router(font_router, include_in_schema=False)
    application.mount("/static", VersionedStaticFiles(packages=[("firstchai.web", "static")]))
