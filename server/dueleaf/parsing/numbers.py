"""Reads a number in digits, in words or in both: "250", "ألف ونص", "2k"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from dueleaf.parsing.amounts import InvalidAmountError, parse_amount
from dueleaf.parsing.tokens import Token, get_token_text
from dueleaf.parsing.vocabulary import PhraseMatch, match_phrase, split_prefix

_SCALES = (1000, 1_000_000)
# "2 400" and "15 000" are one number, but "100 200" may be two.
_SPACED_NUMBER = re.compile(r"(?:\d(?: \d{3})+|\d{2,3}(?: 0\d\d)+)(?:[.,]\d\d?)?")


@dataclass(frozen=True)
class NumberMatch:
    """`value` is None for an unclear number: "two fifty" is 2.50 or 250."""

    value: Decimal | None
    end_index: int


@dataclass(frozen=True)
class _Term:
    value: Decimal
    has_conjunction: bool = False


def match_number(tokens: Sequence[Token], index: int, currency: str) -> NumberMatch | None:
    """Return the number that starts at `tokens[index]`."""
    if dual := match_phrase("dual_currencies", tokens, index):
        value = Decimal("2.00") if currency in dual.meaning else None
        return _add_fraction(tokens, value, dual.end_index) or NumberMatch(value, dual.end_index)
    number = _match_terms(tokens, index, currency)
    if number and match_phrase("plural_numbers", tokens, index):
        # "Thousands" without a count is no number.
        return NumberMatch(None, number.end_index)
    unit = match_phrase("currencies", tokens, number.end_index if number else index)
    if unit is None or currency not in unit.meaning:
        return number
    # "دينار ونص", a dinar and a half, has no count.
    unit_count = number.value if number else Decimal("1.00")
    return _add_fraction(tokens, unit_count, unit.end_index) or number


def _add_fraction(tokens: Sequence[Token], value: Decimal | None, index: int) -> NumberMatch | None:
    """Match the end of "7 dinars and a half". From 100 on, the half may be that of a hundred."""
    if value is None or value >= 100:
        return None
    terms, end_index = _match_next_terms(tokens, index, _Term(value))
    next_keyword = match_phrase("keywords", tokens, end_index)
    is_quantity = next_keyword is not None and next_keyword.meaning == "unit"
    if terms and terms[0].has_conjunction and terms[0].value < 1 and not is_quantity:
        return NumberMatch(value + terms[0].value, end_index)
    return None


def _match_terms(tokens: Sequence[Token], index: int, currency: str) -> NumberMatch | None:
    if index < len(tokens) and tokens[index].is_number:
        digits, end_index = _join_digit_groups(tokens, index)
        value = _parse_digits(digits, currency)
        if value is None:
            return NumberMatch(None, end_index)
        terms = [_Term(value)]
        next_terms, _ = _match_next_terms(tokens, end_index, terms[-1])
        if not next_terms or not _can_follow_digits(next_terms[0]):
            return NumberMatch(value, end_index)
    elif words := match_phrase("numbers", tokens, index):
        terms, end_index = _build_terms(words, has_conjunction=False), words.end_index
    else:
        return None

    terms, end_index = _extend_terms(tokens, end_index, terms)
    total = _sum_terms(terms)
    decimals, end_index = _match_decimals(tokens, end_index)
    value = _parse_digits(f"{total.normalize():f}{decimals}", currency) if total else None
    return NumberMatch(value, end_index)


def _extend_terms(
    tokens: Sequence[Token], index: int, terms: list[_Term]
) -> tuple[list[_Term], int]:
    next_terms, next_index = _match_next_terms(tokens, index, terms[-1])
    while next_terms:
        terms, index = terms + next_terms, next_index
        next_terms, next_index = _match_next_terms(tokens, index, terms[-1])
    return terms, index


def _match_decimals(tokens: Sequence[Token], index: int) -> tuple[str, int]:
    """Return ".75" for "point seventy five" or "point seven five", and the end index."""
    point = match_phrase("decimal_points", tokens, index)
    words = match_phrase("numbers", tokens, point.end_index) if point else None
    if words is None:
        return "", index
    terms, end_index = _extend_terms(
        tokens, words.end_index, _build_terms(words, has_conjunction=False)
    )
    return f".{_sum_terms(terms) or ''.join(str(term.value) for term in terms)}", end_index


def _join_digit_groups(tokens: Sequence[Token], index: int) -> tuple[str, int]:
    digits, end_index = tokens[index].text, index + 1
    while _SPACED_NUMBER.fullmatch(longer := f"{digits} {get_token_text(tokens, end_index)}"):
        digits, end_index = longer, end_index + 1
    return digits, end_index


def _parse_digits(text: str, currency: str) -> Decimal | None:
    try:
        return parse_amount(text, currency)
    except InvalidAmountError:
        return None


def _can_follow_digits(term: _Term) -> bool:
    return term.value < 1 if term.has_conjunction else term.value >= 100


def _build_terms(words: PhraseMatch, has_conjunction: bool) -> list[_Term]:
    first_value, *other_values = map(Decimal, words.meaning.split())
    return [_Term(first_value, has_conjunction), *map(_Term, other_values)]


def _match_next_terms(
    tokens: Sequence[Token], index: int, previous_term: _Term
) -> tuple[list[_Term], int]:
    """Return the terms that continue a number at `tokens[index]`, and their end index."""
    link = match_phrase("number_links", tokens, index)
    has_conjunction = link is not None and link.meaning == "conjunction"
    index = link.end_index if link else index
    if words := match_phrase("numbers", tokens, index):
        return _build_terms(words, has_conjunction), words.end_index

    text = get_token_text(tokens, index)
    # "3 آلاف و500" is one number, but "2k and 300" is two.
    follows_scale_word = previous_term.value in _SCALES and get_token_text(tokens, index - 2) != "k"
    if has_conjunction and follows_scale_word and re.fullmatch(r"\d{1,3}", text):
        return [_Term(Decimal(text), has_conjunction)], index + 1

    prefix = split_prefix(tokens[index]) if text else None
    if prefix and prefix[0] == "conjunction":
        words = match_phrase("numbers", [prefix[1], *tokens[index + 1 : index + 2]], 0)
        if words:
            return _build_terms(words, has_conjunction=True), index + words.end_index
    return [], index


def _sum_terms(terms: list[_Term]) -> Decimal | None:
    total, group = Decimal(0), Decimal(0)
    scale = None
    for term in terms:
        if term.value in _SCALES:
            if term.has_conjunction or (scale and scale <= term.value):
                return None
            total, group, scale = total + (group or 1) * term.value, Decimal(0), term.value
        elif term.value < 1 and scale and not group:
            total += term.value * scale
        elif (next_group := _add_to_group(group, term)) is not None:
            group = next_group
        else:
            return None
    # "Paid half" is a share of the debt, not 0.50.
    return total + group if total + group >= 1 else None


def _add_to_group(group: Decimal, term: _Term) -> Decimal | None:
    """Add `term` to a number below one thousand; None if the words cannot follow each other."""
    if not group:
        return term.value
    if term.value == 100:
        return group * 100 if group < 100 and not term.has_conjunction else None
    last_digits = group % 100
    if term.value < 1:
        # "A hundred and a half" is 100.50 or 150.
        return group + term.value if last_digits else None
    is_unit_after_tens = last_digits >= 20 and last_digits % 10 == 0 and term.value < 10
    is_tens_after_unit = last_digits < 10 and term.value >= 20 and term.has_conjunction
    return (
        group + term.value if not last_digits or is_unit_after_tens or is_tens_after_unit else None
    )
