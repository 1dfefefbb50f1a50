"""Column types and table options that every model shares."""

from typing import Any
from uuid import uuid4

from sqlalchemy import Dialect
from sqlalchemy.dialects import mysql
from sqlalchemy.types import TypeDecorator, TypeEngine
from sqlmodel.sql.sqltypes import UTCDateTime

ID_LENGTH = 36
HASH_LENGTH = 64

# The server's defaults can reject emoji and treat josé@ and jose@ as one address.
TABLE_OPTIONS = {"mysql_charset": "utf8mb4", "mysql_collate": "utf8mb4_bin"}


class PreciseDateTime(UTCDateTime):
    """A UTC time with microseconds, which last-write-wins needs."""

    cache_ok = True

    def load_dialect_impl(self, dialect: Dialect) -> TypeEngine[Any]:
        return dialect.type_descriptor(mysql.DATETIME(fsp=6))

    def __repr__(self) -> str:
        # Alembic writes this into generated migrations.
        return "PreciseDateTime()"


class LongText(TypeDecorator[str]):
    """LONGTEXT that is sent as UTF-8 bytes.

    PyMySQL escapes a str one character at a time, which holds the GIL for 60 ms on a large job.
    """

    impl = mysql.LONGTEXT
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else value.encode()


def generate_id() -> str:
    return str(uuid4())
