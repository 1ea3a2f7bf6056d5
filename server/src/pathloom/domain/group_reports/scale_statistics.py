from collections import Counter
from collections.abc import Sequence
from math import dist, sqrt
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
    median_score = median(scores)
    return ScaleStatistics(
        **dict(describe_scale(scale, median_score, benchmark)),
        mean=fmean(scores),
        median=median_score,
        standard_deviation=calculate_standard_deviation(scores),
        distribution=calculate_distribution(scale, scores),
    )


def calculate_standard_deviation(scores: Sequence[float]) -> float | None:
    """Equals `statistics.stdev`, whose exact fractions are too slow for thousands of scores."""
    if len(scores) < 2:
        return None
    return dist(scores, [fmean(scores)] * len(scores)) / sqrt(len(scores) - 1)


def calculate_distribution(scale: Scale, scores: Sequence[float]) -> list[int]:
    bin_counts = [0] * BIN_COUNT
    for score, count in Counter(scores).items():
        bin_counts[find_bin_index(scale, score, BIN_COUNT)] += count
    return bin_counts
