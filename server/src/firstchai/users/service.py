from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from firstchai.users.device import Device
from firstchai.users.models import User


def get_or_create_user(session: Session, *, device: Device, now: datetime) -> User:
    user_query = select(User).where(User.device_id_hash == device.id_hash)
    if user := session.scalar(user_query):
        return user
    session.execute(
        insert(User)
        .values(device_id_hash=device.id_hash, nickname=device.nickname, created_at=now)
        .on_conflict_do_nothing()
    )
    return session.scalars(user_query).one()
