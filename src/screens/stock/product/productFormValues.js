import {calculatePercent, formatMoney, subtractAmounts} from '../../../utils/money';
import {formatAmountInput, parseAmount, parseQty} from '../../../utils/numberInput';
import {calculateTax} from '../../../utils/tax';
import {formatCount} from '../../../utils/text';

/** Return the form's initial values: those of `product`, or blank ones if it is undefined. */
export function buildFormValues(product, currencyDigits) {
  const formatAmount = amount => (product ? formatAmountInput(amount, currencyDigits) : '');
  return {
    name: product?.name ?? '',
    price: formatAmount(product?.price),
    cost: formatAmount(product?.cost),
    sku: product?.sku ?? '',
    barcode: product?.barcode ?? '',
    category: product?.category ?? '',
    // Undefined selects the company's default rate.
    taxRateId: product && (product.taxRateId ?? null),
    trackStock: product?.trackStock ?? true,
    lowStockAt: String(product?.lowStockAt ?? ''),
    icon: product?.icon ?? null,
    color: product?.color ?? null,
    photoPath: product?.photoPath ?? null,
  };
}

/** Convert validated form `values` to the fields of a product request. */
export function buildProductFields({openingQty, warehouseId, ...values}, currencyDigits) {
  const qty = values.trackStock ? parseQty(openingQty ?? '').value : undefined;
  return {
    ...values,
    price: parseAmount(values.price, currencyDigits).value,
    cost: parseAmount(values.cost || '0', currencyDigits).value,
    lowStockAt: parseQty(values.lowStockAt, {min: 0}).value ?? 0,
    openingStock: qty && {warehouseId, qty},
  };
}

/** Return `price` without any included tax. */
export function calculateNetPrice(price, taxRate, currencyDigits) {
  return taxRate?.isIncluded ? subtractAmounts(price, calculateTax(price, taxRate, currencyDigits)) : price;
}

/** Return "$7.80 (56%)": what is left of `price` after `cost` and any included tax. */
export function describeMargin({price, cost, taxRate}, company) {
  const income = calculateNetPrice(price, taxRate, company.currencyDigits);
  const margin = subtractAmounts(income, cost);
  const percent = calculatePercent(margin, income);
  return `${formatMoney(margin, company)}${percent === null ? '' : ` (${formatCount(percent)}%)`}`;
}
