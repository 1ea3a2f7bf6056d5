from datetime import timedelta

import pytest

from pathloom.core.mail import MailDeliveryError
from pathloom.domain.job_runs.models import JobRun
from pathloom.jobs.schedule import load_schedule

INVITATION = {"fullName": "Esi Badu", "email": "esi@example.org", "role": "mentor"}


@pytest.fixture
def fail_delivery(admin_client, operator_client, adapters, deliver_mails):
    """Have the SMTP server refuse an invitation, and return the operator's list entry."""

    async def refuse_invitation(*, is_permanent):
        await admin_client.post("/staff", json=INVITATION)
        adapters.mail_sender.error = MailDeliveryError("SMTP 550", is_permanent=is_permanent)
        await deliver_mails()
        adapters.mail_sender.error = None
        [delivery] = (await operator_client.get("/operator/failed-deliveries")).json()["items"]
        return delivery

    return refuse_invitation


async def get_job_health(operator_client):
    jobs = (await operator_client.get("/operator/jobs")).json()
    return {job["jobName"]: job["health"] for job in jobs}


async def test_failed_delivery_names_the_recipient_and_the_reason(fail_delivery):
    delivery = await fail_delivery(is_permanent=True)

    assert delivery["recipientEmail"] == INVITATION["email"]
    assert delivery["failureReason"] == "SMTP 550"


async def test_temporary_failure_is_listed_as_retrying(fail_delivery):
    assert (await fail_delivery(is_permanent=False))["isRetrying"]


async def test_failure_leaves_the_list_after_a_week(fail_delivery, operator_client, clock):
    await fail_delivery(is_permanent=True)

    clock.advance_time(days=8)

    assert (await operator_client.get("/operator/failed-deliveries")).json()["items"] == []


async def test_retry_sends_the_mail_once(fail_delivery, operator_client, deliver_mails):
    delivery = await fail_delivery(is_permanent=True)

    for _ in range(2):
        await operator_client.post(f"/operator/failed-deliveries/{delivery['id']}/retry")
        messages = await deliver_mails()

    assert len(messages) == 1


async def test_overview_counts_what_needs_attention(
    operator_client, candidate_client, factory, fail_delivery
):
    await fail_delivery(is_permanent=True)
    await candidate_client.post("/tickets", data={"subject": "Help", "body": "Please"})
    for _ in range(2):
        await factory.create_institution(status="pending")
    await factory.create_assessment()

    assert (await operator_client.get("/operator/overview")).json() == {
        "activeInstitutionCount": 1,
        "candidateCount": 1,
        "pendingInstitutionCount": 2,
        "withoutAdminCount": 2,
        "openTicketCount": 1,
        "failedDeliveryCount": 1,
        "currencyCount": 0,
        "publishedAssessmentCount": 1,
    }


@pytest.mark.parametrize(
    ("age_minutes", "is_successful", "expected_health"),
    [(75, True, "healthy"), (76, True, "overdue"), (1, False, "failed")],
)
async def test_hourly_job_health_follows_its_last_run(
    operator_client, factory, clock, age_minutes, is_successful, expected_health
):
    await factory.save_rows(
        JobRun(
            job_name="purge_credentials",
            finished_at=clock.current_time - timedelta(minutes=age_minutes),
            is_successful=is_successful,
        )
    )

    assert (await get_job_health(operator_client))["purge_credentials"] == expected_health


async def test_every_scheduled_job_is_listed_before_its_first_run(operator_client):
    assert await get_job_health(operator_client) == dict.fromkeys(load_schedule(), "never_run")
