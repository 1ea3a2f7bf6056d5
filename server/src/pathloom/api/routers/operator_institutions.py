from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import Operator
from pathloom.core.pagination import Page
from pathloom.core.schemas import OptionalLine
from pathloom.domain.access.roles import InstitutionStatus
from pathloom.domain.operator_console import (
    admin_appointment,
    institution_queries,
    institution_status,
)
from pathloom.domain.operator_console.schemas import (
    InstitutionFilter,
    InstitutionListing,
    InstitutionReview,
    InstitutionSuspension,
)
from pathloom.domain.staff.schemas import StaffContact

router = APIRouter(prefix="/operator/institutions")


@router.get("")
async def list_institutions(
    db_session: DbSession,
    _operator: Operator,
    page_request: PageQuery,
    institution_filter: Annotated[InstitutionFilter | None, Query(alias="filter")] = None,
    search: OptionalLine = "",
) -> Page[InstitutionListing]:
    return await institution_queries.list_institutions_across_tenants(
        db_session, institution_filter, search, page_request
    )


@router.get("/{institution_id}")
async def get_institution_review(
    db_session: DbSession, _operator: Operator, institution_id: UUID
) -> InstitutionReview:
    return await institution_queries.get_institution_review(db_session, institution_id)


@router.post("/{institution_id}/approve", status_code=204)
async def approve_institution(
    db_session: DbSession, operator: Operator, institution_id: UUID, current_time: CurrentTime
) -> None:
    await institution_status.activate_institution(
        db_session,
        operator,
        institution_id,
        expected_status=InstitutionStatus.PENDING,
        current_time=current_time,
    )


@router.post("/{institution_id}/suspend", status_code=204)
async def suspend_institution(
    db_session: DbSession,
    operator: Operator,
    institution_id: UUID,
    body: InstitutionSuspension,
    current_time: CurrentTime,
) -> None:
    await institution_status.suspend_institution(
        db_session, operator, institution_id, body.reason, current_time
    )


@router.post("/{institution_id}/reinstate", status_code=204)
async def reinstate_institution(
    db_session: DbSession, operator: Operator, institution_id: UUID, current_time: CurrentTime
) -> None:
    await institution_status.activate_institution(
        db_session,
        operator,
        institution_id,
        expected_status=InstitutionStatus.SUSPENDED,
        current_time=current_time,
    )


@router.post("/{institution_id}/admins", status_code=204)
async def appoint_admin(
    db_session: DbSession,
    operator: Operator,
    institution_id: UUID,
    body: StaffContact,
    current_time: CurrentTime,
) -> None:
    await admin_appointment.appoint_admin(db_session, operator, institution_id, body, current_time)
