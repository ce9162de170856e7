import {useEffect, useMemo, useState} from 'react';

import {useMembership} from './useWorkspace';
import {formatInstant, getLocalDate} from '../utils/dates';
import {formatMoney, formatShortMoney} from '../utils/money';

const DATE_CHECK_INTERVAL_MS = 30_000;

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
  useEffect(() => {
    const timer = setInterval(() => setToday(getLocalDate(Date.now(), company)), DATE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [company]);
  return today;
}
