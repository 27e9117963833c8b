"""The demo shop's cheques, which between them take every step."""

from dataclasses import dataclass, field
from datetime import timedelta
from decimal import Decimal
from typing import Literal
from uuid import UUID, uuid4, uuid5

from dev.demo.shop import DemoShop
from dueleaf.cheques.correction import correct_cheque
from dueleaf.cheques.schemas import (
    ChequeBounce,
    ChequeCorrection,
    ChequeCreate,
    ChequeSettlement,
    ChequeUpdate,
)
from dueleaf.cheques.service import bounce_cheque, clear_cheque, create_cheques
from dueleaf.cheques.update import update_cheque
from dueleaf.ledger.entries import create_entries
from dueleaf.ledger.models import Cheque, ChequeLocation, EntrySource
from dueleaf.ledger.schemas import EntryCreate
from dueleaf.ledger.undo import undo_entry
from dueleaf.writes.service import BusinessTransaction

DemoStep = Literal["deposit", "endorse", "postpone", "correct", "clear", "bounce", "cancel"]


@dataclass(frozen=True)
class DemoCheque:
    customer_name: str
    amount: int
    bank: str
    number: str
    age_days: int
    due_in_days: int
    steps_by_age_days: dict[int, DemoStep] = field(default_factory=dict)
    drawer_name: str | None = None
    replaced_number: str | None = None
    is_in_series: bool = False


CHEQUES = [
    DemoCheque("Mansour Contracting", 6000, "Leumi", "000417", 62, -29, {29: "clear"}),
    DemoCheque("Mansour Contracting", 6000, "Leumi", "000418", 62, 1, is_in_series=True),
    DemoCheque("Mansour Contracting", 6000, "Leumi", "000419", 62, 32, is_in_series=True),
    DemoCheque("Mansour Contracting", 6000, "Leumi", "000420", 62, 62, is_in_series=True),
    DemoCheque("أبو خالد للمقاولات", 8500, "Mercantile", "102233", 20, 4, {8: "endorse"}),
    DemoCheque("أبو خالد للمقاولات", 8500, "Mercantile", "102234", 20, 14, {3: "postpone"}),
    DemoCheque("شركة البناء الحديث", 4200, "Arab Bank", "30000871", 45, -2, {2: "deposit"}),
    DemoCheque("منجرة الأمل", 1800, "Mercantile", "005512", 80, -50, {50: "deposit", 47: "clear"}),
    DemoCheque("כהן שיפוצים", 3500, "Hapoalim", "0010045", 12, 6, drawer_name="רונית כהן"),
    DemoCheque("כהן שיפוצים", 2750, "Hapoalim", "0010031", 70, -12, {12: "clear"}),
    DemoCheque("אבני הגליל בע״מ", 12000, "Discount", "774102", 9, 81, {9: "correct"}),
    DemoCheque("Galilee Builders", 5400, "Mizrahi Tefahot", "220918", 40, -6, {6: "bounce"}),
    DemoCheque("مصطفى عودة", 2000, "Leumi", "009310", 110, -79, {79: "bounce"}),
    DemoCheque("Maya Interiors", 1500, "Discount", "600127", 5, 25, {5: "cancel"}),
    DemoCheque("Nur & Sons", 3200, "Hapoalim", "0004470", 34, -4, {4: "deposit", 3: "bounce"}),
    DemoCheque("Nur & Sons", 3200, "Hapoalim", "0004471", 1, 19, replaced_number="0004470"),
]


async def advance_cheques(shop: DemoShop, age_days: int) -> None:
    """Record the cheques and take the steps of the day of `age_days`."""
    age = timedelta(days=age_days, hours=4)
    for cheque in CHEQUES:
        if age_days == cheque.age_days:
            async with shop.begin_transaction(shop.recorder, age) as transaction:
                await _record_cheque(
                    transaction, shop.customer_id_by_name[cheque.customer_name], cheque
                )
        if step := cheque.steps_by_age_days.get(age_days):
            async with shop.begin_transaction(shop.owner, age) as transaction:
                await _take_step(transaction, uuid5(shop.business.id, cheque.number), step)


async def _record_cheque(
    transaction: BusinessTransaction, customer_id: UUID, cheque: DemoCheque
) -> None:
    """Record the cheque, after the purchase that it pays for unless it replaces another."""
    business_id = transaction.business.id
    body = ChequeCreate(
        client_id=uuid5(business_id, cheque.number),
        customer_id=customer_id,
        amount=Decimal(cheque.amount),
        bank=cheque.bank,
        number=cheque.number,
        due_date=transaction.today + timedelta(days=cheque.age_days + cheque.due_in_days),
        occurred_on=transaction.today,
        drawer_name=cheque.drawer_name,
        series_id=uuid5(customer_id, "series") if cheque.is_in_series else None,
    )
    if cheque.replaced_number:
        body.replaces_cheque_id = uuid5(business_id, cheque.replaced_number)
    else:
        debt = EntryCreate(
            client_id=uuid4(),
            customer_id=customer_id,
            type="debt",
            amount=body.amount,
            occurred_on=transaction.today,
        )
        await create_entries(transaction, [debt], EntrySource.MANUAL)
    await create_cheques(transaction, [body], EntrySource.MANUAL)


async def _take_step(transaction: BusinessTransaction, cheque_id: UUID, step: DemoStep) -> None:
    cheque = await transaction.get_record(Cheque, cheque_id)

    async def apply_update(**changes: object) -> None:
        await update_cheque(transaction, cheque_id, ChequeUpdate(client_id=uuid4(), **changes))

    match step:
        case "deposit":
            await apply_update(location=ChequeLocation.DEPOSITED)
        case "endorse":
            await apply_update(location=ChequeLocation.ENDORSED, endorsee_name="Carmel Cement")
        case "postpone":
            await apply_update(due_date=cheque.due_date + timedelta(weeks=3))
        case "correct":
            await correct_cheque(transaction, cheque_id, _build_correction(cheque))
        case "clear":
            await clear_cheque(transaction, cheque_id, ChequeSettlement(client_id=uuid4()))
        case "bounce":
            bounce = ChequeBounce(client_id=uuid4(), reason="no_funds", fee_amount=Decimal(35))
            await bounce_cheque(transaction, cheque_id, bounce)
        case "cancel":
            await undo_entry(transaction, cheque_id)


def _build_correction(cheque: Cheque) -> ChequeCorrection:
    """Move the received date to the day before."""
    return ChequeCorrection(
        client_id=uuid4(),
        customer_id=cheque.customer_id,
        amount=cheque.amount,
        bank=cheque.bank,
        number=cheque.number,
        due_date=cheque.due_date,
        occurred_on=cheque.occurred_on - timedelta(days=1),
    )
