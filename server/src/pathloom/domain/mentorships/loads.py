"""How busy each mentor is."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState
from pathloom.domain.mentor_sessions.queries import build_view_filter
from pathloom.domain.mentor_sessions.schemas import MentorSessionView
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import (
    build_active_mentor_filter,
    build_mentor_search_filter,
    require_active_mentor,
    select_mentee_count,
)
from pathloom.domain.mentorships.schemas import MentorLoad


async def list_mentor_loads(
    db_session: AsyncSession,
    principal: Principal,
    search: str,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[MentorLoad]:
    return await fetch_page(
        db_session,
        _select_loads(principal, current_time).where(build_mentor_search_filter(search)),
        page_request,
        sort_columns=[Membership.full_name, Membership.id],
        build_item=MentorLoad.model_validate,
    )


async def get_mentor_load(
    db_session: AsyncSession, principal: Principal, mentor_id: UUID, current_time: datetime
) -> MentorLoad:
    await require_active_mentor(db_session, principal, mentor_id)
    result = await db_session.execute(
        _select_loads(principal, current_time).where(Membership.id == mentor_id)
    )
    return MentorLoad.model_validate(result.one())


def _select_loads(principal: Principal, current_time: datetime) -> AnySelect:
    session_count = select(func.count()).where(MentorSession.mentor_id == Membership.id)
    is_held = MentorSession.state == MentorSessionState.DONE
    is_open_request = build_view_filter(MentorSessionView.REQUESTED, current_time)
    return (
        select(
            Membership.id,
            Membership.full_name,
            MentorProfile.headline,
            MentorProfile.mentee_limit,
            select_mentee_count(Membership.id).label("mentee_count"),
            session_count.where(is_held).label("held_session_count"),
            session_count.where(is_open_request).label("request_count"),
        )
        .outerjoin_from(Membership, MentorProfile)
        .where(build_active_mentor_filter(principal))
    )
