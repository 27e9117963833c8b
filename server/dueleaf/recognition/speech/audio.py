"""Checks and decodes voice notes with PyAV."""

import io
from collections.abc import Iterator
from contextlib import contextmanager
from itertools import chain

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

MAX_DURATION_SECONDS = 120
# In hertz, as the acoustic model requires.
SAMPLE_RATE = 16_000

# No other FFmpeg demuxer is allowed: a playlist could name local files or URLs.
_DEMUXERS = "ogg,m4a,webm,wav,mp3,aac,amr"

Samples = NDArray[np.int16]


class UnreadableAudioError(ValueError):
    """The content is not audio in a supported format."""


class AudioTooLongError(ValueError):
    """The audio is longer than MAX_DURATION_SECONDS."""


def decode_audio(content: bytes) -> Samples:
    """Return `content` as mono samples at SAMPLE_RATE."""
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    chunks = []
    sample_count = 0
    with _open_audio(content) as container:
        # None flushes the resampler.
        for frame in chain(container.decode(audio=0), [None]):
            for resampled_frame in resampler.resample(frame):
                chunks.append(resampled_frame.to_ndarray()[0])
                sample_count += resampled_frame.samples
            _check_duration(sample_count / SAMPLE_RATE)
    if not chunks:
        raise UnreadableAudioError("content has no audio samples")
    return np.concatenate(chunks, dtype=np.int16)


@contextmanager
def _open_audio(content: bytes) -> Iterator[InputContainer]:
    options = {"format_whitelist": _DEMUXERS}
    try:
        with av.open(io.BytesIO(content), "r", container_options=options) as container:
            if not container.streams.audio or container.streams.video:
                raise UnreadableAudioError("content must have an audio stream and no video stream")
            yield container
    except av.FFmpegError as error:
        raise UnreadableAudioError(f"content cannot be decoded: {error}") from error


def _check_duration(duration_seconds: float) -> None:
    # Rounded, because an encoder pads a recording that was stopped exactly at the limit.
    if round(duration_seconds) > MAX_DURATION_SECONDS:
        raise AudioTooLongError(f"audio exceeds MAX_DURATION_SECONDS={MAX_DURATION_SECONDS}")
