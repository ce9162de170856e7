import {countMinutes} from './dates';
import {buildShiftTimes, formatCompactTime, formatTimeRange, getShiftClockTimes} from './shifts';

const BERLIN = {
  utcOffsets: [
    {since: '2027-01-01T00:00:00Z', minutes: 60},
    {since: '2027-03-28T01:00:00Z', minutes: 120},
    {since: '2027-10-31T01:00:00Z', minutes: 60},
  ],
};

function buildShift(startHour, endHour, date = '2027-03-01') {
  return buildShiftTimes({date, startMinutes: startHour * 60, endMinutes: endHour * 60}, BERLIN);
}

test.each([
  ['2027-03-20', 8],
  ['2027-03-27', 7],
  ['2027-10-30', 9],
])('22:00 to 06:00 from %s lasts %i hours, and keeps its clock times', (date, expectedHours) => {
  const shift = buildShift(22, 6, date);

  expect(countMinutes(shift.start, shift.end)).toBe(expectedHours * 60);
  expect(getShiftClockTimes(shift, BERLIN)).toEqual({startMinutes: 22 * 60, endMinutes: 6 * 60});
});

test.each([
  [9, 17, /^9:00\sAM – 5:00\sPM$/],
  [12, 20, /^12:00 – 8:00\sPM$/],
  [22, 6, /^10:00\sPM – Tue,? 6:00\sAM$/],
  [11, 1, /^11:00\sAM – Tue,? 1:00\sAM$/],
])('formats the hours %i to %i', (startHour, endHour, expected) => {
  expect(formatTimeRange(buildShift(startHour, endHour), BERLIN)).toMatch(expected);
});

test.each([
  [8, '8a'],
  [12, '12p'],
  [16.5, '4:30p'],
])('shortens the hour %d to %s', (hour, expected) => {
  expect(formatCompactTime(buildShift(hour, 23).start, BERLIN)).toBe(expected);
});
