from sqlmodel import Session, select

from tutti.models.user import User
from tutti.services.context import ServiceContext


async def check_dependencies(context: ServiceContext) -> None:
    """Raise the error of the first of MySQL, Redis and the storage that is unavailable."""
    await context.database.run_transaction(_query_database)
    await context.redis.ping()
    await context.storage.check_access()


def _query_database(session: Session) -> None:
    session.exec(select(User.id).limit(1))
