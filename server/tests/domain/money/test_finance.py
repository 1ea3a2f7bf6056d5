import csv
from datetime import UTC, datetime

import pytest
from sqlalchemy import delete, select, update
from sqlalchemy.exc import DBAPIError

from pathloom.domain.audit.models import AuditEntry
from pathloom.domain.ledger.models import LedgerEntry
from pathloom.domain.payments.models import Payment


async def fetch_earnings(seller, from_date, to_date):
    params = {"fromDate": from_date, "toDate": to_date}
    return (await seller.admin_client.get("/finance/earnings", params=params)).json()


@pytest.mark.parametrize("statement", [update(LedgerEntry).values(amount=0), delete(LedgerEntry)])
async def test_ledger_is_append_only(seller, engine, statement):
    await seller.complete_sale()

    async with engine.connect() as connection:
        with pytest.raises(DBAPIError, match="append-only"):
            await connection.execute(statement)


async def test_ledger_holds_no_entries_of_another_institution(seller, create_seller):
    await (await create_seller()).complete_sale()

    assert await seller.fetch_entries() == []


async def test_amounts_stay_when_the_payer_is_erased(seller, fetch_all):
    await seller.complete_sale()
    [payment] = await fetch_all(select(Payment))

    await seller.update_row(payment, payer_id=None, attempt_id=None)

    [item] = (await seller.admin_client.get("/payments")).json()["items"]
    assert (item["amount"], item["payerName"]) == (2000, None)


async def test_withdrawal_does_not_reduce_this_months_earnings(seller):
    await seller.complete_sale()
    await seller.request_withdrawal(1000)

    summary = (await seller.admin_client.get("/finance/summary")).json()

    assert (summary["earnedThisMonth"], summary["balance"]) == (1300, 300)


async def test_pending_amount_counts_only_candidate_payments(seller):
    await seller.start_sale()
    await seller.start_purchase(10)

    summary = (await seller.admin_client.get("/finance/summary")).json()

    assert summary["pendingPaymentAmount"] == 2000


async def test_date_filter_uses_the_institutions_time_zone(create_seller, clock):
    seller = await create_seller(time_zone="America/Los_Angeles")
    clock.current_time = datetime(2027, 3, 2, 7, 59, tzinfo=UTC)
    await seller.complete_sale()

    assert len(await seller.fetch_entries(fromDate="2027-03-01", toDate="2027-03-01")) == 2
    assert await seller.fetch_entries(fromDate="2027-03-02") == []


@pytest.mark.parametrize("to_date", ["2027-02-01", "9999-12-31", "March"])
async def test_invalid_period_is_refused(seller, to_date):
    assert (await fetch_earnings(seller, "2027-03-01", to_date))["code"] == "invalid_input"


async def test_daily_earnings_include_days_without_sales(seller):
    await seller.complete_sale()

    earnings = await fetch_earnings(seller, "2027-02-28", "2027-03-02")

    assert [point["amount"] for point in earnings["points"]] == [0, 1300, 0]


async def test_long_period_is_summed_by_month(seller):
    await seller.complete_sale()

    earnings = await fetch_earnings(seller, "2027-01-01", "2027-03-31")

    assert [point["amount"] for point in earnings["points"]] == [0, 0, 1300]


async def test_earnings_by_assessment_are_net_of_refunds(seller):
    await seller.complete_sale()
    await (await seller.complete_sale()).request_refund()

    [item] = (await fetch_earnings(seller, "2027-03-01", "2027-03-31"))["assessments"]

    assert (item["saleCount"], item["amount"]) == (2, 1300)


async def test_export_writes_exact_decimal_amounts(create_seller):
    seller = await create_seller(currency="KWD")
    await seller.complete_sale(retail_price=2505, wholesale_owed=1000)

    response = await seller.admin_client.get("/ledger-entries/export")

    rows = csv.DictReader(response.text.splitlines())
    assert [(row["Amount"], row["Balance"], row["Retail price"]) for row in rows] == [
        ("1.505", "1.505", "2.505"),
        ("-0.251", "1.254", ""),
    ]


async def test_export_is_audited(seller, fetch_all):
    await seller.admin_client.get("/ledger-entries/export")

    assert await fetch_all(select(AuditEntry.action)) == ["ledger_exported"]
