from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pathloom.core.clock import get_local_date
from pathloom.core.errors import NotFoundError
from pathloom.core.text_search import match_words
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.scope import select_connected_candidate_ids
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.mentors.errors import MentorFullError
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.mentors.schemas import (
    MentorAvailability,
    MentorProfileFields,
    OwnMentorProfile,
)


def build_active_mentor_filter(principal: Principal) -> ColumnElement[bool]:
    return (
        (Membership.institution_id == principal.institution_id)
        & (Membership.role == Role.MENTOR)
        & (Membership.status == MembershipStatus.ACTIVE)
    )


def build_mentor_search_filter(search: str) -> ColumnElement[bool]:
    keywords = func.array_to_string(MentorProfile.languages + MentorProfile.interest_areas, " ")
    text = func.concat_ws(" ", Membership.full_name, MentorProfile.headline, keywords)
    return match_words(text, search)


async def require_active_mentor(
    db_session: AsyncSession, principal: Principal, mentor_id: UUID
) -> None:
    found_id = await db_session.scalar(
        select(Membership.id).where(
            Membership.id == mentor_id, build_active_mentor_filter(principal)
        )
    )
    if found_id is None:
        raise NotFoundError(f"mentor {mentor_id} does not exist")


def select_mentee_count(mentor_id: UUID | InstrumentedAttribute[UUID]) -> Select[int]:
    return select_connected_candidate_ids(mentor_id).with_only_columns(func.count())


async def require_free_capacity(
    db_session: AsyncSession, profile: MentorProfile, new_mentee_count: int = 1
) -> None:
    """The caller holds the mentor's lock."""
    mentee_count = (await db_session.scalars(select_mentee_count(profile.mentor_id))).one()
    free_capacity = max(profile.mentee_limit - mentee_count, 0)
    if new_mentee_count > free_capacity:
        raise MentorFullError(
            f"mentor {profile.mentor_id} has capacity for {free_capacity} more mentees",
            free_capacity=free_capacity,
        )


async def find_own_profile(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> OwnMentorProfile | None:
    """Leave out the blocked dates that have passed, so that the next save removes them."""
    row = await db_session.get(MentorProfile, principal.membership_id)
    if row is None:
        return None
    profile = OwnMentorProfile.model_validate(row)
    local_date = get_local_date(current_time, row.time_zone)
    profile.blocked_dates = [date for date in row.blocked_dates if date >= local_date]
    return profile


async def save_profile(
    db_session: AsyncSession, principal: Principal, fields: MentorProfileFields
) -> None:
    await db_session.execute(
        insert(MentorProfile)
        .values(
            mentor_id=principal.membership_id,
            institution_id=principal.institution_id,
            time_zone=principal.time_zone,
            **fields.model_dump(),
        )
        .on_conflict_do_update(index_elements=[MentorProfile.mentor_id], set_=fields.model_dump())
    )


async def save_availability(
    db_session: AsyncSession, principal: Principal, availability: MentorAvailability
) -> None:
    """Replace the availability. Existing requests and sessions keep their times."""
    mentor_id = await db_session.scalar(
        update(MentorProfile)
        .where(MentorProfile.mentor_id == principal.membership_id)
        .values(availability.model_dump())
        .returning(MentorProfile.mentor_id)
    )
    if mentor_id is None:
        raise NotFoundError(f"mentor {principal.membership_id} has no profile")
