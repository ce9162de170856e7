import pytest

from shoplark.privacy.retention import erase_due_people
from tests.support.privacy import (
    erase_open_request,
    request_deletion,
    submit_deletion,
    submit_deletion_by_owner,
)

REQUEST_SUBJECT = "We received your request to delete your data"
COMPLETION_SUBJECT = "Your data has been deleted"


async def test_request_and_completion_are_each_confirmed_once(shop, other_shop, shared_member, mails):
    await submit_deletion(shared_member)
    await submit_deletion(shared_member)
    await erase_open_request(shop)
    await erase_open_request(other_shop)

    assert [mail.subject for mail in mails] == [REQUEST_SUBJECT, COMPLETION_SUBJECT]
    assert {mail.recipient for mail in mails} == {shared_member.account["email"]}


async def test_request_mail_gives_the_deadline_with_its_time_zone(member, mails, set_time):
    set_time("2025-04-01T21:30-04:00")

    await submit_deletion(member)

    assert "erased by 2 May 2025, 01:30 UTC" in mails[0].text


async def test_immediate_erasure_sends_only_the_completion(api, mails):
    client = await api.sign_up()

    await submit_deletion(client)

    assert [(mail.recipient, mail.subject) for mail in mails] == [
        (client.account["email"], COMPLETION_SUBJECT)
    ]


async def test_refused_request_sends_nothing(owner, mails):
    await request_deletion(owner)

    assert mails == []


async def test_owners_request_sends_nothing(shop, former_member, mails):
    await submit_deletion_by_owner(shop, former_member)
    await erase_open_request(shop)

    assert mails == []


@pytest.mark.usefixtures("mail_outage")
async def test_mail_outage_stops_no_erasure_and_logs_no_address(
    api, member, job_context, advance_time, caplog
):
    await submit_deletion(member)
    advance_time(days=30)

    await erase_due_people(job_context)

    assert caplog.text.count("Sending mail failed") == 2
    assert member.account["email"] not in await api.dump_text() + caplog.text
