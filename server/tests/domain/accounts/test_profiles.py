from sqlalchemy import select

from pathloom.domain.memberships.models import Membership
from tests.support.accounts import get_error


async def test_phone_is_read_in_the_country_of_the_institution(candidate_client):
    response = await candidate_client.put("/me", json={"fullName": "Zoé", "phone": "024 412 3456"})

    assert response.json()["user"]["phone"] == "+233244123456"


async def test_new_name_reaches_only_the_memberships_of_the_user(
    candidate_client, admin, fetch_all
):
    await candidate_client.put("/me", json={"fullName": "Ọlá Ŵyn", "phone": None})

    assert set(await fetch_all(select(Membership.full_name))) == {"Ọlá Ŵyn", admin.full_name}


async def test_invalid_phone_is_refused(candidate_client):
    response = await candidate_client.put("/me", json={"fullName": "Zoé", "phone": "12"})

    assert get_error(response) == (422, "invalid_phone")


async def test_profile_shows_the_phone_from_the_roster(factory, institution, sign_in):
    member = await factory.create_member(institution, "candidate", phone="+233244123456")

    response = await (await sign_in(member)).get("/me")

    assert response.json()["user"]["phone"] == "+233244123456"


async def test_name_change_keeps_the_phone_of_another_institution(factory, sign_in, fetch_all):
    user = await factory.create_user()
    member, other_member = [
        await factory.create_member(
            await factory.create_institution(), "candidate", user=user, phone=phone
        )
        for phone in (None, "+233244123456")
    ]

    await (await sign_in(member)).put("/me", json={"fullName": "Zoé", "phone": None})

    phones = await fetch_all(select(Membership.phone).where(Membership.id == other_member.id))
    assert phones == ["+233244123456"]
