from pathloom.core.payment_verification import PaymentClaim, VerificationStatus


class FakePaymentVerifier:
    """Accepts the receipts of the app's fake BillingService: `fake-<status>-<reference>`."""

    async def verify_payment(self, claim: PaymentClaim) -> VerificationStatus:
        if claim.external_ref == f"fake-succeeded-{claim.reference}":
            return "succeeded"
        if claim.external_ref == f"fake-failed-{claim.reference}":
            return "failed"
        return "pending"
