import asyncio
from dataclasses import replace

import pytest
from sqlalchemy import select

from dev.fakes.mail_sender import get_mail_text
from pathloom.domain.notifications.models import Notification
from pathloom.domain.withdrawals.models import Withdrawal
from tests.support.money import TOTP, create_admin_with_totp, get_error_code

CARD_DESTINATION = {
    "method": "card",
    "holderName": "Ama Boateng",
    "providerName": "Example Bank",
    "lastFour": "4242",
    "recipientReference": "RCP-20931",
}


@pytest.fixture(autouse=True)
async def balance_of_fifty(seller):
    await seller.complete_sale(retail_price=6000, wholesale_owed=400)


@pytest.fixture
async def withdrawal_id(seller):
    return (await seller.request_withdrawal(4000)).json()["id"]


@pytest.mark.parametrize(
    ("amount", "expected_code"), [(999, "withdrawal_below_minimum"), (5001, "insufficient_balance")]
)
async def test_amount_outside_the_limits_is_refused(seller, amount, expected_code):
    assert get_error_code(await seller.request_withdrawal(amount)) == expected_code


async def test_whole_balance_can_be_withdrawn(seller):
    await seller.request_withdrawal(5000)

    assert await seller.fetch_balance() == 0


async def test_simultaneous_requests_of_two_admins_debit_once(seller, factory, sign_in, settings):
    colleague = await create_admin_with_totp(factory, settings, seller.institution)
    sellers = [seller, replace(seller, admin_client=await sign_in(colleague))]

    responses = await asyncio.gather(*(seller.request_withdrawal(4000) for seller in sellers))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert await seller.fetch_balance() == 1000


async def test_approved_withdrawal_still_blocks_another(seller, withdrawal_id):
    await seller.decide_withdrawal(withdrawal_id, "approve")

    assert get_error_code(await seller.request_withdrawal(1000)) == "withdrawal_pending"


async def test_rejecting_twice_credits_once(seller, withdrawal_id):
    await asyncio.gather(*(seller.decide_withdrawal(withdrawal_id, "reject") for _ in range(2)))

    assert await seller.fetch_balance() == 5000


async def test_rejected_withdrawal_cannot_be_marked_paid(seller, withdrawal_id):
    await seller.decide_withdrawal(withdrawal_id, "reject")

    response = await seller.decide_withdrawal(withdrawal_id, "mark-paid")

    assert get_error_code(response) == "withdrawal_status_changed"


async def test_reject_racing_mark_paid_has_one_winner(seller, withdrawal_id, fetch_all):
    await seller.decide_withdrawal(withdrawal_id, "approve")

    responses = await asyncio.gather(
        seller.decide_withdrawal(withdrawal_id, "reject"),
        seller.decide_withdrawal(withdrawal_id, "mark-paid"),
    )

    [status] = await fetch_all(select(Withdrawal.status))
    assert sorted(response.status_code for response in responses) == [204, 409]
    assert (status, await seller.fetch_balance()) in {("paid", 1000), ("rejected", 5000)}


async def test_suspended_institution_is_not_paid(seller, withdrawal_id):
    await seller.update_row(seller.institution, status="suspended")

    response = await seller.decide_withdrawal(withdrawal_id, "approve")

    assert get_error_code(response) == "institution_suspended"


async def test_wrong_code_withdraws_nothing(seller):
    response = await seller.request_withdrawal(4000, code=TOTP.at(0))

    assert get_error_code(response) == "invalid_code"
    assert await seller.fetch_balance() == 5000


async def test_code_authorizes_one_withdrawal(seller, withdrawal_id, clock):
    await seller.decide_withdrawal(withdrawal_id, "reject")

    response = await seller.request_withdrawal(4000, code=TOTP.at(clock.current_time))

    assert get_error_code(response) == "code_already_used"


async def test_request_notifies_every_admin(seller, factory, fetch_all):
    await factory.create_member(seller.institution, "admin")

    await seller.request_withdrawal(4000)

    assert len(await fetch_all(select(Notification).filter_by(link_path="withdrawals"))) == 2


async def test_request_notifies_the_operator(seller, fetch_all):
    await seller.request_withdrawal(4000)

    statement = select(Notification.title).where(Notification.is_for_operator)
    assert await fetch_all(statement) == ["A payout is waiting"]


async def test_rejection_reason_is_mailed(seller, withdrawal_id, deliver_mails):
    await seller.decide_withdrawal(withdrawal_id, "reject")

    texts = [get_mail_text(message) for message in await deliver_mails()]

    assert any("The name does not match." in text for text in texts)


async def test_destination_is_stored_encrypted(withdrawal_id, fetch_all):
    [ciphertext] = await fetch_all(select(Withdrawal.encrypted_destination))

    assert "555 0142" not in ciphertext


async def test_destination_is_erased_once_resolved(seller, withdrawal_id, fetch_all):
    await seller.decide_withdrawal(withdrawal_id, "reject")

    assert await fetch_all(select(Withdrawal.encrypted_destination)) == [None]


async def test_only_the_payout_queue_shows_the_whole_destination(seller, withdrawal_id):
    assert "555 0142" in (await seller.operator_client.get("/operator/withdrawals")).text
    assert "555 0142" not in (await seller.admin_client.get("/withdrawals")).text


async def test_card_is_identified_by_its_last_four_digits(seller):
    response = await seller.request_withdrawal(4000, destination=CARD_DESTINATION)

    assert response.json()["destinationLastFour"] == "4242"


@pytest.mark.parametrize("field", ["holderName", "providerName", "lastFour", "recipientReference"])
async def test_full_card_number_is_refused_and_not_echoed(seller, field):
    destination = CARD_DESTINATION | {field: "4242 4242-4242 4242"}

    response = await seller.request_withdrawal(4000, destination=destination)

    assert response.status_code == 422
    assert "4242" not in response.text
