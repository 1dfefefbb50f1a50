import asyncio
import time
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from typing import TypeVar, TypeVarTuple

import pymysql
from sqlalchemy import event, exc
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel import Session, create_engine

from tutti.core.settings import DatabaseSettings

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")

DATABASE_UNAVAILABLE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError)
PING_IDLE_SECONDS = 1.0


def _ping_idle_connection(
    connection: pymysql.Connection, entry: ConnectionPoolEntry, _: object
) -> None:
    """Replace a connection that MySQL closed. pool_pre_ping would ping for every transaction."""
    now = time.monotonic()
    idle_seconds = now - entry.info.get("checkout_time", now)
    entry.info["checkout_time"] = now
    if idle_seconds > PING_IDLE_SECONDS:
        try:
            connection.ping(reconnect=False)
        except pymysql.Error as error:
            raise exc.DisconnectionError from error


class Database:
    """A fixed connection pool, with one thread per connection because PyMySQL blocks."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(
            settings.database_url.get_secret_value(),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            # Every transaction commits or rolls back, so the pool's own rollback is redundant.
            pool_reset_on_return=None,
            # Exceptions would otherwise quote users' text.
            hide_parameters=True,
            # REPEATABLE READ takes gap locks, which deadlock concurrent first inserts.
            isolation_level="READ COMMITTED",
            connect_args={"charset": "utf8mb4", "connect_timeout": 5},
        )
        event.listen(self.engine, "checkout", _ping_idle_connection)
        self._executor = ThreadPoolExecutor(settings.database_pool_size, "database")

    @contextmanager
    def begin_transaction(self) -> Iterator[Session]:
        """Commit on success and roll back on an exception. Loaded rows stay readable afterwards."""
        with Session(self.engine, expire_on_commit=False) as session, session.begin():
            yield session

    async def run_transaction(
        self, function: Callable[[Session, *Arguments], Result], *arguments: *Arguments
    ) -> Result:
        """Call `function(session, *arguments)` in one transaction, off the event loop."""

        def call_function() -> Result:
            with self.begin_transaction() as session:
                return function(session, *arguments)

        return await asyncio.get_running_loop().run_in_executor(self._executor, call_function)

    def close(self) -> None:
        self._executor.shutdown()
        self.engine.dispose()
