"""Test logins, which sign in without an email."""

from datetime import timedelta
from typing import Literal

from fastapi import APIRouter

from tutti.api.dependencies import Context
from tutti.core.clock import get_utc_now
from tutti.schemas.base import ApiModel
from tutti.services.accounts.sign_in import create_sign_in_link
from tutti.services.accounts.subscriptions import grant_premium

PREMIUM_DURATION = timedelta(days=365)

router = APIRouter(prefix="/dev", include_in_schema=False)


class LoginRequest(ApiModel):
    email: Literal["free@example.com", "premium@example.com"]


@router.post("/sign-in-link")
async def create_test_login_link(context: Context, request: LoginRequest) -> dict[str, str]:
    run_transaction = context.database.run_transaction
    if request.email == "premium@example.com":
        await run_transaction(grant_premium, request.email, get_utc_now() + PREMIUM_DURATION)
    return {"link": await run_transaction(create_sign_in_link, context.settings, request.email)}
