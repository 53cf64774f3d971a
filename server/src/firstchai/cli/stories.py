import json
from dataclasses import asdict
from pathlib import Path

import typer
from pydantic import StrictInt, ValidationError

from firstchai.api.schema import Schema
from firstchai.cli.context import exit_with_error
from firstchai.pipeline.validation.validator import validate_story

commands = typer.Typer(help="Check stories against their sources.", no_args_is_help=True)


class StoryRecord(Schema):
    id: str | StrictInt
    source_name: str
    source_text: str
    headline: str
    summary: str
    takeaway: str


@commands.command("validate")
def validate_stories(file: Path) -> None:
    """Print {id, isValid, violations} for each story in a JSON Lines file.

    Each line of FILE holds {id, sourceName, sourceText, headline, summary, takeaway}.
    """
    for record in _read_records(file):
        violations = validate_story(
            headline=record.headline,
            summary=record.summary,
            takeaway=record.takeaway,
            source_text=record.source_text,
            source_name=record.source_name,
        )
        result = {
            "id": record.id,
            "isValid": not violations,
            "violations": [asdict(violation) for violation in violations],
        }
        typer.echo(json.dumps(result, ensure_ascii=False))


def _read_records(file: Path) -> list[StoryRecord]:
    try:
        content = file.read_text(encoding="utf-8-sig")
    except (OSError, UnicodeDecodeError) as error:
        exit_with_error(f"cannot read {file} as UTF-8 text: {error}")
    # str.splitlines would also split at U+2028, which JSON allows inside a string.
    return [
        _parse_record(line, location=f"{file}, line {line_number}")
        for line_number, line in enumerate(content.split("\n"), start=1)
        if line.strip()
    ]


def _parse_record(line: str, *, location: str) -> StoryRecord:
    try:
        return StoryRecord.model_validate_json(line)
    except ValidationError as error:
        problem = error.errors()[0]
        field_prefix = f"{problem['loc'][0]}: " if problem["loc"] else ""
        # The parser sees one line at a time, so its own line number is always 1.
        message = problem["msg"].replace("line 1 column", "column")
        exit_with_error(f"{location}: {field_prefix}{message}")
