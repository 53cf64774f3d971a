"""Reads a request's form once, for the CSRF check, the route and any error page."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import ImmutableMultiDict, UploadFile

from firstchai.api.body_limit import MAX_BODY_BYTES_BY_PATH_PREFIX

MAX_FIELD_COUNT = 20
MAX_FIELD_BYTES = MAX_BODY_BYTES_BY_PATH_PREFIX["/console/"]


@dataclass(frozen=True)
class Submission:
    values: ImmutableMultiDict[str, str]
    file: UploadFile | None


async def read_submission(request: Request) -> AsyncIterator[Submission]:
    async with request.form(
        max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
    ) as form_data:
        values = {name: value for name, value in form_data.items() if isinstance(value, str)}
        files = (value for value in form_data.values() if isinstance(value, UploadFile))
        request.state.submitted_values = values
        yield Submission(ImmutableMultiDict(values), next(files, None))


SubmissionDependency = Annotated[Submission, Depends(read_submission)]
