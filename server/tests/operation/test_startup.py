import os
import subprocess
import sys
from unittest.mock import patch

import pytest

from dueleaf.production import create_production_container


def run_module(command, environment):
    arguments = [sys.executable, "-m", *command.split()]
    return subprocess.run(arguments, env=environment, capture_output=True, text=True, timeout=120)


def get_exit_message(environment):
    with patch.dict(os.environ, environment, clear=True), pytest.raises(SystemExit) as exit_info:
        create_production_container()
    return exit_info.value.code


@pytest.mark.parametrize("command", ["dueleaf.main", "dueleaf.worker", "dueleaf.admin migrate"])
def test_missing_setting_stops_the_command_with_one_line(environment, command):
    result = run_module(command, environment | {"DATABASE_URL": ""})

    assert (result.returncode, result.stderr) == (1, "Cannot start: DATABASE_URL is not set.\n")


def test_message_names_each_missing_variable(environment):
    message = get_exit_message(environment | {"SMTP_HOST": "", "SMTP_SENDER": ""})

    assert message == "Cannot start: SMTP_HOST is not set; SMTP_SENDER is not set."


def test_partly_configured_service_stops_the_start(environment):
    message = get_exit_message(environment | {"PUSH_GATEWAY_TOKEN": "secret"})

    assert message == "Cannot start: PUSH_GATEWAY_URL is not set."


def test_invalid_variable_is_named_without_its_value(environment):
    message = get_exit_message(environment | {"DATABASE_URL": "mysql://sam:secret@db.example/db"})

    assert message.startswith("Cannot start: DATABASE_URL is invalid (")
    assert "secret" not in message


def test_missing_database_stops_the_migration_with_one_line(environment):
    database_url = f"{environment['DATABASE_URL']}_missing"

    result = run_module("dueleaf.admin migrate", {"DATABASE_URL": database_url})

    [line] = result.stderr.splitlines()
    assert line.startswith("The database of DATABASE_URL failed: ")


@pytest.mark.parametrize("contact", ["nobody@dueleaf.example", "nobody"])
def test_unknown_contact_stops_the_deletion_with_one_line(environment, contact):
    result = run_module(f"dueleaf.admin delete-account {contact}", environment)

    [line] = result.stderr.splitlines()
    assert f"contact={contact}" in line
