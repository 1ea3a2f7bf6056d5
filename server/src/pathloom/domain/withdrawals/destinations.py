import re

from pydantic import TypeAdapter

from pathloom.core.encryption import decrypt_text, encrypt_text
from pathloom.core.settings import Settings
from pathloom.domain.withdrawals.errors import CardNumberRefusedError
from pathloom.domain.withdrawals.schemas import (
    BankDestination,
    CardDestination,
    MobileMoneyDestination,
    PayoutDestination,
)

# A card number has 13 to 19 digits, which people type with separators.
CARD_NUMBER_PATTERN = re.compile(r"(?:\d[\W_]*){13}")
DESTINATION_ADAPTER: TypeAdapter[PayoutDestination] = TypeAdapter(PayoutDestination)


def refuse_card_number(destination: PayoutDestination) -> None:
    """Check the free-text fields. Phone and account numbers can be as long as a card number."""
    fields = destination.model_dump(exclude={"phone_number", "account_number"})
    for field_name, value in fields.items():
        if CARD_NUMBER_PATTERN.search(value):
            raise CardNumberRefusedError(f"destination.{field_name} holds a full card number")


def get_last_four(destination: PayoutDestination) -> str:
    match destination:
        case MobileMoneyDestination():
            number = destination.phone_number
        case BankDestination():
            number = destination.account_number
        case CardDestination():
            number = destination.last_four
    return re.sub(r"\W", "", number)[-4:]


def encrypt_destination(settings: Settings, destination: PayoutDestination) -> str:
    return encrypt_text(settings, destination.model_dump_json())


def decrypt_destination(settings: Settings, ciphertext: str) -> PayoutDestination:
    return DESTINATION_ADAPTER.validate_json(decrypt_text(settings, ciphertext))
