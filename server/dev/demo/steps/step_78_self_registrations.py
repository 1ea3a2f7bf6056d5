"""Engineering students who have joined the self-registration assignment and have yet to pay."""

from sqlalchemy import select

from dev.demo.context import DemoContext
from pathloom.domain.assignments.models import Assignment, EnrollmentMode
from pathloom.domain.enrollment.self_registration import join_available_assignment
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.memberships.models import Membership, MembershipStatus

REGISTRATION_COUNT = 12


async def seed_data(demo: DemoContext) -> None:
    assignment_ids = await demo.db_session.scalars(
        select(Assignment.id).where(Assignment.mode == EnrollmentMode.SELF_REGISTER)
    )
    assignment_id = assignment_ids.one()
    for candidate_id in await demo.db_session.scalars(
        select(Membership.id)
        .join(GroupCandidate)
        .join(Group)
        .where(Group.name == "Engineering", Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.email)
        .limit(REGISTRATION_COUNT)
    ):
        candidate = await demo.get_member_principal(candidate_id)
        joined_at = demo.get_time(days=demo.random.uniform(-5, 0))
        await join_available_assignment(demo.db_session, candidate, assignment_id, joined_at)
