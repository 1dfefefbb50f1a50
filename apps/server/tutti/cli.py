"""The `tutti` command."""

import asyncio
from collections.abc import Callable
from contextlib import closing
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from dotenv import load_dotenv
from pydantic import TypeAdapter, ValidationError

from tutti.app import create_app
from tutti.core.database import Database
from tutti.core.engine_settings import EngineSettings
from tutti.core.logging import configure_logging
from tutti.core.settings import DatabaseSettings
from tutti.http_server import serve_app
from tutti.main import ConfigurationError, load_engine_settings, load_production_dependencies
from tutti.metrics_server import serve_api_metrics
from tutti.migrations.runner import migrate_database
from tutti.schemas.accounts import EmailAddress
from tutti.services.accounts.subscriptions import grant_premium
from tutti.services.engines.check import EngineCheck, check_engines
from tutti.services.engines.registry import open_engines

Configuration = TypeVar("Configuration")

# Pretty exceptions print local variables, which hold keys.
app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def _load_or_exit(load_configuration: Callable[[], Configuration]) -> Configuration:
    """Exit with one line per missing or invalid environment variable."""
    try:
        return load_configuration()
    except ConfigurationError as error:
        raise SystemExit(str(error)) from error
    except ValidationError as error:
        lines = [
            f"{'_'.join(map(str, details['loc'])).upper() or error.title}: {details['msg']}"
            for details in error.errors()
        ]
        raise SystemExit("\n".join(lines)) from error


@app.callback()
def load_environment(
    env_file: Annotated[
        Path | None, typer.Option(exists=True, help="Read settings from this file too.")
    ] = None,
) -> None:
    """Runs and administers the Tutti server."""
    if env_file:
        load_dotenv(env_file, interpolate=False, encoding="utf-8-sig")


@app.command("serve")
def serve_api() -> None:
    """Run one API process."""
    dependencies = _load_or_exit(load_production_dependencies)
    configure_logging()
    serve_api_metrics(dependencies.settings)
    serve_app(create_app(dependencies), dependencies.settings)


@app.command("migrate")
def apply_migrations() -> None:
    """Upgrade the database to this release's schema."""
    migrate_database(_load_or_exit(DatabaseSettings))
    typer.echo("The database is up to date.")


def _parse_email(value: str) -> str:
    email: str = TypeAdapter(EmailAddress).validate_python(value)
    return email


@app.command("grant-premium")
def grant_premium_plan(
    email: Annotated[str, typer.Argument(parser=_parse_email, metavar="EMAIL")],
    until: Annotated[datetime, typer.Option(formats=["%Y-%m-%d"], help="The last day, in UTC.")],
) -> None:
    """Give an address Premium, creating its account if need be."""
    expires_at = until.replace(tzinfo=UTC) + timedelta(days=1)
    settings = _load_or_exit(DatabaseSettings)
    with closing(Database(settings)) as database, database.begin_transaction() as session:
        grant_premium(session, email, expires_at)
    typer.echo(f"Premium ends at {expires_at.isoformat()}.")


async def _run_engine_checks(settings: EngineSettings) -> list[EngineCheck]:
    async with open_engines(settings) as registry:
        return await check_engines(registry)


@app.command("check-engines")
def report_engine_checks() -> None:
    """Send one short text to each configured engine, and report its latency or its error."""
    checks = asyncio.run(_run_engine_checks(_load_or_exit(load_engine_settings)))
    for check in checks:
        typer.echo(f"{check.engine:<9} {check.error or 'ok':<22} {check.ms:>6} ms  {check.text}")
    if any(check.error for check in checks):
        raise typer.Exit(1)
