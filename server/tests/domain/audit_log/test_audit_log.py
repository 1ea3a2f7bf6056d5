import pytest

from pathloom.domain.audit.models import AuditAction
from pathloom.domain.audit_log.categories import CATEGORIES_BY_ACTION


async def list_entries(client, **params):
    return (await client.get("/audit-entries", params=params)).json()["items"]


@pytest.fixture
async def promoted_mentor(admin_client, factory, institution):
    mentor = await factory.create_member(institution, "mentor")
    await admin_client.put(f"/staff/{mentor.id}/access", json={"role": "admin"})
    return mentor


def test_every_action_has_a_category():
    assert set(CATEGORIES_BY_ACTION) == set(AuditAction)


async def test_entry_names_the_actor_and_the_subject(admin_client, admin, promoted_mentor):
    [entry] = await list_entries(admin_client)

    assert entry["actorName"] == admin.full_name
    assert entry["subjectName"] == promoted_mentor.full_name


async def test_role_change_records_both_roles(admin_client, promoted_mentor):
    [entry] = await list_entries(admin_client)

    assert entry["details"] == {"oldRole": "mentor", "role": "admin"}


async def test_anonymized_subject_has_no_name(admin_client, promoted_mentor, factory):
    promoted_mentor.status = "anonymized"
    await factory.save_rows(promoted_mentor)

    [entry] = await list_entries(admin_client)

    assert entry["subjectName"] is None


async def test_category_filters_the_log(admin_client, promoted_mentor):
    await admin_client.patch("/institution", json={"name": "Renamed"})

    entries = await list_entries(admin_client, category="institution")

    assert [entry["action"] for entry in entries] == ["settings_changed"]


async def test_saving_unchanged_settings_records_nothing(admin_client, institution):
    await admin_client.patch("/institution", json={"name": institution.name})

    assert await list_entries(admin_client) == []


async def test_log_is_hidden_from_another_institution(promoted_mentor, factory, sign_in):
    other_admin = await factory.create_member(await factory.create_institution(), "admin")

    assert await list_entries(await sign_in(other_admin)) == []


async def test_price_entry_names_the_assessment(admin_client, factory):
    assessment = await factory.create_assessment()
    terms = {"assessmentId": str(assessment.id), "pricingModel": "per_test", "retailPrice": 2000}
    await admin_client.post("/subscriptions", json=terms)

    [entry] = await list_entries(admin_client)

    assert entry["subjectName"] == assessment.title
