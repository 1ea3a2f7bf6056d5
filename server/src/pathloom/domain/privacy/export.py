"""A user's own data, from every institution. It holds nothing that names another person."""

from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.core.pagination import AnySelect
from pathloom.domain.access.principal import UserPrincipal
from pathloom.domain.attempts.models import Answer, Attempt, ScaleScore
from pathloom.domain.auth.models import LoginSession
from pathloom.domain.careers.models import CareerChoice, Occupation
from pathloom.domain.catalog.models import Assessment, Item
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from pathloom.domain.mentor_sessions.models import MentorSession
from pathloom.domain.mentors.models import MentorProfile
from pathloom.domain.messages.models import Message
from pathloom.domain.notifications.models import Notification
from pathloom.domain.payments.models import Payment
from pathloom.domain.plans.models import PlanStep
from pathloom.domain.privacy.schemas import PersonalData
from pathloom.domain.support.models import SupportTicket, TicketMessage
from pathloom.domain.users.models import User


async def export_personal_data_across_tenants(
    db_session: AsyncSession, principal: UserPrincipal, current_time: datetime
) -> PersonalData:
    own_ids = select(Membership.id).where(Membership.user_id == principal.user_id)
    statements = (
        _select_account_data(principal.user_id, own_ids)
        | _select_assessment_data(own_ids)
        | _select_career_data(own_ids)
    )
    sections: dict[str, list[dict[str, object]]] = {}
    for section_name, statement in statements.items():
        rows = (await db_session.execute(statement)).mappings()
        sections[section_name] = [{to_camel(key): row[key] for key in row} for row in rows]
    sections["answers"] = await _list_answers(db_session, own_ids)
    return PersonalData(exported_at=current_time, sections=sections)


def _select_account_data(user_id: UUID, own_ids: Select[UUID]) -> dict[str, AnySelect]:
    is_recipient = (Notification.user_id == user_id) | Notification.membership_id.in_(own_ids)
    return {
        "account": select(User.full_name, User.email, User.phone, User.created_at).filter_by(
            id=user_id
        ),
        "devices": select(LoginSession.device_name, LoginSession.created_at).filter_by(
            user_id=user_id
        ),
        "memberships": select(
            Institution.name,
            Membership.role,
            Membership.status,
            Membership.full_name,
            Membership.phone,
        )
        .join(Membership)
        .where(Membership.user_id == user_id),
        "groups": select(Group.name)
        .join(GroupCandidate)
        .where(GroupCandidate.candidate_id.in_(own_ids)),
        "notifications": select(
            Notification.title, Notification.body, Notification.created_at
        ).where(is_recipient),
        "supportTickets": select(
            SupportTicket.subject, TicketMessage.body, TicketMessage.created_at
        )
        .join(TicketMessage)
        .where(SupportTicket.user_id == user_id),
    }


def _select_assessment_data(own_ids: Select[UUID]) -> dict[str, AnySelect]:
    is_own_attempt = Attempt.candidate_id.in_(own_ids)
    return {
        "attempts": select(Attempt.id, Assessment.title, Attempt.state, Attempt.submitted_at)
        .join(Assessment)
        .where(is_own_attempt),
        "scores": select(ScaleScore.attempt_id, ScaleScore.scale_key, ScaleScore.score)
        .join(Attempt)
        .where(is_own_attempt),
        "payments": select(
            Payment.reference,
            Payment.amount.label("amount_in_minor_units"),
            Payment.currency,
            Payment.status,
            Payment.created_at,
        ).where(Payment.payer_id.in_(own_ids)),
    }


def _select_career_data(own_ids: Select[UUID]) -> dict[str, AnySelect]:
    sessions = select(MentorSession.starts_at, MentorSession.state, MentorSession.mentor_note)
    return {
        "careers": select(Occupation.title, CareerChoice.kind)
        .join(CareerChoice)
        .where(CareerChoice.candidate_id.in_(own_ids)),
        "planSteps": select(
            PlanStep.title, PlanStep.note, PlanStep.due_on, PlanStep.completed_at
        ).where(PlanStep.candidate_id.in_(own_ids)),
        "mentoringSessions": sessions.add_columns(MentorSession.note).where(
            MentorSession.candidate_id.in_(own_ids)
        ),
        "sessionsAsMentor": sessions.where(MentorSession.mentor_id.in_(own_ids)),
        "mentorProfiles": select(MentorProfile.__table__).where(
            MentorProfile.mentor_id.in_(own_ids)
        ),
        "sentMessages": select(Message.body, Message.sent_at).where(Message.sender_id.in_(own_ids)),
    }


async def _list_answers(db_session: AsyncSession, own_ids: Select[UUID]) -> list[dict[str, object]]:
    """Return the chosen labels only: option scores are the answer key."""
    rows = await db_session.execute(
        select(Answer, Item)
        .join(Item)
        .join(Attempt, Attempt.id == Answer.attempt_id)
        .where(Attempt.candidate_id.in_(own_ids))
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
