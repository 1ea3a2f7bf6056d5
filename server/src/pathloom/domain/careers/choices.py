"""The careers that candidates save or dismiss."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, func, select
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
from pathloom.domain.visibility.candidates import get_readable_candidate

MOST_SAVED_COUNT = 5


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


async def list_most_saved_careers(
    db_session: AsyncSession, candidate_ids: Select[UUID]
) -> list[PopularCareer]:
    result = await db_session.execute(
        select(Occupation, func.count())
        .join(CareerChoice)
        .where(
            CareerChoice.candidate_id.in_(candidate_ids),
            CareerChoice.kind == CareerChoiceKind.SAVED,
        )
        .group_by(Occupation.id)
        .order_by(func.count().desc(), Occupation.title)
        .limit(MOST_SAVED_COUNT)
    )
    return [
        PopularCareer(
            occupation=OccupationSummary.model_validate(occupation), save_count=save_count
        )
        for occupation, save_count in result
    ]
