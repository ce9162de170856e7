// The server answers a known id with the first attempt's record. If that attempt's response was lost and
// the user has edited the form since, these functions bring the record up to date.
import {addPayablePayment, createPayable, undoPayablePayment, updatePayable} from './finance';

export async function saveNewPayable(http, payable) {
  const stored = await createPayable(http, payable);
  const isCurrent = Object.entries(payable).every(([name, value]) => stored[name] === value);
  return isCurrent ? stored : updatePayable(http, payable);
}

export async function saveNewPayment(http, payment) {
  // Another amount under a known id is refused with `id_conflict`; another date is ignored.
  const payable = await addPayablePayment(http, payment).catch(error =>
    error.code === 'id_conflict' ? null : Promise.reject(error),
  );
  if (payable?.payments.some(({id, date}) => id === payment.id && date === payment.date)) {
    return payable;
  }
  await undoPayablePayment(http, payment);
  return addPayablePayment(http, payment);
}
