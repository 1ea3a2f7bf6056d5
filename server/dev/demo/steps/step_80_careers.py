"""Report templates, the starter occupations, saved careers and an action plan."""

from sqlalchemy import select

from dev.demo.context import DemoContext
from pathloom.core.pagination import PageRequest
from pathloom.domain.access.principal import Principal
from pathloom.domain.access.roles import Role
from pathloom.domain.careers.choices import set_career_choice
from pathloom.domain.careers.matches import fetch_matches
from pathloom.domain.careers.models import CareerChoiceKind
from pathloom.domain.careers.occupations import load_starter_occupations
from pathloom.domain.careers.profiles import load_latest_profile
from pathloom.domain.careers.schemas import CareerMatch, CareerMatchFilter
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.plans.schemas import PlanStepCreation
from pathloom.domain.plans.service import create_plan_step, set_step_completion
from pathloom.domain.report_templates.models import ReportSection
from pathloom.domain.report_templates.schemas import ReportTemplateInput
from pathloom.domain.report_templates.service import create_template

SAVING_CANDIDATE_COUNT = 90
CONSIDERED_MATCH_COUNT = 5

TEMPLATES = (
    ReportTemplateInput(
        name="Parents’ evening",
        sections=[ReportSection.SUMMARY, ReportSection.CHART, ReportSection.RECOMMENDATIONS],
    ),
    ReportTemplateInput(
        name="Board meeting", sections=[ReportSection.BENCHMARK, ReportSection.SCALE_SCORES]
    ),
)


async def seed_data(demo: DemoContext) -> None:
    await load_starter_occupations(demo.db_session)
    admin = await demo.get_principal("ama@northgate.example")
    for template in TEMPLATES:
        await create_template(demo.db_session, admin, template)

    elodie = await demo.get_principal("elodie@northgate.example")
    await _seed_plan(demo, elodie, await _save_careers(demo, elodie))
    candidate_ids = await demo.db_session.scalars(
        select(Membership.id)
        .where(Membership.role == Role.CANDIDATE, Membership.status == MembershipStatus.ACTIVE)
        .order_by(Membership.email)
    )
    for candidate_id in demo.random.sample(candidate_ids.all(), SAVING_CANDIDATE_COUNT):
        await _save_careers(demo, await demo.get_member_principal(candidate_id))


async def _save_careers(demo: DemoContext, candidate: Principal) -> list[CareerMatch]:
    profile = await load_latest_profile(demo.db_session, candidate.membership_id)
    if profile is None:
        return []
    page = await fetch_matches(
        demo.db_session,
        candidate.membership_id,
        profile,
        CareerMatchFilter(),
        PageRequest(limit=CONSIDERED_MATCH_COUNT),
    )
    saved_matches = page.items[::2]
    for match in saved_matches:
        await set_career_choice(
            demo.db_session, candidate, match.id, CareerChoiceKind.SAVED, demo.current_time
        )
    return saved_matches


async def _seed_plan(
    demo: DemoContext, candidate: Principal, saved_matches: list[CareerMatch]
) -> None:
    created_at = demo.get_time(days=-12)
    step_inputs = [
        PlanStepCreation(title="Go through my report with my family"),
        PlanStepCreation(title="Join the science club", due_on=demo.get_time(days=-2).date()),
        *(
            PlanStepCreation(
                title="Talk to someone who does this job",
                note="Ask which subjects matter most.",
                due_on=demo.get_time(days=5).date(),
                occupation_id=match.id,
            )
            for match in saved_matches[:1]
        ),
    ]
    steps = [
        await create_plan_step(
            demo.db_session, candidate, candidate.membership_id, step_input, created_at
        )
        for step_input in step_inputs
    ]
    await set_step_completion(
        demo.db_session,
        candidate,
        steps[0].id,
        is_completed=True,
        current_time=demo.get_time(days=-9),
    )
