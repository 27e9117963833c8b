from datetime import timedelta

from dueleaf.media.jobs import purge_unused_media
from dueleaf.media.models import Media
from tests.support.attachments import attach_photo, get_attachment, post_photo
from tests.support.database import list_rows
from tests.support.drafts import upload_media
from tests.support.http import read_error


async def post_replacement(client, entry_id, replaced_media_key):
    media_key = await upload_media(client)
    return await post_photo(client, entry_id, media_key, replacedMediaKey=replaced_media_key)


async def test_owner_replaces_any_photo(owner, recorder, entry_id, clock):
    first_key = await attach_photo(recorder, entry_id)
    clock.advance(timedelta(days=7))

    second_key = await attach_photo(owner, entry_id, replacedMediaKey=first_key)

    assert (await get_attachment(owner, entry_id))["mediaKey"] == second_key


async def test_recorder_replaces_own_photo_for_24_hours(recorder, entry_id, clock):
    media_key = await attach_photo(recorder, entry_id)
    clock.advance(timedelta(hours=24))

    response = await post_replacement(recorder, entry_id, media_key)

    assert response.status_code == 200


async def test_recorder_cannot_replace_own_photo_after_24_hours(recorder, entry_id, clock):
    media_key = await attach_photo(recorder, entry_id)
    clock.advance(timedelta(hours=24, seconds=1))

    response = await post_replacement(recorder, entry_id, media_key)

    assert read_error(response) == (403, "owner_required")


async def test_recorder_cannot_replace_the_photo_of_another_member(owner, recorder, entry_id):
    media_key = await attach_photo(owner, entry_id)

    response = await post_replacement(recorder, entry_id, media_key)

    assert read_error(response) == (403, "owner_required")


async def test_can_replace_is_false_for_the_photo_of_another_member(owner, recorder, entry_id):
    await attach_photo(owner, entry_id)

    assert (await get_attachment(recorder, entry_id))["canReplace"] is False


async def test_photo_that_the_request_does_not_name_is_not_replaced(owner, recorder, entry_id):
    await attach_photo(recorder, entry_id)

    response = await post_replacement(owner, entry_id, replaced_media_key=None)

    assert read_error(response) == (409, "photo_conflict")


async def test_purge_deletes_only_the_replaced_photo(owner, entry_id, container, database):
    first_key = await attach_photo(owner, entry_id)
    container.clock.advance(timedelta(days=2))
    await purge_unused_media(container)
    second_key = await attach_photo(owner, entry_id, replacedMediaKey=first_key)
    container.clock.advance(timedelta(days=2))

    await purge_unused_media(container)

    assert [str(media.id) for media in await list_rows(database, Media)] == [second_key]
