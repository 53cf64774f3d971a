import pytest

from firstchai.editions.enums import SectionId
from firstchai.pipeline.audio.pcm import BYTES_PER_SECOND, SAMPLE_RATE
from firstchai.pipeline.audio.script import Segment
from firstchai.pipeline.audio.timeline import Timeline
from firstchai.pipeline.audio.word_budget import Line


def build_clip(sample, duration_seconds):
    return sample * round(SAMPLE_RATE * duration_seconds)


@pytest.fixture
def timeline():
    timeline = Timeline()
    timeline.append_segment(Segment([Line("Greeting")]), [build_clip(b"gg", 1.4)])
    timeline.append_segment(
        Segment([Line("Transition")], section_id=SectionId.AI_TECH), [build_clip(b"tt", 1)]
    )
    timeline.append_segment(
        Segment([Line("Headline"), Line("Summary")], story_id="2027-01-08-01"),
        [build_clip(b"hh", 2), build_clip(b"ss", 3)],
    )
    return timeline


def test_chapter_starts_on_the_next_whole_second(timeline):
    assert timeline.chapters == [{"section_id": "ai_tech", "start_sec": 3}]


def test_chapter_opens_with_half_a_second_of_silence(timeline):
    assert timeline.pcm.index(b"tt") == 3.5 * BYTES_PER_SECOND


def test_story_offset_is_the_first_sample_of_its_headline(timeline):
    assert timeline.story_offsets == [{"story_id": "2027-01-08-01", "start_sec": 5.25}]
    assert timeline.pcm.index(b"hh") == 5.25 * BYTES_PER_SECOND


def test_each_cue_spans_its_clip(timeline):
    assert timeline.transcript[2:] == [
        {"start_sec": 5.25, "end_sec": 7.25, "text": "Headline"},
        {"start_sec": 7.5, "end_sec": 10.5, "text": "Summary"},
    ]
