/** The first element of every query key. A mutation or live event invalidates by these. */
export const QUERY_ROOTS = {
  account: 'account',
  activities: 'activities',
  activityTemplates: 'activityTemplates',
  applications: 'applications',
  audit: 'audit',
  authOptions: 'authOptions',
  badges: 'badges',
  cashDrawers: 'cashDrawers',
  cashiers: 'cashiers',
  catalog: 'catalog',
  clock: 'clock',
  dashboard: 'dashboard',
  drawerState: 'drawerState',
  employees: 'employees',
  files: 'files',
  finance: 'finance',
  importPreview: 'importPreview',
  invites: 'invites',
  leave: 'leave',
  localeOptions: 'localeOptions',
  notifications: 'notifications',
  onlineChannel: 'onlineChannel',
  ownApplications: 'ownApplications',
  payables: 'payables',
  payroll: 'payroll',
  privacy: 'privacy',
  sales: 'sales',
  schedule: 'schedule',
  stock: 'stock',
  taxRates: 'taxRates',
  timesheets: 'timesheets',
};

const {
  account,
  applications,
  audit,
  badges,
  cashiers,
  catalog,
  dashboard,
  employees,
  finance,
  invites,
  notifications,
  ownApplications,
  sales,
  stock,
} = QUERY_ROOTS;

export const SALE_QUERY_ROOTS = [sales, dashboard, finance, QUERY_ROOTS.cashDrawers];
export const STOCK_QUERY_ROOTS = [catalog, stock, dashboard, finance, QUERY_ROOTS.activities];
export const TIME_QUERY_ROOTS = [QUERY_ROOTS.clock, QUERY_ROOTS.timesheets, QUERY_ROOTS.payroll, finance];
export const SCHEDULE_QUERY_ROOTS = [QUERY_ROOTS.schedule, QUERY_ROOTS.leave, ...TIME_QUERY_ROOTS];
export const LEAVE_QUERY_ROOTS = [badges, dashboard, ...SCHEDULE_QUERY_ROOTS];
export const COMPANY_QUERY_ROOTS = [account, audit, dashboard, sales, stock, ...SCHEDULE_QUERY_ROOTS];
export const HIRING_QUERY_ROOTS = [applications, audit, badges, dashboard, employees, invites];
export const TEAM_QUERY_ROOTS = [account, audit, cashiers, employees, ...LEAVE_QUERY_ROOTS];
export const NOTIFICATION_QUERY_ROOTS = [notifications, badges];

export const QUERY_ROOTS_BY_EVENT = {
  // Sent on every connection, because events may have been missed before it.
  ready: Object.values(QUERY_ROOTS),
  'sale.created': SALE_QUERY_ROOTS,
  'sale.voided': SALE_QUERY_ROOTS,
  'sale.refunded': [...SALE_QUERY_ROOTS, QUERY_ROOTS.activities],
  'drawer.changed': [QUERY_ROOTS.cashDrawers, QUERY_ROOTS.drawerState],
  'sale.settled': [sales, finance, QUERY_ROOTS.activities],
  'payable.changed': [finance, QUERY_ROOTS.payables],
  'activity.changed': [QUERY_ROOTS.activities],
  'stock.changed': STOCK_QUERY_ROOTS,
  'stock.low': STOCK_QUERY_ROOTS,
  'product.changed': [...STOCK_QUERY_ROOTS, QUERY_ROOTS.taxRates],
  'approval.pending': HIRING_QUERY_ROOTS,
  'approval.resolved': HIRING_QUERY_ROOTS,
  'clock.changed': TIME_QUERY_ROOTS,
  'schedule.changed': SCHEDULE_QUERY_ROOTS,
  'leave.changed': LEAVE_QUERY_ROOTS,
  'payroll.changed': [QUERY_ROOTS.payroll, QUERY_ROOTS.leave, finance],
  'team.changed': TEAM_QUERY_ROOTS,
  'company.changed': [...COMPANY_QUERY_ROOTS, badges, QUERY_ROOTS.privacy],
  'account.changed': [account, ownApplications],
  'notification.changed': NOTIFICATION_QUERY_ROOTS,
};
