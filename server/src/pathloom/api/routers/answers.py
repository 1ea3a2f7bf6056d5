from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Request

from pathloom.api.dependencies import get_arrival_time, get_batchers, open_request_transaction
from pathloom.api.policies import AttemptOwner
from pathloom.domain.attempts import answers
from pathloom.domain.attempts.answers import AnswerWrite
from pathloom.domain.attempts.schemas import MAX_ANSWER_COUNT, AnswerContent, ItemAnswer

router = APIRouter()


@router.put("/attempts/{attempt_id}/answers/{item_id}", status_code=204)
async def save_answer(
    request: Request, principal: AttemptOwner, attempt_id: UUID, item_id: UUID, body: AnswerContent
) -> None:
    answer = ItemAnswer(item_id=item_id, option_indexes=body.option_indexes, revision=body.revision)
    await _save_write(request, AnswerWrite(principal, attempt_id, [answer]))


@router.put("/attempts/{attempt_id}/answers", status_code=204)
async def save_answers(
    request: Request,
    principal: AttemptOwner,
    attempt_id: UUID,
    body: Annotated[list[ItemAnswer], Body(max_length=MAX_ANSWER_COUNT)],
) -> None:
    await _save_write(request, AnswerWrite(principal, attempt_id, body))


async def _save_write(request: Request, write: AnswerWrite) -> None:
    is_saved = await get_batchers(request).answer_writes.process_item(write)
    if not is_saved:
        async with open_request_transaction(request) as db_session:
            await answers.save_answers(db_session, write, get_arrival_time(request))
