import {addDays, formatDateRange, formatPeriod, getWeekStart, parseLocalDate} from './dates';

const DAY_MS = 24 * 60 * 60_000;

const RANGE_UNITS = ['day', 'week', 'month', 'year'];

/** Return the `{from, to}` of the day, week, month or year that contains `date`. */
export function getRange(unit, date) {
  switch (unit) {
    case 'week':
      return {from: getWeekStart(date), to: addDays(getWeekStart(date), 6)};
    case 'month': {
      const from = `${date.slice(0, 8)}01`;
      return {from, to: addDays(`${addDays(from, 31).slice(0, 8)}01`, -1)};
    }
    case 'year':
      return {from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31`};
    default:
      return {from: date, to: date};
  }
}

/** Return the range in route params, or null if it is missing, invalid or reversed. */
export function parseRange({from, to}) {
  return parseLocalDate(from) && parseLocalDate(to) && from <= to ? {from, to} : null;
}

export function findRangeUnit({from, to}) {
  return (
    RANGE_UNITS.find(unit => getRange(unit, from).from === from && getRange(unit, from).to === to) ?? 'custom'
  );
}

export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Return the range of the same kind after `range`, or before it if `step` is -1. */
export function stepRange(range, step) {
  const unit = findRangeUnit(range);
  if (unit !== 'custom') {
    return getRange(unit, addDays(step > 0 ? range.to : range.from, step));
  }
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  return {from: addDays(range.from, step * dayCount), to: addDays(range.to, step * dayCount)};
}

export function formatRange(range) {
  const unit = findRangeUnit(range);
  if (unit === 'year') {
    return range.from.slice(0, 4);
  }
  return (unit === 'month' ? formatPeriod : formatDateRange)(range.from, range.to);
}
