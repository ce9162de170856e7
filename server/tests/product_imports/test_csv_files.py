import pytest

from shoplark.product_imports import tables
from shoplark.product_imports.csv_files import read_csv
from tests.product_imports.reading import catch_refusal, list_results, parse_table
from tests.support.images import encode_image

TEA = {"name": "Thé", "price": "4.50", "stock": "3"}
MAPPING = {"name": 0, "price": 1, "stock": 2}


@pytest.mark.parametrize(
    "text",
    [
        '"Name";"Price";"Stock"\r\n"Thé";"4,50";"3"\r\n',
        "Name\tPrice\tStock\rThé\t4.50\t3\r",
        "sep=|\nName|Price|Stock\nThé|4.5|3",
        "Prices, January,,\n\n NAME , price ,STOCK\n,,\n Thé\u200b , 4.50 , 3 \n\n",
        "qty,unitPrice,item_name\n3,4.50,The\u0301\n",
        "Name,Price (USD),Stock (pcs),Barcode\nThé,$4.50,3,N/A\n",
        "Name,Price,Stock\nThé,4.50,3,\n",
        "Name,Price,Stock,\nThé,4.50,3,reorder soon\n",
        "Name,Price,Stock\nThé,4.50,3\nName,Price,Stock\n",
    ],
)
def test_layout_does_not_change_the_result(text):
    assert list_results(read_csv(text.encode())) == [TEA]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_result(encoding):
    assert list_results(read_csv("Name,Price,Stock\nThé,4.50,3\n".encode(encoding))) == [TEA]


@pytest.mark.parametrize("title", ["", "# List\n", "\ufeff# List\n", "€ list\n", "Список\n", "★\n"])
@pytest.mark.parametrize("name", ["شاي", "Чайx", "绿茶", "🍵"])
def test_utf_8_is_never_taken_for_another_encoding(title, name):
    [row] = parse_table(read_csv(f"{title}Name,Price\n{name},4.50\n".encode()))

    assert (row.name, row.notes) == (name, [])


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(b"Name,Price\n,\n", "empty_file", id="header_only"),
        pytest.param(encode_image(), "unreadable_file", id="image"),
    ],
)
def test_file_without_products_is_refused(content, expected_code):
    assert catch_refusal(read_csv, content).code == expected_code


@pytest.mark.parametrize("later_rows", ["", "C,3,Pot\n", 'C,3,"Pot, large"\n'])
def test_unclosed_quotation_mark_is_refused_with_its_row(later_rows):
    content = f'SKU,Price,Name\nA,1,Tea\nB,2,"Mug\n{later_rows}'.encode()

    assert "Row 3 has a stray or unclosed quotation mark" in catch_refusal(read_csv, content).message


def test_name_that_spans_rows_gets_a_warning():
    [row] = parse_table(read_csv(b'Name,Price\n"Mug,2\nPot 6",3\n'))

    assert "The name runs over several lines" in row.notes[0]


@pytest.mark.parametrize("row", ["Mug,12,50,3", "Mug,12,50,"])
def test_unquoted_separator_refuses_its_row(row):
    results = list_results(read_csv(f"Name,Price,Stock\nThé,4.50,3\n{row}\n".encode()))

    assert results == [TEA, "The row has more cells than the header. A value may contain the separator."]


@pytest.mark.parametrize("row", [",Total,9", "TOTAL:,,9", "Total,Grand total,9"])
def test_totals_row_is_refused(row):
    [result] = list_results(read_csv(f"SKU,Name,Price\n{row}\n".encode()))

    assert "row of totals" in result


def test_product_named_total_is_read_if_it_has_a_sku():
    assert list_results(read_csv(b"SKU,Name\nY-1,Total\n")) == [{"sku": "Y-1", "name": "Total"}]


@pytest.mark.parametrize("header", ["", "Liste\nArtikel;Preis;Menge;Art\n"])
def test_mapping_reads_every_row_under_an_unknown_or_missing_header(header):
    table = read_csv(f"{header}Thé;4,50;3;Item\nThé;4,50;3;Item\n".encode())

    assert list_results(table, mapping=MAPPING) == [TEA, TEA]


@pytest.mark.parametrize("excess_count", [1, 100])
def test_row_limit_is_exact(monkeypatch, excess_count):
    monkeypatch.setattr(tables, "MAX_PRODUCT_ROWS", 40)
    content = b"Name,Price\n" + b"Tea,1\n" * 40

    assert len(read_csv(content).rows) == 40
    assert catch_refusal(read_csv, content + b"Tea,1\n" * excess_count).code == "too_many_rows"
