"""Fixtures for the API on real MySQL and Redis, with the stub as the engines and mail server."""

from contextlib import ExitStack, closing
from datetime import timedelta
from secrets import token_hex

import pytest
from fastapi.testclient import TestClient
from sqlmodel import SQLModel

from dev.databases import open_temporary_database
from dev.engines import create_stub_engine_settings
from dev.purchase_verifier import FakePurchaseVerifier
from dev.stub.server import run_stub_server
from tests.support import SignedInUser
from tutti.app import create_app
from tutti.core.clock import get_utc_now
from tutti.core.database import Database
from tutti.core.storage_settings import StorageSettings
from tutti.migrations.runner import migrate_database
from tutti.services.accounts.sessions import create_session_token
from tutti.services.accounts.users import get_or_create_user
from tutti.services.context import Dependencies


@pytest.fixture(scope="session")
def stub_server():
    with run_stub_server() as server:
        yield server


@pytest.fixture
def stub(stub_server):
    stub_server.reset()
    return stub_server


@pytest.fixture(scope="session")
def migrated_settings():
    with open_temporary_database() as settings:
        migrate_database(settings)
        yield settings


@pytest.fixture(scope="session")
def migrated_database(migrated_settings):
    with closing(Database(migrated_settings)) as database:
        yield database


@pytest.fixture
def database(migrated_database):
    """The migrated database, with every table empty."""
    with migrated_database.begin_transaction() as session:
        for table in reversed(SQLModel.metadata.sorted_tables):
            session.exec(table.delete())
    return migrated_database


@pytest.fixture
def settings(migrated_settings, database, stub):
    redis_key_prefix = f"{migrated_settings.redis_key_prefix}:{token_hex(4)}"
    return migrated_settings.model_copy(
        update={
            "redis_key_prefix": redis_key_prefix,
            "smtp_host": "127.0.0.1",
            "smtp_port": stub.smtp_port,
        }
    )


@pytest.fixture
def storage_settings(tmp_path):
    return StorageSettings(storage_directory=tmp_path / "storage")


@pytest.fixture
def create_client(settings, storage_settings, stub):
    """Start an API. Keyword arguments override settings."""
    with ExitStack() as stack:

        def create(engine_overrides=None, **overrides):
            engine_overrides = {"engine_retry_backoff_seconds": 0.001, **(engine_overrides or {})}
            dependencies = Dependencies(
                settings.model_copy(update=overrides),
                create_stub_engine_settings(stub.url, **engine_overrides),
                storage_settings,
                FakePurchaseVerifier(),
            )
            return stack.enter_context(TestClient(create_app(dependencies)))

        yield create


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def sign_in(database):
    """Start a session for `email` without an emailed link."""

    def create(email="ana@example.com", is_premium=False):
        with database.begin_transaction() as session:
            user = get_or_create_user(session, email)
            if is_premium:
                user.plan_expires_at = get_utc_now() + timedelta(days=30)
            return SignedInUser(user.id, email, create_session_token(session, user.id))

    return create


@pytest.fixture
def user(sign_in):
    return sign_in()


@pytest.fixture
def other_user(sign_in):
    return sign_in("ben@example.com")


@pytest.fixture
def premium_user(sign_in):
    return sign_in("cleo@example.com", is_premium=True)
