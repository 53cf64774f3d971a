import pytest

from firstchai.users.names import (
    InvalidLeagueNameError,
    InvalidNicknameError,
    parse_league_name,
    parse_nickname,
)


@pytest.mark.parametrize(
    "nickname",
    ["प्रिया", "கார்த்திக்", "ਗੁਰਪ੍ਰੀਤ", "অর্ণব", "عائشہ", "ರಾಜ್\u200cಕುಮಾರ್", "José", "Desk_१२ 3"],
)
def test_nickname_accepts_every_script(nickname):
    assert parse_nickname(nickname) == nickname


@pytest.mark.parametrize(
    "nickname",
    [
        "Harshit", "HarShit", "Kshitij", "Dikshit", "Ashit", "Shital", "Ishita", "Gandhi",
        "Randhir", "Anushka", "Anu S", "Swastika", "Swastika S", "Lolita", "Tharak", "Assam",
        "Chodankar", "Saxena", "Titiksha", "Imran Butt", "B S Rao", "MF investor", "A and B",
        "the pen is mighty", "hardcore_quizzer", "classic", "analyst",
    ],
)  # fmt: skip
def test_nickname_accepts_real_names_and_ordinary_words(nickname):
    assert parse_nickname(nickname) == nickname


@pytest.mark.parametrize(
    "nickname",
    [
        "fuck", "FuCk", "f_u_c_k", "fu_ck", "f u c k", "fuc_k", "__fuck__", "big_fu_ck_er",
        "fuck123", "ｆｕｃｋ", "fück", "fu\u200dck", "sh1t", "the bastards", "Chutiya", "chu_tiya",
        "madarchod", "Madar Chod", "BHEN_CHOD", "bhosdike",
    ],
)  # fmt: skip
def test_nickname_refuses_profanity(nickname):
    with pytest.raises(InvalidNicknameError, match="offensive words"):
        parse_nickname(nickname)


def test_nickname_is_trimmed_and_its_spaces_are_collapsed():
    assert parse_nickname("  Nifty \u00a0\t Fifty\n") == "Nifty Fifty"


def test_nickname_is_composed_before_its_length_is_checked():
    assert parse_nickname("e\u0301" * 20) == "é" * 20


@pytest.mark.parametrize("nickname", ["", "a", " a ", "a" * 21])
def test_nickname_refuses_lengths_outside_2_to_20(nickname):
    with pytest.raises(InvalidNicknameError, match="2 to 20 characters"):
        parse_nickname(nickname)


@pytest.mark.parametrize(
    "nickname",
    ["a-b", "<b>", "chai☕", "a\0b", "a\ud800", "\u093f\u093f", "a\u202eb", "\u3164" * 2],
)
def test_nickname_refuses_other_characters(nickname):
    with pytest.raises(InvalidNicknameError, match="letters, digits, spaces and underscores"):
        parse_nickname(nickname)


@pytest.mark.parametrize("name", ["R&D", "IIM-B ’27", "चाय पे चर्चा", "Devs 👩‍💻 ❤️", "a" * 40])
def test_league_name_accepts_punctuation_and_emoji(name):
    assert parse_league_name(name) == name


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [
        (" ab ", "3 to 40 characters"),
        ("a" * 41, "3 to 40 characters"),
        ("Team\0A", "hidden character"),
        ("Team\u202eA", "hidden character"),
        ("Team\ud800", "hidden character"),
        ("---", "at least one letter or digit"),
        ("Team F.U.C.K", "offensive words"),
    ],
)
def test_league_name_error_names_the_cause(name, expected_message):
    with pytest.raises(InvalidLeagueNameError, match=expected_message):
        parse_league_name(name)
