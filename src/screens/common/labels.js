import {PAYMENT_LABELS} from '../../utils/receipt';

export const ROLE_LABELS = {owner: 'Owner', manager: 'Manager', cashier: 'Cashier'};

export const PAYMENT_METHODS = {
  cash: {label: PAYMENT_LABELS.cash, icon: 'cash', tone: 'success'},
  card: {label: PAYMENT_LABELS.card, icon: 'credit-card-outline', tone: 'primary'},
  other: {label: PAYMENT_LABELS.other, icon: 'dots-horizontal', tone: 'indigo'},
  online: {label: PAYMENT_LABELS.online, icon: 'web', tone: 'teal'},
};

/** Return the options of `entities` (stores or warehouses). With several, `allLabel` adds a null option. */
export function buildEntityOptions(entities, allLabel) {
  const options = entities.map(({id, name}) => ({value: id, label: name}));
  return allLabel && options.length > 1 ? [{value: null, label: allLabel}, ...options] : options;
}
