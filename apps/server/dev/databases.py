"""Creates and drops databases for development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from secrets import token_hex

from pydantic import SecretStr
from redis import Redis
from sqlalchemy import NullPool, create_engine, make_url
from sqlalchemy.schema import CreateSchema, DropSchema

from dev.settings import DevSettings
from tutti.core.settings import DatabaseSettings, Settings


def _get_database_name(settings: DatabaseSettings) -> str:
    return make_url(settings.database_url.get_secret_value()).database or ""


def _execute_on_server(settings: DatabaseSettings, statement: CreateSchema | DropSchema) -> None:
    server_url = make_url(settings.database_url.get_secret_value()).set(database="")
    with create_engine(server_url, poolclass=NullPool).begin() as connection:
        connection.execute(statement)


def create_database(settings: DatabaseSettings) -> None:
    _execute_on_server(settings, CreateSchema(_get_database_name(settings), if_not_exists=True))


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}*", count=10_000):
            redis.delete(key)


@contextmanager
def open_temporary_database() -> Iterator[DevSettings]:
    """Yield settings for an empty database beside DATABASE_URL's, and a new Redis key prefix."""
    base_settings = DevSettings()
    name = f"{_get_database_name(base_settings)}_test_{token_hex(4)}"
    url = make_url(base_settings.database_url.get_secret_value()).set(database=name)
    database_url = SecretStr(url.render_as_string(hide_password=False))
    settings = DevSettings(database_url=database_url, redis_key_prefix=name)
    create_database(settings)
    try:
        yield settings
    finally:
        _execute_on_server(settings, DropSchema(name))
        delete_redis_keys(settings)
