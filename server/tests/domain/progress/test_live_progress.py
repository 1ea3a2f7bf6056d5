from datetime import timedelta

from pathloom.domain.attempts.models import AttemptState


async def fetch_progress(client, assignment):
    return (await client.get(f"/assignments/{assignment.id}/progress")).json()


async def test_counts_group_every_state_and_omit_the_cancelled(
    admin_client, assignment, create_participant
):
    for state in AttemptState:
        await create_participant(state.title(), state=state, answered_count=2)

    progress = await fetch_progress(admin_client, assignment)

    assert progress["assignment"]["counts"] == {
        "invited": 2,
        "started": 1,
        "completed": 2,
        "expired": 1,
        "cancelled": 1,
        "total": 6,
        "answeredItems": 12,
    }


async def test_candidate_in_two_groups_counts_once_in_the_total(
    admin_client, assignment, groups, create_participant
):
    await create_participant("Ana", groups)

    progress = await fetch_progress(admin_client, assignment)

    assert [group["counts"]["total"] for group in progress["groups"]] == [1, 1]
    assert progress["assignment"]["counts"]["total"] == 1


async def test_manager_sees_only_their_scope(
    manager_client, assignment, groups, create_participant, clock
):
    answering = {"state": "started", "last_answered_at": clock.current_time}
    await create_participant("Ana", groups, **answering)
    await create_participant("Bo", groups[1:], **answering)

    progress = await fetch_progress(manager_client, assignment)

    assert progress["assignment"]["counts"]["total"] == 1
    assert [(group["name"], group["parentName"]) for group in progress["groups"]] == [
        ("Class 1", None)
    ]
    assert [person["fullName"] for person in progress["answeringNow"]] == ["Ana"]


async def test_answering_now_omits_idle_candidates(
    admin_client, assignment, create_participant, clock
):
    for full_name, idle_min in (("Ana", 4), ("Bo", 6)):
        last_answered_at = clock.current_time - timedelta(minutes=idle_min)
        await create_participant(full_name, state="started", last_answered_at=last_answered_at)

    progress = await fetch_progress(admin_client, assignment)

    assert [person["fullName"] for person in progress["answeringNow"]] == ["Ana"]


async def test_attempts_count_as_expired_before_the_expiry_job(
    admin_client, assignment, groups, create_participant, clock
):
    await create_participant("Ana", groups[:1], state="started")
    clock.current_time = assignment.closes_at

    progress = await fetch_progress(admin_client, assignment)

    assert progress["assignment"]["counts"]["expired"] == 1
    assert progress["groups"][0]["counts"]["expired"] == 1


async def test_deactivated_candidate_is_not_remindable(
    admin_client, assignment, create_participant
):
    await create_participant("Ana")
    await create_participant("Bo", status="deactivated")

    assert (await fetch_progress(admin_client, assignment))["remindableCount"] == 1


async def test_reload_follows_a_change_of_scope(
    admin_client, manager_client, assignment, groups, create_participant
):
    await create_participant("Bo", groups[1:])
    await fetch_progress(manager_client, assignment)

    await admin_client.patch(f"/groups/{groups[1].id}", json={"parentId": str(groups[0].id)})

    progress = await fetch_progress(manager_client, assignment)
    assert progress["assignment"]["counts"]["total"] == 1
