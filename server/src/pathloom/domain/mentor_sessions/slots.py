"""A mentor's availability, less their accepted sessions."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import MAX_PAGE_SIZE, Page
from pathloom.core.queries import match_any
from pathloom.domain.access.principal import Principal
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState
from pathloom.domain.mentor_sessions.schemas import MentorSlot
from pathloom.domain.mentors.availability import Interval, generate_slots
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import build_active_mentor_filter


async def get_bookable_profile(
    db_session: AsyncSession, principal: Principal, mentor_id: UUID
) -> MentorProfile:
    profile = await db_session.scalar(
        select(MentorProfile)
        .join(Membership)
        .where(Membership.id == mentor_id, build_active_mentor_filter(principal))
    )
    if profile is None:
        raise NotFoundError(f"mentor {mentor_id} does not exist")
    return profile


async def load_busy_intervals(
    db_session: AsyncSession, mentor_ids: Collection[UUID], current_time: datetime
) -> defaultdict[UUID, list[Interval]]:
    rows = await db_session.execute(
        select(MentorSession.mentor_id, MentorSession.starts_at, MentorSession.ends_at).where(
            match_any(MentorSession.mentor_id, mentor_ids),
            MentorSession.state == MentorSessionState.ACCEPTED,
            MentorSession.ends_at > current_time,
        )
    )
    intervals_by_mentor_id = defaultdict(list)
    for mentor_id, starts_at, ends_at in rows:
        intervals_by_mentor_id[mentor_id].append(Interval(starts_at, ends_at))
    return intervals_by_mentor_id


async def list_slots(
    db_session: AsyncSession,
    principal: Principal,
    mentor_id: UUID,
    *,
    cursor: datetime | None,
    current_time: datetime,
) -> Page[MentorSlot]:
    """Return one page of the free slots that start after `cursor`."""
    profile = await get_bookable_profile(db_session, principal, mentor_id)
    busy_intervals = await load_busy_intervals(db_session, [mentor_id], current_time)
    slots = [
        slot
        for slot in generate_slots(profile, busy_intervals[mentor_id], current_time)
        if cursor is None or slot.starts_at > cursor
    ]
    items = [MentorSlot.model_validate(slot) for slot in slots[:MAX_PAGE_SIZE]]
    has_next_page = len(slots) > len(items)
    return Page(items=items, next_cursor=f"{items[-1].starts_at:%FT%TZ}" if has_next_page else None)
