import {DataSection} from './DataSection';
import {Text} from '../../components';
import {joinCounts} from '../../utils/text';

/** Add up the `erased` and `kept` counts of several companies. */
export function sumHeldData(entries) {
  const sumGroup = group =>
    entries
      .flatMap(entry => Object.entries(entry[group]))
      .reduce((sums, [name, count]) => ({...sums, [name]: (sums[name] ?? 0) + count}), {});
  return {erased: sumGroup('erased'), kept: sumGroup('kept')};
}

function listErasedRows(erased, includesAccount) {
  // An ID photo comes only from an application, which also requires the phone and ID numbers.
  const identity = erased.photoCount > 0 ? 'Name, phone and ID number' : 'Name and contact details';
  return [
    {icon: 'account-key-outline', title: 'Account', subtitle: includesAccount && 'Name, email and sign-in'},
    {
      icon: 'card-account-details-outline',
      title: 'Identity',
      subtitle: erased.identityFieldCount > 0 && identity,
    },
    {
      icon: 'bank-outline',
      title: 'Bank account',
      subtitle: joinCounts({'account number': erased.bankAccountCount}),
    },
    {
      icon: 'image-outline',
      title: 'Photos and notes',
      subtitle: joinCounts({'ID photo': erased.photoCount, note: erased.noteCount}),
    },
  ].map(row => ({...row, tone: 'rose'}));
}

function listKeptRows(kept) {
  return [
    {
      icon: 'cash-multiple',
      title: 'Payroll totals',
      subtitle: joinCounts({payslip: kept.payslipCount, 'pay rate': kept.payRateCount}),
    },
    {
      icon: 'clock-outline',
      title: 'Hours and leave',
      subtitle: joinCounts({'clocked period': kept.workPeriodCount, 'leave request': kept.leaveRequestCount}),
    },
    {
      icon: 'receipt-text-outline',
      title: 'Sales and stock',
      subtitle: joinCounts({receipt: kept.saleCount, 'stock change': kept.stockChangeCount}),
    },
  ].map(row => ({...row, tone: 'success'}));
}

/** What erasure removes and what it keeps. With `includesAccount`, the sign-in goes too. */
export function HeldDataSections({
  heldData: {erased, kept},
  erasedTitle = 'Hidden now, then erased',
  includesAccount,
}) {
  return (
    <>
      <DataSection title={erasedTitle} rows={listErasedRows(erased, includesAccount)} />
      <DataSection title="Kept without a name" rows={listKeptRows(kept)} />
      {kept.saleCount + kept.stockChangeCount > 0 && (
        <Text variant="caption">Reasons typed for voids, refunds, stock and cash stay as written.</Text>
      )}
    </>
  );
}
