import {PayableScreen} from '../../screens/finance/payables/PayableScreen';
import {ReportsScreen} from '../../screens/finance/reports/ReportsScreen';
import {StatementEntriesScreen} from '../../screens/finance/statement/StatementEntriesScreen';
import {SaleListScreen} from '../../screens/sales/history/SaleListScreen';

export const FINANCE_ROUTES = [
  {
    name: 'Reports',
    path: 'reports',
    title: 'Reports',
    permission: 'export_reports',
    component: ReportsScreen,
  },
  {
    name: 'SaleList',
    path: 'statement/sales',
    title: 'Sales',
    permission: 'manage_finance',
    component: SaleListScreen,
  },
  {
    name: 'StatementEntries',
    path: 'statement/:kind',
    title: 'Statement',
    permission: 'manage_finance',
    component: StatementEntriesScreen,
  },
  {
    name: 'Payable',
    path: 'bills/:payableId',
    title: 'Bill',
    permission: 'manage_finance',
    component: PayableScreen,
  },
];
