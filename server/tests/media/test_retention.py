from datetime import timedelta

import pytest

from dueleaf.adapters.media_storage import FsspecMediaStorage
from dueleaf.drafts.jobs import purge_expired_drafts
from dueleaf.media.jobs import purge_unused_media
from dueleaf.media.models import Media
from dueleaf.media.service import delete_business_files
from tests.support.database import list_rows
from tests.support.drafts import create_file_draft, post_rejection, upload_media


@pytest.fixture(autouse=True)
def disk_container(override_container, tmp_path):
    return override_container(media_storage=FsspecMediaStorage(tmp_path.as_uri()))


def list_file_names(directory):
    return [path.name for path in directory.rglob("*") if path.is_file()]


async def run_purge_jobs_after(container, day_count):
    container.clock.advance(timedelta(days=day_count))
    await purge_expired_drafts(container)
    await purge_unused_media(container)


async def test_new_upload_is_kept(owner, disk_container, tmp_path):
    media_key = await upload_media(owner)

    await run_purge_jobs_after(disk_container, day_count=0.9)

    assert list_file_names(tmp_path) == [media_key]


async def test_unused_upload_is_purged_after_a_day(owner, disk_container, tmp_path):
    await upload_media(owner)

    await run_purge_jobs_after(disk_container, day_count=1)

    assert list_file_names(tmp_path) == []


async def test_file_of_a_pending_draft_is_kept(owner, disk_container, tmp_path):
    draft = await create_file_draft(owner)

    await run_purge_jobs_after(disk_container, day_count=89)

    assert list_file_names(tmp_path) == [draft["media"]["mediaKey"]]


async def test_file_of_a_pending_draft_is_purged_after_90_days(owner, disk_container, tmp_path):
    await create_file_draft(owner)

    await run_purge_jobs_after(disk_container, day_count=90)

    assert list_file_names(tmp_path) == []


async def test_used_file_is_not_checked_again(owner, disk_container, database):
    await create_file_draft(owner)

    await run_purge_jobs_after(disk_container, day_count=1)

    assert [media.purge_at for media in await list_rows(database, Media)] == [None]


async def test_file_of_a_settled_draft_is_purged_after_30_days(owner, disk_container, tmp_path):
    await post_rejection(owner, await create_file_draft(owner))
    await run_purge_jobs_after(disk_container, day_count=29)

    await run_purge_jobs_after(disk_container, day_count=1)

    assert list_file_names(tmp_path) == []


async def test_deletion_removes_the_files_of_one_business(
    owner, other_owner, disk_container, tmp_path
):
    await upload_media(owner)
    other_media_key = await upload_media(other_owner)

    await delete_business_files(disk_container, owner.member.business_id)

    assert list_file_names(tmp_path) == [other_media_key]


async def test_deletion_of_a_business_without_files_succeeds(owner, disk_container, tmp_path):
    await delete_business_files(disk_container, owner.member.business_id)

    assert list_file_names(tmp_path) == []
