from datetime import timedelta
from itertools import count
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.roles import InstitutionStatus, Role
from pathloom.domain.assignments.models import Assignment, EnrollmentMode, Payer
from pathloom.domain.attempts.models import Attempt, AttemptState
from pathloom.domain.catalog.models import Assessment, AssessmentStatus, Item, ItemType, Scale
from pathloom.domain.groups.models import Group, GroupCandidate, GroupKind, GroupManager
from pathloom.domain.institutions.models import Institution, InstitutionType
from pathloom.domain.memberships.models import Membership, MembershipStatus
from pathloom.domain.subscriptions.models import PricingModel, Subscription
from pathloom.domain.users.models import User


class Factory:
    """Commits rows with valid defaults. Keyword arguments override columns."""

    def __init__(self, engine, clock):
        self.engine = engine
        self.clock = clock
        self.sequence = count(1)

    async def save_rows(self, *rows):
        async with AsyncSession(self.engine, expire_on_commit=False) as db_session:
            db_session.add_all(rows)
            await db_session.commit()

    async def create_row(self, model, columns):
        if hasattr(model, "created_at"):
            columns = {"created_at": self.clock.current_time} | columns
        row = model(**columns)
        await self.save_rows(row)
        return row

    async def create_institution(self, **overrides):
        number = next(self.sequence)
        defaults = {
            "name": f"Institution {number}",
            "type": InstitutionType.SCHOOL,
            "country": "GH",
            "currency": "USD",
            "time_zone": "Africa/Accra",
            "primary_color": "#1A5E9A",
            "secondary_color": "#0F766E",
            "code": f"SCHOOL{number}",
            "status": InstitutionStatus.ACTIVE,
        }
        return await self.create_row(Institution, defaults | overrides)

    async def create_user(self, **overrides):
        defaults = self.build_contact() | {"email_confirmed_at": self.clock.current_time}
        return await self.create_row(User, defaults | overrides)

    async def create_member(self, institution, role, *, user=None, groups=(), **overrides):
        """Create a membership, with a user unless `status` is invited."""
        contact = (
            {"email": user.email, "full_name": user.full_name} if user else self.build_contact()
        )
        columns = contact | {"status": MembershipStatus.ACTIVE} | overrides
        if columns["status"] != MembershipStatus.INVITED:
            user = user or await self.create_user(
                email=columns["email"], full_name=columns["full_name"]
            )
            columns["user_id"] = user.id
        tenant = {"institution_id": institution.id}
        member = await self.create_row(Membership, columns | tenant | {"role": Role(role)})
        for group in groups:
            await self.save_rows(
                GroupCandidate(group_id=group.id, candidate_id=member.id, **tenant)
                if role == Role.CANDIDATE
                else GroupManager(group_id=group.id, manager_id=member.id, **tenant)
            )
        return member

    async def create_group(self, institution, *, parent=None, **overrides):
        defaults = {
            "institution_id": institution.id,
            "name": f"Group {next(self.sequence)}",
            "kind": GroupKind.CLASS,
            "parent_id": parent.id if parent else None,
            "depth": parent.depth + 1 if parent else 1,
        }
        return await self.create_row(Group, defaults | overrides)

    async def create_assessment(self, *, items=({}, {}), **overrides):
        """Create a published assessment. Each of `items` overrides a likert5 item of "social"."""
        defaults = {
            "title": f"Assessment {next(self.sequence)}",
            "description": "Shows what you enjoy.",
            "category": "Interests",
            "duration_min": 20,
            "item_count": len(items),
            "is_timed": False,
            "has_total_score": False,
            "wholesale_cost": 500,
            "currency": "USD",
            "status": AssessmentStatus.ACTIVE,
        }
        assessment = await self.create_row(Assessment, defaults | overrides)
        item_rows = [build_item(assessment, *indexed_item) for indexed_item in enumerate(items)]
        scale_keys = dict.fromkeys(item.scale_key for item in item_rows)
        scales = [build_scale(assessment, *indexed_key) for indexed_key in enumerate(scale_keys)]
        await self.save_rows(*scales, *item_rows)
        return assessment

    async def create_subscription(self, institution, assessment=None, **overrides):
        assessment = assessment or await self.create_assessment()
        defaults = {
            "institution_id": institution.id,
            "assessment_id": assessment.id,
            "pricing_model": PricingModel.PER_TEST,
            "retail_price": 2000,
        }
        return await self.create_row(Subscription, defaults | overrides)

    async def create_assignment(self, subscription, **overrides):
        defaults = {
            "institution_id": subscription.institution_id,
            "subscription_id": subscription.id,
            "assessment_id": subscription.assessment_id,
            "opens_at": self.clock.current_time - timedelta(days=1),
            "closes_at": self.clock.current_time + timedelta(days=7),
            "payer": Payer.INSTITUTION,
            "mode": EnrollmentMode.MANUAL,
            "idempotency_key": str(uuid4()),
        }
        return await self.create_row(Assignment, defaults | overrides)

    async def create_attempt(self, assignment, candidate, **overrides):
        defaults = {
            "institution_id": assignment.institution_id,
            "assignment_id": assignment.id,
            "assessment_id": assignment.assessment_id,
            "candidate_id": candidate.id,
            "state": AttemptState.INVITED,
        }
        return await self.create_row(Attempt, defaults | overrides)

    def build_contact(self):
        number = next(self.sequence)
        return {"email": f"person{number}@example.org", "full_name": f"Person {number}"}


def build_item(assessment, position, overrides):
    defaults = {
        "text": f"Item {position + 1}",
        "type": ItemType.LIKERT5,
        "scale_key": "social",
        "is_reversed": False,
        "options": [{"label": f"Option {score}", "score": score} for score in range(1, 6)],
    }
    return Item(assessment_id=assessment.id, position=position, **defaults | overrides)


def build_scale(assessment, position, key):
    return Scale(
        assessment_id=assessment.id,
        key=key,
        position=position,
        name=key.title(),
        description=f"Description of {key}",
        min_score=1,
        max_score=5,
        recommendations={band: f"{band} {key} advice" for band in ("low", "middle", "high")},
    )
