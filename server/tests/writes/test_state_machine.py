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
from tests.support.ledger_model import LedgerModel, ModelEntry

CUSTOMER_INDEXES = st.integers(0, 1)
AMOUNTS = st.sampled_from(["0.01", "10.10", "20.10", "30.20", "500.00"]).map(Decimal)
DATES = st.sampled_from(["2027-01-01", "2027-02-28", "2027-03-15", "2027-03-16"])


class LedgerMachine(RuleBasedStateMachine):
    entry_ids = Bundle("entry_ids")
    cheque_ids = Bundle("cheque_ids")

    def __init__(self, app, loop):
        super().__init__()
        self.loop = loop
        self.client = self.run(create_owner(app))
        self.customer_ids = [self.run(create_customer(self.client)) for _ in range(2)]
        self.model = LedgerModel()
        self.accepted_requests = []
        # What a phone holds that only ever applies deltas.
        self.revision, self.customers, self.cheques = 0, {}, {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    def send(self, method, path, payload, expected_code):
        response = self.run(self.client.request(method, path, json=payload))
        assert read_error(response) == (409 if expected_code else 200, expected_code)
        if expected_code:
            return multiple()
        self.accepted_requests.append((method, path, payload, response.json()))
        return payload["clientId"]

    @rule(
        target=entry_ids,
        index=CUSTOMER_INDEXES,
        entry_type=st.sampled_from(["debt", "payment"]),
        amount=AMOUNTS,
        day=DATES,
    )
    def record_entry(self, index, entry_type, amount, day):
        customer_id = self.customer_ids[index]
        payload = build_entry_payload(customer_id, str(amount), type=entry_type, occurredOn=day)
        entry = ModelEntry(payload["clientId"], customer_id, entry_type, amount, day)
        return self.send("POST", "/entries", payload, self.model.record_entry(entry))

    @rule(
        targets=(cheque_ids, entry_ids),
        index=CUSTOMER_INDEXES,
        amount=AMOUNTS,
        day=DATES,
        already_deducted=st.booleans(),
    )
    def record_cheque(self, index, amount, day, already_deducted):
        customer_id = self.customer_ids[index]
        payload = build_cheque_payload(
            customer_id, str(amount), occurredOn=day, alreadyDeducted=already_deducted
        )
        cheque_id = payload["clientId"]
        payment = ModelEntry(cheque_id, customer_id, "payment", amount, day, cheque_id)
        self.model.record_cheque(payment, already_deducted)
        return self.send("POST", "/cheques", payload, None)

    @initialize(
        targets=(cheque_ids, entry_ids), amount=AMOUNTS, day=DATES, already_deducted=st.booleans()
    )
    def record_first_cheque(self, amount, day, already_deducted):
        return self.record_cheque(0, amount, day, already_deducted)

    @rule(cheque_id=cheque_ids)
    def clear_cheque(self, cheque_id):
        expected_code = self.model.clear_cheque(cheque_id)
        self.send("POST", f"/cheques/{cheque_id}/clear", build_payload(), expected_code)

    @rule(target=entry_ids, cheque_id=cheque_ids, day=DATES)
    def bounce_cheque(self, cheque_id, day):
        payload = build_payload(occurredOn=day)
        expected_code = self.model.bounce_cheque(cheque_id, payload["clientId"], day)
        return self.send("POST", f"/cheques/{cheque_id}/bounce", payload, expected_code)

    @rule(entry_id=entry_ids)
    def undo_entry(self, entry_id):
        expected_code = self.model.undo_entry(entry_id)
        self.send("POST", f"/entries/{entry_id}/undo", build_payload(), expected_code)

    # Consecutive limit changes would use up the steps without moving any money.
    @precondition(lambda self: self.accepted_requests[-1][0] != "PATCH")
    @rule(index=CUSTOMER_INDEXES, limit=AMOUNTS, mode=st.sampled_from(["block", "warn"]))
    def set_limit(self, index, limit, mode):
        customer_id = self.customer_ids[index]
        self.model.hard_limits[customer_id] = limit if mode == "block" else None
        payload = build_payload(limitAmount=str(limit), limitMode=mode)
        self.send("PATCH", f"/customers/{customer_id}", payload, None)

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

        for customer_id in self.customer_ids:
            expected = self.model.compute_aggregates(customer_id)
            assert {name: self.customers[customer_id][name] for name in expected} == expected
        assert {
            cheque_id: "cancelled" if cheque["isCancelled"] else cheque["status"]
            for cheque_id, cheque in self.cheques.items()
        } == self.model.compute_cheque_states()

    def teardown(self):
        for customer_id in self.customer_ids:
            history = self.run(list_history(self.client, customer_id))
            assert [
                (entry["type"], entry["undoneAt"] is not None, entry["balanceAfter"])
                for entry in reversed(history)
            ] == self.model.compute_history(customer_id)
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
