"""One statement per section of the export. None selects a credential or another person's name."""

from uuid import UUID

from sqlalchemy import Select, func, select

from pathloom.core.pagination import AnySelect
from pathloom.core.queries import match_selected
from pathloom.domain.assignments.models import AssignmentDraft
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.audit.models import AuditEntry
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.careers.models import CareerChoice, Occupation
from pathloom.domain.catalog.models import Assessment, Scale
from pathloom.domain.connections.models import Connection
from pathloom.domain.groups.models import Group, GroupCandidate, GroupManager
from pathloom.domain.institutions.models import Institution
from pathloom.domain.invitations.queries import IS_OPEN_INVITATION
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_sessions.models import MentorSession
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.messages.models import Message
from pathloom.domain.notifications.models import Notification
from pathloom.domain.payments.models import Payment
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.support.models import SupportTicket, TicketMessage
from pathloom.domain.thread_reports.models import ThreadReport
from pathloom.domain.users.models import User


def select_membership_ids(user: User) -> Select[UUID]:
    return select(Membership.id).where(Membership.user_id == user.id)


def select_export_sections(user: User) -> dict[str, AnySelect]:
    own_ids = select_membership_ids(user)
    return (
        _select_account_sections(user, own_ids)
        | _select_membership_sections(user, own_ids)
        | _select_assessment_sections(own_ids)
        | _select_career_sections(own_ids)
        | _select_mentoring_sections(own_ids)
        | _select_support_sections(user)
    )


def _select_account_sections(user: User, own_ids: Select[UUID]) -> dict[str, AnySelect]:
    is_recipient = (Notification.user_id == user.id) | match_selected(
        Notification.membership_id, own_ids
    )
    return {
        "account": select(
            User.full_name, User.email, User.phone, User.created_at, User.deletion_requested_at
        ).filter_by(id=user.id),
        "devices": select(
            LoginSession.device_name, LoginSession.created_at, LoginSession.last_active_at
        ).filter_by(user_id=user.id),
        "notifications": select(
            Notification.title, Notification.body, Notification.created_at
        ).where(is_recipient),
        "auditedActions": select(AuditEntry.action, AuditEntry.created_at).filter_by(
            actor_user_id=user.id
        ),
    }


def _select_membership_sections(user: User, own_ids: Select[UUID]) -> dict[str, AnySelect]:
    is_invited = (Membership.email == user.email) & IS_OPEN_INVITATION
    return {
        "memberships": select(
            Institution.name,
            Membership.role,
            Membership.status,
            Membership.full_name,
            Membership.phone,
        )
        .join(Membership)
        .where((Membership.user_id == user.id) | is_invited),
        "groups": select(Group.name)
        .join(GroupCandidate)
        .where(GroupCandidate.candidate_id.in_(own_ids)),
        "managedGroups": select(Group.name)
        .join(GroupManager)
        .where(GroupManager.manager_id.in_(own_ids)),
    }


def _select_assessment_sections(own_ids: Select[UUID]) -> dict[str, AnySelect]:
    is_own_attempt = Attempt.candidate_id.in_(own_ids)
    return {
        "attempts": select(
            Attempt.id,
            Assessment.title,
            Attempt.state,
            Attempt.extra_time_min,
            Attempt.started_at,
            Attempt.submitted_at,
        )
        .join(Assessment, Assessment.id == Attempt.assessment_id)
        .where(is_own_attempt),
        "scores": select(
            Attempt.id.label("attempt_id"),
            Scale.key.label("scale_key"),
            Attempt.scale_scores[Scale.position].label("score"),
        )
        .join_from(Attempt, Scale, Scale.assessment_id == Attempt.assessment_id)
        .where(is_own_attempt, Attempt.state == AttemptState.SCORED),
        "assignmentDrafts": select(Assessment.title, AssignmentDraft.saved_at)
        .join_from(AssignmentDraft, Assessment)
        .where(AssignmentDraft.author_id.in_(own_ids)),
        "payments": select(
            Payment.reference,
            Payment.amount.label("amount_in_minor_units"),
            Payment.currency,
            Payment.method,
            Payment.status,
            Payment.created_at,
        ).where(Payment.payer_id.in_(own_ids)),
    }


def _select_career_sections(own_ids: Select[UUID]) -> dict[str, AnySelect]:
    return {
        "careers": select(Occupation.title, CareerChoice.kind)
        .join(CareerChoice)
        .where(CareerChoice.candidate_id.in_(own_ids)),
        "planSteps": select(
            PlanStep.title, PlanStep.note, PlanStep.due_on, PlanStep.completed_at
        ).where(PlanStep.candidate_id.in_(own_ids) | PlanStep.author_id.in_(own_ids)),
    }


def _select_mentoring_sections(own_ids: Select[UUID]) -> dict[str, AnySelect]:
    sessions = select(MentorSession.starts_at, MentorSession.state, MentorSession.mentor_note)
    return {
        "mentoringConnections": select(Connection.status, Connection.status_changed_at).where(
            Connection.candidate_id.in_(own_ids) | Connection.mentor_id.in_(own_ids)
        ),
        "mentoringSessions": sessions.add_columns(MentorSession.note).where(
            MentorSession.candidate_id.in_(own_ids)
        ),
        "sessionsAsMentor": sessions.where(MentorSession.mentor_id.in_(own_ids)),
        "mentorProfiles": select(MentorProfile.__table__).where(
            MentorProfile.mentor_id.in_(own_ids)
        ),
        "sentMessages": select(Message.body, Message.sent_at).where(Message.sender_id.in_(own_ids)),
        "filedReports": select(
            ThreadReport.reason, ThreadReport.status, ThreadReport.created_at
        ).where(ThreadReport.reporter_id.in_(own_ids)),
    }


def _select_support_sections(user: User) -> dict[str, AnySelect]:
    screenshot = func.encode(SupportTicket.screenshot_jpeg, "base64")
    return {
        "supportTickets": select(
            SupportTicket.id,
            SupportTicket.subject,
            SupportTicket.status,
            screenshot.label("screenshot_jpeg_base64"),
        ).where(SupportTicket.user_id == user.id),
        "supportMessages": select(
            TicketMessage.ticket_id,
            TicketMessage.is_from_operator,
            TicketMessage.body,
            TicketMessage.created_at,
        )
        .join(SupportTicket)
        .where(SupportTicket.user_id == user.id),
    }
