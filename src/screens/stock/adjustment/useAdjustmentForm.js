import {useState} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';

import {parseBillAmount} from './BillFields';
import {useToday} from '../../../hooks/useFormatters';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useMembership} from '../../../hooks/useWorkspace';
import {addDays} from '../../../utils/dates';
import {formatAmountInput, parseAmount, parseQty} from '../../../utils/numberInput';
import {DEFAULT_PAYMENT_TERM_DAYS} from '../../common/SupplierField';
import {ADJUSTMENT_KINDS} from '../moveKinds';
import {useOwnWarehouses, useStockQty} from '../useWarehouses';

/** The values and lines of one stock adjustment. `kind` is a key of `ADJUSTMENT_KINDS`. */
export function useAdjustmentForm({kind, initialLines, initialWarehouseId}) {
  const {company, warehouses} = useMembership();
  const {currencyDigits} = company;
  const ownWarehouses = useOwnWarehouses();
  const sellingStore = useSellingStore();
  const getQty = useStockQty();
  const today = useToday();
  const sourceId = ownWarehouses.find(({id}) => id === initialWarehouseId)?.id ?? sellingStore.warehouseId;
  const destinations = warehouses.filter(({id}) => id !== sourceId);

  /** A count holds as of the moment it is entered, so that moment's time and levels go with the line. */
  function buildEntry(product) {
    const expectedQtys = Object.fromEntries(ownWarehouses.map(({id}) => [id, getQty(product, id)]));
    return {enteredAt: new Date().toISOString(), expectedQtys};
  }

  function buildLine(product, qty) {
    const unitCost = formatAmountInput(product.cost, currencyDigits);
    return {productId: product.id, qty, unitCost, entry: buildEntry(product)};
  }

  const [defaultValues] = useState(() => ({
    warehouseId: sourceId,
    toWarehouseId: kind === 'transfer' && destinations.length === 1 ? destinations[0].id : '',
    hasBill: false,
    payable: {supplier: '', amount: '', dueDate: addDays(today, DEFAULT_PAYMENT_TERM_DAYS)},
    reason: ADJUSTMENT_KINDS[kind].reasons[0],
    lines: initialLines.map(({product, qty}) => buildLine(product, qty)),
  }));
  const form = useForm({defaultValues});
  const {fields, prepend, remove} = useFieldArray({control: form.control, name: 'lines'});

  const findLineIndex = product => form.getValues('lines').findIndex(line => line.productId === product.id);

  function recordEntry(product) {
    form.setValue(`lines.${findLineIndex(product)}.entry`, buildEntry(product));
  }

  return {
    form,
    lines: fields,
    recordEntry,
    removeLine: product => remove(findLineIndex(product)),

    addLine: product => prepend(buildLine(product, ''), {shouldFocus: false}),

    /** Add one unit of `product`, and return its line's new quantity. */
    addUnit(product) {
      const index = findLineIndex(product);
      if (index === -1) {
        prepend(buildLine(product, '1'), {shouldFocus: false});
        return 1;
      }
      const qty = (parseQty(form.getValues(`lines.${index}.qty`)).value ?? 0) + 1;
      form.setValue(`lines.${index}.qty`, String(qty), {shouldDirty: true, shouldValidate: true});
      recordEntry(product);
      return qty;
    },

    buildRequest: values => ({
      kind,
      warehouseId: values.warehouseId,
      toWarehouseId: values.toWarehouseId || null,
      reason: values.reason,
      payable: values.hasBill
        ? {
            ...values.payable,
            supplier: values.payable.supplier.trim(),
            amount: parseBillAmount(values, currencyDigits).value,
          }
        : null,
      lines: values.lines.map(line => ({
        productId: line.productId,
        qty: parseQty(line.qty, {min: 0}).value,
        unitCost: kind === 'receive' ? parseAmount(line.unitCost, currencyDigits).value : null,
        countedAt: kind === 'count' ? line.entry.enteredAt : null,
      })),
    }),
  };
}
