from enum import StrEnum

from pathloom.core.money import Currency
from pathloom.core.schemas import Schema
from pathloom.domain.payments.models import ReturnReason
from pathloom.domain.payments.schemas import TransferOutcome, TransferRefusal


class StatementProblem(StrEnum):
    """Why a row of incoming money is left for the operator to handle."""

    NO_REFERENCE = "no_reference"
    UNKNOWN_REFERENCE = "unknown_reference"
    SEVERAL_REFERENCES = "several_references"
    UNREADABLE_AMOUNT = "unreadable_amount"
    UNKNOWN_STATUS = "unknown_status"


class StatementRowResult(Schema):
    row_number: int
    references: list[str]
    amount: int | None
    currency: Currency
    outcome: TransferOutcome | TransferRefusal | StatementProblem
    return_reason: ReturnReason | None
    has_transaction_id: bool
    """If false, a `paid_twice` row can be an imported one that a spreadsheet has reformatted."""
    matches_manual_record: bool
    """True if the row is the first on any statement to show a singly entered transfer."""


class StatementImport(Schema):
    rows: list[StatementRowResult]
    """Incoming money only: debits, failed transactions and blank rows are left out."""
