from fastapi import APIRouter

from pathloom.api.dependencies import DbSession, PageQuery
from pathloom.api.policies import Admin
from pathloom.core.pagination import Page
from pathloom.domain.audit_log import queries
from pathloom.domain.audit_log.categories import AuditCategory
from pathloom.domain.audit_log.schemas import AuditLogEntry

router = APIRouter()


@router.get("/audit-entries")
async def list_audit_entries(
    db_session: DbSession,
    principal: Admin,
    page_request: PageQuery,
    category: AuditCategory | None = None,
) -> Page[AuditLogEntry]:
    return await queries.list_audit_entries(db_session, principal, category, page_request)
