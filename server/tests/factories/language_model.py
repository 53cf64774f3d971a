from contextlib import contextmanager

from fastapi import Response

from firstchai_dev.background_server import serve_in_background
from firstchai_dev.stand_ins.language_model.server import LanguageModelStandIn, build_completion


@contextmanager
def serve_language_model(settings, prepared):
    stand_in = LanguageModelStandIn(prepared)
    settings.llm_model = "stand-in"
    with serve_in_background(stand_in.application) as settings.llm_base_url:
        yield stand_in


def queue_drafts(language_model, task_name, *drafts):
    """The model gives the drafts in order, and then repeats the last one."""
    remaining_drafts = iter(drafts)
    language_model.handlers[task_name] = lambda data: {"draft": next(remaining_drafts, drafts[-1])}


def answer_unsupported(data):
    check = {"claim": "Kosi raised it", "evidence": "Kaveri raised it", "is_supported": False}
    return {"checks": [check]}


def answer_unavailable(data):
    return Response("Loading model", 503)


def answer_invalid_json(data):
    return build_completion("Here is the story you asked for.")


def answer_truncated(data):
    return build_completion('{"draft": {"headline": "Kav', finish_reason="length")
