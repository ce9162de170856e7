import {ACCOUNT_ROUTES} from './account';
import {FINANCE_ROUTES} from './finance';
import {DELETION_ROUTES, OWN_DATA_ROUTES} from './privacy';
import {SALES_ROUTES} from './sales';
import {SETTINGS_ROUTES} from './settings';
import {STAFF_ROUTES} from './staff';
import {STOCK_ROUTES} from './stock';
import {TIME_AND_PAY_ROUTES} from './timeAndPay';
import {DashboardScreen} from '../../screens/dashboard/DashboardScreen';
import {FinanceScreen} from '../../screens/finance/FinanceScreen';
import {NotificationsScreen} from '../../screens/notifications/NotificationsScreen';
import {WelcomeScreen} from '../../screens/onboarding/WelcomeScreen';
import {SalesScreen} from '../../screens/sales/SalesScreen';
import {StaffScreen} from '../../screens/staff/StaffScreen';
import {StockScreen} from '../../screens/stock/StockScreen';

export {SIGNED_OUT_ROUTES} from './account';
export {RESTRICTED_ROUTES} from './privacy';

/** For a user without a company. */
export const ONBOARDING_ROUTES = [
  {name: 'Welcome', path: 'welcome', title: 'Welcome', component: WelcomeScreen},
  ...ACCOUNT_ROUTES,
  ...OWN_DATA_ROUTES,
];

/**
 * `icon` is the filled icon of the selected tab; the others use its `-outline` variant.
 * `badge` names a count of `useBadgeCounts`.
 */
export const TAB_ROUTES = [
  {name: 'Dashboard', path: 'dashboard', icon: 'view-dashboard', component: DashboardScreen},
  {name: 'Sales', path: 'sales/:view?', icon: 'cart', component: SalesScreen},
  {
    name: 'Staff',
    path: 'staff',
    icon: 'account-group',
    badge: 'pendingApprovalCount',
    component: StaffScreen,
  },
  {name: 'Stock', path: 'stock', icon: 'archive', component: StockScreen},
  {
    name: 'Finance',
    path: 'finance/:view?',
    icon: 'wallet',
    permission: 'export_reports',
    component: FinanceScreen,
  },
];

const INNER_ROUTES_BY_SECTION = {
  Dashboard: [
    {name: 'Notifications', path: 'notifications', title: 'Notifications', component: NotificationsScreen},
  ],
  Sales: SALES_ROUTES,
  Staff: [...STAFF_ROUTES, ...TIME_AND_PAY_ROUTES],
  Stock: STOCK_ROUTES,
  Finance: FINANCE_ROUTES,
  Settings: [...SETTINGS_ROUTES, ...ACCOUNT_ROUTES, ...OWN_DATA_ROUTES, ...DELETION_ROUTES],
};

/** `section` is the sidebar entry that stays selected. Without its `permission`, a route does not exist. */
export const INNER_ROUTES = Object.entries(INNER_ROUTES_BY_SECTION).flatMap(([section, routes]) =>
  routes.map(route => ({...route, section})),
);
