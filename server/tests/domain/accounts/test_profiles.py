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
