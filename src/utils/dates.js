// Company time is computed from the `utcOffsets` that the server sends, because iOS rejects some valid
// zone names. A "wall time" is a Date whose UTC fields show the company's clock.

import {formatPlural} from './text';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const FORMAT_OPTIONS = {
  hour: {hour: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit'},
  dayOfMonth: {day: 'numeric'},
  narrowWeekday: {weekday: 'narrow'},
  shortWeekday: {weekday: 'short'},
  weekday: {weekday: 'long'},
  day: {month: 'short', day: 'numeric'},
  weekdayAndDay: {weekday: 'short', month: 'short', day: 'numeric'},
  longDay: {weekday: 'long', month: 'long', day: 'numeric'},
  date: {year: 'numeric', month: 'short', day: 'numeric'},
  shortMonth: {month: 'short'},
  monthAndYear: {year: 'numeric', month: 'long'},
  weekdayAndTime: {weekday: 'short', hour: 'numeric', minute: '2-digit'},
  dayAndTime: {month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit'},
  dateAndTime: {year: 'numeric', month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit'},
};
const formatters = {};

function formatWallTime(wallTime, format) {
  formatters[format] ??= new Intl.DateTimeFormat(undefined, {...FORMAT_OPTIONS[format], timeZone: 'UTC'});
  return formatters[format].format(wallTime);
}

function toWallTime(instant, {utcOffsets}) {
  const timeMs = new Date(instant).getTime();
  const offset = utcOffsets.findLast(({since}) => Date.parse(since) <= timeMs) ?? utcOffsets[0];
  return new Date(timeMs + offset.minutes * MINUTE_MS);
}

/** Return the company's date at `instant`, as "YYYY-MM-DD". */
export function getLocalDate(instant, company) {
  return toWallTime(instant, company).toISOString().slice(0, 10);
}

export function addDays(localDate, dayCount) {
  return new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** @param {keyof FORMAT_OPTIONS} format */
export function formatInstant(instant, format, company) {
  return formatWallTime(toWallTime(instant, company), format);
}

/** @param {keyof FORMAT_OPTIONS} format */
export function formatLocalDate(localDate, format = 'date') {
  return formatWallTime(new Date(localDate), format);
}

/** Return the date of `instant` in the device's time zone, for screens that have no company. */
export function formatDeviceDate(instant) {
  return new Date(instant).toLocaleDateString(undefined, FORMAT_OPTIONS.date);
}

export function formatHour(hour) {
  return formatWallTime(new Date(hour * 60 * MINUTE_MS), 'hour');
}

export function formatDateRange(from, to) {
  if (from === to) {
    return formatLocalDate(from);
  }
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatLocalDate(from, isSameYear ? 'day' : 'date')} – ${formatLocalDate(to)}`;
}

/** Return "Today", "Yesterday" or the date. */
export function formatRelativeDay(localDate, today) {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === addDays(today, -1)) {
    return 'Yesterday';
  }
  return formatLocalDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'longDay' : 'date');
}

/** Return the time of an `instant` on the company's `today`, and add the day or year for an earlier one. */
export function formatRecentInstant(instant, today, company) {
  const localDate = getLocalDate(instant, company);
  if (localDate === today) {
    return formatInstant(instant, 'time', company);
  }
  const isSameYear = localDate.slice(0, 4) === today.slice(0, 4);
  return formatInstant(instant, isSameYear ? 'dayAndTime' : 'dateAndTime', company);
}

/** Return the minutes after midnight on the company's clock at `instant`. */
export function getClockMinutes(instant, company) {
  const wallTime = toWallTime(instant, company);
  return wallTime.getUTCHours() * 60 + wallTime.getUTCMinutes();
}

export function formatClockTime(clockMinutes) {
  return formatWallTime(new Date(clockMinutes * MINUTE_MS), 'time');
}

/** Return the instant at which the company's clock first shows `clockMinutes` on `localDate`. */
export function toInstant(localDate, clockMinutes, {utcOffsets}) {
  const wallMs = Date.parse(localDate) + clockMinutes * MINUTE_MS;
  // The earlier offset applies throughout the hour that a clock change skips or repeats.
  const offset = utcOffsets.findLast(({since, minutes}, index) => {
    return (
      index === 0 ||
      Date.parse(since) + Math.max(minutes, utcOffsets[index - 1].minutes) * MINUTE_MS <= wallMs
    );
  });
  return new Date(wallMs - offset.minutes * MINUTE_MS).toISOString();
}

/** Return `durationMs` in its largest fitting unit, rounded down: "3 days", "40 hours", "1 minute". */
export function formatDuration(durationMs) {
  const minutes = Math.max(Math.floor(durationMs / MINUTE_MS), 1);
  if (durationMs >= 2 * DAY_MS) {
    return formatPlural(Math.floor(durationMs / DAY_MS), 'day');
  }
  return minutes >= 120 ? formatPlural(Math.floor(minutes / 60), 'hour') : formatPlural(minutes, 'minute');
}

/** Return "6 h 43 min", "8 h" or "25 min". */
export function formatMinutes(totalMinutes) {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (minutes === 0) {
    return `${hours} h`;
  }
  return hours === 0 ? `${minutes} min` : `${hours} h ${minutes} min`;
}

/** Return the whole minutes from the instant `start` to the instant `end`, or 0 if `end` is earlier. */
export function countMinutes(start, end) {
  return Math.max(Math.floor((new Date(end) - new Date(start)) / MINUTE_MS), 0);
}

/** Return `text` if it is a "YYYY-MM-DD" date that exists, and else null. Route params can be anything. */
export function parseLocalDate(text) {
  return /^2[01]\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
    ? text
    : null;
}

/** Return the Monday of the week that contains `localDate`. */
export function getWeekStart(localDate) {
  return addDays(localDate, -((new Date(localDate).getUTCDay() + 6) % 7));
}

export function listWeekDates(weekStart) {
  return Array.from({length: 7}, (_, index) => addDays(weekStart, index));
}

/** Like `formatDateRange`, but without the year while both dates are in that of `today`. */
export function formatShortDateRange(from, to, today) {
  if ([from, to].some(date => date.slice(0, 4) !== today.slice(0, 4))) {
    return formatDateRange(from, to);
  }
  return [...new Set([from, to])].map(date => formatLocalDate(date, 'day')).join(' – ');
}

/** Return "December 2026" for a whole month, and the dates of any other range. */
export function formatPeriod(from, to) {
  const isMonth = from === `${to.slice(0, 8)}01` && addDays(to, 1).endsWith('-01');
  return isMonth ? formatLocalDate(from, 'monthAndYear') : formatDateRange(from, to);
}
