import asyncio

import pytest
from sqlalchemy import select

from pathloom.core.events import MemberEvent
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.payments.models import Payment
from tests.support.money import get_error_code

ONE_SALE = [("sale", 1500, 1500), ("platform_fee", -200, 1300)]


async def test_twenty_simultaneous_confirmations_post_one_sale(seller, fetch_returns):
    payment = await seller.start_sale()

    responses = await asyncio.gather(*(payment.confirm_transfer() for _ in range(20)))

    outcomes = sorted(response.json()["outcome"] for response in responses)
    assert outcomes == ["already_recorded"] * 19 + ["confirmed"]
    assert await seller.fetch_entries() == ONE_SALE
    assert await fetch_returns() == []


async def test_app_and_operator_together_then_restore_post_one_sale(seller, fetch_all):
    payment = await seller.start_sale()

    await asyncio.gather(payment.send_receipt("succeeded"), payment.confirm_transfer())
    await payment.send_receipt("succeeded")

    assert await fetch_all(select(Payment.status)) == ["succeeded"]
    assert await seller.fetch_entries() == ONE_SALE


async def test_simultaneous_sales_keep_a_running_balance(seller):
    payments = [await seller.start_sale() for _ in range(5)]

    await asyncio.gather(*(payment.confirm_transfer() for payment in payments))

    balances = [balance for _, _, balance in await seller.fetch_entries()]
    assert balances == [1500, 1300, 2800, 2600, 4100, 3900, 5400, 5200, 6700, 6500]


async def test_confirmation_racing_a_cancellation_never_pays_a_cancelled_attempt(seller, fetch_all):
    payment = await seller.start_sale()
    cancel_path = f"/attempts/{payment.body['attemptId']}/cancel"

    _, cancellation = await asyncio.gather(
        payment.confirm_transfer(), seller.admin_client.post(cancel_path)
    )

    [state] = await fetch_all(select(Attempt.state))
    result = (cancellation.status_code, state, await seller.fetch_balance())
    assert result in {(409, "paid", 1300), (204, "cancelled", 0)}


async def test_confirmation_tells_the_waiting_payer(seller, adapters, fetch_all):
    await seller.complete_sale()

    [payer_id] = await fetch_all(select(Payment.payer_id))
    assert MemberEvent("payment.updated", (payer_id,)) in adapters.event_publisher.events


async def test_one_transaction_funds_one_payment(seller):
    first, second = await seller.start_sale(), await seller.start_sale()
    await first.confirm_transfer(externalRef="TX100")

    response = await second.confirm_transfer(externalRef="tx 100")

    assert get_error_code(response) == "transaction_already_used"


async def test_money_that_arrives_twice_is_listed_for_return(seller, fetch_returns):
    payment = await seller.complete_sale()

    await payment.confirm_transfer(externalRef="TX-SECOND")

    assert [item["returnReason"] for item in await fetch_returns()] == ["paid_twice"]
    assert await seller.fetch_entries() == ONE_SALE


@pytest.mark.parametrize("mismatch", [{"amount": 1999}, {"amount": 2001}, {"currency": "GHS"}])
async def test_inexact_money_is_listed_for_return(seller, fetch_returns, mismatch):
    payment = await seller.start_sale()

    await payment.confirm_transfer(**mismatch)

    assert [item["returnReason"] for item in await fetch_returns()] == ["wrong_amount"]
    assert await payment.fetch_status() == "pending"


async def test_money_for_an_expired_attempt_is_listed_for_return(seller, clock, fetch_returns):
    payment = await seller.start_sale()
    clock.current_time = seller.assignment.closes_at

    await payment.confirm_transfer()

    assert [item["returnReason"] for item in await fetch_returns()] == ["not_payable"]
    assert await seller.fetch_entries() == []


async def test_pending_queue_leaves_out_expired_attempts(seller, clock):
    await seller.start_sale()
    clock.current_time = seller.assignment.closes_at

    response = await seller.operator_client.get("/operator/payments", params={"status": "pending"})

    assert response.json()["items"] == []


async def test_payment_of_a_suspended_institution_is_not_confirmed(seller):
    payment = await seller.start_sale()
    await seller.update_row(seller.institution, status="suspended")

    assert get_error_code(await payment.confirm_transfer()) == "institution_suspended"


async def test_money_is_marked_returned_once(seller, fetch_returns):
    await (await seller.start_sale()).confirm_transfer(amount=100)
    [item] = await fetch_returns()
    path, body = f"/operator/returns/{item['id']}/complete", {"transferReference": "OUT1"}

    responses = await asyncio.gather(
        *(seller.operator_client.post(path, json=body) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


async def restore_only_attempt(seller, fetch_all):
    [candidate_id] = await fetch_all(select(Attempt.candidate_id))
    await seller.admin_client.post(
        f"/assignments/{seller.assignment.id}/candidates",
        json={"candidateIds": [str(candidate_id)]},
    )


async def test_attempt_restored_onto_a_seat_owes_no_wholesale(seller, fetch_all):
    payment = await seller.start_sale()
    await seller.admin_client.post(f"/attempts/{payment.body['attemptId']}/cancel")
    await seller.update_row(seller.subscription, pricing_model="bulk", seats_remaining=1)
    await restore_only_attempt(seller, fetch_all)

    await payment.confirm_transfer()

    assert await seller.fetch_entries() == [("sale", 2000, 2000), ("platform_fee", -200, 1800)]


async def test_attempt_restored_after_a_price_rise_keeps_its_split(seller, fetch_all):
    payment = await seller.start_sale()
    await seller.admin_client.post(f"/attempts/{payment.body['attemptId']}/cancel")
    await seller.operator_client.put(
        f"/operator/assessments/{seller.subscription.assessment_id}/prices",
        json={"wholesaleCost": 2500},
    )
    await seller.update_row(seller.subscription, retail_price=4000)
    await restore_only_attempt(seller, fetch_all)

    await payment.confirm_transfer()

    assert await seller.fetch_entries() == ONE_SALE


async def test_dismissed_return_leaves_the_queue(seller, fetch_returns):
    await (await seller.start_sale()).confirm_transfer(amount=100)
    [item] = await fetch_returns()

    await seller.operator_client.post(f"/operator/returns/{item['id']}/dismiss")

    assert await fetch_returns() == []


async def test_dismissed_typing_error_frees_its_transaction_id(seller, fetch_returns):
    payment = await seller.start_sale()
    await payment.confirm_transfer(externalRef="TX100", amount=200)
    [item] = await fetch_returns()
    await seller.operator_client.post(f"/operator/returns/{item['id']}/dismiss")

    await payment.confirm_transfer(externalRef="TX100", amount=2000)

    assert await payment.fetch_status() == "succeeded"


async def test_recorded_transaction_with_another_amount_is_refused(seller):
    payment = await seller.start_sale()
    await payment.confirm_transfer(amount=1500)

    response = await payment.confirm_transfer(amount=2000)

    assert get_error_code(response) == "transaction_amount_conflict"
