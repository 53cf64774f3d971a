from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from firstchai.api.dependencies import ContentCacheDependency, RuntimeDependency
from firstchai.api.schema import StorableText
from firstchai.quizzes.attempts import submit_attempt
from firstchai.quizzes.schemas import AttemptRequest, AttemptResponse, QuizResponse
from firstchai.quizzes.service import build_quiz_response
from firstchai.users.device import DeviceDependency

router = APIRouter(tags=["quizzes"])


@router.get("/quizzes/{id}", response_model=QuizResponse)
async def read_quiz(
    request: Request,
    runtime: RuntimeDependency,
    cache: ContentCacheDependency,
    quiz_id: Annotated[StorableText, Path(alias="id")],
) -> Response:
    def render_body() -> str:
        with runtime.begin_transaction() as session:
            return build_quiz_response(session, quiz_id=quiz_id).model_dump_json()

    return await cache.get_response(request, key=("quiz", quiz_id), render_body=render_body)


@router.post("/attempts", response_model=AttemptResponse)
def create_attempt(
    body: AttemptRequest, runtime: RuntimeDependency, device: DeviceDependency
) -> Response:
    """Score an attempt. Only the first at today's quiz, received before 23:59 IST, counts."""
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        result = submit_attempt(session, device=device, submission=body, now=now)
    # FastAPI would validate a returned model again, at the cost of a second thread switch.
    return Response(result.model_dump_json(), media_type="application/json")
