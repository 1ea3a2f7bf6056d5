from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.categories import (
    ACTIONS_BY_CATEGORY,
    CATEGORIES_BY_ACTION,
    AuditCategory,
)
from pathloom.domain.audit.models import AuditEntry
from pathloom.domain.audit.schemas import AuditLogEntry
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.users.models import User


async def list_audit_entries(
    db_session: AsyncSession,
    principal: Principal,
    category: AuditCategory | None,
    page_request: PageRequest,
) -> Page[AuditLogEntry]:
    statement = (
        select(
            AuditEntry,
            User.is_operator,
            _select_member_name(Membership.user_id == AuditEntry.actor_user_id).label("actor_name"),
            _select_member_name(Membership.id == AuditEntry.subject_id).label("subject_name"),
        )
        .join(User, User.id == AuditEntry.actor_user_id)
        .where(AuditEntry.institution_id == principal.institution_id)
    )
    if category:
        statement = statement.where(AuditEntry.action.in_(ACTIONS_BY_CATEGORY[category]))
    return await fetch_page(
        db_session,
        statement,
        page_request,
        sort_columns=[AuditEntry.created_at, AuditEntry.id],
        is_descending=True,
        build_item=_build_log_entry,
    )


def _select_member_name(member_filter: ColumnElement[bool]) -> Select[str]:
    return (
        select(Membership.full_name)
        .where(
            member_filter,
            Membership.institution_id == AuditEntry.institution_id,
            Membership.status != MembershipStatus.ANONYMIZED,
        )
        .limit(1)
    )


def _build_log_entry(row: AnyRow) -> AuditLogEntry:
    entry: AuditEntry = row.AuditEntry
    return AuditLogEntry(
        id=entry.id,
        action=entry.action,
        category=CATEGORIES_BY_ACTION[entry.action],
        is_by_operator=row.is_operator,
        actor_name=row.actor_name,
        subject_name=row.subject_name,
        details={to_camel(name): value for name, value in entry.details.items()},
        created_at=entry.created_at,
    )
