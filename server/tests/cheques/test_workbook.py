from datetime import date
from typing import get_args

import pytest

from dueleaf.ledger.models import BounceReason
from dueleaf.ledger.schemas import ChequeAction
from dueleaf.workbooks.labels import VALUE_LABELS
from tests.support.cheques import correct_cheque, patch_cheque
from tests.support.ledger import create_cheque, post_bounce
from tests.support.workbooks import download_workbook, read_rows


async def test_endorsed_cheque_says_to_whom(owner, cheque_id):
    await patch_cheque(owner, cheque_id, location="endorsed", endorseeName="=Nesher")

    [row] = read_rows(await download_workbook(owner), "Cheques")

    assert (row["Location"], row["Passed on to"]) == ("Passed on", "=Nesher")


@pytest.mark.parametrize(("reason", "expected"), [("no_funds", "No funds"), ("Torn", "Torn")])
async def test_bounced_cheque_has_its_reason_and_fee(owner, cheque_id, reason, expected):
    await post_bounce(owner, cheque_id, reason=reason, feeAmount="35")

    [row] = read_rows(await download_workbook(owner), "Cheques")

    assert (row["Bounce reason"], row["Bank fee"]) == (expected, 35)


async def test_replacement_names_the_bounced_cheque(owner, customer_id, cheque_id):
    await post_bounce(owner, cheque_id)
    await create_cheque(owner, customer_id, number="000500", replacesChequeId=cheque_id)

    rows = read_rows(await download_workbook(owner), "Cheques")

    assert [row["Replaces cheque"] for row in rows] == ["", "000417"]


async def test_each_step_of_a_corrected_cheque_is_one_row(owner, customer_id, cheque_id):
    await patch_cheque(owner, cheque_id, dueDate="2027-05-15")
    await post_bounce(owner, await correct_cheque(owner, cheque_id, customer_id), feeAmount="35")

    rows = read_rows(await download_workbook(owner), "Cheque steps")

    assert [(row["Step"], row["New due date"], row["Bank fee"]) for row in rows] == [
        ("Recorded", "", ""),
        ("Due date changed", date(2027, 5, 15), ""),
        ("Corrected", "", ""),
        ("Bounced", "", 35),
    ]


def test_every_step_and_known_reason_has_a_label():
    assert {*get_args(ChequeAction), *BounceReason} <= VALUE_LABELS.keys()
