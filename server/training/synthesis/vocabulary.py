"""Random names, amounts and dates, written the ways that people write them."""

import importlib
import tomllib
import zlib
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path
from random import Random

from dueleaf.recognition.text import alphabet
from training.synthesis.fonts import Split

WORDS: dict[str, dict[str, str]] = tomllib.loads(
    Path(__file__).with_name("words.toml").read_text(encoding="utf-8")
)
FAKER_LOCALES = {
    "en": ["en_US", "en_GB", "en_IN", "es_MX", "fr_FR"],
    "ar": ["ar_AA", "ar_PS", "ar_SA"],
    "he": ["he_IL"],
}
LETTERS = {
    "en": alphabet.LATIN_LETTERS,
    "ar": alphabet.ARABIC_LETTERS,
    "he": alphabet.HEBREW_LETTERS,
}
TO_ARABIC_INDIC = str.maketrans(alphabet.WESTERN_DIGITS, alphabet.ARABIC_INDIC_DIGITS)


def get_phrases(language: str, kind: str) -> list[str]:
    return WORDS[language][kind].split("|")


def select_words(words: list[str], language: str, split: Split) -> list[str]:
    """Keep the split's words. A hash holds one word in eight out of training."""
    allowed = set(LETTERS[language] + "'-")
    return sorted(
        word
        for word in set(words)
        if set(word) <= allowed
        and len(word) > 1
        and (zlib.crc32(word.encode()) % 8 == 0) == (split == "held_out")
    )


class NameSource:
    def __init__(self, language: str, split: Split) -> None:
        self.language = language
        self.is_training = split == "training"
        words: list[str] = []
        for locale in FAKER_LOCALES[language]:
            provider = importlib.import_module(f"faker.providers.person.{locale}").Provider
            words += " ".join([*provider.first_names, *provider.last_names]).split()
        self.words = select_words(words, language, split)
        self.regional_words = select_words(WORDS[language]["names"].split(), language, split)

    def choose_word(self, random: Random) -> str:
        # Random letters stop the reader from memorising the word list.
        if self.is_training and random.random() < 0.12:
            letters = random.choices(LETTERS[self.language][:52], k=random.randint(2, 6))
            return "".join(letters).capitalize()
        is_regional = random.random() < (0.4 if self.language == "ar" else 0.04)
        return random.choice((is_regional and self.regional_words) or self.words)

    def choose_name(self, random: Random) -> str:
        word_count = random.choices([1, 2, 3], [35 if self.is_training else 8, 60, 4])[0]
        words = [self.choose_word(random) for _ in range(word_count)]
        if random.random() < 0.1:
            words.insert(0, random.choice(get_phrases(self.language, "prefixes")))
        elif random.random() < 0.04:
            words.append(random.choice(get_phrases(self.language, "suffixes")))
        name = " ".join(words)
        if name.isascii():
            return random.choices([name, name.upper(), name.lower()], [84, 9, 7])[0]
        return name


def choose_amount(random: Random) -> Decimal:
    digit_count = random.choices([1, 2, 3, 4, 5, 6], [3, 17, 35, 33, 10, 2])[0]
    units = random.randrange(10 ** (digit_count - 1), 10**digit_count)
    step = 10 ** min(random.choices([0, 1, 2, 3], [62, 22, 12, 4])[0], digit_count - 1)
    cents = random.choices([0, 50, 25, 75, random.randrange(100)], [62, 10, 4, 4, 20])[0]
    return Decimal(units // step * step * 100 + cents).scaleb(-2)


@dataclass(frozen=True)
class NumberFormat:
    is_arabic_indic: bool = False
    group_separator: str = ","
    decimal_separator: str = "."
    shows_zero_cents: bool = False
    template: str = "{}"

    def localize_digits(self, text: str) -> str:
        return text.translate(TO_ARABIC_INDIC) if self.is_arabic_indic else text

    def format_amount(self, amount: Decimal) -> str:
        text = f"{amount:,.2f}" if self.shows_zero_cents else f"{amount:,.2f}".removesuffix(".00")
        separators = {ord(","): self.group_separator, ord("."): self.decimal_separator}
        return self.template.format(self.localize_digits(text.translate(separators)))


def choose_number_format(random: Random, language: str) -> NumberFormat:
    is_arabic_indic = language == "ar" and random.random() < 0.68
    separators = [("", "."), (",", "."), ("", ","), (".", ","), (" ", "."), ("٬", "٫"), ("", "٫")]
    weights = [15, 15, 15, 0, 0, 35, 20] if is_arabic_indic else [42, 46, 8, 1, 3, 0, 0]
    group_separator, decimal_separator = random.choices(separators, weights)[0]
    currency = random.choice(get_phrases(language, "currencies"))
    templates = [f"{{}} {currency}"]
    if currency in alphabet.CURRENCY_SIGNS:
        templates += [f"{currency}{{}}", f"{currency} {{}}", f"{{}}{currency}"]
    template = random.choice(templates) if random.random() < 0.16 else "{}"
    shows_zero_cents = group_separator == "." or random.random() < 0.1
    return NumberFormat(
        is_arabic_indic, group_separator, decimal_separator, shows_zero_cents, template
    )


def choose_date_template(random: Random) -> str:
    templates = ["{0}/{1}", "{0:02}/{1:02}", "{0}/{1}/{2}", "{0:02}/{1:02}/20{2}", "{0}.{1}.{2}"]
    templates += ["{0}-{1}-20{2}", "20{2}-{1:02}-{0:02}", "20{2}/{1}/{0}", "{0}.{1}"]
    return random.choices(templates, [8, 2, 3, 3, 2, 1, 1, 1, 1])[0]


def choose_date(random: Random, template: str) -> str:
    return template.format(random.randint(1, 28), random.randint(1, 12), random.randint(20, 39))
