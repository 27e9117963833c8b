import asyncio
import re
from datetime import timedelta

import pytest

from tests.support.accounts import create_client, create_owner, create_user
from tests.support.http import get_json, list_items, read_error, read_json
from tests.support.team import INVITEE_EMAIL, create_invitation, post_invitation


@pytest.fixture
async def invitee(app):
    return await create_user(app, INVITEE_EMAIL)


@pytest.fixture
async def invitation_id(owner):
    return await create_invitation(owner)


async def post_acceptance(client, invitation_id):
    return await client.post(f"/invitations/{invitation_id}/accept")


async def list_invitations(client):
    return (await get_json(client, "/me"))["invitations"]


async def sign_in_with_code(app, messages, contact):
    anonymous = create_client(app)
    await anonymous.post("/auth/code", json={"contact": contact})
    code = re.search(r"\d{6}", messages.items[-1].text)[0]
    response = await anonymous.post("/auth/verify", json={"contact": contact, "code": code})
    return create_client(app, read_json(response)["token"])


@pytest.mark.parametrize(
    ("invited_contact", "sign_in_contact"),
    [
        (" Maya@Dueleaf.Example", "MAYA@dueleaf.example"),
        ("+972 052-345-6789", "00972523456789"),
        ("+٩٦٢ ٧٩ ١٢٣ ٤٥٦٧", "+962791234567"),
    ],
)
async def test_invitation_reaches_its_contact_in_any_format(
    app, owner, messages, invited_contact, sign_in_contact
):
    invitation_id = await create_invitation(owner, invited_contact)

    invitee = await sign_in_with_code(app, messages, sign_in_contact)

    expected = [{"id": invitation_id, "businessName": "Haddad Supplies"}]
    assert await list_invitations(invitee) == expected


async def test_invitation_gives_no_access_until_accepted(invitee, invitation_id):
    response = await invitee.get("/ledger")

    assert read_error(response) == (403, "membership_required")


async def test_accepting_makes_the_invitee_a_recorder(invitee, invitation_id):
    await post_acceptance(invitee, invitation_id)

    account = await get_json(invitee, "/me")
    assert account["member"] == {"id": invitation_id, "role": "recorder", "displayName": "Maya"}


async def test_accepting_again_succeeds(invitee, invitation_id):
    await post_acceptance(invitee, invitation_id)

    response = await post_acceptance(invitee, invitation_id)

    assert response.status_code == 204


async def test_inviting_and_joining_are_logged_once(owner, invitee, invitation_id):
    await create_invitation(owner)

    await post_acceptance(invitee, invitation_id)

    rows = await list_items(owner, "/activity")
    expected = [("member_joined", "Maya"), ("member_invited", "Nadia")]
    assert [(row["action"], row["memberName"]) for row in rows] == expected


async def test_another_user_cannot_accept(app, invitation_id):
    response = await post_acceptance(await create_user(app), invitation_id)

    assert read_error(response) == (404, "not_found")


async def test_cancelled_invitation_cannot_be_accepted(owner, invitee, invitation_id):
    await owner.delete(f"/members/{invitation_id}")

    response = await post_acceptance(invitee, invitation_id)

    assert read_error(response) == (404, "not_found")


async def test_removed_member_cannot_accept_the_old_invitation(owner, invitee, invitation_id):
    await post_acceptance(invitee, invitation_id)
    await owner.delete(f"/members/{invitation_id}")

    response = await post_acceptance(invitee, invitation_id)

    assert read_error(response) == (404, "not_found")


async def test_removed_member_can_be_invited_again(owner, invitee, invitation_id):
    await post_acceptance(invitee, invitation_id)
    await owner.delete(f"/members/{invitation_id}")

    response = await post_acceptance(invitee, await create_invitation(owner))

    assert response.status_code == 204


async def test_member_of_another_business_cannot_accept(app, invitation_id):
    response = await post_acceptance(await create_owner(app, INVITEE_EMAIL), invitation_id)

    assert read_error(response) == (409, "already_member")


async def test_concurrent_acceptances_join_one_business(other_owner, invitee, invitation_id):
    other_id = await create_invitation(other_owner)

    responses = await asyncio.gather(
        post_acceptance(invitee, invitation_id), post_acceptance(invitee, other_id)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def test_inviting_a_contact_again_updates_its_invitation(owner, invitation_id):
    invitation = read_json(await post_invitation(owner, INVITEE_EMAIL.upper(), "Maya Levi"))

    assert (invitation["id"], invitation["displayName"]) == (invitation_id, "Maya Levi")


async def test_current_member_cannot_be_invited(owner, invitee, invitation_id):
    await post_acceptance(invitee, invitation_id)

    response = await post_invitation(owner)

    assert read_error(response) == (409, "already_member")


async def test_inviting_does_not_reveal_a_membership_elsewhere(app, owner):
    await create_owner(app, INVITEE_EMAIL)

    response = await post_invitation(owner)

    assert response.status_code == 200


@pytest.mark.parametrize("contact", ["maya@", "052-345-6789", ""])
async def test_malformed_contact_is_refused(owner, contact):
    response = await post_invitation(owner, contact)

    assert read_error(response) == (422, "validation_failed")


async def test_phone_invitation_needs_phone_sign_in(owner, override_container):
    override_container(code_sender=None)

    response = await post_invitation(owner, "+972523456789")

    assert read_error(response) == (422, "validation_failed")


async def test_inviting_needs_a_subscription(owner, clock):
    clock.advance(timedelta(days=15))

    response = await post_invitation(owner)

    assert read_error(response) == (402, "subscription_expired")
