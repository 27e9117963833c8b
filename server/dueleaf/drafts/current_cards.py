"""Brings stored cards up to date with the merges of customers since they were stored."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dueleaf.draft_store.models import Draft
from dueleaf.drafts.cards import CardChoice, StoredCard, get_card
from dueleaf.ledger.models import Customer
from dueleaf.ledger.resolution import resolve_customers


async def load_current_cards(
    session: AsyncSession, business_id: UUID, drafts: Sequence[Draft]
) -> list[StoredCard]:
    """Return the card of each draft, with its suggested customers among its choices."""
    cards = [_get_card_with_suggestions(draft) for draft in drafts]
    ids = {item for card in cards for item in (card.customer_id, *card.list_suggested_ids())}
    customers = await resolve_customers(session, business_id, filter(None, ids))
    for card in cards:
        _replace_merged_customers(card, customers)
    return cards


def _get_card_with_suggestions(draft: Draft) -> StoredCard:
    card = get_card(draft)
    card.choices += [
        CardChoice(field="customer_id", value=str(customer_id))
        for customer_id in draft.suggested_customer_ids
    ]
    return card


def _replace_merged_customers(card: StoredCard, customers: Mapping[UUID, Customer]) -> None:
    if card.customer_id:
        card.customer_id = customers[card.customer_id].id
    distinct_choices: dict[tuple[str, str], CardChoice] = {}
    for choice in card.choices:
        if choice.field == "customer_id":
            choice.value = str(customers[UUID(choice.value)].id)
        distinct_choices.setdefault((choice.field, choice.value), choice)
    card.choices = list(distinct_choices.values())
