import json
from secrets import token_hex

from shoplark.privacy import export, export_page
from shoplark.privacy.archive import stream_archive
from tests.support.api import read_json, read_refusal
from tests.support.cash_drawers import add_movement, close_drawer, open_drawer
from tests.support.hiring import BANK_ACCOUNT, ID_NUMBER, create_applicant, request_rejection, request_reveal
from tests.support.privacy import read_archive
from tests.support.refunds import refund_sale
from tests.support.shop import request_void


async def download_export(client):
    return read_archive(await client.get("/me/data/export"))


async def download_sections(client):
    return json.loads((await download_export(client))["your-data.json"])


async def test_export_holds_a_page_its_data_and_the_photo(member):
    files = await download_export(member)

    assert set(files) == {"your-data.html", "your-data.json", "id-photo-1.jpg"}
    assert files["id-photo-1.jpg"] == (await member.get(member.application["photoPath"])).content


async def test_export_holds_the_details_unmasked(member):
    account, company = await download_sections(member)

    assert account["account"][0]["email"] == member.account["email"]
    assert company["personal_details"] == [
        {
            "full_name": "Nia Bello",
            "phone": "+1 555 010 0142",
            "id_number": ID_NUMBER,
            "bank_account": BANK_ACCOUNT,
        }
    ]
    assert company["pay"][0]["hourly_rate"] == "16.00"


async def test_export_has_a_section_for_each_company(shared_member):
    _, *companies = await download_sections(shared_member)

    assert sorted(section["company"][0]["name"] for section in companies) == ["Corner Tea", "Rival Coffee"]
    assert [(len(section["job"]), len(section["pay"])) for section in companies] == [(1, 1), (1, 1)]


async def test_user_without_a_company_exports_the_account(api):
    [section] = await download_sections(await api.sign_up(full_name="Zoë 李"))

    assert section["account"][0]["full_name"] == "Zoë 李"


async def test_export_holds_only_own_sales(shop, member, product):
    sale = await shop.create_sale(product, client=member, qty=2)
    await shop.create_sale(product)

    _, company = await download_sections(member)

    assert [(row["receipt_code"], row["total"]) for row in company["sales"]] == [
        (sale["receiptCode"], "28.00")
    ]


async def test_sales_with_equal_times_are_each_exported_once_across_batches(
    shop, product, set_time, monkeypatch
):
    monkeypatch.setattr(export, "BATCH_ROW_COUNT", 2)
    receipt_codes = []
    for day in (1, 2, 2, 3, 4, 5):
        set_time(f"2025-03-0{day}T12:00Z")
        receipt_codes.append((await shop.create_sale(product))["receiptCode"])

    _, company = await download_sections(shop.owner)

    assert sorted(row["receipt_code"] for row in company["sales"]) == sorted(receipt_codes)


async def test_page_refers_to_the_json_file_for_the_rest_of_a_long_table(shop, product, monkeypatch):
    monkeypatch.setattr(export_page, "MAX_TABLE_ROWS", 2)
    sales = [await shop.create_sale(product) for _ in range(3)]

    page = (await download_export(shop.owner))["your-data.html"].decode()

    assert [sale["receiptCode"] in page for sale in sales] == [True, True, False]
    assert "These are the first 2. All are in your-data.json." in page


async def test_archive_sends_a_batch_before_it_reads_the_next():
    sent_byte_counts = [0]

    async def generate_batches():
        for _ in range(3):
            yield [{"text": token_hex(100_000)}]
            sent_byte_counts.append(0)

    async for chunk in stream_archive([{"notes": generate_batches()}], []):
        sent_byte_counts[-1] += len(chunk)

    assert min(sent_byte_counts[:3]) > 50_000


async def test_export_holds_only_own_voids(shop, manager, product):
    read_json(await request_void(manager, await shop.create_sale(product), reason="Wrong tin"))
    await shop.void_sale(await shop.create_sale(product))

    _, company = await download_sections(manager)

    assert [row["void_reason"] for row in company["voids"]] == ["Wrong tin"]


async def test_export_holds_only_own_refunds(shop, manager, product):
    sale = await shop.create_sale(product, qty=2)
    await refund_sale(manager, sale, reason="Wrong tin")
    await refund_sale(shop.owner, sale)

    _, company = await download_sections(manager)

    assert [(row["total"], row["reason"]) for row in company["refunds"]] == [("14.00", "Wrong tin")]


async def test_export_holds_only_own_cash_records(shop, cashier):
    await shop.update_store(usesCashDrawer=True)
    drawer = await open_drawer(shop.owner, shop.store)
    await add_movement(cashier, drawer, "out", "4.00")
    await add_movement(shop.owner, drawer, "in", "9.00")
    await close_drawer(cashier, drawer, "105.00")

    _, company = await download_sections(cashier)

    assert company["drawer_openings"] == []
    assert [row["amount"] for row in company["cash_movements"]] == ["-4.00"]
    assert [row["counted"] for row in company["drawer_counts"]] == ["105.00"]


async def test_owners_export_holds_nothing_of_their_staff(owner, member):
    read_json(await request_reveal(owner, member, "idNumber"))

    files = await download_export(owner)

    text = b"".join(files.values()).decode()
    staff_values = ["Nia", member.account["email"], member.account["id"], ID_NUMBER, '"16.00"']
    assert set(files) == {"your-data.html", "your-data.json"}
    assert [value for value in staff_values if value in text] == []


async def test_page_escapes_user_text(shop):
    markup = "<script>alert(1)</script>"
    await shop.update_company(name=markup)
    applicant = await create_applicant(shop, fullName=markup)
    read_json(await request_rejection(shop, applicant, markup))

    page = (await download_export(applicant))["your-data.html"].decode()

    assert "<script" not in page
    assert page.count("&lt;script&gt;alert(1)&lt;/script&gt;") == 3


async def test_page_spells_out_enum_values_and_weekdays(member):
    page = (await download_export(member))["your-data.html"].decode()

    assert "<td>Application approved</td>" in page
    assert "<td>Monday, Tuesday, Wednesday, Thursday, Friday</td>" in page


async def test_export_is_not_cached(member):
    assert (await member.get("/me/data/export")).headers["Cache-Control"] == "no-store"


async def test_export_is_limited_to_20_an_hour(api):
    client = await api.sign_up()
    for _ in range(20):
        await download_export(client)

    assert read_refusal(await client.get("/me/data/export")) == (429, "rate_limited")
