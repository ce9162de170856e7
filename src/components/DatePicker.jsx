import {lazy, Suspense, useState} from 'react';

import {Skeleton} from './Skeleton';

// The calendar library is large, and no first screen needs it.
const MonthCalendar = lazy(async () => ({default: (await import('./MonthCalendar')).MonthCalendar}));

/** Takes the props of MonthCalendar. Dates are "YYYY-MM-DD". */
export function DatePicker(props) {
  return (
    <Suspense fallback={<Skeleton height={360} />}>
      <MonthCalendar {...props} />
    </Suspense>
  );
}

/** The first tap selects one day, and the second extends it to a range. */
export function DateRangePicker({from, to, onChange, ...pickerProps}) {
  const [anchorDate, setAnchorDate] = useState(null);

  function handlePressDate(date) {
    const [firstDate, lastDate] = [anchorDate ?? date, date].sort();
    setAnchorDate(anchorDate === null ? date : null);
    onChange({from: firstDate, to: lastDate});
  }

  return <DatePicker from={from} to={to} onPressDate={handlePressDate} {...pickerProps} />;
}
