"""Write the phone network's shards: recorded speech from the corpora, or synthetic speech."""

import argparse
from collections.abc import Iterator
from functools import partial
from multiprocessing import Pool
from pathlib import Path
from random import Random

import numpy as np

from dueleaf.recognition.speech.audio import decode_audio
from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.phone_network import compute_spectrogram
from dueleaf.recognition.speech.pronunciation import pronounce_phrase
from dueleaf.recognition.speech.silence import shorten_silences
from training.shards import Clip, write_shard
from training.speech.corpora import Recording, list_recordings, read_recording, transcribe_english
from training.speech.sentences import SentenceGenerator
from training.speech.voices import (
    Voice,
    format_input,
    load_voices,
    synthesize_inputs,
    transcribe_words,
)

RECORDINGS_PER_SHARD = 500
SENTENCES_PER_VOICE = 25


def create_clip(content: bytes, phones: list[str]) -> Clip:
    spectrogram = compute_spectrogram(shorten_silences(decode_audio(content)))
    return Clip(spectrogram.astype(np.float16), phones)


def generate_inputs(
    random: Random, voice: Voice, language: str, sentences: SentenceGenerator
) -> Iterator[tuple[str, list[str]]]:
    """Yield the synthesiser's input and the phones of each sentence."""
    language_data = load_language_data(language)
    for _ in range(SENTENCES_PER_VOICE):
        words = sentences.generate_words()
        if not voice.symbols:
            text = " ".join(words)
            yield format_input(random, voice, text), transcribe_english(text)
            continue
        pronunciations = [random.choice(pronounce_phrase(word, language_data)) for word in words]
        if transcription := transcribe_words(random, voice.symbols, pronunciations):
            phones = [phone for word in transcription for phone, _ in word]
            yield format_input(random, voice, transcription), phones


def write_synthetic_shard(shards_directory: Path, seed: int) -> None:
    random = Random(seed)
    sentences = {language: SentenceGenerator(language, random) for language in ("en", "ar", "he")}
    clips: list[Clip] = []
    for voice in load_voices():
        # There are fewer English voices, so each says more.
        for language in ["ar", "he"] if voice.symbols else ["en"] * 4:
            labels = dict(generate_inputs(random, voice, language, sentences[language]))
            contents = synthesize_inputs(voice, list(labels))
            clips += map(create_clip, contents, labels.values())
    write_shard(shards_directory / f"synthetic-{seed:04}.clips", clips)


def write_recorded_shard(shards_directory: Path, index: int, recordings: list[Recording]) -> None:
    clips = [create_clip(read_recording(path), phones) for path, phones in recordings]
    write_shard(shards_directory / f"recorded-{index:06}.clips", clips)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data-directory", type=Path, required=True, help="holds the corpora")
    parser.add_argument("--shards-directory", type=Path, required=True)
    parser.add_argument("--synthetic-shard-count", type=int, default=10)
    arguments = parser.parse_args()
    directory = arguments.shards_directory
    directory.mkdir(parents=True, exist_ok=True)
    recordings = list_recordings(arguments.data_directory)
    starts = range(0, len(recordings), RECORDINGS_PER_SHARD)
    batches = [(start, recordings[start : start + RECORDINGS_PER_SHARD]) for start in starts]
    with Pool() as pool:
        pool.starmap(partial(write_recorded_shard, directory), batches)
        pool.map(partial(write_synthetic_shard, directory), range(arguments.synthetic_shard_count))


if __name__ == "__main__":
    main()
