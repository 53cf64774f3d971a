"""The uncompressed form of an episode: 16-bit mono samples at 44.1 kHz, held as bytes."""

import io
from collections.abc import Iterator

import av

SAMPLE_RATE = 44_100
SAMPLE_FORMAT = "s16"
CHANNEL_LAYOUT = "mono"
BYTES_PER_SAMPLE = 2
BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE


def decode_wav(wav: bytes) -> bytes:
    """Convert from the sample rate and format that the WAV header declares."""
    resampler = av.AudioResampler(SAMPLE_FORMAT, CHANNEL_LAYOUT, SAMPLE_RATE)
    with av.open(io.BytesIO(wav), "r", format="wav") as container:
        # A plane is padded beyond its last sample.
        return b"".join(
            bytes(frame.planes[0])[: frame.samples * BYTES_PER_SAMPLE]
            for source_frame in [*container.decode(audio=0), None]
            for frame in resampler.resample(source_frame)
        )


def split_into_frames(pcm: bytes) -> Iterator[av.AudioFrame]:
    for offset in range(0, len(pcm), BYTES_PER_SECOND):
        chunk = pcm[offset : offset + BYTES_PER_SECOND]
        frame = av.AudioFrame(SAMPLE_FORMAT, CHANNEL_LAYOUT, len(chunk) // BYTES_PER_SAMPLE)
        frame.planes[0].update(chunk)
        frame.sample_rate = SAMPLE_RATE
        frame.pts = offset // BYTES_PER_SAMPLE
        yield frame
