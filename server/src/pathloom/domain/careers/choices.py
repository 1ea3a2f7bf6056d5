"""The careers that candidates save or dismiss."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.matches import (
    build_career_summary,
    select_careers,
    select_correlations,
)
from pathloom.domain.careers.models import CareerChoice, CareerChoiceKind, Occupation
from pathloom.domain.careers.occupations import require_occupation
from pathloom.domain.careers.profiles import load_latest_profile
from pathloom.domain.careers.schemas import CareerSummary, OccupationSummary, PopularCareer
from pathloom.domain.groups.scope import SELECT_SUBTREE_IDS, select_candidate_ids
from pathloom.domain.visibility.candidates import get_readable_candidate

MOST_SAVED_COUNT = 5
SAVE_COUNTS = (
    select(CareerChoice.occupation_id, func.count().label("save_count"))
    .where(
        CareerChoice.candidate_id.in_(select_candidate_ids(SELECT_SUBTREE_IDS)),
        CareerChoice.kind == CareerChoiceKind.SAVED,
    )
    .group_by(CareerChoice.occupation_id)
    .subquery()
)
SELECT_MOST_SAVED = (
    select(Occupation, SAVE_COUNTS.c.save_count)
    .join(SAVE_COUNTS, SAVE_COUNTS.c.occupation_id == Occupation.id)
    .order_by(SAVE_COUNTS.c.save_count.desc(), Occupation.title)
    .limit(MOST_SAVED_COUNT)
)


async def set_career_choice(
    db_session: AsyncSession,
    principal: Principal,
    occupation_id: UUID,
    kind: CareerChoiceKind | None,
    current_time: datetime,
) -> None:
    await require_occupation(db_session, occupation_id)
    key = {"candidate_id": principal.membership_id, "occupation_id": occupation_id}
    if kind is None:
        await db_session.execute(delete(CareerChoice).filter_by(**key))
        return
    choice = {"kind": kind, "chosen_at": current_time}
    await db_session.execute(
        insert(CareerChoice)
        .values(institution_id=principal.institution_id, **key, **choice)
        .on_conflict_do_update(index_elements=key, set_=choice)
    )


async def list_saved_careers(
    db_session: AsyncSession, principal: Principal, candidate_id: UUID, page_request: PageRequest
) -> Page[CareerSummary]:
    await get_readable_candidate(db_session, principal, candidate_id)
    profile = await load_latest_profile(db_session, candidate_id)
    return await fetch_page(
        db_session,
        select_careers(candidate_id, select_correlations(profile)).where(
            CareerChoice.kind == CareerChoiceKind.SAVED
        ),
        page_request,
        sort_columns=[CareerChoice.chosen_at, Occupation.id],
        is_descending=True,
        build_item=lambda row: build_career_summary(row, profile),
    )


async def list_most_saved_careers(db_session: AsyncSession, group_id: UUID) -> list[PopularCareer]:
    """Count the candidates of the group and of its descendants."""
    result = await db_session.execute(SELECT_MOST_SAVED, {"group_id": group_id})
    return [
        PopularCareer(
            occupation=OccupationSummary.model_validate(occupation), save_count=save_count
        )
        for occupation, save_count in result
    ]
