"""The platform-wide list of occupations."""

from collections.abc import Sequence
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import NotFoundError
from pathloom.core.queries import match_any
from pathloom.domain.careers.interests import find_top_interests
from pathloom.domain.careers.models import Occupation, OccupationRating
from pathloom.domain.careers.occupation_files import (
    OccupationRecord,
    read_onet_occupations,
    read_starter_occupations,
)


async def require_occupation(db_session: AsyncSession, occupation_id: UUID) -> None:
    if await db_session.get(Occupation, occupation_id) is None:
        raise NotFoundError(f"occupation {occupation_id} does not exist")


async def load_starter_occupations(db_session: AsyncSession) -> int:
    """Load the starter list unless any occupation exists. Return the number loaded."""
    if await db_session.scalar(select(Occupation.id).limit(1)):
        return 0
    return await replace_occupations(db_session, read_starter_occupations())


async def import_occupations(db_session: AsyncSession, directory: Path) -> int:
    """List the O*NET occupations of `directory` instead of the current ones. Return their number.

    Raises InvalidInputError, before any write, when a file is missing or malformed.
    """
    return await replace_occupations(db_session, read_onet_occupations(directory))


async def replace_occupations(db_session: AsyncSession, records: Sequence[OccupationRecord]) -> int:
    """Upsert `records` by code and unlist the rest, so saved careers and plans stay valid."""
    await db_session.execute(update(Occupation).values(is_listed=False))
    rows = [
        record.model_dump(exclude={"ratings"})
        | {"top_interests": find_top_interests(record.ratings), "is_listed": True}
        for record in records
    ]
    statement = insert(Occupation)
    result = await db_session.execute(
        statement.on_conflict_do_update(
            index_elements=[Occupation.code],
            set_={column_name: statement.excluded[column_name] for column_name in rows[0]},
        ).returning(Occupation.code, Occupation.id),
        rows,
    )
    ids_by_code = {row.code: row.id for row in result}

    await db_session.execute(
        delete(OccupationRating).where(
            match_any(OccupationRating.occupation_id, ids_by_code.values())
        )
    )
    await db_session.execute(
        insert(OccupationRating),
        [
            {
                "occupation_id": ids_by_code[record.code],
                "interest": interest,
                "rating": float(rating),
            }
            for record in records
            for interest, rating in record.ratings.items()
        ],
    )
    return len(records)
