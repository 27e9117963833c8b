"""Makes up the sentences that the synthetic training voices say."""

from random import Random

from faker import Faker

from dueleaf.recognition.speech.language_data import load_language_data
from dueleaf.recognition.speech.pronunciation import load_english_dictionary

_LOCALES = {"en": ["en_US", "en_GB", "es_MX", "en_IN"], "ar": ["ar_AA"], "he": ["he_IL"]}
_NAME_SAMPLE_COUNT = 4000
_CONSONANTS = "b ch d dh f g h h j k kh kh l l m m n n p r r r s sh t th tz v w y z"
_VOWELS = "a a a aa ay aw e e ee i i ii o oo u uu"


class SentenceGenerator:
    def __init__(self, language: str, random: Random) -> None:
        self._rules = load_language_data(language).rules
        self._random = random
        Faker.seed(random.random())
        faker = Faker(_LOCALES[language], use_weighting=False)
        self._names = [
            name
            for _ in range(_NAME_SAMPLE_COUNT)
            for name in (faker.first_name(), faker.last_name())
        ]
        if language == "en":
            # The label of a word is its dictionary entry, which the synthesisers also follow.
            dictionary = load_english_dictionary()
            self._names = [name for name in self._names if name.lower() in dictionary]
            self._words = faker["en_US"].words(_NAME_SAMPLE_COUNT)
        else:
            self._words = [self._create_pseudoword() for _ in range(_NAME_SAMPLE_COUNT)]

    def generate_words(self) -> list[str]:
        """Half of the sentences are no commands, or the network would hear one in any speech."""
        if self._random.random() < 0.5:
            return self._expand_item("<sentence>")
        return self._random.choices(self._names + self._words, k=self._random.randint(1, 6))

    def _expand_item(self, item: str) -> list[str]:
        random = self._random
        if item.endswith("?"):
            return self._expand_item(item[:-1]) if random.random() < 0.55 else []
        if item in ("<name>", "<unknown>"):
            words = self._names if item == "<name>" else self._words
            return random.choices(words, k=random.randint(1, 2))
        if item.startswith("<"):
            items = random.choice(self._rules[item.strip("<>")])
            return [word for child_item in items for word in self._expand_item(child_item)]
        return [item]

    def _create_pseudoword(self) -> str:
        syllables = self._random.choices(
            ["V", "CV", "CVC"], [1, 6, 4], k=self._random.randint(2, 3)
        )
        sounds = {"C": _CONSONANTS.split(), "V": _VOWELS.split()}
        return "".join(self._random.choice(sounds[kind]) for kind in "".join(syllables))
