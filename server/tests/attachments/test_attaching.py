from uuid import uuid4

from tests.support.attachments import attach_photo, get_attachment, post_photo
from tests.support.drafts import upload_media
from tests.support.http import list_items, read_error
from tests.support.ledger import create_cheque, post_undo
from tests.support.statements import get_statement_url


async def list_photo_activity(client):
    items = await list_items(client, "/activity")
    return [item for item in items if item["action"] == "photo_attached"]


async def test_new_entry_has_no_photo(owner, entry_id):
    assert await get_attachment(owner, entry_id) is None


async def test_recorder_attaches_the_first_photo_of_any_entry(owner, recorder, entry_id):
    media_key = await attach_photo(recorder, entry_id)

    assert await get_attachment(owner, entry_id) == {
        "mediaKey": media_key,
        "authorName": recorder.member.display_name,
        "attachedAt": "2027-03-15T08:00:00Z",
        "canReplace": True,
    }


async def test_cheque_takes_a_photo_under_its_own_id(owner, customer_id):
    cheque_id = await create_cheque(owner, customer_id)

    media_key = await attach_photo(owner, cheque_id)

    assert (await get_attachment(owner, cheque_id))["mediaKey"] == media_key


async def test_photo_that_arrives_after_an_undo_is_attached(owner, entry_id):
    await post_undo(owner, entry_id)

    media_key = await attach_photo(owner, entry_id)

    assert (await get_attachment(owner, entry_id))["mediaKey"] == media_key


async def test_attaching_is_logged(owner, entry_id):
    await attach_photo(owner, entry_id)

    [activity] = await list_photo_activity(owner)
    assert (activity["targetId"], activity["canUndo"]) == (entry_id, False)


async def test_replay_is_logged_once(owner, entry_id):
    client_id = str(uuid4())
    media_key = await attach_photo(owner, entry_id, clientId=client_id)

    response = await post_photo(owner, entry_id, media_key, clientId=client_id)

    assert (response.status_code, len(await list_photo_activity(owner))) == (200, 1)


async def test_second_upload_under_one_client_id_reports_the_id_as_used(owner, entry_id):
    client_id = str(uuid4())
    await attach_photo(owner, entry_id, clientId=client_id)

    response = await post_photo(owner, entry_id, await upload_media(owner), clientId=client_id)

    assert read_error(response) == (409, "client_id_reused")


async def test_spreadsheet_is_refused(owner, entry_id):
    response = await post_photo(owner, entry_id, await upload_media(owner, b"name,balance\nSam,5"))

    assert read_error(response) == (415, "unsupported_media")


async def test_image_of_another_business_is_not_found(owner, other_owner, entry_id):
    response = await post_photo(owner, entry_id, await upload_media(other_owner))

    assert read_error(response) == (404, "not_found")


async def test_photo_leaves_the_statement_unchanged(owner, anonymous, customer_id, entry_id):
    url = await get_statement_url(owner, customer_id)
    expected = (await anonymous.get(url)).raise_for_status().text

    await attach_photo(owner, entry_id)

    assert (await anonymous.get(url)).text == expected
