import pytest

from tests.support.api import get_json, list_items, read_json, read_refusal
from tests.support.fixed_date import format_instant
from tests.support.payroll import (
    APRIL,
    FEBRUARY,
    JANUARY,
    MARCH,
    finalize_period,
    get_payslip,
    open_run,
    preview_payslip,
    request_finalization,
    request_run,
    set_pay,
)
from tests.support.staff_time import (
    correct_time,
    create_approved_leave,
    get_first_period_id,
    publish_shift,
    sync_clock_event,
    sync_work,
)


async def test_period_can_be_finalized_from_local_midnight_after_its_end(shop, set_time):
    run = await open_run(shop, APRIL)

    set_time(format_instant("2027-04-30 23:59"))
    assert read_refusal(await request_finalization(shop, run)) == (409, "period_not_ended")

    set_time(format_instant("2027-05-01 00:00"))
    assert read_json(await request_finalization(shop, run))["status"] == "final"


async def test_date_within_a_period_is_refused_with_its_start(shop):
    response = await request_run(shop, "2027-03-08")

    assert read_refusal(response) == (422, "invalid_period")
    assert response.json()["message"] == "That pay period starts on 1 March 2027."


async def test_missed_clock_out_blocks_finalizing_until_it_is_corrected(shop, owner, hourly_cashier):
    await sync_clock_event(shop, hourly_cashier, "in", "2027-03-08 09:00")
    run = await open_run(shop, MARCH)
    assert (
        [blocker["code"] for blocker in run["blockers"]]
        == run["payslips"][0]["issues"]
        == ["unreviewed_time"]
    )
    assert read_refusal(await request_finalization(shop, run)) == (409, "unreviewed_time")

    period_id = await get_first_period_id(shop, hourly_cashier, "2027-03-08")
    await correct_time(owner, hourly_cashier, "2027-03-08 09:00-17:00", periodId=period_id)

    assert read_json(await request_finalization(shop, run))["net"] == "80.00"


@pytest.mark.parametrize(
    ("wall_time", "expected_codes"), [("2027-03-31 22:00", ["still_clocked_in"]), ("2027-04-01 00:00", [])]
)
async def test_running_period_blocks_only_the_run_in_which_it_started(
    shop, hourly_cashier, set_time, wall_time, expected_codes
):
    set_time(format_instant("2027-04-01 02:00"))
    await sync_clock_event(shop, hourly_cashier, "in", wall_time)

    run = await open_run(shop, MARCH)

    assert [blocker["code"] for blocker in run["blockers"]] == expected_codes


async def test_total_that_changed_since_the_preview_is_refused(shop, hourly_cashier):
    run = await open_run(shop, MARCH)
    await sync_work(shop, hourly_cashier, "2027-03-08 09:00-17:00")

    assert read_refusal(await request_finalization(shop, run, expectedNet=run["net"])) == (
        409,
        "payroll_changed",
    )


async def test_pay_beyond_the_largest_amount_is_refused(shop, cashier):
    await set_pay(shop, cashier, hourlyRate="999999999999.99")
    await sync_work(shop, cashier, "2027-03-08 09:00-17:00")

    assert read_refusal(await request_finalization(shop, await open_run(shop, MARCH))) == (
        409,
        "amount_too_large",
    )


async def test_final_period_cannot_be_opened_again(shop):
    await finalize_period(shop, MARCH)

    assert read_refusal(await request_run(shop, MARCH)) == (409, "payroll_final")


async def test_final_payslip_equals_its_preview(shop, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-03-08 09:00-19:07")
    await create_approved_leave(shop, hourly_cashier, "2027-03-09", halfDay=True)
    draft = await preview_payslip(shop, hourly_cashier, MARCH)

    run = await finalize_period(shop, MARCH)

    assert await get_payslip(shop, run, hourly_cashier) == draft | {"status": "final"}


async def test_final_payslip_is_unchanged_by_later_edits(shop, owner, hourly_cashier):
    await sync_work(shop, hourly_cashier, "2027-02-08 09:00-19:00")
    run = await finalize_period(shop, FEBRUARY)
    payslip = await get_payslip(shop, run, hourly_cashier)
    period_id = await get_first_period_id(shop, hourly_cashier, "2027-02-08")

    await shop.set_pay_rate(hourly_cashier, JANUARY, hourlyRate="20.00")
    await correct_time(owner, hourly_cashier, "2027-02-08 09:00-12:00", periodId=period_id)
    await create_approved_leave(shop, hourly_cashier, "2027-02-09")
    await publish_shift(shop, hourly_cashier, "2027-02-08 09:00-17:00", breakMin=30)
    await shop.update_company(timezone="Asia/Tokyo", payPeriod="biweekly")
    await finalize_period(shop, MARCH)

    assert await get_payslip(shop, run, hourly_cashier) == payslip
    assert await get_json(owner, f"/payroll-runs/{run['id']}") == run


async def test_currency_is_fixed_once_there_are_payslips(shop, owner, salaried_cashier):
    await finalize_period(shop, MARCH)

    assert read_refusal(await owner.patch("/company", json={"currency": "EUR"})) == (409, "currency_fixed")


async def test_periods_are_paged_from_the_current_one_back(shop, owner, salaried_cashier):
    await finalize_period(shop, FEBRUARY)

    page = await get_json(owner, "/payroll-periods", limit=2)
    periods = page["items"] + await list_items(owner, "/payroll-periods", cursor=page["nextCursor"])

    assert [(period["periodStart"], period["status"], period["net"]) for period in periods] == [
        (APRIL, "current", None),
        (MARCH, "ended", None),
        (FEBRUARY, "final", "3000.00"),
    ]


async def test_first_fortnight_after_a_final_month_is_shortened(shop, salaried_cashier):
    await finalize_period(shop, FEBRUARY)
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2027-02-22")

    run = await finalize_period(shop, MARCH)

    assert (run["periodEnd"], run["net"]) == ("2027-03-07", "692.31")


async def test_first_month_after_a_final_fortnight_is_shortened(shop, salaried_cashier):
    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2027-03-03")
    await finalize_period(shop, "2027-03-03")
    await shop.update_company(payPeriod="monthly")

    runs = [await finalize_period(shop, start) for start in (MARCH, "2027-03-17")]

    assert [(run["periodEnd"], run["net"]) for run in runs] == [
        ("2027-03-02", "260.87"),
        ("2027-03-31", "1434.78"),
    ]


async def test_draft_of_an_earlier_pay_cycle_cannot_be_finalized(shop):
    run = await open_run(shop, MARCH)

    await shop.update_company(payPeriod="biweekly", payPeriodAnchorDate="2027-02-22")

    assert read_refusal(await request_finalization(shop, run)) == (409, "period_changed")
