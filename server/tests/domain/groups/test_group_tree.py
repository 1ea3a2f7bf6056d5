import asyncio

import pytest


async def list_groups(client):
    return {group["name"]: group for group in (await client.get("/groups")).json()["items"]}


async def create_group(client, name, parent=None):
    body = {"name": name, "kind": "class", "parentId": parent and str(parent.id)}
    return await client.post("/groups", json=body)


async def move_group(client, group, parent):
    return await client.patch(f"/groups/{group.id}", json={"parentId": parent and str(parent.id)})


@pytest.fixture
def create_chain(factory, institution):
    async def create_nested_groups(*names):
        groups = []
        for name in names:
            parent = groups[-1] if groups else None
            groups.append(await factory.create_group(institution, name=name, parent=parent))
        return groups

    return create_nested_groups


async def test_child_is_one_level_below_its_parent(admin_client, create_chain):
    [campus] = await create_chain("Campus A")

    response = await create_group(admin_client, "Class 1", campus)

    assert (response.status_code, response.json()["depth"]) == (201, 2)


async def test_sixth_level_is_refused(admin_client, create_chain):
    groups = await create_chain(*"ABCDE")

    response = await create_group(admin_client, "F", groups[-1])

    assert response.json()["code"] == "group_too_deep"


async def test_sibling_name_must_differ_by_more_than_case(admin_client, create_chain):
    campus, _ = await create_chain("Campus A", "Class 1")

    response = await create_group(admin_client, "class 1", campus)

    assert response.json()["code"] == "duplicate_group_name"


async def test_rename_keeps_the_parent(admin_client, create_chain):
    campus, group = await create_chain("Campus A", "Class 1")

    await admin_client.patch(f"/groups/{group.id}", json={"name": "CLASS 1"})

    assert (await list_groups(admin_client))["CLASS 1"]["parentId"] == str(campus.id)


@pytest.mark.parametrize("parent_index", [0, 1, 2])
async def test_move_into_own_subtree_is_refused(admin_client, create_chain, parent_index):
    groups = await create_chain(*"ABC")

    response = await move_group(admin_client, groups[0], groups[parent_index])

    assert (response.status_code, response.json()["code"]) == (409, "group_cycle")


async def test_move_that_puts_a_descendant_below_level_five_is_refused(admin_client, create_chain):
    moved_groups = await create_chain(*"ABC")
    target_groups = await create_chain(*"XYZ")

    response = await move_group(admin_client, moved_groups[0], target_groups[-1])

    assert response.json()["code"] == "group_too_deep"


async def test_move_to_top_level_updates_descendant_depths(admin_client, create_chain):
    groups = await create_chain(*"ABCD")

    await move_group(admin_client, groups[2], None)

    depths = {name: group["depth"] for name, group in (await list_groups(admin_client)).items()}
    assert depths == {"A": 1, "B": 2, "C": 1, "D": 2}


async def test_empty_group_is_deleted(admin_client, create_chain):
    [group] = await create_chain("A")

    await admin_client.delete(f"/groups/{group.id}")

    assert await list_groups(admin_client) == {}


async def test_group_with_a_child_is_not_deleted(admin_client, create_chain):
    parent, _ = await create_chain("A", "B")

    response = await admin_client.delete(f"/groups/{parent.id}")

    assert response.json()["details"] == {"childCount": 1, "candidateCount": 0}


async def test_group_with_a_candidate_is_not_deleted(admin_client, factory, institution):
    group = await factory.create_group(institution)
    await factory.create_member(institution, "candidate", groups=[group], status="deactivated")

    response = await admin_client.delete(f"/groups/{group.id}")

    assert response.json()["code"] == "group_not_empty"


async def test_candidate_in_two_groups_counts_once(
    admin_client, factory, institution, create_chain
):
    campus, class_group = await create_chain("Campus A", "Class 1")
    await factory.create_member(institution, "candidate", groups=[campus, class_group])
    await factory.create_member(institution, "candidate", groups=[class_group])

    assert (await list_groups(admin_client))["Campus A"]["candidateCount"] == 2


async def test_candidate_in_sibling_groups_counts_once_in_each_ancestor(
    admin_client, factory, institution, create_chain
):
    _, year, first_class = await create_chain("Campus A", "Year 12", "Class 1")
    second_class = await factory.create_group(institution, parent=year)
    await factory.create_member(institution, "candidate", groups=[first_class, second_class])

    groups = await list_groups(admin_client)

    assert [group["candidateCount"] for group in groups.values()] == [1, 1, 1, 1]


async def test_list_sorts_numbers_in_names_by_value(admin_client, create_chain):
    await create_chain("Class 10", "Class 2", "Class 1")

    assert list(await list_groups(admin_client)) == ["Class 1", "Class 2", "Class 10"]


async def test_list_counts_candidates_without_a_group(admin_client, factory, institution):
    group = await factory.create_group(institution)
    await factory.create_member(institution, "candidate", groups=[group])
    await factory.create_member(institution, "candidate")

    body = (await admin_client.get("/groups")).json()

    assert (body["candidateCount"], body["ungroupedCount"]) == (2, 1)


async def test_manager_sees_own_subtree_as_the_top_level(
    sign_in, factory, institution, create_chain
):
    _, year, _ = await create_chain("Campus A", "Year 12", "Class 1")
    manager = await factory.create_member(institution, "group_manager", groups=[year])

    groups = await list_groups(await sign_in(manager))

    parent_ids = {name: group["parentId"] for name, group in groups.items()}
    assert parent_ids == {"Year 12": None, "Class 1": str(year.id)}


async def test_group_of_another_institution_is_not_found(admin_client, factory, create_chain):
    [own_group] = await create_chain("A")
    other_group = await factory.create_group(await factory.create_institution())

    responses = [
        await create_group(admin_client, "B", other_group),
        await move_group(admin_client, own_group, other_group),
        await move_group(admin_client, other_group, own_group),
        await admin_client.delete(f"/groups/{other_group.id}"),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_concurrent_moves_cannot_form_a_cycle(admin_client, factory, institution):
    groups = [await factory.create_group(institution) for _ in range(4)]

    responses = await asyncio.gather(
        *(move_group(admin_client, group, groups[index - 1]) for index, group in enumerate(groups))
    )

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


async def test_concurrent_move_and_creation_cannot_exceed_level_five(admin_client, create_chain):
    moved_groups = await create_chain(*"AB")
    target_groups = await create_chain(*"XYZ")

    responses = await asyncio.gather(
        move_group(admin_client, moved_groups[0], target_groups[-1]),
        create_group(admin_client, "C", moved_groups[-1]),
    )

    assert sum(response.is_success for response in responses) == 1


async def test_group_is_not_deleted_while_it_is_filled(admin_client, candidate, create_chain):
    [group] = await create_chain("A")
    move = {"candidateIds": [str(candidate.id)], "targetGroupId": str(group.id)}

    responses = await asyncio.gather(
        admin_client.post("/candidate-moves", json=move), admin_client.delete(f"/groups/{group.id}")
    )

    assert [response.status_code for response in responses] in ([204, 409], [404, 204])
