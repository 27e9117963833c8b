"""The reader network's output classes. Changing them requires retraining."""

BLANK = "\0"
WESTERN_DIGITS = "0123456789"
ARABIC_INDIC_DIGITS = "٠١٢٣٤٥٦٧٨٩"
LATIN_LETTERS = "abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZáçéíñóöü"
ARABIC_LETTERS = "ءآأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىي"
HEBREW_LETTERS = "אבגדהוזחטיךכלםמןנסעףפץצקרשת"
PUNCTUATION = ".,/-:'\"&()=*#+"
CURRENCY_SIGNS = "$₪€£"

ALPHABET = (
    f"{BLANK} {WESTERN_DIGITS}{ARABIC_INDIC_DIGITS}{LATIN_LETTERS}{ARABIC_LETTERS}"
    f"{HEBREW_LETTERS}{PUNCTUATION}{CURRENCY_SIGNS}"
)
CLASS_INDEXES = {character: index for index, character in enumerate(ALPHABET)}


def is_right_to_left(text: str) -> bool:
    return any(character in ARABIC_LETTERS or character in HEBREW_LETTERS for character in text)


def reverse_if_right_to_left(text: str) -> str:
    """Convert single-direction text between logical order and the reader's left-to-right order."""
    return text[::-1] if is_right_to_left(text) else text


def encode_text(text: str) -> list[int]:
    return [CLASS_INDEXES[character] for character in text]
