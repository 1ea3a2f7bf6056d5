import asyncio
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.candidates.grouping import add_to_groups
from pathloom.domain.candidates.service import invite_candidates
from pathloom.domain.groups.scope import get_visible_group
from pathloom.domain.groups.service import load_group_tree
from pathloom.domain.institutions.models import Institution
from pathloom.domain.institutions.service import lock_institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.rosters.parsing import RosterRow, parse_roster
from pathloom.domain.rosters.planning import RosterPlan
from pathloom.domain.rosters.schemas import RosterCandidate, RosterImport

MAX_ROSTER_BYTES = 2 * 1024 * 1024


async def import_roster(
    db_session: AsyncSession,
    principal: Principal,
    group_id: UUID,
    content: bytes,
    *,
    is_dry_run: bool,
    current_time: datetime,
) -> RosterImport:
    institution = await db_session.get_one(Institution, principal.institution_id)
    roster = await asyncio.to_thread(parse_roster, content, institution.country)
    if not is_dry_run:
        await lock_institution(db_session, institution.id)
    plan = await _create_plan(db_session, principal, group_id, roster.rows)
    if not is_dry_run:
        await _apply_plan(db_session, principal, plan, current_time)
    return RosterImport(
        column_names=roster.column_names,
        has_legacy_encoding=roster.has_legacy_encoding,
        candidates=list(plan.candidates_by_email.values()),
        errors=plan.errors,
        new_group_names=[group.name for group in plan.new_groups],
    )


async def _create_plan(
    db_session: AsyncSession, principal: Principal, group_id: UUID, rows: list[RosterRow]
) -> RosterPlan:
    emails = [row.email for row in rows if isinstance(row, RosterCandidate)]
    existing_emails = await db_session.scalars(
        select(Membership.email).where(
            Membership.institution_id == principal.institution_id,
            Membership.role == Role.CANDIDATE,
            match_any(Membership.email, emails),
        )
    )
    plan = RosterPlan(
        tree=await load_group_tree(db_session, principal.institution_id),
        target_group=await get_visible_group(db_session, principal, group_id),
        existing_emails=set(existing_emails),
        can_create_groups=principal.role is Role.ADMIN,
    )
    for row in rows:
        plan.add_row(row)
    return plan


async def _apply_plan(
    db_session: AsyncSession, principal: Principal, plan: RosterPlan, current_time: datetime
) -> None:
    db_session.add_all(plan.new_groups)
    await db_session.flush()
    contacts = list(plan.candidates_by_email.values())
    ids_by_email = await invite_candidates(db_session, principal, contacts, current_time)
    await add_to_groups(
        db_session,
        principal.institution_id,
        {
            candidate_id: plan.group_ids_by_email[email]
            for email, candidate_id in ids_by_email.items()
        },
    )
