async def list_group_names(client, candidate):
    response = await client.get(f"/candidates/{candidate.id}")
    return [group["name"] for group in response.json()["groups"]]


async def move_candidates(client, candidates, source, target):
    body = {
        "candidateIds": [str(candidate.id) for candidate in candidates],
        "sourceGroupId": source and str(source.id),
        "targetGroupId": str(target.id),
    }
    return await client.post("/candidate-moves", json=body)


async def test_move_leaves_only_the_source_subtree(
    admin_client, factory, institution, create_candidate, campus, class_group
):
    club = await factory.create_group(institution, name="Club")
    target = await factory.create_group(institution, name="Target")
    candidate = await create_candidate(groups=[class_group, club])

    await move_candidates(admin_client, [candidate], campus, target)

    assert await list_group_names(admin_client, candidate) == ["Club", "Target"]


async def test_move_without_a_source_adds_a_group(
    admin_client, create_candidate, campus, class_group
):
    candidate = await create_candidate(groups=[campus])

    await move_candidates(admin_client, [candidate, candidate], None, class_group)

    assert await list_group_names(admin_client, candidate) == ["Campus A", "Class 1"]


async def test_removal_keeps_the_membership(admin_client, create_candidate, class_group):
    candidate = await create_candidate(groups=[class_group])

    await admin_client.post(
        f"/groups/{class_group.id}/candidate-removals", json={"candidateIds": [str(candidate.id)]}
    )

    assert await list_group_names(admin_client, candidate) == []


async def test_move_with_a_foreign_candidate_changes_nothing(
    admin_client, factory, candidate, campus
):
    foreign_candidate = await factory.create_member(await factory.create_institution(), "candidate")

    response = await move_candidates(admin_client, [candidate, foreign_candidate], None, campus)

    assert response.status_code == 404
    assert await list_group_names(admin_client, candidate) == []


async def test_manager_cannot_pull_a_candidate_into_scope(manager_client, candidate, class_group):
    response = await move_candidates(manager_client, [candidate], None, class_group)

    assert response.status_code == 404


async def test_manager_cannot_move_to_a_group_outside_scope(
    manager_client, create_candidate, campus, class_group
):
    candidate = await create_candidate(groups=[class_group])

    response = await move_candidates(manager_client, [candidate], class_group, campus)

    assert response.status_code == 404


async def test_manager_sees_only_own_groups_of_a_candidate(
    manager_client, create_candidate, campus, class_group
):
    candidate = await create_candidate(groups=[campus, class_group])

    assert await list_group_names(manager_client, candidate) == ["Class 1"]
