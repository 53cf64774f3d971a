import io
import math
from array import array
from contextlib import suppress

import av
import pytest
from mutagen.id3 import CTOCFlags
from mutagen.mp3 import MP3, BitrateMode

from firstchai.audio.chapters import TitledChapter
from firstchai.pipeline.audio.mp3 import encode_mp3
from firstchai.pipeline.audio.pcm import BYTES_PER_SECOND, SAMPLE_RATE
from firstchai.pipeline.audio.speech import SpeechError

CHAPTERS = [TitledChapter("Good morning", 0, 1), TitledChapter("AI & Tech", 1, 3)]


def generate_sine(amplitude, duration_seconds):
    indices = range(round(SAMPLE_RATE * duration_seconds))
    samples = (amplitude * math.sin(math.tau * 1000 * index / SAMPLE_RATE) for index in indices)
    return array("h", (round(32767 * sample) for sample in samples)).tobytes()


def generate_sine_with_peaks():
    return (generate_sine(0.05, 0.5) + generate_sine(0.5, 0.002)) * 6


def encode_file(pcm):
    return io.BytesIO(encode_mp3(pcm, title="First Chai", chapters=CHAPTERS))


def measure_ebur128(file, key):
    with av.open(file) as container:
        graph = av.filter.Graph()
        graph.link_nodes(
            graph.add_abuffer(template=container.streams.audio[0]),
            graph.add("ebur128", "metadata=1:peak=true"),
            graph.add("abuffersink"),
        ).configure()
        metadata = {}
        for frame in container.decode(audio=0):
            graph.push(frame)
            with suppress(BlockingIOError):
                metadata |= graph.pull().metadata
    return float(metadata[f"lavfi.r128.{key}"])


def test_mp3_is_mono_44_1_khz_at_a_constant_96_kbit():
    info = MP3(encode_file(generate_sine(0.2, 3))).info

    assert (info.channels, info.sample_rate, info.bitrate_mode) == (1, 44_100, BitrateMode.CBR)
    assert round(info.bitrate / 1000) == 96


def test_id3_table_of_contents_lists_the_chapters_in_order():
    tags = MP3(encode_file(generate_sine(0.2, 3))).tags

    [table] = tags.getall("CTOC")
    frames = [tags[f"CHAP:{element_id}"] for element_id in table.child_element_ids]

    assert table.flags == CTOCFlags.TOP_LEVEL | CTOCFlags.ORDERED
    assert [(frame.sub_frames["TIT2"], frame.start_time, frame.end_time) for frame in frames] == [
        ("Good morning", 0, 1000),
        ("AI & Tech", 1000, 3000),
    ]


@pytest.mark.parametrize("amplitude", [0.01, 0.99])
def test_loudness_is_minus_16_lufs_at_any_input_level(amplitude):
    file = encode_file(generate_sine(amplitude, 3))

    assert measure_ebur128(file, "I") == pytest.approx(-16, abs=0.2)


def test_loudness_lost_in_the_limiter_is_restored():
    file = encode_file(generate_sine_with_peaks())

    assert measure_ebur128(file, "I") == pytest.approx(-16, abs=0.5)


def test_true_peak_stays_under_minus_1_dbtp():
    file = encode_file(generate_sine_with_peaks())

    assert 20 * math.log10(measure_ebur128(file, "true_peak")) < -1


def test_encoding_preserves_sample_offsets():
    samples = array("f")
    with av.open(encode_file(bytes(BYTES_PER_SECOND) + generate_sine(0.2, 2))) as container:
        for frame in container.decode(audio=0):
            samples.frombytes(bytes(frame.planes[0])[: frame.samples * samples.itemsize])

    onset_index = next(index for index, sample in enumerate(samples) if sample > 0.05)

    assert onset_index == pytest.approx(SAMPLE_RATE, abs=5)
    assert len(samples) == 3 * SAMPLE_RATE


def test_silent_audio_is_refused():
    with pytest.raises(SpeechError, match="silent"):
        encode_file(bytes(3 * BYTES_PER_SECOND))
