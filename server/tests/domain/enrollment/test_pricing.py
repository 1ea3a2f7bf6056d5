from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.subscriptions.models import Subscription

pytestmark = pytest.mark.usefixtures("candidate")


@pytest.mark.parametrize(
    ("pricing_model", "payer", "expected_terms", "expected_seat_count"),
    [
        ("per_test", "institution", (None, 0, True), 4),
        ("per_test", "candidate", (2000, 500, False), 5),
        ("bulk", "institution", (None, 0, True), 4),
        ("bulk", "candidate", (2000, 0, True), 4),
        ("subscription", "institution", (None, 0, False), 5),
        ("subscription", "candidate", (2000, 0, False), 5),
    ],
)
async def test_attempt_stores_the_terms_of_its_pricing_model(
    admin_client,
    factory,
    institution,
    build_body,
    fetch_all,
    pricing_model,
    payer,
    expected_terms,
    expected_seat_count,
):
    subscription = await factory.create_subscription(
        institution,
        pricing_model=pricing_model,
        seats_remaining=5,
        subscription_end=date(2028, 1, 1),
    )

    await admin_client.post(
        "/assignments", json=build_body(subscriptionId=str(subscription.id), payer=payer)
    )

    [attempt] = await fetch_all(select(Attempt))
    assert (attempt.retail_price, attempt.wholesale_owed, attempt.holds_seat) == expected_terms
    seat_counts = await fetch_all(
        select(Subscription.seats_remaining).filter_by(id=subscription.id)
    )
    assert seat_counts == [expected_seat_count]


async def test_wholesale_owed_is_in_the_institution_currency(
    admin_client, factory, institution, build_body, fetch_all
):
    institution.currency = "GHS"
    setting = CurrencySetting(currency="GHS", units_per_usd=Decimal("3.5"), bank_instructions="Pay")
    await factory.save_rows(institution, setting)

    await admin_client.post("/assignments", json=build_body(payer="candidate"))

    assert await fetch_all(select(Attempt.wholesale_owed)) == [1750]


async def test_price_below_the_current_wholesale_cost_is_refused(
    admin_client, factory, institution, build_body
):
    subscription = await factory.create_subscription(institution, retail_price=499)

    response = await admin_client.post(
        "/assignments", json=build_body(subscriptionId=str(subscription.id), payer="candidate")
    )

    assert response.json()["code"] == "retail_price_outdated"


@pytest.mark.parametrize(
    ("payer", "expected_code"), [("institution", None), ("candidate", "assessment_withdrawn")]
)
async def test_deactivated_assessment_accepts_only_prepaid_attempts(
    admin_client, factory, institution, build_body, payer, expected_code
):
    assessment = await factory.create_assessment(status="inactive")
    subscription = await factory.create_subscription(institution, assessment, seats_remaining=1)

    response = await admin_client.post(
        "/assignments", json=build_body(subscriptionId=str(subscription.id), payer=payer)
    )

    assert response.json().get("code") == expected_code


@pytest.mark.parametrize(("utc_hour", "expected_code"), [(7, None), (8, "subscription_expired")])
async def test_subscription_expires_at_local_midnight(
    admin_client, factory, institution, build_body, clock, utc_hour, expected_code
):
    institution.time_zone = "America/Los_Angeles"
    await factory.save_rows(institution)
    subscription = await factory.create_subscription(
        institution, pricing_model="subscription", subscription_end=date(2027, 3, 1)
    )
    clock.current_time = datetime(2027, 3, 2, utc_hour, tzinfo=UTC)

    response = await admin_client.post(
        "/assignments", json=build_body(subscriptionId=str(subscription.id))
    )

    assert response.json().get("code") == expected_code


async def test_preview_reports_people_seats_and_cost(
    admin_client, factory, institution, campus, campus_candidate, build_body
):
    subscription = await factory.create_subscription(institution, seats_remaining=1)
    body = build_body(subscriptionId=str(subscription.id), groupIds=[str(campus.id)])

    preview = (await admin_client.post("/assignments/preview", json=body)).json()

    assert (preview["candidateCount"], preview["missingSeatCount"]) == (2, 1)
    assert preview["seatCost"] == 1000


async def test_preview_shows_a_manager_no_prices(manager_client, build_body):
    response = await manager_client.post("/assignments/preview", json=build_body(payer="candidate"))

    assert (response.json()["retailPrice"], response.json()["seatCost"]) == (None, None)


async def test_assignable_subscriptions_are_the_institution_own(
    manager_client, factory, subscription
):
    await factory.create_subscription(await factory.create_institution())

    response = await manager_client.get("/assignable-subscriptions")

    assert [item["id"] for item in response.json()["items"]] == [str(subscription.id)]
