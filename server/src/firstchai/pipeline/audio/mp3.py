"""Encodes an episode as a constant-bitrate MP3 with ID3 chapters."""

import io
from fractions import Fraction

import av

from firstchai.audio.chapters import TitledChapter
from firstchai.pipeline.audio.loudness import normalise_loudness
from firstchai.pipeline.audio.pcm import CHANNEL_LAYOUT, SAMPLE_RATE

BIT_RATE = 96_000
TARGET_LUFS = -16
# At this bit rate, the encoder scales its input by 0.95.
ENCODER_ATTENUATION_DB = 0.45


def encode_mp3(pcm: bytes, *, title: str, chapters: list[TitledChapter]) -> bytes:
    output = io.BytesIO()
    # More players read ID3v2.3 than FFmpeg's default, ID3v2.4.
    with av.open(output, "w", format="mp3", container_options={"id3v2_version": "3"}) as container:
        container.metadata.update(title=title, artist="First Chai")
        container.set_chapters(
            [
                {
                    "id": index,
                    "start": chapter.start_sec,
                    "end": chapter.end_sec,
                    "time_base": Fraction(1),
                    "metadata": {"title": chapter.title},
                }
                for index, chapter in enumerate(chapters)
            ]
        )
        stream = container.add_stream("mp3", rate=SAMPLE_RATE)
        stream.codec_context.layout = CHANNEL_LAYOUT
        stream.codec_context.format = "fltp"
        stream.codec_context.bit_rate = BIT_RATE
        for frame in normalise_loudness(pcm, target_lufs=TARGET_LUFS + ENCODER_ATTENUATION_DB):
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()
