async def test_operator_finds_a_payment_by_its_reference(seller):
    await seller.start_sale()
    await seller.start_sale()
    expected, _ = (await seller.operator_client.get("/operator/payments")).json()["items"]

    response = await seller.operator_client.get(
        "/operator/payments", params={"search": expected["reference"].lower()}
    )

    assert response.json()["items"] == [expected]


async def test_search_words_can_match_the_transaction_the_payer_and_the_institution(seller):
    await seller.start_sale()
    payment = await seller.start_sale()
    await payment.confirm_transfer(externalRef="TX-77120")
    expected = (await seller.admin_client.get(payment.path)).json()
    search = f"tx-77 {expected['payerName']} {seller.institution.name}"

    response = await seller.admin_client.get("/payments", params={"search": search})

    assert [item["id"] for item in response.json()["items"]] == [expected["id"]]
