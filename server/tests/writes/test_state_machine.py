"""Generated sequences of writes, checked against a model that stores no aggregate."""

import asyncio
import os
from decimal import Decimal

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.support.accounts import create_owner
from tests.support.http import build_payload, get_json, read_error, read_json
from tests.support.ledger import (
    build_cheque_payload,
    build_entry_payload,
    create_customer,
    list_history,
)
from tests.support.ledger_model import LedgerModel, ModelEntry, get_fee_id
from tests.support.report_checks import REPORT_CHECKS

CUSTOMER_COUNT = 3
CUSTOMER_INDEXES = st.integers(0, CUSTOMER_COUNT - 1)
AMOUNTS = st.sampled_from(["0.01", "10.10", "20.10", "30.20", "500.00"])
DATES = st.sampled_from(["2026-11-30", "2027-01-01", "2027-02-28", "2027-03-15", "2027-03-16"])
CATEGORIES = st.sampled_from(
    [("debt", name) for name in ["sale", "opening", "fee", "refund"]]
    + [("payment", name) for name in ["payment", "return", "discount", "write_off", "opening"]]
)
CUSTOMER_CHANGES = st.one_of(
    st.fixed_dictionaries(
        {"limitAmount": AMOUNTS, "limitMode": st.sampled_from(["block", "warn"])}
    ),
    st.fixed_dictionaries({"archived": st.booleans(), "promisedPaymentDate": DATES}),
)
CHEQUE_CHANGES = st.fixed_dictionaries(
    {},
    optional={"dueDate": DATES, "location": st.sampled_from(["deposited", "endorsed", "in_hand"])},
)
STATUS_BY_CODE = {None: 200, "validation_failed": 422}


class LedgerMachine(RuleBasedStateMachine):
    entry_ids = Bundle("entry_ids")
    cheque_ids = Bundle("cheque_ids")

    def __init__(self, app, loop):
        super().__init__()
        self.loop = loop
        self.client = self.run(create_owner(app))
        self.customer_ids = [self.run(create_customer(self.client)) for _ in range(CUSTOMER_COUNT)]
        self.model = LedgerModel(self.customer_ids)
        self.accepted_requests = []
        self.last_bounced_id = None
        # What a phone holds that only ever applies deltas.
        self.revision, self.customers, self.cheques, self.entries = 0, {}, {}, {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send(self, method, path, payload, expected_code):
        response = self.run(self.client.request(method, path, json=payload))
        assert read_error(response) == (STATUS_BY_CODE.get(expected_code, 409), expected_code)
        if expected_code:
            return multiple()
        self.accepted_requests.append((method, path, payload, response.json()))
        return payload["clientId"]

    def build_entry(self, payload, entry_type, category, **fields):
        """Return the model's entry for `payload`, whose customer may be a merged duplicate."""
        return ModelEntry(
            id=payload["clientId"],
            customer_id=self.model.resolve_id(payload["customerId"]),
            type=entry_type,
            category=category,
            amount=Decimal(payload["amount"]),
            day=payload["occurredOn"],
            **fields,
        )

    def build_entry_payload(self, index, kind, amount, day):
        entry_type, category = kind
        return build_entry_payload(
            self.customer_ids[index], amount, type=entry_type, category=category, occurredOn=day
        )

    @rule(target=entry_ids, index=CUSTOMER_INDEXES, kind=CATEGORIES, amount=AMOUNTS, day=DATES)
    def record_entry(self, index, kind, amount, day):
        payload = self.build_entry_payload(index, kind, amount, day)
        expected_code = self.model.record_entry(self.build_entry(payload, *kind))
        return self.send("POST", "/entries", payload, expected_code)

    @initialize(target=entry_ids, kind=CATEGORIES, amount=AMOUNTS, day=DATES)
    def record_first_entry(self, kind, amount, day):
        return self.record_entry(1, kind, amount, day)

    @rule(
        target=entry_ids,
        entry_id=entry_ids,
        index=CUSTOMER_INDEXES,
        kind=CATEGORIES,
        amount=AMOUNTS,
        day=DATES,
    )
    def correct_entry(self, entry_id, index, kind, amount, day):
        payload = self.build_entry_payload(index, kind, amount, day)
        expected_code = self.model.correct_entry(entry_id, self.build_entry(payload, *kind))
        return self.send("POST", f"/entries/{entry_id}/correct", payload, expected_code)

    @rule(
        targets=(cheque_ids, entry_ids),
        index=CUSTOMER_INDEXES,
        amount=AMOUNTS,
        day=DATES,
        already_deducted=st.booleans(),
    )
    def record_cheque(self, index, amount, day, already_deducted):
        return self.send_cheque(self.build_cheque(index, amount, day, already_deducted), None)

    def build_cheque(self, index, amount, day, already_deducted):
        payload = build_cheque_payload(
            self.customer_ids[index], amount, occurredOn=day, alreadyDeducted=already_deducted
        )
        fields = {"cheque_id": payload["clientId"], "already_deducted": already_deducted}
        return payload, self.build_entry(payload, "payment", "payment", **fields)

    def send_cheque(self, cheque, replaced_id):
        payload, payment = cheque
        fields = {"dueDate": payload["dueDate"], "replacesChequeId": replaced_id}
        expected_code = self.model.record_cheque(payment, fields)
        return self.send("POST", "/cheques", payload | fields, expected_code)

    @precondition(lambda self: self.last_bounced_id)
    @rule(targets=(cheque_ids, entry_ids), index=CUSTOMER_INDEXES, amount=AMOUNTS, day=DATES)
    def replace_cheque(self, index, amount, day):
        cheque = self.build_cheque(index, amount, day, already_deducted=False)
        return self.send_cheque(cheque, self.last_bounced_id)

    @rule(
        targets=(cheque_ids, entry_ids),
        cheque_id=cheque_ids,
        index=CUSTOMER_INDEXES,
        amount=AMOUNTS,
        day=DATES,
        already_deducted=st.booleans(),
    )
    def correct_cheque(self, cheque_id, index, amount, day, already_deducted):
        payload, payment = self.build_cheque(index, amount, day, already_deducted)
        expected_code = self.model.correct_cheque(cheque_id, payment, payload["dueDate"])
        return self.send("POST", f"/cheques/{cheque_id}/correct", payload, expected_code)

    @rule(cheque_id=cheque_ids, changes=CHEQUE_CHANGES)
    def update_cheque(self, cheque_id, changes):
        expected_code = self.model.update_cheque(cheque_id, changes)
        self.send("PATCH", f"/cheques/{cheque_id}", build_payload(**changes), expected_code)

    @initialize(
        targets=(cheque_ids, entry_ids), amount=AMOUNTS, day=DATES, already_deducted=st.booleans()
    )
    def record_first_cheque(self, amount, day, already_deducted):
        return self.record_cheque(0, amount, day, already_deducted)

    @rule(cheque_id=cheque_ids)
    def clear_cheque(self, cheque_id):
        expected_code = self.model.clear_cheque(cheque_id)
        self.send("POST", f"/cheques/{cheque_id}/clear", build_payload(), expected_code)

    @rule(target=entry_ids, cheque_id=cheque_ids, day=DATES, fee_amount=AMOUNTS | st.none())
    def bounce_cheque(self, cheque_id, day, fee_amount):
        payload = build_payload(occurredOn=day, feeAmount=fee_amount)
        bounce_id = payload["clientId"]
        expected_code = self.model.bounce_cheque(cheque_id, bounce_id, day, fee_amount)
        self.send("POST", f"/cheques/{cheque_id}/bounce", payload, expected_code)
        if expected_code:
            return multiple()
        self.last_bounced_id = cheque_id
        return multiple(bounce_id, get_fee_id(bounce_id)) if fee_amount else bounce_id

    @rule(entry_id=entry_ids)
    def undo_entry(self, entry_id):
        expected_code = self.model.undo_entry(entry_id)
        self.send("POST", f"/entries/{entry_id}/undo", build_payload(), expected_code)

    # Consecutive edits would use up the steps without moving any money.
    @precondition(lambda self: self.accepted_requests[-1][0] != "PATCH")
    @rule(index=CUSTOMER_INDEXES, changes=CUSTOMER_CHANGES)
    def update_customer(self, index, changes):
        customer_id = self.customer_ids[index]
        self.model.update_customer(customer_id, changes)
        self.send("PATCH", f"/customers/{customer_id}", build_payload(**changes), None)

    # An early merge would move few entries.
    @precondition(lambda self: len(self.model.entries) >= 5)
    @rule(duplicate_index=CUSTOMER_INDEXES, kept_index=CUSTOMER_INDEXES)
    def merge_customers(self, duplicate_index, kept_index):
        duplicate_id, kept_id = self.customer_ids[duplicate_index], self.customer_ids[kept_index]
        expected_code = self.model.merge_customers(duplicate_id, kept_id)
        payload = build_payload(targetId=kept_id)
        self.send("POST", f"/customers/{duplicate_id}/merge", payload, expected_code)

    @precondition(lambda self: self.accepted_requests)
    @rule(index=st.integers(min_value=0))
    def replay_request(self, index):
        method, path, payload, result = self.accepted_requests[index % len(self.accepted_requests)]
        assert read_json(self.run(self.client.request(method, path, json=payload))) == result

    @invariant()
    def check_deltas_against_the_model(self):
        delta = self.run(get_json(self.client, "/ledger", since=self.revision))
        self.revision = delta["revision"]
        self.customers |= {customer["id"]: customer for customer in delta["customers"]}
        self.cheques |= {cheque["id"]: cheque for cheque in delta["cheques"]}
        self.entries |= {entry["sequence"]: entry for entry in delta["entries"]}

        assert [
            (entry["customerId"], entry["category"], entry["undoneAt"] is not None)
            for _, entry in sorted(self.entries.items())
        ] == [(entry.customer_id, entry.category, entry.is_undone) for entry in self.model.entries]
        for customer_id in self.customer_ids:
            expected = self.model.compute_customer(customer_id)
            assert {name: self.customers[customer_id][name] for name in expected} == expected
        assert {
            cheque_id: "cancelled" if cheque["isCancelled"] else cheque["status"]
            for cheque_id, cheque in self.cheques.items()
        } == self.model.compute_cheque_states()
        for cheque_id, cheque in self.cheques.items():
            expected = self.model.compute_cheque(cheque_id)
            assert {name: cheque[name] for name in expected} == expected

    def teardown(self):
        for customer_id in self.customer_ids:
            history = self.run(list_history(self.client, customer_id))
            assert [
                (entry["type"], entry["undoneAt"] is not None, entry["balanceAfter"])
                for entry in reversed(history)
            ] == self.model.compute_history(self.model.resolve_id(customer_id))
        for check_report in REPORT_CHECKS:
            self.run(check_report(self.client, self.model))
        ledger = self.run(get_json(self.client, "/ledger"))
        states = self.model.compute_cheque_states()
        assert {cheque["id"]: cheque for cheque in ledger["cheques"]} == {
            cheque_id: cheque
            for cheque_id, cheque in self.cheques.items()
            if states[cheque_id] == "pending"
        }


async def test_stored_state_always_equals_the_state_computed_from_entries(app):
    loop = asyncio.get_running_loop()
    machine_settings = hypothesis.settings(
        max_examples=int(os.environ.get("STATE_MACHINE_EXAMPLE_COUNT", "12")),
        stateful_step_count=40,
        deadline=None,
        database=None,
        suppress_health_check=[hypothesis.HealthCheck.too_slow],
    )

    @hypothesis.seed(1)
    def create_machine():
        return LedgerMachine(app, loop)

    # Hypothesis is synchronous, so it runs in a thread and sends its requests to this loop.
    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=machine_settings)
