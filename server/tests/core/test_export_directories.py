import pytest

from dueleaf.core.export_directories import DIRECTORY_PREFIX, create_export_directory
from dueleaf.deletion.jobs import purge_deleted_accounts


@pytest.fixture(autouse=True)
def temporary_directory(monkeypatch, tmp_path):
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))


@pytest.fixture
def orphaned_workbook(tmp_path):
    path = tmp_path / f"{DIRECTORY_PREFIX}killed" / "Dueleaf.xlsx"
    path.parent.mkdir()
    path.touch()
    return path


async def test_account_purge_deletes_the_workbook_of_a_killed_process(container, orphaned_workbook):
    await purge_deleted_accounts(container)

    assert not orphaned_workbook.parent.exists()


async def test_starting_api_deletes_the_workbook_of_a_killed_process(app, orphaned_workbook):
    async with app.router.lifespan_context(app):
        assert not orphaned_workbook.parent.exists()


async def test_export_in_progress_is_kept(container):
    async with create_export_directory() as directory:
        (directory / "Dueleaf.xlsx").touch()

        await purge_deleted_accounts(container)

        assert (directory / "Dueleaf.xlsx").exists()
