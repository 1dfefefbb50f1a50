"""Sign-in by a one-time email link."""

from datetime import timedelta

from authlib.common.security import generate_token
from itsdangerous import BadSignature, SignatureExpired, TimestampSigner
from sqlmodel import Session

from tutti.core.clock import get_utc_now
from tutti.core.errors import ErrorCode, ServiceError
from tutti.core.hashing import hash_token, hash_with_key
from tutti.core.settings import Settings
from tutti.models.tokens import SignInToken
from tutti.schemas.accounts import Account, SignInResult
from tutti.services.accounts.sessions import create_session_token
from tutti.services.accounts.users import get_or_create_user
from tutti.services.context import ServiceContext
from tutti.services.mail import build_email, send_email

LINK_LIFETIME_MINUTES = 15
LINK_NONCE_LENGTH = 32


def _create_signer(settings: Settings) -> TimestampSigner:
    return TimestampSigner(settings.secret_key.get_secret_value(), salt="sign-in-link")


def create_sign_in_link(session: Session, settings: Settings, email: str) -> str:
    nonce = generate_token(LINK_NONCE_LENGTH)
    expires_at = get_utc_now() + timedelta(minutes=LINK_LIFETIME_MINUTES)
    session.add(SignInToken(token_hash=hash_token(nonce), email=email, expires_at=expires_at))
    token = _create_signer(settings).sign(nonce).decode()
    # A fragment is never sent to a server, so a mail scanner's fetch cannot use the token.
    return f"{settings.public_url}/auth/open#token={token}"


async def send_sign_in_link(context: ServiceContext, ip_hash: str, email: str) -> None:
    settings = context.settings
    email_hash = hash_with_key(settings.secret_key, email)
    enforce_rate = context.rate_limiter.enforce_rate
    await enforce_rate(settings.sign_in_rate_per_ip, f"sign-in-ip:{ip_hash}")
    await enforce_rate(settings.sign_in_rate_per_email, f"sign-in-email:{email_hash}")
    link = await context.database.run_transaction(create_sign_in_link, settings, email)
    message = build_email(
        settings,
        email,
        "Sign in to Tutti",
        "sign_in_email",
        link=link,
        lifetime_minutes=LINK_LIFETIME_MINUTES,
    )
    await send_email(settings, email, message)


def _read_nonce(settings: Settings, token: str) -> str:
    try:
        return _create_signer(settings).unsign(token, LINK_LIFETIME_MINUTES * 60).decode()
    except SignatureExpired as error:
        raise ServiceError(ErrorCode.LINK_EXPIRED, "token has expired") from error
    except BadSignature as error:
        raise ServiceError(ErrorCode.LINK_INVALID, "token has an invalid signature") from error


def redeem_sign_in_token(session: Session, settings: Settings, token: str) -> SignInResult:
    token_hash = hash_token(_read_nonce(settings, token))
    # The row lock makes the second of two simultaneous requests find the row deleted.
    stored_token = session.get(SignInToken, token_hash, with_for_update=True)
    if stored_token is None:
        raise ServiceError(ErrorCode.LINK_INVALID, "token was already used")
    session.delete(stored_token)
    user = get_or_create_user(session, stored_token.email)
    return SignInResult(
        session_token=create_session_token(session, user.id), user=Account.model_validate(user)
    )
