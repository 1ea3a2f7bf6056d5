import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from pathloom.adapters.payment_verifier import ReferencePaymentVerifier
from pathloom.core.payment_verification import PaymentClaim
from pathloom.domain.attempts.models import Attempt
from pathloom.domain.catalog.models import Assessment
from tests.support.money import get_error_code


async def post_payment(client, attempt_id, **overrides):
    body = {"attemptId": str(attempt_id), "method": "mobile_money"}
    return await client.post("/payments", json=body | overrides)


async def test_amount_comes_from_the_attempt_not_the_request(seller):
    client, attempt = await seller.invite_candidate(retail_price=1750)

    payment = (await post_payment(client, attempt.id, amount=1, status="succeeded")).json()

    assert (payment["amount"], payment["status"]) == (1750, "pending")


async def test_verified_receipt_posts_the_sale_and_the_fee(seller):
    payment = await seller.start_sale()

    await payment.send_receipt("succeeded")

    assert await seller.fetch_entries() == [("sale", 1500, 1500), ("platform_fee", -200, 1300)]


async def test_verified_receipt_marks_the_attempt_paid(seller, fetch_all):
    payment = await seller.start_sale()

    await payment.send_receipt("succeeded")

    assert await fetch_all(select(Attempt.state)) == ["paid"]


async def test_verified_receipt_records_the_store_method(seller):
    payment = await seller.start_sale()

    assert (await payment.send_receipt("succeeded")).json()["method"] == "store"


async def test_client_that_only_claims_success_gets_nothing(seller, fetch_all):
    payment = await seller.start_sale()
    claim = {"externalRef": "paid", "status": "succeeded"}

    response = await payment.payer_client.post(f"{payment.path}/verify", json=claim)

    assert response.json()["status"] == "pending"
    assert await fetch_all(select(Attempt.state)) == ["invited"]
    assert await seller.fetch_entries() == []


async def test_production_verifier_accepts_no_receipt():
    claim = PaymentClaim("PL23456789", 2000, "USD", "fake-succeeded-PL23456789")

    assert await ReferencePaymentVerifier().verify_payment(claim) == "pending"


async def test_simultaneous_retries_return_one_payment(seller):
    client, attempt = await seller.invite_candidate()

    responses = await asyncio.gather(*(post_payment(client, attempt.id) for _ in range(5)))

    assert len({response.json()["id"] for response in responses}) == 1


async def test_retry_after_success_returns_the_succeeded_payment(seller):
    payment = await seller.complete_sale()

    response = await post_payment(payment.payer_client, payment.body["attemptId"])

    assert (response.json()["id"], response.json()["status"]) == (payment.body["id"], "succeeded")


async def test_failed_payment_can_be_followed_by_a_new_one(seller):
    payment = await seller.start_sale()
    await payment.send_receipt("failed")

    response = await post_payment(payment.payer_client, payment.body["attemptId"])

    assert response.json()["reference"] != payment.reference


async def test_late_failure_does_not_undo_a_success(seller):
    payment = await seller.complete_sale()

    assert (await payment.send_receipt("failed")).json()["status"] == "succeeded"


@pytest.mark.parametrize("method", ["card", "store"])
async def test_method_without_instructions_is_refused(seller, method):
    client, attempt = await seller.invite_candidate()

    response = await post_payment(client, attempt.id, method=method)

    assert get_error_code(response) == "payment_method_unavailable"


@pytest.mark.parametrize("overrides", [{"retail_price": None}, {"state": "cancelled"}])
async def test_attempt_that_owes_nothing_cannot_be_paid(seller, overrides):
    client, attempt = await seller.invite_candidate(**overrides)

    assert get_error_code(await post_payment(client, attempt.id)) == "payment_not_due"


@pytest.mark.parametrize("status", ["pending", "suspended"])
async def test_payment_needs_an_active_institution(create_seller, status):
    client, attempt = await (await create_seller(status=status)).invite_candidate()

    assert get_error_code(await post_payment(client, attempt.id)) == f"institution_{status}"


async def test_attempt_of_another_candidate_is_not_found(seller):
    _, attempt = await seller.invite_candidate()
    other_client, _ = await seller.invite_candidate()

    assert (await post_payment(other_client, attempt.id)).status_code == 404


async def test_candidate_lists_only_their_own_payments(seller):
    payment = await seller.start_sale()
    await seller.start_sale()

    items = (await payment.payer_client.get("/payments")).json()["items"]

    assert [item["reference"] for item in items] == [payment.reference]


async def test_payment_of_another_institution_is_not_found(seller, admin_client):
    payment = await seller.start_sale()

    assert (await admin_client.get(payment.path)).status_code == 404


async def test_admin_cannot_cancel_a_candidate_payment(seller):
    payment = await seller.start_sale()

    assert (await seller.admin_client.post(f"{payment.path}/cancel")).status_code == 404


async def test_checkout_warns_when_closing_cuts_a_timed_test_short(seller, clock, fetch_all):
    [assessment] = await fetch_all(select(Assessment))
    await seller.update_row(assessment, is_timed=True, duration_min=20)
    await seller.update_row(seller.assignment, closes_at=clock.current_time + timedelta(minutes=12))
    client, attempt = await seller.invite_candidate()

    response = await client.get(f"/attempts/{attempt.id}/checkout")

    assert response.json()["shortenedDurationMin"] == 12


async def test_checkout_of_a_deactivated_assessment_is_refused(seller, fetch_all):
    client, attempt = await seller.invite_candidate()
    [assessment] = await fetch_all(select(Assessment))
    await seller.update_row(assessment, status="inactive")

    response = await client.get(f"/attempts/{attempt.id}/checkout")

    assert get_error_code(response) == "assessment_not_on_sale"
