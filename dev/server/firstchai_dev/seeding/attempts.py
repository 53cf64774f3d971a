"""Plays the sample members' quizzes through the real rules, which award streaks and badges."""

from datetime import date, datetime, time, timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from firstchai.clock import combine_ist, get_ist_date
from firstchai.quizzes.attempts import submit_attempt
from firstchai.quizzes.models import OPTION_COUNT, Attempt, Quiz
from firstchai.quizzes.schemas import AttemptRequest
from firstchai.runtime import Runtime
from firstchai.users.device import Device
from firstchai.users.models import User
from firstchai_dev.seeding.leagues import MEMBER_DEVICES, OPEN_LEAGUE_DEVICES

ABSENT_MEMBER_COUNT = 2
KNOWN_ANSWER_PROBABILITY = 0.65
DURATION_RANGE_MS = (28_000, 80_000)
EARLIEST_SUBMISSION_TIME = time(6, 15)
SUBMISSION_WINDOW = timedelta(hours=4)


def seed_attempts(runtime: Runtime, *, quiz_dates: list[date]) -> None:
    now = runtime.clock.get_now()
    with runtime.begin_transaction() as session:
        quizzes = select(Quiz).where(Quiz.edition_id.in_(quiz_dates)).order_by(Quiz.edition_id)
        for quiz in session.scalars(quizzes):
            devices = _choose_players(quiz.edition_id, today=get_ist_date(now))
            for device in _list_devices_yet_to_play(session, devices, quiz.edition_id):
                _play_quiz(session, device, quiz, now)


def _choose_players(quiz_date: date, *, today: date) -> list[Device]:
    """The leagues' owner has played every past quiz, and never today's."""
    if quiz_date == today:
        return MEMBER_DEVICES[1::2]
    owner, *members = OPEN_LEAGUE_DEVICES
    return [owner, *Random(str(quiz_date)).sample(members, len(members) - ABSENT_MEMBER_COUNT)]


def _list_devices_yet_to_play(
    session: Session, devices: list[Device], quiz_date: date
) -> list[Device]:
    """A member who was deleted, or moved to another device, is left out."""
    has_played = exists().where(Attempt.user_id == User.id, Attempt.quiz_date >= quiz_date)
    id_hashes = set(session.scalars(select(User.device_id_hash).where(~has_played)))
    return [device for device in devices if device.id_hash in id_hashes]


def _play_quiz(session: Session, device: Device, quiz: Quiz, now: datetime) -> None:
    random = Random(f"{quiz.id} {device.nickname}")
    answers = [
        question.correct_index
        if random.random() < KNOWN_ANSWER_PROBABILITY
        else random.randrange(OPTION_COUNT)
        for question in quiz.questions
    ]
    submission = AttemptRequest(
        id=uuid4(), quiz_id=quiz.id, answers=answers, duration_ms=random.randint(*DURATION_RANGE_MS)
    )
    earliest_submitted_at = combine_ist(quiz.edition_id, EARLIEST_SUBMISSION_TIME)
    submitted_at = min(earliest_submitted_at + random.random() * SUBMISSION_WINDOW, now)
    submit_attempt(session, device=device, submission=submission, now=submitted_at)
