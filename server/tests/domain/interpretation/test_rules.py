from decimal import Decimal

import pytest

from pathloom.domain.catalog.models import Scale
from pathloom.domain.interpretation.rules import classify_band, find_top_ranks


def rank_values(**values):
    return find_top_ranks({key: Decimal(value) for key, value in values.items()})


def test_top_ranks_hold_the_three_highest():
    assert rank_values(a=6, b=9, c=7, d=8, e=0, f=0) == [["b"], ["d"], ["c"]]


def test_top_ranks_keep_every_key_tied_for_third():
    assert rank_values(a=9, b=8, c=7, d=7, e=0, f=0) == [["a"], ["b"], ["c", "d"]]


def test_top_ranks_omit_values_below_the_average():
    assert rank_values(a=9, b=2, c=1, d=1) == [["a"]]


def test_equal_values_have_no_top_rank():
    assert rank_values(a=3, b=3, c=3) == []


@pytest.mark.parametrize(
    ("score", "expected"),
    [
        (0, "low"),
        (0.33, "low"),
        (0.3333, "middle"),
        (0.66, "middle"),
        (0.6667, "high"),
        (1, "high"),
    ],
)
def test_bands_are_thirds_of_the_range(score, expected):
    assert classify_band(Scale(min_score=0, max_score=1), score) == expected
