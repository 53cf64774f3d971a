from datetime import date, datetime
from enum import StrEnum
from typing import TypedDict

from pydantic import JsonValue
from sqlalchemy import ARRAY, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSON, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from firstchai.database.base import Model


class RunKind(StrEnum):
    EDITION = "edition"
    AUDIO = "audio"
    VOICES = "voices"


class RunOutcome(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    INTERRUPTED = "interrupted"
    """The process died, and a later run took over."""


class RecordedViolation(TypedDict):
    kind: str
    message: str


class RunStage(Model):
    __tablename__ = "run_stages"

    id: Mapped[int] = mapped_column(primary_key=True)
    run_id: Mapped[int] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    started_at: Mapped[datetime]
    duration_ms: Mapped[int | None]
    """Null while the stage runs, and for the stage in which the process died."""
    failures: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    """Errors that did not stop the run, such as one unreachable feed."""


class RejectedDraft(Model):
    __tablename__ = "rejected_drafts"

    id: Mapped[int] = mapped_column(primary_key=True)
    run_id: Mapped[int] = mapped_column(ForeignKey("runs.id", ondelete="CASCADE"), index=True)
    task_name: Mapped[str]
    source_name: Mapped[str]
    source_url: Mapped[str]
    revision_number: Mapped[int]
    """Zero for the first draft."""
    # JSON keeps the order of the draft's fields; JSONB would sort them.
    content: Mapped[dict[str, JsonValue]] = mapped_column(JSON)
    violations: Mapped[list[RecordedViolation]] = mapped_column(JSONB)


class Run(Model):
    __tablename__ = "runs"
    __table_args__ = (Index(None, "target_date", "kind"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    kind: Mapped[RunKind]
    target_date: Mapped[date]
    outcome: Mapped[RunOutcome]
    error: Mapped[str | None]
    started_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    stages: Mapped[list[RunStage]] = relationship(
        order_by=RunStage.id, cascade="all, delete-orphan"
    )
    rejected_drafts: Mapped[list[RejectedDraft]] = relationship(
        order_by=RejectedDraft.id, cascade="all, delete-orphan"
    )
