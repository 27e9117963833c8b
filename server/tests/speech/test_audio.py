import numpy as np
import pytest

from dueleaf.recognition.speech.audio import (
    SAMPLE_RATE,
    AudioInfo,
    AudioTooLongError,
    UnreadableAudioError,
    decode_audio,
    probe_audio,
)


@pytest.mark.parametrize(
    ("extension", "media_type"),
    [("ogg", "audio/ogg"), ("m4a", "audio/mp4"), ("webm", "audio/webm"), ("wav", "audio/wav")],
)
def test_probe_finds_type_and_duration_in_the_content(read_voice_note, extension, media_type):
    info = probe_audio(read_voice_note(f"sam-took-250.{extension}"))

    assert info == AudioInfo(media_type, pytest.approx(2, abs=0.1))


@pytest.mark.parametrize("read_audio", [probe_audio, decode_audio])
def test_audio_past_the_limit_is_refused(encode_wav, read_audio):
    with pytest.raises(AudioTooLongError):
        read_audio(encode_wav(np.zeros(121 * SAMPLE_RATE)))


def test_audio_at_the_limit_is_accepted(encode_wav):
    info = probe_audio(encode_wav(np.zeros(120 * SAMPLE_RATE)))

    assert info.duration_seconds == pytest.approx(120)


@pytest.mark.parametrize("read_audio", [probe_audio, decode_audio])
@pytest.mark.parametrize("content", [b"", b"%PDF-1.7\n", b"OggS" + bytes(100)])
def test_content_that_is_not_audio_is_refused(read_audio, content):
    with pytest.raises(UnreadableAudioError):
        read_audio(content)


@pytest.mark.parametrize("read_audio", [probe_audio, decode_audio])
def test_audio_without_samples_is_refused(encode_wav, read_audio):
    with pytest.raises(UnreadableAudioError):
        read_audio(encode_wav(np.zeros(0)))


def test_playlist_cannot_read_a_local_file(read_voice_note, tmp_path, monkeypatch):
    (tmp_path / "local.wav").write_bytes(read_voice_note("sam-took-250.wav"))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(UnreadableAudioError):
        decode_audio(b"ffconcat version 1.0\nfile local.wav\n")
