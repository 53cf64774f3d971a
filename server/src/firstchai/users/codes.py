"""Random codes that people read and type: invite codes and recovery codes."""

import secrets
import unicodedata

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
"""Omits O, I, 0 and 1, which look alike. Each character carries 5 bits."""


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalise_code(text: str) -> str:
    """Return text in upper case, without spaces, dashes or other separators."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()
