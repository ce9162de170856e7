import {resolveOpenPeriod} from './clock';

const HOUR_MS = 3_600_000;
const CLOCKED_OUT = {openPeriod: null, serverOffsetMs: 0, shifts: []};

function buildInstant(hour) {
  return new Date(Date.parse('2027-03-01') + hour * HOUR_MS).toISOString();
}

function buildItem(kind, hour) {
  return {occurredAt: buildInstant(hour), payload: {kind, storeId: 'store-1'}};
}

test('without queued events, the server’s period stands', () => {
  const openPeriod = {start: buildInstant(9)};

  expect(resolveOpenPeriod({...CLOCKED_OUT, openPeriod}, [])).toBe(openPeriod);
});

test('a queued clock-out closes the server’s period', () => {
  const state = {...CLOCKED_OUT, openPeriod: {start: buildInstant(9)}};

  expect(resolveOpenPeriod(state, [buildItem('out', 17)])).toBeNull();
});

test('the last queued clock-in opens the period, on a whole minute', () => {
  const items = [buildItem('in', 9), buildItem('out', 12), buildItem('in', 13.01)];

  expect(resolveOpenPeriod(CLOCKED_OUT, items)).toMatchObject({storeId: 'store-1', start: buildInstant(13)});
});

test('the start is in the server’s time', () => {
  const state = {...CLOCKED_OUT, serverOffsetMs: 3 * HOUR_MS};

  expect(resolveOpenPeriod(state, [buildItem('in', 6)]).start).toBe(buildInstant(9));
});

test.each([
  ['no shift', [], 20],
  ['a shift under 12 hours', [[8, 16]], 20],
  ['a long shift', [[8, 22]], 23],
  ['a long shift that has begun', [[6, 22]], 23],
  ['a long shift that starts 1 hour later', [[9, 23]], 24],
  ['a long shift that starts over 1 hour later', [[9.25, 23]], 20],
  ['a shift that has ended', [[0, 8]], 20],
  [
    'two shifts 1 hour apart',
    [
      [8, 14],
      [15, 23],
    ],
    24,
  ],
  [
    'two shifts over 1 hour apart',
    [
      [8, 14],
      [15.25, 23],
    ],
    20,
  ],
  [
    'a shift on the next day',
    [
      [8, 22],
      [32, 40],
    ],
    23,
  ],
])('with %s, a clock-in at hour 8 is overdue as on the server', (_name, shiftHours, expectedHour) => {
  const shifts = shiftHours.map(([start, end]) => ({start: buildInstant(start), end: buildInstant(end)}));

  const {overdueAt} = resolveOpenPeriod({...CLOCKED_OUT, shifts}, [buildItem('in', 8)]);

  expect(overdueAt).toBe(buildInstant(expectedHour));
});
