from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session

from tutti.core.errors import ErrorCode, ServiceError
from tutti.models.user import User
from tutti.services.accounts.purchase_verifier import VerifiedPurchase
from tutti.services.accounts.users import get_or_create_user, lock_user
from tutti.services.context import ServiceContext


async def redeem_receipt(context: ServiceContext, user_id: str, receipt: str) -> User:
    purchase = await context.purchase_verifier.verify_receipt(receipt)
    if purchase is None:
        raise ServiceError(ErrorCode.PURCHASE_REJECTED, "receipt could not be verified")
    return await context.database.run_transaction(_record_purchase, user_id, purchase)


def _record_purchase(session: Session, user_id: str, purchase: VerifiedPurchase) -> User:
    user = lock_user(session, user_id)
    if user.plan_expires_at and user.plan_expires_at >= purchase.expires_at:
        return user
    user.purchase_id = purchase.purchase_id
    user.plan_expires_at = purchase.expires_at
    try:
        session.flush()
    except IntegrityError as error:
        message = "receipt belongs to another account"
        raise ServiceError(ErrorCode.PURCHASE_IN_USE, message) from error
    return user


def grant_premium(session: Session, email: str, expires_at: datetime) -> None:
    get_or_create_user(session, email).plan_expires_at = expires_at
