import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.attempts.models import Attempt
from tests.support.money import get_error_code


async def test_simultaneous_refunds_post_one_reversal(seller):
    payment = await seller.complete_sale()

    await asyncio.gather(payment.request_refund(), payment.request_refund())

    assert (await seller.fetch_entries())[2:] == [("refund", -1300, 0)]


async def test_pending_payment_cannot_be_refunded(seller):
    payment = await seller.start_sale()

    assert get_error_code(await payment.request_refund()) == "payment_not_refundable"


@pytest.mark.parametrize(("state", "expected"), [("started", "cancelled"), ("scored", "scored")])
async def test_refund_cancels_only_an_unsubmitted_attempt(seller, fetch_all, state, expected):
    payment = await seller.complete_sale()
    [attempt] = await fetch_all(select(Attempt))
    await seller.update_row(attempt, state=state)

    await payment.request_refund()

    assert await fetch_all(select(Attempt.state)) == [expected]


async def test_refund_can_make_the_balance_negative(seller):
    payment = await seller.complete_sale()
    await seller.request_withdrawal(1000)

    await payment.request_refund()

    assert await seller.fetch_balance() == -1000


async def test_refund_takes_back_unused_seats(seller):
    payment = await seller.complete_purchase(10)

    await payment.request_refund()

    assert (await seller.fetch_subscription())["seatsRemaining"] == 0


async def test_later_seats_do_not_make_a_used_purchase_refundable(seller, clock):
    payment = await seller.complete_purchase(10)
    await seller.update_row(seller.subscription, seats_remaining=9)
    clock.advance_time(days=1)
    await seller.complete_purchase(10)

    assert get_error_code(await payment.request_refund()) == "purchase_already_used"


async def test_refunding_a_renewal_restores_the_previous_end(create_seller):
    seller = await create_seller(pricing_model="subscription")
    await seller.complete_purchase()
    await seller.invite_candidate(wholesale_owed=0)
    renewal = await seller.complete_purchase()

    await renewal.request_refund()

    assert (await seller.fetch_subscription())["subscriptionEnd"] == "2028-02-29"


async def test_year_with_an_attempt_cannot_be_refunded(create_seller):
    seller = await create_seller(pricing_model="subscription")
    payment = await seller.complete_purchase()
    await seller.invite_candidate(wholesale_owed=0)

    assert get_error_code(await payment.request_refund()) == "purchase_already_used"


async def test_year_with_a_restored_attempt_cannot_be_refunded(create_seller, factory, clock):
    seller = await create_seller(pricing_model="subscription")
    candidate = await factory.create_member(seller.institution, "candidate")
    await factory.create_attempt(seller.assignment, candidate, state="cancelled")
    clock.advance_time(days=1)
    payment = await seller.complete_purchase()
    response = await seller.admin_client.post(
        f"/assignments/{seller.assignment.id}/candidates",
        json={"candidateIds": [str(candidate.id)]},
    )
    response.raise_for_status()

    assert get_error_code(await payment.request_refund()) == "purchase_already_used"


async def test_refund_of_a_sale_is_mailed_to_the_admin(seller, deliver_mails):
    payment = await seller.complete_sale()

    await payment.request_refund()

    assert "A sale was refunded" in [mail["Subject"] for mail in await deliver_mails()]
