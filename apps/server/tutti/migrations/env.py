from contextlib import closing

from alembic import context
from sqlmodel import SQLModel

import tutti.models.tables  # noqa: F401  Registers every table for autogenerate.
from tutti.core.database import Database
from tutti.core.settings import DatabaseSettings

settings = context.config.attributes.get("settings") or DatabaseSettings()

with closing(Database(settings)) as database, database.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
