from datetime import timedelta

import pytest
from sqlalchemy import delete

from pathloom.domain.assignments.models import AssignmentGroup
from pathloom.domain.groups.models import Group

DAY_RANGES = {"closed": (-2, 0), "active": (0, 1), "scheduled": (1, 2)}


@pytest.mark.parametrize("status", DAY_RANGES)
async def test_list_filters_by_status(admin_client, factory, institution, clock, status):
    subscription = await factory.create_subscription(institution)
    assignments = {}
    for name, day_range in DAY_RANGES.items():
        opens_at, closes_at = (clock.current_time + timedelta(days=days) for days in day_range)
        assignments[name] = await factory.create_assignment(
            subscription, opens_at=opens_at, closes_at=closes_at
        )

    response = await admin_client.get("/assignments", params={"status": status})

    assert [item["id"] for item in response.json()["items"]] == [str(assignments[status].id)]


async def test_list_omits_assignments_outside_a_manager_scope(
    manager_client, groups, create_participant
):
    await create_participant("Bo", groups[1:])

    assert (await manager_client.get("/assignments")).json()["items"] == []


async def test_assignment_survives_the_deletion_of_its_group(
    admin_client, factory, institution, assignment, groups, create_participant, begin_transaction
):
    await create_participant("Ana")
    assignment.destination_group_id = groups[0].id
    target = AssignmentGroup(
        institution_id=institution.id, assignment_id=assignment.id, group_id=groups[0].id
    )
    await factory.save_rows(assignment, target)

    async with begin_transaction() as db_session:
        await db_session.execute(delete(Group).filter_by(id=groups[0].id))

    detail = (await admin_client.get(f"/assignments/{assignment.id}")).json()
    assert (detail["groupNames"], detail["counts"]["total"]) == ([], 1)
