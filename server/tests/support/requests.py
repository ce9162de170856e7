"""Builders of valid request bodies. A test overrides only the field that it is about."""

from decimal import Decimal
from uuid import uuid4


def build_company_request(**overrides):
    defaults = {
        "name": "Corner Tea",
        "currency": "USD",
        "timezone": "America/New_York",
        "payPeriod": "monthly",
    }
    return defaults | overrides


def build_product_request(**overrides):
    defaults = {
        "sku": uuid4().hex[:8],
        "name": "Oolong Tin",
        "price": "14.00",
        "cost": "6.20",
        "lowStockAt": 0,
    }
    return defaults | overrides


def build_sale_line(product, **overrides):
    return {
        "productId": product["id"],
        "qty": 1,
        "unitPrice": product["price"],
        "discount": "0.00",
    } | overrides


def build_sale_request(store, lines, **overrides):
    total = sum(line["qty"] * Decimal(line["unitPrice"]) - Decimal(line["discount"]) for line in lines)
    payments = [{"method": "cash", "amount": str(total)}]
    return {"id": str(uuid4()), "storeId": store["id"], "lines": lines, "payments": payments} | overrides


def build_adjustment_line(product, qty, **overrides):
    return {"productId": product["id"], "qty": qty} | overrides


def build_adjustment_request(store, kind, lines, **overrides):
    defaults = {
        "id": str(uuid4()),
        "kind": kind,
        "warehouseId": store["warehouseId"],
        "reason": "Weekly check",
    }
    return defaults | {"lines": lines} | overrides
