import pytest
from sqlalchemy.exc import IntegrityError


async def test_attempt_must_have_the_assessment_of_its_assignment(factory, institution, candidate):
    assignment = await factory.create_assignment(await factory.create_subscription(institution))
    other_assessment = await factory.create_assessment()

    with pytest.raises(IntegrityError, match="fk_attempts_assignment_id"):
        await factory.create_attempt(assignment, candidate, assessment_id=other_assessment.id)


async def test_candidate_cannot_be_in_a_group_of_another_institution(factory, institution):
    other_group = await factory.create_group(await factory.create_institution())

    with pytest.raises(IntegrityError, match="fk_group_candidates_group_id"):
        await factory.create_member(institution, "candidate", groups=[other_group])
