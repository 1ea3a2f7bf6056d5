from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.money import Currency
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.institutions.models import Institution
from pathloom.domain.payments.matching import Transfer, TransferMatch, match_transfers
from pathloom.domain.payments.models import Payment
from pathloom.domain.payments.operations import confirm_payments
from pathloom.domain.statements.parsing import StatementRow
from pathloom.domain.statements.schemas import (
    StatementImport,
    StatementProblem,
    StatementRowResult,
)


async def preview_statement(
    db_session: AsyncSession, rows: list[StatementRow], current_time: datetime
) -> StatementImport:
    transfers = await _find_transfers_across_tenants(db_session, rows)
    matches = await match_transfers(db_session, list(transfers.values()), current_time)
    return _build_import(rows, dict(zip(transfers, matches, strict=True)))


async def import_statement(
    db_session: AsyncSession,
    operator: UserPrincipal,
    rows: list[StatementRow],
    current_time: datetime,
) -> StatementImport:
    await _lock_institutions(db_session, rows)
    transfers = await _find_transfers_across_tenants(db_session, rows)
    matches = await confirm_payments(db_session, operator, list(transfers.values()), current_time)
    return _build_import(rows, dict(zip(transfers, matches, strict=True)))


def _build_reference_filter(rows: list[StatementRow]) -> ColumnElement[bool]:
    return match_any(Payment.reference, {reference for row in rows for reference in row.references})


async def _lock_institutions(db_session: AsyncSession, rows: list[StatementRow]) -> None:
    """Take the lock of `lock_institution` in ID order, so that two imports cannot deadlock."""
    institution_ids = select(Payment.institution_id).where(_build_reference_filter(rows))
    await db_session.execute(
        select(Institution.id)
        .where(Institution.id.in_(institution_ids))
        .order_by(Institution.id)
        .with_for_update(key_share=True)
    )


async def _find_transfers_across_tenants(
    db_session: AsyncSession, rows: list[StatementRow]
) -> dict[int, Transfer]:
    """Map the row number of each row with an amount and one known reference to its transfer."""
    payments = await db_session.scalars(select(Payment).where(_build_reference_filter(rows)))
    payments_by_reference = {payment.reference: payment for payment in payments}
    return {
        row.row_number: Transfer(
            payments_by_reference[row.references[0]],
            row.external_ref,
            row.amount,
            row.currency,
            is_from_statement=True,
            has_derived_ref=row.has_derived_ref,
        )
        for row in rows
        if row.amount
        and row.is_received
        and len(row.references) == 1
        and row.references[0] in payments_by_reference
    }


def _build_import(
    rows: list[StatementRow], matches_by_row_number: dict[int, TransferMatch]
) -> StatementImport:
    return StatementImport(
        rows=[_build_row_result(row, matches_by_row_number.get(row.row_number)) for row in rows]
    )


def _build_row_result(row: StatementRow, match: TransferMatch | None) -> StatementRowResult:
    return StatementRowResult(
        row_number=row.row_number,
        references=row.references,
        amount=row.amount,
        currency=Currency.model_validate(row.currency),
        outcome=match.outcome if match else _get_problem(row),
        return_reason=match.return_reason if match else None,
        has_transaction_id=not row.has_derived_ref,
        matches_manual_record=bool(match and match.manual_record),
    )


def _get_problem(row: StatementRow) -> StatementProblem:
    if row.amount is None:
        return StatementProblem.UNREADABLE_AMOUNT
    if not row.references:
        return StatementProblem.NO_REFERENCE
    if len(row.references) > 1:
        return StatementProblem.SEVERAL_REFERENCES
    if not row.is_received:
        return StatementProblem.UNKNOWN_STATUS
    return StatementProblem.UNKNOWN_REFERENCE
