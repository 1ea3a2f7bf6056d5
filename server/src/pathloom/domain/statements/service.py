from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.payments.operations import confirm_payment
from pathloom.domain.payments.schemas import TransferInput, TransferOutcome
from pathloom.domain.statements.matching import load_matcher_across_tenants
from pathloom.domain.statements.parsing import StatementRow
from pathloom.domain.statements.schemas import StatementImport


async def preview_statement(
    db_session: AsyncSession, rows: list[StatementRow], current_time: datetime
) -> StatementImport:
    matcher = await load_matcher_across_tenants(db_session, rows, current_time)
    return StatementImport(rows=[matcher.match_row(row) for row in rows])


async def import_statement(
    db_session: AsyncSession,
    operator: UserPrincipal,
    rows: list[StatementRow],
    current_time: datetime,
) -> StatementImport:
    """Record each matched row as a single confirmation would, all in one transaction."""
    matcher = await load_matcher_across_tenants(db_session, rows, current_time)
    states = matcher.states_by_reference
    # Two imports take their locks in the same order, so they cannot deadlock.
    for institution_id in sorted({state.payment.institution_id for state in states.values()}):
        await lock_institution(db_session, institution_id)
    results = [matcher.match_row(row) for row in rows]
    for row, result in zip(rows, results, strict=True):
        if result.outcome in (TransferOutcome.CONFIRMED, TransferOutcome.TO_RETURN):
            transfer = TransferInput.model_validate(row)
            payment_id = states[row.references[0]].payment.id
            result.outcome = await confirm_payment(
                db_session, operator, payment_id, transfer, current_time
            )
    return StatementImport(rows=results)
