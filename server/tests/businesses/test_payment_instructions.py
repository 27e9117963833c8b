import pytest

from tests.support.http import get_json, read_error


async def test_instructions_and_phone_number_reach_every_member(owner, recorder):
    await owner.patch(
        "/business", json={"paymentInstructions": " Leumi\n12345 ", "phoneE164": "+972 04-655-0100"}
    )

    business = (await get_json(recorder, "/me"))["business"]

    assert business["paymentInstructions"] == "Leumi\n12345"
    assert business["phoneE164"] == "+97246550100"


@pytest.mark.parametrize(
    "fields",
    [{"paymentInstructions": "x" * 501}, {"paymentInstructions": "\x00"}, {"phoneE164": "655"}],
)
async def test_invalid_value_is_refused(owner, fields):
    assert read_error(await owner.patch("/business", json=fields)) == (422, "validation_failed")
