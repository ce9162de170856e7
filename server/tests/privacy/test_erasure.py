from shoplark.accounts.models import ERASED_EMAIL_SUFFIX
from shoplark.privacy import erasure
from tests.support.api import PASSWORD, Api, get_json, list_items, list_values, read_json, read_refusal
from tests.support.images import upload_photo
from tests.support.privacy import (
    cancel_deletion,
    erase_open_request,
    get_open_request_path,
    submit_deletion,
)
from tests.support.social import sign_in_with_provider


async def list_company_rows(shop):
    tables = await shop.api.dump_tables()
    return [row for rows in tables.values() for row in rows if shop.company["id"] in map(str, row)]


async def test_completion_record_keeps_the_counts(shop, member):
    await submit_deletion(member)
    request = await get_json(shop.owner, await get_open_request_path(shop))

    record = await erase_open_request(shop)

    assert record["completedAt"] is not None
    assert record == request | {"status": "done", "completedAt": record["completedAt"]}


async def test_open_requests_are_listed_before_newer_done_ones(shop, member, cashier):
    await submit_deletion(member)
    await submit_deletion(cashier)
    newer_id, older_id = await list_values(shop.owner, "/deletion-requests", "id")

    read_json(await shop.owner.post(f"/deletion-requests/{newer_id}/erase"))

    assert await list_values(shop.owner, "/deletion-requests", "id") == [older_id, newer_id]


async def test_erasure_marks_the_owners_notification_as_read(shop, member):
    await submit_deletion(member)

    await erase_open_request(shop)

    assert (await get_json(shop.owner, "/badges"))["unreadNotificationCount"] == 0


async def test_repeated_erasure_changes_nothing(api, shop, member):
    await submit_deletion(member)
    record = await erase_open_request(shop)
    tables = await api.dump_tables()

    assert read_json(await shop.owner.post(f"/deletion-requests/{record['id']}/erase")) == record
    assert await api.dump_tables() == tables


async def test_failed_erasure_changes_nothing(app, api, shop, member, monkeypatch):
    async def fail_erasure(*_):
        raise RuntimeError

    await submit_deletion(member)
    owner = await Api(app, raise_app_exceptions=False).sign_in(shop.owner.account["email"])
    tables = await api.dump_tables()
    monkeypatch.setattr(erasure, "delete_unattached_id_photos", fail_erasure)

    response = await owner.post(f"{await get_open_request_path(shop)}/erase")

    assert response.status_code == 500
    assert await api.dump_tables() == tables


async def test_employment_ends_on_the_local_date_of_the_request(shop, member, set_time):
    set_time("2025-03-31T20:30-04:00")
    await submit_deletion(member)
    set_time("2025-04-10T12:00-04:00")

    await erase_open_request(shop)

    assert (await shop.get_employee(member))["endDate"] == "2025-03-31"


async def test_password_stops_working(api, shop, member):
    await submit_deletion(member)

    await erase_open_request(shop)

    assert read_refusal(await api.request_sign_in(member.account["email"])) == (401, "invalid_credentials")


async def test_token_of_a_person_who_can_have_no_queue_stops_working(shop, applicant):
    await submit_deletion(applicant)

    await erase_open_request(shop)

    assert read_refusal(await applicant.get("/me")) == (401, "invalid_token")


async def test_email_of_an_erased_account_cannot_sign_up(api):
    request = {"email": f"sam{ERASED_EMAIL_SUFFIX}", "password": PASSWORD, "fullName": "Sam Patel"}

    response = await api.create_client().post("/auth/signup", json=request)

    assert list(response.json()["fields"]) == ["email"]


async def test_email_signs_up_again_as_an_unrelated_user(api, shop, member):
    await submit_deletion(member)
    await erase_open_request(shop)

    client = await api.sign_up(email=member.account["email"])

    assert client.account["id"] != member.account["id"]
    assert await get_json(client, "/me/data") == {"companies": []}


async def test_provider_identity_signs_in_again_as_an_unrelated_user(api, provider):
    client = await sign_in_with_provider(api, provider)

    await submit_deletion(client)

    assert (await sign_in_with_provider(api, provider)).account["id"] != client.account["id"]


async def test_account_without_company_data_is_erased_at_once(api):
    client = await api.sign_up(full_name="Robin Okafor")
    await upload_photo(client, purpose="id_photo")

    assert (await submit_deletion(client))["status"] == "done"

    stored_text = await api.dump_text()
    assert "Robin Okafor" not in stored_text
    assert client.account["email"] not in stored_text
    assert (await api.dump_tables())["files"] == []


async def test_erasing_an_applicant_deletes_the_application_and_photo(api, shop, applicant):
    await submit_deletion(applicant)

    await erase_open_request(shop)

    assert read_refusal(await shop.owner.get(applicant.application_path)) == (404, "not_found")
    assert (await api.dump_tables())["files"] == []


async def test_erasure_leaves_the_other_company_alone(shop, other_shop, shared_member):
    await submit_deletion(shared_member)
    rows = await list_company_rows(other_shop)

    await erase_open_request(shop)

    assert await list_company_rows(other_shop) == rows


async def test_account_is_erased_with_the_last_request(shop, other_shop, shared_member):
    await submit_deletion(shared_member)

    await erase_open_request(shop)
    assert not (await get_json(shared_member, "/me"))["isErased"]

    await erase_open_request(other_shop)
    assert (await get_json(shared_member, "/me"))["isErased"]


async def test_second_request_skips_a_company_that_has_erased(shop, shared_member):
    await submit_deletion(shared_member)
    await erase_open_request(shop)
    await cancel_deletion(shared_member)

    await submit_deletion(shared_member)

    assert await list_items(shop.owner, "/deletion-requests", status="open") == []
