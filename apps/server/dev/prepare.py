"""Checks MySQL and Redis, then creates and migrates the development database."""

import sys

from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.databases import create_database
from dev.settings import DevSettings
from tutti.migrations.runner import migrate_database


def main() -> None:
    settings = DevSettings()
    try:
        create_database(settings)
    except OperationalError as error:
        url = make_url(settings.database_url.get_secret_value())
        sys.exit(f"MySQL is unreachable at DATABASE_URL={url}: {error.orig}")
    try:
        with Redis.from_url(settings.redis_url) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Redis is unreachable at REDIS_URL: {error}")
    migrate_database(settings)


if __name__ == "__main__":
    main()
