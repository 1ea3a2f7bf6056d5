import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.notifications.models import Notification


@pytest.fixture
def import_rows(operator_client):
    """Import rows of "transaction ID,details,amount[,status[,type]]". Return their outcomes."""

    async def post_statement(*rows, is_dry_run=False, currency="USD"):
        content = "\n".join(["Transaction ID,Details,Amount,Status,Type", *rows])
        response = await operator_client.post(
            "/operator/statement-imports",
            params={"currency": currency, "dryRun": is_dry_run},
            files={"file": ("statement.csv", content.encode())},
        )
        return [row["outcome"] for row in response.json()["rows"]]

    return post_statement


async def test_exact_match_confirms_the_payment(seller, import_rows):
    payment = await seller.start_sale()

    await import_rows(f"T1,School fees {payment.reference.lower()},20.00")

    assert await payment.fetch_status() == "succeeded"


async def test_preview_changes_nothing(seller, import_rows):
    payment = await seller.start_sale()

    assert await import_rows(f"T1,{payment.reference},20.00", is_dry_run=True) == ["confirmed"]
    assert await payment.fetch_status() == "pending"


@pytest.mark.parametrize("is_dry_run", [True, False])
async def test_preview_and_import_give_each_row_the_same_outcome(seller, import_rows, is_dry_run):
    first, second = (await seller.start_sale()).reference, (await seller.start_sale()).reference
    expected_outcomes = {
        f"T1,{first},19.99": "to_return",
        f"T2,{first},20.00": "confirmed",
        f"T3,{first},20.00": "to_return",
        f"T2,{second},20.00": "transaction_reused",
        f"T4,{first} {second},40.00": "several_references",
        f"T5,{second},twenty": "unreadable_amount",
        "T6,PL22222222,20.00": "unknown_reference",
        "T7,Interest,0.12": "no_reference",
    }

    outcomes = await import_rows(*expected_outcomes, is_dry_run=is_dry_run)

    assert outcomes == list(expected_outcomes.values())


@pytest.mark.parametrize("transaction_id", ["T1", ""])
async def test_same_statement_again_is_already_recorded(seller, import_rows, transaction_id):
    row = f"{transaction_id},{(await seller.start_sale()).reference},20.00"
    await import_rows(row)

    assert await import_rows(row) == ["already_recorded"]


async def test_row_whose_id_a_spreadsheet_shortened_is_marked(seller, import_rows, operator_client):
    reference = (await seller.start_sale()).reference
    await import_rows(f"233244123456,{reference},20.00")
    content = f"Transaction ID,Details,Amount\n2.33244E+11,{reference},20"

    response = await operator_client.post(
        "/operator/statement-imports",
        params={"currency": "USD", "dryRun": True},
        files={"file": ("statement.csv", content.encode())},
    )

    [row] = response.json()["rows"]
    assert (row["returnReason"], row["hasTransactionId"]) == ("paid_twice", False)


async def test_simultaneous_imports_in_opposite_order_confirm_once(create_seller, import_rows):
    sellers = [await create_seller(), await create_seller()]
    rows = [f",{(await seller.start_sale()).reference},20.00" for seller in sellers]

    await asyncio.gather(import_rows(*rows), import_rows(*reversed(rows)))

    assert [await seller.fetch_balance() for seller in sellers] == [1300, 1300]


async def test_suspended_institution_does_not_block_other_rows(create_seller, import_rows):
    sellers = [await create_seller(), await create_seller()]
    rows = [f",{(await seller.start_sale()).reference},20.00" for seller in sellers]
    await sellers[0].update_row(sellers[0].institution, status="suspended")

    assert await import_rows(*rows) == ["institution_suspended", "confirmed"]


async def test_row_without_an_id_matches_a_single_confirmation(seller, import_rows, fetch_returns):
    payment = await seller.complete_sale()

    assert await import_rows(f",{payment.reference},20.00") == ["already_recorded"]
    assert await fetch_returns() == []


async def test_single_confirmation_accounts_for_one_row_only(seller, import_rows):
    row = f",{(await seller.complete_sale()).reference},20.00"
    await import_rows(row)

    assert await import_rows(row, row) == ["already_recorded", "to_return"]


async def test_row_with_another_id_than_the_confirmation_is_paid_twice(seller, import_rows):
    payment = await seller.complete_sale()

    assert await import_rows(f"T2,{payment.reference},20.00") == ["to_return"]


async def test_import_keeps_a_running_balance_per_institution(create_seller, import_rows):
    first, second = await create_seller(), await create_seller()
    payments = [await seller.start_sale() for seller in (first, second, first)]

    await import_rows(*(f",{payment.reference},20.00" for payment in payments))

    assert [balance for _, _, balance in await first.fetch_entries()] == [1500, 1300, 2800, 2600]


async def test_import_delivers_purchased_seats(seller, import_rows):
    initial_count = (await seller.fetch_subscription())["seatsRemaining"]
    payment = await seller.start_purchase(4)

    await import_rows(f"T1,{payment.reference},20.00")

    assert (await seller.fetch_subscription())["seatsRemaining"] == initial_count + 4


async def test_payer_who_corrected_the_amount_is_not_asked_to_pay(seller, import_rows, fetch_all):
    reference = (await seller.start_sale()).reference

    await import_rows(f"T1,{reference},19.00", f"T2,{reference},20.00")

    assert await fetch_all(select(Notification.title)) == ["Payment received"]


async def test_query_count_does_not_grow_with_rows(seller, import_rows, executed_statements):
    async def count_statements(row_count):
        rows = [f",{(await seller.start_sale()).reference},20.00" for _ in range(row_count)]
        executed_statements.clear()
        assert await import_rows(*rows) == ["confirmed"] * row_count
        return len(executed_statements)

    assert await count_statements(6) == await count_statements(1)


async def test_dismissed_row_is_not_listed_again(seller, import_rows, fetch_returns):
    row = f"T2,{(await seller.complete_sale()).reference},20.00"
    await import_rows(row)
    [item] = await fetch_returns()
    await seller.operator_client.post(f"/operator/returns/{item['id']}/dismiss")

    assert await import_rows(row) == ["already_recorded"]


async def test_row_dismissed_for_a_wrong_account_currency_can_be_imported_again(
    seller, import_rows, fetch_returns
):
    row = f"T1,{(await seller.start_sale()).reference},20.00"
    await import_rows(row, currency="GHS")
    [item] = await fetch_returns()
    await seller.operator_client.post(f"/operator/returns/{item['id']}/dismiss")

    assert await import_rows(row) == ["confirmed"]


async def test_row_with_another_amount_than_its_confirmation_is_a_conflict(seller, import_rows):
    payment = await seller.start_sale()
    await payment.confirm_transfer(externalRef="T1")

    assert await import_rows(f"T1,{payment.reference},15.00") == ["amount_conflict"]


@pytest.mark.parametrize(
    ("status", "transaction_type", "expected_outcome"),
    [
        ("SUCCESSFUL", "Transfer in", "confirmed"),
        ("Completed", "Checkout payment", "confirmed"),
        ("Unsuccessful", "", "unknown_status"),
        ("Abandoned", "", "unknown_status"),
        ("Completed", "Reversal", "unknown_status"),
        ("", "Transfer out", "unknown_status"),
    ],
)
async def test_only_money_that_has_arrived_confirms(
    seller, import_rows, status, transaction_type, expected_outcome
):
    reference = (await seller.start_sale()).reference

    outcomes = await import_rows(f"T1,{reference},20.00,{status},{transaction_type}")

    assert outcomes == [expected_outcome]
