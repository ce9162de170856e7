from io import BytesIO
from zipfile import ZipFile

from tests.support.api import PASSWORD, check_no_content, list_items, read_json, use_tokens


async def request_deletion(client, password=PASSWORD):
    return await client.post("/deletion-requests", json={"password": password})


async def submit_deletion(client):
    return read_json(await request_deletion(client))


async def cancel_deletion(client):
    check_no_content(await client.delete("/me/deletion-request"))


async def request_deletion_by_owner(shop, client):
    return await shop.owner.post(f"/people/{client.account['id']}/deletion-request")


async def submit_deletion_by_owner(shop, client):
    return read_json(await request_deletion_by_owner(shop, client))


async def list_deletion_requests(shop, **params):
    return await list_items(shop.owner, "/deletion-requests", **params)


async def get_open_request_path(shop):
    [request] = await list_deletion_requests(shop, status="open")
    return f"/deletion-requests/{request['id']}"


async def erase_open_request(shop):
    return read_json(await shop.owner.post(f"{await get_open_request_path(shop)}/erase"))


async def request_company_deletion(shop, **overrides):
    request = {"name": shop.company["name"], "password": PASSWORD} | overrides
    return await shop.owner.post("/company/deletion", json=request)


async def schedule_company_deletion(shop):
    check_no_content(await request_company_deletion(shop))


async def renew_tokens(api, *clients):
    """Sign `clients` in again, after the clock has passed the expiry of their tokens."""
    for client in clients:
        use_tokens(client, read_json(await api.request_sign_in(client.account["email"])))


def read_archive(response):
    """Return the content of a ZIP response by file name."""
    assert response.is_success, response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}
