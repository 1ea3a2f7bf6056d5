"""Predicts what importing each row does, without changing anything."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.money import Currency
from pathloom.core.queries import match_any
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.institutions.models import Institution
from pathloom.domain.payments.models import IncomingTransfer, Payment, ReturnReason
from pathloom.domain.payments.queries import build_payable_filter
from pathloom.domain.payments.schemas import TransferOutcome
from pathloom.domain.payments.transfers import Transfer, build_transaction_key, find_return_reason
from pathloom.domain.statements.parsing import StatementRow
from pathloom.domain.statements.schemas import StatementProblem, StatementRowResult


@dataclass
class PaymentState:
    payment: Payment
    is_paid: bool
    is_payable: bool
    is_suspended: bool


@dataclass
class StatementMatcher:
    """Matches rows in file order, and remembers each so that later rows see its effect."""

    states_by_reference: dict[str, PaymentState]
    payment_ids_by_transaction_key: dict[str, UUID]

    def match_row(self, row: StatementRow) -> StatementRowResult:
        if row.amount is None:
            return _build_result(row, StatementProblem.UNREADABLE_AMOUNT)
        if problem := self._find_reference_problem(row.references):
            return _build_result(row, problem)
        state = self.states_by_reference[row.references[0]]
        transaction_key = build_transaction_key(row.external_ref)
        recorded_payment_id = self.payment_ids_by_transaction_key.get(transaction_key)
        if recorded_payment_id == state.payment.id:
            return _build_result(row, TransferOutcome.ALREADY_RECORDED)
        if recorded_payment_id:
            return _build_result(row, StatementProblem.TRANSACTION_REUSED)
        self.payment_ids_by_transaction_key[transaction_key] = state.payment.id
        return_reason = find_return_reason(
            Transfer(row.external_ref, row.amount, row.currency),
            state.payment,
            is_paid=state.is_paid,
            is_payable=state.is_payable,
        )
        if return_reason:
            return _build_result(row, TransferOutcome.TO_RETURN, return_reason)
        state.is_paid = True
        return _build_result(row, TransferOutcome.CONFIRMED)

    def _find_reference_problem(self, references: list[str]) -> StatementProblem | None:
        if not references:
            return StatementProblem.NO_REFERENCE
        if len(references) > 1:
            return StatementProblem.SEVERAL_REFERENCES
        if references[0] not in self.states_by_reference:
            return StatementProblem.UNKNOWN_REFERENCE
        if self.states_by_reference[references[0]].is_suspended:
            return StatementProblem.INSTITUTION_SUSPENDED
        return None


async def load_matcher_across_tenants(
    db_session: AsyncSession, rows: list[StatementRow], current_time: datetime
) -> StatementMatcher:
    references = {reference for row in rows for reference in row.references}
    payment_rows = await db_session.execute(
        select(
            Payment,
            Payment.paid_at.is_not(None),
            build_payable_filter(current_time),
            Institution.status == InstitutionStatus.SUSPENDED,
        )
        .join_from(Payment, Institution)
        .where(match_any(Payment.reference, references))
    )
    transaction_keys = {build_transaction_key(row.external_ref) for row in rows}
    transfers = await db_session.scalars(
        select(IncomingTransfer).where(
            match_any(IncomingTransfer.transaction_key, transaction_keys)
        )
    )
    return StatementMatcher(
        {row.Payment.reference: PaymentState(*row) for row in payment_rows},
        {transfer.transaction_key: transfer.payment_id for transfer in transfers},
    )


def _build_result(
    row: StatementRow,
    outcome: TransferOutcome | StatementProblem,
    return_reason: ReturnReason | None = None,
) -> StatementRowResult:
    return StatementRowResult(
        row_number=row.row_number,
        references=row.references,
        amount=row.amount,
        currency=Currency.model_validate(row.currency),
        outcome=outcome,
        return_reason=return_reason,
    )
