"""Decides what each incoming transfer does to its payment, without changing anything."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.institutions.models import Institution
from pathloom.domain.payments.models import IncomingTransfer, Payment, ReturnReason, TransferStatus
from pathloom.domain.payments.queries import build_payable_filter
from pathloom.domain.payments.schemas import TransferOutcome, TransferRefusal


@dataclass(frozen=True)
class Transaction:
    """What a transaction ID stands for."""

    payment_id: UUID
    amount: int
    currency: str


@dataclass(frozen=True)
class Transfer:
    payment: Payment
    external_ref: str
    amount: int
    currency: str
    is_from_statement: bool = False
    has_derived_ref: bool = False
    """True if `external_ref` is a digest of a statement row that has no transaction ID."""

    @property
    def transaction_key(self) -> str:
        return "".join(self.external_ref.upper().split())

    @property
    def transaction(self) -> Transaction:
        return Transaction(self.payment.id, self.amount, self.currency)


@dataclass(frozen=True)
class TransferMatch:
    transfer: Transfer
    outcome: TransferOutcome | TransferRefusal
    return_reason: ReturnReason | None = None
    manual_record: IncomingTransfer | None = None
    """The singly entered record of the same money, if no statement has shown it before."""


@dataclass
class PaymentState:
    is_paid: bool
    is_payable: bool
    is_suspended: bool
    manual_records: list[IncomingTransfer]


@dataclass
class TransferMatcher:
    """Remembers each match, so that later transfers see its effect."""

    states_by_payment_id: dict[UUID, PaymentState] = field(default_factory=dict)
    transactions_by_key: dict[str, Transaction] = field(default_factory=dict)

    def match_transfer(self, transfer: Transfer) -> TransferMatch:
        payment_id = transfer.payment.id
        state = self.states_by_payment_id[payment_id]
        if state.is_suspended:
            return TransferMatch(transfer, TransferRefusal.INSTITUTION_SUSPENDED)
        is_known_key = transfer.transaction_key in self.transactions_by_key
        recorded = self.transactions_by_key.setdefault(
            transfer.transaction_key, transfer.transaction
        )
        if recorded.payment_id != payment_id:
            return TransferMatch(transfer, TransferRefusal.TRANSACTION_REUSED)
        if recorded != transfer.transaction:
            return TransferMatch(transfer, TransferRefusal.AMOUNT_CONFLICT)
        if record := _find_manual_record(transfer, state, is_known_key=is_known_key):
            state.manual_records.remove(record)
            return TransferMatch(transfer, TransferOutcome.ALREADY_RECORDED, manual_record=record)
        if is_known_key:
            return TransferMatch(transfer, TransferOutcome.ALREADY_RECORDED)
        if return_reason := _find_return_reason(transfer, state):
            return TransferMatch(transfer, TransferOutcome.TO_RETURN, return_reason)
        state.is_paid = True
        return TransferMatch(transfer, TransferOutcome.CONFIRMED)


async def match_transfers(
    db_session: AsyncSession, transfers: Sequence[Transfer], current_time: datetime
) -> list[TransferMatch]:
    """Return one match for each of `transfers`, in order."""
    matcher = await _load_matcher(db_session, transfers, current_time)
    return [matcher.match_transfer(transfer) for transfer in transfers]


async def _load_matcher(
    db_session: AsyncSession, transfers: Sequence[Transfer], current_time: datetime
) -> TransferMatcher:
    payment_ids = {transfer.payment.id for transfer in transfers}
    transaction_keys = {transfer.transaction_key for transfer in transfers}
    incoming_rows = {(transfer.transaction_key, transfer.transaction) for transfer in transfers}
    matcher = TransferMatcher()
    manual_records: dict[UUID, list[IncomingTransfer]] = defaultdict(list)
    for record in await db_session.scalars(
        select(IncomingTransfer)
        .where(
            match_any(IncomingTransfer.transaction_key, transaction_keys)
            | match_any(IncomingTransfer.payment_id, payment_ids)
        )
        # A freed transaction ID can have a newer record too, and the dismissed one must win.
        .order_by(IncomingTransfer.status == TransferStatus.DISMISSED)
    ):
        transaction = Transaction(record.payment_id, record.amount, record.currency)
        # A dismissed record frees its transaction ID, except for a repeat of its statement row.
        is_repeated = (record.statement_key, transaction) in incoming_rows
        if record.status is TransferStatus.DISMISSED and not is_repeated:
            continue
        matcher.transactions_by_key[record.transaction_key] = transaction
        if record.statement_key:
            matcher.transactions_by_key[record.statement_key] = transaction
        else:
            manual_records[record.payment_id].append(record)
    for payment_id, is_paid, is_payable, is_suspended in await db_session.execute(
        select(
            Payment.id,
            Payment.paid_at.is_not(None),
            build_payable_filter(current_time),
            Institution.status == InstitutionStatus.SUSPENDED,
        )
        .join_from(Payment, Institution)
        .where(match_any(Payment.id, payment_ids))
    ):
        matcher.states_by_payment_id[payment_id] = PaymentState(
            is_paid, is_payable, is_suspended, manual_records[payment_id]
        )
    return matcher


def _find_manual_record(
    transfer: Transfer, state: PaymentState, *, is_known_key: bool
) -> IncomingTransfer | None:
    """Match a statement row by amount and transaction ID, or by amount if it is new without ID."""
    if not transfer.is_from_statement:
        return None
    accepts_any_key = transfer.has_derived_ref and not is_known_key
    for record in state.manual_records:
        has_same_key = record.transaction_key == transfer.transaction_key
        has_same_amount = (record.amount, record.currency) == (transfer.amount, transfer.currency)
        if has_same_amount and (has_same_key or accepts_any_key):
            return record
    return None


def _find_return_reason(transfer: Transfer, state: PaymentState) -> ReturnReason | None:
    """Return None if `transfer` can fund its payment."""
    if state.is_paid:
        return ReturnReason.PAID_TWICE
    if not state.is_payable:
        return ReturnReason.NOT_PAYABLE
    if (transfer.amount, transfer.currency) != (transfer.payment.amount, transfer.payment.currency):
        return ReturnReason.WRONG_AMOUNT
    return None
