import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.institutions.models import Institution
from pathloom.domain.memberships.models import Membership
from tests.support.images import decode_image, encode_image

FORM = {
    "name": "Volta Skills",
    "type": "training",
    "country": "GH",
    "currency": "GHS",
    "timeZone": "Africa/Accra",
    "primaryColor": "#1a5e9a",
    "secondaryColor": "#0F766E",
    "idempotencyKey": "first",
}


@pytest.fixture
async def founder_client(sign_in, factory):
    return await sign_in(await factory.create_user())


@pytest.fixture
def post_institution(founder_client):
    def send_request(logo=None, **overrides):
        files = {"logo": ("logo.png", logo, "image/png")} if logo else None
        return founder_client.post("/institutions", data=FORM | overrides, files=files)

    return send_request


async def test_member_of_another_institution_can_found_one(candidate_client):
    await candidate_client.post("/institutions", data=FORM)

    memberships = (await candidate_client.get("/me/memberships")).json()["items"]
    assert {membership["role"] for membership in memberships} == {"admin", "candidate"}


async def test_founder_becomes_the_active_admin(post_institution, fetch_all):
    response = await post_institution()

    [membership] = await fetch_all(select(Membership))
    assert response.json()["membershipId"] == str(membership.id)
    assert (membership.role, membership.status) == ("admin", "active")


async def test_new_institution_is_pending(post_institution, fetch_all):
    await post_institution(status="active")

    assert await fetch_all(select(Institution.status)) == ["pending"]


async def test_individual_owner_is_also_a_mentor(post_institution, fetch_all):
    await post_institution(type="individual")

    assert sorted(await fetch_all(select(Membership.role))) == ["admin", "mentor"]


async def test_logo_is_saved_with_the_institution(post_institution, fetch_all, anonymous_client):
    await post_institution(logo=encode_image("JPEG"))

    [institution] = await fetch_all(select(Institution))
    response = await anonymous_client.get(institution.logo_url)
    assert decode_image(response.content).format == "PNG"


@pytest.mark.parametrize(
    ("logo", "error_code"),
    [(b"plain text", "invalid_image"), (bytes(1024 * 1024 + 1), "payload_too_large")],
    ids=["not an image", "over 1 MB"],
)
async def test_refused_logo_founds_nothing(post_institution, fetch_all, logo, error_code):
    response = await post_institution(logo=logo)

    assert response.json()["code"] == error_code
    assert await fetch_all(select(Institution)) == []


async def test_concurrent_retries_found_one_institution(post_institution, fetch_all):
    first, second = await asyncio.gather(*(post_institution(type="individual") for _ in range(2)))

    assert first.json() == second.json()
    assert len(await fetch_all(select(Institution))) == 1


async def test_founder_has_one_pending_institution_at_a_time(post_institution):
    await post_institution()

    response = await post_institution(idempotencyKey="second")

    assert response.json()["code"] == "awaiting_approval"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("name", "Line\nbreak"),
        ("country", "ZZ"),
        ("currency", "ABC"),
        ("timeZone", "Mars/Olympus"),
        ("primaryColor", "blue"),
        ("secondaryColor", "#FFF"),
    ],
)
async def test_invalid_field_is_named(post_institution, field_name, value):
    response = await post_institution(**{field_name: value})

    assert list(response.json()["details"]["fields"]) == [field_name]


async def test_name_without_latin_letters_gets_a_code(post_institution, fetch_all):
    await post_institution(name="李小明")

    [code] = await fetch_all(select(Institution.code))
    assert code.encode().isalnum()


async def test_operators_are_told_of_a_registration(post_institution, factory, deliver_mails):
    operator = await factory.create_user(is_operator=True)

    await post_institution()

    [message] = await deliver_mails()
    assert operator.email in message["To"]


async def test_country_option_names_its_currency_and_time_zone(founder_client):
    response = await founder_client.get("/region-options")

    assert {
        "code": "GH",
        "name": "Ghana",
        "currencyCodes": ["GHS"],
        "timeZoneIds": ["Africa/Accra"],
    } in response.json()["countries"]
