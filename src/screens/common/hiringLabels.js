import {ROLE_LABELS} from './labels';

export const APPLICATION_BADGES = {
  submitted: {label: 'Submitted', tone: 'indigo'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
};

export const STAFF_ROLE_OPTIONS = [
  {
    value: 'cashier',
    label: ROLE_LABELS.cashier,
    detail: 'Sells, and sees their own store’s sales and stock.',
  },
  {value: 'manager', label: ROLE_LABELS.manager, detail: 'Also voids sales, and manages products and stock.'},
];

export function formatInviteCode(code) {
  return `${code.slice(0, 4)}-${code.slice(4, 8)}`.toUpperCase();
}

/** Return "Cashier · Market Street" for an invite, application or employee. */
export function describePosition({role, storeName}) {
  return `${ROLE_LABELS[role]} · ${storeName ?? 'All stores'}`;
}
