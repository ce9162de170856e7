"""The importable fields: their names in messages, and their kinds of value."""

from shoplark.product_imports.schemas import ImportField

FIELD_LABELS = {
    ImportField.name_: "name",
    ImportField.sku: "SKU",
    ImportField.price: "price",
    ImportField.cost: "cost",
    ImportField.stock: "stock",
    ImportField.barcode: "barcode",
    ImportField.category: "category",
    ImportField.low_stock_at: "low-stock level",
    ImportField.track_stock: "stock tracking",
    ImportField.archived: "archived value",
}
TEXT_FIELDS = (ImportField.name_, ImportField.category)
AMOUNT_FIELDS = (ImportField.price, ImportField.cost)
QTY_FIELDS = (ImportField.stock, ImportField.low_stock_at)
CODE_FIELDS = (ImportField.sku, ImportField.barcode)
FLAG_FIELDS = (ImportField.track_stock, ImportField.archived)
