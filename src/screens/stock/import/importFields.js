export const IMPORT_FIELD_LABELS = {
  name: 'Name',
  sku: 'SKU',
  price: 'Price',
  cost: 'Cost',
  stock: 'Stock',
  barcode: 'Barcode',
  category: 'Category',
  lowStockAt: 'Low stock at',
  trackStock: 'Track stock',
  archived: 'Archived',
};
