import {formatDateRange, formatLocalDate} from '../../../utils/dates';
import {formatTaxRate} from '../../../utils/tax';
import {formatCount, formatSignedCount, joinParts} from '../../../utils/text';
import {PAYMENT_METHODS} from '../../common/labels';

/** `describe(entry, formatters)` returns a row's texts, and `getTarget(entry, scope)` the route that it opens. */
export const ENTRY_KINDS = {
  payment_methods: {
    title: 'By payment method',
    icon: 'credit-card-outline',
    tone: 'primary',
    describe: ({name}) => ({...PAYMENT_METHODS[name], title: PAYMENT_METHODS[name].label}),
    getTarget: ({name}, scope) => ['SaleList', {...scope, payment: name, status: 'completed'}],
  },
  stores: {
    title: 'By store',
    icon: 'storefront-outline',
    tone: 'indigo',
    describe: ({cost}, {formatMoney}) => ({subtitle: `${formatMoney(cost)} cost of goods`}),
    getTarget: ({targetId}, scope) => ['SaleList', {...scope, storeId: targetId, status: 'completed'}],
  },
  products: {
    title: 'By product',
    icon: 'tag-outline',
    tone: 'teal',
    describe: ({qty, cost}, {formatMoney}) => ({
      subtitle: `${formatCount(qty)} sold · ${formatMoney(cost)} cost`,
    }),
    getTarget: ({targetId}) => ['Product', {productId: targetId}],
  },
  refunds: {
    title: 'Refunds',
    icon: 'cash-refund',
    tone: 'rose',
    describe: ({at, note}, {formatInstant}) => ({subtitle: `${formatInstant(at, 'day')} · ${note}`}),
    getTarget: ({targetId}) => ['Receipt', {saleId: targetId}],
  },
  tax_rates: {
    title: 'Tax collected',
    icon: 'percent-outline',
    tone: 'warning',
    describe: ({taxRate, taxedIncome}, {formatMoney}) => ({
      title: formatTaxRate(taxRate),
      subtitle: `${taxRate.isIncluded ? 'Included' : 'Added'} · on ${formatMoney(taxedIncome)}`,
    }),
    getTarget: (_, scope) => ['Reports', {...scope, type: 'sale_lines'}],
  },
  stock_losses: {
    title: 'Stock losses',
    icon: 'package-variant-remove',
    tone: 'rose',
    describe: ({at, qty, note}, {formatInstant}) => ({
      subtitle: joinParts([formatInstant(at, 'day'), formatSignedCount(qty), note]),
    }),
    getTarget: ({targetId}) => ['Product', {productId: targetId}],
  },
  wages: {
    title: 'Wages',
    icon: 'cash-multiple',
    tone: 'success',
    describe: ({date, endDate}) => ({title: formatDateRange(date, endDate)}),
    getTarget: () => ['Payroll'],
  },
  expenses: {
    title: 'Expenses',
    icon: 'file-document-outline',
    tone: 'warning',
    describe: ({date, note}) => ({subtitle: joinParts([formatLocalDate(date, 'day'), note])}),
    getTarget: ({targetId}) => ['Payable', {payableId: targetId}],
  },
  channel_fees: {
    title: 'Channel fees',
    icon: 'web',
    tone: 'indigo',
    describe: ({at}, {formatInstant}) => ({subtitle: `Settled ${formatInstant(at, 'day')}`}),
    getTarget: ({targetId}) => ['Receipt', {saleId: targetId}],
  },
};
