"""Whole-token profanity matching in English and romanised Hindi.

The word lists come from glin-profanity (MIT, https://github.com/GLINCKER/glin-profanity). Most
of their entries are those of the "List of Dirty, Naughty, Obscene, and Otherwise Bad Words"
(Shutterstock and contributors, CC BY 4.0, https://github.com/LDNOOBW).
"""

import unicodedata
from itertools import combinations

import regex
from glin_profanity.data.dictionary import dictionary  # type: ignore[import-untyped]

# Listed words that are also Indian names or initials, or that have an everyday meaning.
ALLOWED_WORDS = {
    "anal", "bigblack", "bs", "butt", "domination", "escort", "gasti", "girlon", "hardcore",
    "hijra", "jellydonut", "lolita", "maal", "mf", "pataka", "patakha", "pegging", "poof", "poon",
    "saala", "shota", "skeet", "snatch", "snowballing", "spic", "suar", "swastika", "swinger",
    "tastemy", "tharak", "tiedup", "twinkie", "xx",
}  # fmt: skip
# Harmless token sequences that spell a listed word when they are joined.
ALLOWED_PHRASES = {"a and", "an us", "anu s", "pen is"}
# Common words and spellings that the published lists omit.
ADDITIONAL_WORDS = {
    "behanchod", "behenchod", "benchod", "bhadwa", "bhadwe", "bhenchod", "bhosda", "bhosdi",
    "bhosdike", "bsdk", "chutiye", "chutya", "dickhead", "fucked", "fuckoff", "fuckyou", "gaandu",
    "lauda", "lavda", "lavde", "lawda", "maderchod", "wanker", "whore",
}  # fmt: skip


def _split_tokens(text: str) -> list[str]:
    """Return the runs of letters and of digits, without case, accents or invisible characters."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return regex.findall(r"\p{L}+|\d+", regex.sub(r"[\p{M}\p{Cf}]", "", decomposed_text))


def _load_blocked_words() -> set[str]:
    entries = [*dictionary.get_words("english"), *dictionary.get_words("hindi"), *ADDITIONAL_WORDS]
    words = {entry.replace(" ", "") for entry in entries} - ALLOWED_WORDS
    return words | {f"{word}s" for word in words}


BLOCKED_WORDS = _load_blocked_words()


def contains_profanity(text: str) -> bool:
    """Return whether a token, or a sequence of adjacent tokens, spells a blocked word."""
    tokens = _split_tokens(text)
    sequences = (tokens[start:end] for start, end in combinations(range(len(tokens) + 1), 2))
    return any(
        "".join(sequence) in BLOCKED_WORDS and " ".join(sequence) not in ALLOWED_PHRASES
        for sequence in sequences
    )
