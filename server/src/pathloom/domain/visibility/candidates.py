"""Whose results, careers and plan a principal may read."""

from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.connections.scope import select_connected_candidate_ids
from pathloom.domain.groups.scope import build_scope_filter
from pathloom.domain.memberships.models import Membership
from pathloom.domain.memberships.queries import build_candidate_filter


def build_readable_filter(principal: Principal) -> ColumnElement[bool]:
    """Limit `Membership` to the candidates that `principal` may read."""
    return build_candidate_filter(principal.institution_id) & _build_role_filter(principal)


async def get_readable_candidate(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID
) -> Membership:
    candidate = await db_session.scalar(
        select(Membership).where(Membership.id == candidate_id, build_readable_filter(principal))
    )
    if candidate is None:
        raise NotFoundError(f"candidate {candidate_id} does not exist")
    return candidate


async def get_scored_attempt(
    db_session: AsyncSession, principal: Principal, attempt_id: UUID
) -> Attempt:
    attempt = await db_session.scalar(
        select(Attempt)
        .join(Membership, Membership.id == Attempt.candidate_id)
        .where(
            Attempt.id == attempt_id,
            Attempt.state == AttemptState.SCORED,
            build_readable_filter(principal),
        )
    )
    if attempt is None:
        raise NotFoundError(f"scored attempt {attempt_id} does not exist")
    return attempt


def _build_role_filter(principal: Principal) -> ColumnElement[bool]:
    if principal.role is Role.CANDIDATE:
        return Membership.id == principal.membership_id
    if principal.role is Role.MENTOR:
        return Membership.id.in_(select_connected_candidate_ids(principal.membership_id))
    return build_scope_filter(principal, Membership.id)
