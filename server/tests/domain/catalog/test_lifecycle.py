import asyncio

import pytest
from sqlalchemy import select

from pathloom.domain.catalog.models import Item
from tests.domain.catalog.definitions import SCALE, build_definition, build_item, create_draft


@pytest.fixture
async def draft_url(operator_client):
    return await create_draft(operator_client)


@pytest.fixture
async def published_url(operator_client, draft_url):
    await operator_client.post(f"{draft_url}/publish")
    return draft_url


def build_update(**overrides):
    return {"revision": 1, "definition": build_definition(**overrides)}


async def test_list_filters_by_status(operator_client, published_url):
    await create_draft(operator_client, title="Values")

    response = await operator_client.get("/operator/assessments", params={"status": "draft"})

    assert [item["title"] for item in response.json()["items"]] == ["Values"]


async def test_update_replaces_the_items(operator_client, draft_url):
    items = [build_item(text="Coach"), build_item("single", [1, 5])]

    await operator_client.put(draft_url, json=build_update(items=items))

    assert (await operator_client.get(draft_url)).json()["definition"]["items"] == items


async def test_likert_item_is_stored_with_the_assessment_labels(operator_client, begin_transaction):
    await create_draft(operator_client, likertLabels=list("ABCDE"))

    async with begin_transaction() as db_session:
        options = await db_session.scalar(select(Item.options))

    assert options == [{"label": label, "score": score} for score, label in enumerate("ABCDE", 1)]


async def test_only_one_of_two_concurrent_edits_is_saved(operator_client, draft_url):
    responses = await asyncio.gather(
        *(operator_client.put(draft_url, json=build_update(title=title)) for title in "AB")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


@pytest.mark.parametrize("scales", [[SCALE, SCALE], [SCALE | {"minScore": 5}]])
async def test_repeated_key_or_empty_range_is_refused(operator_client, scales):
    response = await operator_client.post(
        "/operator/assessments", json=build_definition(scales=scales)
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("item", "expected_code"),
    [
        (build_item(scaleKey="artistic"), "unknown_scale"),
        (build_item("likert5", [5, 4, 3, 2, 1]), "invalid_likert_options"),
        (build_item("single", [1]), "too_few_options"),
        (build_item("single", [1, 6]), "score_out_of_range"),
        (build_item("single", [1, 1]), "constant_score"),
        (build_item("multi", [1, -1]), "constant_score"),
        (build_item("single", [1, 5], isReversed=True), "reversed_choice_item"),
        (build_item("multi", options=[{"label": "A", "score": 2}] * 2), "duplicate_options"),
    ],
)
async def test_publishing_names_the_item_at_fault(operator_client, item, expected_code):
    url = await create_draft(operator_client, items=[build_item(), item])

    [problem] = (await operator_client.post(f"{url}/publish")).json()["details"]["problems"]

    assert (problem["itemNumber"], problem["code"]) == (2, expected_code)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"items": []}, "no_items"),
        ({"scales": [SCALE, SCALE | {"key": "artistic"}]}, "scale_unused"),
        ({"scales": [SCALE | {"description": ""}]}, "scale_text_missing"),
    ],
)
async def test_draft_lists_what_prevents_publishing(operator_client, overrides, expected_code):
    url = await create_draft(operator_client, **overrides)

    [problem] = (await operator_client.get(url)).json()["publishProblems"]

    assert problem["code"] == expected_code


async def test_publishing_needs_an_exchange_rate(operator_client):
    url = await create_draft(operator_client, currency="EUR")

    response = await operator_client.post(f"{url}/publish")

    assert response.json()["code"] == "currency_not_configured"


async def test_published_assessment_cannot_be_edited(operator_client, published_url):
    response = await operator_client.put(published_url, json=build_update())

    assert response.json()["code"] == "assessment_frozen"


async def test_published_assessment_cannot_be_deleted(operator_client, published_url):
    assert (await operator_client.delete(published_url)).json()["code"] == "assessment_frozen"


async def test_prices_stay_editable_after_publishing(operator_client, published_url):
    prices = {"wholesaleCost": 700, "yearlyPrice": 90000}

    await operator_client.put(f"{published_url}/prices", json=prices)

    definition = (await operator_client.get(published_url)).json()["definition"]
    assert prices.items() <= definition.items()


async def test_duplicate_is_a_draft_with_the_same_content(operator_client, published_url):
    original = (await operator_client.get(published_url)).json()

    duplicate = (await operator_client.post(f"{published_url}/duplicate")).json()

    assert duplicate["status"] == "draft"
    assert duplicate["definition"] == original["definition"] | {"title": "Interests (copy)"}


async def test_deactivated_assessment_can_be_published_again(operator_client, published_url):
    statuses = [
        (await operator_client.post(f"{published_url}/{action}")).json()["status"]
        for action in ("deactivate", "publish")
    ]

    assert statuses == ["inactive", "active"]


async def test_draft_cannot_be_deactivated(operator_client, draft_url):
    assert (await operator_client.post(f"{draft_url}/deactivate")).status_code == 409


async def test_deleted_draft_is_not_found(operator_client, draft_url):
    await operator_client.delete(draft_url)

    assert (await operator_client.get(draft_url)).status_code == 404
