import pytest

from tests.domain.mentoring.support import list_items, post_assignment, put_availability, read_json


async def list_suggested_names(client):
    return [mentor["fullName"] for mentor in read_json(await client.get("/mentor-suggestions"))]


@pytest.mark.parametrize("search", ["darko", "laboratory", "twi", "investigative"])
async def test_search_covers_name_headline_language_and_interest(
    candidate_client, mentor, create_mentor, search
):
    await create_mentor(
        "Abena Owusu", headline="Architect", languages=["Ga"], interestAreas=["artistic"]
    )

    [listing] = await list_items(candidate_client, "/mentors", search=search)

    assert listing["id"] == str(mentor.id)


async def test_search_with_a_control_character_is_refused(candidate_client, admin_client):
    assert (await candidate_client.get("/mentors?search=%00")).status_code == 422
    assert (await admin_client.get("/connections?search=%00")).status_code == 422


@pytest.mark.usefixtures("accepted_session")
async def test_next_free_time_skips_accepted_sessions(second_client, mentor):
    listing = read_json(await second_client.get(f"/mentors/{mentor.id}"))

    assert listing["nextFreeAt"] == "2027-03-02T10:30:00Z"


@pytest.mark.usefixtures("mentor")
async def test_mentors_of_another_institution_are_not_listed(sign_in_to_other_tenant):
    client = await sign_in_to_other_tenant("candidate")

    assert await list_items(client, "/mentors") == []
    assert await list_suggested_names(client) == []


async def test_suggestions_rank_shared_interests_then_capacity(
    candidate_client, create_mentor, create_result
):
    await create_result(investigative=5, artistic=4, social=3)
    await create_mentor("None shared", interestAreas=["realistic"], menteeLimit=50)
    await create_mentor("One shared, limit 2", interestAreas=["social"], menteeLimit=2)
    await create_mentor("One shared, limit 9", interestAreas=["artistic"], menteeLimit=9)
    await create_mentor("Two shared", interestAreas=["social", "artistic"], menteeLimit=1)

    assert await list_suggested_names(candidate_client) == [
        "Two shared",
        "One shared, limit 9",
        "One shared, limit 2",
    ]


@pytest.mark.usefixtures("mentor")
async def test_shared_interests_come_from_the_latest_result(candidate_client, create_result, clock):
    await create_result(investigative=5, realistic=4, conventional=3)
    clock.advance_time(days=1)
    await create_result(social=5, artistic=4, enterprising=3)

    [suggestion] = read_json(await candidate_client.get("/mentor-suggestions"))

    assert suggestion["sharedInterests"] == ["social"]


@pytest.mark.usefixtures("mentor")
async def test_flat_profile_shares_no_interests(candidate_client, create_result):
    await create_result()

    [suggestion] = read_json(await candidate_client.get("/mentor-suggestions"))

    assert suggestion["sharedInterests"] == []


async def test_full_mentor_is_not_suggested(
    candidate_client, admin_client, create_mentor, second_candidate
):
    await post_assignment(
        admin_client, await create_mentor("Full", menteeLimit=1), second_candidate
    )
    await create_mentor("Free", menteeLimit=1)

    assert await list_suggested_names(candidate_client) == ["Free"]


async def test_mentor_without_weekly_hours_is_not_suggested(candidate_client, mentor_client):
    await put_availability(mentor_client, windows=[])

    assert await list_suggested_names(candidate_client) == []


@pytest.mark.usefixtures("connection_id")
async def test_own_mentor_is_paged_before_the_others(candidate_client, create_mentor):
    await create_mentor("Abena Owusu")

    first_page = read_json(await candidate_client.get("/mentors?limit=1"))
    second_page = await list_items(candidate_client, "/mentors", cursor=first_page["nextCursor"])

    names = [mentor["fullName"] for mentor in first_page["items"] + second_page]
    assert names == ["Kwame Darko", "Abena Owusu"]
