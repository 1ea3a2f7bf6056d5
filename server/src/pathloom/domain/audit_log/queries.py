from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnyRow, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.audit.models import AuditEntry
from pathloom.domain.audit_log.categories import (
    ACTIONS_BY_CATEGORY,
    CATEGORIES_BY_ACTION,
    AuditCategory,
)
from pathloom.domain.audit_log.schemas import AuditLogEntry
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.groups.models import Group
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.payments.models import Payment
from pathloom.domain.subscriptions.models import Subscription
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
            _build_subject_name().label("subject_name"),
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


def _build_subject_name() -> ColumnElement[str]:
    """Name a member or a group, or the assessment of a subscription or a payment."""
    subject_id = AuditEntry.subject_id
    titles = select(Assessment.title).join(Subscription)
    name_selects = [
        _select_member_name(Membership.id == subject_id),
        select(Group.name).where(Group.id == subject_id),
        titles.where(Subscription.id == subject_id),
        titles.join(Payment, Payment.subscription_id == Subscription.id).where(
            Payment.id == subject_id
        ),
    ]
    return func.coalesce(*(statement.scalar_subquery() for statement in name_selects))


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
