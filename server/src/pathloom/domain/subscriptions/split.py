"""How one candidate's payment is divided. All amounts are minor units."""

from bisect import bisect_left
from decimal import Decimal

from pathloom.core.money import round_half_up
from pathloom.domain.subscriptions.models import PricingModel
from pathloom.domain.subscriptions.schemas import PriceSplit

PLATFORM_FEE_PERCENT = 10


def calculate_platform_fee(retail_price: int) -> int:
    return round_half_up(Decimal(retail_price) * PLATFORM_FEE_PERCENT / 100)


def calculate_break_even_price(seat_cost: int) -> int:
    """Return the lowest retail price that covers `seat_cost` and its own rounded fee."""
    return bisect_left(
        range(2 * seat_cost + 1), seat_cost, key=lambda price: price - calculate_platform_fee(price)
    )


def calculate_split(
    retail_price: int, wholesale_cost: int, pricing_model: PricingModel
) -> PriceSplit:
    wholesale_owed = wholesale_cost if pricing_model is PricingModel.PER_TEST else 0
    prepaid_cost = wholesale_cost if pricing_model is PricingModel.BULK else 0
    platform_fee = calculate_platform_fee(retail_price)
    institution_share = retail_price - wholesale_owed - platform_fee
    return PriceSplit(
        retail_price=retail_price,
        wholesale_owed=wholesale_owed,
        prepaid_cost=prepaid_cost,
        platform_fee=platform_fee,
        fee_percent=PLATFORM_FEE_PERCENT,
        institution_share=institution_share,
        loss=max(0, prepaid_cost - institution_share),
        break_even_price=calculate_break_even_price(wholesale_owed + prepaid_cost),
    )
