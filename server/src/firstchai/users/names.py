"""The rules for names that other players see: nicknames and league names."""

import unicodedata
from http import HTTPStatus

import regex

from firstchai.errors import ApiError
from firstchai.users.profanity import contains_profanity

# Lengths are in code points, after normalisation.
MIN_NICKNAME_LENGTH = 2
MAX_NICKNAME_LENGTH = 20
MIN_LEAGUE_NAME_LENGTH = 3
MAX_LEAGUE_NAME_LENGTH = 40

# Indic scripts select letter forms with a zero-width joiner or non-joiner (Join_Control).
NICKNAME_PATTERN = regex.compile(r"(?:\p{L}[\p{M}\p{Join_Control}]*|[\d _])+")
# Emoji sequences need joiners and variation selectors, so those are excepted.
INVISIBLE_CHARACTER_PATTERN = regex.compile(
    r"(?![\p{Join_Control}\p{Variation_Selector}])[\p{C}\p{Default_Ignorable_Code_Point}]"
)


class InvalidNicknameError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "INVALID_NICKNAME"


class InvalidLeagueNameError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "INVALID_LEAGUE_NAME"


def parse_nickname(text: str) -> str:
    nickname = _normalise_name(text)
    if not MIN_NICKNAME_LENGTH <= len(nickname) <= MAX_NICKNAME_LENGTH:
        raise InvalidNicknameError(
            f"A nickname needs {MIN_NICKNAME_LENGTH} to {MAX_NICKNAME_LENGTH} characters"
        )
    if not NICKNAME_PATTERN.fullmatch(nickname) or INVISIBLE_CHARACTER_PATTERN.search(nickname):
        raise InvalidNicknameError("Use only letters, digits, spaces and underscores")
    if contains_profanity(nickname):
        raise InvalidNicknameError("Choose a nickname without offensive words")
    return nickname


def parse_league_name(text: str) -> str:
    """Unlike a nickname, a league name may hold punctuation and emoji."""
    name = _normalise_name(text)
    if not MIN_LEAGUE_NAME_LENGTH <= len(name) <= MAX_LEAGUE_NAME_LENGTH:
        raise InvalidLeagueNameError(
            f"A league name needs {MIN_LEAGUE_NAME_LENGTH} to {MAX_LEAGUE_NAME_LENGTH} characters"
        )
    if INVISIBLE_CHARACTER_PATTERN.search(name):
        raise InvalidLeagueNameError("That name has a hidden character. Try typing it again.")
    if not any(character.isalnum() for character in name):
        raise InvalidLeagueNameError("A league name needs at least one letter or digit")
    if contains_profanity(name):
        raise InvalidLeagueNameError("Choose a league name without offensive words")
    return name


def _normalise_name(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", text).split())
