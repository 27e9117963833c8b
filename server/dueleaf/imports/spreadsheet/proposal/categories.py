"""Accounts for the columns with a few repeated values, which may reverse or void a row."""

from dueleaf.imports.mapping import MAX_VALUE_COUNT, ColumnRole
from dueleaf.imports.spreadsheet.labels import Label
from dueleaf.imports.spreadsheet.proposal.columns import Column, Content
from dueleaf.imports.spreadsheet.values import (
    Meaning,
    classify_value,
    list_distinct_values,
    normalize_value,
)

_MAX_CATEGORY_COUNT = 12
_MAX_CODE_COUNT = 3
_UNCERTAIN_MEANINGS = {None, Meaning.PAID, Meaning.EXCLUDED}
DESCRIPTIVE_LABELS = (
    Label.NAME,
    Label.FIRST_NAME,
    Label.LAST_NAME,
    Label.CUSTOMER_NUMBER,
    Label.DOCUMENT_NUMBER,
    Label.CHEQUE_NUMBER,
    Label.BANK,
    Label.ITEM,
    Label.DUE_DATE,
    Label.IRRELEVANT,
)


def propose_category_role(column: Column) -> ColumnRole | None:
    if not _is_category(column):
        return None
    has_sides = not list_meanings(column).isdisjoint({Meaning.DEBIT, Meaning.CREDIT})
    return ColumnRole.SIDE if has_sides else ColumnRole.STATUS


def are_values_conclusive(column: Column) -> bool:
    meanings = list_meanings(column)
    # In a column with no debit value, "Credit" may mean a sale on credit.
    is_one_sided = Meaning.CREDIT in meanings and Meaning.DEBIT not in meanings
    return meanings.isdisjoint(_UNCERTAIN_MEANINGS) and not is_one_sided


def propose_values(columns: list[Column]) -> tuple[list[str], list[str]]:
    """Return the values of `columns` that mean credit, and those that mean void."""
    credit_values, void_values = [], []
    for column in columns:
        is_paid_a_payment = Meaning.DEBIT in list_meanings(column)
        for text in list_distinct_values(column.texts):
            meaning = classify_value(text)
            if meaning is Meaning.CREDIT or (meaning is Meaning.PAID and is_paid_a_payment):
                credit_values.append(text)
            elif meaning in (Meaning.VOID, Meaning.PAID, Meaning.EXCLUDED):
                void_values.append(text)
    return credit_values[:MAX_VALUE_COUNT], void_values[:MAX_VALUE_COUNT]


def list_meanings(column: Column) -> set[Meaning | None]:
    return {classify_value(text) for text in set(column.texts) if text}


def _is_category(column: Column) -> bool:
    value_count = len({normalize_value(text) for text in set(column.texts)})
    has_repeats = 1 < value_count < len(column.texts)
    if column.label is Label.IDENTIFIER:
        return has_repeats and value_count <= _MAX_CODE_COUNT and all(column.texts)
    if column.content is not Content.TEXT:
        return False
    if value_count > _MAX_CATEGORY_COUNT and column.label is not Label.CATEGORY:
        return False
    if list_meanings(column) - {None, Meaning.DEBIT, Meaning.OPEN}:
        return column.label is not Label.IRRELEVANT
    if column.label in (Label.NOTE, Label.COMPANY):
        filled_texts = [text for text in column.texts if text]
        return has_repeats and len(set(filled_texts)) < len(filled_texts)
    # A value that every row has tells no row from another.
    return value_count > 1 and column.label not in DESCRIPTIVE_LABELS
