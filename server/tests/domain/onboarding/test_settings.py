import pytest

from tests.support.images import encode_image
from tests.support.money import create_currency_settings

COLORS = {"primaryColor": "#ffd600", "secondaryColor": "#777777"}


async def upload_logo(admin_client, color="navy"):
    files = {"logo": ("logo.png", encode_image(color=color))}
    response = await admin_client.put("/institution/branding", data=COLORS, files=files)
    return response.json()["logoUrl"]


async def test_new_colors_reach_candidates(admin_client, candidate_client):
    await admin_client.put("/institution/branding", data=COLORS)

    identity = (await candidate_client.get("/me")).json()
    assert identity["institution"]["primaryColor"] == "#FFD600"


async def test_color_change_keeps_the_logo(admin_client):
    logo_url = await upload_logo(admin_client)

    response = await admin_client.put("/institution/branding", data=COLORS)

    assert response.json()["logoUrl"] == logo_url


async def test_new_logo_has_a_new_url(admin_client):
    assert await upload_logo(admin_client, "red") != await upload_logo(admin_client, "blue")


async def test_removed_logo_is_no_longer_served(admin_client, anonymous_client):
    logo_url = await upload_logo(admin_client)

    await admin_client.put("/institution/branding", data=COLORS | {"removesLogo": True})

    assert (await anonymous_client.get(logo_url)).status_code == 404


async def test_change_leaves_absent_fields_alone(admin_client, institution):
    response = await admin_client.patch("/institution", json={"timeZone": "Africa/Nairobi"})

    settings = response.json()
    assert (settings["name"], settings["timeZone"]) == (institution.name, "Africa/Nairobi")


async def test_currency_changes_before_the_first_subscription(admin_client, factory):
    await create_currency_settings(factory)

    response = await admin_client.patch("/institution", json={"currency": "UGX"})

    assert response.json()["currency"] == {"code": "UGX", "exponent": 0}


async def test_currency_is_fixed_after_a_subscription(admin_client, factory, institution):
    await create_currency_settings(factory)
    await factory.create_subscription(institution)

    response = await admin_client.patch("/institution", json={"currency": "UGX"})

    assert response.json()["code"] == "currency_locked"


async def test_active_institution_cannot_take_an_unconfigured_currency(admin_client):
    response = await admin_client.patch("/institution", json={"currency": "UGX"})

    assert response.json()["code"] == "currency_not_configured"


@pytest.mark.parametrize(("status", "status_code"), [("pending", 200), ("suspended", 403)])
async def test_branding_can_change_unless_suspended(factory, sign_in, status, status_code):
    institution = await factory.create_institution(status=status)
    client = await sign_in(await factory.create_member(institution, "admin"))

    response = await client.put("/institution/branding", data=COLORS)

    assert response.status_code == status_code


async def test_public_lookup_ignores_case(anonymous_client, institution):
    response = await anonymous_client.get(f"/branding/{institution.code.lower()}")

    assert response.json()["code"] == institution.code


async def test_public_lookup_returns_only_branding(anonymous_client, institution):
    response = await anonymous_client.get(f"/branding/{institution.code}")

    assert response.json() == {
        "name": institution.name,
        "code": institution.code,
        "logoUrl": None,
        "primaryColor": institution.primary_color,
        "secondaryColor": institution.secondary_color,
        "allowsSelfRegistration": False,
    }


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_public_lookup_needs_an_active_institution(anonymous_client, factory, status):
    institution = await factory.create_institution(status=status)

    assert (await anonymous_client.get(f"/branding/{institution.code}")).status_code == 404
