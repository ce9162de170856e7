import {formatDateRange, formatLocalDate} from '../../../utils/dates';
import {formatTaxRate} from '../../../utils/tax';
import {formatCount, joinParts} from '../../../utils/text';
import {PAYMENT_METHODS} from '../../common/labels';

/**
 * `describeEntry(entry, formatters)` returns a row's texts, and `getTarget(entry, scope)` the route that it
 * opens. `totalName` is the statement's figure that the entries add up to.
 */
export const ENTRY_KINDS = {
  payment_methods: {
    title: 'By payment method',
    icon: 'credit-card-outline',
    tone: 'primary',
    describeEntry: ({name}) => ({...PAYMENT_METHODS[name], title: PAYMENT_METHODS[name].label}),
    getTarget: ({name}, scope) => ['SaleList', {...scope, payment: name, status: 'completed'}],
  },
  stores: {
    title: 'By store',
    totalName: 'income',
    icon: 'storefront-outline',
    tone: 'indigo',
    describeEntry: ({cost}, {formatMoney}) => ({subtitle: `${formatMoney(cost)} cost of goods`}),
    getTarget: ({targetId}, scope) => ['SaleList', {...scope, storeId: targetId, status: 'completed'}],
  },
  products: {
    title: 'By product',
    totalName: 'income',
    icon: 'tag-outline',
    tone: 'teal',
    describeEntry: ({qty, cost}, {formatMoney}) => ({
      subtitle: `${formatCount(qty)} sold · ${formatMoney(cost)} cost`,
    }),
    getTarget: ({targetId}) => ['Product', {productId: targetId}],
  },
  refunds: {
    title: 'Refunds',
    totalName: 'refunds',
    icon: 'cash-refund',
    tone: 'rose',
    describeEntry: ({at, note}, {formatInstant}) => ({subtitle: `${formatInstant(at, 'day')} · ${note}`}),
    getTarget: ({targetId}) => ['Receipt', {saleId: targetId}],
  },
  tax_rates: {
    title: 'Tax collected',
    totalName: 'taxCollected',
    icon: 'percent-outline',
    tone: 'warning',
    describeEntry: ({taxRate, taxedIncome}, {formatMoney}) => ({
      title: formatTaxRate(taxRate),
      subtitle: `${taxRate.isIncluded ? 'Included' : 'Added'} · on ${formatMoney(taxedIncome)}`,
    }),
    getTarget: (_, scope) => ['Reports', {...scope, type: 'sale_lines'}],
  },
  stock_losses: {
    title: 'Stock losses',
    totalName: 'stockLosses',
    icon: 'package-variant-remove',
    tone: 'rose',
    describeEntry: ({at, qty, note}, {formatInstant}) => ({
      subtitle: joinParts([
        formatInstant(at, 'day'),
        `${formatCount(Math.abs(qty))} ${qty > 0 ? 'found' : 'lost'}`,
        note,
      ]),
      ...(qty > 0 && {icon: 'package-variant-plus', tone: 'success'}),
    }),
    getTarget: ({targetId}) => ['Product', {productId: targetId}],
  },
  wages: {
    title: 'Wages',
    totalName: 'wages',
    icon: 'cash-multiple',
    tone: 'success',
    describeEntry: ({date, endDate}) => ({title: formatDateRange(date, endDate)}),
    getTarget: () => ['Payroll'],
  },
  expenses: {
    title: 'Expenses',
    totalName: 'expenses',
    icon: 'file-document-outline',
    tone: 'warning',
    describeEntry: ({date, note}) => ({subtitle: joinParts([formatLocalDate(date, 'day'), note])}),
    getTarget: ({targetId}) => ['Payable', {payableId: targetId}],
  },
  channel_fees: {
    title: 'Channel fees',
    totalName: 'channelFees',
    icon: 'web',
    tone: 'indigo',
    describeEntry: ({at}, {formatInstant}) => ({subtitle: `Settled ${formatInstant(at, 'day')}`}),
    getTarget: ({targetId}) => ['Receipt', {saleId: targetId}],
  },
};
