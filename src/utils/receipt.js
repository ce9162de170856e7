import {formatInstant} from './dates';
import {
  compareAmounts,
  negateAmount,
  formatMoney,
  isPositive,
  multiplyAmount,
  subtractAmounts,
  sumAmounts,
} from './money';
import {deriveReceiptCode} from './receiptCode';
import {calculateTotals} from './saleTotals';
import {formatCount} from './text';

/**
 * A receipt as it is shown, shared and printed.
 * @typedef {{label: string, value: string, emphasis?: 'total' | 'minor'}} ReceiptRow
 * @typedef {{title: string, headerLines: string[], sections: ReceiptRow[][]}} Receipt
 */

export const PAYMENT_LABELS = {cash: 'Cash', card: 'Card', other: 'Other', online: 'Online'};

export function calculateChange({payments}) {
  return sumAmounts(payments.map(({amount, tendered}) => subtractAmounts(tendered ?? amount, amount)));
}

/** Return "Matcha Latte", "2 × Matcha Latte" or "Matcha Latte +2 more". */
export function summarizeLines([firstLine, ...otherLines]) {
  if (otherLines.length > 0) {
    return `${firstLine.name} +${otherLines.length}\u00A0more`;
  }
  return firstLine.qty > 1 ? `${formatCount(firstLine.qty)} × ${firstLine.name}` : firstLine.name;
}

/** Return a sync queue item in the shape of the API's sale, with the status 'pending' or 'refused'. */
export function buildQueuedSale({payload, authorId, occurredAt, refusal}, {company, stores, account}) {
  return {
    ...payload,
    receiptCode: deriveReceiptCode(payload.id),
    storeName: stores.find(store => store.id === payload.storeId)?.name ?? 'Another store',
    channel: 'offline',
    status: refusal?.senderId === account.id ? 'refused' : 'pending',
    refusalMessage: refusal?.message,
    payment: payload.payments.reduce((largest, payment) =>
      compareAmounts(payment.amount, largest.amount) > 0 ? payment : largest,
    ).method,
    total: calculateTotals(payload.lines, company.currencyDigits).total,
    at: occurredAt,
    cashierId: authorId,
    cashierName: authorId === account.id ? account.fullName : null,
  };
}

/** @returns {Receipt} */
export function buildReceipt(sale, company) {
  const buildRow = (label, amount, emphasis) => ({label, value: formatMoney(amount, company), emphasis});
  const change = calculateChange(sale);

  const lineRows = sale.lines.flatMap(line => [
    buildRow(`${formatCount(line.qty)} × ${line.name}`, multiplyAmount(line.unitPrice, line.qty)),
    isPositive(line.discount) && buildRow('Discount', `-${line.discount}`, 'minor'),
  ]);
  const {addedTaxes, includedTaxes} = calculateTotals(sale.lines, company.currencyDigits);
  const refundSections = (sale.refunds ?? []).map(refund => [
    buildRow(
      `Refund · ${PAYMENT_LABELS[refund.method]} · ${formatInstant(refund.at, 'day', company)}`,
      negateAmount(refund.total),
    ),
    ...refund.lines.map(({qty, position, total}) =>
      buildRow(`${formatCount(qty)} × ${sale.lines[position].name}`, negateAmount(total), 'minor'),
    ),
  ]);
  const totalRows = [
    ...addedTaxes.map(({label, amount}) => buildRow(label, amount)),
    buildRow('Total', sale.total, 'total'),
    ...includedTaxes.map(({label, amount}) => buildRow(label, amount, 'minor')),
    ...sale.payments.map(payment =>
      buildRow(PAYMENT_LABELS[payment.method], payment.tendered ?? payment.amount, 'minor'),
    ),
    isPositive(change) && buildRow('Change', change, 'minor'),
  ];
  return {
    title: company.name,
    headerLines: [
      `${sale.storeName} · ${formatInstant(sale.at, 'dateAndTime', company)}`,
      `Receipt ${sale.receiptCode}${sale.status === 'voided' ? ' · VOIDED' : ''}`,
    ],
    sections: [lineRows.filter(Boolean), totalRows.filter(Boolean), ...refundSections],
  };
}

export function formatReceiptText({title, headerLines, sections}) {
  const rowBlocks = sections.map(rows => rows.map(({label, value}) => `${label}: ${value}`));
  return [[title, ...headerLines], ...rowBlocks].map(lines => lines.join('\n')).join('\n\n');
}
