from datetime import datetime
from importlib.resources import files

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.catalog.models import Assessment
from pathloom.domain.catalog.schemas import AssessmentDefinition
from pathloom.domain.catalog.service import create_draft, publish_assessment

STARTER_KEYS = (
    "career_interests",
    "work_styles",
    "work_values",
    "career_readiness",
    "reasoning_skills",
)


def read_starter_definition(starter_key: str) -> AssessmentDefinition:
    data_file = files("pathloom.domain.catalog") / "starter_assessments" / f"{starter_key}.json"
    return AssessmentDefinition.model_validate_json(data_file.read_bytes())


async def load_starter_catalog(db_session: AsyncSession, current_time: datetime) -> list[str]:
    """Publish the starter assessments that were never loaded, and return their titles."""
    loaded_keys = set(await db_session.scalars(select(Assessment.starter_key)))
    titles = []
    for starter_key in STARTER_KEYS:
        if starter_key not in loaded_keys:
            definition = read_starter_definition(starter_key)
            draft = await create_draft(
                db_session, definition, current_time, starter_key=starter_key
            )
            await publish_assessment(db_session, draft.id)
            titles.append(definition.title)
    return titles
