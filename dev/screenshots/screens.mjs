// The paths of the screens that each demo user can open. `{/list}` stands for the id of that list's first item,
// and `{/list#field}` for another of its fields. The innermost placeholder is resolved first.
const PLACEHOLDER = /\{([^#{}]+)(?:#(\w+))?\}/;

const CASHIER_PATHS = [
  'dashboard',
  'sales',
  'checkout',
  'sales/history',
  'receipts/{/sales}',
  'cash-up',
  'cash-up/drawer',
  'drawers/{/cash-drawers?storeId={/stores}}',
  'sync',
  'staff',
  'shifts',
  'hours',
  'leave',
  'leave/new',
  'leave/{/leave}',
  'payslips',
  'payslips/{/payslips#runId}',
  'profile',
  'stock',
  'products/{/products}',
  'stock/history',
  'notifications',
  'settings',
  'your-data',
  'your-data/delete',
];

const MANAGER_PATHS = [
  ...CASHIER_PATHS,
  'team',
  'team/{/employees}',
  'approvals',
  'schedule',
  'timesheets',
  'product-form',
  'product-form/{/products}',
  'categories',
  'import',
  'reorder',
  'stock/receive',
  'stock/count',
  'stock/transfer',
  'stock/damage',
  'finance',
  'reports',
];

const OWNER_PATHS = [
  ...MANAGER_PATHS,
  'sales/activities',
  'new-activity',
  'activities/{/activities?status=published}',
  'activities/{/activities?status=draft}/edit',
  'approvals/{/entry-applications?status=submitted}',
  'approvals/{/entry-applications?status=rejected}',
  'invites',
  'invites/{/invite-codes}',
  'payroll',
  'payroll/{/payroll-runs}',
  'finance/receivables',
  'finance/payables',
  'bills/{/payables}',
  'statement/sales',
  'statement/payment_methods',
  'statement/products',
  'statement/wages',
  'deletion-requests',
  'deletion-requests/{/deletion-requests}',
  'settings/company',
  'settings/company/delete',
  'settings/locations',
  'settings/tax',
  'settings/online-channel',
  'settings/audit-log',
];

const APPLICANT_PATHS = [
  'welcome',
  'join',
  'create-company',
  'application/{/me/entry-applications#companyId}',
  'your-data',
  'your-data/delete',
];

export const ROLES = ['owner', 'manager', 'cashier'];

export const PATHS_BY_USER = {
  owner: OWNER_PATHS,
  manager: MANAGER_PATHS,
  cashier: CASHIER_PATHS,
  applicant: APPLICANT_PATHS,
  rejected: [...APPLICANT_PATHS, 'application/{/me/entry-applications#companyId}/correct'],
  leaving: ['deletion'],
  anonymous: ['sign-in', 'sign-up', 'reset-password', 'join/K7RM4XWP'],
};

async function resolvePath(template, callApi) {
  const [placeholder, listPath, fieldName = 'id'] = template.match(PLACEHOLDER) ?? [];
  if (!placeholder) {
    return template;
  }
  const [item] = (await callApi(listPath)).items;
  return item && resolvePath(template.replace(placeholder, item[fieldName]), callApi);
}

/** Resolve to the file `name` and the `path` of each of `templates`, except those whose list is empty. */
export async function resolveScreens(templates, callApi) {
  const screens = await Promise.all(
    templates.map(async template => ({
      name: template.replace(/\{.+\}/, template.match(/status=(\w+)/)?.[1] ?? 'item').replaceAll('/', '-'),
      path: await resolvePath(template, callApi),
    })),
  );
  return screens.filter(screen => screen.path);
}
