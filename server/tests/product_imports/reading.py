"""Parses a table without the server or a catalog."""

import pytest

from shoplark.core.errors import ApiError
from shoplark.product_imports.layout import resolve_layout
from shoplark.product_imports.parsing import parse_rows


def parse_table(table, mapping=None, location_names=(), currency="USD"):
    return list(parse_rows(table, resolve_layout(table, mapping or {}, location_names).mapping, currency))


def list_results(table, **options):
    """Return each row's values as text, or its errors."""
    return [
        " ".join(row.errors) or {name: str(value) for name, value in row.values.items()}
        for row in parse_table(table, **options)
    ]


def catch_refusal(function, *arguments):
    with pytest.raises(ApiError) as caught:
        function(*arguments)
    return caught.value.body
