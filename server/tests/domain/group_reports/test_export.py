import csv

import pytest
from sqlalchemy import select

from pathloom.domain.audit.models import AuditAction, AuditEntry
from tests.support.results import create_result_factory


@pytest.fixture
def export_rows(request_report):
    async def read_export(**params):
        response = await request_report("results/export", **params)
        return list(csv.DictReader(response.content.decode("utf-8-sig").splitlines()))

    return read_export


async def test_export_has_a_row_per_candidate(results, create_candidate, export_rows):
    await results.create_result(
        await create_candidate(full_name="Ana", email="ana@example.org"), 4.25
    )
    await results.extend_benchmark(29, 3)

    assert await export_rows() == [
        {
            "Name": "Ana",
            "Email": "ana@example.org",
            "Completed on": "2027-03-01",
            "All answers the same": "No",
            "Synced late": "No",
            "Social score": "4.25",
            "Social percentile": "98",
            "Benchmark size": "30",
        }
    ]


async def test_export_includes_a_meaningful_total(factory, create_candidate, export_rows):
    results = await create_result_factory(factory, ["logic", "numbers"], has_total_score=True)
    await results.create_result(await create_candidate(), 4, 3)

    [row] = await export_rows(assessmentId=results.assessment.id)

    assert row["Overall score"] == "3.5"


@pytest.mark.parametrize(
    "full_name", ["ليلى مثال", "李小明", "Ọlá Ŵyn", "A <b>& Co", "Diallo, Zoé"]
)
async def test_export_keeps_names_as_typed(results, create_candidate, export_rows, full_name):
    await results.create_result(await create_candidate(full_name=full_name), 3)

    assert [row["Name"] for row in await export_rows()] == [full_name]


async def test_export_neutralizes_a_formula(results, create_candidate, export_rows):
    await results.create_result(await create_candidate(full_name="=1+1"), 3)

    assert [row["Name"] for row in await export_rows()] == ["'=1+1"]


async def test_export_is_audited(export_rows, admin, group, fetch_all):
    await export_rows()

    [entry] = await fetch_all(select(AuditEntry))
    assert (entry.action, entry.actor_user_id, entry.subject_id) == (
        AuditAction.RESULTS_EXPORTED,
        admin.user_id,
        group.id,
    )
