import pytest

from tests.support.api import get_json, list_items, read_refusal
from tests.support.payroll import APRIL, MARCH, build_payslip_path, finalize_period, open_run
from tests.support.staff_time import get_schedule, list_notification_kinds


async def test_person_reads_their_payslip_only_once_it_is_final(shop, salaried_cashier):
    path = build_payslip_path(await open_run(shop, MARCH), salaried_cashier)
    assert read_refusal(await salaried_cashier.get(path)) == (403, "permission_denied")

    await finalize_period(shop, MARCH)

    assert (await get_json(salaried_cashier, path))["net"] == "3000.00"


@pytest.mark.parametrize("role", ["manager", "cashier"])
async def test_colleague_cannot_read_anyone_elses_pay(shop, salaried_cashier, role):
    colleague = await shop.add_member(role)
    run = await finalize_period(shop, MARCH)
    paths = [
        build_payslip_path(run, salaried_cashier),
        f"/payroll-runs/{run['id']}",
        "/payroll-periods",
        f"/wages?from={MARCH}&to={APRIL}",
    ]

    responses = [await colleague.get(path) for path in paths]

    assert set(map(read_refusal, responses)) == {(403, "permission_denied")}
    assert await list_items(colleague, "/payslips") == []


async def test_managers_schedule_has_no_planned_wages(shop, manager, salaried_cashier):
    assert "plannedWages" not in await get_schedule(shop, "2027-04-12", client=manager)


async def test_person_without_pay_gets_no_payslip_and_no_notification(shop, cashier, salaried_cashier):
    run = await finalize_period(shop, MARCH)

    assert read_refusal(await cashier.get(build_payslip_path(run, cashier))) == (404, "not_found")
    assert await list_notification_kinds(cashier) == []
