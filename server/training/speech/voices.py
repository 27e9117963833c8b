"""Runs the speech synthesisers of voices.toml."""

import subprocess
import tomllib
from dataclasses import dataclass
from pathlib import Path
from random import Random
from tempfile import TemporaryDirectory

from dueleaf.recognition.speech.phone_network import BLANK

TABLES = tomllib.loads(Path(__file__).with_name("voices.toml").read_text("utf-8"))
SHORT_PHONES = {"AH", "IH", "R", "UH"}

# One item for each word: its phones, each with the voice's symbols for it.
Transcription = list[list[tuple[str, list[str]]]]


@dataclass(frozen=True)
class Voice:
    program: str
    name: str
    symbols: dict[str, str]


def load_voices() -> list[Voice]:
    return [
        Voice(
            group["program"],
            name,
            dict(item.split("=") for item in group.get("symbols", "").split()),
        )
        for group in TABLES["voices"]
        for name in group["names"]
    ]


def transcribe_words(
    random: Random, symbols: dict[str, str], pronunciations: list[str]
) -> Transcription:
    """Choose a phone for each sound. A word with a sound that has no symbol is left out."""
    words = []
    for pronunciation in pronunciations:
        sounds = [
            [phone for phone in sound.split("|") if phone in (BLANK, *symbols)]
            for sound in pronunciation.split()
        ]
        if all(sounds):
            phones = [random.choice([sound[0], *sound]) for sound in sounds]
            words.append(
                [
                    (phone, random.choice(symbols[phone].split("|")).split(","))
                    for phone in phones
                    if phone != BLANK
                ]
            )
    return words


def format_input(random: Random, voice: Voice, sentence: str | Transcription) -> str:
    """Return what the voice's program must be given to say `sentence`."""
    if voice.program == "festival":
        if isinstance(sentence, str):
            return f'(Utterance Text "{sentence}")'
        return f"(Utterance Segments ({_format_festival_segments(random, sentence)}))"
    if isinstance(sentence, str):
        return sentence
    markup = " ".join(_format_pico_word(random, word) for word in sentence)
    speed, pitch = random.randint(70, 120), random.randint(65, 120)
    return f'<speed level="{speed}"><pitch level="{pitch}">{markup}</pitch></speed>'


def synthesize_inputs(voice: Voice, inputs: list[str]) -> list[bytes]:
    with TemporaryDirectory() as directory:
        texts = {Path(directory, f"{index}.wav"): text for index, text in enumerate(inputs)}
        if voice.program == "festival":
            # One process for all, because it takes longer to start than to speak.
            commands = [
                f'(utt.save.wave (utt.synth {text}) "{path}")' for path, text in texts.items()
            ]
            script = "\n".join([f"(voice_{voice.name})", *commands])
            _run_program(["festival", "--pipe"], script)
        for path, text in texts.items():
            if voice.program == "pico":
                _run_program(["pico2wave", "-l", voice.name, "-w", str(path), text])
            elif voice.program == "rhvoice":
                _run_program(["RHVoice-test", "-p", voice.name, "-o", str(path)], text)
        return [path.read_bytes() for path in texts]


def _run_program(arguments: list[str], standard_input: str = "") -> None:
    subprocess.run(arguments, input=standard_input.encode(), capture_output=True, check=True)


def _is_vowel(phone: str) -> bool:
    return phone[0] in "AEIOU"


def _format_pico_word(random: Random, word: list[tuple[str, list[str]]]) -> str:
    symbols = ["".join(phone_symbols) for _, phone_symbols in word]
    if vowel_indexes := [index for index, (phone, _) in enumerate(word) if _is_vowel(phone)]:
        # The stress mark goes before the consonant that starts the syllable.
        symbols.insert(max(random.choice(vowel_indexes[-2:]) - 1, 0), "'")
    return f'<phoneme ph="{"".join(symbols)}"/>'


def _format_festival_segments(random: Random, sentence: Transcription) -> str:
    """Give each symbol a random duration in seconds, and each vowel a pitch in hertz."""
    pitch, tempo = random.uniform(90, 230), random.uniform(0.75, 1.2)
    pause = f"(# 0.2 (0.1 {pitch:.0f}))"
    segments = [pause]
    for word in sentence:
        for phone, symbols in word:
            mean_duration = 0.055 if phone in SHORT_PHONES else 0.1 if _is_vowel(phone) else 0.075
            for symbol in symbols:
                duration = (
                    mean_duration * tempo * random.lognormvariate(0, 0.33) / len(symbols) ** 0.5
                )
                target = f"(0.01 {pitch * random.uniform(0.85, 1.2):.0f})" * _is_vowel(phone)
                segments.append(f"({symbol} {duration:.3f} {target})")
        if random.random() < 0.1 or word is sentence[-1]:
            segments.append(pause)
    return " ".join(segments)
