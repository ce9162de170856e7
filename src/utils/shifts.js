import {addDays, formatInstant, formatMinutes, getClockMinutes, getLocalDate, toInstant} from './dates';
import {joinParts} from './text';

/** Return "9:00 AM – 5:00 PM" or "12:00 – 8:00 PM". An end on another date has its weekday. */
export function formatTimeRange({start, end}, company) {
  const isOvernight = getLocalDate(start, company) !== getLocalDate(end, company);
  const startText = formatInstant(start, 'time', company);
  const endText = formatInstant(end, isOvernight ? 'weekdayAndTime' : 'time', company);
  const dayPeriod = startText.match(/\s[AP]\.?M\.?$/i)?.[0];
  const isDayPeriodRepeated = !isOvernight && dayPeriod !== undefined && endText.endsWith(dayPeriod);
  return `${isDayPeriodRepeated ? startText.replace(dayPeriod, '') : startText} – ${endText}`;
}

export function describeShift(shift, company) {
  return joinParts([
    formatTimeRange(shift, company),
    shift.breakMin > 0 && `${formatMinutes(shift.breakMin)} break`,
  ]);
}

/** Return "8a" or "4:30p", which fit a cell of the week grid. A 24-hour time is already short. */
export function formatCompactTime(instant, company) {
  return formatInstant(instant, 'time', company).replace(/(?::00)?\s*([AP])\.?\s?M\.?$/i, (_, letter) =>
    letter.toLowerCase(),
  );
}

/** Return the instants of a shift on `date`. An end before the start is on the next day. */
export function buildShiftTimes({date, startMinutes, endMinutes}, company) {
  return {
    start: toInstant(date, startMinutes, company),
    end: toInstant(addDays(date, endMinutes < startMinutes ? 1 : 0), endMinutes, company),
  };
}

export function getShiftClockTimes({start, end}, company) {
  return {startMinutes: getClockMinutes(start, company), endMinutes: getClockMinutes(end, company)};
}
