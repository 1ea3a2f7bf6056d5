import pytest
from hypothesis import given
from hypothesis import strategies as st

from pathloom.domain.subscriptions.models import PricingModel
from pathloom.domain.subscriptions.split import calculate_break_even_price, calculate_split


@pytest.mark.parametrize(
    ("retail_price", "wholesale_cost", "expected_fee", "expected_share"),
    [(2000, 500, 200, 1300), (2505, 1000, 251, 1254), (2504, 1000, 250, 1254), (500, 500, 50, -50)],
)
def test_share_is_the_remainder_after_a_fee_rounded_half_up(
    retail_price, wholesale_cost, expected_fee, expected_share
):
    split = calculate_split(retail_price, wholesale_cost, PricingModel.PER_TEST)

    assert (split.platform_fee, split.institution_share) == (expected_fee, expected_share)


@pytest.mark.parametrize("pricing_model", [PricingModel.BULK, PricingModel.SUBSCRIPTION])
def test_prepaid_wholesale_is_not_deducted_again(pricing_model):
    assert calculate_split(2000, 500, pricing_model).institution_share == 1800


def test_loss_counts_the_prepaid_seat():
    assert calculate_split(500, 500, PricingModel.BULK).loss == 50


@given(st.integers(1, 10**12))
def test_break_even_price_is_the_lowest_without_a_loss(wholesale_cost):
    price = calculate_break_even_price(wholesale_cost)

    assert calculate_split(price, wholesale_cost, PricingModel.PER_TEST).loss == 0
    assert calculate_split(price - 1, wholesale_cost, PricingModel.PER_TEST).loss > 0
