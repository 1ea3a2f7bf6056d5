import asyncio
from base64 import b64decode

import pytest

from pathloom.domain.support.service import MAX_OPEN_TICKET_COUNT
from tests.support.images import decode_image, encode_image, encode_noise_png

FORM = {"subject": "Cannot pay", "body": "The button does nothing."}


async def create_ticket(client, **overrides):
    """Return the path of a new ticket that has a screenshot."""
    files = {"screenshot": ("screen.png", encode_image())}
    response = await client.post("/tickets", data=FORM | overrides, files=files)
    return f"/tickets/{response.json()['id']}"


async def post_reply(client, ticket_path, body="A reply"):
    return (await client.post(f"{ticket_path}/replies", json={"body": body})).json()


async def list_subjects(client, **params):
    response = await client.get("/tickets", params=params)
    return [ticket["subject"] for ticket in response.json()["items"]]


@pytest.fixture
async def ticket_path(candidate_client):
    return await create_ticket(candidate_client)


async def test_operator_sees_where_a_ticket_comes_from(operator_client, ticket_path, institution):
    ticket = (await operator_client.get(ticket_path)).json()

    assert (ticket["authorRole"], ticket["institutionName"]) == ("candidate", institution.name)


async def test_operator_reply_marks_the_ticket_answered(operator_client, ticket_path):
    assert (await post_reply(operator_client, ticket_path))["status"] == "answered"


async def test_author_reply_reopens_the_ticket(operator_client, candidate_client, ticket_path):
    await post_reply(operator_client, ticket_path)

    assert (await post_reply(candidate_client, ticket_path))["status"] == "open"


async def test_answer_is_mailed_in_the_institutions_name(
    ticket_path, operator_client, institution, candidate, deliver_mails
):
    await post_reply(operator_client, ticket_path)

    [message] = [mail for mail in await deliver_mails() if candidate.email in mail["To"]]
    assert message["From"].addresses[0].display_name == institution.name


async def test_retried_reply_is_stored_once(candidate_client, ticket_path):
    await post_reply(candidate_client, ticket_path, "Any news?")

    ticket = await post_reply(candidate_client, ticket_path, "Any news?")

    assert [message["body"] for message in ticket["messages"]] == [FORM["body"], "Any news?"]


async def test_concurrent_replies_are_both_kept(candidate_client, operator_client, ticket_path):
    await asyncio.gather(
        post_reply(candidate_client, ticket_path), post_reply(operator_client, ticket_path)
    )

    assert len((await candidate_client.get(ticket_path)).json()["messages"]) == 3


async def test_concurrent_retries_open_one_ticket(candidate_client):
    await asyncio.gather(*(create_ticket(candidate_client, idempotencyKey="a") for _ in range(2)))

    assert await list_subjects(candidate_client) == [FORM["subject"]]


async def test_closed_ticket_takes_no_reply(candidate_client, ticket_path):
    await candidate_client.post(f"{ticket_path}/close")

    assert (await post_reply(candidate_client, ticket_path))["code"] == "ticket_closed"


async def test_author_and_operator_can_fetch_the_screenshot(
    candidate_client, operator_client, ticket_path
):
    for client in (candidate_client, operator_client):
        data_uri = (await client.get(f"{ticket_path}/screenshot")).json()["dataUri"]
        assert decode_image(b64decode(data_uri.partition(",")[2])).format == "JPEG"


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/screenshot"), ("POST", "/replies"), ("POST", "/close")],
)
async def test_ticket_is_hidden_from_the_authors_admin(admin_client, ticket_path, method, suffix):
    response = await admin_client.request(method, ticket_path + suffix, json={"body": "Hello"})

    assert response.status_code == 404


async def test_list_holds_only_the_callers_tickets(admin_client, ticket_path):
    await create_ticket(admin_client, subject="Mine")

    assert await list_subjects(admin_client) == ["Mine"]


async def test_open_queue_starts_with_the_longest_wait(candidate_client, operator_client, clock):
    for subject in ("Older", "Newer"):
        await create_ticket(candidate_client, subject=subject)
        clock.advance_time(hours=1)

    assert await list_subjects(operator_client, status="open") == ["Older", "Newer"]


async def test_support_works_while_suspended(factory, sign_in):
    institution = await factory.create_institution(status="suspended")
    client = await sign_in(await factory.create_member(institution, "mentor"))

    assert (await client.post("/tickets", data=FORM)).status_code == 201


async def test_support_works_without_an_institution(factory, sign_in):
    client = await sign_in(await factory.create_user())

    assert (await client.post("/tickets", data=FORM)).status_code == 201


async def test_large_screenshot_is_compressed_to_one_megabyte(candidate_client):
    upload = encode_noise_png(1280)
    response = await candidate_client.post("/tickets", data=FORM, files={"screenshot": upload})

    screenshot = await candidate_client.get(f"/tickets/{response.json()['id']}/screenshot")

    stored_image = b64decode(screenshot.json()["dataUri"].partition(",")[2])
    assert len(stored_image) <= 1024 * 1024 < len(upload)


async def test_invalid_screenshot_opens_no_ticket(candidate_client):
    files = {"screenshot": ("screen.png", b"plain text")}

    response = await candidate_client.post("/tickets", data=FORM, files=files)

    assert response.json()["code"] == "invalid_image"
    assert await list_subjects(candidate_client) == []


async def test_open_tickets_are_limited(candidate_client):
    for _ in range(MAX_OPEN_TICKET_COUNT):
        await create_ticket(candidate_client)

    response = await candidate_client.post("/tickets", data=FORM)

    assert response.json()["code"] == "too_many_tickets"
