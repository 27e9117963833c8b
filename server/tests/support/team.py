from tests.support.http import read_json

INVITEE_EMAIL = "maya@dueleaf.example"


async def post_invitation(owner, contact=INVITEE_EMAIL, display_name="Maya"):
    return await owner.post("/members", json={"contact": contact, "displayName": display_name})


async def create_invitation(owner, contact=INVITEE_EMAIL, display_name="Maya"):
    return read_json(await post_invitation(owner, contact, display_name))["id"]
