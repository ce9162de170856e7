import io
import re
from datetime import date
from zipfile import ZipFile

import pytest
from openpyxl import Workbook

from shoplark.product_imports import workbooks
from shoplark.product_imports.workbooks import read_workbook
from tests.product_imports.reading import catch_refusal, list_results
from tests.support.imports import get_refusals, import_file, read_catalog

HEADER = ["SKU", "Price"]


def build_workbook(*sheets):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def encode_rows(*rows):
    return encode_workbook(build_workbook(rows))


def replace_xml(content, pattern, replacement):
    """Return the workbook `content` with XML that openpyxl does not write."""
    buffer = io.BytesIO()
    with ZipFile(io.BytesIO(content)) as source, ZipFile(buffer, "w") as target:
        assert re.search(pattern, source.read("xl/worksheets/sheet1.xml"))
        for name in source.namelist():
            target.writestr(name, re.sub(pattern, replacement, source.read(name)))
    return buffer.getvalue()


async def test_workbook_is_imported_with_the_row_numbers_of_its_sheet(shop):
    content = encode_rows(
        ["Price list"],
        [],
        ["Name", "Barcode", "Price", "Stock", "Track stock"],
        ["绿茶", 4006381333931, 1.1 + 2.2, 13.0, True, "A note beside the table"],
        ["Mug", None, "ask"],
    )

    result = await import_file(shop, content)

    assert await read_catalog(shop, "barcode", "price", "stock") == {"绿茶": ("4006381333931", "3.30", 13)}
    assert list(get_refusals(result)) == [5]


@pytest.mark.parametrize(
    ("number_format", "expected_sku"),
    [
        ("General", "123"),
        ("0.00", "123"),
        ("00", "123"),
        ("00000", "00123"),
        ("000\\-00", "001-23"),
        ('"T-"0000', "T-0123"),
    ],
)
def test_code_keeps_the_padding_of_its_number_format(number_format, expected_sku):
    workbook = build_workbook([HEADER, [123, 4]])
    workbook.active["A2"].number_format = number_format

    assert list_results(read_workbook(encode_workbook(workbook))) == [{"sku": expected_sku, "price": "4.00"}]


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ([date(2025, 3, 1), 4], "The SKU “2025-03-01” was turned into a date"),
        (["A", date(2025, 5, 4)], "The price “2025-05-04” was turned into a date"),
        ([1234567890123456789, 4], "has lost digits"),
        (["#N/A", 4], "error of a spreadsheet formula"),
        (["A", "=2*2"], "The price “=2*2” is a formula without a saved result"),
    ],
)
def test_damaged_cell_is_refused_with_its_cause(row, expected_message):
    [result] = list_results(read_workbook(encode_rows(HEADER, row)))

    assert expected_message in result


@pytest.mark.parametrize(
    ("cell_xml", "expected_values"),
    [
        (b'<c r="B4"><f>2*2</f><v>4</v></c>', {"price": "4.00"}),
        (b'<c r="B4" t="str"><f>""</f><v></v></c>', {}),
    ],
)
def test_formula_gives_its_saved_result(cell_xml, expected_values):
    content = replace_xml(encode_rows(HEADER, ["A", 1], [], ["B", "=2*2"]), rb'<c r="B4".*?</c>', cell_xml)

    assert list_results(read_workbook(content))[1] == {"sku": "B"} | expected_values


def test_escaped_carriage_return_does_not_become_part_of_a_code():
    content = replace_xml(encode_rows(HEADER, ["TEA-1", 4]), b"TEA-1", b"TEA-1_x000D_")

    assert list_results(read_workbook(content)) == [{"sku": "TEA-1", "price": "4.00"}]


def test_rows_beyond_the_declared_size_are_read():
    content = replace_xml(encode_rows(HEADER, ["A", 1], ["B", 2]), b"A1:B3", b"A1:B2")

    assert len(read_workbook(content).rows) == 2


def test_sheet_of_products_is_found_among_others():
    workbook = build_workbook([["Read me"]], [HEADER, ["Old", 1]], [], [HEADER, ["A", 4]])
    workbook.worksheets[1].sheet_state = "hidden"

    assert list_results(read_workbook(encode_workbook(workbook))) == [{"sku": "A", "price": "4.00"}]


def test_second_sheet_of_products_is_not_dropped_silently():
    content = encode_workbook(build_workbook([HEADER, ["A", 1]], [HEADER, ["B", 2]]))

    assert catch_refusal(read_workbook, content).code == "several_sheets"


def test_truncated_workbook_is_refused():
    assert catch_refusal(read_workbook, encode_rows(HEADER)[:-100]).code == "unreadable_file"


def test_workbook_that_unpacks_past_the_limit_is_refused(monkeypatch):
    content = encode_rows(HEADER, ["A", 1])
    monkeypatch.setattr(workbooks, "MAX_UNPACKED_BYTES", len(content))

    assert catch_refusal(read_workbook, content).code == "file_too_large"
