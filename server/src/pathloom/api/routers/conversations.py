from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from pathloom.api.dependencies import CurrentTime, DbSession, PageQuery
from pathloom.api.policies import AccessPolicy, CandidateOrMentor
from pathloom.core.pagination import Page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.connections.service import get_connection
from pathloom.domain.messages import conversations, service
from pathloom.domain.messages.schemas import (
    Conversation,
    NewMessage,
    ReadReceipt,
    ThreadMessage,
    UnreadMessages,
)
from pathloom.domain.thread_reports.schemas import NewThreadReport
from pathloom.domain.thread_reports.service import report_thread

# A read receipt is part of reading, which a suspended institution keeps.
Reader = Annotated[
    Principal, Depends(AccessPolicy((Role.CANDIDATE, Role.MENTOR), allows_suspended=True))
]

router = APIRouter(prefix="/conversations")


@router.get("")
async def list_conversations(
    db_session: DbSession,
    principal: CandidateOrMentor,
    page_request: PageQuery,
    current_time: CurrentTime,
) -> Page[Conversation]:
    return await conversations.list_conversations(db_session, principal, page_request, current_time)


@router.get("/unread")
async def count_unread_messages(
    db_session: DbSession, principal: CandidateOrMentor
) -> UnreadMessages:
    return await conversations.count_unread_messages(db_session, principal)


@router.get("/{connection_id}")
async def get_conversation(
    connection_id: UUID,
    db_session: DbSession,
    principal: CandidateOrMentor,
    current_time: CurrentTime,
) -> Conversation:
    return await conversations.get_conversation(db_session, principal, connection_id, current_time)


@router.get("/{connection_id}/messages")
async def list_conversation_messages(
    connection_id: UUID,
    db_session: DbSession,
    principal: CandidateOrMentor,
    page_request: PageQuery,
) -> Page[ThreadMessage]:
    connection = await get_connection(db_session, principal, connection_id)
    return await service.list_messages(db_session, connection, page_request)


@router.post("/{connection_id}/messages", status_code=201)
async def send_conversation_message(
    connection_id: UUID,
    body: NewMessage,
    db_session: DbSession,
    principal: CandidateOrMentor,
    current_time: CurrentTime,
) -> ThreadMessage:
    return await service.send_message(db_session, principal, connection_id, body, current_time)


@router.post("/{connection_id}/read", status_code=204)
async def mark_conversation_read(
    connection_id: UUID,
    body: ReadReceipt,
    db_session: DbSession,
    principal: Reader,
    current_time: CurrentTime,
) -> None:
    await service.mark_messages_read(
        db_session, principal, connection_id, body.position, current_time
    )


@router.post("/{connection_id}/report", status_code=204)
async def report_conversation(
    connection_id: UUID,
    body: NewThreadReport,
    db_session: DbSession,
    principal: CandidateOrMentor,
    current_time: CurrentTime,
) -> None:
    await report_thread(db_session, principal, connection_id, body.reason, current_time)
