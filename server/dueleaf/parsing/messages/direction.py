"""Decides whether a clause records a debt, a payment, a cheque or nothing."""

from collections.abc import Sequence

from dueleaf.parsing.messages.clauses import Clause
from dueleaf.parsing.messages.mention import Role
from dueleaf.parsing.messages.tags import (
    GOODS,
    MONEY,
    QUALIFIERS,
    VERBS,
    Tag,
    TagKind,
    find_indexes,
    get_kind,
    get_previous_kind,
    has_kind,
)
from dueleaf.parsing.messages.unlisted import may_be_verb
from dueleaf.parsing.transaction import TransactionType
from dueleaf.parsing.vocabulary import find_meaning

# What each word records, by the customer's role. A missing role, as in "I paid Sam" or "bought
# from Sam", records nothing: the ledger has no entry for what the business owes.
_TYPES: dict[TagKind, dict[Role, TransactionType]] = {
    TagKind.TAKE: {Role.SUBJECT: "debt", Role.SOURCE: "payment"},
    TagKind.BUY: {Role.SUBJECT: "debt"},
    TagKind.OWE: {Role.SUBJECT: "debt"},
    TagKind.PAY: {Role.SUBJECT: "payment", Role.SOURCE: "payment"},
    TagKind.SETTLE: {Role.SUBJECT: "payment"},
    TagKind.RETURN: {Role.SUBJECT: "payment"},
    TagKind.GIVE: {Role.SUBJECT: "payment", Role.RECIPIENT: "debt"},
    TagKind.SELL: {Role.RECIPIENT: "debt", Role.DEBTOR: "debt"},
    TagKind.RECEIVE: {Role.SOURCE: "payment"},
    TagKind.OWNER_GIVE: {Role.SUBJECT: "debt", Role.RECIPIENT: "debt"},
    TagKind.OWNER_RECEIVE: {Role.SUBJECT: "payment", Role.SOURCE: "payment"},
    TagKind.CLAIM: {Role.SOURCE: "debt"},
    TagKind.REDUCE: {Role.SUBJECT: "payment", Role.SOURCE: "payment", Role.RECIPIENT: "payment"},
    TagKind.OTHER_VERB: {},
    TagKind.DEBT: {Role.SUBJECT: "debt", Role.RECIPIENT: "debt", Role.DEBTOR: "debt"},
    TagKind.PAYMENT: {Role.SUBJECT: "payment", Role.SOURCE: "payment"},
    TagKind.CHEQUE: {Role.SUBJECT: "payment", Role.SOURCE: "payment"},
}


def is_statement(clause: Clause) -> bool:
    """Whether the clause reports a fact: it is no question, denial, promise or reversal."""
    is_withdrawn = has_kind(clause.tags + clause.remark, TagKind.QUESTION, TagKind.REVERSAL)
    return not is_withdrawn and not has_kind(clause.tags, *QUALIFIERS)


def find_type(tags: Sequence[Tag], name_role: Role) -> TransactionType | None:
    """Return the type on which all direction words agree."""
    role = _apply_pronouns(tags, name_role)
    kinds = {
        tags[index].kind for index in find_indexes(tags, *_TYPES) if not _names_purpose(tags, index)
    }
    if role is Role.SUBJECT and _starts_with_take_from(tags):
        return None
    if _is_refund(tags, role) or _is_cash_sale(tags) or _is_unconfirmed_payment(tags):
        return None
    if not kinds:
        return _find_implied_type(tags, role)
    if role is Role.RECIPIENT and has_kind(tags, TagKind.ADD) and not has_kind(tags, *VERBS):
        # In "add a payment to Sam", Sam's account gets the entry, and Sam gets no money.
        role = Role.SUBJECT
    # In "paid 100 of his debt", the noun only says what was paid.
    types = {_TYPES[kind].get(role) for kind in kinds - {TagKind.DEBT} or kinds}
    if TagKind.CHEQUE in kinds:
        # A returned cheque has bounced.
        return "cheque" if types == {"payment"} and TagKind.RETURN not in kinds else None
    return types.pop() if len(types) == 1 else None


def _find_implied_type(tags: Sequence[Tag], role: Role) -> TransactionType | None:
    """Read "250 on Sam", "add 250 to Sam", "Sam oil 250 on account" and "250 cash from Sam"."""
    has_method = has_kind(tags, TagKind.METHOD)
    if role is Role.SOURCE:
        has_arrived = has_method or any(find_meaning("arrivals", tag.text) for tag in tags)
        return "payment" if has_arrived else None
    if has_kind(tags, TagKind.ADD):
        is_charge = role is Role.RECIPIENT
    else:
        is_on_account = has_kind(tags, TagKind.ACCOUNT) and has_kind(tags, TagKind.DETAIL)
        is_charge = role is Role.SUBJECT and is_on_account
    # "Add 250 cash to Sam" may be a payment.
    return "debt" if role is Role.DEBTOR or (is_charge and not has_method) else None


def _starts_with_take_from(tags: Sequence[Tag]) -> bool:
    """Match "got 300 from Total Auto", where the name starts with a keyword."""
    kinds = [tag.kind for tag in tags if tag.kind not in (*MONEY, TagKind.FILLER, TagKind.DATE)]
    return kinds[:2] == [TagKind.TAKE, TagKind.FROM]


def _is_refund(tags: Sequence[Tag], role: Role) -> bool:
    """Match "gave Sam 20 back" and "gave Sam a discount of 20", which are no loans."""
    owner_gives = has_kind(tags, TagKind.OWNER_GIVE) or (
        role is Role.RECIPIENT and has_kind(tags, TagKind.GIVE, TagKind.ADD)
    )
    return owner_gives and any(find_meaning("refunds", tag.text) for tag in tags)


def _is_cash_sale(tags: Sequence[Tag]) -> bool:
    return {"sale", "cash"} <= {find_meaning("cash_sales", tag.text) for tag in tags}


def _is_unconfirmed_payment(tags: Sequence[Tag]) -> bool:
    """Match "payment due Friday", and "Sam dodged a payment", whose verb is in no list."""
    noun_indexes = find_indexes(tags, TagKind.PAYMENT, TagKind.CHEQUE)
    if not noun_indexes or has_kind(tags, *VERBS):
        return False
    if has_kind(tags, TagKind.DUE) and not has_kind(tags, TagKind.CHEQUE):
        return True
    customer_index = min(find_indexes(tags, TagKind.CUSTOMER), default=len(tags))
    return any(map(may_be_verb, tags[customer_index : noun_indexes[0]]))


def _names_purpose(tags: Sequence[Tag], index: int) -> bool:
    """Match "check" in "paid 80 for brake check", and "debt" in "80 from his debt"."""
    if tags[index].kind is TagKind.DEBT:
        return get_previous_kind(tags, index) is TagKind.FROM
    return (
        get_kind(tags, index - 1) in GOODS
        and get_previous_kind(tags, index - 1) is TagKind.PRICE
        and has_kind(tags[:index], *VERBS)
    )


def _apply_pronouns(tags: Sequence[Tag], name_role: Role) -> Role:
    """Read "Sam, I took 200 from him" as "took 200 from Sam"."""
    if name_role not in (Role.SUBJECT, Role.UNKNOWN):
        return name_role
    if has_kind(tags, TagKind.FROM_PRONOUN):
        return Role.SOURCE
    return Role.RECIPIENT if has_kind(tags, TagKind.TO_PRONOUN, TagKind.OWNER) else name_role
