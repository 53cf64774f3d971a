"""Stands in for the language model and the speech server, unless settings name real ones."""

from collections.abc import Iterator
from contextlib import ExitStack, contextmanager

import typer

from firstchai.settings import Settings
from firstchai_dev.background_server import serve_in_background
from firstchai_dev.runtime import SettingValues
from firstchai_dev.samples.replies import collect_prepared_replies
from firstchai_dev.stand_ins.language_model.server import LanguageModelStandIn
from firstchai_dev.stand_ins.speech import SpeechStandIn

DEFAULT_MODEL_VALUES: SettingValues = {
    name: field.default
    for name, field in Settings.model_fields.items()
    if name.startswith(("llm_", "speech_"))
}
"""Overrides whatever the environment says of a real language model or speech server."""


@contextmanager
def serve_missing_models(settings: Settings) -> Iterator[SettingValues]:
    setting_values: SettingValues = {}
    with ExitStack() as stack:
        if settings.llm_base_url is None:
            language_model = LanguageModelStandIn(collect_prepared_replies())
            base_url = stack.enter_context(serve_in_background(language_model.application))
            setting_values |= {"llm_base_url": base_url, "llm_model": "stand-in"}
        if settings.speech_base_url is None:
            speech = SpeechStandIn()
            base_url = stack.enter_context(serve_in_background(speech.application))
            setting_values |= {"speech_base_url": base_url}
            if not speech.uses_espeak:
                typer.echo("espeak-ng is not installed, so episodes hold tones in place of speech.")
        yield setting_values
