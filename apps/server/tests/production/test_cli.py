import os
from contextlib import closing
from unittest.mock import patch

import pytest
from typer.testing import CliRunner

from tutti.cli import app
from tutti.core.database import Database
from tutti.services.accounts.users import get_or_create_user


@pytest.fixture
def run_command(production_stack):
    def run(*arguments, **variables):
        with patch.dict(os.environ, {**production_stack.environment, **variables}, clear=True):
            return CliRunner().invoke(app, arguments)

    return run


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "too-short"),
        ("GEMINI_API_KEY", ""),
        ("PUBLIC_URL", "http://tutti.example"),
    ],
)
def test_server_refuses_to_start_and_names_the_setting(run_command, name, value):
    result = run_command("serve", **{name: value})

    assert result.exit_code == 1
    assert name in result.output


def test_grant_premium_lasts_through_the_given_day(run_command, production_stack):
    run_command("grant-premium", "Dana@Example.com", "--until", "2100-01-31")

    with closing(Database(production_stack.settings)) as database:
        with database.begin_transaction() as session:
            user = get_or_create_user(session, "dana@example.com")
        assert user.plan_expires_at.isoformat() == "2100-02-01T00:00:00+00:00"


@pytest.mark.usefixtures("stub")
def test_check_engines_reports_a_working_engine(run_command):
    result = run_command("check-engines")

    assert (result.exit_code, result.output.split()[:2]) == (0, ["gemini", "ok"])


@pytest.mark.usefixtures("stub")
def test_check_engines_reports_the_cause_of_a_failure(run_command):
    result = run_command("check-engines", GEMINI_API_KEY="wrong-key")

    assert (result.exit_code, result.output.split()[:2]) == (1, ["gemini", "authentication_failed"])
