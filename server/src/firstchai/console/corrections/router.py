from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from firstchai.api.dependencies import RuntimeDependency
from firstchai.console.corrections import upload_storage
from firstchai.console.corrections.closes import CloseTarget
from firstchai.console.corrections.movers import MoverTarget
from firstchai.console.corrections.page import CorrectionPageDependency
from firstchai.console.corrections.stories import StoryTarget
from firstchai.console.corrections.uploads import UploadForm, UploadTarget
from firstchai.console.errors import FormError
from firstchai.console.rendering import CONSOLE_HEADERS
from firstchai.editions.enums import Market, MarketIndex

router = APIRouter()


@router.get("/editions/{edition_date}/stories/{story_id}")
def show_story_form(page: CorrectionPageDependency, story_id: str) -> Response:
    return page.show_form(StoryTarget(story_id))


@router.post("/editions/{edition_date}/stories/{story_id}")
def correct_story(page: CorrectionPageDependency, story_id: str) -> Response:
    return page.submit_form(StoryTarget(story_id))


@router.get("/editions/{edition_date}/closes/{index}")
def show_close_form(page: CorrectionPageDependency, index: MarketIndex) -> Response:
    return page.show_form(CloseTarget(index))


@router.post("/editions/{edition_date}/closes/{index}")
def correct_close(page: CorrectionPageDependency, index: MarketIndex) -> Response:
    return page.submit_form(CloseTarget(index))


# A ticker can contain a slash.
@router.get("/editions/{edition_date}/movers/{market}/{ticker:path}")
def show_mover_form(page: CorrectionPageDependency, market: Market, ticker: str) -> Response:
    return page.show_form(MoverTarget(market, ticker))


@router.post("/editions/{edition_date}/movers/{market}/{ticker:path}")
def correct_mover(page: CorrectionPageDependency, market: Market, ticker: str) -> Response:
    return page.submit_form(MoverTarget(market, ticker))


@router.get("/editions/{edition_date}/upload")
def show_upload_form(page: CorrectionPageDependency) -> Response:
    return page.show_form(UploadTarget())


@router.post("/editions/{edition_date}/upload")
async def upload_exchange_file(page: CorrectionPageDependency) -> Response:
    form = UploadForm(page.submission.values)
    file = page.submission.file
    try:
        form.check_fields()
        if not (file and file.filename):
            raise FormError("Choose a file.", field_name="file")
        content = await file.read()
        async with upload_storage.store_upload(
            page.runtime.settings, file_format=form.file_format.data, content=content
        ) as stored_url:
            target = UploadTarget(file.filename, content, stored_url)
            return await run_in_threadpool(page.save_form, target, form)
    except FormError as error:
        return await run_in_threadpool(page.show_form, UploadTarget(), form, error)


@router.get("/uploads/{file_name}")
def download_exchange_file(
    runtime: RuntimeDependency,
    file_name: Annotated[str, Path(pattern=upload_storage.UPLOAD_NAME_PATTERN)],
) -> Response:
    path = upload_storage.get_upload_path(runtime.settings, file_name)
    if not path.is_file():
        raise HTTPException(HTTPStatus.NOT_FOUND)
    return FileResponse(path, filename=file_name, headers=CONSOLE_HEADERS)
