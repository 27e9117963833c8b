"""Writes words and names of any supported script in the phones of the English acoustic model."""

import re
from collections import defaultdict
from functools import cache, lru_cache
from itertools import chain, combinations, groupby, islice, zip_longest
from pathlib import Path

from pocketsphinx import Config

from dueleaf.parsing.text import normalize_text
from dueleaf.recognition.speech.language_data import LanguageData, load_data_file

_WORD = re.compile(r"""[^\W\d_](?:[^\W\d_]|['"])*""")
# Normalisation writes the final "a" of ليلى as "i".
_FINAL_ALEF_MAQSURA = re.compile(r"ى\b")
_UNVOWELLED_SCRIPT = re.compile("[א-תء-ي]")
_FIRST_VOWEL_A = re.compile("[^aeiou]*a")
_VOWELS = "aeiouU"
_UNWRITTEN_VOWEL = "?"
_MAX_VARIANT_COUNT = 20


def pronounce_phrase(phrase: str, language: LanguageData, is_name: bool = False) -> list[str]:
    """Return the pronunciations, likeliest first; none for a script without a table."""
    text = re.sub(r"\d+", lambda digits: f" {language.spell_number(digits[0])} ", phrase)
    spellings = _WORD.findall(_normalize_spelling(text))
    words = [variants for word in spellings if (variants := _pronounce_word(word, is_name))]
    count = min(max(map(len, words), default=0), _MAX_VARIANT_COUNT)
    return [
        " ".join(variants[index % len(variants)] for variants in words) for index in range(count)
    ]


def _normalize_spelling(text: str) -> str:
    return normalize_text(_FINAL_ALEF_MAQSURA.sub("ا", text))


@lru_cache(maxsize=20_000)
def _pronounce_word(word: str, is_name: bool) -> list[str]:
    english_variants = _load_english_dictionary().get(word, []) if word.isascii() else []
    # A name such as "Nadia" is said in the English way or as it is spelled.
    if english_variants and not is_name:
        return english_variants
    spellings = _load_spellings().get(word) or _guess_spellings(word)
    variants = chain.from_iterable(zip_longest(*map(_convert_to_phones, spellings)))
    if _FIRST_VOWEL_A.match(word):
        english_variants = [*english_variants, *map(_front_first_vowel, english_variants)]
    return list(dict.fromkeys([*english_variants, *filter(None, variants)]))


def _front_first_vowel(phones: str) -> str:
    """The "a" of "father" in a name is also said as in "cat" or, before "r", as in "care"."""
    return phones.replace("AA", "AE", 1).replace("AE R", "EH R", 1)


@cache
def _load_english_dictionary() -> dict[str, list[str]]:
    pronunciations = defaultdict(list)
    for line in Path(Config()["dict"]).read_text("utf-8").splitlines():
        # An alternative pronunciation is listed as "word(2)".
        entry, phones = line.split(maxsplit=1)
        pronunciations[entry.partition("(")[0]].append(phones)
    return pronunciations | load_data_file("english_phones")


@cache
def _load_spellings() -> dict[str, list[str]]:
    table = load_data_file("pronunciations")
    return {_normalize_spelling(word): spellings.split(",") for word, spellings in table.items()}


def _guess_spellings(word: str) -> list[str]:
    """Return one Latin spelling for each value of the vowels that the script leaves out."""
    spelling = _transliterate_word(word)
    return list(dict.fromkeys(spelling.replace(_UNWRITTEN_VOWEL, vowel) for vowel in "aie"))


def _transliterate_word(word: str) -> str:
    tables = load_data_file("spelling")
    text = word
    for pattern, replacement in tables["context_rules"]:
        text = re.sub(pattern, replacement, text)
    # The spaces keep the letters of two sounds, such as "s" and "h", from reading as one.
    sounds = _split_sounds(
        re.sub(r"[^\x00-\x7f]", lambda letter: f" {tables['letters'].get(letter[0], '')} ", text)
    )
    return " ".join(_insert_vowels(sounds) if _UNVOWELLED_SCRIPT.search(word) else sounds)


def _insert_vowels(sounds: list[str]) -> list[str]:
    """Guess the unwritten vowels: no word starts or ends with two consonants, or has three."""
    groups = [list(group) for _, group in groupby(sounds, lambda sound: sound[0] in _VOWELS)]
    result: list[str] = []
    for index, group in enumerate(groups):
        is_consonants = group[0][0] not in _VOWELS
        head, tail = [], []
        if is_consonants and index == 0 and len(group) > 1:
            head = [group.pop(0), _UNWRITTEN_VOWEL]
        if is_consonants and len(group) > (1 if index == len(groups) - 1 else 2):
            tail = [_UNWRITTEN_VOWEL, group.pop()]
        result += head + group + tail
    return result


def _split_sounds(spelling: str) -> list[str]:
    sounds = sorted(load_data_file("spelling")["phones"], key=len, reverse=True)
    return re.findall("|".join(sounds), spelling)


def _convert_to_phones(spelling: str) -> list[str]:
    """Return the pronunciations, those with the fewest second-choice phones first."""
    table = load_data_file("spelling")["phones"]
    sounds = _split_sounds(spelling)
    variable_sounds = [sound for sound in dict.fromkeys(sounds) if "|" in table[sound]]
    variations = chain.from_iterable(
        combinations(variable_sounds, size) for size in range(len(sounds))
    )
    return [
        " ".join(table[sound].split("|")[sound in varied_sounds] for sound in sounds)
        for varied_sounds in islice(variations, _MAX_VARIANT_COUNT)
    ]
