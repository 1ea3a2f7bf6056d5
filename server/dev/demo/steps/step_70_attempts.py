"""Takes the assigned tests, leaving attempts in every state."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select

from dev.demo.accounts import load_accounts
from dev.demo.answers import draw_answers, draw_levels
from dev.demo.context import DemoContext
from pathloom.domain.access.principal import Principal
from pathloom.domain.assignments.models import Assignment
from pathloom.domain.attempts.answers import AnswerWrite, save_to_locked_attempt
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.attempts.results import score_attempts
from pathloom.domain.attempts.rules import AttemptStep, get_next_step
from pathloom.domain.attempts.schemas import ItemAnswer
from pathloom.domain.attempts.service import expire_attempts_across_tenants
from pathloom.domain.attempts.submissions import accept_late_submission, submit_attempt
from pathloom.domain.catalog.models import Assessment, Item
from pathloom.domain.groups.models import Group, GroupCandidate
from pathloom.domain.memberships.models import Membership, MembershipStatus

ELODIE_EMAIL = "elodie@northgate.example"
ELODIE_LEVELS = {
    "realistic": 0.3,
    "investigative": 0.9,
    "artistic": 0.77,
    "social": 0.64,
    "enterprising": 0.36,
    "conventional": 0.22,
}
# The share of the items that a test login has answered. Their other attempts stay untouched.
TEST_LOGIN_PROGRESS = {
    (ELODIE_EMAIL, "Career Interests"): 1.0,
    (ELODIE_EMAIL, "Work Styles"): 0.4,
    ("kojo@akoma.example", "Career Interests"): 1.0,
}
TEST_LOGIN_EMAILS = {account.email for account in load_accounts()}
LATE_SUBMISSION_COUNT = 4
ACCEPTED_SUBMISSION_COUNT = 1
ANSWERING_TIME = timedelta(minutes=14)


@dataclass(frozen=True)
class AttemptPlan:
    attempt: Attempt
    principal: Principal
    is_test_login: bool
    answers: list[ItemAnswer]
    answered_at: datetime


async def seed_data(demo: DemoContext) -> None:
    rows = await demo.db_session.execute(
        select(Assignment, Assessment)
        .join(Assessment)
        .where(Assignment.opens_at < demo.current_time)
        .order_by(Assignment.opens_at, Assessment.title)
    )
    for assignment, assessment in rows.all():
        plans = await _plan_attempts(demo, assignment, assessment)
        await _answer_items(demo, plans)
        finished_plans = [plan for plan in plans if len(plan.answers) == assessment.item_count]
        await _submit_attempts(demo, assignment, assessment, finished_plans)
    await expire_attempts_across_tenants(demo.db_session, demo.current_time)


async def _plan_attempts(
    demo: DemoContext, assignment: Assignment, assessment: Assessment
) -> list[AttemptPlan]:
    items = list(
        await demo.db_session.scalars(
            select(Item).where(Item.assessment_id == assessment.id).order_by(Item.position)
        )
    )
    group_name = (
        select(func.coalesce(func.min(Group.name), ""))
        .join(GroupCandidate)
        .where(GroupCandidate.candidate_id == Membership.id)
        .scalar_subquery()
    )
    rows = await demo.db_session.execute(
        select(Attempt, Membership.email, group_name)
        .join(Membership)
        .where(Attempt.assignment_id == assignment.id, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.email)
        .execution_options(populate_existing=True)
    )
    latest_time = min(demo.current_time, assignment.closes_at)
    plans = []
    for attempt, email, cohort in rows.all():
        earliest_time = max(assignment.opens_at, attempt.paid_at or attempt.created_at)
        progress = _draw_progress(demo, email, assessment)
        if not progress or get_next_step(attempt, assignment, earliest_time) != AttemptStep.START:
            continue
        answered_at = earliest_time + (latest_time - earliest_time) * demo.random.uniform(
            0.05, 0.99
        )
        levels = draw_levels(demo.random, items, cohort=cohort)
        if email == ELODIE_EMAIL:
            levels = {**levels, **ELODIE_LEVELS}
        answered_items = items[: round(len(items) * progress)]
        answers = draw_answers(demo.random, answered_items, levels, answered_at)
        principal = await demo.get_member_principal(attempt.candidate_id)
        plans.append(
            AttemptPlan(attempt, principal, email in TEST_LOGIN_EMAILS, answers, answered_at)
        )
    return plans


def _draw_progress(demo: DemoContext, email: str, assessment: Assessment) -> float:
    if email in TEST_LOGIN_EMAILS:
        return TEST_LOGIN_PROGRESS.get((email, assessment.title), 0.0)
    return demo.random.choices([1.0, demo.random.uniform(0, 0.9), 0.0], weights=[82, 10, 8])[0]


async def _answer_items(demo: DemoContext, plans: Sequence[AttemptPlan]) -> None:
    for plan in plans:
        plan.attempt.state = AttemptState.STARTED
        plan.attempt.started_at = plan.answered_at - ANSWERING_TIME
    await demo.db_session.flush()
    for plan in plans:
        write = AnswerWrite(plan.principal, plan.attempt.id, plan.answers)
        await save_to_locked_attempt(demo.db_session, write, plan.answered_at)


async def _submit_attempts(
    demo: DemoContext, assignment: Assignment, assessment: Assessment, plans: Sequence[AttemptPlan]
) -> None:
    for plan in plans:
        if plan.is_test_login:
            await submit_attempt(
                demo.db_session, plan.principal, plan.attempt.id, [], plan.answered_at
            )
    other_plans = [plan for plan in plans if not plan.is_test_login]
    if assignment.closes_at < demo.current_time:
        await _submit_late(demo, assignment, other_plans[:LATE_SUBMISSION_COUNT])
        other_plans = other_plans[LATE_SUBMISSION_COUNT:]
    if other_plans:
        await _score_in_bulk(demo, assessment, other_plans)


async def _submit_late(
    demo: DemoContext, assignment: Assignment, plans: Sequence[AttemptPlan]
) -> None:
    for plan in plans:
        arrived_at = assignment.closes_at + timedelta(minutes=demo.random.uniform(5, 180))
        await submit_attempt(demo.db_session, plan.principal, plan.attempt.id, [], arrived_at)
    admin = await demo.get_principal("ama@northgate.example")
    accepted_at = assignment.closes_at + timedelta(days=1)
    for plan in plans[:ACCEPTED_SUBMISSION_COUNT]:
        await accept_late_submission(demo.db_session, admin, plan.attempt.id, accepted_at)


async def _score_in_bulk(
    demo: DemoContext, assessment: Assessment, plans: Sequence[AttemptPlan]
) -> None:
    """Much faster than one submission per plan."""
    for plan in plans:
        plan.attempt.submitted_at = plan.answered_at
    selections = {
        plan.attempt.id: {answer.item_id: answer.option_indexes for answer in plan.answers}
        for plan in plans
    }
    attempts = [plan.attempt for plan in plans]
    scored_at = max(plan.answered_at for plan in plans)
    await score_attempts(demo.db_session, assessment, attempts, selections, scored_at)
