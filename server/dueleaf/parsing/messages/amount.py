"""Computes the amount of a clause from the labels that the rules gave to its numbers."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from dueleaf.parsing.messages.tags import Tag, has_tag, select_tags
from dueleaf.parsing.text import normalize_text
from dueleaf.parsing.transaction import MAX_CHOICE_COUNT, Choice

_CENT = Decimal("0.01")
_AMOUNT_LIMIT = 10**12
# "1.500" is 1500 or 1.50, and "tyres 4 680" is 4680 or 680.
_TWO_DIGIT_GROUPS = re.compile(r"(\d{1,3})([.,٫ ])(\d{3})")


@dataclass(frozen=True)
class Expression:
    value: Decimal
    # The arithmetic, such as "12 + 8". None for a plain number.
    calculation: str | None = None

    def __str__(self) -> str:
        return self.calculation or f"{self.value:f}".removesuffix(".00")


def find_amount(tags: Sequence[Tag]) -> Expression | None:
    """Return the amount only if every number of the clause is accounted for."""
    numbers = select_tags(tags, "number", "percentage")
    if has_tag(tags, "uncertain", "foreign") or not all(tag.value for tag in numbers):
        return None
    totals = [Expression(tag.value) for tag in select_tags(tags, "stated_total") if tag.value]
    computed = _compute_sum(tags)
    if totals:
        is_consistent = len(totals) == 1 and (not computed or computed.value == totals[0].value)
        return totals[0] if is_consistent else None
    is_accounted = all(tag.has_label("term", "deduction") for tag in numbers)
    if not is_accounted or has_tag(numbers, "unit_price") or computed is None:
        return None
    # A result with a fraction of a cent is only offered.
    rounded = _round_expression(computed)
    return rounded if rounded == computed else None


def list_amount_choices(tags: Sequence[Tag]) -> list[Choice]:
    """Return what the amount may be, likeliest first."""
    if has_tag(tags, "foreign"):
        return []
    numbers = select_tags(tags, "number", "possible_amount")
    if not numbers:
        numbers = [tag for tag in select_tags(tags, "quantity") if not tag.has_label("small")]
    operands = [operand for tag in numbers for operand in _list_readings(tag)]
    candidates = [_compute_sum(tags), *reversed(operands)]
    if len(numbers) == len(operands) == 2:
        first, second = operands
        candidates.append(Expression(first.value + second.value, f"{first} + {second}"))
        if has_tag(numbers, "small"):
            candidates.append(Expression(first.value * second.value, f"{first} × {second}"))
    for percentage in select_tags(tags, "percentage"):
        if operands and percentage.value:
            share = operands[-1].value * percentage.value / 100
            candidates.append(
                Expression(share, f"{operands[-1]} × {Expression(percentage.value)}%")
            )

    choices: dict[Decimal, Choice] = {}
    for candidate in filter(None, candidates):
        if amount := _round_expression(candidate):
            choices.setdefault(amount.value, Choice("amount", amount.value, amount.calculation))
    return list(choices.values())[:MAX_CHOICE_COUNT]


def _list_readings(number: Tag) -> list[Expression]:
    values = [number.value] if number.value else []
    groups = _TWO_DIGIT_GROUPS.fullmatch(normalize_text(number.text))
    if groups and groups[2] == " ":
        values.append(Decimal(groups[3]))
    elif groups and not values:
        values = [Decimal(f"{groups[1]}.{groups[3]}"), Decimal(groups[1] + groups[3])]
    return [Expression(value) for value in values]


def _compute_sum(tags: Sequence[Tag]) -> Expression | None:
    """Add up the numbers other than a total, from left to right."""
    total: Expression | None = None
    quantity: Expression | None = None
    for tag in select_tags(tags, "number", "quantity", "cents", "percentage"):
        if tag.value is None or tag.has_label("stated_total"):
            continue
        term = Expression(tag.value)
        if tag.has_label("quantity"):
            quantity = term
        elif tag.has_label("cents"):
            total = total and Expression(total.value + term.value / 100)
        elif tag.has_label("percentage"):
            share = Expression(total.value * term.value / 100, f"{term}%") if total else None
            total = share and _add_term(total, share, tag)
        elif tag.has_label("unit_price") and quantity:
            product = Expression(quantity.value * term.value, f"{quantity} × {term}")
            total, quantity = _add_term(total, product, tag), None
        else:
            total, quantity = _add_term(total, term, tag), None
    return total


def _add_term(total: Expression | None, term: Expression, tag: Tag) -> Expression:
    if total is None:
        return term
    if tag.has_label("deduction"):
        return Expression(total.value - term.value, f"{total} − {term}")
    return Expression(total.value + term.value, f"{total} + {term}")


def _round_expression(expression: Expression) -> Expression | None:
    """Return `expression` in whole cents, or None if the ledger cannot hold it."""
    if not _CENT <= expression.value <= _AMOUNT_LIMIT - _CENT:
        return None
    return Expression(expression.value.quantize(_CENT, ROUND_HALF_UP), expression.calculation)
