from tests.support.api import list_items, read_json
from tests.support.images import upload_photo

ID_NUMBER = "QX73914821"
BANK_ACCOUNT = "DE89370400440532013000"
CORRECTABLE_FIELDS = {"fullName": "Nia Bello", "phone": "+1 555 010 0142", "startDate": "2025-03-10"}


async def create_invite(shop, role="cashier"):
    return read_json(await shop.owner.post("/invite-codes", json={"role": role, "storeId": shop.store["id"]}))


async def request_lookup(client, code):
    return await client.post("/invite-codes/lookup", json={"inviteCode": code})


async def build_application_request(client, invite, **overrides):
    """Return a valid request, for which `client` uploads an ID photo."""
    return {
        **CORRECTABLE_FIELDS,
        "inviteCode": invite["code"],
        "idNumber": ID_NUMBER,
        "bankAccount": BANK_ACCOUNT,
        "photoPath": await upload_photo(client, purpose="id_photo"),
        **overrides,
    }


async def request_submission(client, invite, **overrides):
    request = await build_application_request(client, invite, **overrides)
    return await client.post("/entry-applications", json=request)


async def create_applicant(shop, client=None, **overrides):
    """Return a client with its submitted application in `application` and its path in `application_path`."""
    client = client or await shop.api.sign_up(full_name="Nia")
    client.application = read_json(await request_submission(client, await create_invite(shop), **overrides))
    client.application_path = f"/entry-applications/{client.application['id']}"
    return client


async def request_approval(shop, applicant, **overrides):
    terms = {"role": "cashier", "storeId": shop.store["id"], "hourlyRate": "16.00", "annualLeaveDays": 12}
    return await shop.owner.post(f"{applicant.application_path}/approve", json=terms | overrides)


async def approve_applicant(shop, applicant, **overrides):
    approval = read_json(await request_approval(shop, applicant, **overrides))
    applicant.employee_path = f"/employees/{approval['employeeId']}"


async def request_rejection(shop, applicant, reason="The photo is blurred."):
    return await shop.owner.post(f"{applicant.application_path}/reject", json={"reason": reason})


async def reject_applicant(shop, applicant):
    read_json(await request_rejection(shop, applicant))


async def request_resubmission(applicant, **overrides):
    return await applicant.post(f"{applicant.application_path}/resubmit", json=CORRECTABLE_FIELDS | overrides)


async def get_own_application(applicant):
    [application] = await list_items(applicant, "/me/entry-applications")
    return application


async def request_reveal(client, applicant, field):
    return await client.post(f"/profiles/{applicant.application['profileId']}/reveal", json={"field": field})
