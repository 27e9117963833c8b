import wave
from io import BytesIO

from dueleaf.recognition.speech.audio import SAMPLE_RATE, decode_audio

WAV_MEDIA_TYPE = "audio/wav"


def convert_to_wav(content: bytes) -> bytes:
    """Decode a stored voice note for playback, since not every phone plays Ogg or WebM."""
    samples = decode_audio(content)
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE)
        writer.writeframes(samples.tobytes())
    return output.getvalue()
