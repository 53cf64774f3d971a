from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model


class FailureCounter(Model):
    __tablename__ = "failure_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    failure_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
