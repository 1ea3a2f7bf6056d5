from collections import Counter
from collections.abc import Sequence
from math import sqrt
from statistics import fmean, median

from pathloom.domain.catalog.models import Scale
from pathloom.domain.group_reports.schemas import ScaleStatistics
from pathloom.domain.interpretation.rules import find_bin_index
from pathloom.domain.results.scales import describe_scale
from pathloom.domain.scoring.benchmark import Benchmark

BIN_COUNT = 8


def calculate_scale_statistics(
    scale: Scale, scores: Sequence[float], benchmark: Benchmark
) -> ScaleStatistics:
    # Thousands of results have few distinct scores, so the statistics work on their counts.
    counts = Counter(dict(sorted(Counter(scores).items())))
    median_score = median(counts.elements())
    return ScaleStatistics(
        **dict(describe_scale(scale, median_score, benchmark)),
        mean=fmean(counts, weights=counts.values()),
        median=median_score,
        standard_deviation=calculate_standard_deviation(counts),
        distribution=calculate_distribution(scale, counts),
    )


def calculate_standard_deviation(counts: Counter[float]) -> float | None:
    """Equals `statistics.stdev`, whose exact fractions are too slow for thousands of scores."""
    if counts.total() < 2:
        return None
    mean = fmean(counts, weights=counts.values())
    square_sum = sum(count * (score - mean) ** 2 for score, count in counts.items())
    return sqrt(square_sum / (counts.total() - 1))


def calculate_distribution(scale: Scale, counts: Counter[float]) -> list[int]:
    bin_counts = [0] * BIN_COUNT
    for score, count in counts.items():
        bin_counts[find_bin_index(scale, score, BIN_COUNT)] += count
    return bin_counts
