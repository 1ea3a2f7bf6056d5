async def test_operator_finds_a_payment_by_its_reference(seller):
    await seller.start_sale()
    await seller.start_sale()
    expected, _ = (await seller.operator_client.get("/operator/payments")).json()["items"]

    response = await seller.operator_client.get(
        "/operator/payments", params={"search": expected["reference"].lower()}
    )

    assert response.json()["items"] == [expected]
