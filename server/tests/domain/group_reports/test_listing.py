async def list_groups(client, results):
    response = await client.get("/group-reports", params={"assessmentId": results.assessment.id})
    return [
        (item["groupName"], item["parentName"], item["resultCount"])
        for item in response.json()["items"]
    ]


async def test_groups_with_results_are_listed_parents_first(
    factory, institution, group, results, create_candidate, admin_client
):
    child = await factory.create_group(institution, parent=group, name="Class 1")
    unfinished_child = await factory.create_group(institution, parent=group)
    await results.create_result(await create_candidate(group, child), 3)
    await results.create_attempt(await create_candidate(unfinished_child))

    assert await list_groups(admin_client, results) == [
        ("Year 12", None, 1),
        ("Class 1", "Year 12", 1),
    ]


async def test_numbered_groups_page_in_numeric_order(
    factory, institution, results, create_candidate, admin_client
):
    for name in ("Class 10", "Class 2", "Class 1"):
        numbered_group = await factory.create_group(institution, name=name)
        await results.create_result(await create_candidate(numbered_group), 3)
    cursor = (await admin_client.get("/group-reports?limit=1")).json()["nextCursor"]

    page = (await admin_client.get("/group-reports", params={"cursor": cursor})).json()

    assert [item["groupName"] for item in page["items"]] == ["Class 2", "Class 10"]


async def test_manager_list_names_no_group_outside_their_scope(
    factory, institution, group, results, create_candidate, sign_in
):
    child = await factory.create_group(institution, parent=group, name="Class 1")
    await results.create_result(await create_candidate(child), 3)
    manager = await factory.create_member(institution, "group_manager", groups=[child])

    assert await list_groups(await sign_in(manager), results) == [("Class 1", None, 1)]


async def test_people_page_flagged_first_then_by_name(results, create_candidate, request_report):
    await results.create_result(await create_candidate(full_name="Fay"), 3)
    await results.create_result(await create_candidate(full_name="Élodie"), 3)
    await results.create_result(
        await create_candidate(full_name="Zoé"), 3, has_identical_answers=True
    )

    first_page = (await request_report("results", limit=1)).json()
    second_page = (await request_report("results", cursor=first_page["nextCursor"])).json()

    items = first_page["items"] + second_page["items"]
    assert [item["candidateName"] for item in items] == ["Zoé", "Élodie", "Fay"]


async def test_people_pages_continue_from_the_last_flagged_to_the_first_unflagged(
    results, create_candidate, request_report
):
    flags = {"Xan": True, "Yaw": True, "Zoé": True, "Ana": False, "Bo": False, "Cy": False}
    for full_name, is_flagged in flags.items():
        candidate = await create_candidate(full_name=full_name)
        await results.create_result(candidate, 3, has_identical_answers=is_flagged)

    pages = [(await request_report("results", limit=1)).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await request_report("results", limit=1, cursor=cursor)).json())

    assert [item["candidateName"] for page in pages for item in page["items"]] == list(flags)


async def test_people_list_omits_a_flagged_result_after_a_retake(
    results, create_candidate, request_report
):
    candidate = await create_candidate()
    await results.create_result(candidate, 3, has_identical_answers=True)
    retake = await results.create_result(candidate, 4)

    items = (await request_report("results")).json()["items"]

    assert [item["attemptId"] for item in items] == [str(retake.id)]


async def test_people_list_holds_only_the_latest_result(results, create_candidate, request_report):
    candidate = await create_candidate()
    await results.create_result(candidate, 1)
    retake = await results.create_result(candidate, 4)

    items = (await request_report("results")).json()["items"]

    assert [item["attemptId"] for item in items] == [str(retake.id)]
