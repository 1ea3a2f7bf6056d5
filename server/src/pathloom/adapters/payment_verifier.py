from pathloom.core.payment_verification import PaymentClaim, VerificationStatus


class ReferencePaymentVerifier:
    """Payment by reference has no receipt to check, so only the operator can confirm one."""

    async def verify_payment(self, claim: PaymentClaim) -> VerificationStatus:
        return "pending"
