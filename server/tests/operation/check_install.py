"""Installs the server outside the checkout, and uses it as a new business would.

It needs a package index, and the PostgreSQL server of DATABASE_URL.
"""

import argparse
import asyncio
import subprocess
import venv
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.database import create_empty_database
from dev.fixtures import read_fixture
from tests.support import production
from tests.support.drafts import create_file_draft, create_text_draft, get_draft
from tests.support.ledger import create_customer, create_debt
from tests.support.smtp import run_smtp_server
from tests.support.statements import get_statement_url, read_pdf_pages

SERVER_DIRECTORY = Path(__file__).parents[2]


def run_command(*command, cwd=SERVER_DIRECTORY, env=None):
    return subprocess.check_output(command, cwd=cwd, env=env, text=True).strip()


def build_wheel(pip, output_directory):
    run_command(pip, "wheel", "--no-deps", "--wheel-dir", output_directory, SERVER_DIRECTORY)
    [wheel_path] = output_directory.glob("dueleaf-*.whl")
    return wheel_path


def build_git_url():
    commit = run_command("git", "rev-parse", "HEAD")
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}@{commit}#subdirectory=server"


def check_package_files(directory):
    """Templates, vocabulary, weights and migrations are data files, which a build can omit."""
    [site_packages] = directory.glob("lib/python*/site-packages")
    tracked_paths = run_command("git", "ls-files", "dueleaf").splitlines()
    missing_paths = [path for path in tracked_paths if not (site_packages / path).is_file()]
    assert missing_paths == [], f"the installed package lacks {missing_paths}"


async def check_statement(client):
    customer_id = await create_customer(client, "Sam")
    await create_debt(client, customer_id, "731.50", occurredOn="2026-01-15")
    url = await get_statement_url(client, customer_id)
    page = await client.get(url)
    assert "731.50" in page.text, page.text
    pdf = await client.get(f"{url}/pdf")
    assert "731.50" in read_pdf_pages(pdf)[0]
    assert b"Rubik" in pdf.content, "the PDF does not embed Rubik"


async def check_message_parsing(client):
    draft = await create_text_draft(client, "Sam took 250")
    assert draft["parsed"]["amount"] == "250.00", draft


async def check_recognition(client):
    page = await wait_for_recognition(client, "photos/notebook-en.jpg")
    assert page["lines"], page
    voice_note = await wait_for_recognition(client, "voice/sam-took-250.ogg")
    assert voice_note["parsed"]["amount"] == "250.00", voice_note


async def wait_for_recognition(client, fixture_path):
    draft = await create_file_draft(client, read_fixture(fixture_path))
    async with asyncio.timeout(production.TIMEOUT_SECONDS):
        while draft["isProcessing"]:
            await asyncio.sleep(production.POLL_INTERVAL_SECONDS)
            draft = await get_draft(client, draft)
    return draft


async def check_commands(directory, database_url):
    async with run_smtp_server() as mailbox:
        environment = production.build_environment(database_url, mailbox, directory / "media")
        run_command("bin/dueleaf-admin", "migrate", cwd=directory, env=environment)
        async with (
            production.run_process(["bin/dueleaf-worker"], environment, cwd=directory) as worker,
            production.run_api(["bin/dueleaf-api"], environment, cwd=directory) as (client, _),
        ):
            await production.sign_up_owner(client, mailbox)
            await check_statement(client)
            await check_message_parsing(client)
            await check_recognition(client)
    assert worker.returncode == 0, f"the worker stopped with returncode={worker.returncode}"


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--from-git", action="store_true", help="install HEAD from a git URL")
    arguments = parser.parse_args()

    with TemporaryDirectory() as directory_name, create_empty_database() as database_url:
        directory = Path(directory_name)
        venv.create(directory, symlinks=True, with_pip=True)
        pip = directory / "bin/pip"
        source = build_git_url() if arguments.from_git else build_wheel(pip, directory)
        run_command(pip, "install", source)
        check_package_files(directory)
        asyncio.run(check_commands(directory, database_url))
    print(f"The installation from {source} works.")


if __name__ == "__main__":
    main()
