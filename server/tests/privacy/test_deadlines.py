"""The job that completes requests on their last day."""

import asyncio

import pytest

from shoplark.privacy import erasure
from shoplark.privacy.retention import erase_due_people
from tests.support.api import build_stand_ins, run_app
from tests.support.privacy import submit_deletion, submit_deletion_by_owner
from tests.support.sockets import TIMEOUT_SECONDS


async def list_request_statuses(api):
    return sorted(request.status for request in (await api.dump_tables())["deletion_requests"])


@pytest.mark.parametrize(("minutes_left", "expected_status"), [(120, "open"), (1, "done")])
async def test_request_is_completed_just_before_its_deadline(
    api, member, job_context, advance_time, minutes_left, expected_status
):
    await submit_deletion(member)
    advance_time(days=30, minutes=-minutes_left)

    await erase_due_people(job_context)

    assert await list_request_statuses(api) == [expected_status]


async def test_owners_request_is_completed_without_the_account(
    api, shop, former_member, job_context, advance_time
):
    await submit_deletion_by_owner(shop, former_member)
    advance_time(days=30)

    await erase_due_people(job_context)

    assert "Nia Bello" not in await api.dump_text()
    assert (await api.request_sign_in(former_member.account["email"])).status_code == 200


async def test_second_run_changes_nothing(api, member, job_context, advance_time):
    await submit_deletion(member)
    advance_time(days=30)
    await erase_due_people(job_context)
    tables = await api.dump_tables()

    await erase_due_people(job_context)

    assert await api.dump_tables() == tables


async def test_two_servers_erase_and_confirm_once(
    api, settings, shared_member, job_context, advance_time, mails, caplog
):
    await submit_deletion(shared_member)
    mails.clear()
    advance_time(days=30)

    async with run_app(settings, **build_stand_ins() | {"mailer": job_context.mailer}) as other_app:
        await asyncio.gather(erase_due_people(job_context), erase_due_people(other_app.state.job_context))

    actions = [entry.action for entry in (await api.dump_tables())["audit_entries"]]
    assert await list_request_statuses(api) == ["done", "done"]
    assert (actions.count("data_erased"), len(mails)) == (2, 1)
    assert "ERROR" not in caplog.text


async def test_started_server_completes_a_request_that_fell_due_while_it_was_down(
    api, settings, member, advance_time
):
    await submit_deletion(member)
    advance_time(days=45)
    stand_ins = build_stand_ins()
    loop, is_mail_sent = asyncio.get_running_loop(), asyncio.Event()
    stand_ins["mailer"].send_mail = lambda _mail: loop.call_soon_threadsafe(is_mail_sent.set)

    async with run_app(settings.model_copy(update={"run_jobs": True}), **stand_ins):
        await asyncio.wait_for(is_mail_sent.wait(), TIMEOUT_SECONDS)

    assert await list_request_statuses(api) == ["done"]


async def test_failing_request_does_not_block_the_others(
    api, member, cashier, job_context, advance_time, monkeypatch, caplog
):
    end_employment = erasure.end_employment

    async def fail_for_member(session, company, request):
        if str(request.user_id) == member.account["id"]:
            raise RuntimeError("Simulated failure")
        await end_employment(session, company, request)

    await submit_deletion(member)
    await submit_deletion(cashier)
    advance_time(days=30)
    monkeypatch.setattr(erasure, "end_employment", fail_for_member)

    await erase_due_people(job_context)

    assert await list_request_statuses(api) == ["done", "open"]
    assert "Simulated failure" in caplog.text
