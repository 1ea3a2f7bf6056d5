from decimal import Decimal
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pathloom.domain.catalog.models import ItemType
from pathloom.domain.scoring.scores import ScoringItem, calculate_item_score, calculate_scores


def build_item(item_type, scores, *, is_reversed=False, scale_key="social"):
    options = [{"label": f"Option {score}", "score": score} for score in scores]
    return ScoringItem(
        uuid4(), item_type, is_reversed, options, scale_key, min_score=1, max_score=5
    )


@st.composite
def draw_answered_item(draw):
    """Draw the score first, then an item and an answer that must earn it."""
    score = draw(st.integers(1, 5))
    excess = draw(st.integers(0, 3)) * {1: -1, 5: 1}.get(score, 0)
    cases = [
        (ItemType.LIKERT5, range(1, 6), False, [score - 1]),
        (ItemType.LIKERT5, range(1, 6), True, [5 - score]),
        (ItemType.SINGLE, [3, score, 2], False, [1]),
        (ItemType.MULTI, [score + excess + 2, 4, -2], False, [0, 2]),
    ]
    item_type, scores, is_reversed, option_indexes = draw(st.sampled_from(cases))
    scale_key = draw(st.sampled_from(["social", "artistic", "realistic"]))
    is_blank = score == 1 and draw(st.booleans())
    item = build_item(item_type, scores, is_reversed=is_reversed, scale_key=scale_key)
    return item, [] if is_blank else option_indexes, score


@pytest.mark.parametrize(("option_indexes", "expected"), [([0, 2], 2), ([0, 1], 5), ([2], 1)])
def test_multi_item_sums_its_options_within_the_range_of_the_scale(option_indexes, expected):
    item = build_item(ItemType.MULTI, [4, 3, -2])

    assert calculate_item_score(item, option_indexes) == expected


def test_blank_reversed_item_scores_the_minimum():
    item = build_item(ItemType.LIKERT5, range(1, 6), is_reversed=True)

    assert calculate_item_score(item, []) == 1


def test_equal_totals_tie_although_their_scales_round_differently():
    items = [build_item(ItemType.LIKERT5, range(1, 6), scale_key=key) for key in "aaabbb"]

    totals = {
        calculate_scores(
            items, {item.id: [index] for item, index in zip(items, option_indexes, strict=True)}
        ).total_score
        for option_indexes in ([1, 0, 0, 1, 0, 0], [2, 0, 0, 0, 0, 0])
    }

    assert totals == {Decimal("1.333")}


@settings(derandomize=True, deadline=None)
@given(st.lists(draw_answered_item(), min_size=1, max_size=40))
def test_means_equal_an_independent_calculation(answered_items):
    expected_means = {}
    for scale_key in {item.scale_key for item, _, _ in answered_items}:
        item_scores = [score for item, _, score in answered_items if item.scale_key == scale_key]
        expected_means[scale_key] = sum(item_scores) / len(item_scores)
    expected_total = sum(expected_means.values()) / len(expected_means)

    scores = calculate_scores(
        [item for item, _, _ in answered_items],
        {item.id: option_indexes for item, option_indexes, _ in answered_items if option_indexes},
    )

    means = {scale_key: float(score) for scale_key, score in scores.scale_scores.items()}
    assert means == pytest.approx(expected_means, abs=0.00006)
    assert float(scores.total_score) == pytest.approx(expected_total, abs=0.0006)
