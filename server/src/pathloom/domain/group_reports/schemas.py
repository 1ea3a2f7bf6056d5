from uuid import UUID

from pathloom.core.schemas import Schema
from pathloom.domain.careers.schemas import PopularCareer
from pathloom.domain.report_templates.models import ReportSection
from pathloom.domain.results.schemas import BenchmarkStatus, ReportedAssessment, ReportedScale


class GroupCompletion(Schema):
    """Counts of candidates in a group and its descendants."""

    group_id: UUID
    group_name: str
    assigned_count: int
    completed_count: int
    """Exceeds `result_count` while a late submission waits to be accepted."""
    result_count: int


class GroupReportSummary(GroupCompletion):
    assessment_id: UUID
    parent_name: str | None


class ScaleStatistics(ReportedScale):
    """`band` and `recommendation` are those of the median."""

    mean: float
    median: float
    standard_deviation: float | None
    """Of a sample, so None for a single result."""
    distribution: list[int]
    """The number of results in each equal part of the scale's range."""


class ChildGroupStatistics(GroupCompletion):
    means: dict[str, float]
    """By scale key. Empty without a result."""


class GroupReport(GroupCompletion):
    assessment: ReportedAssessment
    flagged_count: int
    """The number of results whose answers are all the same."""
    top_scale_names: list[list[str]]
    scales: list[ScaleStatistics]
    """Empty without a result."""
    benchmark: BenchmarkStatus
    child_groups: list[ChildGroupStatistics]
    most_saved_careers: list[PopularCareer]
    sections: list[ReportSection]
