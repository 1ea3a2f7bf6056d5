from datetime import date

import pytest
from sqlalchemy import select

from pathloom.domain.catalog.models import Assessment
from pathloom.domain.payments.entitlements import calculate_next_period
from tests.support.money import get_error_code


async def post_purchase(client, subscription, seat_count):
    body = {"subscriptionId": str(subscription.id), "seatCount": seat_count}
    return await client.post("/payments", json=body | {"method": "bank_transfer"})


async def test_seats_cost_the_wholesale_price_each(seller):
    assert (await seller.start_purchase(30)).body["amount"] == 15_000


async def test_pending_purchase_adds_no_seats(seller):
    await seller.start_purchase(30)

    assert (await seller.fetch_subscription())["seatsRemaining"] == 0


async def test_confirmed_purchase_adds_seats_without_a_ledger_entry(seller):
    await seller.complete_purchase(30)

    assert (await seller.fetch_subscription())["seatsRemaining"] == 30
    assert await seller.fetch_entries() == []


async def test_free_seats_need_no_confirmation(create_seller):
    seller = await create_seller(wholesale_cost=0)

    assert (await seller.start_purchase(30)).body["status"] == "succeeded"


async def test_different_order_waits_for_the_pending_one(seller):
    await seller.start_purchase(30)

    response = await post_purchase(seller.admin_client, seller.subscription, 40)

    assert get_error_code(response) == "purchase_pending"


async def test_cancelling_a_purchase_allows_a_different_order(seller):
    payment = await seller.start_purchase(30)
    await seller.admin_client.post(f"{payment.path}/cancel")

    assert (await seller.start_purchase(40)).body["seatCount"] == 40


@pytest.mark.parametrize("seat_count", [None, 0, 100_001])
async def test_seat_count_outside_the_limits_is_refused(seller, seat_count):
    response = await post_purchase(seller.admin_client, seller.subscription, seat_count)

    assert response.status_code == 422


async def test_candidate_cannot_buy_seats(seller):
    client, _ = await seller.invite_candidate()

    assert (await post_purchase(client, seller.subscription, 1)).status_code == 403


async def test_seats_of_another_institution_cannot_be_bought(seller, admin_client):
    assert (await post_purchase(admin_client, seller.subscription, 1)).status_code == 404


async def test_deactivated_assessment_cannot_be_bought(seller, fetch_all):
    [assessment] = await fetch_all(select(Assessment))
    await seller.update_row(assessment, status="inactive")

    response = await post_purchase(seller.admin_client, seller.subscription, 1)

    assert get_error_code(response) == "assessment_not_on_sale"


@pytest.mark.parametrize(
    ("subscription_end", "local_date", "expected_end"),
    [
        (None, date(2027, 1, 10), date(2028, 1, 9)),
        (date(2027, 6, 30), date(2027, 1, 10), date(2028, 6, 30)),
        (date(2026, 6, 30), date(2027, 1, 10), date(2028, 1, 9)),
        (None, date(2028, 2, 29), date(2029, 2, 28)),
    ],
)
def test_year_starts_after_the_paid_days(subscription_end, local_date, expected_end):
    assert calculate_next_period(subscription_end, local_date)[1] == expected_end


@pytest.mark.parametrize(("day_count", "expected_status"), [(365, "active"), (366, "expired")])
async def test_year_expires_after_its_last_day(create_seller, clock, day_count, expected_status):
    seller = await create_seller(pricing_model="subscription")
    await seller.complete_purchase()

    clock.advance_time(days=day_count)

    subscription = await seller.fetch_subscription()
    assert (subscription["subscriptionEnd"], subscription["status"]) == (
        "2028-02-29",
        expected_status,
    )
