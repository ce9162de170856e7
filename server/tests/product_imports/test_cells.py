import pytest

from shoplark.product_imports.csv_files import read_csv
from tests.product_imports.reading import list_results, parse_table


def read_column(header, *cells, currency="USD"):
    """Return the value or the error of each cell."""
    text = "\n".join([f"SKU|{header}", *(f"A|{cell}" for cell in cells)])
    results = list_results(read_csv(text.encode()), currency=currency)
    return [result if isinstance(result, str) else result[header] for result in results]


@pytest.mark.parametrize(
    "cell",
    [
        "1249.5",
        "1249,50",
        "$1,249.50",
        "1.249,50 €",
        "1\u202f249,50",
        "1'249.50",
        "usd 1249.500",
        "１２４９．５",
    ],
)
def test_amount_is_read_in_any_notation(cell):
    assert read_column("price", cell) == ["1249.50"]


@pytest.mark.parametrize(
    ("header", "cell", "expected_cause"),
    [
        *(
            ("price", cell, "isn’t a number")
            for cell in ("12 50", "12€50", "50¢", "1.2.3", "NaN", "5%", "2²")
        ),
        ("price", "-1", "is below 0"),
        ("price", "0.125", "more decimal places"),
        ("price", "1000000000000", "too large"),
        ("price", "1.249", "decimal or a thousands separator"),
        ("stock", "1.5", "whole number"),
        ("stock", "1000001", "more than 1,000,000"),
        ("barcode", "4.00638E+12", "lost digits"),
        ("barcode", "#N/A", "error of a spreadsheet formula"),
        ("name", "#REF!", "error of a spreadsheet formula"),
        ("name", "a" * 121, "longer than 120"),
        ("name", "a\x1bb", "control characters"),
        ("archived", "maybe", "yes or no"),
    ],
)
def test_invalid_cell_is_refused_with_its_cause(header, cell, expected_cause):
    assert expected_cause in read_column(header, cell)[0]


@pytest.mark.parametrize(("other_cell", "expected_price"), [("4.50", "13.00"), ("4,50", "13000.00")])
def test_other_cells_decide_an_ambiguous_separator(other_cell, expected_price):
    assert read_column("price", "13.000", other_cell)[0] == expected_price


def test_mixed_notations_decide_nothing():
    assert "decimal or a thousands separator" in read_column("price", "13.000", "4.50", "4,50")[0]


def test_fraction_of_a_yen_is_refused():
    assert "more decimal places than JPY" in read_column("price", "300.50", currency="JPY")[0]


def test_barcode_one_digit_short_of_a_upc_gets_a_warning():
    [row] = parse_table(read_csv(b"SKU,Barcode\nA,36000291452\n"))

    assert "dropped a 0" in row.notes[0]
