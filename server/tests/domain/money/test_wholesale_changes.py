from sqlalchemy import select

from pathloom.domain.notifications.models import Notification


async def set_wholesale_cost(seller, wholesale_cost):
    path = f"/operator/assessments/{seller.subscription.assessment_id}/prices"
    body = {"wholesaleCost": wholesale_cost, "yearlyPrice": None}
    (await seller.operator_client.put(path, json=body)).raise_for_status()


async def test_admin_is_told_once_that_the_cost_exceeds_the_price(seller, fetch_all):
    await set_wholesale_cost(seller, 2001)
    await set_wholesale_cost(seller, 2500)

    [body] = await fetch_all(select(Notification.body))
    assert "now $20.01, above your price of $20.00" in body


async def test_cost_equal_to_the_price_notifies_nobody(seller, fetch_all):
    await set_wholesale_cost(seller, 2000)

    assert await fetch_all(select(Notification.id)) == []


async def test_exchange_rate_change_notifies_the_affected_institution(
    seller, create_seller, factory, fetch_all
):
    affected = await create_seller(currency="GHS")
    assessment = await factory.create_assessment(currency="USD", wholesale_cost=500)
    await factory.create_subscription(affected.institution, assessment, retail_price=6000)

    await seller.operator_client.put(
        "/operator/currencies/GHS", json={"unitsPerUsd": "13", "bankInstructions": "Account 1"}
    )

    assert await fetch_all(select(Notification.institution_id)) == [affected.institution.id]


async def test_catalog_flags_an_outdated_price(seller):
    await set_wholesale_cost(seller, 2001)

    response = await seller.admin_client.get(f"/catalog/{seller.subscription.assessment_id}")

    assert response.json()["isPriceOutdated"] is True
