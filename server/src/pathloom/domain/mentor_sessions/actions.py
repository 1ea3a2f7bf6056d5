"""What each participant may do with a session."""

from datetime import datetime
from enum import StrEnum

from pathloom.domain.access.roles import Role
from pathloom.domain.mentor_sessions.errors import SessionStateError
from pathloom.domain.mentor_sessions.models import MentorSession, MentorSessionState


class MentorSessionAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    RESCHEDULE = "reschedule"
    CANCEL = "cancel"
    COMPLETE = "complete"


def get_current_state(session: MentorSession, current_time: datetime) -> MentorSessionState:
    """A request counts as declined from its start time on, whether or not the job has run."""
    if session.state is MentorSessionState.REQUESTED and session.starts_at <= current_time:
        return MentorSessionState.DECLINED
    return session.state


def list_actions(
    session: MentorSession, role: Role, current_time: datetime
) -> list[MentorSessionAction]:
    has_started = session.starts_at <= current_time
    match role, get_current_state(session, current_time):
        case Role.MENTOR, MentorSessionState.REQUESTED:
            return [MentorSessionAction.ACCEPT, MentorSessionAction.DECLINE]
        case Role.MENTOR, MentorSessionState.ACCEPTED if has_started:
            return [MentorSessionAction.COMPLETE, MentorSessionAction.CANCEL]
        case Role.MENTOR, MentorSessionState.ACCEPTED:
            return [MentorSessionAction.CANCEL]
        case Role.CANDIDATE, MentorSessionState.REQUESTED | MentorSessionState.ACCEPTED if (
            not has_started
        ):
            return [MentorSessionAction.RESCHEDULE, MentorSessionAction.CANCEL]
    return []


def require_action(
    session: MentorSession, role: Role, action: MentorSessionAction, current_time: datetime
) -> None:
    if action not in list_actions(session, role, current_time):
        state = get_current_state(session, current_time)
        raise SessionStateError(f"role {role} cannot {action} {state} session {session.id} now")
