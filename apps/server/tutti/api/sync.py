from typing import Annotated

from fastapi import APIRouter, Query

from tutti.api.dependencies import Context, CurrentCaller, CurrentUser
from tutti.core.input_limits import MAX_SYNC_PUSH_BYTES
from tutti.schemas.sync import SyncPage, SyncPushRequest, SyncPushResult
from tutti.services.sync.pull import pull_changes
from tutti.services.sync.push import push_changes

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", max_body_size=MAX_SYNC_PUSH_BYTES)
async def push_sync_changes(
    context: Context, caller: CurrentCaller, user: CurrentUser, request: SyncPushRequest
) -> SyncPushResult:
    return await push_changes(context, user.id, caller.device_id, request)


@router.get("/pull")
async def pull_sync_changes(
    context: Context,
    user: CurrentUser,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, lt=2**53)] = 0,
) -> SyncPage:
    return await context.database.run_transaction(pull_changes, user.id, after_revision)
