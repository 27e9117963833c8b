"""Lists the recordings of the public speech corpora, with their phones."""

import csv
import re
import subprocess
import tomllib
from collections.abc import Iterator
from itertools import groupby
from pathlib import Path

from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.pronunciation import (
    convert_to_phones,
    get_first_choice_phones,
    pronounce_phrase,
)

TABLES = tomllib.loads(Path(__file__).with_name("corpora.toml").read_text("utf-8"))
IPA_PHONES = {symbol: phone for phone, text in TABLES["ipa"].items() for symbol in text.split()}
IPA_SYMBOL = re.compile("|".join(sorted(IPA_PHONES, key=len, reverse=True)))
MIN_SPEAKER_AGE = 16

Recording = tuple[Path, list[str]]


def transcribe_english(text: str) -> list[str]:
    return list(get_first_choice_phones(pronounce_phrase(text, load_language_data("en"))[0]))


def transcribe_other_language(text: str, language: str) -> list[str]:
    ipa = subprocess.check_output(
        ["espeak-ng", "-q", "--ipa", "-v", language], input=text, text=True
    )
    # A doubled consonant is one long phone.
    return [phone for phone, _ in groupby(IPA_PHONES[symbol] for symbol in IPA_SYMBOL.findall(ipa))]


def read_recording(path: Path) -> bytes:
    """FLAC is converted, because the server does not accept it."""
    if path.suffix == ".flac":
        return subprocess.check_output(["sox", path, "--type", "wav", "-"])
    return path.read_bytes()


def read_table(path: Path) -> dict[str, str]:
    """Return the rest of each line by its first word."""
    return dict(line.split(maxsplit=1) for line in path.read_text("utf-8").splitlines())


def iterate_librispeech(directory: Path) -> Iterator[Recording]:
    for path in sorted(directory.rglob("*.trans.txt")):
        for name, text in read_table(path).items():
            yield path.with_name(f"{name}.flac"), transcribe_english(text)


def iterate_common_voice(directory: Path) -> Iterator[Recording]:
    for table_path in sorted(directory.rglob("validated.tsv")):
        lines = table_path.read_text("utf-8").split("\n")
        for row in csv.DictReader(lines, delimiter="\t", quoting=csv.QUOTE_NONE):
            path = table_path.with_name("clips") / row["path"]
            if not path.exists():
                continue
            if row["locale"] == "en":
                yield path, transcribe_english(row["sentence"])
            elif row["locale"] in TABLES["other_languages"].split():
                yield path, transcribe_other_language(row["sentence"], row["locale"])


def iterate_speechocean(directory: Path) -> Iterator[Recording]:
    for subset in ("train", "test"):
        texts, paths, speakers, ages = (
            read_table(directory / subset / name)
            for name in ("text", "wav.scp", "utt2spk", "spk2age")
        )
        for name, text in texts.items():
            if int(ages[speakers[name]]) >= MIN_SPEAKER_AGE:
                yield directory / paths[name], transcribe_english(text)


def iterate_an4(directory: Path) -> Iterator[Recording]:
    lines = (directory / "etc/an4_train.transcription").read_text("utf-8").splitlines()
    names = (directory / "etc/an4_train.fileids").read_text("utf-8").split()
    for name, line in zip(names, lines, strict=True):
        # "A" is always the letter in this corpus, which the dictionary also lists as "ae".
        text = re.sub(r"\bA\b", "ae", re.sub(r"<.*?>|\(.*\)", "", line))
        yield directory / f"wav/{name}.wav", transcribe_english(text)


def iterate_audio_mnist(directory: Path) -> Iterator[Recording]:
    """Two of each speaker's fifty repetitions of the digits one to nine."""
    for path in sorted(directory.glob("data/*/[1-9]_*_[01].wav")):
        yield path, transcribe_english(path.name[0])


def iterate_arabic_commands(directory: Path) -> Iterator[Recording]:
    for word, spelling in TABLES["arabic_words"].items():
        for speaker in TABLES["arabic_speakers"]:
            for path in sorted(directory.glob(f"dataset/{word}/{speaker:08}_*.wav")):
                yield path, list(get_first_choice_phones(convert_to_phones(spelling)))


def list_recordings(data_directory: Path) -> list[Recording]:
    return [
        *iterate_librispeech(data_directory / "librispeech"),
        *iterate_common_voice(data_directory / "common-voice"),
        *iterate_speechocean(data_directory / "speechocean762"),
        *iterate_an4(data_directory / "an4"),
        *iterate_audio_mnist(data_directory / "AudioMNIST"),
        *iterate_arabic_commands(data_directory / "arabic-speech-commands-dataset"),
    ]
