from fastapi import FastAPI

from firstchai.runtime import Runtime


def mount_console(application: FastAPI, runtime: Runtime) -> None:
    console = FastAPI(openapi_url=None)
    console.state.runtime = runtime
    application.mount("/console", console)
