"""Chooses the columns that give a row's amount, and accounts for the other columns of amounts."""

from dataclasses import dataclass
from itertools import pairwise

from dueleaf.imports.mapping import ColumnRole, MappingQuestion, QuestionCode, RowKind
from dueleaf.imports.spreadsheet.amounts import has_other_currency
from dueleaf.imports.spreadsheet.labels import Label, has_closing_word, is_amount_owed_header
from dueleaf.imports.spreadsheet.proposal.arithmetic import (
    Terms,
    find_running_terms,
    find_sums,
    has_known_sign,
    is_product,
    sum_terms,
)
from dueleaf.imports.spreadsheet.proposal.columns import Column, Content, select_columns

IDENTIFIER_LABELS = (
    Label.CUSTOMER_NUMBER,
    Label.CHEQUE_NUMBER,
    Label.DOCUMENT_NUMBER,
    Label.IDENTIFIER,
    Label.BANK,
    # "Account" and "Customer #" head numbers too.
    Label.COMPANY,
    Label.NAME,
)
_NOT_MONEY_LABELS = (
    Label.PHONE,
    Label.DATE,
    Label.DUE_DATE,
    Label.PAYMENT_DATE,
    Label.QUANTITY,
    Label.IRRELEVANT,
)


@dataclass(frozen=True)
class MoneyProposal:
    roles: dict[Column, ColumnRole]
    questions: list[MappingQuestion]
    # None unless the sums of the columns determine the `RowKind`.
    row_kind: RowKind | None = None


def propose_money_roles(
    columns: list[Column], name_keys: list[str], currency: str
) -> MoneyProposal:
    """`name_keys` has the customer of each row."""
    candidates = [column for column in columns if _can_hold_money(column)]
    if not candidates:
        return MoneyProposal({}, [])
    local_candidates = [
        column for column in candidates if not has_other_currency(column.header, currency)
    ]
    terms = _choose_terms(local_candidates or candidates)
    others = [column for column in candidates if column not in terms and any(column.amounts)]
    unexplained = _list_unexplained_columns(terms, others, columns)
    if unexplained and len(terms) == 1:
        # A running balance under an unknown header is the last column, not the chosen one.
        for balance in dict.fromkeys([*terms, candidates[-1]]):
            if proposal := _propose_running_balance(balance, candidates, name_keys):
                return proposal

    questions = [column.build_question(QuestionCode.UNUSED_AMOUNTS) for column in unexplained]
    if not local_candidates or not _are_headers_conclusive(terms, columns):
        questions.insert(0, list(terms)[-1].build_question(QuestionCode.COLUMN_ROLE))
    return MoneyProposal(_assign_roles(terms), questions)


def _can_hold_money(column: Column) -> bool:
    if column.content is not Content.AMOUNT or column.label in _NOT_MONEY_LABELS:
        return False
    if column.label in IDENTIFIER_LABELS:
        return any(amount % 1 for amount in column.amounts)
    return has_known_sign(column) or not _is_row_counter(column)


def _is_row_counter(column: Column) -> bool:
    numbers = [amount for amount, text in zip(column.amounts, column.texts, strict=True) if text]
    is_consecutive = all(second == first + 1 for first, second in pairwise(numbers))
    return is_consecutive and numbers[0] <= 1 and (column.index == 0 or len(numbers) > 2)


def _choose_terms(candidates: list[Column]) -> Terms:
    debits = select_columns(candidates, Label.DEBIT)
    credit_terms = dict.fromkeys(select_columns(candidates, Label.CREDIT), -1)
    side_terms = dict.fromkeys(debits, 1) | credit_terms
    closing_terms = {
        column: sign for column, sign in side_terms.items() if has_closing_word(column.header)
    }
    if set(closing_terms.values()) == {1, -1}:
        return closing_terms
    filled_candidates = [column for column in candidates if any(column.texts)] or candidates
    if balances := select_columns(filled_candidates, Label.BALANCE):
        return {balances[-1]: 1}

    openings = select_columns(filled_candidates, Label.OPENING_BALANCE)
    charges = debits or select_columns(filled_candidates, Label.PRICE, Label.AMOUNT)[-1:]
    if credit_terms and (openings or charges):
        return dict.fromkeys(openings + charges, 1) | credit_terms
    return {(charges or openings or filled_candidates)[-1]: 1}


def _are_headers_conclusive(terms: Terms, columns: list[Column]) -> bool:
    if len(terms) == 1:
        [column] = terms
        has_header = any(other.header for other in columns)
        return is_amount_owed_header(column.header) or not has_header
    # Beside "Paid", an "Amount" may be the debt before the payment or after it.
    is_pair = [column.label for column in terms] == [Label.DEBIT, Label.CREDIT]
    return is_pair and len({has_closing_word(column.header) for column in terms}) == 1


def _assign_roles(terms: Terms) -> dict[Column, ColumnRole]:
    if list(terms.values()) == [1]:
        return dict.fromkeys(terms, ColumnRole.AMOUNT)
    return _assign_sides(terms)


def _assign_sides(terms: Terms) -> dict[Column, ColumnRole]:
    return {
        column: ColumnRole.DEBIT if sign > 0 else ColumnRole.CREDIT
        for column, sign in terms.items()
    }


def _list_unexplained_columns(
    terms: Terms, others: list[Column], columns: list[Column]
) -> list[Column]:
    result = next(iter(terms))
    results = {index: sum_terms(terms, index) for index in range(len(result.amounts))}
    explained = {
        column
        for parts in find_sums(results, others)
        if _is_derivation(result, parts)
        for column in parts
    }
    # A balance includes its tax, and so does a total of age bands. A bare amount may not.
    if result.label is Label.BALANCE or select_columns(list(explained), Label.AGE_BAND):
        explained.update(select_columns(others, Label.TAX))
    explained.update(
        price
        for price in select_columns(others, Label.PRICE)
        for quantity in select_columns(columns, Label.QUANTITY)
        if quantity.amounts
        and any(is_product(total, price, quantity) for total in [*terms, *others])
    )
    return [column for column in others if column not in explained]


def _is_derivation(result: Column, parts: Terms) -> bool:
    """Whether `result` is what is owed. "Total = Deposit + Left" adds up too, but "Left" is."""
    unknown_parts = [column for column in parts if not has_known_sign(column)]
    if not unknown_parts or list(parts.values()) == [1]:
        return True
    is_difference = set(parts.values()) == {1, -1}
    return is_difference and all(column.index < result.index for column in unknown_parts)


def _propose_running_balance(
    balance: Column, candidates: list[Column], name_keys: list[str]
) -> MoneyProposal | None:
    others = [column for column in candidates if column is not balance and any(column.amounts)]
    if terms := find_running_terms(balance, others, name_keys):
        roles = _assign_sides(terms) | {balance: ColumnRole.AMOUNT}
        row_kind = RowKind.RUNNING_BALANCE
    elif terms := find_running_terms(balance, others, [""] * len(name_keys)):
        # `balance` is a running total of all customers' rows, so it gets no role.
        roles, row_kind = _assign_roles(terms), RowKind.TRANSACTION
    else:
        return None
    unused = [column for column in others if column not in terms]
    questions = [column.build_question(QuestionCode.UNUSED_AMOUNTS) for column in unused]
    # The arithmetic holds for a cash book too, whose signs are the opposite.
    is_owed = row_kind is RowKind.RUNNING_BALANCE and is_amount_owed_header(balance.header)
    if not is_owed and not all(map(has_known_sign, terms)):
        questions.append(next(iter(terms)).build_question(QuestionCode.COLUMN_ROLE))
    return MoneyProposal(roles, questions, row_kind)
