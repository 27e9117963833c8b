from datetime import timedelta

from tests.support.http import get_json, list_items, read_error
from tests.support.ledger import create_debt, list_history
from tests.support.team import create_invitation


async def delete_member(owner, member_id):
    return await owner.delete(f"/members/{member_id}")


async def list_actions(client):
    return [row["action"] for row in await list_items(client, "/activity")]


async def test_list_holds_members_and_invitations_of_one_business(owner, recorder, other_owner):
    await create_invitation(owner)

    members = await list_items(owner, "/members")

    assert {(member["displayName"], member["role"], member["status"]) for member in members} == {
        ("Nadia", "owner", "active"),
        ("Rami", "recorder", "active"),
        ("Maya", "recorder", "invited"),
    }


async def test_pages_hold_every_member_once(owner, monkeypatch):
    monkeypatch.setattr("dueleaf.core.pagination.PAGE_SIZE", 2)
    invited_ids = [
        await create_invitation(owner, f"{index}@dueleaf.example", f"Maya {index}")
        for index in range(4)
    ]

    members = await list_items(owner, "/members")

    assert sorted(row["id"] for row in members) == sorted([*invited_ids, str(owner.member.id)])


async def test_removed_member_leaves_the_list(owner, recorder):
    await delete_member(owner, recorder.member.id)

    assert [member["role"] for member in await list_items(owner, "/members")] == ["owner"]


async def test_removed_member_loses_access_at_once(owner, recorder):
    await delete_member(owner, recorder.member.id)

    assert read_error(await recorder.get("/ledger")) == (403, "membership_required")


async def test_entries_keep_the_name_of_a_removed_member(owner, recorder, customer_id):
    await create_debt(recorder, customer_id)

    await delete_member(owner, recorder.member.id)

    assert [entry["authorName"] for entry in await list_history(owner, customer_id)] == ["Rami"]


async def test_repeated_removal_is_logged_once(owner, recorder):
    await delete_member(owner, recorder.member.id)

    await delete_member(owner, recorder.member.id)

    assert await list_actions(owner) == ["member_removed"]


async def test_cancelled_invitation_is_logged(owner):
    await delete_member(owner, await create_invitation(owner))

    assert await list_actions(owner) == ["invitation_cancelled", "member_invited"]


async def test_owner_cannot_be_removed(owner):
    response = await delete_member(owner, owner.member.id)

    assert read_error(response) == (422, "validation_failed")


async def test_removal_needs_no_subscription(owner, recorder, clock):
    clock.advance(timedelta(days=15))

    response = await delete_member(owner, recorder.member.id)

    assert response.status_code == 204


async def patch_name(owner, recorder, display_name):
    return await owner.patch(f"/members/{recorder.member.id}", json={"displayName": display_name})


async def test_owner_renames_a_member(owner, recorder):
    await patch_name(owner, recorder, "Rami Khoury")

    assert (await get_json(recorder, "/me"))["member"]["displayName"] == "Rami Khoury"


async def test_only_a_changed_name_is_logged(owner, recorder):
    await patch_name(owner, recorder, "Rami")

    assert await list_actions(owner) == []


async def test_rename_is_logged_with_both_names(owner, recorder):
    await patch_name(owner, recorder, "Rami Khoury")

    [item] = (await get_json(owner, "/activity"))["items"]
    assert item["parameters"]["changes"] == [
        {"field": "name", "oldValue": "Rami", "newValue": "Rami Khoury"}
    ]


async def test_name_of_another_member_is_refused(owner, recorder):
    assert read_error(await patch_name(owner, recorder, "NADIA")) == (409, "name_in_use")


async def test_invitation_with_the_name_of_a_member_is_refused(owner):
    body = {"contact": "maya@dueleaf.example", "displayName": "Nadia"}

    assert read_error(await owner.post("/members", json=body)) == (409, "name_in_use")
