"""Proposes the role of each column of one list, and what its rows are."""

from dataclasses import dataclass, field

from dueleaf.imports.keys import get_name_key
from dueleaf.imports.mapping import MONEY_ROLES, ColumnRole, MappingQuestion, QuestionCode, RowKind
from dueleaf.imports.spreadsheet.labels import NAME_LABELS, Label, has_cheque_word, has_closing_word
from dueleaf.imports.spreadsheet.proposal.categories import (
    are_values_conclusive,
    propose_category_role,
)
from dueleaf.imports.spreadsheet.proposal.columns import Column, Content, select_columns
from dueleaf.imports.spreadsheet.proposal.money import propose_money_roles

# Up to this fraction of repeated names, a list of balances merely has namesakes.
_MAX_NAMESAKE_FRACTION = 0.2


@dataclass
class RoleProposal:
    roles: dict[Column, ColumnRole] = field(default_factory=dict)
    row_kind: RowKind = RowKind.BALANCE
    questions: list[MappingQuestion] = field(default_factory=list)

    def list_columns(self, *roles: ColumnRole) -> list[Column]:
        return [column for column, role in self.roles.items() if role in roles]

    def list_unassigned(self, columns: list[Column]) -> list[Column]:
        return [column for column in columns if column not in self.roles]

    def assign_first(self, candidates: list[Column], role: ColumnRole) -> None:
        """Give `role` to the first of `candidates`, and ask if another one differs from it."""
        if candidates:
            self.roles[candidates[0]] = role
            if any(column.texts != candidates[0].texts for column in candidates):
                self.questions.append(candidates[0].build_question(QuestionCode.COLUMN_ROLE))


def propose_roles(columns: list[Column], currency: str, *, has_cheque_title: bool) -> RoleProposal:
    proposal = RoleProposal()
    _assign_names(proposal, columns)
    name_keys = _list_name_keys(proposal, columns)
    is_cheque_list = _is_cheque_list(columns, has_cheque_title)
    if is_cheque_list:
        _assign_cheque_fields(proposal, columns)
    money = propose_money_roles(proposal.list_unassigned(columns), _fill_down(name_keys), currency)
    proposal.roles |= money.roles
    proposal.questions += money.questions
    _assign_phones_and_date(proposal, columns)
    _assign_categories(proposal, columns)

    if is_cheque_list:
        proposal.row_kind = RowKind.CHEQUE
    elif money.row_kind:
        proposal.row_kind = money.row_kind
    else:
        _choose_row_kind(proposal, columns, name_keys)
    # A customer sees notes on the statement, while those beside a balance are about the customer.
    if proposal.row_kind is not RowKind.BALANCE:
        notes = select_columns(proposal.list_unassigned(columns), Label.ITEM, Label.NOTE)
        proposal.roles |= dict.fromkeys(notes, ColumnRole.NOTE)
    return proposal


def _assign_names(proposal: RoleProposal, columns: list[Column]) -> None:
    text_columns = [column for column in columns if column.content is Content.TEXT]
    for label in NAME_LABELS:
        if candidates := select_columns(text_columns, label):
            proposal.assign_first(candidates, ColumnRole.NAME)
            is_full_name = label is Label.NAME and select_columns(columns, Label.FIRST_NAME)
            if not is_full_name:
                proposal.assign_first(select_columns(columns, Label.LAST_NAME), ColumnRole.NAME)
            return
    if candidates := select_columns(text_columns, None) or text_columns:
        column = max(candidates, key=lambda candidate: len(set(candidate.texts)))
        proposal.roles[column] = ColumnRole.NAME
        if column.header or len(text_columns) > 1:
            proposal.questions.append(column.build_question(QuestionCode.COLUMN_ROLE))


def _list_name_keys(proposal: RoleProposal, columns: list[Column]) -> list[str]:
    name_columns = proposal.list_columns(ColumnRole.NAME)
    return [
        get_name_key("".join(column.texts[index] for column in name_columns))
        for index in range(len(columns[0].texts))
    ]


def _fill_down(name_keys: list[str]) -> list[str]:
    """A row without a name continues the customer above it."""
    filled_keys = name_keys[:1]
    for key in name_keys[1:]:
        filled_keys.append(key or filled_keys[-1])
    return filled_keys


def _is_cheque_list(columns: list[Column], has_cheque_title: bool) -> bool:
    if select_columns(columns, Label.BALANCE, Label.DEBIT):
        return False
    labels = {
        column.label for column in columns if sum(map(bool, column.texts)) > len(column.texts) / 2
    }
    has_bank_and_date = Label.BANK in labels and not labels.isdisjoint({Label.DUE_DATE, Label.DATE})
    has_cheque_header = any(
        has_cheque_word(column.header) and all(column.texts) for column in columns
    )
    return (
        has_cheque_title or has_cheque_header or Label.CHEQUE_NUMBER in labels or has_bank_and_date
    )


def _assign_cheque_fields(proposal: RoleProposal, columns: list[Column]) -> None:
    columns = proposal.list_unassigned(columns)
    numbers = select_columns(columns, Label.CHEQUE_NUMBER, Label.DOCUMENT_NUMBER, Label.IDENTIFIER)
    proposal.assign_first(numbers[:1], ColumnRole.CHEQUE_NUMBER)
    proposal.assign_first(select_columns(columns, Label.BANK)[:1], ColumnRole.BANK)
    dates = [column for column in columns if column.content is Content.DATE]
    proposal.assign_first(
        select_columns(columns, Label.DUE_DATE) or dates[-1:], ColumnRole.DUE_DATE
    )
    proposal.assign_first(proposal.list_unassigned(dates), ColumnRole.DATE)


def _assign_phones_and_date(proposal: RoleProposal, columns: list[Column]) -> None:
    columns = proposal.list_unassigned(columns)
    unlabelled = select_columns(columns, None)
    phones = select_columns(columns, Label.PHONE) or [
        column
        for column in select_columns(columns, None, Label.COMPANY)
        if column.content is Content.PHONE
    ]
    proposal.roles |= dict.fromkeys(phones, ColumnRole.PHONE)
    if not proposal.list_columns(ColumnRole.DATE):
        dates = [column for column in unlabelled if column.content is Content.DATE]
        proposal.assign_first(select_columns(columns, Label.DATE) or dates, ColumnRole.DATE)
    if not _has_balance_column(proposal):
        # "Paid on" is filled only for the invoices that are no longer owed.
        proposal.questions += [
            column.build_question(QuestionCode.COLUMN_ROLE)
            for column in select_columns(columns, Label.PAYMENT_DATE, Label.CREDIT, None)
            if column.content is Content.DATE and (column.label or not all(column.texts))
        ]


def _assign_categories(proposal: RoleProposal, columns: list[Column]) -> None:
    has_credit_column = bool(proposal.list_columns(ColumnRole.CREDIT))
    for column in proposal.list_unassigned(columns):
        # Beside a credit column, "Payment" under "Details" is only a note.
        if has_credit_column and column.label is Label.ITEM:
            continue
        if role := propose_category_role(column):
            proposal.roles[column] = role
            if not are_values_conclusive(column):
                proposal.questions.append(column.build_question(QuestionCode.COLUMN_VALUES))


def _has_balance_column(proposal: RoleProposal) -> bool:
    return any(
        has_closing_word(column.header) or column.label is Label.OPENING_BALANCE
        for column in proposal.list_columns(*MONEY_ROLES)
    )


def _choose_row_kind(proposal: RoleProposal, columns: list[Column], name_keys: list[str]) -> None:
    """Rows of one name are added up only as transactions, so that kind needs evidence."""
    money_columns = proposal.list_columns(*MONEY_ROLES)
    keys = [
        key
        for index, key in enumerate(name_keys)
        if any(column.amounts[index] for column in money_columns)
    ]
    # The last row may be a total without a label.
    repeat_count = len(keys) - len(set(keys) - {""}) - keys[-1:].count("")
    has_many_repeats = repeat_count > max(1, _MAX_NAMESAKE_FRACTION * len(keys))
    has_date = bool(proposal.list_columns(ColumnRole.DATE))
    has_sides = bool(proposal.list_columns(ColumnRole.SIDE, ColumnRole.CREDIT))
    has_documents = bool(select_columns(columns, Label.DOCUMENT_NUMBER))

    if _has_balance_column(proposal):
        # The balances of one name are either those of its invoices or a running one.
        is_certain = not has_many_repeats and not (repeat_count and (has_documents or has_date))
        if repeat_count and has_documents:
            proposal.row_kind = RowKind.TRANSACTION
        elif has_many_repeats and has_date:
            proposal.row_kind = RowKind.RUNNING_BALANCE
    elif has_documents or select_columns(columns, Label.ITEM) or (has_date and has_sides):
        proposal.row_kind = RowKind.TRANSACTION
        is_certain = "" not in keys
    else:
        is_certain = not has_many_repeats and not (repeat_count and has_date)
        if has_many_repeats:
            proposal.row_kind = RowKind.TRANSACTION
    if not is_certain:
        proposal.questions.append(MappingQuestion(code=QuestionCode.ROW_KIND))
