"""Reads named columns from a CSV file, as published or as saved again by a spreadsheet."""

import csv
import io
import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from firstchai.pipeline.markets.exchange_file import ExchangeFileError
from firstchai.pipeline.markets.parsers.cell_values import parse_date, parse_number
from firstchai.pipeline.markets.parsers.content import decode_text

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
MAX_LINE_COUNT = 50_000
MAX_LINE_LENGTH = 20_000


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    cell_count: int
    column_indexes: Mapping[str, int]


@dataclass(frozen=True)
class Row:
    header: Header
    line_number: int
    cells: Sequence[str]

    def get_text(self, column: str) -> str:
        index = self.header.column_indexes[column]
        return self.cells[index].strip() if index < len(self.cells) else ""

    def has_value(self, column: str, expected: str) -> bool:
        return _normalise_name(self.get_text(column)) == _normalise_name(expected)

    def read_number(self, column: str) -> Decimal:
        self._validate_cell_count(column)
        is_comma_delimited = self.header.delimiter == ","
        try:
            return parse_number(self.get_text(column), prefers_decimal_point=is_comma_delimited)
        except ValueError as error:
            raise self._build_cell_error(column, error) from error

    def read_date(self, column: str, *, exchange_format: str) -> date:
        try:
            return parse_date(self.get_text(column), exchange_format=exchange_format)
        except ValueError as error:
            raise self._build_cell_error(column, error) from error

    def _validate_cell_count(self, column: str) -> None:
        if any(cell.strip() for cell in self.cells[self.header.cell_count :]):
            raise ExchangeFileError(f"line {self.line_number} has more cells than the header")
        # Spreadsheets omit trailing empty cells, so only the last cell of a short row is in doubt.
        has_following_cell = self.header.column_indexes[column] < len(self.cells) - 1
        if len(self.cells) < self.header.cell_count and not has_following_cell:
            raise ExchangeFileError(f"the file is truncated in line {self.line_number}")

    def _build_cell_error(self, column: str, cause: ValueError) -> ExchangeFileError:
        text = self.get_text(column)
        return ExchangeFileError(f"line {self.line_number}: {column} {text!r:.40} {cause}")


def read_rows(content: bytes, columns: Sequence[str]) -> list[Row]:
    """Return the rows below the first line that names every one of columns."""
    lines = io.StringIO(decode_text(content), newline=None).readlines()
    if len(lines) > MAX_LINE_COUNT:
        raise ExchangeFileError(f"the file exceeds the limit of {MAX_LINE_COUNT} lines")
    if any(len(line) > MAX_LINE_LENGTH for line in lines):
        raise ExchangeFileError(f"the file is not CSV: a line exceeds {MAX_LINE_LENGTH} characters")
    header = _find_header(lines, columns)
    rows = [
        Row(header, line_number, _split_line(line, header.delimiter))
        for line_number, line in enumerate(lines[header.line_number :], header.line_number + 1)
    ]
    if rows and not lines[-1].endswith("\n"):
        expected_cell_count = len(rows[-2].cells) if len(rows) > 1 else header.cell_count
        if lines[-1].strip() and len(rows[-1].cells) < expected_cell_count:
            raise ExchangeFileError(f"the file is truncated in line {len(lines)}")
    return rows


def get_only_row(rows: Sequence[Row], column: str, value: str) -> Row:
    matches = [row for row in rows if row.has_value(column, value)]
    if len(matches) != 1:
        raise ExchangeFileError(f"expected one row with {column} {value!r}, found {len(matches)}")
    return matches[0]


def _find_header(lines: Sequence[str], columns: Sequence[str]) -> Header:
    missing_columns = list(columns)
    for line_number, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER], start=1):
        for delimiter in DELIMITERS:
            cells = _split_line(line, delimiter)
            column_indexes = _find_column_indexes(cells, columns)
            unmatched_columns = [column for column in columns if column not in column_indexes]
            if not unmatched_columns:
                return Header(line_number, delimiter, len(cells), column_indexes)
            missing_columns = min(missing_columns, unmatched_columns, key=len)
    raise ExchangeFileError(
        f"the file is truncated or in another format: no column named {', '.join(missing_columns)}"
    )


def _find_column_indexes(cells: Sequence[str], columns: Sequence[str]) -> dict[str, int]:
    columns_by_name = {_normalise_name(column): column for column in columns}
    column_indexes: dict[str, int] = {}
    for index, cell in enumerate(cells):
        if column := columns_by_name.get(_normalise_name(cell)):
            if column in column_indexes:
                raise ExchangeFileError(f"the file has more than one column named {column}")
            column_indexes[column] = index
    return column_indexes


def _split_line(line: str, delimiter: str) -> list[str]:
    # One reader per line, so that an unbalanced quote cannot consume the rows after it.
    return next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))


def _normalise_name(text: str) -> str:
    return re.sub(r"[\s_]", "", text).casefold()
