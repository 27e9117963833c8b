"""Each member has their own link per customer, so that it can end with their membership."""

import re
from uuid import UUID

from sqlalchemy import delete, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.activity.actions import ActivityAction
from dueleaf.activity.service import log_activity
from dueleaf.core.models import build_join_condition
from dueleaf.core.settings import Settings
from dueleaf.ledger.activities import build_customer_activity
from dueleaf.ledger.customers import generate_statement_token
from dueleaf.ledger.models import Customer
from dueleaf.ledger.resolution import resolve_customer
from dueleaf.statements.models import RecorderLink
from dueleaf.tenancy.models import Business, Member, MemberStatus, Role
from dueleaf.writes.service import BusinessTransaction

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")


async def issue_statement_url(
    session: AsyncSession, settings: Settings, member: Member, customer: Customer
) -> str:
    """Return the member's link. A recorder's is inserted at its first use."""
    token = customer.statement_token
    if member.role is Role.RECORDER:
        key = {
            "business_id": member.business_id,
            "customer_id": customer.id,
            "member_id": member.id,
        }
        new_link = insert(RecorderLink).values(**key, token=generate_statement_token())
        await session.execute(new_link.on_conflict_do_nothing())
        token = (await session.get_one(RecorderLink, key)).token
    return f"{str(settings.public_base_url).rstrip('/')}/s/{token}"


async def revoke_statement_links(transaction: BusinessTransaction, customer_id: UUID) -> Customer:
    """Stop every member's link to the customer."""
    customer = await resolve_customer(transaction.session, transaction.business.id, customer_id)
    customer.statement_token = generate_statement_token()
    await transaction.session.execute(
        delete(RecorderLink).filter_by(business_id=customer.business_id, customer_id=customer.id)
    )
    action = ActivityAction.STATEMENT_LINK_REPLACED
    await log_activity(transaction, build_customer_activity(action, customer.id, customer.name))
    return customer


async def find_statement_account(
    session: AsyncSession, token: str
) -> tuple[Business, Customer] | None:
    # PostgreSQL would refuse a token that contains NUL.
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    customer_keys = union_all(
        select(Customer.business_id, Customer.id)
        .where(Customer.statement_token == token)
        .correlate(None),
        select(RecorderLink.business_id, RecorderLink.customer_id)
        .join(Member, build_join_condition(Member, RecorderLink.member_id))
        .where(RecorderLink.token == token, Member.status == MemberStatus.ACTIVE),
    )
    query = (
        select(Business, Customer)
        .join(Customer, Customer.business_id == Business.id)
        .where(tuple_(Customer.business_id, Customer.id).in_(customer_keys))
        # After a mistaken merge, a duplicate's link would show another person's account.
        .where(Customer.merged_into_id.is_(None))
    )
    row = (await session.execute(query)).one_or_none()
    return None if row is None else (row.Business, row.Customer)
