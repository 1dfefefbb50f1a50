from fastapi import APIRouter

from tutti.api.dependencies import Context, CurrentUser
from tutti.schemas.accounts import Account, AccountUpdate, PurchaseRequest
from tutti.schemas.events import SyncChangedEvent
from tutti.services.accounts.deletion import delete_user, erase_user_data
from tutti.services.accounts.subscriptions import redeem_receipt
from tutti.services.accounts.users import set_crash_reports

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
async def get_account(user: CurrentUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
async def update_account(context: Context, user: CurrentUser, update: AccountUpdate) -> Account:
    updated_user = await context.database.run_transaction(
        set_crash_reports, user.id, update.crash_reports_on
    )
    return Account.model_validate(updated_user)


@router.delete("", status_code=204)
async def delete_account(context: Context, user: CurrentUser) -> None:
    await delete_user(context, user.id)


@router.post("/data-deletion")
async def request_data_deletion(context: Context, user: CurrentUser) -> Account:
    """Erases history, documents, presets and glossary on every device, and keeps the account."""
    return Account.model_validate(await erase_user_data(context, user.id))


@router.post("/purchases")
async def record_purchase(context: Context, user: CurrentUser, request: PurchaseRequest) -> Account:
    updated_user = await redeem_receipt(context, user.id, request.receipt)
    context.event_publisher.publish_event(user.id, SyncChangedEvent())
    return Account.model_validate(updated_user)
