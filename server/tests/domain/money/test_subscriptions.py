import pytest
from sqlalchemy import select

from pathloom.domain.audit.models import AuditEntry
from tests.support.money import get_error_code


async def create_subscription(client, assessment, **overrides):
    body = {"assessmentId": str(assessment.id), "pricingModel": "per_test", "retailPrice": 2000}
    return await client.post("/subscriptions", json=body | overrides)


async def fetch_titles(client, **params):
    response = await client.get("/catalog", params=params)
    return [item["title"] for item in response.json()["items"]]


async def test_price_below_wholesale_is_refused(admin_client, factory):
    assessment = await factory.create_assessment()

    response = await create_subscription(admin_client, assessment, retailPrice=499)

    assert get_error_code(response) == "price_below_wholesale"


async def test_price_equal_to_wholesale_is_allowed(admin_client, factory):
    assessment = await factory.create_assessment()

    response = await create_subscription(admin_client, assessment, retailPrice=500)

    assert response.json()["retailPrice"] == 500


async def test_fraction_of_a_minor_unit_is_refused(admin_client, factory):
    assessment = await factory.create_assessment()

    response = await create_subscription(admin_client, assessment, retailPrice=2505.5)

    assert get_error_code(response) == "invalid_input"


async def test_second_subscription_to_one_assessment_is_refused(admin_client, factory):
    assessment = await factory.create_assessment()
    await create_subscription(admin_client, assessment)

    response = await create_subscription(admin_client, assessment)

    assert get_error_code(response) == "already_subscribed"


async def test_yearly_model_needs_a_yearly_price(admin_client, factory):
    assessment = await factory.create_assessment(yearly_price=None)

    response = await create_subscription(admin_client, assessment, pricingModel="subscription")

    assert get_error_code(response) == "pricing_model_unavailable"


@pytest.mark.parametrize(
    ("status", "expected_code"), [("draft", "not_found"), ("inactive", "assessment_not_on_sale")]
)
async def test_subscribing_needs_an_active_assessment(admin_client, factory, status, expected_code):
    assessment = await factory.create_assessment(status=status)

    assert get_error_code(await create_subscription(admin_client, assessment)) == expected_code


async def test_pending_institution_can_set_prices(create_seller, factory):
    seller = await create_seller(status="pending")

    response = await create_subscription(seller.admin_client, await factory.create_assessment())

    assert response.status_code == 201


async def test_price_change_is_audited(seller, fetch_all):
    path = f"/subscriptions/{seller.subscription.id}"

    await seller.admin_client.patch(path, json={"retailPrice": 2500})

    [details] = await fetch_all(select(AuditEntry.details))
    assert (details["old_price"], details["new_price"]) == (2000, 2500)


async def test_subscription_of_another_institution_is_not_found(seller, admin_client):
    path = f"/subscriptions/{seller.subscription.id}"

    assert (await admin_client.patch(path, json={"retailPrice": 2500})).status_code == 404


async def test_catalog_hides_the_terms_of_another_institution(seller, admin_client):
    response = await admin_client.get(f"/catalog/{seller.subscription.assessment_id}")

    assert response.json()["subscription"] is None


@pytest.mark.parametrize(("currency", "expected"), [("GHS", 6000), ("UGX", 18500), ("KWD", 1535)])
async def test_wholesale_cost_is_converted(create_seller, factory, currency, expected):
    seller = await create_seller(currency=currency)
    assessment = await factory.create_assessment(currency="USD", wholesale_cost=500)

    response = await seller.admin_client.get(f"/catalog/{assessment.id}")

    assert response.json()["wholesaleCost"] == expected


async def test_catalog_pages_list_subscribed_assessments_first(admin_client, factory, institution):
    await factory.create_assessment(title="Aptitude")
    await factory.create_subscription(institution, await factory.create_assessment(title="Values"))

    first_page = (await admin_client.get("/catalog", params={"limit": 1})).json()

    assert first_page["items"][0]["title"] == "Values"
    assert await fetch_titles(admin_client, cursor=first_page["nextCursor"]) == ["Aptitude"]


@pytest.mark.parametrize(
    "params", [{"search": "work"}, {"category": "Values"}, {"isSubscribed": 1}]
)
async def test_catalog_filters(admin_client, factory, institution, params):
    await factory.create_assessment(title="Career Interests")
    assessment = await factory.create_assessment(title="Work Values", category="Values")
    await factory.create_subscription(institution, assessment)

    assert await fetch_titles(admin_client, **params) == ["Work Values"]


@pytest.mark.parametrize("path", ["/catalog", "/payments"])
async def test_search_with_a_control_character_is_refused(admin_client, path):
    assert (await admin_client.get(path, params={"search": "a\x00"})).status_code == 422


async def test_sample_questions_carry_no_scores(admin_client, factory):
    options = [{"label": "Yes", "score": 1}, {"label": "No", "score": 0}]
    assessment = await factory.create_assessment(items=[{"text": "Ready?", "options": options}])

    response = await admin_client.get(f"/catalog/{assessment.id}")

    assert response.json()["sampleQuestions"][0]["options"] == [{"label": "Yes"}, {"label": "No"}]


async def test_timed_test_has_no_sample_questions(admin_client, factory):
    assessment = await factory.create_assessment(is_timed=True)

    assert (await admin_client.get(f"/catalog/{assessment.id}")).json()["sampleQuestions"] == []


@pytest.mark.parametrize("path", ["/catalog", "/payments", "/ledger-entries", "/finance/summary"])
async def test_group_manager_sees_no_prices(factory, institution, sign_in, path):
    client = await sign_in(await factory.create_member(institution, "group_manager"))

    assert (await client.get(path)).status_code == 403


async def test_offer_holds_the_split_of_its_saved_price(admin_client, factory, institution):
    assessment = await factory.create_assessment(wholesale_cost=500)
    await factory.create_subscription(institution, assessment, retail_price=2000)

    offer = (await admin_client.get(f"/catalog/{assessment.id}")).json()

    assert offer["split"]["institutionShare"] == 1300
