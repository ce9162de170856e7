import {
  addDays,
  formatDateRange,
  formatDuration,
  formatInstant,
  formatLocalDate,
  formatRecentInstant,
  formatRelativeDay,
  getClockMinutes,
  getLocalDate,
  toInstant,
} from './dates';

const COMPANIES = {
  'New York': {
    utcOffsets: [
      {since: '2027-01-01T00:00:00Z', minutes: -300},
      {since: '2027-03-14T07:00:00Z', minutes: -240},
      {since: '2027-11-07T06:00:00Z', minutes: -300},
    ],
  },
  Berlin: {
    utcOffsets: [
      {since: '2027-01-01T00:00:00Z', minutes: 60},
      {since: '2027-03-28T01:00:00Z', minutes: 120},
      {since: '2027-10-31T01:00:00Z', minutes: 60},
    ],
  },
  Kolkata: {utcOffsets: [{since: '2027-01-01T00:00:00Z', minutes: 330}]},
  Kiritimati: {utcOffsets: [{since: '2027-01-01T00:00:00Z', minutes: 840}]},
};

/** ICU versions differ in the space that they put before "PM". */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

test.each([
  ['2027-04-01T00:30:00Z', 'New York', '2027-03-31'],
  ['2027-04-01T03:59:59.999999Z', 'New York', '2027-03-31'],
  ['2027-04-01T04:00:00Z', 'New York', '2027-04-01'],
  ['2027-11-08T04:30:00Z', 'New York', '2027-11-07'],
  ['2020-01-01T04:30:00Z', 'New York', '2019-12-31'],
  ['2027-03-31T18:30:00Z', 'Kolkata', '2027-04-01'],
  ['2027-12-31T05:00:00-05:00', 'Kiritimati', '2028-01-01'],
])('at %s the date in %s is %s', (instant, city, expected) => {
  expect(getLocalDate(instant, COMPANIES[city])).toBe(expected);
});

test.each([
  ['2027-03-14T06:59:00Z', 'New York', '1:59 AM'],
  ['2027-03-14T07:00:00Z', 'New York', '3:00 AM'],
  ['2027-11-07T05:30:00Z', 'New York', '1:30 AM'],
  ['2027-11-07T06:30:00Z', 'New York', '1:30 AM'],
  // The device's zone skips this wall time.
  ['2027-03-13T21:00:00Z', 'Kolkata', '2:30 AM'],
])('at %s the time in %s is %s', (instant, city, expected) => {
  expect(normalizeSpaces(formatInstant(instant, 'time', COMPANIES[city]))).toBe(expected);
});

test.each([
  ['2027-03-14', 1, '2027-03-15'],
  ['2027-11-07', 1, '2027-11-08'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});

test('a date keeps its day on a device west of UTC', () => {
  expect(formatLocalDate('2027-03-01')).toBe('Mar 1, 2027');
});

test.each([
  ['2027-03-01', '2027-03-01', 'Mar 1, 2027'],
  ['2027-03-01', '2027-03-07', 'Mar 1 – Mar 7, 2027'],
  ['2026-12-28', '2027-01-05', 'Dec 28, 2026 – Jan 5, 2027'],
])('the range from %s to %s reads %j', (from, to, expected) => {
  expect(formatDateRange(from, to)).toBe(expected);
});

test.each([
  ['2027-01-03', 'Today'],
  ['2027-01-02', 'Yesterday'],
  ['2027-01-01', 'Friday, January 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 2027-01-03 the day %s reads %j', (localDate, expected) => {
  expect(formatRelativeDay(localDate, '2027-01-03')).toBe(expected);
});

test.each([
  ['2027-01-04T01:30:00Z', '8:30 PM'],
  ['2027-01-03T01:30:00Z', 'Jan 2, 8:30 PM'],
  ['2027-01-01T01:30:00Z', 'Dec 31, 2026, 8:30 PM'],
])('on 2027-01-03 in New York the instant %s reads %j', (instant, expected) => {
  expect(normalizeSpaces(formatRecentInstant(instant, '2027-01-03', COMPANIES['New York']))).toBe(expected);
});

test.each([
  ['2027-03-14', 119, 'New York', '2027-03-14T06:59'],
  ['2027-03-14', 180, 'New York', '2027-03-14T07:00'],
  ['2027-11-07', 90, 'New York', '2027-11-07T05:30'],
  ['2027-11-07', 120, 'New York', '2027-11-07T07:00'],
  ['2027-03-28', 119, 'Berlin', '2027-03-28T00:59'],
  ['2027-03-28', 180, 'Berlin', '2027-03-28T01:00'],
  ['2027-10-31', 150, 'Berlin', '2027-10-31T00:30'],
  ['2027-10-31', 180, 'Berlin', '2027-10-31T02:00'],
  ['2026-12-01', 0, 'Kolkata', '2026-11-30T18:30'],
])('%s at minute %i in %s is first shown at %s UTC', (localDate, clockMinutes, zone, expectedTime) => {
  const instant = toInstant(localDate, clockMinutes, COMPANIES[zone]);

  expect(instant).toBe(`${expectedTime}:00.000Z`);
  expect(getClockMinutes(instant, COMPANIES[zone])).toBe(clockMinutes);
});

test.each([
  ['2027-03-14', 'New York'],
  ['2027-03-28', 'Berlin'],
])('the skipped 02:30 of %s in %s becomes 03:30', (localDate, zone) => {
  expect(getClockMinutes(toInstant(localDate, 150, COMPANIES[zone]), COMPANIES[zone])).toBe(210);
});

test.each([
  [0.5, '1 minute'],
  [119, '119 minutes'],
  [120, '2 hours'],
  [2879, '47 hours'],
  [2880, '2 days'],
])('a duration of %d minutes reads "%s"', (minutes, expectedText) => {
  expect(formatDuration(minutes * 60_000)).toBe(expectedText);
});
