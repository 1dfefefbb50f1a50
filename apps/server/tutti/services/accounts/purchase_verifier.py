from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True, slots=True)
class VerifiedPurchase:
    """`purchase_id` is the store's id of the subscription, which stays the same on renewal."""

    purchase_id: str
    expires_at: datetime


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the purchase that `receipt` proves, or None when it proves none."""


class RejectingPurchaseVerifier:
    """The verifier of a deployment without a store adapter: no receipt can be proved."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        return None
