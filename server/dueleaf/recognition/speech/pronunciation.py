"""Writes words and names of any supported script in phones.

A pronunciation is a list of sounds, each with one or more alternative phones: "S AA|AH M IY". A
sound with the alternative BLANK may be left out.
"""

import re
from collections import defaultdict
from functools import cache, lru_cache
from itertools import islice, product
from pathlib import Path

from pocketsphinx import Config

from dueleaf.parsing.text import normalize_text
from dueleaf.recognition.speech.language_data import LanguageData, load_data_file
from dueleaf.recognition.speech.phone_network import BLANK

_WORD = re.compile(r"""[^\W\d_](?:[^\W\d_]|['"])*""")
# Normalisation writes the final "a" of ليلى as "i".
_FINAL_ALEF_MAQSURA = re.compile(r"ى\b")
_UNVOWELLED_SCRIPT = re.compile("[א-תء-ي]")
_CONSONANT_GAP = re.compile("(?<=[^aeiou]) (?=[^aeiou])", re.IGNORECASE)
_UNWRITTEN_VOWEL = "@"
_MAX_VARIANT_COUNT = 20


def pronounce_phrase(phrase: str, language: LanguageData, is_name: bool = False) -> list[str]:
    """Return the pronunciations, likeliest first; none for a script without a table."""
    text = re.sub(r"\d+", lambda digits: f" {language.spell_number(digits[0])} ", phrase)
    spellings = _WORD.findall(_normalize_spelling(text))
    words = [variants for word in spellings if (variants := _pronounce_word(word, is_name))]
    return list(map(" ".join, islice(product(*words), _MAX_VARIANT_COUNT))) if words else []


def get_first_choice_phones(pronunciation: str) -> tuple[str, ...]:
    phones = (sound.split("|")[0] for sound in pronunciation.split())
    return tuple(phone for phone in phones if phone != BLANK)


def _normalize_spelling(text: str) -> str:
    return normalize_text(_FINAL_ALEF_MAQSURA.sub("ا", text))


@lru_cache(maxsize=20_000)
def _pronounce_word(word: str, is_name: bool) -> list[str]:
    english_variants = load_english_dictionary().get(word, []) if word.isascii() else []
    # A name such as "Nadia" is said in the English way or as it is spelled.
    if english_variants and not is_name:
        return english_variants
    spellings = _load_spellings().get(word) or [_transliterate_word(word)]
    variants = filter(get_first_choice_phones, map(convert_to_phones, spellings))
    return list(dict.fromkeys([*english_variants, *variants]))


@cache
def load_english_dictionary() -> dict[str, list[str]]:
    pronunciations = defaultdict(list)
    for line in Path(Config()["dict"]).read_text("utf-8").splitlines():
        # An alternative pronunciation is listed as "word(2)".
        entry, phones = line.split(maxsplit=1)
        pronunciations[entry.partition("(")[0]].append(phones)
    return pronunciations | load_data_file("english_phones")


@cache
def _load_spellings() -> dict[str, list[str]]:
    names = load_data_file("common_names")
    table = names["ar"] | names["he"] | load_data_file("pronunciations")
    return {_normalize_spelling(word): spellings.split(",") for word, spellings in table.items()}


def _transliterate_word(word: str) -> str:
    tables = load_data_file("spelling")
    text = word
    for pattern, replacement in tables["context_rules"]:
        text = re.sub(pattern, replacement, text)
    # The spaces keep the letters of two sounds, such as "s" and "h", from reading as one.
    text = re.sub(r"[^\x00-\x7f]", lambda letter: f" {tables['letters'].get(letter[0], '')} ", text)
    if _UNVOWELLED_SCRIPT.search(word):
        return _CONSONANT_GAP.sub(_UNWRITTEN_VOWEL, " ".join(_split_sounds(text)))
    return text


@cache
def _compile_sound_pattern() -> re.Pattern[str]:
    return re.compile("|".join(sorted(load_data_file("spelling")["phones"], key=len, reverse=True)))


def _split_sounds(spelling: str) -> list[str]:
    return _compile_sound_pattern().findall(spelling)


def convert_to_phones(spelling: str) -> str:
    table = load_data_file("spelling")["phones"]
    return " ".join(table[sound] for sound in _split_sounds(spelling))
