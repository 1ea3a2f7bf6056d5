"""Closed, open and scheduled assignments, under both payers and both enrollment modes."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import select

from dev.demo.accounts import load_accounts
from dev.demo.context import DemoContext
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment, EnrollmentMode, Payer
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.catalog.models import Assessment
from pathloom.domain.enrollment.cancellation import cancel_attempt
from pathloom.domain.enrollment.creation import create_assignment
from pathloom.domain.enrollment.schemas import AssignmentCreation
from pathloom.domain.groups.models import Group
from pathloom.domain.memberships.models import Membership
from pathloom.domain.subscriptions.models import Subscription

OPENING_HOUR = 8
CLOSING_HOUR = 17


class DemoAssignment(NamedTuple):
    title: str
    group_names: tuple[str, ...]
    opening_day: int
    closing_day: int
    payer: Payer = Payer.INSTITUTION
    mode: EnrollmentMode = EnrollmentMode.MANUAL
    seat_limit: int | None = None
    cancelled_count: int = 0


ASSIGNMENTS_BY_ADMIN_EMAIL = {
    "ama@northgate.example": (
        DemoAssignment("Career Interests", ("Class 1", "Engineering"), -90, -60),
        DemoAssignment("Career Interests", ("Year 12",), -25, 3, Payer.CANDIDATE),
        DemoAssignment("Work Styles", ("Campus A",), -14, 20, cancelled_count=3),
        DemoAssignment("Career Readiness", ("Year 12",), 7, 35),
        DemoAssignment(
            "Reasoning Skills",
            ("Campus A",),
            -6,
            30,
            Payer.CANDIDATE,
            EnrollmentMode.SELF_REGISTER,
            seat_limit=60,
        ),
        DemoAssignment("Reasoning Skills", ("Class 1",), -8, 12),
    ),
    "efua@akoma.example": (
        DemoAssignment("Career Interests", ("Digital Skills", "Solar Installation"), -18, 10),
    ),
}


async def seed_data(demo: DemoContext) -> None:
    for admin_email, definitions in ASSIGNMENTS_BY_ADMIN_EMAIL.items():
        admin = await demo.get_principal(admin_email)
        for index, definition in enumerate(definitions):
            creation = await _build_creation(demo, admin, definition, f"demo-{index}")
            created_at = min(creation.opens_at, demo.get_time(days=-1))
            assignment = await create_assignment(demo.db_session, admin, creation, created_at)
            await _cancel_attempts(demo, admin, assignment, definition.cancelled_count)


async def _build_creation(
    demo: DemoContext, admin: Principal, definition: DemoAssignment, idempotency_key: str
) -> AssignmentCreation:
    subscription_ids = await demo.db_session.scalars(
        select(Subscription.id)
        .join(Assessment)
        .where(
            Subscription.institution_id == admin.institution_id,
            Assessment.title == definition.title,
        )
    )
    group_ids = await demo.db_session.scalars(
        select(Group.id).where(
            Group.institution_id == admin.institution_id, Group.name.in_(definition.group_names)
        )
    )
    return AssignmentCreation(
        subscription_id=subscription_ids.one(),
        group_ids=list(group_ids),
        opens_at=_get_hour_start(demo, definition.opening_day, OPENING_HOUR),
        closes_at=_get_hour_start(demo, definition.closing_day, CLOSING_HOUR),
        payer=definition.payer,
        mode=definition.mode,
        seat_limit=definition.seat_limit,
        idempotency_key=idempotency_key,
    )


async def _cancel_attempts(
    demo: DemoContext, admin: Principal, assignment: Assignment, attempt_count: int
) -> None:
    test_emails = [account.email for account in load_accounts()]
    for attempt_id in await demo.db_session.scalars(
        select(Attempt.id)
        .join(Membership)
        .where(Attempt.assignment_id == assignment.id, Membership.email.not_in(test_emails))
        .order_by(Membership.email.desc())
        .limit(attempt_count)
    ):
        await cancel_attempt(demo.db_session, admin, attempt_id)


def _get_hour_start(demo: DemoContext, day_offset: int, hour: int) -> datetime:
    return demo.get_time(days=day_offset).replace(hour=hour, minute=0, second=0, microsecond=0)
