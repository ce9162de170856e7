"""Who can read an ID photo, ID number or bank account, and how they are stored."""

import logging

import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.support.api import get_json, list_items, read_refusal
from tests.support.hiring import (
    BANK_ACCOUNT,
    ID_NUMBER,
    approve_applicant,
    create_applicant,
    create_invite,
    reject_applicant,
    request_resubmission,
    request_reveal,
    request_submission,
)
from tests.support.images import encode_image, request_upload, upload_photo
from tests.support.requests import build_product_request

JPEG_MARKER = "JFIF"


def find_plain_values(text):
    return [value for value in (ID_NUMBER, BANK_ACCOUNT, JPEG_MARKER) if value in text]


@pytest.fixture(params=["submitted", "approved"])
async def person(request, shop, applicant):
    if request.param == "approved":
        await approve_applicant(shop, applicant)
    return applicant


@pytest.fixture
async def unauthorized_clients(api, shop, other_shop, manager, cashier):
    """A manager, a cashier, another applicant, another company's owner and an anonymous caller."""
    return [manager, cashier, await create_applicant(shop), other_shop.owner, api.create_client()]


async def request_value(client, person, name):
    if name == "photo":
        return await client.get(person.application["photoPath"])
    if name == "thumbnail":
        return await client.get(person.application["photoPath"], params={"size": "thumbnail"})
    if name == "application":
        return await client.get(person.application_path)
    return await request_reveal(client, person, name)


async def reveal_all_values(owner, person):
    return "".join(
        [(await request_value(owner, person, name)).text for name in ("idNumber", "bankAccount", "photo")]
    )


@pytest.mark.parametrize("name", ["idNumber", "bankAccount", "photo", "thumbnail", "application"])
async def test_unauthorized_callers_are_refused(person, unauthorized_clients, name):
    statuses = [(await request_value(client, person, name)).status_code for client in unauthorized_clients]

    assert statuses == [403, 403, 403, 403, 401]


@pytest.mark.parametrize(
    ("name", "expected_value", "expected_action"),
    [
        ("idNumber", ID_NUMBER, "id_number_revealed"),
        ("bankAccount", BANK_ACCOUNT, "bank_account_revealed"),
        ("photo", JPEG_MARKER, "id_photo_revealed"),
        ("thumbnail", JPEG_MARKER, "id_photo_revealed"),
    ],
)
async def test_each_reveal_is_audited(owner, person, name, expected_value, expected_action):
    for _ in range(2):
        assert expected_value in (await request_value(owner, person, name)).text

    entries = await list_items(owner, "/audit-entries", limit=2)
    summaries = [(entry["action"], entry["actorName"], entry["personName"]) for entry in entries]
    assert summaries == [(expected_action, "Sam Patel", "Nia Bello")] * 2


async def test_owner_receives_masked_values_by_default(owner, person):
    review = await get_json(owner, person.application_path)

    assert (review["idNumber"], review["bankAccount"]) == ("•••• 4821", "•••• 3000")


async def test_person_downloads_their_own_photo_uncached(person):
    response = await request_value(person, person, "photo")

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_owner_cannot_read_a_photo_before_it_is_submitted(owner, applicant):
    response = await owner.get(await upload_photo(applicant, purpose="id_photo"))

    assert read_refusal(response) == (403, "file_forbidden")


@pytest.fixture(params=["attached", "unattached"])
async def id_photo_path(request, applicant):
    if request.param == "attached":
        return applicant.application["photoPath"]
    return await upload_photo(applicant, purpose="id_photo")


async def test_another_user_cannot_submit_the_photo(api, shop, id_photo_path):
    response = await request_submission(
        await api.sign_up(), await create_invite(shop), photoPath=id_photo_path
    )

    assert read_refusal(response) == (403, "file_forbidden")


async def test_another_user_cannot_resubmit_with_the_photo(shop, id_photo_path):
    other_applicant = await create_applicant(shop)
    await reject_applicant(shop, other_applicant)

    response = await request_resubmission(other_applicant, photoPath=id_photo_path)

    assert read_refusal(response) == (403, "file_forbidden")


async def test_id_photo_cannot_become_a_product_photo(owner, product, id_photo_path):
    responses = [
        await owner.post("/products", json=build_product_request(photoPath=id_photo_path)),
        await owner.patch(f"/products/{product['id']}", json={"photoPath": id_photo_path}),
    ]

    assert list(map(read_refusal, responses)) == [(403, "file_forbidden")] * 2


async def test_product_photo_cannot_become_an_id_photo(owner, other_shop):
    response = await request_submission(
        owner, await create_invite(other_shop), photoPath=await upload_photo(owner)
    )

    assert read_refusal(response) == (403, "file_forbidden")


async def test_id_photo_uploads_are_limited_to_30(owner):
    responses = [await request_upload(owner, encode_image(), purpose="id_photo") for _ in range(31)]

    assert [response.status_code for response in responses] == [201] * 30 + [429]


async def test_database_holds_no_plain_value(api, owner, person):
    await reveal_all_values(owner, person)

    dump = await api.dump_text()

    assert "Nia Bello" in dump
    assert find_plain_values(dump) == []


async def test_log_holds_no_plain_value_or_name(shop, owner, caplog):
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    applicant = await create_applicant(shop)
    await approve_applicant(shop, applicant)
    await reveal_all_values(owner, applicant)

    assert "INSERT INTO profiles" in caplog.text
    assert find_plain_values(caplog.text) == []
    assert "Nia Bello" not in caplog.text


async def test_refusal_does_not_echo_the_values(api, shop):
    response = await request_submission(
        await api.sign_up(), await create_invite(shop), idNumber=ID_NUMBER * 20
    )

    assert (response.status_code, find_plain_values(response.text)) == (422, [])


@pytest.fixture
def set_encryption_keys(settings, monkeypatch):
    return lambda *keys: monkeypatch.setattr(settings, "encryption_keys", SecretStr(",".join(keys)))


async def test_stored_values_stay_readable_after_key_rotation(
    settings, owner, applicant, set_encryption_keys
):
    set_encryption_keys(Fernet.generate_key().decode(), settings.encryption_keys.get_secret_value())

    assert len(find_plain_values(await reveal_all_values(owner, applicant))) == 3


async def test_new_values_are_encrypted_with_the_first_key(settings, shop, owner, set_encryption_keys):
    new_key = Fernet.generate_key().decode()
    set_encryption_keys(new_key, settings.encryption_keys.get_secret_value())
    applicant = await create_applicant(shop)

    set_encryption_keys(new_key)

    assert len(find_plain_values(await reveal_all_values(owner, applicant))) == 3
