"""The mentors that a candidate can ask for a session."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.pagination import AnyRow, AnySelect, Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.interests import Interest, find_top_interests
from pathloom.domain.careers.profiles import load_latest_profile
from pathloom.domain.connections.models import Connection, ConnectionStatus
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_directory.schemas import MentorListing
from pathloom.domain.mentor_sessions.slots import load_busy_intervals
from pathloom.domain.mentors.availability import Interval, generate_slots
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.service import (
    build_active_mentor_filter,
    build_mentor_search_filter,
    select_mentee_count,
)

SUGGESTION_COUNT = 3

IS_UNCONNECTED = Connection.status.is_distinct_from(ConnectionStatus.ACTIVE)
FREE_CAPACITY = func.greatest(
    MentorProfile.mentee_limit - select_mentee_count(Membership.id).scalar_subquery(), 0
).label("free_capacity")


async def list_mentors(
    db_session: AsyncSession,
    principal: Principal,
    search: str,
    page_request: PageRequest,
    current_time: datetime,
) -> Page[MentorListing]:
    """List the candidate's own mentors first, then the others by name."""
    top_interests = await _load_top_interests(db_session, principal)
    rows = await fetch_page(
        db_session,
        _select_mentors(principal).where(build_mentor_search_filter(search)),
        page_request,
        sort_columns=[IS_UNCONNECTED, Membership.full_name, Membership.id],
        build_item=lambda row: row,
    )
    listings = await _build_listings(db_session, rows.items, top_interests, current_time)
    return Page(items=listings, next_cursor=rows.next_cursor)


async def get_mentor(
    db_session: AsyncSession, principal: Principal, mentor_id: UUID, current_time: datetime
) -> MentorListing:
    top_interests = await _load_top_interests(db_session, principal)
    result = await db_session.execute(_select_mentors(principal).where(Membership.id == mentor_id))
    listings = await _build_listings(db_session, result.all(), top_interests, current_time)
    if not listings:
        raise NotFoundError(f"mentor {mentor_id} does not exist")
    return listings[0]


async def suggest_mentors(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> list[MentorListing]:
    """Rank the mentors who could take the candidate by shared interests, then free capacity."""
    top_interests = await _load_top_interests(db_session, principal)
    interest_area = func.unnest(MentorProfile.interest_areas).column_valued()
    shared_count = select(func.count()).where(interest_area.in_(top_interests)).scalar_subquery()
    result = await db_session.execute(
        _select_mentors(principal)
        .where(
            IS_UNCONNECTED,
            func.jsonb_array_length(MentorProfile.windows) > 0,
            FREE_CAPACITY > 0,
        )
        .order_by(shared_count.desc(), FREE_CAPACITY.desc(), Membership.full_name)
        .limit(SUGGESTION_COUNT)
    )
    return await _build_listings(db_session, result.all(), top_interests, current_time)


async def _load_top_interests(db_session: AsyncSession, principal: Principal) -> list[Interest]:
    profile = await load_latest_profile(db_session, principal.membership_id)
    return find_top_interests(profile) if profile else []


def _select_mentors(principal: Principal) -> AnySelect:
    is_own_connection = (Connection.mentor_id == Membership.id) & (
        Connection.candidate_id == principal.membership_id
    )
    return (
        select(
            Membership.full_name,
            MentorProfile,
            FREE_CAPACITY,
            Connection.id.label("connection_id"),
            Connection.status.label("connection_status"),
        )
        .join_from(Membership, MentorProfile)
        .outerjoin(Connection, is_own_connection)
        .where(
            build_active_mentor_filter(principal),
            Connection.status.is_distinct_from(ConnectionStatus.BLOCKED),
        )
    )


async def _build_listings(
    db_session: AsyncSession,
    rows: Sequence[AnyRow],
    top_interests: list[Interest],
    current_time: datetime,
) -> list[MentorListing]:
    mentor_ids = [row.MentorProfile.mentor_id for row in rows]
    busy_intervals = await load_busy_intervals(db_session, mentor_ids, current_time)
    return [
        _build_listing(
            row, top_interests, busy_intervals[row.MentorProfile.mentor_id], current_time
        )
        for row in rows
    ]


def _build_listing(
    row: AnyRow,
    top_interests: list[Interest],
    busy_intervals: list[Interval],
    current_time: datetime,
) -> MentorListing:
    profile: MentorProfile = row.MentorProfile
    next_slot = next(generate_slots(profile, busy_intervals, current_time), None)
    is_connected = row.connection_status is ConnectionStatus.ACTIVE
    return MentorListing(
        id=profile.mentor_id,
        full_name=row.full_name,
        headline=profile.headline,
        about=profile.about,
        languages=profile.languages,
        interest_areas=[Interest(area) for area in profile.interest_areas],
        shared_interests=[area for area in top_interests if area in profile.interest_areas],
        session_length_min=profile.session_length_min,
        free_capacity=row.free_capacity,
        next_free_at=next_slot.starts_at if next_slot else None,
        connection_id=row.connection_id,
        is_connected=is_connected,
        accepts_requests=is_connected or row.free_capacity > 0,
    )
