from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile

from pathloom.api.dependencies import CurrentTime, DbSession
from pathloom.api.policies import AdminOrManager
from pathloom.api.uploads import read_upload
from pathloom.domain.rosters import service
from pathloom.domain.rosters.schemas import RosterImport

router = APIRouter()


@router.post("/groups/{group_id}/roster-imports")
async def import_roster(
    db_session: DbSession,
    principal: AdminOrManager,
    group_id: UUID,
    file: UploadFile,
    current_time: CurrentTime,
    is_dry_run: Annotated[bool, Query(alias="dryRun")] = False,
) -> RosterImport:
    content = await read_upload(file, service.MAX_ROSTER_BYTES)
    return await service.import_roster(
        db_session, principal, group_id, content, is_dry_run=is_dry_run, current_time=current_time
    )
