from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from firstchai.api.dependencies import RuntimeDependency
from firstchai.api.schema import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/healthz")
def check_health(runtime: RuntimeDependency) -> HealthResponse:
    """Answer 503 while the database is unreachable."""
    with runtime.begin_transaction() as session:
        session.execute(select(1))
    return HealthResponse(status="ok")
