"""Loads customers by ids from outside the ledger, any of which may name a merged duplicate."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.core.errors import NotFoundError
from dueleaf.ledger.models import Customer

# The query does not name `Business`, so `include_deleted` only saves copying it at each run.
CUSTOMERS_QUERY = (
    select(Customer)
    .where(
        Customer.business_id == bindparam("business_id"),
        Customer.id == any_(bindparam("ids", type_=ARRAY(Uuid))),
    )
    .execution_options(include_deleted=True)
)


async def resolve_customers(
    session: AsyncSession, business_id: UUID, customer_ids: Iterable[UUID]
) -> dict[UUID, Customer]:
    """Map each id to its customer or, after merges, to the kept one. Unknown ids are left out."""
    keys = {"business_id": business_id, "ids": list(set(customer_ids))}
    customers = (await session.scalars(CUSTOMERS_QUERY, keys)).all()
    kept_ids = [customer.merged_into_id for customer in customers if customer.merged_into_id]
    kept_customers = await resolve_customers(session, business_id, kept_ids) if kept_ids else {}
    return {
        customer.id: kept_customers[customer.merged_into_id]
        if customer.merged_into_id
        else customer
        for customer in customers
    }


async def resolve_customer(session: AsyncSession, business_id: UUID, customer_id: UUID) -> Customer:
    customers = await resolve_customers(session, business_id, [customer_id])
    if not customers:
        raise NotFoundError(f"customers has no id={customer_id}")
    return customers[customer_id]
