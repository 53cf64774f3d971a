import json

import pytest
from typer.testing import CliRunner

from firstchai.cli.main import cli
from firstchai_dev.stand_ins.exchange_files import (
    render_bse_indices,
    render_cboe_quote,
    render_nasdaq_100,
    render_nse_bundle,
)
from tests.clock import YESTERDAY
from tests.factories.markets import NIFTY, SENSEX, SPX, build_stock


@pytest.fixture
def path(tmp_path):
    return tmp_path / "exchange-file"


def run_parse(file_format, path):
    return CliRunner().invoke(cli, ["markets", "parse", "--format", file_format, str(path)])


def test_parse_prints_figures_as_json_numbers(path):
    path.write_bytes(render_nse_bundle(YESTERDAY, NIFTY, [build_stock("KOSI", "-1.75")]))

    result = run_parse("nse-bundle", path)

    as_of = "2027-01-07T15:30:00+05:30"
    assert json.loads(result.stdout) == {
        "closes": [{"index": "NIFTY50", "close": 23870.4, "changePct": -0.54, "asOf": as_of}],
        "movers": [{"ticker": "KOSI", "changePct": -1.75}],
    }


def test_parse_prints_null_as_of_for_an_undated_file(path):
    path.write_bytes(render_bse_indices(SENSEX))

    assert json.loads(run_parse("bse-indices", path).stdout)["closes"] == [
        {"index": "SENSEX", "close": 80412.35, "changePct": 0.52, "asOf": None}
    ]


def test_parse_reports_a_withheld_move_on_stderr_only(path):
    path.write_bytes(render_nasdaq_100(YESTERDAY, [build_stock("LRKS", "31")]))

    result = run_parse("nasdaq-100", path)

    assert json.loads(result.stdout) == {"closes": [], "movers": []}
    assert result.stderr == "warning: LRKS (+31.00%) is withheld for an editor\n"


def test_parse_warns_of_intraday_prices(path):
    path.write_bytes(render_cboe_quote(YESTERDAY, "SPX", SPX).replace(b"T16:14", b"T11:14"))

    result = run_parse("cboe-quote", path)

    assert result.stderr == "warning: these are not closing prices; no edition would use them\n"


def test_parse_exits_with_one_line_for_an_invalid_file(path):
    path.write_text("<html>\n<body>Denied</body>\n</html>")

    result = run_parse("nse-indices", path)

    expected = f"error: {path}: the file is an HTML page, not nse-indices data\n"
    assert (result.exit_code, result.stdout, result.stderr) == (1, "", expected)


def test_parse_exits_with_one_line_for_a_missing_file(path):
    result = run_parse("nse-indices", path)

    assert (result.exit_code, result.stderr) == (1, f"error: {path}: No such file or directory\n")
