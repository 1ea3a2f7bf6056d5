"""Mentors, sessions in every open state, conversations and one report."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.demo import mentoring_script as script
from dev.demo.accounts import load_accounts
from dev.demo.context import DemoContext
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.groups.models import GroupCandidate
from pathloom.domain.groups.scope import select_candidate_ids
from pathloom.domain.invitations.admission import activate_membership
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.mentor_sessions.booking import request_session
from pathloom.domain.mentor_sessions.models import MentorSessionState
from pathloom.domain.mentor_sessions.schemas import MentorSessionProposal
from pathloom.domain.mentor_sessions.service import accept_session, complete_session
from pathloom.domain.mentor_sessions.slots import list_slots
from pathloom.domain.mentors.schemas import AvailabilityWindow, MentorAvailability
from pathloom.domain.mentors.service import save_availability, save_profile
from pathloom.domain.messages.schemas import NewMessage
from pathloom.domain.messages.service import mark_messages_read, send_message
from pathloom.domain.staff.schemas import StaffContact
from pathloom.domain.staff.service import create_invited_membership
from pathloom.domain.thread_reports.service import report_thread
from pathloom.domain.users.models import User


async def seed_data(demo: DemoContext) -> None:
    candidates = await _load_candidates(demo)
    for mentor in script.INVITED_MENTORS:
        await _admit_mentor(demo, candidates[0].institution_id, mentor)
    for mentor in [script.KWAME, *script.INVITED_MENTORS]:
        await _publish_profile(demo, mentor)
    connection_ids = {}
    for session in script.SESSIONS:
        index = session.candidate_index
        connection_ids[index] = await _arrange_session(demo, candidates[index], session)
    for thread in script.THREADS:
        index = thread.candidate_index
        await _write_thread(demo, candidates[index], connection_ids[index], thread)


async def _load_candidates(demo: DemoContext) -> list[Principal]:
    elodie = await demo.get_principal("elodie@northgate.example")
    group_ids = select(GroupCandidate.group_id).filter_by(candidate_id=elodie.membership_id)
    classmate_ids = await demo.db_session.scalars(
        select(Membership.id)
        .where(
            Membership.id.in_(select_candidate_ids(group_ids)),
            Membership.status == MembershipStatus.ACTIVE,
            Membership.email.not_in([account.email for account in load_accounts()]),
        )
        .order_by(Membership.email)
    )
    sample_size = max(session.candidate_index for session in script.SESSIONS)
    sampled_ids = demo.random.sample(classmate_ids.all(), sample_size)
    return [elodie] + [await demo.get_member_principal(member_id) for member_id in sampled_ids]


async def _admit_mentor(demo: DemoContext, institution_id: UUID, mentor: script.DemoMentor) -> None:
    """The user gets no password, so nobody can sign in as them."""
    joined_at = demo.get_time(days=-90)
    contact = StaffContact(full_name=mentor.full_name, email=mentor.email)
    user = User(**contact.model_dump(), email_confirmed_at=joined_at, created_at=joined_at)
    demo.db_session.add(user)
    invitation = await create_invited_membership(
        demo.db_session, institution_id, contact, Role.MENTOR, joined_at
    )
    activate_membership(invitation, user)


async def _publish_profile(demo: DemoContext, mentor: script.DemoMentor) -> None:
    principal = await demo.get_principal(mentor.email)
    start_hour, end_hour = mentor.hours
    windows = [
        AvailabilityWindow(weekday=weekday, start_minute=start_hour * 60, end_minute=end_hour * 60)
        for weekday in mentor.weekdays
    ]
    availability = MentorAvailability(
        time_zone=principal.time_zone, windows=windows, blocked_dates=[]
    )
    await save_profile(demo.db_session, principal, mentor.profile)
    await save_availability(demo.db_session, principal, availability)


async def _arrange_session(
    demo: DemoContext, candidate: Principal, entry: script.DemoSession
) -> UUID:
    """Return the ID of the pair's connection."""
    db_session = demo.db_session
    mentor = await demo.get_principal(entry.mentor.email)
    requested_at = demo.get_time(days=min(entry.day_offset - 3, -1))
    slots = await list_slots(
        db_session,
        candidate,
        mentor.membership_id,
        cursor=demo.get_time(days=entry.day_offset),
        current_time=requested_at,
    )
    proposal = MentorSessionProposal(starts_at=slots.items[0].starts_at, note=entry.note)
    session = await request_session(
        db_session, candidate, mentor.membership_id, proposal, requested_at
    )
    if entry.state is not MentorSessionState.REQUESTED:
        await accept_session(db_session, mentor, session.id, requested_at + timedelta(hours=2))
    if entry.state is MentorSessionState.DONE:
        await complete_session(db_session, mentor, session.id, entry.mentor_note, session.ends_at)
    return session.connection_id


async def _write_thread(
    demo: DemoContext, candidate: Principal, connection_id: UUID, thread: script.DemoThread
) -> None:
    senders = [candidate, await demo.get_principal(thread.mentor.email)]
    sent_at = demo.get_time(days=thread.day_offset)
    for index, body in enumerate(thread.bodies):
        sender = senders[index % 2]
        sent_at += timedelta(minutes=demo.random.randint(2, 20))
        await mark_messages_read(demo.db_session, sender, connection_id, index, sent_at)
        message = NewMessage(body=body, idempotency_key=str(index))
        await send_message(demo.db_session, sender, connection_id, message, sent_at)
    if thread.report_reason:
        await report_thread(
            demo.db_session, candidate, connection_id, thread.report_reason, sent_at
        )
