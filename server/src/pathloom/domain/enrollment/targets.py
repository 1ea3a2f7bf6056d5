from collections.abc import Collection
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.assignments.models import EnrollmentMode
from pathloom.domain.enrollment.schemas import (
    AssignmentCreation,
    AssignmentTargets,
    AssignmentTerms,
)
from pathloom.domain.groups.scope import (
    build_scope_filter,
    get_visible_group,
    require_visible_groups,
    select_candidate_ids,
    select_subtree_ids,
)
from pathloom.domain.memberships.models import CURRENT_STATUSES, Membership


async def resolve_targets(
    db_session: AsyncSession, principal: Principal, targets: AssignmentTargets
) -> set[UUID]:
    """Return the named candidates and those in the groups' subtrees, except the deactivated."""
    await require_visible_groups(db_session, principal, targets.group_ids)
    rows = await db_session.execute(
        select(Membership.id, Membership.status).where(
            Membership.institution_id == principal.institution_id,
            Membership.role == Role.CANDIDATE,
            build_scope_filter(principal, Membership.id),
            or_(
                match_any(Membership.id, targets.candidate_ids),
                Membership.id.in_(select_candidate_ids(select_subtree_ids(targets.group_ids))),
            ),
        )
    )
    statuses = dict(rows.all())
    if missing_ids := set(targets.candidate_ids).difference(statuses):
        raise NotFoundError(f"candidate {min(missing_ids)} does not exist")
    return {candidate_id for candidate_id, status in statuses.items() if status in CURRENT_STATUSES}


async def resolve_creation_targets(
    db_session: AsyncSession, principal: Principal, creation: AssignmentCreation
) -> set[UUID]:
    """Resolve the targets, and require the destination group to be in the caller's scope too."""
    if creation.destination_group_id:
        await get_visible_group(db_session, principal, creation.destination_group_id)
    return await resolve_targets(db_session, principal, creation)


def filter_initial_enrollees(terms: AssignmentTerms, target_ids: Collection[UUID]) -> set[UUID]:
    """Return who gets an attempt at creation. With self-registration, only the named do."""
    if terms.mode is EnrollmentMode.SELF_REGISTER:
        return set(target_ids).intersection(terms.candidate_ids)
    return set(target_ids)
