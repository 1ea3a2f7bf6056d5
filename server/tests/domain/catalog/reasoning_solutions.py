"""Computes the answer to each Reasoning Skills item, independently of its key."""

from calendar import day_name
from fractions import Fraction
from itertools import combinations, pairwise, permutations, product
from math import ceil
from statistics import mean


def get_only_value(values):
    (value,) = set(values)
    return value


def continue_by_differences(terms):
    if len(set(terms)) == 1:
        assert len(terms) > 1, "the differences never become constant"
        return terms[0]
    return terms[-1] + continue_by_differences([right - left for left, right in pairwise(terms)])


def continue_by_rule(terms, get_next_term):
    assert all(get_next_term(terms[:index]) == terms[index] for index in range(2, len(terms)))
    return get_next_term(terms)


def solve_numerical_items():
    return [
        ceil(300 / 24),
        80 * Fraction(85, 100),
        Fraction(45, 30) * 140,
        Fraction(2, 5) * 35,
        mean([70, 70, 70, 70, 90]),
        Fraction(6 * 10, 4),
        96 * Fraction(5, 3 + 5),
        200 * Fraction(110, 100) * Fraction(90, 100),
    ]


def solve_pattern_items():
    letter_offset = get_only_value(
        ord(coded) - ord(plain) for plain, coded in zip("CAT", "ECV", strict=True)
    )
    return [
        continue_by_differences([4, 11, 18, 25]),
        continue_by_rule([3, 6, 12, 24], lambda terms: terms[-1] * 2),
        chr(continue_by_differences([ord(letter) for letter in "BEHK"])),
        continue_by_differences([2, 3, 6, 11, 18]),
        continue_by_differences([5, 20, 7, 17, 9, 14][::2]),
        continue_by_rule([2, 5, 7, 12, 19], lambda terms: sum(terms[-2:])),
        continue_by_rule([3, 5, 9, 17, 33], lambda terms: terms[-1] * 2 - 1),
        "".join(chr(ord(letter) + letter_offset) for letter in "FISH"),
    ]


def solve_logical_items():
    beads = "R" * 5 + "B" * 4 + "G" * 3
    return [
        find_second_tallest(),
        day_name[(list(day_name).index("Saturday") + 2 + 10) % 7],
        min(
            count
            for count in range(1, len(beads))
            if all(len(set(sample)) < count for sample in combinations(beads, count))
        ),
        find_necessary_statement(),
        find_third_in_line(),
        18 + 15 - (30 - 5),
        find_cook(),
        get_only_value(
            f"Box {box}"
            for box in "ABCD"
            if [box != "A", box == "C", box == "D", box != "D"].count(True) == 1
        ),
    ]


def find_second_tallest():
    return get_only_value(
        order[1]
        for order in permutations(["Ana", "Ben", "Chen", "Dara"])
        if order.index("Dara") < order.index("Ana") < order.index("Ben") < order.index("Chen")
    )


def find_necessary_statement():
    cases = [
        {
            "It rained": has_rained,
            "The game was played indoors": is_indoors,
            "The game started early": start == "early",
            "It did not rain": not has_rained,
        }
        for has_rained, is_indoors, start in product(
            [True, False], [True, False], ["early", "on time", "late"]
        )
        if (is_indoors or not has_rained) and (start == "late" or not is_indoors)
        if start != "late"
    ]
    return get_only_value(
        statement for statement in cases[0] if all(case[statement] for case in cases)
    )


def find_third_in_line():
    return get_only_value(
        line[2]
        for line in permutations(["Ravi", "Sara", "Tomas", "Uma"])
        if line.index("Ravi") == line.index("Sara") + 1
        and "Tomas" in line[1:-1]
        and line.index("Uma") > line.index("Ravi")
    )


def find_cook():
    return get_only_value(
        cook
        for cook, driver, nurse, teacher in permutations(["Ali", "Bea", "Kofi", "Yuki"])
        if "Ali" not in (cook, nurse) and "Bea" in (driver, teacher) and cook != "Kofi"
    )
