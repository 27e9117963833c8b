"""Gives each part of a message its kind, by the longest match among names and vocabulary."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date
from itertools import pairwise

from dueleaf.parsing.customers import CustomerMatcher
from dueleaf.parsing.dates import match_date
from dueleaf.parsing.messages.features import classify_unlisted_word, list_labels
from dueleaf.parsing.messages.matcher import apply_rules
from dueleaf.parsing.messages.offsets import match_date_offset
from dueleaf.parsing.messages.tags import Tag, TagKind, select_tags
from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.numbers import match_number
from dueleaf.parsing.text import normalize_digits
from dueleaf.parsing.tokens import Token, tokenize
from dueleaf.parsing.vocabulary import list_features, match_phrase, split_prefix

# No name, number or phrase is matched across more tokens than this.
_WINDOW_SIZE = 16
_PUNCTUATION_KINDS = {"\n": TagKind.NEWLINE} | dict.fromkeys(",;.!", TagKind.SEPARATOR)
_TIME_OR_PHONE_NUMBER = re.compile(
    r"""( \d\d?:\d\d
    | \+\d ([ ()-]{0,2}\d){9,13}        # +972 50 123 4567
    | 0\d{1,4}[ -]\d{3,4}[ ]?\d{3,4}    # 050 123 4567
    | \(?\d{3}\)?[ ]\d{3}[ -]\d{4}      # (555) 014-7782
    ) (?![.,/:-]?\d)""",
    re.VERBOSE,
)
_MINUS_SIGN = re.compile(r"(?:^|\s)[-−]\Z")
_PARENTHESES = re.compile(r"\([^()]*\)")

# Many names start with a prefix letter, so a prefix is split off only before these.
_NOUNS = ("cheque", "payment", "bank", "bank_name", "reference", "discount")
_PEOPLE = ("customer", "title", "relative")
_LABELS_AFTER_PREFIX: dict[str, Sequence[str]] = {
    "filler": _NOUNS,
    "price": (*_NOUNS, "debt", "date", "number"),
    "subordinator": (*_PEOPLE, "verb", "qualifier", "date"),
    "conjunction": tuple({*TagKind} - {"detail", "currency", "foreign_currency"}),
    **dict.fromkeys(("from", "to", "on"), (*_NOUNS, *_PEOPLE, "debt", "date")),
}


@dataclass(frozen=True)
class Tagger:
    message: str
    matcher: CustomerMatcher
    currency: str
    today: date

    def tag_message(self) -> list[Tag]:
        """Return the tags in order. Symbols without a meaning, such as emoji, get none."""
        tokens = tokenize(self.message)
        tags: list[Tag] = []
        for index, token in enumerate(tokens):
            if tags and token.start < tags[-1].end:
                continue
            starts_sentence = not tags or tags[-1].kind in _PUNCTUATION_KINDS.values()
            next_tags = self._tag_known_text(tokens[index : index + _WINDOW_SIZE], starts_sentence)
            if not next_tags and token.is_word:
                next_tags = [self._build_tag(classify_unlisted_word(token), [token])]
            tags += next_tags
        return apply_rules("numbers", apply_rules("words", self._label_tags(tags)))

    def _label_tags(self, tags: list[Tag]) -> list[Tag]:
        labels = {tag: list_labels(tag, self.today) for tag in tags}
        for previous_tag, tag in pairwise(tags):
            gap = self.message[previous_tag.end : tag.start]
            if not gap:
                labels[tag].add("attached")
            elif gap.strip() and gap != "-":
                labels[tag].add("after_symbol")
        for number, next_number in pairwise(select_tags(tags, "number")):
            if number.value and next_number.value and number.value < next_number.value:
                labels[number].add("below_next")
        for match in _PARENTHESES.finditer(self.message):
            for tag in tags:
                if match.start() < tag.start < match.end():
                    labels[tag].add("parenthesized")
        return [tag.add_labels(*labels[tag]) for tag in tags]

    def _tag_known_text(self, tokens: list[Token], starts_sentence: bool = False) -> list[Tag]:
        """Return the tags of the text that `tokens` start with, and of its attached prefixes."""
        if tag := self._match_longest(tokens, starts_sentence):
            return [tag]
        prefix = split_prefix(tokens[0])
        tags = self._tag_known_text([prefix[1], *tokens[1:]]) if prefix else []
        if prefix is None or not tags:
            return []
        expected_labels = _LABELS_AFTER_PREFIX[prefix[0]]
        if tags[-1].has_label("likely_name") and not tags[-1].has_label(*expected_labels):
            tags[-1] = replace(tags[-1], kind=TagKind.CUSTOMER)
        labels = frozenset({"prefix", *list_features(tokens[0].text)})
        prefix_tag = Tag(TagKind(prefix[0]), self.message, tokens[0].start, prefix[1].start, labels)
        return [prefix_tag, *tags] if tags[-1].has_label(*expected_labels) else []

    def _match_longest(self, tokens: list[Token], starts_sentence: bool) -> Tag | None:
        if kind := _PUNCTUATION_KINDS.get(tokens[0].text):
            return self._build_tag(kind, tokens[:1])
        keyword, name = self._match_keyword(tokens), self._match_name(tokens)
        if starts_sentence and (opening := match_phrase("opening_keywords", tokens, 0)):
            keyword = self._build_tag(TagKind(opening.meaning), tokens[: opening.end_index])
        matches = filter(None, [keyword, self._match_value(tokens), name])
        tag = max(matches, key=lambda match: match.end, default=None)
        if tag is None or name is None or name.end < tag.end:
            return tag
        if tag.kind in (TagKind.CUSTOMER, TagKind.WORD):
            return name
        # The rules decide between the two. These kinds hold first names: Bill, שני, وعد.
        if name.has_label("full_name") or tag.has_label(
            "reference", "number", "promise", "bank_name"
        ):
            return tag.add_labels("possible_name", "likely_name")
        return tag.add_labels("possible_name")

    def _match_keyword(self, tokens: list[Token]) -> Tag | None:
        keyword = match_phrase("keywords", tokens, 0)
        if currency := match_phrase("currencies", tokens, 0):
            if self.currency in currency.meaning:
                return self._build_tag(TagKind.CURRENCY, tokens[: currency.end_index])
            # Where the currency is the dollar, "pounds of" is a weight.
            if keyword is None or keyword.end_index <= currency.end_index:
                return self._build_tag(TagKind.FOREIGN_CURRENCY, tokens[: currency.end_index])
        if keyword is None:
            return None
        return self._build_tag(TagKind(keyword.meaning), tokens[: keyword.end_index])

    def _match_value(self, tokens: list[Token]) -> Tag | None:
        start, end = tokens[0].start, tokens[-1].end
        if match := _TIME_OR_PHONE_NUMBER.match(normalize_digits(self.message[start:end])):
            return Tag(TagKind.NUMERAL, self.message, start, start + match.end())
        day = match_date(tokens, 0, self.today) or match_date_offset(
            tokens, self.currency, self.today
        )
        number = match_number(self._cut_at_first_name(tokens), 0, self.currency)
        if day and not (number and number.value and number.end_index >= day.end_index):
            return replace(self._build_tag(TagKind.DATE, tokens[: day.end_index]), date=day)
        if number is None:
            return None
        is_negative = _MINUS_SIGN.search(self.message[: tokens[0].start][-2:]) is not None
        tag = self._build_tag(TagKind.NUMBER, tokens[: number.end_index])
        return replace(tag, value=None if is_negative else number.value, date=day)

    def _cut_at_first_name(self, tokens: list[Token]) -> list[Token]:
        """Keep the name שני, also "two", out of a longer number unless a currency follows it."""
        for index, token in enumerate(tokens):
            is_name = "name_in_number" in list_features(token.text)
            if is_name and not match_phrase("currencies", tokens, index + 1):
                return tokens[: max(index, 1)]
        return tokens

    def _match_name(self, tokens: list[Token]) -> Tag | None:
        name_tokens = tokens[: self._count_name_tokens(tokens)]
        if not name_tokens:
            return None
        tag = self._build_tag(TagKind.CUSTOMER, name_tokens)
        tag = replace(tag, alternative_name=self._find_alternative_name(name_tokens))
        words = [normalize_name(token.text) for token in name_tokens]
        return tag.add_labels("full_name") if self.matcher.has_full_name(words) else tag

    def _count_name_tokens(self, tokens: Sequence[Token]) -> int:
        """Return the length of the longest start of a customer's name in `tokens`, or 0."""
        words: list[str] = []
        name_length = 0
        for index, token in enumerate(tokens):
            word = normalize_name(token.text)
            if token.text in ",;\n" or not (word or words):
                break
            if word:
                words.append(word)
                if not "".join(words).isdecimal() and self.matcher.has_leading_words(words):
                    name_length = index + 1
        return name_length

    def _find_alternative_name(self, tokens: list[Token]) -> str | None:
        """Return the customer's name that remains if `tokens` start with a preposition or "and"."""
        keyword, prefix = self._match_keyword(tokens), split_prefix(tokens[0])
        if keyword and keyword.has_label("preposition"):
            rest = [token for token in tokens if token.start >= keyword.end]
        elif tokens[0].start > 0 and prefix and "customer" in _LABELS_AFTER_PREFIX[prefix[0]]:
            rest = [prefix[1], *tokens[1:]]
        else:
            return None
        is_name = rest and self._count_name_tokens(rest) == len(rest)
        return self.message[rest[0].start : rest[-1].end] if is_name else None

    def _build_tag(self, kind: TagKind, tokens: list[Token]) -> Tag:
        return Tag(kind, self.message, tokens[0].start, tokens[-1].end)
