import secrets
from datetime import time, timedelta

from sqlalchemy import select

from firstchai.audio.service import get_audio_path
from firstchai.clock import combine_ist
from firstchai.delivery.models import Delivery
from firstchai.users.push_registration import PushPlatform, PushRegistration
from tests.clock import NOW, TODAY
from tests.factories.editions import create_episode
from tests.factories.users import create_user


def parse_ist_time(time_text, day=TODAY):
    return combine_ist(day, time.fromisoformat(time_text))


def create_registration(session, **overrides):
    fields = {
        "user_id": create_user(session).id,
        "token": secrets.token_hex(32),
        "platform": PushPlatform.IOS,
        "reminder_time": time(7),
        "reminder_set_at": NOW - timedelta(days=3),
        "evening_teaser": True,
        "teaser_set_at": NOW - timedelta(days=3),
    }
    registration = PushRegistration(**fields | overrides)
    session.add(registration)
    session.commit()
    return registration


def register_device(client, headers, **overrides):
    body = {"token": "ab" * 32, "platform": "ios", "reminderTime": "07:30", "eveningTeaser": True}
    return client.post("/devices/push-token", headers=headers, json=body | overrides)


def list_delivery_results(session):
    query = select(Delivery.status, Delivery.error).order_by(Delivery.status, Delivery.error)
    return [tuple(row) for row in session.execute(query)]


def list_token_states(session):
    disabled_times = session.scalars(select(PushRegistration.disabled_at))
    return ["disabled" if disabled_at else "enabled" for disabled_at in disabled_times]


def create_episode_with_file(session, settings, edition, content=b"first rendering"):
    episode = create_episode(session, edition, id=f"{edition.id}-{secrets.token_hex(6)}")
    path = get_audio_path(settings, episode.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    return episode
