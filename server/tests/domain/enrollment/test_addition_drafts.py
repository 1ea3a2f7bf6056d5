import pytest

EMPTY_DRAFT = {"groupIds": [], "candidateIds": []}


@pytest.fixture
def targets(candidate):
    return {"groupIds": [], "candidateIds": [str(candidate.id)]}


@pytest.fixture
async def draft_path(admin_client, assignment, targets):
    path = f"/assignments/{assignment.id}/addition-draft"
    (await admin_client.put(path, json=targets)).raise_for_status()
    return path


async def test_dashboard_names_the_assignment_of_the_draft(admin_client, assignment, draft_path):
    [draft] = (await admin_client.get("/dashboard")).json()["drafts"]

    assert draft["assignmentId"] == str(assignment.id)


async def test_adding_the_candidates_deletes_the_draft(
    admin_client, assignment, targets, draft_path
):
    await admin_client.post(f"/assignments/{assignment.id}/candidates", json=targets)

    assert (await admin_client.get(draft_path)).json() == EMPTY_DRAFT


async def test_refused_addition_keeps_the_draft(
    admin_client, assignment, targets, draft_path, factory, subscription
):
    subscription.seats_remaining = 0
    await factory.save_rows(subscription)

    await admin_client.post(f"/assignments/{assignment.id}/candidates", json=targets)

    assert (await admin_client.get(draft_path)).json() == targets


async def test_deleted_draft_is_empty(admin_client, draft_path):
    await admin_client.delete(draft_path)

    assert (await admin_client.get(draft_path)).json() == EMPTY_DRAFT


async def test_draft_omits_a_deleted_group(admin_client, draft_path, factory, institution):
    group = await factory.create_group(institution)
    await admin_client.put(draft_path, json={"groupIds": [str(group.id)]})

    await admin_client.delete(f"/groups/{group.id}")

    assert (await admin_client.get(draft_path)).json() == EMPTY_DRAFT
