from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles


def mount_public_pages(application: FastAPI) -> None:
    application.mount("/static", StaticFiles(packages=[("firstchai.web", "static")]))
