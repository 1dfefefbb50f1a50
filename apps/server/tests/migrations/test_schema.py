from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import DateTime, inspect
from sqlmodel import SQLModel


def test_migrations_match_the_models(migrated_database):
    with migrated_database.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_every_table_has_the_binary_collation(migrated_database):
    inspector = inspect(migrated_database.engine)

    options = [inspector.get_table_options(name) for name in SQLModel.metadata.tables]

    assert {table_options["mysql_collate"] for table_options in options} == {"utf8mb4_bin"}


def test_every_time_column_keeps_microseconds(migrated_database):
    inspector = inspect(migrated_database.engine)

    precisions = {
        column["type"].fsp
        for table_name in SQLModel.metadata.tables
        for column in inspector.get_columns(table_name)
        if isinstance(column["type"], DateTime)
    }

    assert precisions == {6}
