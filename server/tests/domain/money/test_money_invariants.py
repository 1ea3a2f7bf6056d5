import asyncio

import hypothesis
import pytest
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.domain.money.money_model import MoneyModel
from tests.support.money import create_currency_settings

SETTINGS = hypothesis.settings(
    max_examples=3,
    stateful_step_count=20,
    deadline=None,
    database=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
MARKUPS = st.integers(0, 100_000)
SEAT_COUNTS = st.integers(1, 3)


class MoneyMachine(RuleBasedStateMachine):
    """Runs in a thread, because Hypothesis is synchronous, and calls the API on `loop`."""

    def __init__(self, loop, create_model):
        super().__init__()
        self.loop = loop
        self.create_model = create_model
        self.model = None

    def run_step(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result()

    @initialize(wholesale_cost=st.integers(1, 5000), markup=st.integers(30_000, 100_000))
    def open_institution(self, wholesale_cost, markup):
        self.model = self.run_step(self.create_model(wholesale_cost))
        self.run_step(self.model.buy_seats(2))
        self.run_step(self.model.sell_attempt(markup))

    @rule(seat_count=SEAT_COUNTS)
    def buy_seats(self, seat_count):
        self.run_step(self.model.buy_seats(seat_count))

    @precondition(lambda self: self.model.purchases)
    @rule()
    def refund_purchase(self):
        self.run_step(self.model.refund_purchase())

    @rule(markup=MARKUPS)
    def sell_attempt(self, markup):
        self.run_step(self.model.sell_attempt(markup))

    @precondition(lambda self: self.model.sales)
    @rule(index=st.integers(0, 20))
    def refund_sale(self, index):
        self.run_step(self.model.refund_sale(self.model.sales[index % len(self.model.sales)]))

    @rule(excess=st.integers(-1, 20_000))
    def request_withdrawal(self, excess):
        self.run_step(self.model.request_withdrawal(self.model.minimum_withdrawal + excess))

    @precondition(lambda self: self.model.withdrawal)
    @rule(action=st.sampled_from(["mark-paid", "reject"]))
    def resolve_withdrawal(self, action):
        self.run_step(self.model.resolve_withdrawal(action))

    @rule()
    def advance_time(self):
        self.model.seller.factory.clock.advance_time(days=16)

    @invariant()
    def assert_ledger_and_seats(self):
        self.run_step(self.model.assert_ledger_and_seats())

    def teardown(self):
        if self.model:
            self.run_step(self.model.assert_monthly_summaries())


@pytest.mark.parametrize(
    ("currency", "exponent", "pricing_model"),
    [("UGX", 0, "per_test"), ("GHS", 2, "bulk"), ("KWD", 3, "per_test")],
)
async def test_books_stay_exact_through_any_sequence(
    create_seller, factory, engine, clear_tables_statement, currency, exponent, pricing_model
):
    async def create_model(wholesale_cost):
        async with engine.begin() as connection:
            await connection.execute(clear_tables_statement)
        await create_currency_settings(factory)
        seller = await create_seller(
            currency=currency, pricing_model=pricing_model, wholesale_cost=wholesale_cost
        )
        return MoneyModel(seller, wholesale_cost, minimum_withdrawal=10 * 10**exponent)

    loop = asyncio.get_running_loop()

    @hypothesis.seed(f"{currency} {pricing_model}")
    def create_machine():
        return MoneyMachine(loop, create_model)

    await asyncio.to_thread(run_state_machine_as_test, create_machine, settings=SETTINGS)
