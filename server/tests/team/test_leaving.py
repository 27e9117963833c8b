from tests.support.accounts import create_owner
from tests.support.http import get_json, list_items, read_error
from tests.support.ledger import create_customer
from tests.support.team import INVITEE_EMAIL, create_invitation


async def post_acceptance(invitee, owner):
    path = f"/invitations/{await create_invitation(owner)}/accept"
    return await invitee.post(path, json={"deleteEmptyBusiness": True})


async def test_recorder_who_leaves_loses_access(recorder):
    await recorder.post("/me/leave")

    assert read_error(await recorder.get("/ledger")) == (403, "membership_required")


async def test_leaving_is_logged(owner, recorder):
    await recorder.post("/me/leave")

    [item] = await list_items(owner, "/activity")
    assert (item["action"], item["memberName"]) == ("member_left", "Rami")


async def test_recorder_who_left_can_delete_the_account(recorder):
    await recorder.post("/me/leave")

    assert (await recorder.delete("/account")).status_code == 204


async def test_empty_business_is_replaced_by_the_invitation(app, owner):
    invitee = await create_owner(app, INVITEE_EMAIL, name="By mistake")

    await post_acceptance(invitee, owner)

    assert (await get_json(invitee, "/me"))["business"]["name"] == "Haddad Supplies"


async def test_business_with_a_customer_is_not_deleted(app, owner):
    invitee = await create_owner(app, INVITEE_EMAIL)
    await create_customer(invitee)

    assert read_error(await post_acceptance(invitee, owner)) == (409, "business_not_empty")
