from dataclasses import dataclass
from typing import Literal, Protocol

VerificationStatus = Literal["succeeded", "failed", "pending"]


@dataclass(frozen=True)
class PaymentClaim:
    """A client's `external_ref`, with the server's own record of the payment."""

    reference: str
    amount_minor: int
    currency: str
    external_ref: str


class PaymentVerifier(Protocol):
    async def verify_payment(self, claim: PaymentClaim) -> VerificationStatus: ...
