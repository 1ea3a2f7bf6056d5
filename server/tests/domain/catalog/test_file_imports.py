import json

import pytest

from tests.domain.catalog.definitions import build_definition, build_item, create_draft


@pytest.fixture
async def import_items(operator_client):
    draft_url = await create_draft(operator_client)

    async def upload_item_file(text):
        files = {"file": ("items.csv", text.encode())}
        return (await operator_client.post(f"{draft_url}/item-imports", files=files)).json()

    return upload_item_file


async def import_assessment(operator_client, content):
    files = {"file": ("assessment.json", content)}
    return (await operator_client.post("/operator/assessments/imports", files=files)).json()


async def test_items_are_appended_in_file_order(import_items):
    draft = await import_items(
        "My items\nText;Scale;Type;Reversed;Option 1;Score 1;Option 2;Score 2\n"
        "Work alone;helping;;yes\n\nPick two;social;multi;;Option 0;2;Option 1;-1"
    )

    assert draft["definition"]["items"] == [
        build_item(),
        build_item(text="Work alone", isReversed=True),
        build_item("multi", [2, -1], text="Pick two"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_details"),
    [
        ("text,scale\nA,social\nB,artistic", {"rowNumber": 3, "column": "scale"}),
        ("text,scale\n,social", {"rowNumber": 2, "column": "text"}),
        ("text,scale\nA, B,social", {"rowNumber": 2, "column": "text"}),
        ("text,scale,type\nA,social,essay", {"rowNumber": 2, "column": "type"}),
        ("text,scale,option1,score1\nA,social,B,0.5", {"rowNumber": 2, "column": "score1"}),
        ("text,scale,option1\nA,social,B", {"rowNumber": 2, "column": "score1"}),
        ("name,email\nAna,ana@example.org", {}),
    ],
)
async def test_invalid_item_file_names_the_cell(import_items, text, expected_details):
    error = await import_items(text)

    assert (error["code"], error["details"]) == ("invalid_item_file", expected_details)


async def test_misspelled_column_is_refused(import_items):
    error = await import_items("text,scale,Revresed\nA,social,yes")

    assert (error["code"], error["details"]) == ("unknown_item_column", {"column": "Revresed"})


async def test_item_limit_includes_existing_items(import_items):
    assert (await import_items("text,scale\n" + "A,social\n" * 300))["code"] == "too_many_items"


async def test_exported_definition_imports_unchanged(operator_client):
    url = await create_draft(
        operator_client, title="Intérêts 兴趣", items=[build_item(), build_item("multi", [2, -2])]
    )
    definition = (await operator_client.get(url)).json()["definition"]

    draft = await import_assessment(
        operator_client, json.dumps(definition, ensure_ascii=False).encode("utf-8-sig")
    )

    assert draft["definition"] == definition


async def test_misspelled_key_is_located(operator_client):
    definition = build_definition(items=[build_item(), build_item(reversed=True)])

    error = await import_assessment(operator_client, json.dumps(definition).encode())

    assert error["details"]["location"] == "items / 2 / reversed"


@pytest.mark.parametrize("content", [b"", b"name,email", b"[]", b"\x89PNG\x00\x00\x00"])
async def test_file_that_is_no_assessment_is_refused(operator_client, content):
    assert (await import_assessment(operator_client, content))["code"] == "invalid_assessment_file"
