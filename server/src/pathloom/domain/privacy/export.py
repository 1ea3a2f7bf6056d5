"""A user's own data, from every institution."""

from datetime import datetime

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.attempts.models import Answer, Attempt
from pathloom.domain.catalog.models import Item
from pathloom.domain.privacy.export_sections import select_export_sections, select_membership_ids
from pathloom.domain.privacy.schemas import PersonalData
from pathloom.domain.users.models import User


async def export_personal_data_across_tenants(
    db_session: AsyncSession, principal: UserPrincipal, current_time: datetime
) -> PersonalData:
    user = await db_session.get_one(User, principal.user_id)
    sections: dict[str, list[dict[str, object]]] = {}
    for section_name, statement in select_export_sections(user).items():
        rows = (await db_session.execute(statement)).mappings()
        sections[section_name] = [{to_camel(key): row[key] for key in row} for row in rows]
    sections["answers"] = await _list_answers(db_session, user)
    return PersonalData(exported_at=current_time, sections=sections)


async def _list_answers(db_session: AsyncSession, user: User) -> list[dict[str, object]]:
    """Return the chosen labels only: option scores are the answer key."""
    rows = await db_session.execute(
        select(Answer, Item)
        .join(Item)
        .join(Attempt, Attempt.id == Answer.attempt_id)
        .where(Attempt.candidate_id.in_(select_membership_ids(user)))
        .order_by(Answer.attempt_id, Item.position)
    )
    return [
        {
            "attemptId": answer.attempt_id,
            "question": item.text,
            "answer": [item.options[index]["label"] for index in answer.option_indexes],
        }
        for answer, item in rows
    ]
