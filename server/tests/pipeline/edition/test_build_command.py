import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from firstchai.audio.models import AudioEpisode
from firstchai.cli.main import cli
from firstchai.editions.enums import EditionStatus
from firstchai.editions.models import Edition
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.speech import SpeechStandIn
from tests.clock import TODAY

pytestmark = pytest.mark.usefixtures("news", "exchanges", "language_model")


@pytest.fixture
def run_build_command(runtime):
    def run_command(*options):
        return CliRunner().invoke(cli, ["editions", "build", *options], obj=lambda: runtime)

    return run_command


def test_command_publishes_todays_edition_with_audio(run_build_command, settings, session):
    with serve_in_background(SpeechStandIn().application) as settings.speech_base_url:
        result = run_build_command()

    assert result.exit_code == 0
    assert "Edition 2027-01-08 is published with a quiz.\n" in result.stdout
    assert "AI & Tech: Quillon unveils an AI chip that uses 40% less power\n" in result.stdout
    assert session.scalar(select(AudioEpisode.edition_id)) == TODAY


def test_speech_failure_is_reported_and_leaves_the_edition_published(run_build_command, session):
    result = run_build_command()

    assert result.exit_code == 1
    assert result.stderr.startswith("error: edition 2027-01-08 is published, but its audio failed")
    assert session.get(Edition, TODAY).status == EditionStatus.PUBLISHED


def test_build_error_is_one_line(run_build_command):
    result = run_build_command("--date", "2027-01-09")

    assert (result.exit_code, result.stderr) == (
        1,
        "error: date 2027-01-09 is in the future; today in IST is 2027-01-08\n",
    )


@pytest.mark.parametrize("date_text", ["2020-01-01", "0001-01-01"])
def test_date_before_any_stored_article_is_refused(run_build_command, session, date_text):
    result = run_build_command("--date", date_text)

    assert result.stderr == f"error: date {date_text} is too old; articles are kept for 14 days\n"
    assert session.scalars(select(Edition)).all() == []


@pytest.mark.parametrize("date_text", ["08/01/2027", "2027-02-30", "yesterday"])
def test_unreadable_date_names_the_format(run_build_command, date_text):
    result = run_build_command("--date", date_text)

    assert result.exit_code == 2
    assert "%Y-%m-%d" in result.stderr
