"""Loads the word lists in this directory's TOML files."""

import re
import tomllib
from collections.abc import Iterable
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def load_vocabulary(file_stem: str) -> dict[str, Any]:
    return tomllib.loads((files(__name__) / f"{file_stem}.toml").read_text(encoding="utf-8"))


def split_terms(comma_separated_terms: str) -> frozenset[str]:
    return frozenset(" ".join(term.split()) for term in comma_separated_terms.split(","))


def load_terms(file_stem: str, key: str) -> frozenset[str]:
    return split_terms(load_vocabulary(file_stem)[key])


def load_term_table(file_stem: str, table_name: str) -> dict[str, str]:
    """Map each term in the table to the key that lists it."""
    table = load_vocabulary(file_stem)[table_name]
    return {term: key for key, terms in table.items() for term in split_terms(terms)}


def build_alternation(terms: Iterable[str]) -> str:
    """Return a regex group that prefers the longest term. A space also matches a hyphen."""
    longest_first = sorted(terms, key=lambda term: (-len(term), term))
    alternatives = (r"[\s-]".join(map(re.escape, term.split())) for term in longest_first)
    return f"(?:{'|'.join(alternatives)})"


def normalise_term(matched_text: str) -> str:
    """Return the term that an alternation matched as matched_text."""
    return re.sub(r"[\s-]", " ", matched_text.lower())
