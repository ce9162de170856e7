"""What all reports share: the format, the range, batches and who may read them."""

import pytest

from shoplark.reports import streaming
from shoplark.reports.schemas import ReportType
from tests.support.api import get_json, read_json, read_refusal
from tests.support.finance import (
    MARCH,
    build_dates,
    create_payable,
    finalize_payroll,
    parse_report,
    record_work,
    request_report,
)
from tests.support.privacy import submit_deletion
from tests.support.requests import build_sale_line, build_sale_request

YEAR = build_dates("2025-01-01", "2025-12-31")


@pytest.fixture
async def records(shop, owner, cashier, manager, create_order):
    """At least three rows for every report. All sales have the same time."""
    lines = [
        build_sale_line(await shop.create_product(sku=sku, stock_qty=9)) for sku in ("a-1", "B-1", "c-1")
    ]
    for index, client in enumerate([cashier, manager, cashier]):
        read_json(await client.post("/sales", json=build_sale_request(shop.store, lines)))
        await create_order(f"A-{index}")
        await create_payable(owner)
    for month in ("2025-01", "2025-02"):
        for client in (cashier, manager):
            await record_work(shop, client, f"{month}-10", 2)
        await finalize_payroll(shop, f"{month}-01")


async def download_all_reports(client, **fields):
    return {name: await request_report(client, name, YEAR, **fields) for name in ReportType}


async def read_all_reports(client, **fields):
    return {
        name: parse_report(response)
        for name, response in (await download_all_reports(client, **fields)).items()
    }


async def test_empty_range_gives_a_named_file_with_a_byte_order_mark_and_only_the_header(owner):
    response = await request_report(owner, "sales")

    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"
    assert "shoplark-sales-2025-03-01-to-2025-03-31.csv" in response.headers["Content-Disposition"]
    header, rest = response.content.split(b"\r\n")
    assert header.startswith(b"\xef\xbb\xbfDate,Time,")
    assert rest == b""
    assert (await get_json(owner, "/reports/summary", type="sales", **MARCH))["rowCount"] == 0


async def test_get_returns_the_same_file_as_post(shop, owner, product):
    await shop.create_sale(product)

    response = await owner.get("/reports", params=MARCH | {"type": "sales"})

    assert len(parse_report(response)) == 1
    assert response.content == (await request_report(owner, "sales")).content


async def test_summary_counts_the_rows_of_the_file(owner, records):
    for name, rows in (await read_all_reports(owner)).items():
        assert (await get_json(owner, "/reports/summary", type=name, **YEAR))["rowCount"] == len(rows) >= 3


async def test_batch_size_changes_no_file(owner, records, monkeypatch):
    expected_reports = await read_all_reports(owner)

    for batch_row_count in (1, 2, 3):
        monkeypatch.setattr(streaming, "BATCH_ROW_COUNT", batch_row_count)
        assert await read_all_reports(owner) == expected_reports


async def test_no_report_has_rows_of_another_company(records, other_shop):
    reports = await read_all_reports(other_shop.owner)

    assert [name for name, rows in reports.items() if rows] == ["statement"]


async def test_person_under_a_deletion_request_is_named_in_no_report(owner, cashier, manager, records):
    async def find_reports_with(text):
        return [
            name for name, response in (await download_all_reports(owner)).items() if text in response.text
        ]

    assert await find_reports_with("Ana Ruiz") == ["sales", "payroll"]

    for client in (cashier, manager):
        await submit_deletion(client)

    assert await find_reports_with("Ana Ruiz") == []
    assert await find_reports_with("Former staff") == ["sales", "payroll"]


@pytest.mark.parametrize(
    ("role", "expected_names"), [("manager", ["sales", "sale_lines", "stock"]), ("cashier", [])]
)
async def test_role_reads_only_its_reports(shop, role, expected_names):
    client = await shop.add_member(role)

    for name in ReportType:
        params = MARCH | {"type": name}
        responses = [await client.get(path, params=params) for path in ("/reports", "/reports/summary")]
        statuses = {response.status_code for response in [*responses, await request_report(client, name)]}
        assert statuses == {200 if name in expected_names else 403}, name


async def test_manager_cannot_ask_for_another_store(manager, other_store):
    response = await request_report(manager, "sales", storeId=other_store["id"])

    assert read_refusal(response) == (403, "wrong_store")


async def test_reversed_range_is_refused_before_the_file_starts(owner):
    response = await request_report(owner, "sales", build_dates("2025-03-02", "2025-03-01"))

    assert read_refusal(response) == (422, "invalid_range")
