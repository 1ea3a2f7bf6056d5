from collections import Counter

import pytest
from sqlalchemy import select

from pathloom.domain.catalog.models import Assessment, AssessmentStatus
from pathloom.domain.catalog.starter_catalog import (
    STARTER_KEYS,
    load_starter_catalog,
    read_starter_definition,
)
from tests.domain.catalog.reasoning_solutions import (
    solve_logical_items,
    solve_numerical_items,
    solve_pattern_items,
)


async def test_load_publishes_five_assessments(begin_transaction, clock):
    async with begin_transaction() as db_session:
        await load_starter_catalog(db_session, clock.current_time)
        statuses = (await db_session.scalars(select(Assessment.status))).all()

    assert statuses == [AssessmentStatus.ACTIVE] * 5


async def test_second_load_adds_nothing(begin_transaction, clock):
    async with begin_transaction() as db_session:
        await load_starter_catalog(db_session, clock.current_time)

        assert await load_starter_catalog(db_session, clock.current_time) == []


@pytest.mark.parametrize("starter_key", STARTER_KEYS)
def test_description_states_origin_and_limits(starter_key):
    description = read_starter_definition(starter_key).description

    assert "model-written" in description
    assert "not validated for selection" in description


def test_career_interests_has_ten_items_for_each_riasec_scale():
    items = read_starter_definition("career_interests").items

    assert Counter(item.scale_key for item in items) == dict.fromkeys(
        ["realistic", "investigative", "artistic", "social", "enterprising", "conventional"], 10
    )


@pytest.mark.parametrize(
    ("scale_key", "solve_items"),
    [
        ("numerical", solve_numerical_items),
        ("patterns", solve_pattern_items),
        ("logical", solve_logical_items),
    ],
)
def test_reasoning_keys_equal_computed_answers(scale_key, solve_items):
    keyed_labels = [
        [option.label for option in item.options if option.score]
        for item in read_starter_definition("reasoning_skills").items
        if item.scale_key == scale_key
    ]

    assert keyed_labels == [[str(answer)] for answer in solve_items()]


def test_reasoning_keys_are_spread_evenly_over_option_indexes():
    items = read_starter_definition("reasoning_skills").items

    key_indexes = Counter([option.score for option in item.options].index(1) for item in items)

    assert key_indexes == {0: 6, 1: 6, 2: 6, 3: 6}
