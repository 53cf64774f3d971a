import json

import pytest
from typer.testing import CliRunner

from firstchai.cli.main import cli

RECORD = {
    "id": "story-1",
    "sourceName": "Harbour Ledger",
    "sourceText": "Kovai Motors earned Rs 412 crore.",
    "headline": "Kovai Motors earns ₹412 crore",
    "summary": "The company reported its earnings.",
    "takeaway": "Business is steady.",
}
VALID_OUTPUT = '{"id": "story-1", "isValid": true, "violations": []}\n'


@pytest.fixture
def path(tmp_path):
    return tmp_path / "stories.jsonl"


def create_line(**overrides):
    return json.dumps(RECORD | overrides, ensure_ascii=False)


def run_command(path):
    return CliRunner().invoke(cli, ["stories", "validate", str(path)])


def test_each_story_gets_one_result_line(path):
    path.write_bytes(f"{create_line()}\n{create_line(id=2, takeaway='It made ₹9.')}".encode())

    result = run_command(path)

    assert result.exit_code == 0
    assert [json.loads(line) for line in result.stdout.splitlines()] == [
        {"id": "story-1", "isValid": True, "violations": []},
        {
            "id": 2,
            "isValid": False,
            "violations": [{"kind": "number", "message": 'The figure "₹9" is not in the source.'}],
        },
    ]


@pytest.mark.parametrize("template", ["\ufeff{}\n", "{}\r\n", "\n  \n{}\n\n"])
def test_byte_order_mark_crlf_and_blank_lines_are_accepted(path, template):
    path.write_bytes(template.format(create_line()).encode())

    assert run_command(path).stdout == VALID_OUTPUT


def test_unicode_line_separator_does_not_split_a_record(path):
    path.write_bytes(create_line(summary="It earned\u2028money.").encode())

    assert run_command(path).stdout == VALID_OUTPUT


@pytest.mark.parametrize(
    ("line", "problem"),
    [
        ("{oops}", "Invalid JSON: key must be a string at column 2"),
        ("[]", "Input should be an object"),
        ('{"id": "a"}', "sourceName: Field required"),
        (create_line(headline=None), "headline: Input should be a valid string"),
    ],
)
def test_malformed_line_gives_one_error_with_its_number(path, line, problem):
    path.write_bytes(f"{create_line()}\n\n{line}\n".encode())

    result = run_command(path)

    assert (result.exit_code, result.stdout) == (1, "")
    assert result.stderr == f"error: {path}, line 3: {problem}\n"


def test_missing_file_gives_an_error(path):
    result = run_command(path)

    assert result.exit_code == 1
    assert result.stderr.startswith(f"error: cannot read {path} as UTF-8 text: ")
