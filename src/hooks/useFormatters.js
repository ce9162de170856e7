import {useCallback, useMemo, useState} from 'react';

import {useClockTick} from './useNow';
import {useMembership} from './useWorkspace';
import {formatInstant, getLocalDate} from '../utils/dates';
import {formatMoney, formatShortMoney} from '../utils/money';

/** Return the formatters for the open company's currency and time zone. */
export function useFormatters() {
  const {company} = useMembership();
  return useMemo(
    () => ({
      formatMoney: amount => formatMoney(amount, company),
      formatShortMoney: amount => formatShortMoney(amount, company),
      formatInstant: (instant, format) => formatInstant(instant, format, company),
    }),
    [company],
  );
}

/** Return the company's current date. The component renders again after midnight. */
export function useToday() {
  const {company} = useMembership();
  const [today, setToday] = useState(() => getLocalDate(Date.now(), company));
  useClockTick(useCallback(nowMs => setToday(getLocalDate(nowMs, company)), [company]));
  return today;
}
