import asyncio
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.csv_files import decode_text_file
from pathloom.core.errors import UnreadableFileError
from pathloom.domain.catalog.errors import InvalidAssessmentFileError, TooManyItemsError
from pathloom.domain.catalog.item_file import parse_item_file
from pathloom.domain.catalog.schemas import (
    MAX_ITEM_COUNT,
    AssessmentDefinition,
    DraftUpdate,
    OperatorAssessment,
)
from pathloom.domain.catalog.service import create_draft, get_assessment, update_draft

MAX_CATALOG_FILE_BYTES = 2 * 1024 * 1024


async def import_assessment(
    db_session: AsyncSession, content: bytes, current_time: datetime
) -> OperatorAssessment:
    """Create a draft from the JSON file `content`."""
    return await create_draft(db_session, _parse_assessment_file(content), current_time)


async def import_items(
    db_session: AsyncSession, assessment_id: UUID, content: bytes
) -> OperatorAssessment:
    """Append the items of the CSV file `content` to a draft."""
    draft = await get_assessment(db_session, assessment_id)
    definition = draft.definition
    definition.items += await asyncio.to_thread(parse_item_file, content, definition.scales)
    if len(definition.items) > MAX_ITEM_COUNT:
        raise TooManyItemsError(
            f"{len(definition.items)} items exceed {MAX_ITEM_COUNT}", max_item_count=MAX_ITEM_COUNT
        )
    update = DraftUpdate(revision=draft.revision, definition=definition)
    return await update_draft(db_session, assessment_id, update)


def _parse_assessment_file(content: bytes) -> AssessmentDefinition:
    try:
        # Unknown keys are refused, because a misspelled optional key would get its default.
        return AssessmentDefinition.model_validate_json(decode_text_file(content), extra="forbid")
    except UnreadableFileError as error:
        raise InvalidAssessmentFileError(str(error)) from error
    except ValidationError as error:
        first_error = error.errors()[0]
        location = " / ".join(
            str(part + 1) if isinstance(part, int) else part for part in first_error["loc"]
        )
        raise InvalidAssessmentFileError(
            f"{location or 'file'}: {first_error['msg']}",
            location=location,
            reason=first_error["msg"],
        ) from error
