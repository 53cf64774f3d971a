"""The model server's part of `firstchai sources check`."""

from firstchai.pipeline.model.client import MAX_PROMPT_LENGTH, open_model_client
from firstchai.pipeline.model.errors import ModelUnavailableError
from firstchai.pipeline.model.replies import Line, Reply
from firstchai.pipeline.model.task import Task
from firstchai.settings import Settings

PADDING_SENTENCE = "Revenue rose 12% to 340 crore in the quarter, the company said. "
PADDING_LENGTH = MAX_PROMPT_LENGTH - 2000


class ContextCheck(Reply):
    first_word: Line
    last_word: Line


CONTEXT_CHECK_TASK = Task("context_check", ContextCheck)


def check_model_server(settings: Settings) -> None:
    """Raise ModelError unless the model reads both ends of a prompt of about the maximum length."""
    expected = ContextCheck(first_word="cardamom", last_word="ginger")
    data = {
        "first_word": expected.first_word,
        "padding": PADDING_SENTENCE * (PADDING_LENGTH // len(PADDING_SENTENCE)),
        "last_word": expected.last_word,
    }
    with open_model_client(settings) as client:
        actual = client.request_reply(CONTEXT_CHECK_TASK, data)
    if actual != expected:
        raise ModelUnavailableError(
            "the model did not read the whole prompt; give it a context of at least 16384 tokens "
            "(OLLAMA_CONTEXT_LENGTH on Ollama)"
        )
