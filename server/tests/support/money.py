from dataclasses import dataclass
from decimal import Decimal
from uuid import uuid4

import httpx
import pyotp

from pathloom.core.encryption import encrypt_text
from pathloom.domain.assignments.models import Assignment, Payer
from pathloom.domain.currencies.models import CurrencySetting
from pathloom.domain.institutions.models import Institution
from pathloom.domain.subscriptions.models import Subscription
from tests.support.factory import Factory

TOTP = pyotp.TOTP(pyotp.random_base32())
MOBILE_MONEY_DESTINATION = {
    "method": "mobile_money",
    "holderName": "Northgate College",
    "providerName": "MTN",
    "phoneNumber": "+233 24 555 0142",
}


async def create_currency_settings(factory):
    rates = {"USD": "1", "GHS": "12", "UGX": "3700", "KWD": "0.307"}
    await factory.save_rows(
        *(
            CurrencySetting(
                currency=currency,
                units_per_usd=Decimal(rate),
                mobile_money_instructions="Pay merchant 555014.",
                bank_instructions="Account 0012 3456 7890",
            )
            for currency, rate in rates.items()
        )
    )


def get_error_code(response):
    return response.json()["code"]


@dataclass
class PendingPayment:
    """A payment as it was created, and the requests that act on it."""

    body: dict
    payer_client: httpx.AsyncClient
    operator_client: httpx.AsyncClient

    @property
    def path(self):
        return f"/payments/{self.body['id']}"

    @property
    def reference(self):
        return self.body["reference"]

    async def confirm_transfer(self, **overrides):
        body = {"externalRef": f"TX-{self.body['id']}"} | overrides
        return await self.operator_client.post(f"/operator{self.path}/confirm", json=body)

    async def send_receipt(self, status):
        body = {"externalRef": f"fake-{status}-{self.reference}"}
        return await self.payer_client.post(f"{self.path}/verify", json=body)

    async def request_refund(self):
        return await self.operator_client.post(f"/operator{self.path}/refund")

    async def fetch_status(self):
        return (await self.payer_client.get(self.path)).json()["status"]


@dataclass
class Seller:
    """An institution with one subscription and one open, candidate-paid assignment."""

    factory: Factory
    sign_in: object
    institution: Institution
    subscription: Subscription
    assignment: Assignment
    admin_client: httpx.AsyncClient
    operator_client: httpx.AsyncClient

    async def invite_candidate(self, **attempt_overrides):
        candidate = await self.factory.create_member(self.institution, "candidate")
        columns = {"retail_price": 2000, "wholesale_owed": 500} | attempt_overrides
        attempt = await self.factory.create_attempt(self.assignment, candidate, **columns)
        return await self.sign_in(candidate), attempt

    async def start_sale(self, **attempt_overrides):
        client, attempt = await self.invite_candidate(**attempt_overrides)
        return await self.start_payment(client, attemptId=str(attempt.id))

    async def start_purchase(self, seat_count=None):
        return await self.start_payment(
            self.admin_client, subscriptionId=str(self.subscription.id), seatCount=seat_count
        )

    async def start_payment(self, client, **product):
        response = await client.post("/payments", json={"method": "mobile_money"} | product)
        return PendingPayment(response.raise_for_status().json(), client, self.operator_client)

    async def complete_sale(self, **attempt_overrides):
        payment = await self.start_sale(**attempt_overrides)
        (await payment.confirm_transfer()).raise_for_status()
        return payment

    async def complete_purchase(self, seat_count=None):
        payment = await self.start_purchase(seat_count)
        (await payment.confirm_transfer()).raise_for_status()
        return payment

    async def request_withdrawal(self, amount, **overrides):
        self.factory.clock.advance_time(seconds=TOTP.interval)
        code = TOTP.at(self.factory.clock.current_time)
        body = {"amount": amount, "destination": MOBILE_MONEY_DESTINATION, "code": code}
        return await self.admin_client.post("/withdrawals", json=body | overrides)

    async def decide_withdrawal(self, withdrawal_id, action):
        body = {"transferReference": f"OUT-{uuid4()}", "reason": "The name does not match."}
        path = f"/operator/withdrawals/{withdrawal_id}/{action}"
        return await self.operator_client.post(path, json=body)

    async def fetch_balance(self):
        return (await self.admin_client.get("/finance/summary")).json()["balance"]

    async def fetch_entries(self, **params):
        """Return (type, amount, balanceAfter) of each entry, oldest first."""
        response = await self.admin_client.get("/ledger-entries", params={"limit": 100} | params)
        items = reversed(response.json()["items"])
        return [(item["type"], item["amount"], item["balanceAfter"]) for item in items]

    async def fetch_subscription(self):
        response = await self.admin_client.get(f"/catalog/{self.subscription.assessment_id}")
        return response.json()["subscription"]

    async def update_row(self, row, **columns):
        for name, value in columns.items():
            setattr(row, name, value)
        await self.factory.save_rows(row)


async def create_admin_with_totp(factory, settings, institution):
    user = await factory.create_user(
        encrypted_totp_secret=encrypt_text(settings, TOTP.secret), mfa_enabled=True
    )
    return await factory.create_member(institution, "admin", user=user)


async def build_seller(
    factory, sign_in, settings, *, pricing_model="per_test", wholesale_cost=500, **overrides
):
    """Create a Seller. `overrides` are columns of its institution."""
    institution = await factory.create_institution(**overrides)
    assessment = await factory.create_assessment(
        currency=institution.currency, wholesale_cost=wholesale_cost, yearly_price=90_000
    )
    subscription = await factory.create_subscription(
        institution, assessment, pricing_model=pricing_model
    )
    return Seller(
        factory,
        sign_in,
        institution,
        subscription,
        await factory.create_assignment(subscription, payer=Payer.CANDIDATE),
        await sign_in(await create_admin_with_totp(factory, settings, institution)),
        await sign_in(await factory.create_user(is_operator=True)),
    )
