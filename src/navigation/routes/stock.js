import {AdjustmentScreen} from '../../screens/stock/adjustment/AdjustmentScreen';
import {CategoriesScreen} from '../../screens/stock/CategoriesScreen';
import {ImportScreen} from '../../screens/stock/import/ImportScreen';
import {ProductFormScreen} from '../../screens/stock/product/ProductFormScreen';
import {ProductOverviewScreen} from '../../screens/stock/product/ProductOverviewScreen';
import {ReorderScreen} from '../../screens/stock/ReorderScreen';
import {StockHistoryScreen} from '../../screens/stock/StockHistoryScreen';

export const STOCK_ROUTES = [
  {name: 'Reorder', path: 'reorder', title: 'Reorder', permission: 'adjust_stock', component: ReorderScreen},
  {
    name: 'ProductImport',
    path: 'import',
    title: 'Import products',
    permission: 'manage_products',
    component: ImportScreen,
  },
  {name: 'Product', path: 'products/:productId', title: 'Product', component: ProductOverviewScreen},
  {
    name: 'ProductForm',
    path: 'product-form/:productId?',
    title: 'Product',
    permission: 'manage_products',
    component: ProductFormScreen,
  },
  {
    name: 'Categories',
    path: 'categories',
    title: 'Categories',
    permission: 'manage_products',
    component: CategoriesScreen,
  },
  {
    name: 'Adjustment',
    path: 'stock/:kind(receive|count|transfer|damage)',
    title: 'Stock adjustment',
    permission: 'adjust_stock',
    component: AdjustmentScreen,
  },
  {name: 'StockHistory', path: 'stock/history', title: 'Stock history', component: StockHistoryScreen},
];
