from pydantic import AwareDatetime, TypeAdapter

from tutti.services.accounts.purchase_verifier import VerifiedPurchase


class FakePurchaseVerifier:
    """Accepts the receipts of the app's fake billing: `fake-receipt:<purchase id>:<expiry>`."""

    async def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        try:
            prefix, purchase_id, expiry = receipt.split(":", 2)
            expires_at = TypeAdapter(AwareDatetime).validate_python(expiry)
        except ValueError:
            return None
        return VerifiedPurchase(purchase_id, expires_at) if prefix == "fake-receipt" else None
