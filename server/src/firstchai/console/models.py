from datetime import datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model
from firstchai.editions.models import EditionKey

EditorKey = Annotated[int, mapped_column(ForeignKey("editors.id", ondelete="CASCADE"))]


class Editor(Model):
    __tablename__ = "editors"

    id: Mapped[int] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    """In lower case."""
    password_hash: Mapped[str]
    created_at: Mapped[datetime]


class SignIn(Model):
    """One signed-in browser. Its token is accepted only while this row exists."""

    __tablename__ = "sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    editor_id: Mapped[EditorKey] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class ReviewRequest(Model):
    """Records that an editor has been mailed about an edition."""

    __tablename__ = "review_requests"

    edition_id: Mapped[EditionKey] = mapped_column(primary_key=True)
    editor_id: Mapped[EditorKey] = mapped_column(primary_key=True)
