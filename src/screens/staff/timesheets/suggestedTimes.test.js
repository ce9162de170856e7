import {suggestTimes} from './suggestedTimes';

const COMPANY = {utcOffsets: [{since: '2027-01-01T00:00:00Z', minutes: 0}]};
const DATE = '2027-03-01';

function buildInstant(hour) {
  return hour === null ? null : new Date(Date.parse(DATE) + hour * 3_600_000).toISOString();
}

function buildTimes([startHour, endHour]) {
  return {start: buildInstant(startHour), end: buildInstant(endHour)};
}

test.each([
  {name: 'an ordinary day for new time', expected: [9, 17]},
  {name: 'the shift for new time', shifts: [[6, 10]], expected: [6, 10]},
  {name: 'no end in the future', nowHour: 13, expected: [9, 13]},
  {name: 'the times of a complete period', period: [7, 21], shifts: [[9, 17]], expected: [7, 21]},
  {name: '8 hours after a late clock-in', period: [18, null], expected: [18, 26]},
  {name: '8 hours before an early clock-out', period: [null, 6], expected: [-2, 6]},
  {
    name: 'the end of the second shift',
    period: [16, null],
    shifts: [
      [8, 12],
      [16, 20],
    ],
    expected: [16, 20],
  },
  {
    name: 'the start of the second shift',
    period: [null, 20],
    shifts: [
      [8, 12],
      [16, 20],
    ],
    expected: [16, 20],
  },
])('suggests $name', ({period, shifts = [], nowHour = 48, expected}) => {
  const day = {date: DATE, shifts: shifts.map(buildTimes)};
  const nowMs = Date.parse(buildInstant(nowHour));

  expect(suggestTimes({period: period && buildTimes(period), day, nowMs}, COMPANY)).toEqual(
    buildTimes(expected),
  );
});
