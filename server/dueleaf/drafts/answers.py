"""Answers the questions of a message."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.drafts.schemas import BalanceAnswer, CustomerBalance
from dueleaf.ledger.resolution import resolve_customers
from dueleaf.parsing.transaction import ParsedTransaction


async def answer_questions(
    session: AsyncSession, business_id: UUID, parsed_transactions: Sequence[ParsedTransaction]
) -> list[BalanceAnswer]:
    return [
        await _answer_question(session, business_id, parsed)
        for parsed in parsed_transactions
        if parsed.type == "balance_question"
    ]


async def _answer_question(
    session: AsyncSession, business_id: UUID, question: ParsedTransaction
) -> BalanceAnswer:
    ids = [question.customer_id] if question.customer_id else question.suggested_customer_ids
    customers = await resolve_customers(session, business_id, ids)
    return BalanceAnswer(
        customer_name=question.customer_name,
        customers=[CustomerBalance.from_entity(customers[customer_id]) for customer_id in ids],
    )
