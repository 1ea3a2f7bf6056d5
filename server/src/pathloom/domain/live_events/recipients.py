"""Decides who receives live events when they are sent, so a revocation reaches open sockets."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.events import LiveEvent, MemberEvent, ProgressEvent, UserEvent
from pathloom.core.queries import match_any
from pathloom.domain.access.roles import Role
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.auth.principals import SELECT_LIVE_SESSIONS, load_principals_across_tenants
from pathloom.domain.groups.scope import load_managed_candidate_ids
from pathloom.domain.memberships.models import Membership

# Maps an event name and its assignment ID to the login session IDs that receive it.
Recipients = dict[tuple[str, UUID | None], set[UUID]]


async def find_recipients(
    db_session: AsyncSession, events: Collection[LiveEvent], current_time: datetime
) -> Recipients:
    member_events = [event for event in events if isinstance(event, MemberEvent)]
    progress_events = [event for event in events if isinstance(event, ProgressEvent)]
    user_events = [event for event in events if isinstance(event, UserEvent)]
    recipients: Recipients = defaultdict(set)
    for partial_recipients in (
        await _find_member_recipients(db_session, member_events, current_time),
        await _find_progress_recipients(db_session, progress_events, current_time),
        await _find_user_recipients(db_session, user_events, current_time),
    ):
        for event_key, login_session_ids in partial_recipients.items():
            recipients[event_key] |= login_session_ids
    return recipients


async def _find_user_recipients(
    db_session: AsyncSession, events: list[UserEvent], current_time: datetime
) -> Recipients:
    if not events:
        return {}
    names_by_user_id = {event.user_id: event.name for event in events}
    login_sessions = await db_session.execute(
        SELECT_LIVE_SESSIONS.where(match_any(LoginSession.user_id, names_by_user_id)),
        {"current_time": current_time},
    )
    recipients: Recipients = defaultdict(set)
    for login_session in login_sessions:
        recipients[names_by_user_id[login_session.user_id], None].add(login_session.id)
    return recipients


async def _find_member_recipients(
    db_session: AsyncSession, events: list[MemberEvent], current_time: datetime
) -> Recipients:
    if not events:
        return {}
    names_by_membership_id: dict[UUID, set[str]] = defaultdict(set)
    for event in events:
        for membership_id in event.membership_ids:
            names_by_membership_id[membership_id].add(event.name)
    is_addressed = match_any(Membership.id, names_by_membership_id)
    recipients: Recipients = defaultdict(set)
    for principal in await load_principals_across_tenants(db_session, is_addressed, current_time):
        for name in names_by_membership_id[principal.membership_id]:
            recipients[name, None].add(principal.login_session_id)
    return recipients


async def _find_progress_recipients(
    db_session: AsyncSession, events: list[ProgressEvent], current_time: datetime
) -> Recipients:
    if not events:
        return {}
    is_watcher = Membership.role.in_([Role.ADMIN, Role.GROUP_MANAGER]) & match_any(
        Membership.institution_id, {event.institution_id for event in events}
    )
    watchers = await load_principals_across_tenants(db_session, is_watcher, current_time)
    managed_ids = await load_managed_candidate_ids(
        db_session,
        manager_ids={watcher.membership_id for watcher in watchers},
        candidate_ids={event.candidate_id for event in events},
    )
    candidate_ids_by_topic: dict[tuple[UUID, str, UUID], set[UUID]] = defaultdict(set)
    for event in events:
        topic = (event.institution_id, event.name, event.assignment_id)
        candidate_ids_by_topic[topic].add(event.candidate_id)
    recipients: Recipients = defaultdict(set)
    for (institution_id, name, assignment_id), candidate_ids in candidate_ids_by_topic.items():
        for watcher in watchers:
            if watcher.institution_id == institution_id and (
                watcher.role is Role.ADMIN or candidate_ids & managed_ids[watcher.membership_id]
            ):
                recipients[name, assignment_id].add(watcher.login_session_id)
    return recipients
