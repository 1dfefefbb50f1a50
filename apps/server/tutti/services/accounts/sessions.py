"""Opaque session tokens. They are stored hashed and checked on every request."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from authlib.common.security import generate_token
from authlib.oauth2 import OAuth2Error, ResourceProtector
from authlib.oauth2.rfc6749 import JsonRequest, TokenMixin
from authlib.oauth2.rfc6750 import BearerTokenValidator
from sqlalchemy import bindparam
from sqlmodel import Session, col, delete, select

from tutti.core.clock import get_utc_now
from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.hashing import hash_token
from tutti.models.tokens import SessionToken
from tutti.models.user import User
from tutti.services.accounts.users import AccountDeletedError

SESSION_LIFETIME = timedelta(days=365)
SESSION_TOKEN_LENGTH = 48

_SELECT_SESSION = (
    select(SessionToken.expires_at, User)
    .select_from(SessionToken)
    .outerjoin(User)
    .where(col(SessionToken.token_hash) == bindparam("token_hash"))
)


@dataclass(frozen=True)
class UserSession(TokenMixin):
    token_hash: str
    user: User
    expires_at: datetime

    def is_expired(self) -> bool:
        return self.expires_at <= get_utc_now()

    def is_revoked(self) -> bool:
        # Signing out deletes the row, so a session that was found is not revoked.
        return False

    def get_scope(self) -> str:
        return ""


class _SessionValidator(BearerTokenValidator[UserSession]):
    def __init__(self, session: Session) -> None:
        super().__init__()
        self._session = session

    def authenticate_token(self, token_string: str) -> UserSession | None:
        token_hash = hash_token(token_string)
        row = self._session.exec(_SELECT_SESSION, params={"token_hash": token_hash}).first()
        if row is None:
            return None
        expires_at, user = row
        if user is None:
            raise AccountDeletedError
        return UserSession(token_hash, user, expires_at)


def create_session_token(session: Session, user_id: str) -> str:
    token = generate_token(SESSION_TOKEN_LENGTH)
    expires_at = get_utc_now() + SESSION_LIFETIME
    session.add(SessionToken(token_hash=hash_token(token), user_id=user_id, expires_at=expires_at))
    return token


def authenticate_session(session: Session, authorization: str) -> UserSession:
    """Return the session that an Authorization header value names."""
    protector = ResourceProtector[UserSession]()
    protector.register_token_validator(_SessionValidator(session))
    # authlib reads only this header, so a WebSocket's token can take the same path.
    request = JsonRequest("GET", "/", {"Authorization": authorization})
    try:
        return protector.validate_request(None, request)
    except OAuth2Error as error:
        message = "The session token is missing, unknown or expired"
        raise ServiceError(ErrorCode.UNAUTHENTICATED, message) from error


def revoke_session(session: Session, authorization: str) -> User:
    user_session = authenticate_session(session, authorization)
    session.exec(
        delete(SessionToken).where(col(SessionToken.token_hash) == user_session.token_hash)
    )
    return user_session.user
