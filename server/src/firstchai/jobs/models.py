from datetime import date, datetime

from sqlalchemy.orm import Mapped, mapped_column

from firstchai.database.base import Model


class LateEditionAlert(Model):
    """Records that the operator has been mailed about a late edition."""

    __tablename__ = "late_edition_alerts"

    edition_date: Mapped[date] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime]
