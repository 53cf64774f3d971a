import json

import pytest
from typer.testing import CliRunner

from firstchai.cli.main import cli
from tests.factories.feeds import ARTICLE_URL, EXCERPT, TITLE, build_item, build_rss


@pytest.fixture
def feed_path(tmp_path):
    path = tmp_path / "feed.xml"
    path.write_bytes(build_rss(build_item(pubDate="Fri, 08 Jan 2027 06:15:00")))
    return path


def run_parse_command(path, *options):
    return CliRunner().invoke(cli, ["feeds", "parse", str(path), *options])


def test_items_are_printed_as_json_in_ist(feed_path):
    assert json.loads(run_parse_command(feed_path).stdout) == [
        {
            "title": TITLE,
            "url": ARTICLE_URL,
            "publishedAt": "2027-01-08T06:15:00+05:30",
            "text": EXCERPT,
        }
    ]


@pytest.mark.parametrize(
    ("timezone", "offset"),
    [("America/New_York", "-05:00"), ("utc", "+00:00"), ("-08:00", "-08:00"), ("+0900", "+09:00")],
)
def test_timezone_option_applies_to_dates_without_a_zone(feed_path, timezone, offset):
    result = run_parse_command(feed_path, "--timezone", timezone)

    assert json.loads(result.stdout)[0]["publishedAt"] == f"2027-01-08T06:15:00{offset}"


@pytest.mark.parametrize("timezone", ["Mars/Base", "Asia", "+99:00", ""])
def test_unknown_timezone_is_an_error(feed_path, timezone):
    result = run_parse_command(feed_path, "--timezone", timezone)

    assert result.exit_code == 1
    assert result.stderr.startswith(f"error: unknown timezone {timezone!r}")


def test_undated_item_is_printed_with_a_warning(feed_path):
    feed_path.write_bytes(build_rss(build_item(pubDate="01/02/2027"), build_item()))

    result = run_parse_command(feed_path)

    assert json.loads(result.stdout)[0]["publishedAt"] is None
    assert result.stderr.startswith("warning: the date of 1 of 2 items is missing")


def test_html_file_gives_one_error_line(feed_path):
    feed_path.write_text("<html><body>Access denied</body></html>")

    result = run_parse_command(feed_path)

    expected = f"error: {feed_path}: expected an RSS or Atom feed, found an HTML page\n"
    assert (result.exit_code, result.output) == (1, expected)


def test_missing_file_gives_one_error_line(feed_path):
    feed_path.unlink()

    result = run_parse_command(feed_path)

    expected = f"error: {feed_path}: No such file or directory\n"
    assert (result.exit_code, result.output) == (1, expected)
