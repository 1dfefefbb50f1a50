from sqlalchemy.dialects.mysql import insert
from sqlmodel import Session, select

from tutti.core.errors import ErrorCode, ServiceError
from tutti.models.user import User


class AccountDeletedError(ServiceError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.ACCOUNT_DELETED, "The session's account was deleted")


def get_or_create_user(session: Session, email: str) -> User:
    new_user = insert(User).values(User(email=email).model_dump())
    session.exec(new_user.on_duplicate_key_update(email=email))
    return session.exec(select(User).where(User.email == email)).one()


def lock_user(session: Session, user_id: str) -> User:
    """Lock the user's row. Writing child rows before taking this lock can deadlock."""
    user = session.get(User, user_id, with_for_update=True)
    if user is None:
        raise AccountDeletedError
    return user


def set_crash_reports(session: Session, user_id: str, crash_reports_on: bool) -> User:
    user = lock_user(session, user_id)
    user.crash_reports_on = crash_reports_on
    return user
