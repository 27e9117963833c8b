"""Keeps a page or a file that is imported twice from doubling its debts and customers.

The flags are computed whenever a pending draft is read, so they follow every approval and undo.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.cheques.duplicates import build_number_key, is_same_bank
from dueleaf.core.errors import AlreadyImportedError
from dueleaf.imports.customer_index import CustomerIndex
from dueleaf.imports.history import EarlierLine, list_earlier_lines
from dueleaf.imports.keys import get_name_key, get_value_key
from dueleaf.imports.models import DraftReading, ImportBatch, ImportedLine, LineKind, ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.ledger.models import Cheque
from dueleaf.tenancy.models import Business

# A checked line that is submitted with such a `review_reason` was confirmed by the owner.
CONFIRMED_REASONS = (
    ReviewReason.HAS_BALANCE,
    ReviewReason.ALREADY_IMPORTED,
    ReviewReason.CHEQUE_RECORDED,
)


async def flag_duplicates(
    session: AsyncSession, customers: CustomerIndex, reading: DraftReading, lines: Sequence[Line]
) -> None:
    """Match `lines` against the current ledger, and flag those that it may already hold."""
    for line in lines:
        customers.match_line(line)
    await _flag_recorded_cheques(session, reading.business_id, lines)
    await _flag_earlier_imports(session, reading, lines)
    for line in lines:
        # A cheque pays an existing balance, so that balance does not suggest a duplicate.
        if line.kind is not LineKind.CHEQUE and customers.has_balance(line.matched_customer_id):
            line.flag_for_review(ReviewReason.HAS_BALANCE)


async def _flag_recorded_cheques(
    session: AsyncSession, business_id: UUID, lines: Sequence[Line]
) -> None:
    lines_by_number_key = defaultdict(list)
    for line in lines:
        if line.cheque_number:
            lines_by_number_key[build_number_key(line.cheque_number)].append(line)
    if not lines_by_number_key:
        return
    query = select(Cheque.number_key, Cheque.bank).where(
        Cheque.business_id == business_id,
        Cheque.number_key.in_(lines_by_number_key),
        ~Cheque.is_cancelled,
    )
    for number_key, bank in await session.execute(query):
        for line in lines_by_number_key[number_key]:
            if is_same_bank(bank, line.bank or ""):
                line.flag_for_review(ReviewReason.CHEQUE_RECORDED)


async def _flag_earlier_imports(
    session: AsyncSession, reading: DraftReading, lines: Sequence[Line]
) -> None:
    keys = [(get_name_key(line.name), get_value_key(line)) for line in lines]
    has_name = ImportedLine.name_key.in_({name_key for name_key, _ in keys if name_key})
    has_value = ImportedLine.value_key.in_({value_key for _, value_key in keys})
    earlier_lines = await list_earlier_lines(session, reading.business_id, has_name | has_value)
    if not earlier_lines:
        return
    business = await session.get_one(Business, reading.business_id)
    by_reading = {(earlier.name_key, earlier.value_key): earlier for earlier in earlier_lines}
    by_customer: dict[tuple[UUID | None, str], EarlierLine] = {
        (earlier.customer_id, earlier.value_key): earlier for earlier in earlier_lines
    }
    by_name = {earlier.name_key: earlier for earlier in earlier_lines if earlier.name_key}
    is_same_file = any(earlier.digest == reading.digest != b"" for earlier in earlier_lines)

    for line, (name_key, value_key) in zip(lines, keys, strict=True):
        earlier = by_customer.get((line.matched_customer_id, value_key)) or by_reading.get(
            (name_key, value_key)
        )
        if earlier:
            line.matched_customer_id = earlier.customer_id
            line.imported_on = business.to_local_date(earlier.imported_at)
            line.flag_for_review(ReviewReason.ALREADY_IMPORTED)
        elif line.matched_customer_id is None and name_key in by_name:
            # An earlier import recorded `name_key` for a customer with another name.
            line.suggest_customers([by_name[name_key].customer_id], ReviewReason.SIMILAR_NAME)
        elif is_same_file:
            # The owner unchecked this line in the earlier import of this file.
            line.checked = False


async def refuse_repeated_lines(
    session: AsyncSession,
    reading: DraftReading,
    lines: Sequence[Line],
    stored_lines: Mapping[UUID, Line],
) -> None:
    """Refuse a line that another import has reached since `reading`.

    The owner may have checked such a line before it was flagged.
    """
    is_later = ImportBatch.revision > reading.revision
    later_lines = await list_earlier_lines(session, reading.business_id, is_later)
    line_keys = {(later.name_key, later.value_key) for later in later_lines}
    customer_keys = {
        key
        for later in later_lines
        if later.customer_balance != 0
        for key in (later.customer_id, later.customer_name_key)
    }
    for line in lines:
        stored_line = stored_lines.get(line.id)
        is_repeated = (
            stored_line
            and (get_name_key(stored_line.name), get_value_key(stored_line)) in line_keys
        )
        customer_key = line.matched_customer_id or get_name_key(line.name)
        has_new_balance = line.kind is not LineKind.CHEQUE and customer_key in customer_keys
        if (is_repeated or has_new_balance) and line.review_reason not in CONFIRMED_REASONS:
            message = f"the customer of line_id={line.id} was imported after draft_id={reading.id}"
            raise AlreadyImportedError(message, line.id)
