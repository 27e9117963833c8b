"""Finds the columns from which the file computes another one."""

from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from itertools import combinations, product

from dueleaf.imports.spreadsheet.labels import Label
from dueleaf.imports.spreadsheet.proposal.columns import Column

# Each term is rounded on its own.
_TOLERANCE = Decimal("0.01")
# Up to this many columns, every subset is tried. Above it, only adjacent columns are.
_MAX_SUBSET_COLUMN_COUNT = 8
_SIGNS_BY_LABEL: dict[Label | None, int] = {
    Label.BALANCE: 1,
    Label.OPENING_BALANCE: 1,
    Label.AMOUNT: 1,
    Label.DEBIT: 1,
    Label.AGE_BAND: 1,
    Label.TAX: 1,
    Label.PRICE: 1,
    Label.CREDIT: -1,
}

# The sign, 1 or -1, with which each column enters a sum.
Terms = dict[Column, int]


def has_known_sign(column: Column) -> bool:
    return column.label in _SIGNS_BY_LABEL


def sum_terms(terms: Terms, row_index: int) -> Decimal:
    return sum((sign * column.amounts[row_index] for column, sign in terms.items()), Decimal(0))


def find_sums(results: dict[int, Decimal], columns: list[Column]) -> Iterator[Terms]:
    """Yield each signed sum of `columns` that gives `results`, which are keyed by row index."""
    result_total = sum(results.values(), Decimal(0))
    totals = {column: sum(column.amounts[index] for index in results) for column in columns}
    for terms in _list_candidate_terms(columns):
        # Comparing the totals first rules out most candidates without a pass over the rows.
        difference = sum(sign * totals[column] for column, sign in terms.items()) - result_total
        if abs(difference) <= _TOLERANCE * len(results) and all(
            abs(sum_terms(terms, index) - result) <= _TOLERANCE for index, result in results.items()
        ):
            yield terms


def find_running_terms(balance: Column, columns: list[Column], keys: Sequence[str]) -> Terms:
    """Return the terms by which `balance` changes between the rows of one key, if there are any."""
    indexes = [index for index, text in enumerate(balance.texts) if text]
    for starts_at_zero, ordered_indexes in product((True, False), (indexes, indexes[::-1])):
        changes = _list_changes(balance, keys, ordered_indexes, starts_at_zero=starts_at_zero)
        if any(changes.values()) and (sums := list(find_sums(changes, columns))):
            return max(sums, key=len)
    return {}


def is_product(result: Column, first: Column, second: Column) -> bool:
    rows = zip(result.amounts, first.amounts, second.amounts, strict=True)
    return all(abs(left * right - amount) <= _TOLERANCE for amount, left, right in rows if left)


def _list_changes(
    balance: Column, keys: Sequence[str], indexes: Iterable[int], *, starts_at_zero: bool
) -> dict[int, Decimal]:
    previous_amounts: dict[str, Decimal] = {}
    changes = {}
    for index in indexes:
        if starts_at_zero or keys[index] in previous_amounts:
            changes[index] = balance.amounts[index] - previous_amounts.get(keys[index], 0)
        previous_amounts[keys[index]] = balance.amounts[index]
    # A running balance needs at least one key with several rows.
    return changes if len(previous_amounts) < sum(map(bool, balance.texts)) else {}


def _list_candidate_terms(columns: list[Column]) -> Iterator[Terms]:
    if len(columns) > _MAX_SUBSET_COLUMN_COUNT:
        for start, end in combinations(range(len(columns) + 1), 2):
            yield {column: _SIGNS_BY_LABEL.get(column.label, 1) for column in columns[start:end]}
        return
    sign_options = [
        (_SIGNS_BY_LABEL[column.label], 0) if has_known_sign(column) else (1, -1, 0)
        for column in columns
    ]
    for signs in product(*sign_options):
        if any(signs):
            yield {column: sign for column, sign in zip(columns, signs, strict=True) if sign}
