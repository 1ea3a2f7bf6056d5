"""Drives one institution through the API, and keeps its own books in plain integers."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import timedelta
from itertools import accumulate
from uuid import uuid4

from tests.support.money import PendingPayment, Seller, get_error_code


@dataclass
class Sale:
    payment: PendingPayment
    amount: int
    share: int


@dataclass
class Purchase:
    payment: PendingPayment
    seat_count: int


@dataclass
class MoneyModel:
    seller: Seller
    wholesale_cost: int
    minimum_withdrawal: int
    balance: int = 0
    seat_count: int = 0
    withdrawal: dict | None = None
    sales: list[Sale] = field(default_factory=list)
    purchases: list[Purchase] = field(default_factory=list)
    totals_by_month: dict = field(default_factory=lambda: defaultdict(Counter))

    @property
    def month(self):
        return f"{self.seller.factory.clock.current_time:%Y-%m}"

    @property
    def seats_per_sale(self):
        return 1 if self.seller.subscription.pricing_model == "bulk" else 0

    def record_totals(self, **amounts):
        self.totals_by_month[self.month].update(amounts)

    async def buy_seats(self, seat_count):
        self.seller.factory.clock.advance_time(seconds=1)
        self.purchases.append(Purchase(await self.seller.complete_purchase(seat_count), seat_count))
        self.seat_count += seat_count
        amount = seat_count * self.wholesale_cost
        self.record_totals(received=amount, platformIncome=amount)

    async def refund_purchase(self):
        purchase = self.purchases[-1]
        response = await purchase.payment.request_refund()
        if self.seat_count < purchase.seat_count:
            assert get_error_code(response) == "purchase_already_used"
            return
        self.purchases.pop()
        self.seat_count -= purchase.seat_count
        amount = purchase.seat_count * self.wholesale_cost
        self.record_totals(paidOut=amount, platformIncome=-amount)

    async def sell_attempt(self, markup):
        amount = self.wholesale_cost + markup
        client, response = await self._assign_candidate(amount)
        if self.seat_count < self.seats_per_sale:
            assert get_error_code(response) == "seats_exhausted"
            return
        [attempt] = (await client.get("/attempts")).json()["items"]
        payment = await self.seller.start_payment(client, attemptId=attempt["id"])
        await payment.confirm_transfer()
        share = amount - (amount + 5) // 10 - (0 if self.seats_per_sale else self.wholesale_cost)
        self.sales.append(Sale(payment, amount, share))
        self.seat_count -= self.seats_per_sale
        self.balance += share
        self.record_totals(received=amount, platformIncome=amount - share, owedChange=share)

    async def refund_sale(self, sale):
        await sale.payment.request_refund()
        self.sales.remove(sale)
        self.seat_count += self.seats_per_sale
        self.balance -= sale.share
        self.record_totals(
            paidOut=sale.amount, platformIncome=sale.share - sale.amount, owedChange=-sale.share
        )

    async def request_withdrawal(self, amount):
        response = await self.seller.request_withdrawal(amount)
        is_allowed = self.withdrawal is None and self.minimum_withdrawal <= amount <= self.balance
        assert response.is_success == is_allowed
        if is_allowed:
            self.withdrawal = response.json()
            self.balance -= amount

    async def resolve_withdrawal(self, action):
        withdrawal, self.withdrawal = self.withdrawal, None
        await self.seller.decide_withdrawal(withdrawal["id"], "approve")
        await self.seller.decide_withdrawal(withdrawal["id"], action)
        if action == "reject":
            self.balance += withdrawal["amount"]
        else:
            self.record_totals(paidOut=withdrawal["amount"], owedChange=-withdrawal["amount"])

    async def assert_ledger_and_seats(self):
        entries = await self.seller.fetch_entries()
        amounts = [amount for _, amount, _ in entries]
        assert [balance for _, _, balance in entries] == list(accumulate(amounts))
        assert sum(amounts) == self.balance
        assert (await self.seller.fetch_subscription())["seatsRemaining"] == self.seat_count

    async def assert_monthly_summaries(self):
        owed = 0
        for month, expected in self.totals_by_month.items():
            summary = await self._fetch_summary(month)
            owed += expected["owedChange"]
            for name in ("received", "paidOut", "platformIncome", "owedChange", "difference"):
                assert summary[name] == expected[name]
            assert summary["owedAtMonthEnd"] == owed
        assert owed == self.balance + (self.withdrawal["amount"] if self.withdrawal else 0)

    async def _fetch_summary(self, month):
        response = await self.seller.operator_client.get(
            "/operator/finance/monthly-summaries", params={"month": month}
        )
        summaries = {item["currency"]["code"]: item for item in response.json()["items"]}
        return summaries[self.seller.institution.currency]

    async def _assign_candidate(self, retail_price):
        seller, current_time = self.seller, self.seller.factory.clock.current_time
        subscription_id = str(seller.subscription.id)
        await seller.admin_client.patch(
            f"/subscriptions/{subscription_id}", json={"retailPrice": retail_price}
        )
        candidate = await seller.factory.create_member(seller.institution, "candidate")
        body = {
            "subscriptionId": subscription_id,
            "groupIds": [],
            "candidateIds": [str(candidate.id)],
            "opensAt": current_time.isoformat(),
            "closesAt": (current_time + timedelta(days=300)).isoformat(),
            "payer": "candidate",
            "mode": "manual",
            "idempotencyKey": str(uuid4()),
        }
        response = await seller.admin_client.post("/assignments", json=body)
        return await seller.sign_in(candidate), response
