"""The ledger's rules, written independently of the server: everything is derived from entries.

A method that changes the model returns the error code that the server must give, or None.
"""

from dataclasses import dataclass, replace
from decimal import Decimal


@dataclass
class ModelEntry:
    id: str | None
    customer_id: str
    type: str
    amount: Decimal
    day: str
    cheque_id: str | None = None
    is_undone: bool = False


def sum_entries(entries):
    counted = [entry for entry in entries if not entry.is_undone]
    owed = sum(entry.amount for entry in counted if entry.type != "payment")
    return owed - sum(entry.amount for entry in counted if entry.type == "payment")


class LedgerModel:
    def __init__(self):
        self.entries = []
        self.cleared_ids = set()
        self.hard_limits = {}

    def record_entry(self, entry):
        limit = self.hard_limits.get(entry.customer_id)
        balance = sum_entries([*self._list_entries(entry.customer_id), entry])
        if entry.type == "debt" and limit is not None and balance > limit:
            return "limit_reached"
        self.entries.append(entry)
        return None

    def record_cheque(self, payment, already_deducted):
        if already_deducted:
            self.entries.append(replace(payment, id=None, type="debt"))
        self.entries.append(payment)

    def clear_cheque(self, cheque_id):
        if self._compute_cheque_state(cheque_id) != "pending":
            return "cheque_not_pending"
        self.cleared_ids.add(cheque_id)
        return None

    def bounce_cheque(self, cheque_id, entry_id, day):
        if self._compute_cheque_state(cheque_id) != "pending":
            return "cheque_not_pending"
        payment = self._get_entry(cheque_id)
        self.entries.append(replace(payment, id=entry_id, type="cheque_bounce", day=day))
        return None

    def undo_entry(self, entry_id):
        target = self._get_entry(entry_id)
        if target.is_undone:
            return "already_undone"
        for entry in self.entries:
            if entry is target or entry.cheque_id == entry_id:
                entry.is_undone = True
        return None

    def compute_aggregates(self, customer_id):
        entries = self._list_entries(customer_id)

        def list_days(entry_type):
            return [item.day for item in entries if item.type == entry_type and not item.is_undone]

        return {
            "balance": f"{sum_entries(entries):.2f}",
            "firstDebtOn": min(list_days("debt"), default=None),
            "lastPaymentOn": max(list_days("payment"), default=None),
            "bouncedChequeCount": len(list_days("cheque_bounce")),
        }

    def compute_cheque_states(self):
        cheque_ids = {entry.cheque_id for entry in self.entries} - {None}
        return {cheque_id: self._compute_cheque_state(cheque_id) for cheque_id in cheque_ids}

    def compute_history(self, customer_id):
        entries = sorted(self._list_entries(customer_id), key=lambda entry: entry.day)
        return [
            (entry.type, entry.is_undone, f"{sum_entries(entries[: index + 1]):.2f}")
            for index, entry in enumerate(entries)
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
