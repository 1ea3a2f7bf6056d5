from datetime import datetime
from uuid import UUID

from pathloom.core.schemas import OptionalLine, Schema
from pathloom.domain.careers.schemas import CareerMatch
from pathloom.domain.interpretation.rules import Band
from pathloom.domain.report_templates.models import ReportSection


class ResultFilter(Schema):
    candidate_id: UUID | None = None
    assessment_id: UUID | None = None
    search: OptionalLine = ""


class ReportedAssessment(Schema):
    id: UUID
    title: str
    category: str


class ResultSummary(Schema):
    attempt_id: UUID
    candidate_id: UUID
    candidate_name: str
    assessment: ReportedAssessment
    submitted_at: datetime
    top_scale_names: list[list[str]]
    """Highest first. Names in one inner list are tied. Empty when no scale stands out."""
    is_interest_profile: bool
    has_identical_answers: bool
    """Like `is_synced_late`, a flag for staff: it is always false for a candidate."""
    is_synced_late: bool


class BenchmarkStatus(Schema):
    attempt_count: int
    is_available: bool
    is_provisional: bool
    min_available_count: int
    min_established_count: int


class ReportedScale(Schema):
    key: str
    name: str
    description: str
    min_score: int
    max_score: int
    band: Band
    recommendation: str
    benchmark_mean: float | None


class ScaleResult(ReportedScale):
    score: float
    percentile: int | None
    previous_score: float | None


class TotalResult(Schema):
    score: float
    min_score: float
    max_score: float
    percentile: int | None
    benchmark_mean: float | None


class AttemptResult(ResultSummary):
    scales: list[ScaleResult]
    total: TotalResult | None
    """None unless a total means something for this assessment."""
    benchmark: BenchmarkStatus
    previous_submitted_at: datetime | None
    top_careers: list[CareerMatch]
    sections: list[ReportSection]
    """The sections of the institution's default template."""


class ReportLogo(Schema):
    data_uri: str | None
