import re
from http import HTTPStatus

from fastapi import APIRouter, HTTPException
from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from firstchai.api.dependencies import RuntimeDependency
from firstchai.audio.service import AudioNotFoundError, get_audio_path

AUDIO_ID_PATTERN = re.compile(r"[0-9a-f-]{1,64}")
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"

router = APIRouter(tags=["audio"])


class AudioFileResponse(FileResponse):
    """Reports a refused Range header as {code, message}, where Starlette sends plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_or_raise(message: Message) -> None:
            if message.get("status", HTTPStatus.OK) >= HTTPStatus.BAD_REQUEST:
                content_range = Headers(raw=message["headers"]).get("Content-Range")
                headers = {"Content-Range": content_range} if content_range else None
                raise HTTPException(message["status"], headers=headers)
            await send(message)

        await super().__call__(scope, receive, send_or_raise)


@router.head("/audio/{audio_id}.mp3", include_in_schema=False)
@router.get("/audio/{audio_id}.mp3", response_class=FileResponse)
def read_audio(runtime: RuntimeDependency, audio_id: str) -> AudioFileResponse:
    """Serve any rendering on disk, so that a replaced episode keeps playing for its listeners."""
    path = get_audio_path(runtime.settings, audio_id)
    if not (AUDIO_ID_PATTERN.fullmatch(audio_id) and path.is_file()):
        raise AudioNotFoundError
    return AudioFileResponse(
        path, media_type="audio/mpeg", headers={"Cache-Control": IMMUTABLE_CACHE_CONTROL}
    )
