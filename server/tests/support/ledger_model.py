"""The ledger's rules, written independently of the server: everything is derived from entries.

A method that changes the model returns the error code that the server must give, or None.
"""

from bisect import bisect_left
from dataclasses import dataclass, replace
from datetime import date
from decimal import Decimal
from uuid import UUID, uuid5


@dataclass
class ModelEntry:
    id: str | None
    customer_id: str
    type: str
    amount: Decimal
    day: str
    cheque_id: str | None = None
    category: str | None = None
    already_deducted: bool = False
    is_undone: bool = False

    @property
    def is_money_received(self):
        return self.category == "payment" and not self.already_deducted

    @property
    def report_column(self):
        if self.already_deducted:
            return "adjustments" if self.type == "cheque_bounce" else None
        if self.type == "cheque_bounce" or self.category in ("payment", "refund"):
            return "collected"
        return "sales" if self.category == "sale" else "adjustments"


def get_fee_id(bounce_id):
    return str(uuid5(UUID(bounce_id), "fee"))


def sum_entries(entries):
    counted = [entry for entry in entries if not entry.is_undone]
    owed = sum(entry.amount for entry in counted if entry.type != "payment")
    return owed - sum(entry.amount for entry in counted if entry.type == "payment")


class LedgerModel:
    def __init__(self, customer_ids):
        self.entries = []
        self.cleared_ids = set()
        # The fields of each cheque that no entry has.
        self.cheques = {}
        self.customers = {
            customer_id: {
                "archived": False,
                "mergedIntoId": None,
                "promisedPaymentDate": None,
                "limitAmount": None,
                "limitMode": "warn",
            }
            for customer_id in customer_ids
        }

    def update_customer(self, customer_id, changes):
        self.customers[self.resolve_id(customer_id)] |= changes

    def merge_customers(self, duplicate_id, kept_id):
        duplicate_id, kept_id = self.resolve_id(duplicate_id), self.resolve_id(kept_id)
        if duplicate_id == kept_id:
            return "validation_failed"
        duplicate, kept = self.customers[duplicate_id], self.customers[kept_id]
        moved_entries = self._list_entries(duplicate_id)
        stays_archived = (
            kept["archived"] and duplicate["archived"] and not sum_entries(moved_entries)
        )
        for entry in moved_entries:
            entry.customer_id = kept_id
        kept["promisedPaymentDate"] = (
            kept["promisedPaymentDate"] or duplicate["promisedPaymentDate"]
        )
        if kept["limitAmount"] is None:
            kept |= {name: duplicate[name] for name in ("limitAmount", "limitMode")}
        self._finish_change(kept_id)
        kept["archived"] = stays_archived
        duplicate |= {"archived": True, "mergedIntoId": kept_id, "promisedPaymentDate": None}
        return None

    def resolve_id(self, customer_id):
        kept_id = self.customers[customer_id]["mergedIntoId"]
        return self.resolve_id(kept_id) if kept_id else customer_id

    def record_entry(self, entry):
        balance = sum_entries([*self._list_entries(entry.customer_id), entry])
        if self._exceeds_limit(entry, balance):
            return "limit_reached"
        self._add_entry(entry)
        return None

    def correct_entry(self, entry_id, replacement):
        original = self._get_entry(entry_id)
        if original.is_undone:
            return "already_undone"
        if original.cheque_id:
            return "validation_failed"
        entries = self._list_entries(replacement.customer_id)
        balance = sum_entries([replacement, *(entry for entry in entries if entry is not original)])
        if balance > sum_entries(entries) and self._exceeds_limit(replacement, balance):
            return "limit_reached"
        original.is_undone = True
        self.entries.append(replacement)
        self._finish_correction(original, replacement)
        return None

    def record_cheque(self, payment, fields):
        replaced_id = fields["replacesChequeId"]
        if replaced_id and self._compute_cheque_state(replaced_id) != "bounced":
            return "cheque_not_bounced"
        self._append_cheque(payment, {"location": "in_hand"} | fields)
        self._finish_change(payment.customer_id, payment.is_money_received)
        return None

    def update_cheque(self, cheque_id, changes):
        if self._compute_cheque_state(cheque_id) != "pending":
            return "cheque_not_pending"
        self.cheques[cheque_id] |= changes
        return None

    def correct_cheque(self, cheque_id, payment, due_date):
        original = self._get_entry(cheque_id)
        if original.is_undone:
            return "already_undone"
        if self._compute_cheque_state(cheque_id) == "bounced":
            return "cheque_not_pending"
        for entry in self.entries:
            entry.is_undone |= entry.cheque_id == cheque_id
        self._append_cheque(payment, self.cheques[cheque_id] | {"dueDate": due_date})
        self._finish_correction(original, payment)
        return None

    def clear_cheque(self, cheque_id):
        if self._compute_cheque_state(cheque_id) != "pending":
            return "cheque_not_pending"
        self.cleared_ids.add(cheque_id)
        return None

    def bounce_cheque(self, cheque_id, entry_id, day, fee_amount):
        if self._compute_cheque_state(cheque_id) != "pending":
            return "cheque_not_pending"
        payment = self._get_entry(cheque_id)
        bounce = replace(payment, id=entry_id, type="cheque_bounce", category=None, day=day)
        self.entries.append(bounce)
        if fee_amount:
            fee = replace(bounce, id=get_fee_id(entry_id), type="debt", category="fee")
            self.entries.append(replace(fee, amount=Decimal(fee_amount), already_deducted=False))
        self._finish_change(bounce.customer_id)
        return None

    def undo_entry(self, entry_id):
        target = self._get_entry(entry_id)
        if target.is_undone:
            return "already_undone"
        if (
            target.cheque_id
            and target.category != "fee"
            and self._count_replacements(target.cheque_id)
        ):
            return "cheque_replaced"
        for entry in self.entries:
            if entry.id in (entry_id, get_fee_id(entry_id)) or entry.cheque_id == entry_id:
                entry.is_undone = True
        self._finish_change(target.customer_id)
        return None

    def compute_customer(self, customer_id):
        entries = self._list_counted_entries(customer_id)
        bounce_days = {
            entry.cheque_id: entry.day for entry in entries if entry.type == "cheque_bounce"
        }
        payments = [entry for entry in entries if entry.is_money_received]
        debts = self._list_ageing_debts(customer_id)
        return self.customers[customer_id] | {
            "balance": f"{sum_entries(entries):.2f}",
            "firstDebtOn": debts[0].day if debts else None,
            "lastPaymentOn": payments[-1].day if payments else None,
            "lastPaymentBouncedOn": bounce_days.get(payments[-1].cheque_id) if payments else None,
            "bouncedChequeCount": len(bounce_days),
        }

    def compute_totals(self, customer_ids, first_day, last_day):
        entries = [entry for entry in self.entries if entry.customer_id in customer_ids]
        in_period = [entry for entry in entries if first_day <= entry.day <= last_day]

        def sum_column(name):
            return sum_entries(entry for entry in in_period if entry.report_column == name)

        return {
            "openingBalance": sum_entries(entry for entry in entries if entry.day < first_day),
            "sales": sum_column("sales"),
            "collected": -sum_column("collected"),
            "adjustments": sum_column("adjustments"),
            "closingBalance": sum_entries(entry for entry in entries if entry.day <= last_day),
        }

    def compute_ageing(self, today):
        buckets = [0, 0, 0, 0]
        for customer_id in self.customers:
            unassigned = max(sum_entries(self._list_entries(customer_id)), 0)
            for debt in reversed(self._list_ageing_debts(customer_id)):
                age_days = (date.fromisoformat(today) - date.fromisoformat(debt.day)).days
                amount = min(unassigned, debt.amount)
                buckets[bisect_left([30, 60, 90], age_days)] += amount
                unassigned -= amount
        return buckets

    def compute_cheque_states(self):
        return {cheque_id: self._compute_cheque_state(cheque_id) for cheque_id in self.cheques}

    def compute_cheque(self, cheque_id):
        return self.cheques[cheque_id] | {
            "customerId": self._get_entry(cheque_id).customer_id,
            "replacementCount": self._count_replacements(cheque_id),
        }

    def compute_history(self, customer_id):
        entries = sorted(self._list_entries(customer_id), key=lambda entry: entry.day)
        return [
            (entry.type, entry.is_undone, f"{sum_entries(entries[: index + 1]):.2f}")
            for index, entry in enumerate(entries)
        ]

    def _add_entry(self, entry):
        self.entries.append(entry)
        self._finish_change(entry.customer_id, entry.is_money_received)

    def _append_cheque(self, payment, fields):
        self.cheques[payment.id] = fields
        if payment.already_deducted:
            self.entries.append(replace(payment, id=None, type="debt", category="sale"))
        self.entries.append(payment)

    def _count_replacements(self, cheque_id):
        return sum(
            fields["replacesChequeId"] == cheque_id and not self._get_entry(other_id).is_undone
            for other_id, fields in self.cheques.items()
        )

    def _finish_correction(self, original, replacement):
        self._finish_change(original.customer_id)
        is_new_payment = replacement.is_money_received and not original.is_money_received
        self._finish_change(replacement.customer_id, is_new_payment)

    def _finish_change(self, customer_id, is_new_payment=False):
        self.customers[customer_id]["archived"] = False
        if is_new_payment or sum_entries(self._list_entries(customer_id)) <= 0:
            self.customers[customer_id]["promisedPaymentDate"] = None

    def _exceeds_limit(self, entry, balance):
        customer = self.customers[entry.customer_id]
        is_limited = entry.type == "debt" and customer["limitMode"] == "block"
        return is_limited and balance > Decimal(customer["limitAmount"])

    def _list_counted_entries(self, customer_id):
        entries = [entry for entry in self._list_entries(customer_id) if not entry.is_undone]
        return sorted(entries, key=lambda entry: entry.day)

    def _list_ageing_debts(self, customer_id):
        debts = [entry for entry in self._list_counted_entries(customer_id) if entry.type == "debt"]
        return [
            debt
            for debt in debts
            if not debt.already_deducted or self._compute_cheque_state(debt.cheque_id) == "bounced"
        ]

    def _compute_cheque_state(self, cheque_id):
        types = {
            entry.type
            for entry in self.entries
            if entry.cheque_id == cheque_id and not entry.is_undone
        }
        if "payment" not in types:
            return "cancelled"
        if "cheque_bounce" in types:
            return "bounced"
        return "cleared" if cheque_id in self.cleared_ids else "pending"

    def _get_entry(self, entry_id):
        return next(entry for entry in self.entries if entry.id == entry_id)

    def _list_entries(self, customer_id):
        return [entry for entry in self.entries if entry.customer_id == customer_id]
