from uuid import uuid4

from tests.support.api import gather_statuses, list_values
from tests.support.finance import create_payable, get_payable, pay_payable, request_payable, request_payment


async def test_concurrent_repeats_create_one_bill(owner):
    payable_id = str(uuid4())

    statuses = await gather_statuses(*(request_payable(owner, id=payable_id) for _ in range(5)))

    assert statuses == [201] * 5
    assert await list_values(owner, "/payables", "id") == [payable_id]


async def test_concurrent_payments_never_exceed_the_amount(owner):
    payable = await create_payable(owner)

    statuses = await gather_statuses(*(request_payment(owner, payable, amount="30.00") for _ in range(5)))

    assert statuses == [201, 201, 201, 409, 409]
    assert (await get_payable(owner, payable))["outstanding"] == "10.00"


async def test_concurrent_repeats_pay_once(owner):
    payable, payment = await create_payable(owner), {"id": str(uuid4()), "amount": "30.00"}

    statuses = await gather_statuses(*(request_payment(owner, payable, **payment) for _ in range(5)))

    assert statuses == [201] * 5
    assert (await get_payable(owner, payable))["paidAmount"] == "30.00"


async def test_one_payment_id_pays_only_one_of_two_bills(owner):
    payables, payment_id = [await create_payable(owner) for _ in range(2)], str(uuid4())

    statuses = await gather_statuses(*(request_payment(owner, item, id=payment_id) for item in payables))

    assert statuses == [201, 409]
    assert await list_values(owner, "/payables", "status") == ["open", "paid"]


async def test_concurrent_undos_subtract_the_payment_once(owner):
    payable = await create_payable(owner)
    [payment] = (await pay_payable(owner, payable, amount="30.00"))["payments"]
    await pay_payable(owner, payable)

    statuses = await gather_statuses(*(owner.delete(f"/payable-payments/{payment['id']}") for _ in range(3)))

    assert set(statuses) <= {204, 404}
    assert (await get_payable(owner, payable))["paidAmount"] == "70.00"


async def test_payment_and_deletion_do_not_both_succeed(owner):
    payable = await create_payable(owner)

    statuses = await gather_statuses(
        request_payment(owner, payable), owner.delete(f"/payables/{payable['id']}")
    )

    assert statuses in ([201, 409], [204, 404])


async def test_payment_and_a_lower_amount_do_not_both_succeed(owner):
    payable = await create_payable(owner)

    statuses = await gather_statuses(
        request_payment(owner, payable, amount="80.00"),
        owner.patch(f"/payables/{payable['id']}", json={"amount": "50.00"}),
    )

    assert statuses in ([200, 409], [201, 409])
