from collections import defaultdict
from typing import Self
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.imports.keys import get_name_key
from dueleaf.imports.models import ReviewReason
from dueleaf.imports.schemas import Line
from dueleaf.ledger.models import Customer


class CustomerIndex:
    """The current customers of a business. A merged duplicate stands for the kept customer."""

    def __init__(self) -> None:
        self._kept_ids: dict[UUID, UUID] = {}
        self._ids_with_balance: set[UUID] = set()
        self._ids_by_name_key: dict[str, list[UUID]] = defaultdict(list)
        self._ids_by_phone: dict[str, list[UUID]] = defaultdict(list)

    @classmethod
    async def load(cls, session: AsyncSession, business_id: UUID) -> Self:
        query = select(
            Customer.id,
            Customer.name,
            Customer.name_key,
            Customer.phone_e164,
            Customer.balance,
            Customer.merged_into_id,
        )
        index = cls()
        for customer in await session.execute(query.where(Customer.business_id == business_id)):
            index._ids_by_name_key[customer.name_key or customer.name].append(customer.id)
            if customer.phone_e164:
                index._ids_by_phone[customer.phone_e164].append(customer.id)
            if customer.balance != 0:
                index._ids_with_balance.add(customer.id)
            if customer.merged_into_id:
                index._kept_ids[customer.id] = customer.merged_into_id
        return index

    def has_balance(self, customer_id: UUID | None) -> bool:
        return customer_id in self._ids_with_balance

    def match_line(self, line: Line) -> None:
        """Update the match of `line` with the customers created and merged since it was read."""
        line.suggested_customer_ids = self._resolve_ids(line.suggested_customer_ids)
        matched_id = line.matched_customer_id
        customer_ids = self._resolve_ids(
            [matched_id] if matched_id else self._ids_by_name_key.get(get_name_key(line.name), [])
        )
        if len(customer_ids) == 1:
            line.matched_customer_id = customer_ids[0]
        elif phone_ids := self._resolve_ids(self._ids_by_phone.get(line.phone_e164 or "", [])):
            line.suggest_customers(phone_ids + customer_ids, ReviewReason.SAME_PHONE)
        elif customer_ids:
            line.suggest_customers(customer_ids, ReviewReason.SIMILAR_NAME)

    def _resolve_ids(self, customer_ids: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(map(self._resolve_id, customer_ids)))

    def _resolve_id(self, customer_id: UUID) -> UUID:
        while customer_id in self._kept_ids:
            customer_id = self._kept_ids[customer_id]
        return customer_id
