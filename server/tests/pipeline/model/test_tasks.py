import json
import re

import pytest

from firstchai.pipeline.model.check import CONTEXT_CHECK_TASK
from firstchai.pipeline.model.replies import build_inlined_schema
from firstchai.pipeline.mover_reasons import MOVER_REASON_TASK
from firstchai.pipeline.quiz.questions import QUESTION_TASK
from firstchai.pipeline.stories.drafting import STORY_TASK
from firstchai.pipeline.stories.ranking import SHARPEST_STORY_TASK, STORY_RANKING_TASK
from firstchai.pipeline.voices.drafting import PIECE_TASK
from firstchai.pipeline.voices.passages import PASSAGE_TASK

WRITING_TASKS = [STORY_TASK, MOVER_REASON_TASK, QUESTION_TASK, PIECE_TASK]
TASKS = [
    CONTEXT_CHECK_TASK,
    STORY_RANKING_TASK,
    SHARPEST_STORY_TASK,
    PASSAGE_TASK,
    *WRITING_TASKS,
    *(task.verification_task for task in WRITING_TASKS),
]

pytestmark = pytest.mark.parametrize("task", TASKS, ids=lambda task: task.name)


def test_schema_has_no_keyword_that_a_server_mishandles(task):
    schema = json.dumps(build_inlined_schema(task.reply_type))

    assert re.findall(r"\$ref|\$defs|maxLength|uniqueItems|multipleOf|pattern", schema) == []


def test_prompt_shows_an_example_that_matches_the_schema(task):
    prompt = task.build_system_prompt()

    example, _ = json.JSONDecoder().raw_decode(prompt, prompt.index('{"'))

    assert task.reply_type.model_validate(example).model_dump() == example
