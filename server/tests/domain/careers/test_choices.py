import asyncio
from uuid import uuid4


async def test_concurrent_saves_list_the_career_once(chemist, set_choice, list_saved_titles):
    await asyncio.gather(set_choice(chemist.id, "saved"), set_choice(chemist.id, "saved"))

    assert await list_saved_titles() == ["Chemist"]


async def test_dismissing_removes_a_saved_career(chemist, set_choice, list_saved_titles):
    await set_choice(chemist.id, "saved")

    await set_choice(chemist.id, "dismissed")

    assert await list_saved_titles() == []


async def test_dismissed_career_moves_to_its_own_list(chemist, set_choice, list_match_titles):
    await set_choice(chemist.id, "dismissed")

    assert await list_match_titles() == []
    assert await list_match_titles(isDismissed=True) == ["Chemist"]


async def test_cleared_choice_restores_the_match(chemist, set_choice, list_match_titles):
    await set_choice(chemist.id, "dismissed")

    await set_choice(chemist.id, None)

    assert await list_match_titles() == ["Chemist"]


async def test_choice_of_another_candidate_has_no_effect(
    factory, institution, sign_in, chemist, list_match_titles
):
    client = await sign_in(await factory.create_member(institution, "candidate"))

    await client.put(f"/careers/{chemist.id}/choice", json={"choice": "dismissed"})

    assert await list_match_titles() == ["Chemist"]


async def test_unknown_occupation_cannot_be_saved(set_choice):
    assert (await set_choice(uuid4(), "saved")).status_code == 404
