import pytest

from pathloom.domain.users.models import User
from tests.domain.mentoring.support import (
    get_state,
    list_items,
    post_assignment,
    post_message,
    post_request,
    read_error,
    read_json,
)


def post_report(client, connection_id):
    return client.post(f"/conversations/{connection_id}/report", json={"reason": "Unkind"})


@pytest.fixture
async def report_path(candidate_client, mentor_client, admin_client, connection_id):
    await post_message(mentor_client, connection_id, "Reported text")
    await post_report(candidate_client, connection_id)
    [report] = await list_items(admin_client, "/thread-reports")
    return f"/thread-reports/{report['id']}"


async def test_report_ends_the_connection_and_its_sessions(
    candidate_client, mentor_client, accepted_session
):
    await post_report(candidate_client, accepted_session["connectionId"])

    assert await list_items(mentor_client, "/connections") == []
    assert await get_state(mentor_client, accepted_session) == "cancelled"


@pytest.mark.usefixtures("report_path")
async def test_report_is_mailed_to_the_admins(admin, deliver_mails):
    [mail] = [mail for mail in await deliver_mails() if admin.email in mail["To"]]

    assert mail["Subject"] == "A conversation was reported"


@pytest.mark.usefixtures("report_path")
async def test_reported_pair_has_no_way_to_reconnect(
    candidate_client, mentor_client, admin_client, mentor, candidate, connection_id
):
    await mentor_client.post(f"/connections/{connection_id}/end")

    assert read_error(await post_message(mentor_client, connection_id)) == (
        409,
        "conversation_closed",
    )
    assert read_error(await post_request(candidate_client, mentor)) == (409, "connection_blocked")
    assert read_error(await post_assignment(admin_client, mentor, candidate)) == (
        409,
        "connection_blocked",
    )


async def test_admin_reads_a_thread_only_until_it_is_restored(admin_client, report_path):
    [message] = await list_items(admin_client, f"{report_path}/messages")
    assert message["body"] == "Reported text"

    await admin_client.post(f"{report_path}/restore")

    assert (await admin_client.get(f"{report_path}/messages")).status_code == 404


async def test_restoring_reconnects_the_pair(admin_client, report_path, connection_id):
    await admin_client.post(f"{report_path}/restore")

    assert [row["id"] for row in await list_items(admin_client, "/connections")] == [connection_id]


async def test_restoring_does_not_connect_a_pair_that_had_only_a_request(
    admin_client, mentor_client, requested_session
):
    await post_report(mentor_client, requested_session["connectionId"])
    [report] = await list_items(admin_client, "/thread-reports")

    (await admin_client.post(f"/thread-reports/{report['id']}/restore")).raise_for_status()

    assert await list_items(admin_client, "/connections") == []


async def test_upheld_report_keeps_the_pair_blocked(
    admin_client, mentor_client, report_path, connection_id
):
    await admin_client.post(f"{report_path}/uphold")

    assert read_json(await admin_client.get(report_path))["status"] == "upheld"
    assert (await post_message(mentor_client, connection_id)).status_code == 409


@pytest.mark.usefixtures("report_path")
async def test_each_participant_files_one_report(
    admin_client, candidate_client, mentor_client, connection_id
):
    await post_report(candidate_client, connection_id)
    await post_report(mentor_client, connection_id)

    assert len(await list_items(admin_client, "/thread-reports")) == 2


async def test_reported_mentor_cannot_restore_as_an_admin(
    factory, institution, sign_in, mentor, report_path
):
    user = User(id=mentor.user_id, email=mentor.email, full_name=mentor.full_name)
    client = await sign_in(await factory.create_member(institution, "admin", user=user))

    assert read_error(await client.post(f"{report_path}/restore")) == (403, "report_self_review")


async def test_report_is_hidden_from_other_institutions(sign_in_to_other_tenant, report_path):
    client = await sign_in_to_other_tenant("admin")

    assert (await client.get(f"{report_path}/messages")).status_code == 404
    assert await list_items(client, "/thread-reports") == []


async def test_restoring_does_not_reconnect_a_deactivated_mentor(admin_client, mentor, report_path):
    await admin_client.post(f"/memberships/{mentor.id}/deactivate")

    (await admin_client.post(f"{report_path}/restore")).raise_for_status()

    assert await list_items(admin_client, "/connections") == []
