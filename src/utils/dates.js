// Company time is computed from the `utcOffsets` that the server sends, because iOS rejects some valid
// zone names. A "wall time" is a Date whose UTC fields show the company's clock.

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const FORMAT_OPTIONS = {
  hour: {hour: 'numeric'},
  time: {hour: 'numeric', minute: '2-digit'},
  dayOfMonth: {day: 'numeric'},
  shortWeekday: {weekday: 'short'},
  weekday: {weekday: 'long'},
  day: {month: 'short', day: 'numeric'},
  weekdayAndDay: {weekday: 'short', month: 'short', day: 'numeric'},
  longDay: {weekday: 'long', month: 'long', day: 'numeric'},
  date: {year: 'numeric', month: 'short', day: 'numeric'},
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
