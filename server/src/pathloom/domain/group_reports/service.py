from collections.abc import Sequence
from decimal import Decimal
from statistics import fmean
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.choices import list_most_saved_careers
from pathloom.domain.careers.interests import parse_interest_profile
from pathloom.domain.catalog.models import Scale
from pathloom.domain.group_reports.population import get_report_subject
from pathloom.domain.group_reports.samples import Sample, load_samples
from pathloom.domain.group_reports.scale_statistics import calculate_scale_statistics
from pathloom.domain.group_reports.schemas import ChildGroupStatistics, GroupCompletion, GroupReport
from pathloom.domain.report_templates.service import get_default_sections
from pathloom.domain.results.scales import describe_benchmark, find_top_scale_names, load_scales
from pathloom.domain.results.schemas import ReportedAssessment
from pathloom.domain.scoring.scores import SCORE_PRECISION
from pathloom.domain.scoring.service import load_benchmark


async def get_group_report(
    db_session: AsyncSession, principal: Principal, group_id: UUID, assessment_id: UUID | None
) -> GroupReport:
    subject = await get_report_subject(db_session, principal, group_id, assessment_id)
    sample, child_samples = await load_samples(db_session, subject)
    benchmark = await load_benchmark(db_session, subject.assessment.id)
    scales = await load_scales(db_session, subject.assessment.id) if sample.result_count else []
    statistics = [
        calculate_scale_statistics(scale, sample.scores[scale.position], benchmark)
        for scale in scales
    ]
    means = {scale.key: Decimal(scale.mean).quantize(SCORE_PRECISION) for scale in statistics}
    most_saved_careers = (
        await list_most_saved_careers(db_session, group_id) if parse_interest_profile(means) else []
    )
    return GroupReport(
        **dict(GroupCompletion.model_validate(sample)),
        assessment=ReportedAssessment.model_validate(subject.assessment),
        flagged_count=sample.flagged_count,
        top_scale_names=find_top_scale_names(scales, means),
        scales=statistics,
        benchmark=describe_benchmark(benchmark),
        child_groups=[_describe_child_group(child, scales) for child in child_samples],
        most_saved_careers=most_saved_careers,
        sections=await get_default_sections(db_session, principal),
    )


def _describe_child_group(sample: Sample, scales: Sequence[Scale]) -> ChildGroupStatistics:
    return ChildGroupStatistics(
        **dict(GroupCompletion.model_validate(sample)),
        means={scales[index].key: fmean(scores) for index, scores in sample.scores.items()},
    )
