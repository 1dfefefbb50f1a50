from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, EmailStr, Field

from tutti.core.plans import Plan
from tutti.schemas.base import ApiModel

# EmailStr trims the address but lowercases only its domain.
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]


class SignInLinkRequest(ApiModel):
    email: EmailAddress


class VerifyLinkRequest(ApiModel):
    token: str = Field(max_length=512)


class Account(ApiModel):
    id: str
    email: str
    created_at: datetime
    plan: Plan
    plan_expires_at: datetime | None
    crash_reports_on: bool
    deletion_requested_at: datetime | None


class SignInResult(ApiModel):
    session_token: str
    user: Account


class AccountUpdate(ApiModel):
    crash_reports_on: bool


class PurchaseRequest(ApiModel):
    """The plan and its expiry are taken from the verified receipt, never from the client."""

    receipt: str = Field(min_length=1, max_length=20_000)
