import numpy as np
import pytest

from dueleaf.recognition.speech.audio import (
    SAMPLE_RATE,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
)


@pytest.mark.parametrize("extension", ["ogg", "m4a", "webm", "wav"])
def test_each_format_is_decoded_at_the_sample_rate(read_voice_note, extension):
    samples = decode_audio(read_voice_note(f"sam-took-250.{extension}"))

    assert len(samples) / SAMPLE_RATE == pytest.approx(2, abs=0.1)


def test_audio_past_the_limit_is_refused(encode_wav):
    with pytest.raises(AudioTooLongError):
        decode_audio(encode_wav(np.zeros(121 * SAMPLE_RATE)))


def test_audio_at_the_limit_is_accepted(encode_wav):
    assert len(decode_audio(encode_wav(np.zeros(120 * SAMPLE_RATE)))) == 120 * SAMPLE_RATE


@pytest.mark.parametrize("content", [b"", b"%PDF-1.7\n", b"OggS" + bytes(100)])
def test_content_that_is_not_audio_is_refused(content):
    with pytest.raises(UnreadableAudioError):
        decode_audio(content)


def test_audio_without_samples_is_refused(encode_wav):
    with pytest.raises(UnreadableAudioError):
        decode_audio(encode_wav(np.zeros(0)))


def test_playlist_cannot_read_a_local_file(read_voice_note, tmp_path, monkeypatch):
    (tmp_path / "local.wav").write_bytes(read_voice_note("sam-took-250.wav"))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UnreadableAudioError):
        decode_audio(b"ffconcat version 1.0\nfile local.wav\n")
