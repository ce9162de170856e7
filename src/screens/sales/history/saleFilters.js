import {addDays, formatDateRange, getLocalDate} from '../../../utils/dates';
import {PAYMENT_LABELS} from '../../../utils/receipt';
import {filterBySearch, normalizeSearchText} from '../../../utils/text';

/** The filters that choose one of a few values. */
export const CHOICE_FILTERS = [
  {name: 'payment', label: 'Payment', labelsByValue: PAYMENT_LABELS},
  {name: 'channel', label: 'Sold', labelsByValue: {offline: 'In store', online: 'Online'}},
  {name: 'status', label: 'Status', labelsByValue: {completed: 'Completed', voided: 'Voided'}},
];

export const NO_FILTERS = {
  from: null,
  to: null,
  cashierId: null,
  payment: null,
  channel: null,
  status: null,
  isFlagged: false,
};
const EXACT_FILTER_NAMES = ['storeId', 'cashierId', 'payment', 'channel', 'status'];

/** Return a label for each of the `filters` that is set. A date range is one filter. */
export function listFilterLabels(filters) {
  return [
    filters.from && formatDateRange(filters.from, filters.to),
    ...CHOICE_FILTERS.map(({name, labelsByValue}) => labelsByValue[filters[name]]),
    filters.cashierId && 'One cashier',
    filters.isFlagged && 'Flagged',
  ].filter(Boolean);
}

export function listDatePresets(today) {
  return [
    {label: 'Any time', from: null, to: null},
    {label: 'Today', from: today, to: today},
    {label: 'Yesterday', from: addDays(today, -1), to: addDays(today, -1)},
    {label: 'Last 7 days', from: addDays(today, -6), to: today},
    {label: 'Last 30 days', from: addDays(today, -29), to: today},
  ];
}

function getSearchText({receiptCode, lines}) {
  return normalizeSearchText(
    [receiptCode, receiptCode.replace('-', ''), ...lines.map(line => line.name)].join(' '),
  );
}

/** Return the server's `sales` together with the `queuedSales` that match `params`, newest first. */
export function mergeQueuedSales(sales, queuedSales, params, company) {
  const bookedIds = new Set(sales.map(sale => sale.id));
  const matchingSales = filterBySearch(queuedSales, params.search ?? '', getSearchText).filter(sale => {
    const date = getLocalDate(sale.at, company);
    return (
      !bookedIds.has(sale.id) &&
      !params.isFlagged &&
      (params.from === null || (date >= params.from && date <= params.to)) &&
      EXACT_FILTER_NAMES.every(name => params[name] === null || params[name] === sale[name])
    );
  });
  return [...matchingSales, ...sales].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
}
