"""The app's projection runs the same histories."""

import json

import pytest

from dev.fixtures import FIXTURES_DIRECTORY
from tests.support.http import build_payload, get_json, read_json
from tests.support.ledger import create_customer, get_customer

EXAMPLES = json.loads((FIXTURES_DIRECTORY / "ledger-histories.json").read_bytes())
HISTORIES = EXAMPLES["histories"]
ROUTES = {
    "createEntry": "POST /entries",
    "undoEntry": "POST /entries/{}/undo",
    "correctEntry": "POST /entries/{}/correct",
    "createCheque": "POST /cheques",
    "bounceCheque": "POST /cheques/{}/bounce",
    "updateCustomer": "PATCH /customers/{}",
    "mergeCustomers": "POST /customers/{}/merge",
}


async def apply_history(client, history):
    """Return the id of each customer and labelled write."""
    ids = {name: await create_customer(client, name) for name in EXAMPLES["customers"]}
    for write in history["writes"]:
        method, path = ROUTES[write["kind"]].format(ids.get(write.get("target"))).split()
        payload = build_payload(**write["body"])
        for name in payload.keys() & {"customerId", "targetId"}:
            payload[name] = ids[payload[name]]
        read_json(await client.request(method, path, json=payload))
        if "label" in write:
            ids[write["label"]] = payload["clientId"]
    return ids


@pytest.mark.parametrize("history", HISTORIES, ids=lambda history: history["name"])
async def test_customers_are_as_expected(owner, history):
    ids = await apply_history(owner, history)

    for name, expected in history["expectedCustomers"].items():
        customer = await get_customer(owner, ids[name])
        assert {field: customer[field] for field in expected} == expected


@pytest.mark.parametrize(
    ("history", "period"),
    [
        pytest.param(history, period, id=f"{history['name']} from {period['from']}")
        for history in HISTORIES
        for period in history["expectedPeriods"]
    ],
)
async def test_period_totals_are_as_expected(owner, history, period):
    await apply_history(owner, history)
    dates = {"from": period["from"], "to": period["to"]}

    report = await get_json(owner, "/reports/period", **dates)

    assert period["totals"].items() <= report["totals"].items()
