from alembic import command
from alembic.config import Config

from tutti.core.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "tutti:migrations")
    return config


def migrate_database(settings: DatabaseSettings, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(settings), revision)
