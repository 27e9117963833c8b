"""The exceptions of a shop's days: adjustments, a correction, a merge, terms and promises."""

from datetime import timedelta
from decimal import Decimal
from typing import Literal, NamedTuple
from uuid import uuid4

from dev.demo.shop import HISTORY_DAYS, DemoShop
from dueleaf.ledger.correction import correct_entry
from dueleaf.ledger.customers import create_customers, update_customer
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.merge import merge_customers
from dueleaf.ledger.models import EntryCategory, EntrySource, PaymentMethod, TermStart
from dueleaf.ledger.schemas import CustomerCreate, CustomerUpdate, EntryCreate
from dueleaf.writes.service import BusinessTransaction

CORRECTION_AGE_DAYS = 1
DETAILS_AGE_DAYS = 2
MERGE_AGE_DAYS = 9


class DemoEntry(NamedTuple):
    age_days: int
    customer_name: str
    type: Literal["debt", "payment"]
    category: EntryCategory
    amount: int
    note: str = ""
    payment_method: PaymentMethod | None = None


ADJUSTMENTS = [
    DemoEntry(HISTORY_DAYS, "Mansour Contracting", "debt", EntryCategory.OPENING, 9400),
    DemoEntry(HISTORY_DAYS, "يوسف حمدان", "debt", EntryCategory.OPENING, 1250),
    DemoEntry(HISTORY_DAYS, "גינות העמק", "payment", EntryCategory.OPENING, 300),
    DemoEntry(88, "أبو خالد للمقاولات", "payment", EntryCategory.RETURN, 1320, "حديد زائد"),
    DemoEntry(57, "כהן שיפוצים", "payment", EntryCategory.DISCOUNT, 180),
    DemoEntry(36, "Alex Petrov", "payment", EntryCategory.WRITE_OFF, 200, "Disputed delivery"),
    DemoEntry(29, "Carmel Pools", "payment", EntryCategory.RETURN, 465, "Unopened grout"),
    DemoEntry(17, "شركة البناء الحديث", "payment", EntryCategory.DISCOUNT, 250),
    DemoEntry(13, "Nur & Sons", "debt", EntryCategory.FEE, 120, "Pallets not returned"),
    DemoEntry(2, "Tony the Tiler", "debt", EntryCategory.REFUND, 50, "", PaymentMethod.CASH),
    DemoEntry(0, "יוסי מזרחי", "payment", EntryCategory.RETURN, 120, "שני שקי מלט"),
]

CUSTOMER_DETAILS: dict[str, dict[str, object]] = {
    "Mansour Contracting": {
        "term_days": 30,
        "term_start": TermStart.MONTH_END,
        "private_note": "Ask for Samira in accounts. Mornings only.",
    },
    "شركة البناء الحديث": {"term_days": 60, "term_start": TermStart.MONTH_END},
    "אבני הגליל בע״מ": {"term_days": 45},
    "Daniel Levy": {"private_note": "Call after 5. His brother Avi also buys on this account."},
    "أُسامة زعبي": {"private_note": "يقبض راتبه في العاشر من الشهر"},
}
PROMISED_IN_DAYS = {"Mansour Contracting": 0, "Northside Roofing": -1, "משה ביטון": 6}


async def seed_adjustments(shop: DemoShop, age_days: int) -> None:
    """Record what happens on the day of `age_days`."""
    age = timedelta(days=age_days, minutes=15)
    for entry in ADJUSTMENTS:
        if entry.age_days == age_days:
            async with shop.begin_transaction(shop.owner, age) as transaction:
                await _record_entry(shop, transaction, entry)
    if age_days == CORRECTION_AGE_DAYS:
        await _correct_mistyped_sale(shop, age)
    if age_days == DETAILS_AGE_DAYS:
        await _set_customer_details(shop, age)
    if age_days == MERGE_AGE_DAYS:
        await _merge_duplicate(shop, age)


async def _set_customer_details(shop: DemoShop, age: timedelta) -> None:
    async with shop.begin_transaction(shop.owner, age) as transaction:
        for name, fields in CUSTOMER_DETAILS.items():
            body = CustomerUpdate(client_id=uuid4(), **fields)
            await update_customer(transaction, shop.customer_id_by_name[name], body)
        for name, day_count in PROMISED_IN_DAYS.items():
            promised_date = transaction.today + timedelta(days=age.days + day_count)
            body = CustomerUpdate(client_id=uuid4(), promised_payment_date=promised_date)
            await update_customer(transaction, shop.customer_id_by_name[name], body)


async def _record_entry(
    shop: DemoShop, transaction: BusinessTransaction, entry: DemoEntry
) -> EntryCreate:
    body = EntryCreate(
        client_id=uuid4(),
        customer_id=shop.customer_id_by_name[entry.customer_name],
        type=entry.type,
        category=entry.category,
        amount=Decimal(entry.amount),
        payment_method=entry.payment_method,
        occurred_on=transaction.today,
        note=entry.note,
    )
    await create_entries(transaction, [body], EntrySource.MANUAL)
    return body


async def _correct_mistyped_sale(shop: DemoShop, age: timedelta) -> None:
    sale = DemoEntry(age.days, "Maya Interiors", "debt", EntryCategory.SALE, 3800, "Invoice 20431")
    async with shop.begin_transaction(shop.recorder, age) as transaction:
        body = await _record_entry(shop, transaction, sale)
    replacement = body.model_copy(update={"client_id": uuid4(), "amount": Decimal(380)})
    async with shop.begin_transaction(shop.owner, age) as transaction:
        await correct_entry(transaction, body.client_id, replacement)


async def _merge_duplicate(shop: DemoShop, age: timedelta) -> None:
    duplicate = CustomerCreate(client_id=uuid4(), name="Sam Karter")
    shop.customer_id_by_name[duplicate.name] = duplicate.client_id
    async with shop.begin_transaction(shop.recorder, age) as transaction:
        await create_customers(transaction, [duplicate])
        sale = DemoEntry(age.days, duplicate.name, "debt", EntryCategory.SALE, 240, "Cement")
        await _record_entry(shop, transaction, sale)
    async with shop.begin_transaction(shop.owner, age) as transaction:
        await merge_customers(
            transaction, duplicate.client_id, shop.customer_id_by_name["Sam Carter"]
        )
