import pytest

SETTING = {"unitsPerUsd": "129.5", "bankInstructions": "Account 12"}


async def test_currency_in_use_without_a_setting_is_listed_first(
    operator_client, factory, currency_settings
):
    await factory.create_institution(currency="NGN")

    first_item = (await operator_client.get("/operator/currencies")).json()["items"][0]

    assert (first_item["code"], first_item["setting"]) == ("NGN", None)


async def test_saving_again_replaces_the_setting(operator_client):
    await operator_client.put("/operator/currencies/KES", json=SETTING)

    await operator_client.put("/operator/currencies/KES", json=SETTING | {"unitsPerUsd": "130"})

    [item] = (await operator_client.get("/operator/currencies")).json()["items"]
    assert item["setting"]["unitsPerUsd"] == 130


@pytest.mark.parametrize(
    ("currency", "overrides"),
    [
        ("KES", {"unitsPerUsd": "0"}),
        ("KES", {"unitsPerUsd": "0.000000001"}),
        ("KES", {"bankInstructions": None}),
        ("KES", {"cardPaymentUrl": "http://pay.example.org"}),
        ("USD", {}),
        ("ZZZ", {}),
    ],
)
async def test_invalid_setting_is_refused(operator_client, currency, overrides):
    response = await operator_client.put(
        f"/operator/currencies/{currency}", json=SETTING | overrides
    )

    assert response.status_code == 422
