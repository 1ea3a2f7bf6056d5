import asyncio
from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import Operator
from pathloom.api.uploads import read_upload
from pathloom.core.money import CurrencyCode
from pathloom.domain.statements import service
from pathloom.domain.statements.parsing import parse_statement
from pathloom.domain.statements.schemas import StatementImport

MAX_STATEMENT_BYTES = 1024 * 1024

router = APIRouter(prefix="/operator")


@router.post("/statement-imports")
async def import_statement(
    db_session: DbSession,
    operator: Operator,
    file: UploadFile,
    currency: CurrencyCode,
    is_dry_run: Annotated[bool, Query(alias="dryRun")],
    current_time: CurrentTime,
) -> StatementImport:
    """Confirm payments from a statement CSV. `currency` is that of the account."""
    content = await read_upload(file, MAX_STATEMENT_BYTES)
    rows = await asyncio.to_thread(parse_statement, content, currency)
    if is_dry_run:
        return await service.preview_statement(db_session, rows, current_time)
    return await service.import_statement(db_session, operator, rows, current_time)
