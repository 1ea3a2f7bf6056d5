import pytest

DRAFT_PATH = "/assignment-drafts/term-1"


@pytest.fixture
async def draft_body(admin_client, build_body, candidate):
    body = build_body(idempotencyKey="term-1", candidateIds=[str(candidate.id)])
    (await admin_client.put("/assignment-drafts", json=body)).raise_for_status()
    return body


async def fetch_draft_titles(client):
    return [draft["assessmentTitle"] for draft in (await client.get("/dashboard")).json()["drafts"]]


async def test_draft_is_listed_on_the_dashboard(admin_client, draft_body):
    assert await fetch_draft_titles(admin_client) == ["Reasoning"]


async def test_draft_takes_no_seat(draft_body, fetch_seat_count):
    assert await fetch_seat_count() == 10


async def test_saving_again_replaces_the_draft(admin_client, draft_body):
    await admin_client.put("/assignment-drafts", json=draft_body | {"payer": "candidate"})

    assert (await admin_client.get(DRAFT_PATH)).json()["payer"] == "candidate"


async def test_draft_is_hidden_from_another_admin(draft_body, factory, institution, sign_in):
    client = await sign_in(await factory.create_member(institution, "admin"))

    assert await fetch_draft_titles(client) == []
    assert (await client.get(DRAFT_PATH)).status_code == 404


async def test_creating_the_assignment_deletes_its_draft(admin_client, draft_body):
    await admin_client.post("/assignments", json=draft_body)

    assert await fetch_draft_titles(admin_client) == []


async def test_refused_creation_keeps_the_draft(admin_client, draft_body, factory, subscription):
    subscription.seats_remaining = 0
    await factory.save_rows(subscription)

    await admin_client.post("/assignments", json=draft_body)

    assert await fetch_draft_titles(admin_client) == ["Reasoning"]


async def test_deleted_draft_is_not_found(admin_client, draft_body):
    await admin_client.delete(DRAFT_PATH)

    assert (await admin_client.get(DRAFT_PATH)).status_code == 404


async def test_draft_omits_a_deleted_group(admin_client, build_body, factory, institution):
    group = await factory.create_group(institution)
    body = build_body(idempotencyKey="term-1", mode="self_register", groupIds=[str(group.id)])
    await admin_client.put("/assignment-drafts", json=body)

    await admin_client.delete(f"/groups/{group.id}")

    draft = (await admin_client.get(DRAFT_PATH)).json()
    assert (draft["groupIds"], draft["destinationGroupId"]) == ([], None)
