"""Gives each part of a message its role, by the longest match among names and vocabulary."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from itertools import takewhile

from dueleaf.parsing.customers import CustomerMatcher
from dueleaf.parsing.dates import DateMatch, match_date
from dueleaf.parsing.messages.context import apply_context
from dueleaf.parsing.messages.offsets import match_date_offset
from dueleaf.parsing.messages.prefixes import can_attach_prefix, is_name_prefix
from dueleaf.parsing.messages.tags import (
    BOUNDARIES,
    CUSTOMER_VERBS,
    DATE_MARKERS,
    PREPOSITIONS,
    SENTENCE_STARTS,
    Tag,
    TagKind,
    get_kind,
    has_kind,
)
from dueleaf.parsing.messages.unlisted import classify_unlisted_word
from dueleaf.parsing.names import normalize_name
from dueleaf.parsing.numbers import match_number
from dueleaf.parsing.tokens import Token, tokenize
from dueleaf.parsing.vocabulary import match_phrase, split_prefix

# No name, number or phrase is matched across more tokens than this.
_WINDOW_SIZE = 16
_PUNCTUATION_KINDS = {"\n": TagKind.NEWLINE} | dict.fromkeys(",;.!", TagKind.SEPARATOR)
# Pipe sizes and weights, unless a word such as "on" makes them a date.
_FRACTIONS = frozenset({"1/2", "1/4", "3/4", "3/8", "5/8"})
_TIME = re.compile(r"\d\d?:\d\d")
_MINUS_SIGN = re.compile(r"(?:^|\s)[-−]\Z")

# Kinds with words that are also first names: Bill, שני, وعد.
_FIRST_NAME_KINDS = (TagKind.REFERENCE, TagKind.NUMBER, TagKind.PROMISE, TagKind.BANK_NAME)


@dataclass(frozen=True)
class _Match:
    kind: TagKind
    token_count: int
    value: Decimal | None = None
    date: DateMatch | None = None
    alternative_name: str | None = None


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
            window = tokens[index : index + _WINDOW_SIZE]
            next_tags = self._tag_known_text(window, tags[-_WINDOW_SIZE:])
            if not next_tags and token.is_word:
                next_tags = [self._build_tag(window, _Match(classify_unlisted_word(token), 1))]
            tags += next_tags
        return apply_context(tags)

    def _tag_known_text(self, tokens: list[Token], previous_tags: list[Tag]) -> list[Tag]:
        """Return the tags of the text that `tokens` start with, and of its attached prefixes."""
        if match := self._find_best_match(tokens, previous_tags):
            return [self._build_tag(tokens, match)]
        prefix = split_prefix(tokens[0])
        if prefix is None:
            return []
        kind, rest = TagKind(prefix[0]), prefix[1]
        prefix_tag = Tag(kind, self.message[tokens[0].start : rest.start], tokens[0].start)
        tags = self._tag_known_text([rest, *tokens[1:]], [*previous_tags, prefix_tag])
        if not tags or not can_attach_prefix(kind, tags[-1].kind):
            return []
        if tags[0].kind is TagKind.CUSTOMER:
            keyword = self._match_keyword([token for token in tokens if token.start >= tags[0].end])
            if not is_name_prefix(
                tokens[0], kind, previous_tags, keyword.kind if keyword else None
            ):
                return []
        return [prefix_tag, *tags]

    def _find_best_match(self, tokens: list[Token], previous_tags: list[Tag]) -> _Match | None:
        if kind := _PUNCTUATION_KINDS.get(tokens[0].text):
            return _Match(kind, 1)
        matches = (
            self._match_keyword_in_context(tokens, previous_tags),
            self._match_value(tokens, previous_tags),
        )
        match = max(filter(None, matches), key=lambda match: match.token_count, default=None)
        name_length = self._count_name_tokens(tokens)
        if name_length == 0 or (match and not self._prefers_name(tokens, match, previous_tags)):
            return match
        alternative_name = self._find_alternative_name(tokens[:name_length], previous_tags)
        return _Match(TagKind.CUSTOMER, name_length, alternative_name=alternative_name)

    def _match_keyword_in_context(
        self, tokens: list[Token], previous_tags: list[Tag]
    ) -> _Match | None:
        starts_sentence = get_kind(previous_tags, len(previous_tags) - 1) in SENTENCE_STARTS
        if starts_sentence and (opening := match_phrase("opening_keywords", tokens, 0)):
            return _Match(TagKind(opening.meaning), opening.end_index)
        return self._match_keyword(tokens)

    def _match_keyword(self, tokens: list[Token]) -> _Match | None:
        keyword = match_phrase("keywords", tokens, 0)
        if currency := match_phrase("currencies", tokens, 0):
            if self.currency in currency.meaning:
                return _Match(TagKind.CURRENCY, currency.end_index)
            # Where the currency is the dollar, "pounds of" is a weight.
            if keyword is None or keyword.end_index <= currency.end_index:
                return _Match(TagKind.FOREIGN_CURRENCY, currency.end_index)
        return _Match(TagKind(keyword.meaning), keyword.end_index) if keyword else None

    def _match_value(self, tokens: list[Token], previous_tags: list[Tag]) -> _Match | None:
        if _TIME.fullmatch(tokens[0].text) or (
            tokens[0].text in _FRACTIONS
            and not has_kind(previous_tags[-1:], *DATE_MARKERS)
            and not has_kind(previous_tags, TagKind.CHEQUE)
        ):
            return _Match(TagKind.DETAIL, 1)
        day = match_date(tokens, 0, self.today) or match_date_offset(
            tokens, self.currency, self.today
        )
        number = match_number(self._cut_at_first_name(tokens), 0, self.currency)
        if day and not (number and number.value and number.end_index >= day.end_index):
            return _Match(TagKind.DATE, day.end_index, date=day)
        if number is None:
            return None
        is_negative = _MINUS_SIGN.search(self.message[: tokens[0].start][-2:]) is not None
        return _Match(TagKind.NUMBER, number.end_index, None if is_negative else number.value, day)

    def _cut_at_first_name(self, tokens: list[Token]) -> list[Token]:
        """Keep the name שני, also "two", out of a longer number unless a currency follows it."""
        for index in range(len(tokens)):
            is_name = match_phrase("names_in_numbers", tokens, index)
            if is_name and not match_phrase("currencies", tokens, index + 1):
                return tokens[: max(index, 1)]
        return tokens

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
                if self.matcher.has_leading_words(words) and not "".join(words).isdecimal():
                    name_length = index + 1
        return name_length

    def _prefers_name(self, tokens: list[Token], match: _Match, previous_tags: list[Tag]) -> bool:
        """Decide between a customer's name and `match`, when `tokens` start with both."""
        name_length = self._count_name_tokens(tokens)
        if name_length != match.token_count:
            return name_length > match.token_count
        keyword = self._match_keyword(tokens[name_length:])
        precedes_verb = keyword is not None and keyword.kind in CUSTOMER_VERBS
        if match.kind is TagKind.WORD or (match.kind is TagKind.NUMBER and precedes_verb):
            return True
        clause = list(takewhile(lambda tag: tag.kind not in BOUNDARIES, reversed(previous_tags)))
        if has_kind(clause, TagKind.CUSTOMER, TagKind.WORD):
            return False
        if self._count_name_tokens(tokens[name_length:]):
            return False
        starts_line = get_kind(previous_tags, len(previous_tags) - 1) in (None, TagKind.NEWLINE)
        if starts_line and precedes_verb and match.kind not in (TagKind.OWNER, TagKind.NEGATION):
            return True
        words = [normalize_name(token.text) for token in tokens[:name_length]]
        return match.kind in _FIRST_NAME_KINDS or self.matcher.has_full_name(words)

    def _find_alternative_name(self, tokens: list[Token], previous_tags: list[Tag]) -> str | None:
        """Return the customer's name that remains if `tokens` start with a preposition or "and"."""
        keyword, prefix = self._match_keyword(tokens), split_prefix(tokens[0])
        if keyword and keyword.kind in PREPOSITIONS:
            rest = tokens[keyword.token_count :]
        elif previous_tags and prefix and can_attach_prefix(TagKind(prefix[0]), TagKind.CUSTOMER):
            rest = [prefix[1], *tokens[1:]]
        else:
            return None
        is_name = rest and self._count_name_tokens(rest) == len(rest)
        return self.message[rest[0].start : rest[-1].end] if is_name else None

    def _build_tag(self, tokens: list[Token], match: _Match) -> Tag:
        start, end = tokens[0].start, tokens[match.token_count - 1].end
        text = self.message[start:end]
        return Tag(match.kind, text, start, match.value, match.date, match.alternative_name)
