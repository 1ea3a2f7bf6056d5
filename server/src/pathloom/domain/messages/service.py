from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.errors import RateLimitedError
from pathloom.core.events import MemberEvent, queue_event
from pathloom.core.pagination import Page, PageRequest, fetch_page
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.connections.models import Connection
from pathloom.domain.connections.service import get_connection, lock_connection
from pathloom.domain.messages.conversations import build_unread_filter, get_conversation
from pathloom.domain.messages.errors import ConversationClosedError
from pathloom.domain.messages.models import Message
from pathloom.domain.messages.schemas import Conversation, NewMessage, ThreadMessage
from pathloom.domain.notifications.models import NotificationChannel, NotificationKind
from pathloom.domain.notifications.service import NotificationContent, notify_members

MAX_MESSAGES_PER_MINUTE = 30
NOTIFICATION_IDLE_TIME = timedelta(minutes=30)
# The app reports activity once a minute.
RECENT_ACTIVITY_WINDOW = timedelta(minutes=2)


async def list_messages(
    db_session: AsyncSession, connection: Connection, page_request: PageRequest
) -> Page[ThreadMessage]:
    """List the thread of `connection`, newest first."""
    return await fetch_page(
        db_session,
        select(Message).where(Message.connection_id == connection.id),
        page_request,
        sort_columns=[Message.position],
        is_descending=True,
        build_item=lambda row: ThreadMessage.model_validate(row.Message),
    )


async def send_message(
    db_session: AsyncSession,
    principal: Principal,
    connection_id: UUID,
    new_message: NewMessage,
    current_time: datetime,
) -> ThreadMessage:
    """Append a message. A repeated `idempotency_key` returns the stored one."""
    connection = await lock_connection(db_session, principal, connection_id)
    unique_key = {
        "connection_id": connection_id,
        "sender_id": principal.membership_id,
        "idempotency_key": new_message.idempotency_key,
    }
    if stored_message := await db_session.scalar(select(Message).filter_by(**unique_key)):
        return ThreadMessage.model_validate(stored_message)

    conversation = await get_conversation(db_session, principal, connection_id, current_time)
    if not conversation.can_send:
        raise ConversationClosedError(
            f"connection {connection_id} is not active and has no open request"
        )
    await _require_below_message_limit(db_session, principal, current_time)
    await _notify_partner(db_session, principal, conversation, current_time)
    message = Message(
        institution_id=principal.institution_id,
        position=conversation.last_message.position + 1 if conversation.last_message else 1,
        body=new_message.body,
        sent_at=current_time,
        **unique_key,
    )
    db_session.add(message)
    await db_session.flush()
    queue_event(db_session, MemberEvent("message.created", connection.participant_ids))
    return ThreadMessage.model_validate(message)


async def mark_messages_read(
    db_session: AsyncSession,
    principal: Principal,
    connection_id: UUID,
    last_position: int,
    current_time: datetime,
) -> None:
    await get_connection(db_session, principal, connection_id)
    await db_session.execute(
        update(Message)
        .where(
            Message.connection_id == connection_id,
            Message.position <= last_position,
            build_unread_filter(principal),
        )
        .values(read_at=current_time)
    )


async def _require_below_message_limit(
    db_session: AsyncSession, principal: Principal, current_time: datetime
) -> None:
    message_counts = await db_session.scalars(
        select(func.count()).where(
            Message.sender_id == principal.membership_id,
            Message.sent_at > current_time - timedelta(minutes=1),
        )
    )
    if message_counts.one() >= MAX_MESSAGES_PER_MINUTE:
        raise RateLimitedError(f"a member may send {MAX_MESSAGES_PER_MINUTE} messages a minute")


async def _notify_partner(
    db_session: AsyncSession, sender: Principal, conversation: Conversation, current_time: datetime
) -> None:
    """Notify only for the sender's first message after `NOTIFICATION_IDLE_TIME` without one."""
    has_recent_message = exists().where(
        Message.connection_id == conversation.connection_id,
        Message.sender_id == sender.membership_id,
        Message.sent_at > current_time - NOTIFICATION_IDLE_TIME,
    )
    if await db_session.scalar(select(has_recent_message)):
        return
    content = NotificationContent(
        NotificationKind.MENTORING,
        "New message",
        f"{'Your mentor' if sender.role is Role.MENTOR else 'A candidate'} sent you a message.",
        link_path=f"conversations/{conversation.connection_id}",
        channel=await _choose_channel(db_session, conversation.partner.id, current_time),
    )
    await notify_members(db_session, [conversation.partner.id], content, current_time)


async def _choose_channel(
    db_session: AsyncSession, recipient_id: UUID, current_time: datetime
) -> NotificationChannel:
    """The app raises a push notification itself, so none reaches a recipient who has closed it."""
    has_active_session = exists().where(
        LoginSession.membership_id == recipient_id,
        LoginSession.last_active_at > current_time - RECENT_ACTIVITY_WINDOW,
    )
    is_using_app = await db_session.scalar(select(has_active_session))
    return NotificationChannel.PUSH if is_using_app else NotificationChannel.EMAIL
