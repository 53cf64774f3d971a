"""Installs the wheel outside the checkout, and follows an operator's first steps."""

import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

import pytest

from firstchai.clock import SystemClock, get_ist_date
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.clock import FixedClock
from firstchai_dev.samples.replies import collect_prepared_replies
from firstchai_dev.sources.sample_sources import SampleSources
from firstchai_dev.sources.serving import serve_sources
from firstchai_dev.stand_ins.language_model.server import LanguageModelStandIn
from firstchai_dev.stand_ins.speech import SpeechStandIn
from tests.factories.editors import EMAIL, PASSWORD, sign_in
from tests.pages import get_heading, parse_page
from tests.release.installation import Installation

SERVER_DIRECTORY = Path(__file__).parents[2]


class LoopbackSources(SampleSources):
    """The production runtime follows article links, so these lead to the feed stand-in."""

    def build_catalogue(self, base_url):
        self._base_url = base_url
        return super().build_catalogue(base_url)

    def load_feed(self, file_name):
        return super().load_feed(file_name).replace(b"https://example.com", self._base_url.encode())


class OneWordSpeech(SpeechStandIn):
    def synthesise_wav(self, text, gender):
        return super().synthesise_wav("news", gender)


def install_wheel(directory):
    """The new environment sees this one's packages, but not the .pth file of its checkout."""
    build_arguments = ["-m", "hatchling", "build", "--target=wheel", f"--directory={directory}"]
    subprocess.check_call([sys.executable, *build_arguments], cwd=SERVER_DIRECTORY)
    [wheel_path] = directory.glob("*.whl")
    venv.create(directory, symlinks=True)
    pip_command = [sys.executable, "-m", "pip", f"--python={directory}"]
    subprocess.check_call([*pip_command, "install", "--no-index", "--no-deps", wheel_path])
    [package_directory] = directory.glob("lib/*/site-packages")
    (package_directory / "dependencies.pth").write_text(sysconfig.get_path("purelib"))


def build_edition(installation):
    now = SystemClock().get_now()
    with (
        serve_sources(LoopbackSources(FixedClock(now))) as source_values,
        serve_in_background(LanguageModelStandIn(collect_prepared_replies()).application) as url,
        serve_in_background(OneWordSpeech().application) as speech_url,
    ):
        model_values = {"llm_base_url": url, "llm_model": "stand-in", "speech_base_url": speech_url}
        installation.add_settings(source_values | model_values).run_command(
            "editions", "build", f"--date={get_ist_date(now)}"
        )


@pytest.fixture(scope="module")
def installation(tmp_path_factory, production_environment):
    directory = tmp_path_factory.mktemp("installation")
    install_wheel(directory)
    return Installation(directory / "bin/firstchai", directory, production_environment)


@pytest.fixture(scope="module")
def client(installation):
    installation.run_command("migrate")
    installation.run_command("editors", "create", EMAIL, standard_input=PASSWORD)
    build_edition(installation)
    with installation.start_server() as (_, client):
        client.follow_redirects = True
        sign_in(client)
        yield client


def test_package_is_imported_from_the_wheel(installation):
    python_path = installation.executable_path.with_name("python")
    module_path = subprocess.check_output(
        [python_path, "-c", "import firstchai; print(firstchai.__file__)"],
        env=installation.environment,
        text=True,
    )

    assert Path(module_path).is_relative_to(installation.working_directory)


def test_built_edition_is_served_with_its_quiz_and_audio(client):
    edition = client.get("/editions/latest").json()

    assert sum(len(section["stories"]) for section in edition["sections"]) == 12
    assert len(client.get(f"/quizzes/{edition['quizId']}").json()["questions"]) == 5
    assert len(client.get(edition["audio"]["url"]).content) == edition["audio"]["byteCount"]


def test_console_is_served_to_an_editor(client):
    assert get_heading(client.get("/console/")) == "Editions"


@pytest.mark.parametrize("path", ["/", "/console/"])
def test_page_assets_are_in_the_wheel(client, path):
    asset_urls = parse_page(client.get(path)).xpath("//link/@href | //@src")

    assert {client.get(url).status_code for url in asset_urls} == {200}
