from decimal import Decimal
from statistics import fmean
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pathloom.domain.access.principal import Principal
from pathloom.domain.careers.choices import list_most_saved_careers
from pathloom.domain.careers.interests import parse_interest_profile
from pathloom.domain.group_reports.population import get_report_subject, select_member_ids
from pathloom.domain.group_reports.samples import Sample, load_samples
from pathloom.domain.group_reports.scale_statistics import calculate_scale_statistics
from pathloom.domain.group_reports.schemas import ChildGroupStatistics, GroupCompletion, GroupReport
from pathloom.domain.groups.models import Group
from pathloom.domain.report_templates.service import get_default_sections
from pathloom.domain.results.scales import describe_benchmark, find_top_scale_names, load_scales
from pathloom.domain.results.schemas import ReportedAssessment
from pathloom.domain.scoring.scores import SCORE_PRECISION
from pathloom.domain.scoring.service import load_benchmark


async def get_group_report(
    db_session: AsyncSession, principal: Principal, group_id: UUID, assessment_id: UUID
) -> GroupReport:
    subject = await get_report_subject(db_session, principal, group_id, assessment_id)
    samples = await load_samples(db_session, subject)
    sample = samples[group_id]
    benchmark = await load_benchmark(db_session, assessment_id)
    scales = await load_scales(db_session, assessment_id) if sample.result_count else []
    statistics = [
        calculate_scale_statistics(scale, sample.scores[scale.key], benchmark) for scale in scales
    ]
    means = {scale.key: Decimal(scale.mean).quantize(SCORE_PRECISION) for scale in statistics}
    most_saved_careers = (
        await list_most_saved_careers(db_session, select_member_ids(subject.group))
        if parse_interest_profile(means)
        else []
    )
    return GroupReport(
        **dict(_build_completion(subject.group, sample)),
        assessment=ReportedAssessment.model_validate(subject.assessment),
        flagged_count=sample.flagged_count,
        top_scale_names=find_top_scale_names(scales, means),
        scales=statistics,
        benchmark=describe_benchmark(benchmark),
        child_groups=await _list_child_groups(db_session, subject.group, samples),
        most_saved_careers=most_saved_careers,
        sections=await get_default_sections(db_session, principal),
    )


async def _list_child_groups(
    db_session: AsyncSession, group: Group, samples: dict[UUID, Sample]
) -> list[ChildGroupStatistics]:
    children = await db_session.scalars(
        select(Group).where(Group.parent_id == group.id).order_by(Group.name)
    )
    return [
        ChildGroupStatistics(
            **dict(_build_completion(child, samples[child.id])),
            means={key: fmean(scores) for key, scores in samples[child.id].scores.items()},
        )
        for child in children
        if child.id in samples
    ]


def _build_completion(group: Group, sample: Sample) -> GroupCompletion:
    return GroupCompletion(
        group_id=group.id,
        group_name=group.name,
        assigned_count=sample.assigned_count,
        completed_count=sample.completed_count,
        result_count=sample.result_count,
    )
