"""Compares names across the Latin, Arabic and Hebrew scripts by their consonants.

Arabic and Hebrew omit most vowels, so a vowel counts only as a word's first or last letter.
"""

import re
import unicodedata
from functools import lru_cache
from itertools import islice, product

# Bounds the work for a word with many ambiguous letters.
_MAX_KEY_COUNT = 32
_LETTER = re.compile(r"[cdgkpst]h|t[sz]|ck|.")
_REPEATED_LETTER = re.compile(r"(.)\1+")


def _index_sounds(letters_by_sounds: dict[str, str]) -> dict[str, list[str]]:
    """A key lists alternative sounds, of which an empty one is silence."""
    return {
        letter: sounds.split("|")
        for sounds, letters in letters_by_sounds.items()
        for letter in letters.split()
    }


_SOUNDS = _index_sounds(
    {"B": "b p ب ב", "F": "f ph ف", "B|F": "פ", "B|F|": "v", "M": "m م מ", "N": "n ن נ"}
    | {"D": "d د ض ד", "D|Z": "dh ذ ظ", "Z": "z ز ז", "T": "t ت ط ט ת", "T|S": "th ث"}
    | {"S": "sh ts tz س ش ص ס ש צ", "S|Z": "s", "K|S": "c", "KS": "x", "H|K|S": "ch"}
    | {"K": "k q ck ك ق ק", "H|K": "כ", "H": "kh ح خ ח", "H|": "h ه ה"}
    | {"G": "g gh j ج غ ג", "L": "l ل ל", "R": "r ر ר"}
)
_FIRST_SOUNDS = _SOUNDS | _index_sounds(
    {"A": "a e i o u ا ع א ע", "Y": "y ي י", "G|Y": "j", "W": "w و ו", "F|W": "v", "H": "h ه ה"}
)
_LAST_SOUNDS = _SOUNDS | _index_sounds(
    {"A": "a ا ء ه א", "A|H": "h", "A|U": "ה", "A|": "ع ע", "A|I|": "e"}
    | {"I": "i y י", "A|I": "ي", "U": "o u w و ו"}
)


def is_transliteration(word: str, other_word: str) -> bool:
    """Whether two normalised words of different scripts may sound alike."""
    return not _build_keys(word).isdisjoint(_build_keys(other_word))


def get_script(word: str) -> str:
    return unicodedata.name(word[0], "").partition(" ")[0]


@lru_cache(maxsize=16_384)
def _build_keys(word: str) -> frozenset[str]:
    first_letter, *letters = _LETTER.findall(word)
    if first_letter not in _FIRST_SOUNDS:
        return frozenset()
    sounds = [
        _FIRST_SOUNDS[first_letter],
        *(_SOUNDS.get(letter, [""]) for letter in letters[:-1]),
        *(_LAST_SOUNDS.get(letter, [""]) for letter in letters[-1:]),
    ]
    keys = map("".join, islice(product(*sounds), _MAX_KEY_COUNT))
    return frozenset(_REPEATED_LETTER.sub(r"\1", key) for key in keys)
