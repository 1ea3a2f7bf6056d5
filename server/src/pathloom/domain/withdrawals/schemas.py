from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pathloom.core.money import AmountMinor, Currency
from pathloom.core.schemas import MULTILINE_PATTERN, Name, Schema, constrain_text
from pathloom.domain.withdrawals.models import PayoutMethod, WithdrawalStatus


class MobileMoneyDestination(Schema):
    method: Literal["mobile_money"]
    holder_name: Name
    provider_name: Name
    phone_number: Annotated[str, constrain_text(7, 30, r"^\+?([ ()-]*[0-9]){7,15}$")]


class BankDestination(Schema):
    method: Literal["bank_transfer"]
    holder_name: Name
    provider_name: Name
    account_number: Annotated[str, constrain_text(6, 50, r"^([ -]?[0-9A-Za-z]){6,34}$")]


class CardDestination(Schema):
    method: Literal["card"]
    holder_name: Name
    provider_name: Name
    last_four: Annotated[str, constrain_text(4, 4, r"^[0-9]{4}$")]
    recipient_reference: Name


PayoutDestination = Annotated[
    MobileMoneyDestination | BankDestination | CardDestination, Field(discriminator="method")
]


class WithdrawalCreate(Schema):
    amount: AmountMinor
    destination: PayoutDestination
    code: Annotated[str, constrain_text(6, 6, r"^[0-9]+$")]
    """A TOTP code that has not been used before."""


class WithdrawalView(Schema):
    id: UUID
    amount: int
    currency: Currency
    method: PayoutMethod
    destination_last_four: str
    status: WithdrawalStatus
    reason: str | None
    transfer_reference: str | None
    created_at: datetime
    resolved_at: datetime | None


class PayoutView(WithdrawalView):
    institution_name: str
    destination: PayoutDestination | None
    """Readable only while the payout is still to be made."""


class PayoutCompletion(Schema):
    transfer_reference: Name


class PayoutRejection(Schema):
    reason: Annotated[str, constrain_text(1, 500, MULTILINE_PATTERN)]
