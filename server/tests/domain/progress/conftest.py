import pytest


@pytest.fixture
async def assignment(factory, institution):
    return await factory.create_assignment(await factory.create_subscription(institution))


@pytest.fixture
async def groups(factory, institution):
    year = await factory.create_group(institution, name="Year 12")
    return [
        await factory.create_group(institution, name=name, parent=year)
        for name in ("Class 1", "Class 2")
    ]


@pytest.fixture
async def manager_client(factory, institution, groups, sign_in):
    """Manages Class 1 only."""
    return await sign_in(
        await factory.create_member(institution, "group_manager", groups=groups[:1])
    )


@pytest.fixture
def create_participant(factory, institution, assignment):
    async def create_member_with_attempt(full_name, groups=(), status="active", **attempt_columns):
        member = await factory.create_member(
            institution, "candidate", groups=groups, full_name=full_name, status=status
        )
        return await factory.create_attempt(assignment, member, **attempt_columns)

    return create_member_with_attempt
