import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {CreateCompanyScreen} from '../screens/onboarding/CreateCompanyScreen';
import {CheckoutScreen} from '../screens/sales/checkout/CheckoutScreen';
import {ReceiptScreen} from '../screens/sales/receipt/ReceiptScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {AdjustmentScreen} from '../screens/stock/adjustment/AdjustmentScreen';
import {CategoriesScreen} from '../screens/stock/CategoriesScreen';
import {ProductFormScreen} from '../screens/stock/product/ProductFormScreen';
import {ProductOverviewScreen} from '../screens/stock/product/ProductOverviewScreen';
import {StockHistoryScreen} from '../screens/stock/StockHistoryScreen';
import {StockScreen} from '../screens/stock/StockScreen';
import {SyncScreen} from '../screens/sync/SyncScreen';

export const SIGNED_OUT_ROUTES = [
  {name: 'SignIn', path: 'sign-in', title: 'Sign in', component: SignInScreen},
  {name: 'SignUp', path: 'sign-up', title: 'Create an account', component: SignUpScreen},
];

/** For a user without a company. */
export const ONBOARDING_ROUTES = [
  {name: 'CreateCompany', path: 'create-company', title: 'Create Company', component: CreateCompanyScreen},
];

/** `icon` is the filled icon of the selected tab; the others use its `-outline` variant. */
export const TAB_ROUTES = [
  {name: 'Dashboard', path: 'dashboard', icon: 'view-dashboard', component: DashboardScreen},
  {name: 'Sales', path: 'sales/:view?', icon: 'cart', component: SalesScreen},
  {name: 'Stock', path: 'stock', icon: 'archive', component: StockScreen},
];

/** `section` is the sidebar entry that stays selected. Without its `permission`, a route does not exist. */
export const INNER_ROUTES = [
  {section: 'Sales', name: 'Checkout', path: 'checkout', title: 'Check out', component: CheckoutScreen},
  {section: 'Sales', name: 'Receipt', path: 'receipts/:saleId', title: 'Receipt', component: ReceiptScreen},
  {section: 'Sales', name: 'Sync', path: 'sync', title: 'Sync', component: SyncScreen},
  {
    section: 'Stock',
    name: 'Product',
    path: 'products/:productId',
    title: 'Product',
    component: ProductOverviewScreen,
  },
  {
    section: 'Stock',
    name: 'ProductForm',
    path: 'product-form/:productId?',
    title: 'Product',
    permission: 'manage_products',
    component: ProductFormScreen,
  },
  {
    section: 'Stock',
    name: 'Categories',
    path: 'categories',
    title: 'Categories',
    permission: 'manage_products',
    component: CategoriesScreen,
  },
  {
    section: 'Stock',
    name: 'Adjustment',
    path: 'stock/:kind(receive|count|transfer|damage)',
    title: 'Stock adjustment',
    permission: 'adjust_stock',
    component: AdjustmentScreen,
  },
  {
    section: 'Stock',
    name: 'StockHistory',
    path: 'stock/history',
    title: 'Stock history',
    component: StockHistoryScreen,
  },
  {section: 'Settings', name: 'Settings', path: 'settings', title: 'Settings', component: SettingsScreen},
];
